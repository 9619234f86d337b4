import type {ApprovalItem} from '@companion/contract';
import {
  selectEmployee,
  shallowEqualResult,
  type RootState,
} from '@companion/core';
import {createSelector} from '@reduxjs/toolkit';
import {selectPendingList} from '../pending/pendingSlice';
import {STATUS_AFTER, type Decision} from './decision';
import {newerOf, selectSeenElsewhere} from './latestItems';
import {selectDecisions} from './outboxSlice';
import {decidingStep, isNewTurn, isStepOf, type Approver} from './turns';

/**
 * Where a decision stands, for every screen. `unconfirmed` was accepted by the ERP, which still
 * gives the item as pending. `duplicate` was refused because the user had done the same elsewhere.
 */
export type Progress =
  'queued' | 'unconfirmed' | 'applied' | 'duplicate' | 'failed';

/** The status that the user gave the item themselves, if its routing shows that. */
export function ownVerdict(item: ApprovalItem, user: Approver) {
  const step = decidingStep(item, user);
  return step &&
    isStepOf(user, step) &&
    (item.status === 'approved' || item.status === 'rejected')
    ? item.status
    : undefined;
}

/** The item as it was when the ERP refused the decision, or else as it is now. */
export const itemAtRefusal = ({answer}: Decision, latest: ApprovalItem) =>
  answer?.item && answer.item.status !== 'pending' ? answer.item : latest;

export function progressOf(
  decision: Decision,
  latest: ApprovalItem,
  user: Approver,
): Progress {
  switch (decision.syncState) {
    case 'queued':
      return 'queued';
    case 'sent':
      return latest.status === 'pending' &&
        !isNewTurn(decision.item, latest, user)
        ? 'unconfirmed'
        : 'applied';
    case 'failed':
      return ownVerdict(itemAtRefusal(decision, latest), user) ===
        STATUS_AFTER[decision.action]
        ? 'duplicate'
        : 'failed';
  }
}

/** By item, in the outbox's order. Dismissed failures are left out. */
export const selectProgressById = createSelector(
  [
    selectDecisions,
    (state: RootState) => selectPendingList(state)?.rows,
    selectSeenElsewhere,
    selectEmployee,
  ],
  (decisions, rows, elsewhere, user): Partial<Record<string, Progress>> =>
    Object.assign(
      Object.create(null),
      Object.fromEntries(
        decisions
          .filter(({dismissed}) => !dismissed)
          .map(decision => {
            const id = decision.itemId;
            const latest = newerOf(rows?.get(id), elsewhere.get(id));
            return [
              id,
              progressOf(decision, latest?.item ?? decision.item, user),
            ];
          }),
      ),
    ),
  shallowEqualResult,
);

export const selectProgress = (state: RootState, id: string) =>
  selectProgressById(state)[id];

/** The decision is made, and waits for the network or the ERP. */
export const isAwaiting = (progress?: Progress) =>
  progress === 'queued' || progress === 'unconfirmed';

export const isRefused = (progress?: Progress) =>
  progress === 'failed' || progress === 'duplicate';

export const selectCountOf = (state: RootState, progress: Progress) =>
  Object.values(selectProgressById(state)).filter(other => other === progress)
    .length;
