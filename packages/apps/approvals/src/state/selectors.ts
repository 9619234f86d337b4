import type {ApprovalItem} from '@companion/contract';
import {shallowEqualResult, type RootState} from '@companion/core';
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {
  approvalDetail,
  historyList,
  pendingList,
  searchResults,
} from '../api/resources';
import {isQueued, isShownAsFailed} from './decision';
import {selectDecision, selectDecisions} from './outboxSlice';

interface LatestItem {
  item: ApprovalItem;
  /** It reflects all that happened before this `Sequence` stamp. */
  at: number;
  fetchedAt?: number;
}

export const selectPendingPage = (state: RootState) =>
  pendingList.selectPages(state)?.[0];

/** The latest state of each item, from any list, detail or answer. So a late reply cannot undo a newer one. */
export const selectLatestItems = createSelector(
  [
    pendingList.selectAllPages,
    historyList.selectAllPages,
    searchResults.selectAllPages,
    approvalDetail.selectAllPages,
    selectDecisions,
  ],
  (pending, history, searches, details, decisions) => {
    const newest = new Map<string, LatestItem>();
    const see = (item: ApprovalItem, at: number, fetchedAt?: number) => {
      if (at >= (newest.get(item.id)?.at ?? 0)) {
        newest.set(item.id, {item, at, fetchedAt});
      }
    };
    decisions.forEach(({item, answeredAt = 0, itemIsFromAnswer}) =>
      see(item, itemIsFromAnswer ? answeredAt : 0),
    );
    [...pending, ...history, ...searches].forEach(
      ({value, askedAt, fetchedAt}) =>
        value.items.forEach(item => see(item, askedAt, fetchedAt)),
    );
    details.forEach(({value, askedAt, fetchedAt}) =>
      see(value, askedAt, fetchedAt),
    );
    return newest;
  },
  {memoize: lruMemoize},
);

export const selectItem = (state: RootState, id: string) =>
  selectLatestItems(state).get(id)?.item;

/** Last seen as pending, but missing from a whole Pending list that was asked for since. */
export function selectHasLeftPending(
  state: RootState,
  shown: ApprovalItem,
  shownAt = 0,
) {
  // There is none if its row was all that the phone had of it.
  const {item = shown, at = 0} = selectLatestItems(state).get(shown.id) ?? {};
  const pendingPage = selectPendingPage(state);
  return (
    item.status === 'pending' &&
    pendingPage?.unreadable === 0 &&
    Math.max(at, shownAt) < pendingPage.askedAt
  );
}

export function selectCanDecide(state: RootState, reviewed: ApprovalItem) {
  const {status, version} = selectItem(state, reviewed.id) ?? reviewed;
  return (
    status === 'pending' &&
    version === reviewed.version &&
    !selectHasLeftPending(state, reviewed) &&
    !isQueued(selectDecision(state, reviewed.id))
  );
}

const selectStillPending = createSelector(
  [selectPendingPage, selectLatestItems],
  (pendingPage, latestItems) =>
    (pendingPage?.value.items ?? [])
      .map(row => latestItems.get(row.id)?.item ?? row)
      .filter(({status}) => status === 'pending'),
  shallowEqualResult,
);

export const isOverdue = ({status, dueAt}: ApprovalItem, now: number) =>
  status === 'pending' && Boolean(dueAt) && Date.parse(dueAt ?? '') < now;

/** Failures first, then overdue items from the longest overdue, then the ERP's order. */
export const selectPendingRows = createSelector(
  [
    selectStillPending,
    selectDecisions,
    selectLatestItems,
    (_: RootState, now: number) => now,
  ],
  (pending, decisions, latestItems, now) => {
    const latest = (item: ApprovalItem) =>
      latestItems.get(item.id)?.item ?? item;
    const failed = decisions
      .filter(isShownAsFailed)
      .map(({item}) => latest(item));
    const overdue = pending
      .filter(item => isOverdue(item, now))
      .sort(
        (one, other) =>
          Date.parse(one.dueAt ?? '') - Date.parse(other.dueAt ?? ''),
      );
    // A queued decision stays in sight even when its item has left the ERP's list.
    const queued = decisions.filter(isQueued).map(({item}) => latest(item));
    return [...new Set([...failed, ...overdue, ...pending, ...queued])];
  },
  shallowEqualResult,
);

/** The items that wait for the user, and not for the network. */
export const selectOpenIds = createSelector(
  [selectStillPending, selectDecisions],
  (pending, decisions) => {
    const queued = new Set(
      decisions.filter(isQueued).map(({itemId}) => itemId),
    );
    return new Set(pending.map(({id}) => id).filter(id => !queued.has(id)));
  },
  {memoize: lruMemoize},
);

export const selectOpenCount = (state: RootState) => selectOpenIds(state).size;

export const selectQueuedCount = (state: RootState) =>
  selectDecisions(state).filter(isQueued).length;

/** The ERP's totals, plus what has been decided since it gave them. */
export const selectTabCounts = createSelector(
  [selectPendingPage, selectLatestItems, selectOpenCount],
  (pendingPage, latestItems, pending) => {
    if (!pendingPage) {
      return undefined;
    }
    const counts = {...pendingPage.value.counts, pending};
    for (const {id} of pendingPage.value.items) {
      const status = latestItems.get(id)?.item.status;
      if (status === 'approved' || status === 'rejected') {
        counts[status]++;
      }
    }
    return counts;
  },
  shallowEqualResult,
);
