import {useAppSelector, type ScreenProps} from '@companion/core';
import {Screen} from '@companion/ui';
import {useEffect} from 'react';
import {DraftDetail} from '../components/DraftDetail';
import {SubmittedDetail} from '../components/SubmittedDetail';
import {selectDraft, selectAdjustment} from '../state/draftsSlice';

/** The id is a request's, or a draft's `localId`. A draft that is filed turns into its request. */
export function RequestDetailScreen({
  route,
  navigation,
}: ScreenProps<'RequestDetail'>) {
  const {id} = route.params;
  const draft = useAppSelector(state => selectDraft(state, id));
  const result = useAppSelector(state => state.drafts.results[id]);
  const requestId = result ? result.requestId : id;
  const adjustment = useAppSelector(state =>
    selectAdjustment(state, requestId),
  );
  // Alerts know a request only by the ERP's id.
  useEffect(() => {
    if (requestId && requestId !== id) {
      navigation.setParams({id: requestId});
    }
  }, [navigation, id, requestId]);
  if (draft) {
    return <DraftDetail key={id} draft={draft} navigation={navigation} />;
  }
  return requestId ? (
    <SubmittedDetail
      key={requestId}
      id={requestId}
      adjustment={adjustment}
      navigation={navigation}
    />
  ) : (
    <Screen />
  );
}
