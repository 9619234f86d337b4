import {requestAllows} from '@companion/contract';
import {
  describeFailure,
  StaleDataNotice,
  LoadingOrError,
  useAppDispatch,
  useAsyncAction,
  useNow,
  useIsConnected,
  type ScreenProps,
} from '@companion/core';
import {
  AfterPaint,
  Button,
  ConfirmSheet,
  HeaderPanel,
  hideToast,
  Notice,
  Page,
  Panel,
  Screen,
  showToast,
} from '@companion/ui';
import {useState} from 'react';
import {FooterNote} from '../forms/FooterNote';
import {t} from '../i18n';
import {KINDS} from '../kinds';
import {copyToDraft} from '../state/drafts';
import {withdrawRequest} from '../state/replies';
import {RequestTimeline} from './RequestTimeline';
import {displayStatusOf} from './displayStatus';
import {RequestSummaryPanel} from './RequestSummary';
import {useRequest} from '../hooks/useRequest';

interface SubmittedDetailProps extends Pick<
  ScreenProps<'RequestDetail'>,
  'navigation'
> {
  id: string;
  adjustment?: string;
}

export function SubmittedDetail({
  id,
  adjustment,
  navigation,
}: SubmittedDetailProps) {
  const dispatch = useAppDispatch();
  const {cached, view} = useRequest(id);
  const now = useNow();
  const isOnline = useIsConnected();
  const {busy, failure, run} = useAsyncAction();
  const [withdrawal, setWithdrawal] = useState<'asking' | 'tried'>();

  if (!cached) {
    return (
      <Screen>
        <HeaderPanel title={t('detail.title')} onBack={navigation.goBack} />
        <LoadingOrError {...view} />
      </Screen>
    );
  }
  const request = cached.value;
  const {status} = request;
  const kind = KINDS[request.kind];
  const displayStatus = displayStatusOf(request, now);

  function withdraw() {
    setWithdrawal('tried');
    void run(async () => {
      if ((await dispatch(withdrawRequest(id))).status === 'withdrawn') {
        showToast({
          message: t('withdraw.done'),
          tone: 'withdrawn',
          icon: 'withdraw',
        });
      }
    });
  }
  function startCopy() {
    hideToast();
    navigation.replace('RequestForm', {
      kind: request.kind,
      localId: dispatch(copyToDraft(request)),
    });
  }

  const footer = requestAllows(request, 'withdraw') ? (
    <>
      {!isOnline && <FooterNote tone="neutral" text={t('withdraw.offline')} />}
      {isOnline && failure && (
        <FooterNote
          tone="danger"
          text={t('withdraw.failed', {reason: describeFailure(failure)})}
        />
      )}
      <Button
        icon="withdraw"
        tone="withdrawn"
        label={t('withdraw.button')}
        busy={busy}
        disabled={!isOnline}
        onPress={() => setWithdrawal('asking')}
      />
    </>
  ) : status === 'approved' ? undefined : (
    <Button icon="copy" label={t('detail.copy')} onPress={startCopy} />
  );
  return (
    <Screen footer={footer}>
      <HeaderPanel title={kind.label} onBack={navigation.goBack} />
      <Page>
        <StaleDataNotice
          fetchedAt={cached.fetchedAt}
          failure={view.failure}
          onRetry={view.refresh}
        />
        {withdrawal && (status === 'approved' || status === 'rejected') && (
          <Notice
            announced
            tone="waiting"
            message={t(`withdraw.tooLate.${status}`)}
          />
        )}
        {adjustment ? <Notice announced message={adjustment} /> : null}
        <RequestSummaryPanel
          kind={kind}
          summary={kind.summarise(request.payload)}
          displayStatus={displayStatus}
        />
        <Panel title={t('detail.timeline')}>
          <RequestTimeline request={request} />
        </Panel>
        <AfterPaint>
          <Panel title={t('detail.values')}>
            <kind.Details payload={request.payload} />
          </Panel>
        </AfterPaint>
      </Page>
      {withdrawal === 'asking' && requestAllows(request, 'withdraw') && (
        <ConfirmSheet
          title={t('withdraw.title')}
          message={t('withdraw.message')}
          confirmLabel={t('withdraw.confirm')}
          onConfirm={withdraw}
          onClose={() => setWithdrawal(undefined)}
        />
      )}
    </Screen>
  );
}
