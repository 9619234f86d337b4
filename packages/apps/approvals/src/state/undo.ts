import type {ApprovalItem, DecisionAction} from '@companion/contract';
import {
  describeFailure,
  failureOf,
  perSession,
  type AppThunk,
} from '@companion/core';
import {isScreenReaderOn, showToast} from '@companion/ui';
import {AppState} from 'react-native';
import {t} from '../i18n';
import type {Decision} from './decision';
import {decide, undoDecisions} from './outbox';
import {outboxSlice} from './outboxSlice';

const UNDO_MS = 5000;
// Time to hear the toast, and to move to its button.
const UNDO_WITH_SCREEN_READER_MS = 20_000;

const {held, released} = outboxSlice.actions;

/** One hold at a time, with its toast. The next one ends it. */
const undoTimer = perSession((dispatch, getState, {watch, lifetime}) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hideToast: (() => void) | undefined;
  const stop = () => {
    clearTimeout(timer);
    hideToast?.();
  };
  const release = () => dispatch(released());

  watch(state => state.outbox.held, stop);
  const appState = AppState.addEventListener(
    'change',
    status => status !== 'active' && release(),
  );
  lifetime.addEventListener('abort', () => {
    appState.remove();
    stop();
  });

  function start(
    decisions: Decision[],
    message: string,
    onUndone?: () => void,
  ) {
    dispatch(held(decisions.map(({clientId}) => clientId)));
    const hold = getState().outbox.held;
    const isCurrent = () => getState().outbox.held === hold;

    async function undo() {
      clearTimeout(timer);
      try {
        const count = await dispatch(undoDecisions(hold));
        // On a full disk it takes a moment, in which the app may have been left.
        if (count < hold.length) {
          showToast({tone: 'danger', message: t('undo.tooLate')});
          return;
        }
        onUndone?.();
        showToast({
          tone: 'neutral',
          icon: 'withdraw',
          message: t('undo.done', {count}),
        });
      } catch (error) {
        const reason = describeFailure(failureOf(error));
        showToast({tone: 'danger', message: t('undo.failed', {reason})});
        if (isCurrent()) {
          release();
        }
      }
    }

    hideToast = showToast({
      tone: 'primary',
      icon: 'send',
      message,
      action: {label: t('undo.action'), onPress: undo},
      autoHide: false,
    });
    timer = setTimeout(release, UNDO_MS);
    void isScreenReaderOn().then(isOn => {
      if (isOn && isCurrent()) {
        clearTimeout(timer);
        timer = setTimeout(release, UNDO_WITH_SCREEN_READER_MS);
      }
    });
  }
  return {start};
});

/** Holds back decisions while a toast offers to undo them. Call it in the step that stored them. */
export const offerUndo =
  (decisions: Decision[], onUndone?: () => void): AppThunk =>
  dispatch => {
    const [first] = decisions;
    if (first) {
      const message = t(`undo.saved.${first.action}`, {
        count: decisions.length,
        number: first.item.docNumber,
      });
      dispatch(undoTimer).start(decisions, message, onUndone);
    }
  };

/** `decide`, with Undo. Each comment goes back to its item's sheet before `onUndone`. */
export const decideBatch =
  (
    items: ApprovalItem[],
    action: DecisionAction,
    comment: string,
    {
      onStored,
      onUndone,
    }: {onStored(decisions: Decision[]): void; onUndone?(): void},
  ): AppThunk<Promise<void>> =>
  dispatch =>
    dispatch(
      decide(items, action, comment, decisions => {
        dispatch(offerUndo(decisions, onUndone));
        onStored(decisions);
      }),
    );
