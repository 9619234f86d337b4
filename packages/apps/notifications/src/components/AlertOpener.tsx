import {appNavigation, useAppDispatch} from '@companion/core';
import {useEffect} from 'react';
import {askPermission, delivery} from '../state/delivery';
import {openAlert, targetOnScreen} from '../state/openAlert';
import {markRead} from '../state/records';

/** Does what needs a screen: asks for permission, opens tapped alerts, and notices what has been seen. */
export function AlertOpener() {
  const dispatch = useAppDispatch();
  const {channel} = dispatch(delivery);

  useEffect(() => {
    void dispatch(askPermission());
  }, [dispatch]);

  useEffect(
    () => channel?.onOpen(target => dispatch(openAlert(target))),
    [dispatch, channel],
  );

  useEffect(
    () =>
      appNavigation.addListener('state', () => {
        const target = targetOnScreen();
        if (target) {
          dispatch(markRead(target));
        }
      }),
    [dispatch],
  );

  return null;
}
