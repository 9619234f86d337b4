import type {Connection, Credential} from '../Adapter';
import {readAccount} from './account';
import {readApprovals} from './approvals';
import {readAttachment} from './attachments';
import {listChanges} from './changes';
import {Client, type Secret} from './Client';
import {decide} from './decide';
import {listDecided} from './decided';
import {filterVisibleDocuments} from './documents/readDocuments';
import {readExpenseOptions} from './expenses/fileClaim';
import {AccessError, type OdooServer} from './http';
import {readAbsences} from './leave/absences';
import {readCalendar} from './leave/calendar';
import {readBookedLeave} from './leave/fileLeave';
import {readLeaveTypes} from './leave/leaveTypes';
import {writeNote} from './notes';
import {renderPdf} from './pdf';
import {listUndecided, pendingAmong, type Undecided} from './pending';
import {submit, withdraw} from './requests/actions';
import {
  filterVisibleRequests,
  listRequestIds,
  readRequests,
} from './requests/readRequests';
import type {OdooUser, Session} from './user';

const toCredential = ({odoo, user}: Session) =>
  JSON.stringify({secret: odoo.secret, user});

export async function credentialFor(server: OdooServer, secret: Secret) {
  const odoo = new Client(server, secret);
  const {uid} = await odoo.call<{uid: number}>('res.users', 'context_get');
  const {user} = await readAccount(odoo, uid);
  return toCredential({odoo, user});
}

export function connect(
  server: OdooServer,
  credential: Credential,
  onRenewed: (credential: Credential) => Promise<void>,
): Connection {
  const stored: {secret: Secret; user: OdooUser} = JSON.parse(credential);
  const renew = () => onRenewed(toCredential(session));
  const session: Session = {
    odoo: new Client(server, stored.secret, renew),
    user: stored.user,
  };
  session.odoo.language = stored.user.language;
  // A thorough look for changes reads what the list of pending items, which follows it, needs too.
  let undecided: Promise<Undecided[]> | undefined;

  async function updateAccount(group?: string) {
    const {user, account} = await readAccount(
      session.odoo,
      session.user.id,
      group,
    );
    if (JSON.stringify(user) !== JSON.stringify(session.user)) {
      session.user = user;
      await renew();
    }
    return account;
  }

  /** The credential remembers what the user may read. A refusal can mean that they have lost some of it. */
  const reading =
    <Args extends unknown[], Result>(
      read: (...args: Args) => Promise<Result>,
    ) =>
    (...args: Args) =>
      read(...args).catch(async error => {
        if (!(error instanceof AccessError)) {
          throw error;
        }
        await updateAccount();
        return read(...args);
      });

  return {
    readAccount: updateAccount,
    signOut: () => session.odoo.signOut(),
    listChanges: reading((cursor, {thorough}) => {
      undecided = cursor && thorough ? listUndecided(session) : undefined;
      return listChanges(session, cursor, undecided);
    }),
    listPending: reading(async () => {
      const documents = undecided ?? listUndecided(session);
      undecided = undefined;
      return pendingAmong(await documents);
    }),
    listDecided: reading(() => listDecided(session)),
    listRequestIds: reading(() => listRequestIds(session)),
    filterVisible: reading((list, ids) =>
      (list === 'approvals' ? filterVisibleDocuments : filterVisibleRequests)(
        session,
        ids,
      ),
    ),
    readApprovals: reading(ids => readApprovals(session, ids)),
    readRequests: reading(ids => readRequests(session, ids)),
    renderPdf: async id => renderPdf(session, id),
    readAttachment: id => readAttachment(session, id),
    decide: ({id}, action, comment) => decide(session, id, action, comment),
    postNote: (id, note) => writeNote(session, id, note),
    submit: (submission, readFile) => submit(session, submission, readFile),
    withdraw: id => withdraw(session, id),
    listLeaveTypes: () => readLeaveTypes(session),
    getCalendar: (from, to) => readCalendar(session, from, to),
    listBookedLeave: () => readBookedLeave(session),
    listAbsences: (from, to) => readAbsences(session, from, to),
    getExpenseOptions: () => readExpenseOptions(session),
  };
}
