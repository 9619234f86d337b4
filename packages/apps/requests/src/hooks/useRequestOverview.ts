import type {FiledRequest} from '@companion/contract';
import {useAppSelector, useNow} from '@companion/core';
import {displayStatusOf, dueOf} from '../components/displayStatus';
import {KINDS} from '../kinds';
import {selectAnswer} from '../state/answersSlice';

/** What a request's card and the head of its detail say. */
export function useRequestOverview(request: FiledRequest) {
  const now = useNow();
  const answer = useAppSelector(state => selectAnswer(state, request.id));
  const kind = KINDS[request.kind];
  return {
    kind,
    summary: kind.summarise(request.payload),
    displayStatus: displayStatusOf(request, now, answer),
    reference: request.reference,
    due: dueOf(request, now),
  };
}
