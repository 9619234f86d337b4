import {appNavigation, type AppThunk} from '@companion/core';
import {showToast} from '@companion/ui';
import {StackActions} from '@react-navigation/native';
import {t} from '../i18n';
import {selectAnswer} from './answersSlice';
import {selectDraft} from './draftsSlice';
import {submitDraft} from './submission';

type Toast = Pick<Parameters<typeof showToast>[0], 'message' | 'tone'>;

/** For what the screen of a draft or a request says too. The first id is the one to open. */
function toastUnlessShown(toast: Toast, id: string, ...otherIds: string[]) {
  if (!appNavigation.isReady()) {
    return;
  }
  const shown = Object.values(appNavigation.getCurrentRoute()?.params ?? {});
  if (![id, ...otherIds].some(one => shown.includes(one))) {
    showToast({
      ...toast,
      action: {
        label: t('submit.view'),
        onPress: () =>
          appNavigation.dispatch(StackActions.push('RequestDetail', {id})),
      },
    });
  }
}

/** Submits a draft and says how it went, wherever the user is by then. */
export const submitWithToast =
  (localId: string): ReturnType<typeof submitDraft> =>
  async (dispatch, getState, {lifetime}) => {
    const outcome = await dispatch(submitDraft(localId));
    if (lifetime.aborted) {
      return outcome;
    }
    const reason = selectDraft(getState(), localId)?.submitError ?? '';
    if (outcome === 'submitted') {
      showToast({message: t('submit.done')});
    } else if (outcome === 'notSubmitted') {
      const message = t('submit.failed', {reason});
      toastUnlessShown({tone: 'danger', message}, localId);
    } else if (outcome === 'unconfirmed') {
      const message = t('submit.unconfirmed');
      toastUnlessShown({tone: 'waiting', message}, localId);
    }
    return outcome;
  };

/** Tells of a request that was filed differently from how it was sent, and of an answer that was refused. */
export const startToasts =
  (): AppThunk =>
  (_, getState, {watch}) => {
    watch(
      state => state.drafts.results,
      (results, before) => {
        for (const [localId, result] of Object.entries(results)) {
          const {requestId, adjustment} = result;
          if (requestId && adjustment && !before[localId]) {
            const message = t('submit.doneWithAdjustment', {adjustment});
            // A task later, so that it follows the plain "submitted" toast.
            setTimeout(() =>
              toastUnlessShown({tone: 'primary', message}, requestId, localId),
            );
          }
        }
      },
    );
    watch(
      state => state.answers,
      (_answers, before) => {
        for (const {requestId, isQueued} of before) {
          const now = selectAnswer(getState(), requestId);
          if (isQueued && now && !now.isQueued && now.sendError) {
            const message = t('answer.refused', {reason: now.sendError});
            toastUnlessShown({tone: 'danger', message}, requestId);
          }
        }
      },
    );
  };
