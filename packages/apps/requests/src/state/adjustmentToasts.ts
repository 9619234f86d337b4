import {appNavigation, type AppThunk} from '@companion/core';
import {showToast} from '@companion/ui';
import {StackActions} from '@react-navigation/native';
import {t} from '../i18n';

function toastUnlessShown(localId: string, id: string, adjustment: string) {
  if (!appNavigation.isReady()) {
    return;
  }
  // Its form turns into its detail, which shows the adjustment.
  const shown = Object.values(appNavigation.getCurrentRoute()?.params ?? {});
  if (!shown.includes(localId) && !shown.includes(id)) {
    showToast({
      tone: 'primary',
      message: t('submit.doneWithAdjustment', {adjustment}),
      action: {
        label: t('submit.view'),
        onPress: () =>
          appNavigation.dispatch(StackActions.push('RequestDetail', {id})),
      },
    });
  }
}

/** Tells of a request that was filed differently from how it was sent, wherever the user is by then. */
export const startAdjustmentToasts =
  (): AppThunk =>
  (_, __, {watch}) =>
    watch(
      state => state.drafts.results,
      (results, before) => {
        for (const [localId, {requestId, adjustment}] of Object.entries(
          results,
        )) {
          if (requestId && adjustment && !before[localId]) {
            // A task later, so that it follows the plain "submitted" toast.
            setTimeout(() => toastUnlessShown(localId, requestId, adjustment));
          }
        }
      },
    );
