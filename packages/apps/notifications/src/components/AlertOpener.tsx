import {appNavigation, useAppDispatch, useFeature} from '@companion/core';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {askPermission, delivery} from '../state/delivery';
import {openAlert} from '../state/openAlert';
import {markRead} from '../state/records';
import {visibleSubject} from '../state/targets';

/** Does what needs a screen: asks for permission, opens tapped alerts, and notices what has been seen. */
export function AlertOpener() {
  const dispatch = useAppDispatch();
  const {channel} = dispatch(delivery);
  const hasAlerts = useFeature('alerts');

  useEffect(() => {
    if (hasAlerts) {
      void dispatch(askPermission());
    }
  }, [dispatch, hasAlerts]);

  useEffect(
    () => channel?.onOpen(target => dispatch(openAlert(target))),
    [dispatch, channel],
  );

  useEffect(() => {
    const notice = () => {
      const subject = visibleSubject();
      if (subject) {
        dispatch(markRead(subject));
      }
    };
    const stopListening = appNavigation.addListener('state', notice);
    const returning = AppState.addEventListener('change', notice);
    return () => {
      stopListening();
      returning.remove();
    };
  }, [dispatch]);

  return null;
}
