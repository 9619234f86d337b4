import {canWithdraw} from '@companion/contract';
import {
  describeFailure,
  Freshness,
  Loading,
  useAppDispatch,
  useAttempt,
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
import {standingOf} from './standing';
import {SynopsisPanel} from './Synopsis';
import {useRequest} from '../hooks/useRequest';

interface FiledDetailProps extends Pick<
  ScreenProps<'RequestDetail'>,
  'navigation'
> {
  id: string;
  remark?: string;
}

export function FiledDetail({id, remark, navigation}: FiledDetailProps) {
  const dispatch = useAppDispatch();
  const {copy, view} = useRequest(id);
  const now = useNow();
  const isOnline = useIsConnected();
  const {busy, failure, attempt} = useAttempt();
  const [withdrawal, setWithdrawal] = useState<'asking' | 'tried'>();

  if (!copy) {
    return (
      <Screen>
        <HeaderPanel title={t('detail.title')} onBack={navigation.goBack} />
        <Loading {...view} />
      </Screen>
    );
  }
  const request = copy.value;
  const {status} = request;
  const kind = KINDS[request.kind];
  const standing = standingOf(request, now);

  function withdraw() {
    setWithdrawal('tried');
    void attempt(async () => {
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

  const footer = canWithdraw(status) ? (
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
        <Freshness
          fetchedAt={copy.fetchedAt}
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
        {remark ? <Notice announced message={remark} /> : null}
        <SynopsisPanel
          kind={kind}
          summary={kind.summarise(request.payload)}
          standing={standing}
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
      {withdrawal === 'asking' && canWithdraw(status) && (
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
