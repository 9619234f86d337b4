// Brings an employee's index up to date with the ERP, at a cost that follows what changed.
import type {ListName} from '../adapters/Adapter';
import {ago, DAY, HOUR, now} from '../database/time';
import type {Caller} from '../Gateway';
import {approvalList} from './approvalList';
import {
  drawTicket,
  indexStateOf,
  rowsIn,
  updateAccount,
  writeIndex,
} from './documents';
import {BATCH_SIZE, refresh} from './refresh';
import {markForReading, readTheRestLater, relist} from './relist';
import {requestList} from './requestList';

/** Above this many changed items, listing the tabs afresh is quicker than reading them. */
const MANY = 50;

const differences = (one: string[], other: string[]) => {
  const [inOne, inOther] = [new Set(one), new Set(other)];
  return [
    ...one.filter(id => !inOther.has(id)),
    ...other.filter(id => !inOne.has(id)),
  ];
};

const idsOf = (rows: Array<{id: string}>) => rows.map(({id}) => id);

/** Resolves to whether there were too many to read. */
async function followChanges(caller: Caller, thorough: boolean) {
  const {changesCursor} = await indexStateOf(caller);
  const {approvalIds, requestIds, cursor} = await caller.erp.listChanges(
    changesCursor ?? undefined,
    {thorough},
  );
  const areMany = approvalIds.length > MANY;
  await Promise.all([
    refresh(caller, requestList, requestIds),
    areMany
      ? markForReading(caller, approvalIds)
      : refresh(caller, approvalList, approvalIds),
  ]);
  // Whoever else moved it meanwhile has saved their changes too.
  await writeIndex(caller, writer =>
    updateAccount(writer)
      .set({changesCursor: cursor, polledAt: now})
      .where('changesCursor', changesCursor ? '=' : 'is', changesCursor)
      .execute(),
  );
  return areMany;
}

/** Balances, colleagues' leave and what is allowed today change with no change to the document. */
async function agedIds(caller: Caller, list: ListName) {
  const newest = rowsIn(caller, list)
    .select(['id', 'readAt'])
    .where('isOpen', '=', true)
    .orderBy('sortedAt', 'desc')
    .limit(BATCH_SIZE);
  return idsOf(
    await caller.db
      .selectFrom(newest.as('newest'))
      .select('id')
      .where('readAt', '<', ago(HOUR))
      .execute(),
  );
}

/** Finds what changes do not show: items that were deleted, and rights that were lost or gained. */
async function compareApprovals(caller: Caller, ticket: number) {
  const {erp, account} = caller;
  const {historyListedAt, listedRights} = await indexStateOf(caller);
  const rightsChanged = listedRights !== account.rights;
  const isHistoryDue =
    rightsChanged ||
    !historyListedAt ||
    Date.now() - historyListedAt.getTime() > DAY * 1000;
  const [pending, decided, indexed] = await Promise.all([
    erp.listPending(),
    isHistoryDue ? erp.listDecided() : undefined,
    rowsIn(caller, 'approvals')
      .select('id')
      .where('status', '=', 'pending')
      .execute(),
  ]);
  const differing = differences(idsOf(pending), idsOf(indexed));
  if (decided || differing.length > MANY) {
    const summaries = [...(decided ?? (await erp.listDecided())), ...pending];
    await relist(caller, summaries, {ticket, rightsChanged});
  } else {
    const aged = await agedIds(caller, 'approvals');
    await refresh(caller, approvalList, [...differing, ...aged]);
  }
}

async function compareRequests(caller: Caller) {
  const [ids, indexed, aged] = await Promise.all([
    caller.erp.listRequestIds(),
    rowsIn(caller, 'requests')
      .select('id')
      .where('status', '!=', 'removed')
      .where('isLastCopy', '=', false)
      .execute(),
    agedIds(caller, 'requests'),
  ]);
  const differing = differences(ids, idsOf(indexed));
  await refresh(caller, requestList, [...differing, ...aged]);
}

const runName = ({sessionId}: Caller, lists: ListName[]) =>
  `${lists} ${sessionId}`;

/** For work that is heavy on the ERP, and would hold up the list that the employee is waiting for. */
export const afterApprovals = (caller: Caller) =>
  caller.sharedRuns.settled(runName(caller, ['approvals']));

/** Afterwards, every pending item and every request in these lists has just been checked with the ERP. */
export const sync = (caller: Caller, ...lists: ListName[]) =>
  caller.sharedRuns.joinNext(runName(caller, lists), async () => {
    const ticket = await drawTicket(caller);
    await followChanges(caller, true);
    await Promise.all([
      lists.includes('approvals') && compareApprovals(caller, ticket),
      lists.includes('requests') && compareRequests(caller),
    ]);
  });

export async function syncWithHistory(caller: Caller) {
  await updateAccount(caller).set({historyListedAt: null}).execute();
  await sync(caller, 'approvals');
}

/** The cheap look that alerts come from. */
export const poll = (caller: Caller) =>
  caller.sharedRuns.joinNext(`poll ${caller.sessionId}`, async () => {
    if (await followChanges(caller, false)) {
      await sync(caller, 'approvals');
      readTheRestLater(caller);
    }
  });
