import {useAppSelector} from '@companion/core';
import {Screen} from '@companion/ui';
import {selectDraft, selectRequestId} from '../state/draftsSlice';
import {DraftDetail} from './DraftDetail';
import {SubmittedDetail} from './SubmittedDetail';

/** The id is a request's, or a draft's `localId`. A draft that is filed turns into its request. */
export function RequestDetail({id}: {id: string}) {
  const draft = useAppSelector(state => selectDraft(state, id));
  const requestId = useAppSelector(state => selectRequestId(state, id));
  if (draft) {
    return <DraftDetail key={id} draft={draft} />;
  }
  return requestId ? (
    <SubmittedDetail key={requestId} id={requestId} />
  ) : (
    <Screen />
  );
}
