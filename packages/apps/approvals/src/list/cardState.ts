import type {ApprovalItem} from '@companion/contract';
import type {RootState} from '@companion/core';
import {selectIsReadyOffline} from '../files/offlineFiles';
import {selectItem} from '../state/latestItems';
import {selectEarlierVersion} from '../state/openedVersions';
import {selectCanGiveUp} from '../state/outbox';
import {selectDecision} from '../state/outboxSlice';
import {isAwaiting, selectProgress} from '../state/progress';
import {selectIsWaitingForAnswer} from '../state/questionsSlice';
import {selectOpenIds} from '../state/selectors';

/** All that a card needs from the store, so that it subscribes once. Compare it shallowly. */
export function selectCardState(state: RootState, row: ApprovalItem) {
  const {id} = row;
  const latest = selectItem(state, id) ?? row;
  const decision = selectDecision(state, id);
  const progress = selectProgress(state, id);
  const awaiting = isAwaiting(progress) ? decision : undefined;
  const isOpen = selectOpenIds(state).has(id);
  const selected = state.selection?.get(id);
  // A decision is shown on the version that it was made on.
  const item: ApprovalItem =
    awaiting && awaiting.version !== latest.version ? awaiting.item : latest;
  return {
    item,
    latest,
    decision,
    progress,
    awaiting,
    isOpen,
    isStuck: awaiting !== undefined && selectCanGiveUp(state, awaiting),
    isSending: state.outbox.sending === id,
    isMissingFiles: isOpen && !selectIsReadyOffline(state, latest),
    waitsForAnswer: isOpen && selectIsWaitingForAnswer(state, id),
    changedSinceOpened:
      !progress && selectEarlierVersion(state, latest) !== undefined,
    changedSinceSelected:
      selected !== undefined && selected.version !== latest.version,
    /** Undefined unless the row is a checkbox. */
    checked:
      state.selection && (isOpen || selected) ? Boolean(selected) : undefined,
  };
}

export type CardState = ReturnType<typeof selectCardState>;
