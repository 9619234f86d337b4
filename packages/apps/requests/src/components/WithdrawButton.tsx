import {requestAllows, type FiledRequest} from '@companion/contract';
import {
  certainlyNotApplied,
  describeFailure,
  useAppDispatch,
  useAsyncAction,
  useIsConnected,
  type Failure,
} from '@companion/core';
import {Button, ConfirmSheet, Notice, showToast, Text} from '@companion/ui';
import {useState} from 'react';
import {t} from '../i18n';
import {withdrawRequest} from '../state/replies';

function failureMessage({status}: FiledRequest, failure: Failure) {
  if (status === 'approved' || status === 'rejected') {
    // Only the ERP's answer to the withdrawal can say that the decision came first.
    const cameSecond =
      failure.kind === 'refused' && failure.problem.request?.status === status;
    return t(`withdraw.${cameSecond ? 'tooLate' : 'lost'}.${status}`);
  }
  return t(
    certainlyNotApplied(failure) ? 'withdraw.refused' : 'withdraw.failed',
    {reason: describeFailure(failure)},
  );
}

/** A quiet action at the end of the page, and what became of it if it failed. */
export function WithdrawButton({
  request,
  onWithdrawn,
}: {
  request: FiledRequest;
  onWithdrawn(): void;
}) {
  const dispatch = useAppDispatch();
  const isOnline = useIsConnected();
  const {busy, failure, run} = useAsyncAction();
  const [isAsking, setAsking] = useState(false);
  const {id, status} = request;
  const isAllowed = requestAllows(request, 'withdraw');

  function withdraw() {
    setAsking(false);
    void run(async () => {
      if ((await dispatch(withdrawRequest(id))).status === 'withdrawn') {
        onWithdrawn();
        showToast({
          message: t('withdraw.done'),
          tone: 'withdrawn',
          icon: 'withdraw',
        });
      }
    });
  }

  const wasOvertaken =
    isAsking && (status === 'approved' || status === 'rejected');
  const problem = wasOvertaken
    ? t(`withdraw.tooLate.${status}`)
    : failure && status !== 'withdrawn' && failureMessage(request, failure);
  return (
    <>
      {problem ? <Notice announced tone="waiting" message={problem} /> : null}
      {isAllowed && (
        <Button
          look="plain"
          icon="withdraw"
          tone="neutral"
          label={t('withdraw.button')}
          busy={busy}
          disabled={!isOnline}
          onPress={() => setAsking(true)}
        />
      )}
      {isAllowed && !isOnline && (
        <Text centered variant="small" tone="muted">
          {t('withdraw.offline')}
        </Text>
      )}
      {isAllowed && isAsking && (
        <ConfirmSheet
          title={t('withdraw.title')}
          message={t(
            request.kind === 'leaveCancellation'
              ? 'withdraw.leaveStands'
              : 'withdraw.message',
          )}
          confirmLabel={t('withdraw.confirm')}
          onConfirm={withdraw}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
