import {
  alertKindSchema,
  alertSchema,
  type AlertKind,
} from '@companion/contract';
import type {RootState} from '@companion/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';

export const recordSchema = alertSchema.extend({read: z.boolean()});
export type AlertRecord = z.infer<typeof recordSchema>;

interface AlertsState {
  /** Newest first. */
  records: AlertRecord[];
  /** Kinds that are listed without a system notification. */
  muted: AlertKind[];
  /** False once the system is known to refuse notifications. */
  isPermitted: boolean;
}

declare module '@companion/core' {
  interface RootState {
    alerts: AlertsState;
  }
}

const initialState: AlertsState = {records: [], muted: [], isPermitted: true};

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

export const selectWantedKinds = ({alerts}: RootState) =>
  alertKindSchema.options.filter(kind => !alerts.muted.includes(kind));
