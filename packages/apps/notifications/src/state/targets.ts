import {alertKindSchema} from '@companion/contract';
import {appNavigation} from '@companion/core';
import {AppState} from 'react-native';
import type {AlertTarget} from '../api/PushChannel';
import {KINDS} from './kinds';

export const isAbout = ({kind, refId}: AlertTarget, target?: AlertTarget) =>
  kind === target?.kind && refId === target.refId;

/** The approval or request whose screen is on top. */
export function targetOnScreen(): AlertTarget | undefined {
  const route = appNavigation.isReady()
    ? appNavigation.getCurrentRoute()
    : undefined;
  const kind = alertKindSchema.options.find(each =>
    KINDS[each].screens.some(screen => screen === route?.name),
  );
  return kind && {kind, refId: (route?.params as {id: string}).id};
}

/** The same, unless nobody can be looking at it. */
export const visibleTarget = () =>
  AppState.currentState === 'background' ? undefined : targetOnScreen();
