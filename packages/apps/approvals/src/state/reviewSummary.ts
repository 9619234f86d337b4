import {selectEmployee, type RootState} from '@companion/core';
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {STATUS_AFTER, type Decision} from './decision';
import {selectItem} from './latestItems';
import {progressOf, selectProgress} from './progress';
import {selectIsWaitingForAnswer} from './questionsSlice';
import {selectOpenIds} from './selectors';

export type ReviewOutcome =
  | 'approved'
  | 'rejected'
  | 'queued'
  | 'unconfirmed'
  | 'failed'
  | 'asked'
  | 'skipped'
  | 'closed';

function outcomeOf(
  state: RootState,
  id: string,
  decision?: Decision,
): ReviewOutcome {
  if (!decision) {
    if (!selectOpenIds(state).has(id)) {
      return 'closed';
    }
    return selectIsWaitingForAnswer(state, id) ? 'asked' : 'skipped';
  }
  // One that has left the outbox is settled, whatever an old copy of its item says.
  const progress =
    selectProgress(state, id) ??
    (decision.syncState === 'sent'
      ? 'applied'
      : progressOf(
          decision,
          selectItem(state, id) ?? decision.item,
          selectEmployee(state),
        ));
  switch (progress) {
    case 'applied':
      return STATUS_AFTER[decision.action];
    case 'duplicate':
      return 'closed';
    default:
      return progress;
  }
}

/** What has become of each item of the Review, so far. */
export const selectReviewOutcomes = createSelector(
  [(state: RootState) => state],
  state => {
    const {ids, decisions} = state.reviewQueue;
    const byId = new Map(decisions.map(one => [one.itemId, one]));
    return ids.map(id => {
      const decision = byId.get(id);
      return {decision, outcome: outcomeOf(state, id, decision)};
    });
  },
  {memoize: lruMemoize, argsMemoize: lruMemoize},
);
