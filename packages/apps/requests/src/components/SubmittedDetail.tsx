import type {FiledRequest} from '@companion/contract';
import {
  attachmentFile,
  AttachmentList,
  LoadingOrError,
  StaleDataNotice,
  useServices,
  type CachedPage,
  type ResourceView,
} from '@companion/core';
import {
  AfterPaint,
  Button,
  HeaderPanel,
  Notice,
  Page,
  Panel,
  Screen,
} from '@companion/ui';
import {useRef} from 'react';
import type {ScrollView} from 'react-native';
import {useFollowUp} from '../hooks/useFollowUp';
import {useRequest} from '../hooks/useRequest';
import {useRequestOverview} from '../hooks/useRequestOverview';
import {useStackNavigation} from '../hooks/useStackNavigation';
import {t} from '../i18n';
import {KINDS} from '../kinds';
import {loadAdjustment} from '../state/adjustments';
import {AnswerPanel} from './AnswerPanel';
import {CancelLeaveButton} from './CancelLeaveButton';
import {LinkedRequests} from './LinkedRequests';
import {RemindButton} from './RemindButton';
import {attachmentAt, RequestFilesContext} from './requestFiles';
import {RequestSummaryPanel} from './RequestSummary';
import {RequestTimeline} from './RequestTimeline';
import {WithdrawButton} from './WithdrawButton';

// A component of its own, so that typing an answer draws no more than this.
const Overview = ({request}: {request: FiledRequest}) => (
  <RequestSummaryPanel {...useRequestOverview(request)} />
);

function Contents({
  request: {kind, payload, attachments},
}: {
  request: FiledRequest;
}) {
  const {Details} = KINDS[kind];
  const others = attachments?.filter(({uri}) => !uri) ?? [];
  return (
    <RequestFilesContext value={uri => attachmentAt(attachments, uri)}>
      <Panel title={t('detail.values')}>
        <Details payload={payload} />
      </Panel>
      <AttachmentList files={others.map(attachmentFile)} />
    </RequestFilesContext>
  );
}

function LoadedDetail({
  cached: {value: request, fetchedAt},
  view,
}: {
  cached: CachedPage<FiledRequest>;
  view: ResourceView<FiledRequest>;
}) {
  const navigation = useStackNavigation();
  const adjustment = loadAdjustment(useServices(), request.id);
  const page = useRef<ScrollView>(null);
  const followUp = useFollowUp(request);
  const kind = KINDS[request.kind];
  return (
    <Screen footer={followUp && <Button {...followUp} />}>
      <HeaderPanel title={kind.label} onBack={navigation.goBack} />
      <Page ref={page}>
        <StaleDataNotice
          fetchedAt={fetchedAt}
          failure={view.failure}
          onRetry={view.refresh}
        />
        {adjustment ? <Notice announced message={adjustment} /> : null}
        <Overview request={request} />
        <AnswerPanel request={request} />
        <LinkedRequests request={request} />
        <Panel title={t('detail.timeline')}>
          <RequestTimeline request={request} />
          <RemindButton request={request} />
        </Panel>
        <AfterPaint>
          <Contents request={request} />
          <WithdrawButton
            request={request}
            onWithdrawn={() => page.current?.scrollTo({y: 0})}
          />
          {request.kind === 'leave' && <CancelLeaveButton leave={request} />}
        </AfterPaint>
      </Page>
    </Screen>
  );
}

export function SubmittedDetail({id}: {id: string}) {
  const navigation = useStackNavigation();
  const {cached, view} = useRequest(id);
  return cached ? (
    <LoadedDetail cached={cached} view={view} />
  ) : (
    <Screen>
      <HeaderPanel title={t('detail.title')} onBack={navigation.goBack} />
      <LoadingOrError {...view} />
    </Screen>
  );
}
