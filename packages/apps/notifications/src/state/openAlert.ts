import {alertKindSchema} from '@companion/contract';
import {appNavigation, type AppThunk} from '@companion/core';
import {StackActions} from '@react-navigation/native';
import type {AlertTarget} from '../api/PushChannel';
import {KINDS} from './kinds';
import {markRead} from './records';

/** The approval or request whose detail is on screen. */
export function targetOnScreen(): AlertTarget | undefined {
  const {name, params} = appNavigation.getCurrentRoute() ?? {};
  const kind = alertKindSchema.options.find(
    each => KINDS[each].screen === name,
  );
  return kind && {kind, refId: (params as {id: string}).id};
}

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
    const shown = targetOnScreen();
    if (shown?.kind !== target.kind || shown.refId !== target.refId) {
      // `navigate` would swap the document under a detail that is already open.
      appNavigation.dispatch(
        StackActions.push(KINDS[target.kind].screen, {id: target.refId}),
      );
    }
    dispatch(markRead(target));
  };
