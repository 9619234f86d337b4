import {
  useAppDispatch,
  useAppSelector,
  useFeature,
  type ResourceView,
} from '@companion/core';
import {useMemo} from 'react';
import {pendingLoader} from '../pending/pendingLoader';

/** Pending in the shape that `ResourceList` takes. It is kept current whichever screen is in front. */
export function usePendingView(): ResourceView<null> {
  const dispatch = useAppDispatch();
  const isOffered = useFeature('approvals');
  const list = useAppSelector(state => state.pending.list);
  const failure = useAppSelector(state => state.pending.failure);
  const moreFailure = useAppSelector(state => state.pending.moreFailure);

  return useMemo(() => {
    const {refresh} = dispatch(pendingLoader);
    const hasMore =
      list && !list.isLoaded && list.rows.size < list.counts.pending;
    return {
      value: list && null,
      pages: list && [
        {
          value: null,
          askedAt: list.askedAt,
          fetchedAt: list.fetchedAt,
          unreadable: list.missing,
          nextCursor: hasMore ? 'more' : undefined,
        },
      ],
      isOffered,
      unreadable: list?.missing ?? 0,
      // A reload that stalls leaves old rows on show.
      failure: failure ?? (hasMore ? undefined : moreFailure),
      moreFailure: hasMore ? (moreFailure ?? failure) : undefined,
      refresh: () => refresh({byUser: true}),
      loadMore: () =>
        refresh({byUser: Boolean(moreFailure ?? failure), force: false}),
      setScrolledFar() {},
    };
  }, [dispatch, isOffered, list, failure, moreFailure]);
}
