import {
  alertKindSchema,
  alertSchema,
  type AlertKind,
} from '@companion/contract';
import {selectHasFeature, type Failure, type RootState} from '@companion/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';
import {KINDS} from './kinds';

export const recordSchema = alertSchema.extend({read: z.boolean()});
export type AlertRecord = z.infer<typeof recordSchema>;

interface AlertsState {
  /** Newest first. */
  records: AlertRecord[];
  /** Kinds that are listed without a system notification. */
  muted: AlertKind[];
  /** False once the system is known to refuse notifications. */
  isPermitted: boolean;
  /** When the ERP last answered, by its clock. */
  checkedAt?: number;
  /** Why it has not since. */
  failure?: Failure;
  /** Alerts that could not be read, since the user last marked all as read. */
  unreadable: number;
}

declare module '@companion/core' {
  interface RootState {
    alerts: AlertsState;
  }
}

const initialState: AlertsState = {
  records: [],
  muted: [],
  isPermitted: true,
  unreadable: 0,
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    changed(state, {payload}: PayloadAction<Partial<AlertsState>>) {
      Object.assign(state, payload);
    },
  },
});

export const {changed} = alertsSlice.actions;

export const selectUnreadCount = ({alerts}: RootState) =>
  alerts.records.filter(({read}) => !read).length;

/** The kinds that this server can raise. */
export const selectOfferedKinds = (state: RootState) =>
  alertKindSchema.options.filter(kind =>
    KINDS[kind].needs.every(features => selectHasFeature(state, ...features)),
  );

export const selectWantedKinds = (state: RootState) =>
  selectOfferedKinds(state).filter(kind => !state.alerts.muted.includes(kind));
