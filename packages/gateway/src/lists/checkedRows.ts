import {sql} from 'kysely';
import type {ApprovalPage} from '@companion/contract';
import type {ErpApproval} from '../adapters/Adapter';
import type {Caller} from '../Gateway';
import {tryAgainIn} from '../tryAgain';
import {approvalList} from './approvalList';
import {rowsIn} from './documents';
import {checkVisible, refresh} from './refresh';
import {readTheRestLater} from './relist';
import {syncWithHistory} from './sync';

const MAX_PASSES = 8;

export const stillIndexing = () =>
  tryAgainIn(
    5,
    'indexing',
    'Your documents are still being read from the ERP.',
  );

export const approvalRows = (caller: Caller) =>
  rowsIn(caller, 'approvals')
    .select([
      'id',
      'status',
      'sortedAt',
      'revision',
      'isLastCopy',
      'needsReading',
    ])
    .select(sql<ErpApproval | null>`content`.as('content'));

interface Row {
  id: string;
  status: string;
  isLastCopy: boolean;
  needsReading: boolean;
}

/**
 * Runs a query, after a `sync`, until each row that it gives has been read and is the employee's to see.
 * Reading or forgetting a row can change which rows those are.
 */
export async function checkedRows<Found extends Row>(
  caller: Caller,
  query: () => Promise<Found[]>,
) {
  const checked = new Set<string>();
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    const rows = await query();
    const unread = rows.filter(row => row.needsReading).map(({id}) => id);
    const unchecked = rows.filter(
      ({id, status, needsReading}) =>
        !needsReading &&
        !checked.has(id) &&
        status !== 'pending' &&
        status !== 'removed',
    );
    const [, {hasChanged, lostIds}] = await Promise.all([
      refresh(caller, approvalList, unread),
      checkVisible(caller, approvalList, unchecked),
    ]);
    if (unread.length === 0 && !hasChanged) {
      return rows;
    }
    [...unread, ...unchecked.map(({id}) => id)].forEach(id => checked.add(id));
    if (lostIds.length > 0) {
      // Where one right was lost others may be too, and the counts must not include them.
      await syncWithHistory(caller);
    }
  }
  readTheRestLater(caller);
  throw stillIndexing();
}

export async function countsOf(
  caller: Caller,
): Promise<ApprovalPage['counts']> {
  const rows = await rowsIn(caller, 'approvals')
    .select(eb => ['status', eb.fn.countAll<number>().as('count')])
    .groupBy('status')
    .execute();
  const count = (tab: string) =>
    rows.find(row => row.status === tab)?.count ?? 0;
  return {
    pending: count('pending'),
    approved: count('approved'),
    rejected: count('rejected'),
  };
}
