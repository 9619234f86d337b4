import type {ApprovalItem, DecisionAction} from '@companion/contract';
import {erpClock, retryIfDiskFull, type AppThunk} from '@companion/core';
import {v4 as randomUuid} from 'uuid';
import {saveComment} from './comments';
import {
  isQueued,
  isShownAsFailed,
  storedDecisions,
  type Decision,
} from './decision';
import {outboxSlice, selectDecision, selectDecisions} from './outboxSlice';
import {selectCanDecide, selectPendingPage} from './selectors';

const {loaded, stored, removed, unreadableDiscarded} = outboxSlice.actions;

export const loadOutbox = (): AppThunk => (dispatch, _, services) => {
  const {records, unreadable} = storedDecisions.load(services);
  const {sequence} = services;
  // A sent decision is only still here because no stored Pending list knows of it.
  const restamp = ({syncState, answeredAt}: Decision) =>
    answeredAt &&
    (syncState === 'sent' ? sequence.start : sequence.restore(answeredAt));
  dispatch(
    loaded({
      decisions: records.map(decision => ({
        ...decision,
        answeredAt: restamp(decision),
      })),
      unreadable,
    }),
  );
};

/** Storage first: the screen never shows what a kill would lose. Throws if the disk is full. */
export const storeDecision =
  (decision: Decision): AppThunk =>
  (dispatch, _, services) => {
    storedDecisions.save(services, decision.itemId, decision);
    dispatch(stored(decision));
  };

const removeDecision =
  (id: string): AppThunk =>
  (dispatch, _, services) => {
    storedDecisions.remove(services, id);
    dispatch(removed(id));
  };

/** Queues a decision on the version that was reviewed. Does nothing if the item is no longer open. */
export const decide =
  (
    item: ApprovalItem,
    action: DecisionAction,
    comment: string,
    /** Called in the same step as the write, so that the screen changes in one frame. */
    onStored: () => void,
  ): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    // The check and the write are one step, so two taps cannot both pass.
    retryIfDiskFull(services, () => {
      if (selectCanDecide(getState(), item)) {
        dispatch(
          storeDecision({
            itemId: item.id,
            clientId: randomUuid(),
            action,
            comment: comment.trim(),
            version: item.version,
            queuedAt: new Date(erpClock.now()).toISOString(),
            order:
              Math.max(
                0,
                ...selectDecisions(getState()).map(({order}) => order),
              ) + 1,
            syncState: 'queued',
            attempted: false,
            item,
          }),
        );
        dispatch(saveComment(item.id, ''));
        onStored();
      }
    });

/** Takes back a decision that has never left the phone. Its comment returns to the sheet. */
export const cancelDecision =
  (id: string): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    retryIfDiskFull(services, () => {
      const decision = selectDecision(getState(), id);
      if (decision && isQueued(decision) && !decision.attempted) {
        dispatch(removeDecision(id));
        dispatch(saveComment(id, decision.comment));
      }
    });

/** Forgets answered decisions once a Pending list that was asked for after the answer has landed. */
export const removeSettledDecisions =
  (): AppThunk<Promise<void>> => (dispatch, getState, services) =>
    retryIfDiskFull(services, () => {
      const askedAt = selectPendingPage(getState())?.askedAt ?? 0;
      for (const decision of selectDecisions(getState())) {
        if (
          !isShownAsFailed(decision) &&
          (decision.answeredAt ?? Infinity) < askedAt
        ) {
          dispatch(removeDecision(decision.itemId));
        }
      }
    });

export const dismissFailure =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    await retryIfDiskFull(services, () => {
      const decision = selectDecision(getState(), id);
      if (decision && isShownAsFailed(decision)) {
        dispatch(storeDecision({...decision, dismissed: true}));
      }
    });
    await dispatch(removeSettledDecisions());
  };

/** Deletes the stored decisions that could not be read, once the user has been told of them. */
export const discardUnreadable =
  (): AppThunk<Promise<void>> => (dispatch, getState, services) =>
    retryIfDiskFull(services, () => {
      storedDecisions
        .ids(services)
        .filter(id => !selectDecision(getState(), id))
        .forEach(id => storedDecisions.remove(services, id));
      dispatch(unreadableDiscarded());
    });
