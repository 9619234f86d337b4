import {appNavigation, type AppThunk} from '@companion/core';
import {StackActions} from '@react-navigation/native';
import type {AlertTarget} from '../api/PushChannel';
import {KINDS} from './kinds';
import {markRead} from './records';
import {isAbout, targetOnScreen} from './targets';

/** Opens what an alert is about, or with no target the list of alerts. */
export const openAlert =
  (target?: AlertTarget): AppThunk =>
  dispatch => {
    if (!target) {
      appNavigation.dispatch(
        StackActions.popTo('Home', {screen: 'Notifications'}),
      );
      return;
    }
    if (!isAbout(target, targetOnScreen())) {
      // `navigate` would swap the document under a detail that is already open.
      appNavigation.dispatch(
        StackActions.push(KINDS[target.kind].screens[0], {id: target.refId}),
      );
    }
    dispatch(markRead(target));
  };
