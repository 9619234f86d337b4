import type {ApprovalItem, DecisionAction} from '@companion/contract';
import {
  erpClock,
  retryIfDiskFull,
  selectEmployee,
  type AppThunk,
  type RootState,
} from '@companion/core';
import {v4 as randomUuid} from 'uuid';
import {isWhole} from '../pending/pendingList';
import {saveComment} from './comments';
import {
  isQueued,
  isShownAsFailed,
  storedDecisions,
  type Decision,
} from './decision';
import {acceptVersions, selectEarlierVersion} from './openedVersions';
import {outboxSlice, selectDecision, selectDecisions} from './outboxSlice';
import {isAwaiting, selectProgress} from './progress';
import {selectCanDecide} from './selectors';
import {isNewTurn} from './turns';

const {loaded, stored, removed, takenBack} = outboxSlice.actions;

export const loadOutbox = (): AppThunk => (dispatch, _, services) => {
  const records = dispatch(storedDecisions.restore());
  const {sequence} = services;
  // A sent decision is only still here because no stored Pending list knows of it.
  const restamp = ({syncState, answer}: Decision) =>
    answer && {
      ...answer,
      at:
        syncState === 'sent' && answer.item?.status !== 'pending'
          ? sequence.start
          : sequence.restore(answer.at),
    };
  dispatch(
    loaded(records.map(decision => ({...decision, answer: restamp(decision)}))),
  );
};

/** Storage first: the screen never shows what a kill would lose. All or none; throws if the disk is full. */
export const storeDecisions =
  (decisions: Decision[]): AppThunk =>
  (dispatch, _, services) => {
    storedDecisions.saveAll(
      services,
      decisions.map(decision => [decision.itemId, decision]),
    );
    dispatch(stored(decisions));
  };

const eraseDecisions =
  (ids: string[]): AppThunk =>
  (_dispatch, _getState, services) =>
    storedDecisions.saveAll(
      services,
      ids.map(id => [id, undefined]),
    );

const removeDecisions =
  (ids: string[]): AppThunk =>
  dispatch => {
    if (ids.length > 0) {
      dispatch(eraseDecisions(ids));
      dispatch(removed(ids));
    }
  };

/** Queues a decision on each version that was reviewed, all or none. Items that are no longer open are left out. */
export const decide =
  (
    items: ApprovalItem[],
    action: DecisionAction,
    comment: string,
    /** Called in the same step as the write, so that the screen changes in one frame. */
    onStored: (decisions: Decision[]) => void,
  ): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    // The check and the write are one step, so two taps cannot both pass.
    retryIfDiskFull(services, () => {
      const open = items.filter(item =>
        selectCanDecide(getState(), item, action),
      );
      const last = Math.max(
        0,
        ...selectDecisions(getState()).map(({order}) => order),
      );
      const decisions = open.map((item, index): Decision => ({
        itemId: item.id,
        clientId: randomUuid(),
        action,
        comment: comment.trim(),
        version: item.version,
        queuedAt: new Date(erpClock.now()).toISOString(),
        order: last + index + 1,
        syncState: 'queued',
        attempted: false,
        item,
      }));
      if (decisions.length > 0) {
        dispatch(storeDecisions(decisions));
        open.forEach(({id}) => dispatch(saveComment(id, action, '')));
        dispatch(
          acceptVersions(
            open.filter(item => selectEarlierVersion(getState(), item)),
          ),
        );
        onStored(decisions);
      }
    });

/** All or none. Each comment returns to its sheet. */
const takeBack =
  (
    isWanted: (decision: Decision, state: RootState) => boolean,
  ): AppThunk<Promise<number>> =>
  async (dispatch, getState, services) => {
    let decisions: Decision[] = [];
    await retryIfDiskFull(services, () => {
      decisions = selectDecisions(getState()).filter(decision =>
        isWanted(decision, getState()),
      );
      if (decisions.length > 0) {
        dispatch(eraseDecisions(decisions.map(({itemId}) => itemId)));
        for (const {itemId, action, comment} of decisions) {
          dispatch(saveComment(itemId, action, comment));
        }
        dispatch(takenBack(decisions));
      }
    });
    return decisions.length;
  };

const hasNeverLeft = (decision: Decision) =>
  isQueued(decision) && !decision.attempted;

export const cancelDecision = (id: string) =>
  takeBack(decision => decision.itemId === id && hasNeverLeft(decision));

/** Resolves to how many were taken back. */
export const undoDecisions = (clientIds: string[]) =>
  takeBack(
    decision => clientIds.includes(decision.clientId) && hasNeverLeft(decision),
  );

export const selectCanGiveUp = (state: RootState, decision: Decision) =>
  isAwaiting(selectProgress(state, decision.itemId)) &&
  state.outbox.stuck.includes(decision.clientId);

/** Stops sending a decision that never gets a clear answer. The ERP may have it. */
export const giveUpDecision = (id: string) =>
  takeBack(
    (decision, state) =>
      decision.itemId === id && selectCanGiveUp(state, decision),
  );

/** Whether the stored Pending list has caught up with the answer, so that nothing is lost by forgetting it. */
function selectIsSettled(state: RootState, decision: Decision) {
  const {list, storedAt = 0} = state.pending;
  const {itemId, item, answer, syncState} = decision;
  if (!answer || answer.at >= storedAt || isShownAsFailed(decision)) {
    return false;
  }
  const row = list?.rows.get(itemId);
  return (
    syncState === 'failed' ||
    (row ? isNewTurn(item, row.item, selectEmployee(state)) : isWhole(list))
  );
}

export const removeSettledDecisions =
  (): AppThunk<Promise<void>> => (dispatch, getState, services) =>
    retryIfDiskFull(services, () =>
      dispatch(
        removeDecisions(
          selectDecisions(getState())
            .filter(decision => selectIsSettled(getState(), decision))
            .map(({itemId}) => itemId),
        ),
      ),
    );

export const dismissFailure =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    await retryIfDiskFull(services, () => {
      const decision = selectDecision(getState(), id);
      if (decision && isShownAsFailed(decision)) {
        dispatch(storeDecisions([{...decision, dismissed: true}]));
      }
    });
    await dispatch(removeSettledDecisions());
  };
