import {useAppSelector, type ScreenProps} from '@companion/core';
import {Screen} from '@companion/ui';
import {DraftDetail} from '../components/DraftDetail';
import {FiledDetail} from '../components/FiledDetail';
import {selectDraft} from '../state/draftsSlice';

/** The id is a request's, or a draft's `localId`. A draft that is filed turns into its request. */
export function RequestDetailScreen({
  route,
  navigation,
}: ScreenProps<'RequestDetail'>) {
  const {id} = route.params;
  const draft = useAppSelector(state => selectDraft(state, id));
  const ending = useAppSelector(state => state.drafts.endings[id]);
  if (draft) {
    return <DraftDetail key={id} draft={draft} navigation={navigation} />;
  }
  const requestId = ending ? ending.requestId : id;
  return requestId ? (
    <FiledDetail
      key={requestId}
      id={requestId}
      remark={ending?.remark}
      navigation={navigation}
    />
  ) : (
    <Screen />
  );
}
