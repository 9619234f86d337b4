import {
  appNavigation,
  connectivity,
  perSession,
  useAppDispatch,
  useAppSelector,
  type AppThunk,
  selectEmployee,
} from '@companion/core';
import {hideToast, showToast} from '@companion/ui';
import {useEffect} from 'react';
import {t} from '../i18n';
import type {Decision} from '../state/decision';
import {selectItem} from '../state/latestItems';
import {nextAfter, openItem} from '../state/nextItem';
import {outboxSlice, selectDecision} from '../state/outboxSlice';
import {
  progressOf,
  selectCountOf,
  selectProgress,
  type Progress,
} from '../state/progress';
import {isRefusedQuestion} from '../state/questionsSlice';
import {selectIsReviewing} from '../state/reviewQueue';
import {selectRefusalText} from './format';

const memory = perSession(() => ({
  nextItemId: undefined as string | undefined,
  /** Results of a queue that has had a failure and is still going out. */
  carried: [] as Decision[],
  /** The `clientId`s of the refused questions that have had their toast. */
  toldOf: new Set<string>(),
}));

const nextItemAction = (id: string | undefined) =>
  id ? {label: t('toast.next'), onPress: () => openItem(id)} : undefined;

export const showQueuedToast =
  ({item: {id, docNumber}, action}: Decision): AppThunk =>
  (dispatch, getState) => {
    const nextItemId = dispatch(nextAfter(id));
    dispatch(memory).nextItemId = nextItemId;
    if (
      appNavigation.isReady() &&
      selectProgress(getState(), id) === 'queued'
    ) {
      const state = connectivity.current().online ? 'sending' : 'queued';
      showToast({
        tone: 'primary',
        icon: 'send',
        message: t(`toast.${state}.${action}`, {number: docNumber}),
        action: nextItemAction(nextItemId),
      });
    }
  };

const showResultToast = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const remembered = dispatch(memory);
  const {unreported} = state.outbox;
  dispatch(outboxSlice.actions.reported(unreported.map(({itemId}) => itemId)));
  // Each item once, by its last answer.
  const answered = [
    ...new Map(
      [...remembered.carried, ...unreported].map(one => [one.itemId, one]),
    ).values(),
  ];
  const whose = (progress: Progress) =>
    answered.filter(
      one =>
        progressOf(
          one,
          one.answer?.item ?? selectItem(state, one.itemId) ?? one.item,
          selectEmployee(state),
        ) === progress,
    );
  const failed = whose('failed').filter(
    ({itemId}) => selectDecision(state, itemId)?.dismissed !== true,
  );
  const unconfirmed = whose('unconfirmed');
  remembered.carried =
    failed.length > 0 && selectCountOf(state, 'queued') > 0 ? answered : [];

  const [first] = [...failed, ...answered];
  if (!first) {
    return;
  }
  const {itemId, item, action, refusal} = first;
  const number = item.docNumber;
  const total = answered.length;
  const single = refusal
    ? t('toast.failed', {number, reason: selectRefusalText(state, first)})
    : t(`toast.${unconfirmed.length > 0 ? 'unconfirmed' : 'done'}.${action}`, {
        number,
      });
  if (failed.length > 0) {
    showToast({
      tone: 'danger',
      icon: 'alert',
      message:
        total > 1
          ? t('toast.someFailed', {count: failed.length, total})
          : single,
      action: {label: t('toast.view'), onPress: () => openItem(itemId)},
    });
    return;
  }
  const several =
    unconfirmed.length > 0
      ? t('toast.someUnconfirmed', {total, some: unconfirmed.length})
      : t('toast.allSent', {total});
  // By now the user may be reading the next one already.
  const isOnList = appNavigation.getCurrentRoute()?.name === 'Approvals';
  showToast({
    tone: unconfirmed.length > 0 ? 'primary' : 'success',
    message: total > 1 ? several : single,
    action: isOnList
      ? nextItemAction(dispatch(nextAfter(remembered.nextItemId)))
      : undefined,
  });
};

const showRefusedQuestionToast = (): AppThunk => (dispatch, getState) => {
  const {toldOf} = dispatch(memory);
  const refused = getState()
    .questions.filter(isRefusedQuestion)
    .filter(({clientId}) => !toldOf.has(clientId));
  refused.forEach(({clientId}) => toldOf.add(clientId));
  const [first] = refused;
  if (first) {
    showToast({
      tone: 'danger',
      icon: 'alert',
      message: t('ask.toast.failed', {number: first.docNumber}),
      action: {label: t('toast.view'), onPress: () => openItem(first.itemId)},
    });
  }
};

/**
 * Tells the user, and their screen reader, how decisions ended, as soon as there are screens.
 * Those sent together share a toast, so no success hides a failure.
 */
export function DecisionToasts() {
  const dispatch = useAppDispatch();
  const unreported = useAppSelector(state => state.outbox.unreported);
  // It would take the place of Undo, and a Review has its own summary.
  const mustWait = useAppSelector(
    state => state.outbox.held.length > 0 || selectIsReviewing(state),
  );
  useEffect(() => {
    if (unreported.length > 0 && !mustWait) {
      dispatch(showResultToast());
    }
  }, [dispatch, unreported, mustWait]);
  const questions = useAppSelector(state => state.questions);
  useEffect(() => {
    if (!mustWait) {
      dispatch(showRefusedQuestionToast());
    }
  }, [dispatch, questions, mustWait]);
  // Without the screens, a toast's action would lead nowhere.
  useEffect(() => hideToast, []);
  return null;
}
