import {useAppDispatch, useAppSelector, useNow} from '@companion/core';
import {useMemo} from 'react';
import {displayStatusOfDraft} from '../components/displayStatus';
import {KINDS} from '../kinds';
import {overviewOf} from '../state/drafts';
import {selectIsSending} from '../state/draftsSlice';
import type {Draft} from '../state/storedDrafts';

/** A draft, made ready to be shown as a filed request is. */
export function useDraftOverview(draft: Draft) {
  const dispatch = useAppDispatch();
  const isSending = useAppSelector(state =>
    selectIsSending(state, draft.localId),
  );
  const cached = useAppSelector(state => state.cache.queries);
  const overview = useMemo(
    () => dispatch(overviewOf(draft)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- its labels and figures come from the cache
    [dispatch, draft, cached],
  );
  return {
    ...overview,
    kind: KINDS[draft.kind],
    isSending,
    displayStatus: displayStatusOfDraft(draft, isSending, useNow()),
  };
}
