import {useAppSelector, type ScreenProps} from '@companion/core';
import {useEffect} from 'react';
import {RequestDetail} from '../components/RequestDetail';
import {selectRequestId} from '../state/draftsSlice';

export function RequestDetailScreen({
  route,
  navigation,
}: ScreenProps<'RequestDetail'>) {
  const {id} = route.params;
  const requestId = useAppSelector(state => selectRequestId(state, id));
  // Alerts know a request only by the ERP's id.
  useEffect(() => {
    if (requestId && requestId !== id) {
      navigation.setParams({id: requestId});
    }
  }, [navigation, id, requestId]);
  return <RequestDetail id={id} />;
}
