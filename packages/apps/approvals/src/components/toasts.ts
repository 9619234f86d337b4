import type {ApprovalItem, DecisionAction} from '@companion/contract';
import {
  appNavigation,
  connectivity,
  erpClock,
  type AppThunk,
} from '@companion/core';
import {showToast} from '@companion/ui';
import {t} from '../i18n';
import {isQueued, type Decision} from '../state/decision';
import {selectDecisions} from '../state/outboxSlice';
import {selectOpenIds, selectPendingRows} from '../state/selectors';
import {describeRefusal} from './wording';

const open = (id: string) => appNavigation.navigate('ApprovalDetail', {id});

let offered: string | undefined;

/** The open item that follows one in the list, wrapping round to the top. */
const nextAfter =
  (id: string | undefined): AppThunk<string | undefined> =>
  (_, getState) => {
    const ids = selectPendingRows(getState(), erpClock.now()).map(
      row => row.id,
    );
    const from = Math.max(0, ids.indexOf(id ?? ''));
    return [...ids.slice(from), ...ids].find(other =>
      selectOpenIds(getState()).has(other),
    );
  };

const offerOf = (id: string | undefined) =>
  id ? {label: t('toast.next'), onPress: () => open(id)} : undefined;

export const toastQueued =
  ({id, docNumber}: ApprovalItem, action: DecisionAction): AppThunk =>
  dispatch => {
    offered = dispatch(nextAfter(id));
    const state = connectivity.current().online ? 'sending' : 'queued';
    showToast({
      tone: 'primary',
      icon: 'send',
      message: t(`toast.${state}.${action}`, {number: docNumber}),
      action: offerOf(offered),
    });
  };

const toastOutcome =
  ({item: {id, docNumber: number}, action, refusal}: Decision): AppThunk =>
  dispatch => {
    if (refusal) {
      showToast({
        tone: 'danger',
        icon: 'alert',
        message: t('toast.failed', {number, reason: describeRefusal(refusal)}),
        action: {label: t('toast.view'), onPress: () => open(id)},
      });
    } else {
      // By now the user may be reading the next one already.
      const isOnList = appNavigation.getCurrentRoute()?.name === 'Approvals';
      showToast({
        message: t(`toast.done.${action}`, {number}),
        action: isOnList ? offerOf(dispatch(nextAfter(offered))) : undefined,
      });
    }
  };

/** Tells the user, and their screen reader, how each decision ended. */
export const toastOutcomes =
  (): AppThunk =>
  (dispatch, _, {watch}) =>
    watch(selectDecisions, (decisions, before) => {
      const wasQueued = new Set(
        before.filter(isQueued).map(({clientId}) => clientId),
      );
      const answered = decisions.filter(
        decision => !isQueued(decision) && wasQueued.has(decision.clientId),
      );
      if (appNavigation.isReady()) {
        answered.forEach(decision => dispatch(toastOutcome(decision)));
      }
    });
