import {
  LoadingOrError,
  useAppSelector,
  useResource,
  type ScreenProps,
} from '@companion/core';
import {HeaderPanel, Screen} from '@companion/ui';
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {DeleteDraftSheet} from '../components/DeleteDraftSheet';
import {useDraftForm} from '../forms/useDraftForm';
import {KINDS} from '../kinds';
import {selectDraft, selectIsSending} from '../state/draftsSlice';

type Props = ScreenProps<'RequestForm'>;

function OpenForm({route, navigation, setup}: Props & {setup: object}) {
  const {kind, localId} = route.params;
  const [isDeleting, setDeleting] = useState(false);
  const form = useDraftForm({
    kind,
    localId,
    setup,
    close: navigation.goBack,
    askToDelete: useCallback(() => setDeleting(true), []),
  });
  const {Form} = KINDS[kind];
  return (
    <>
      <Form form={form} setup={setup} />
      {isDeleting && (
        <DeleteDraftSheet
          localId={localId}
          onClose={() => setDeleting(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </>
  );
}

export function RequestFormScreen({route, navigation}: Props) {
  const {kind, localId} = route.params;
  const view = useResource(KINDS[kind].setup, undefined);
  const {refresh} = view;
  useEffect(() => {
    void refresh();
  }, [refresh]);

  // Once it is filed, or may have been, it can only be looked at.
  const isOver = useAppSelector(
    state =>
      Boolean(state.drafts.results[localId]?.requestId) ||
      (Boolean(selectDraft(state, localId)?.unconfirmed) &&
        !selectIsSending(state, localId)),
  );
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isOver && isFocused) {
      navigation.replace('RequestDetail', {id: localId});
    }
  }, [isOver, isFocused, navigation, localId]);

  return view.value ? (
    <OpenForm
      key={localId}
      route={route}
      navigation={navigation}
      setup={view.value}
    />
  ) : (
    <Screen>
      <HeaderPanel title={KINDS[kind].label} onBack={navigation.goBack} />
      <LoadingOrError {...view} />
    </Screen>
  );
}
