import {useAppDispatch, useAppSelector, useFeature} from '@companion/core';
import {
  Button,
  ConfirmSheet,
  HeaderPanel,
  Notice,
  Page,
  Panel,
  Row,
  Screen,
  Text,
} from '@companion/ui';
import {useState} from 'react';
import {RejectionNotice} from '../forms/RejectionNotice';
import {useDraftFiles} from '../hooks/useDraftFiles';
import {useDraftOverview} from '../hooks/useDraftOverview';
import {useStackNavigation} from '../hooks/useStackNavigation';
import {t} from '../i18n';
import {copyUnconfirmed} from '../state/copies';
import type {Draft} from '../state/storedDrafts';
import {submitWithToast} from '../state/toasts';
import {DeleteDraftSheet} from './DeleteDraftSheet';
import {RequestFilesContext} from './requestFiles';
import {RequestSummaryPanel} from './RequestSummary';
import {UploadProgress} from './UploadProgress';

function SubmitErrorNotice({
  draft: {unconfirmed, submitError},
}: {
  draft: Draft;
}) {
  if (unconfirmed) {
    return (
      <Notice announced tone="waiting" message={t('draft.unconfirmedHint')}>
        {submitError ? (
          <Text variant="small" tone="waiting">
            {submitError}
          </Text>
        ) : null}
      </Notice>
    );
  }
  return submitError ? (
    <Notice
      announced
      tone="danger"
      message={t('submit.failed', {reason: submitError})}
    />
  ) : null;
}

export function DraftDetail({draft}: {draft: Draft}) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const {localId, unconfirmed, rejection} = draft;
  const {payload, isSending, ...overview} = useDraftOverview(draft);
  const {kind} = overview;
  const isUnstored = useAppSelector(state => state.drafts.unstored[localId]);
  const fileAt = useDraftFiles(localId);
  const isOffered = useFeature(draft.kind);
  const [sheet, setSheet] = useState<'delete' | 'copy'>();
  const closeSheet = () => setSheet(undefined);
  const edit = (id: string) =>
    navigation.replace('RequestForm', {kind: draft.kind, localId: id});

  const submit = () => dispatch(submitWithToast(localId));

  const mainAction = unconfirmed
    ? {
        label: t('draft.tryAgain'),
        onPress: submit,
      }
    : isOffered && {label: t('detail.edit'), onPress: () => edit(localId)};
  const footer = isSending ? (
    <>
      <UploadProgress localId={localId} />
      <Button busy look="solid" label={t('draft.sending')} onPress={submit} />
    </>
  ) : (
    <Row wrap>
      <Button
        grow
        tone="danger"
        label={t('detail.delete')}
        onPress={() => setSheet('delete')}
      />
      {mainAction && <Button grow look="solid" {...mainAction} />}
    </Row>
  );

  return (
    <Screen footer={footer}>
      <HeaderPanel title={kind.label} onBack={navigation.goBack} />
      <Page>
        {isUnstored && <Notice tone="danger" message={t('draft.unstored')} />}
        {!isOffered && (
          <Notice tone="waiting" message={t('draft.notOffered')} />
        )}
        {!isSending && <SubmitErrorNotice draft={draft} />}
        <RequestSummaryPanel {...overview} />
        {rejection && !isSending && <RejectionNotice rejection={rejection} />}
        <Panel title={t('detail.values')}>
          <RequestFilesContext value={fileAt}>
            <kind.Details payload={payload} />
          </RequestFilesContext>
        </Panel>
        {draft.wasRetried && isOffered && !isSending && (
          <Button
            look="plain"
            icon="copy"
            label={t('detail.copy')}
            onPress={() => setSheet('copy')}
          />
        )}
      </Page>
      {sheet === 'delete' && (
        <DeleteDraftSheet
          localId={localId}
          onClose={closeSheet}
          onDeleted={navigation.goBack}
        />
      )}
      {sheet === 'copy' && (
        <ConfirmSheet
          title={t('copy.title')}
          message={t('copy.unconfirmed')}
          confirmLabel={t('copy.confirm')}
          onConfirm={() => {
            closeSheet();
            edit(dispatch(copyUnconfirmed(draft)));
          }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
