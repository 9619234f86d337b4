import {fields} from './Client';
import {documentId, recordIdsOf} from './documents/document';
import {readKind} from './documents/readDocuments';
import {findExpenseRequests} from './expenses/claims';
import {
  type Floor,
  higherOf,
  isFloorLost,
  raiseFloor,
  readLatestMessages,
} from './messageFloor';
import {listUndecided, type Undecided} from './pending';
import {cancellationId} from './requests/leaveRequests';
import {listRequestIds} from './requests/readRequests';
import {MODELS, type Session} from './user';
import {toOdooTime, unique} from './values';

/** Odoo dates a write at the start of its transaction, so it can appear this much later. */
const OVERLAP_MS = 120_000;

/** A poll checks its floor this often, and a thorough look always. */
const FLOOR_CHECK_MS = 120_000;

/** Whatever is dated `since` or later, and was not `seen`, is new. */
interface Window {
  since: string;
  seen: string[];
}

interface Cursor {
  messages: Window;
  edits: Window;
  floor?: Floor;
  floorCheckedAt: number;
}

interface Change {
  documentId: string;
  at: string;
  /** Absent while another change could still look the same. */
  key?: string;
}

const ago = ({odoo}: Session, ms: number) =>
  toOdooTime(new Date(odoo.clock.getTime() - ms));

function advance({since, seen}: Window, changes: Change[], start: string) {
  const known = new Set(seen);
  const fresh = changes.filter(
    ({at, key}) => at >= since && !(key && known.has(key)),
  );
  return {
    ids: fresh.map(change => change.documentId),
    window: {
      since: start,
      seen: changes.flatMap(({at, key}) => (key && at >= start ? [key] : [])),
    },
  };
}

function documentOf({user}: Session, model: string, recordId: number) {
  const kind = user.kinds.find(each => MODELS[each] === model);
  return kind ? documentId(kind, recordId) : '';
}

/** Every step of a document leaves a message, so one call covers all three models. */
async function readMessages(session: Session, window: Window, floor?: Floor) {
  const {odoo, user} = session;
  const messages = await odoo.search<{
    model: string;
    res_id: number;
    create_date: string;
  }>(
    'mail.message',
    [
      ['model', 'in', user.kinds.map(kind => MODELS[kind])],
      ['id', '>', floor?.id ?? 0],
      ['create_date', '>=', window.since],
    ],
    fields('model res_id create_date'),
  );
  const start = ago(session, OVERLAP_MS);
  const changes = messages.map(row => ({
    documentId: documentOf(session, row.model, row.res_id),
    at: row.create_date,
    key: `${row.id} ${row.create_date}`,
  }));
  return {
    ...advance(window, changes, start),
    floor: higherOf(floor, raiseFloor(odoo, messages, start)),
  };
}

/** Edits and new files, which leave no message. They matter only until a document is decided. */
async function readEdits(
  session: Session,
  window: Window,
  undecided: Undecided[],
) {
  const {odoo, user} = session;
  const ids = undecided.map(({id}) => id);

  const files = await odoo.search<{
    res_model: string;
    res_id: number;
    write_date: string;
  }>(
    'ir.attachment',
    [
      ['write_date', '>=', window.since],
      ['res_model', 'in', user.kinds.map(kind => MODELS[kind])],
      ['res_id', 'in', user.kinds.flatMap(kind => recordIdsOf(kind, ids))],
    ],
    fields('res_model res_id write_date'),
  );
  const edits = [
    ...undecided,
    ...files.map(file => ({
      id: documentOf(session, file.res_model, file.res_id),
      editedAt: file.write_date,
    })),
  ];
  // Times are in whole seconds, so the latest ones may yet be shared by another edit.
  const settled = ago(session, 2000);
  const changes = edits.map(({id, editedAt: at}) => ({
    documentId: id,
    at,
    key: at < settled ? `${id} ${at}` : undefined,
  }));
  return advance(window, changes, ago(session, OVERLAP_MS));
}

async function firstCursor(session: Session): Promise<Cursor> {
  // This call also tells Odoo's clock.
  const latest = await readLatestMessages(session);
  const window = {since: ago(session, OVERLAP_MS), seen: []};
  const floor = raiseFloor(session.odoo, latest, window.since);
  const {window: messages} = await readMessages(session, window, floor);
  const edits = {since: ago(session, 2000), seen: []};
  return {messages, edits, floor, floorCheckedAt: Date.now()};
}

/** A backup may have been restored, which changes documents and leaves no message. */
async function startAgain(session: Session, lost: Floor) {
  const cursor = await firstCursor(session);
  const [messages, undecided, requestIds] = await Promise.all([
    readMessages(session, {since: lost.create_date, seen: []}),
    listUndecided(session),
    listRequestIds(session),
  ]);
  return {
    approvalIds: unique([...messages.ids, ...undecided.map(({id}) => id)]),
    requestIds,
    cursor: JSON.stringify(cursor),
  };
}

async function ownRequestsAmong(session: Session, ids: string[]) {
  const [leaves, expenses] = await Promise.all([
    readKind(
      session,
      'leave',
      recordIdsOf('leave', ids),
      ({odoo, user}, recordIds) =>
        odoo.searchIds(MODELS.leave, [
          ['id', 'in', recordIds],
          ['employee_id', '=', user.employeeId ?? 0],
        ]),
    ),
    findExpenseRequests(session, ids),
  ]);
  return [
    ...leaves.flatMap(id => [documentId('leave', id), cancellationId(id)]),
    ...expenses.keys(),
  ];
}

/** With `undecided`, it also looks for edits. */
export async function listChanges(
  session: Session,
  given: string | undefined,
  undecided?: Promise<Undecided[]>,
) {
  if (!given) {
    return {
      approvalIds: [],
      requestIds: [],
      cursor: JSON.stringify(await firstCursor(session)),
    };
  }
  const cursor: Cursor = JSON.parse(given);
  const {floor} = cursor;
  const now = Date.now();
  const checksFloor = undecided || now - cursor.floorCheckedAt > FLOOR_CHECK_MS;
  const [messages, edits, isLost] = await Promise.all([
    readMessages(session, cursor.messages, floor),
    undecided?.then(documents => readEdits(session, cursor.edits, documents)),
    floor && checksFloor && isFloorLost(session.odoo, floor),
  ]);
  if (floor && isLost) {
    return startAgain(session, floor);
  }
  const ids = unique([...messages.ids, ...(edits?.ids ?? [])]);

  const next: Cursor = {
    messages: messages.window,
    edits: edits?.window ?? cursor.edits,
    floor: messages.floor,
    floorCheckedAt: checksFloor ? now : cursor.floorCheckedAt,
  };
  return {
    approvalIds: ids,
    requestIds: await ownRequestsAmong(session, ids),
    cursor: JSON.stringify(next),
  };
}
