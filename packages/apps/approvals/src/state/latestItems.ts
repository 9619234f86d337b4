import type {ApprovalItem} from '@companion/contract';
import {newer, type RootState} from '@companion/core';
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {approvalDetail, historyList, searchResults} from '../api/resources';
import {isWhole, type SeenItem} from '../pending/pendingList';
import {selectPendingList} from '../pending/pendingSlice';
import {selectDecisions} from './outboxSlice';
import {routedLater} from './turns';

export interface LatestItem extends SeenItem {
  fetchedAt?: number;
}

/** A later routing wins even over a later reply, which may be a repeat of an old answer. */
export function newerOf(one?: LatestItem, other?: LatestItem) {
  if (!one || !other) {
    return one ?? other;
  }
  const reopens = ({item}: LatestItem, old: LatestItem) =>
    item.status === 'pending' &&
    old.item.status !== 'pending' &&
    routedLater(item, old.item) &&
    Date.parse(item.routedAt) >= Date.parse(old.item.decidedAt ?? '');
  if (reopens(one, other)) {
    return one;
  }
  return reopens(other, one) ? other : newer(one, other);
}

/** The latest of each item from all but the Pending rows, which are too many to go through on each change. */
export const selectSeenElsewhere = createSelector(
  [
    (state: RootState) => selectPendingList(state)?.closed,
    historyList.selectAllPages,
    searchResults.selectAllPages,
    approvalDetail.selectAllPages,
    selectDecisions,
  ],
  (closed, history, searches, details, decisions) => {
    const newest = new Map<string, LatestItem>(closed);
    const see = (item: ApprovalItem, askedAt: number, fetchedAt?: number) => {
      const latest = {item, askedAt, fetchedAt};
      newest.set(item.id, newerOf(newest.get(item.id), latest) ?? latest);
    };
    decisions.forEach(({item, answer}) =>
      answer?.item ? see(answer.item, answer.at) : see(item, 0),
    );
    [...history, ...searches].forEach(({value, askedAt, fetchedAt}) =>
      value.items.forEach(item => see(item, askedAt, fetchedAt)),
    );
    details.forEach(({value, askedAt, fetchedAt}) =>
      see(value, askedAt, fetchedAt),
    );
    return newest;
  },
  {memoize: lruMemoize},
);

/** The latest state of an item, from any list, detail or answer. So a late reply cannot undo a newer one. */
export const selectLatest = (state: RootState, id: string) =>
  newerOf(
    selectPendingList(state)?.rows.get(id),
    selectSeenElsewhere(state).get(id),
  );

export const selectItem = (state: RootState, id: string) =>
  selectLatest(state, id)?.item;

/** When the ERP last vouched for an item, by its clock. */
export function selectFetchedAt(state: RootState, id: string) {
  const list = selectPendingList(state);
  const latest = selectLatest(state, id);
  return list?.rows.has(id)
    ? Math.max(list.fetchedAt, latest?.fetchedAt ?? 0)
    : latest?.fetchedAt;
}

/** Missing from a whole Pending list that was asked for since it was last seen. */
export function selectIsUnlisted(state: RootState, id: string, seenAt = 0) {
  const list = selectPendingList(state);
  return (
    isWhole(list) &&
    !list.rows.has(id) &&
    Math.max(selectLatest(state, id)?.askedAt ?? 0, seenAt) < list.askedAt
  );
}

/** Last seen as pending, but no longer listed. */
export const selectHasLeftPending = (
  state: RootState,
  shown: ApprovalItem,
  shownAt = 0,
) =>
  // There is no latest if its row was all that the phone had of it.
  (selectItem(state, shown.id) ?? shown).status === 'pending' &&
  selectIsUnlisted(state, shown.id, shownAt);
