import {appNavigation, type DetailRoute} from '@companion/core';
import {AppState} from 'react-native';
import type {AlertTarget} from '../api/PushChannel';
import {KINDS} from './kinds';

/** An approval or a request. Alerts of several kinds can be about one. */
export interface Subject {
  screen?: DetailRoute;
  id: string;
}

const DETAIL_OF_SCREEN: Partial<Record<string, DetailRoute>> = {
  ApprovalDetail: 'ApprovalDetail',
  ApprovalReview: 'ApprovalDetail',
  PdfViewer: 'ApprovalDetail',
  RequestDetail: 'RequestDetail',
};

export const subjectOf = ({kind, refId}: AlertTarget): Subject => ({
  screen: KINDS[kind].screen,
  id: refId,
});

export const isAbout = ({kind, refId}: AlertTarget, subject?: Subject) =>
  refId === subject?.id && KINDS[kind].screen === subject.screen;

/** The approval or request whose screen is on top. */
export function subjectOnScreen(): Subject | undefined {
  const route = appNavigation.isReady()
    ? appNavigation.getCurrentRoute()
    : undefined;
  const screen = route && DETAIL_OF_SCREEN[route.name];
  const {id} = (route?.params ?? {}) as {id?: string};
  return screen && id ? {screen, id} : undefined;
}

/** The same, unless nobody can be looking at it. */
export const visibleSubject = () =>
  AppState.currentState === 'background' ? undefined : subjectOnScreen();
