import type {ApprovalItem} from '@companion/contract';
import {shallowEqualResult, type RootState} from '@companion/core';
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {isRefused, selectProgressById} from '../state/progress';
import {
  selectOpenIds,
  selectPendingItems,
  selectPendingRows,
} from '../state/selectors';
import {sortRows} from './sorting';

export const selectDocType = (state: RootState) =>
  state.approvalList.filters.docType;
export const selectSort = (state: RootState) => state.approvalList.filters.sort;

const isOfType = (item: ApprovalItem, docType: string | undefined) =>
  docType === undefined || item.docType === docType;

const selectFilteredRows = createSelector(
  [selectPendingRows, selectDocType, selectSort],
  (rows, docType, sort) =>
    sortRows(
      rows.filter(row => isOfType(row, docType)),
      sort,
    ),
  shallowEqualResult,
);

/** The Pending tab. A failed decision leads it under every filter and sort, so that none is missed. */
export const selectPendingTabRows = createSelector(
  [selectPendingRows, selectFilteredRows, selectProgressById],
  (all, filtered, progress) => {
    const refused = all.filter(({id}) => isRefused(progress[id]));
    return refused.length > 0
      ? [...new Set([...refused, ...filtered])]
      : filtered;
  },
  shallowEqualResult,
);

/** The search on screen, or else the filtered Pending tab, in its order. Queued and decided rows are among them. */
export const selectShownIds = createSelector(
  [
    (state: RootState) => state.approvalList.matchIds,
    selectPendingTabRows,
    selectDocType,
  ],
  (matchIds, rows, docType) =>
    matchIds ?? rows.filter(row => isOfType(row, docType)).map(({id}) => id),
  shallowEqualResult,
);

/** Those of the shown rows that still wait for the user. */
export const selectShownOpenIds = createSelector(
  [selectShownIds, selectOpenIds],
  (ids, open) => ids.filter(id => open.has(id)),
  shallowEqualResult,
);

/** How many open items the phone has of each type. */
export const selectTypeCounts = createSelector(
  [selectPendingItems, selectOpenIds],
  (items, open) => {
    const counts = new Map<string, number>();
    for (const {id, docType} of items) {
      counts.set(docType, (counts.get(docType) ?? 0) + Number(open.has(id)));
    }
    return counts;
  },
  {memoize: lruMemoize},
);
