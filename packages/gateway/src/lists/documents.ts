// The index's table. `refresh` and `relist` are what write to it.
import {type Kysely, sql} from 'kysely';
import type {ListName} from '../adapters/Adapter';
import {SessionEnded} from '../adapters/errors';
import type {Tables} from '../database/tables';
import {now} from '../database/time';
import type {Caller} from '../Gateway';

export const nextNumber = sql<number>`nextval('counter')`;

export async function drawTicket({db}: Caller) {
  const row = await db
    .selectNoFrom(nextNumber.as('ticket'))
    .executeTakeFirstOrThrow();
  return row.ticket;
}

/** Leaves nothing of a row but its id. */
export const removal = {
  status: 'removed',
  content: null,
  searchTexts: null,
  needsReading: false,
  isOpen: false,
  isLastCopy: false,
  readAt: now,
  revision: nextNumber,
} as const;

/** One parameter however many ids there are. */
export const idIsIn = (ids: string[]) => sql<boolean>`id = any(${ids})`;

export const rowsIn = ({db, account}: Caller, list: ListName) =>
  db
    .selectFrom('documents')
    .where('accountId', '=', account.id)
    .where('list', '=', list);

export const updateRowsIn = ({db, account}: Caller, list: ListName) =>
  db
    .updateTable('documents')
    .where('accountId', '=', account.id)
    .where('list', '=', list);

export const indexStateOf = ({db, account}: Caller) =>
  db
    .selectFrom('accounts')
    .select(['epoch', 'changesCursor', 'historyListedAt', 'listedRights'])
    .where('id', '=', account.id)
    .executeTakeFirstOrThrow();

export const updateAccount = ({db, account}: Caller) =>
  db.updateTable('accounts').where('id', '=', account.id);

export async function latestRevision(caller: Caller, list: ListName) {
  const {revision} = await rowsIn(caller, list)
    .select(eb => eb.fn.max<number | null>('revision').as('revision'))
    .executeTakeFirstOrThrow();
  return revision ?? 0;
}

/** Until the transaction ends, nobody else writes to this employee's index. */
export async function lockAccount(db: Kysely<Tables>, id: string) {
  const {indexedSince} = await db
    .selectFrom('accounts')
    .select('indexedSince')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  // A query of its own, so that it sees a sign-out that the lock waited for.
  const session = await db
    .selectFrom('sessions')
    .select('id')
    .where('accountId', '=', id)
    .limit(1)
    .executeTakeFirst();
  return {indexedSince, isSignedIn: Boolean(session)};
}

/** One writer at a time for each employee, so that revisions and alerts commit in the order of their numbers. */
export const writeIndex = <Result>(
  caller: Caller,
  work: (writer: Caller, indexedSince: Date) => Promise<Result>,
) =>
  caller.db.transaction().execute(async (db: Kysely<Tables>) => {
    const {indexedSince, isSignedIn} = await lockAccount(db, caller.account.id);
    if (!isSignedIn) {
      throw new SessionEnded();
    }
    return work({...caller, db}, indexedSince);
  });
