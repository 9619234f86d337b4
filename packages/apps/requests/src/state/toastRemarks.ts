import {appNavigation, type AppThunk} from '@companion/core';
import {showToast} from '@companion/ui';
import {StackActions} from '@react-navigation/native';
import {t} from '../i18n';

function toastUnlessShown(localId: string, id: string, remark: string) {
  if (!appNavigation.isReady()) {
    return;
  }
  // Its form turns into its detail, which has the remark.
  const shown = Object.values(appNavigation.getCurrentRoute()?.params ?? {});
  if (!shown.includes(localId) && !shown.includes(id)) {
    showToast({
      tone: 'primary',
      message: t('submit.doneWithRemark', {remark}),
      action: {
        label: t('submit.view'),
        onPress: () =>
          appNavigation.dispatch(StackActions.push('RequestDetail', {id})),
      },
    });
  }
}

/** Tells of a request that was filed differently from how it was sent, wherever the user is by then. */
export const toastRemarks =
  (): AppThunk =>
  (_, __, {watch}) =>
    watch(
      state => state.drafts.endings,
      (endings, before) => {
        for (const [localId, {requestId, remark}] of Object.entries(endings)) {
          if (requestId && remark && !before[localId]) {
            // A task later, so that it follows the plain "submitted" toast.
            setTimeout(() => toastUnlessShown(localId, requestId, remark));
          }
        }
      },
    );
