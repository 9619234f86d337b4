import {
  LoadingOrError,
  useAppSelector,
  useFeature,
  useResource,
  type ScreenProps,
} from '@companion/core';
import {HeaderPanel, Screen} from '@companion/ui';
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {DeleteDraftSheet} from '../components/DeleteDraftSheet';
import {RequestDetail} from '../components/RequestDetail';
import {RequestFilesContext} from '../components/requestFiles';
import {SetupContext} from '../forms/SetupNotice';
import {useDraftForm} from '../forms/useDraftForm';
import {useDraftFiles} from '../hooks/useDraftFiles';
import {KINDS} from '../kinds';
import {selectDraft, selectIsSending} from '../state/draftsSlice';

type Props = ScreenProps<'RequestForm'>;

function OpenForm({route, navigation, setup}: Props & {setup: object}) {
  const {kind, localId} = route.params;
  const [isDeleting, setDeleting] = useState(false);
  const form = useDraftForm({
    ...route.params,
    setup,
    close: navigation.goBack,
    askToDelete: useCallback(() => setDeleting(true), []),
  });
  const fileAt = useDraftFiles(localId);
  const {Form} = KINDS[kind];
  return (
    <RequestFilesContext value={fileAt}>
      <Form form={form} setup={setup} />
      {isDeleting && (
        <DeleteDraftSheet
          localId={localId}
          onClose={() => setDeleting(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </RequestFilesContext>
  );
}

export function RequestFormScreen({route, navigation}: Props) {
  const {kind, localId} = route.params;
  const view = useResource(KINDS[kind].setup, undefined);
  const {refresh} = view;
  useEffect(() => {
    void refresh();
  }, [refresh]);

  const isOffered = useFeature(kind);
  const isSending = useAppSelector(state => selectIsSending(state, localId));
  // Once it is filed, or may have been, or cannot be, it can only be looked at.
  const isOver = useAppSelector(state => {
    const draft = selectDraft(state, localId);
    return Boolean(
      draft
        ? !isSending && (draft.unconfirmed || !isOffered)
        : state.drafts.results[localId]?.requestId,
    );
  });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isOver && isFocused) {
      navigation.replace('RequestDetail', {id: localId});
    }
  }, [isOver, isFocused, navigation, localId]);

  // While it is sent, what was entered shows with no control to change it.
  if (isSending || isOver) {
    return <RequestDetail id={localId} />;
  }
  return view.value ? (
    <SetupContext value={view}>
      <OpenForm
        key={localId}
        route={route}
        navigation={navigation}
        setup={view.value}
      />
    </SetupContext>
  ) : (
    <Screen>
      <HeaderPanel title={KINDS[kind].label} onBack={navigation.goBack} />
      <LoadingOrError {...view} />
    </Screen>
  );
}
