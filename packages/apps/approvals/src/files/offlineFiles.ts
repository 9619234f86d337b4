import type {ApprovalItem} from '@companion/contract';
import {
  attachmentFile,
  createPrefetcher,
  formatOf,
  pdfFile,
  perSession,
  selectFileIndex,
  selectIsPrefetching,
  type RemoteFile,
  type RootState,
} from '@companion/core';
import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {selectMostUrgent, selectPendingItems} from '../state/selectors';

const DOCUMENTS_FETCHED_AHEAD = 100;

/** Its PDF, and the attachments that the app can open. */
const filesOf = weakMapMemoize((item: ApprovalItem): RemoteFile[] =>
  [
    pdfFile(item) ?? [],
    (item.attachments ?? []).filter(formatOf).map(attachmentFile),
  ].flat(),
);

const selectKept = createSelector(
  [selectPendingItems],
  items => items.flatMap(filesOf).map(({key}) => key),
  {memoize: lruMemoize},
);

export const prefetcher = perSession(dispatch =>
  dispatch(
    createPrefetcher({
      selectKept,
      selectWanted: (state, all) =>
        selectMostUrgent(state)
          .slice(0, all ? undefined : DOCUMENTS_FETCHED_AHEAD)
          .flatMap(filesOf),
    }),
  ),
);

const isIn = (index: ReturnType<typeof selectFileIndex>, item: ApprovalItem) =>
  filesOf(item).every(({key}) => key in index);

export const selectIsReadyOffline = (state: RootState, item: ApprovalItem) =>
  isIn(selectFileIndex(state), item);

/** Of the documents that wait for a decision, how many have all their files on the phone. */
export const selectOfflineSummary = createSelector(
  [selectMostUrgent, selectFileIndex, selectIsPrefetching],
  (items, index, isDownloading) => ({
    ready: items.filter(item => isIn(index, item)).length,
    total: items.length,
    isDownloading,
  }),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);
