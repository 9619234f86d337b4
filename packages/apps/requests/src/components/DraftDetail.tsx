import {
  useAppDispatch,
  useAppSelector,
  type ScreenProps,
} from '@companion/core';
import {
  Button,
  HeaderPanel,
  Notice,
  Page,
  Panel,
  Row,
  Screen,
  showToast,
  Text,
} from '@companion/ui';
import {useState} from 'react';
import {t} from '../i18n';
import type {Draft} from '../state/draftsSlice';
import {submitDraft} from '../state/submission';
import {DeleteDraftSheet} from './DeleteDraftSheet';
import {RequestSummaryPanel} from './RequestSummary';
import {UploadProgress} from './UploadProgress';
import {useDraftOverview} from '../hooks/useDraftOverview';

interface DraftDetailProps extends Pick<
  ScreenProps<'RequestDetail'>,
  'navigation'
> {
  draft: Draft;
}

export function DraftDetail({draft, navigation}: DraftDetailProps) {
  const dispatch = useAppDispatch();
  const {localId, unconfirmed, setback} = draft;
  const {kind, payload, summary, displayStatus, isSending} =
    useDraftOverview(draft);
  const isUnstored = useAppSelector(state => state.drafts.unstored[localId]);
  const [isDeleting, setDeleting] = useState(false);

  async function tryAgain() {
    if ((await dispatch(submitDraft(localId))) === 'submitted') {
      showToast({message: t('submit.done')});
    }
  }
  const edit = () =>
    navigation.replace('RequestForm', {kind: draft.kind, localId});

  return (
    <Screen
      footer={
        <>
          <UploadProgress localId={localId} />
          <Row wrap>
            <Button
              grow
              tone="danger"
              label={t('detail.delete')}
              disabled={isSending}
              onPress={() => setDeleting(true)}
            />
            {unconfirmed ? (
              <Button
                grow
                look="solid"
                label={t('draft.tryAgain')}
                busy={isSending}
                onPress={tryAgain}
              />
            ) : (
              <Button
                grow
                look="solid"
                label={t('detail.edit')}
                disabled={isSending}
                onPress={edit}
              />
            )}
          </Row>
        </>
      }>
      <HeaderPanel title={kind.label} onBack={navigation.goBack} />
      <Page>
        {isUnstored && <Notice tone="danger" message={t('draft.unstored')} />}
        {!isSending && unconfirmed && (
          <Notice announced tone="waiting" message={t('draft.unconfirmedHint')}>
            {setback ? (
              <Text variant="small" tone="waiting">
                {setback}
              </Text>
            ) : null}
          </Notice>
        )}
        {!isSending && !unconfirmed && setback ? (
          <Notice
            announced
            tone="danger"
            message={t('submit.failed', {reason: setback})}
          />
        ) : null}
        <RequestSummaryPanel
          kind={kind}
          summary={summary}
          displayStatus={displayStatus}
        />
        <Panel title={t('detail.values')}>
          <kind.Details payload={payload} />
        </Panel>
      </Page>
      {isDeleting && (
        <DeleteDraftSheet
          localId={localId}
          onClose={() => setDeleting(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}
