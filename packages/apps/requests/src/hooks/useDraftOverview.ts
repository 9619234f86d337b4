import {useAppDispatch, useAppSelector, useNow} from '@companion/core';
import {useMemo} from 'react';
import {KINDS} from '../kinds';
import {payloadOf} from '../state/drafts';
import {selectIsSending, type Draft} from '../state/draftsSlice';
import {displayStatusOfDraft} from '../components/displayStatus';

/** A draft, made ready to be shown as a filed request is. */
export function useDraftOverview(draft: Draft) {
  const dispatch = useAppDispatch();
  const isSending = useAppSelector(state =>
    selectIsSending(state, draft.localId),
  );
  const payload = useMemo(() => dispatch(payloadOf(draft)), [dispatch, draft]);
  const kind = KINDS[draft.kind];
  return {
    kind,
    payload,
    isSending,
    summary: kind.summarise(payload),
    displayStatus: displayStatusOfDraft(draft, isSending, useNow()),
  };
}
