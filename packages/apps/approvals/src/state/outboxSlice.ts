import type {Failure, RootState} from '@companion/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Decision} from './decision';

interface Outbox {
  /** At most one for each item. */
  decisions: Decision[];
  /** The item whose decision is on its way. */
  sending?: string;
  /** Why the queue is waiting. */
  sendError?: Failure;
  /** What the ERP answered in the sender's last run through the queue. */
  lastAnswered?: Decision[];
  /** Stored decisions that could not be read. */
  unreadable: number;
}

declare module '@companion/core' {
  interface RootState {
    outbox: Outbox;
  }
}

const initialState: Outbox = {decisions: [], unreadable: 0};

const without = (decisions: Decision[], id: string) =>
  decisions.filter(({itemId}) => itemId !== id);

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    loaded: (_, {payload}: PayloadAction<Outbox>) => payload,
    stored(outbox, {payload}: PayloadAction<Decision>) {
      outbox.decisions = [
        ...without(outbox.decisions, payload.itemId),
        payload,
      ];
    },
    removed(outbox, {payload}: PayloadAction<string>) {
      outbox.decisions = without(outbox.decisions, payload);
    },
    sendingBegan(outbox, {payload}: PayloadAction<string>) {
      outbox.sending = payload;
    },
    sendingEnded(outbox, {payload}: PayloadAction<Failure | undefined>) {
      outbox.sending = undefined;
      outbox.sendError = payload;
    },
    runEnded(outbox, {payload}: PayloadAction<Decision[]>) {
      outbox.lastAnswered = payload;
    },
    unreadableDiscarded(outbox) {
      outbox.unreadable = 0;
    },
  },
});

export const selectDecisions = (state: RootState) => state.outbox.decisions;

export const selectDecision = (state: RootState, id: string) =>
  selectDecisions(state).find(({itemId}) => itemId === id);
