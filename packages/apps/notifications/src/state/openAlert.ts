import {appNavigation, selectHasFeature, type AppThunk} from '@companion/core';
import {StackActions} from '@react-navigation/native';
import type {AlertTarget} from '../api/PushChannel';
import {markRead} from './records';
import {isAbout, subjectOf, subjectOnScreen} from './targets';

/** Opens what an alert is about, or else the list of alerts. */
export const openAlert =
  (target?: AlertTarget): AppThunk =>
  (dispatch, getState) => {
    const subject = target && subjectOf(target);
    if (!subject?.screen) {
      const hasList = selectHasFeature(getState(), 'alerts');
      appNavigation.dispatch(
        StackActions.popTo('Home', hasList ? {screen: 'Notifications'} : {}),
      );
    } else if (target && !isAbout(target, subjectOnScreen())) {
      // `navigate` would swap the document under a detail that is already open.
      appNavigation.dispatch(
        StackActions.push(subject.screen, {id: subject.id}),
      );
    }
    if (subject) {
      dispatch(markRead(subject));
    }
  };
