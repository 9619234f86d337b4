import {isDeepStrictEqual} from 'node:util';
import type {Account, Credential} from '../adapters/Adapter';

import {lockAccount} from '../lists/documents';
import type {Caller, Gateway} from '../Gateway';
import {eraseCopies} from './eraseCopies';

async function saveAccount({db}: Gateway, account: Account) {
  const values = {profile: JSON.stringify(account)};
  await db
    .insertInto('accounts')
    .values({id: account.id, ...values})
    .onConflict(conflict => conflict.column('id').doUpdateSet(values))
    .execute();
}

export async function startSession(
  gateway: Gateway,
  id: string,
  account: Account,
  credential: Credential,
) {
  const encryptedCredential = await gateway.keys.encrypt(id, credential);
  await saveAccount(gateway, account);
  await gateway.db
    .insertInto('sessions')
    .values({id, accountId: account.id, encryptedCredential})
    .execute();
}

/** The employee behind a session, unless it has ended. It makes no call to the ERP. */
export async function openSession(
  gateway: Gateway,
  sessionId: string,
): Promise<Caller | undefined> {
  const {db, keys, adapter} = gateway;
  const row = await db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select(['encryptedCredential', 'profile'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  const credential =
    row && (await keys.decrypt<Credential>(sessionId, row.encryptedCredential));
  if (!row || !credential) {
    return undefined;
  }
  const erp = adapter.connect(credential, async renewed => {
    await db
      .updateTable('sessions')
      .set({encryptedCredential: await keys.encrypt(sessionId, renewed)})
      .where('id', '=', sessionId)
      .execute();
  });
  return {...gateway, sessionId, account: row.profile, erp};
}

/** Asks the ERP who the employee is now, and whether they are still in the group. */
export async function checkAccount(caller: Caller): Promise<Caller> {
  const account = await caller.erp.readAccount(caller.settings.GATEWAY_GROUP);
  // Saving waits for whoever is writing this employee's index.
  if (!isDeepStrictEqual(account, caller.account)) {
    await saveAccount(caller, account);
  }
  return {...caller, account};
}

/** Erases the credential and the tokens first, since the ERP may be down. */
export async function endSession(gateway: Gateway, id: string) {
  const {db, background} = gateway;
  const caller = await openSession(gateway, id);
  await db.transaction().execute(async transaction => {
    const ended = await transaction
      .deleteFrom('sessions')
      .where('id', '=', id)
      .returning('accountId')
      .executeTakeFirst();
    await transaction.deleteFrom('tokens').where('grantId', '=', id).execute();
    if (
      ended &&
      !(await lockAccount(transaction, ended.accountId)).isSignedIn
    ) {
      await eraseCopies(transaction, ended.accountId);
    }
  });
  if (caller) {
    void background.run('Signing out of the ERP', () => caller.erp.signOut());
  }
}

export const isAllowedIn = ({settings, account}: Caller) =>
  settings.GATEWAY_MOBILE_ACCESS === 'on' && account.isInGroup;
