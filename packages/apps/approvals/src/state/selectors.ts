import {
  itemAllows,
  type ApprovalItem,
  type DecisionAction,
} from '@companion/contract';
import {shallowEqualResult, type RootState} from '@companion/core';
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {isListed, isWhole} from '../pending/pendingList';
import {selectPendingList} from '../pending/pendingSlice';
import {
  newerOf,
  selectHasLeftPending,
  selectItem,
  selectSeenElsewhere,
} from './latestItems';
import {selectDecision} from './outboxSlice';
import {
  isAwaiting,
  isRefused,
  selectProgress,
  selectProgressById,
  type Progress,
} from './progress';

// Each selector here keeps its result until something in it changes, so that
// opening an item or loading history does not go through the Pending rows.

const selectRows = (state: RootState) => selectPendingList(state)?.rows;

export const selectIsPendingWhole = (state: RootState) =>
  isWhole(selectPendingList(state));

export function selectCanDecide(
  state: RootState,
  reviewed: ApprovalItem,
  action: DecisionAction,
) {
  const latest = selectItem(state, reviewed.id) ?? reviewed;
  return (
    itemAllows(latest, action) &&
    latest.version === reviewed.version &&
    !selectHasLeftPending(state, reviewed) &&
    !isAwaiting(selectProgress(state, reviewed.id))
  );
}

/** The items that a newer reply gives another status, version or due time than their rows. */
const selectOutdatingItems = createSelector(
  [selectRows, selectSeenElsewhere],
  (rows, elsewhere) =>
    [...elsewhere].flatMap(([id, seen]) => {
      const row = rows?.get(id);
      return row &&
        newerOf(row, seen) === seen &&
        (['status', 'version', 'dueAt'] as const).some(
          field => row.item[field] !== seen.item[field],
        )
        ? [seen.item]
        : [];
    }),
  shallowEqualResult,
);

/** Every item that is listed as pending, in the ERP's order. */
export const selectPendingItems = createSelector(
  [selectRows, selectOutdatingItems],
  (rows, outdating) => {
    const newer = new Map(outdating.map(item => [item.id, item]));
    return Array.from(
      rows?.values() ?? [],
      ({item}) => newer.get(item.id) ?? item,
    ).filter(isListed);
  },
  shallowEqualResult,
);

export const isOverdue = ({status, dueAt}: ApprovalItem, now: number) =>
  status === 'pending' && Boolean(dueAt) && Date.parse(dueAt ?? '') < now;

const selectByDueTime = createSelector(
  [selectPendingItems],
  items =>
    items
      .filter(({status, dueAt}) => status === 'pending' && dueAt)
      .map(item => ({item, due: Date.parse(item.dueAt ?? '')}))
      .sort((one, other) => one.due - other.due),
  {memoize: lruMemoize},
);

const selectOverdue = createSelector(
  [selectByDueTime, (_: RootState, now: number) => now],
  (byDueTime, now) => {
    const end = byDueTime.findIndex(({due}) => due >= now);
    return byDueTime.slice(0, end < 0 ? undefined : end).map(({item}) => item);
  },
  shallowEqualResult,
);

const selectItemsWhose = (isWanted: (progress?: Progress) => boolean) =>
  createSelector(
    [(state: RootState) => state],
    state =>
      Object.entries(selectProgressById(state)).flatMap(
        ([id, progress]) =>
          (isWanted(progress) && selectDecision(state, id)?.item) || [],
      ),
    {...shallowEqualResult, argsMemoize: lruMemoize},
  );
const selectRefusedItems = selectItemsWhose(isRefused);
const selectAwaitingItems = selectItemsWhose(isAwaiting);

// These three do not depend on the outbox, so queueing a decision works none of them out again.
const selectPendingIds = createSelector(
  [selectPendingItems],
  items => new Set(items.map(({id}) => id)),
  {memoize: lruMemoize},
);
const selectOverdueFirst = createSelector(
  [selectOverdue, selectPendingItems],
  (overdue, pending) => [...new Set([...overdue, ...pending])],
  {memoize: lruMemoize},
);
const selectSoonestDueFirst = createSelector(
  [selectByDueTime, selectPendingItems],
  (byDueTime, pending) => [
    ...new Set([...byDueTime.map(({item}) => item), ...pending]),
  ],
  {memoize: lruMemoize},
);

/** Failures first, then overdue items from the longest overdue, then the ERP's order. */
export const selectPendingRows = createSelector(
  [
    selectRefusedItems,
    selectOverdueFirst,
    selectPendingIds,
    selectAwaitingItems,
  ],
  (refused, pending, ids, awaiting) => {
    const rows =
      refused.length > 0
        ? [
            ...new Map(
              [...refused, ...pending].map(item => [item.id, item]),
            ).values(),
          ]
        : pending;
    // A decision stays in sight even when its item has left the ERP's list.
    return rows.concat(awaiting.filter(({id}) => !ids.has(id)));
  },
  shallowEqualResult,
);

/** The items that wait for the user, and not for the network. */
export const selectOpenIds = createSelector(
  [selectPendingIds, selectAwaitingItems],
  (pending, awaiting) => {
    const ids = new Set(pending);
    awaiting.forEach(({id}) => ids.delete(id));
    return ids;
  },
  {memoize: lruMemoize},
);

/** The open items: overdue first, then those due soonest, then the ERP's order. */
export const selectMostUrgent = createSelector(
  [selectSoonestDueFirst, selectOpenIds],
  (items, open) => items.filter(({id}) => open.has(id)),
  {memoize: lruMemoize},
);

/** The ERP's totals, corrected by what has been decided since it gave them. */
export const selectTabCounts = createSelector(
  [
    selectPendingList,
    selectOutdatingItems,
    selectSeenElsewhere,
    selectAwaitingItems,
    selectOpenIds,
  ],
  (list, outdating, elsewhere, awaiting, open) => {
    if (!list) {
      return undefined;
    }
    const {isLoaded, countedAt, missing} = list;
    // Part way through, a row may be an old one that the counts already leave out.
    const closed = outdating.filter(
      item =>
        !isListed(item) &&
        (isLoaded || (elsewhere.get(item.id)?.askedAt ?? 0) > countedAt),
    );
    const counts = {...list.counts};
    for (const {status} of closed) {
      if (status === 'approved' || status === 'rejected') {
        counts[status]++;
      }
    }
    const notOpen = new Set([...closed, ...awaiting].map(({id}) => id));
    counts.pending = isLoaded
      ? open.size + missing
      : Math.max(0, counts.pending - notOpen.size);
    return counts;
  },
  shallowEqualResult,
);

/** Those that are not loaded yet, or could not be read, count too. */
export const selectOpenCount = (state: RootState) =>
  selectTabCounts(state)?.pending ?? 0;
