import {
  leaveCancellationProblem,
  requestAllows,
  type FiledLeave,
} from '@companion/contract';
import {today, useAppSelector, useFeature} from '@companion/core';
import {Button, hideToast} from '@companion/ui';
import {v4 as uuid} from 'uuid';
import {useStackNavigation} from '../hooks/useStackNavigation';
import {t} from '../i18n';
import {cancellationOf} from '../kinds/leave-cancellation/values';
import {selectDrafts} from '../state/draftsSlice';

export function CancelLeaveButton({leave}: {leave: FiledLeave}) {
  const navigation = useStackNavigation();
  const begun = useAppSelector(
    state =>
      selectDrafts(state).find(
        ({kind, values}) =>
          kind === 'leaveCancellation' &&
          'leaveRequestId' in values &&
          values.leaveRequestId === leave.id,
      )?.localId,
  );
  // Cached actions can outlive the day before the leave begins.
  const isAllowed =
    useFeature('leaveCancellation') &&
    requestAllows(leave, 'cancel') &&
    !leaveCancellationProblem(leave, today());

  function start() {
    hideToast();
    navigation.push('RequestForm', {
      kind: 'leaveCancellation',
      localId: begun ?? uuid(),
      initialValues: cancellationOf(leave),
    });
  }
  return (
    isAllowed && (
      <Button
        look="plain"
        icon="withdraw"
        tone="neutral"
        label={t('cancel.button')}
        onPress={start}
      />
    )
  );
}
