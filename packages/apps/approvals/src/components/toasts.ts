import type {ApprovalItem, DecisionAction} from '@companion/contract';
import {appNavigation, connectivity, type AppThunk} from '@companion/core';
import {showToast} from '@companion/ui';
import {t} from '../i18n';
import type {Decision} from '../state/decision';
import {nextAfter, openItem} from '../state/nextItem';
import {describeRefusal} from './format';

let nextItemId: string | undefined;

const nextItemAction = (id: string | undefined) =>
  id ? {label: t('toast.next'), onPress: () => openItem(id)} : undefined;

export const showQueuedToast =
  ({id, docNumber}: ApprovalItem, action: DecisionAction): AppThunk =>
  dispatch => {
    nextItemId = dispatch(nextAfter(id));
    const state = connectivity.current().online ? 'sending' : 'queued';
    showToast({
      tone: 'primary',
      icon: 'send',
      message: t(`toast.${state}.${action}`, {number: docNumber}),
      action: nextItemAction(nextItemId),
    });
  };

const showResultToast =
  (answered: Decision[]): AppThunk =>
  dispatch => {
    const failed = answered.filter(({refusal}) => refusal);
    const [first] = [...failed, ...answered];
    if (!first) {
      return;
    }
    const {item, action, refusal} = first;
    const number = item.docNumber;
    const total = answered.length;
    if (refusal) {
      showToast({
        tone: 'danger',
        icon: 'alert',
        message:
          total > 1
            ? t('toast.someFailed', {count: failed.length, total})
            : t('toast.failed', {number, reason: describeRefusal(refusal)}),
        action: {label: t('toast.view'), onPress: () => openItem(item.id)},
      });
    } else {
      // By now the user may be reading the next one already.
      const isOnList = appNavigation.getCurrentRoute()?.name === 'Approvals';
      showToast({
        message:
          total > 1
            ? t('toast.allSent', {total})
            : t(`toast.done.${action}`, {number}),
        action: isOnList
          ? nextItemAction(dispatch(nextAfter(nextItemId)))
          : undefined,
      });
    }
  };

/** Tells the user, and their screen reader, how decisions ended. Those sent together share a toast, so no success hides a failure. */
export const startDecisionToasts =
  (): AppThunk =>
  (dispatch, _, {watch}) =>
    watch(
      state => state.outbox.lastAnswered,
      (answered = []) =>
        appNavigation.isReady() && dispatch(showResultToast(answered)),
    );
