import type {Failure, RootState} from '@companion/core';
import {
  createSelector,
  createSlice,
  lruMemoize,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Decision} from './decision';

interface Outbox {
  /** At most one for each item. */
  decisions: Decision[];
  /** The item whose decision is on its way. */
  sending?: string;
  /** The `clientId`s that wait while Undo is offered. Not stored, so a restart sends them. */
  held: string[];
  /** Why the queue is waiting. */
  sendError?: Failure;
  /** The `clientId`s that have been tried so often that the user may give up. */
  stuck: string[];
  /** What the ERP has answered, and the user has not been told of. */
  unreported: Decision[];
}

declare module '@companion/core' {
  interface RootState {
    outbox: Outbox;
  }
}

const initialState: Outbox = {
  decisions: [],
  held: [],
  stuck: [],
  unreported: [],
};

const without = (decisions: Decision[], ids: string[]) =>
  decisions.filter(({itemId}) => !ids.includes(itemId));

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    loaded(outbox, {payload}: PayloadAction<Decision[]>) {
      outbox.decisions = payload;
    },
    stored(outbox, {payload}: PayloadAction<Decision[]>) {
      const ids = payload.map(({itemId}) => itemId);
      outbox.decisions = [...without(outbox.decisions, ids), ...payload];
    },
    removed(outbox, {payload}: PayloadAction<string[]>) {
      outbox.decisions = without(outbox.decisions, payload);
    },
    takenBack(outbox, {payload}: PayloadAction<Decision[]>) {
      const ids = payload.map(({itemId}) => itemId);
      outbox.decisions = without(outbox.decisions, ids);
      if (payload.some(({clientId}) => outbox.held.includes(clientId))) {
        outbox.held = [];
      }
    },
    held(outbox, {payload}: PayloadAction<string[]>) {
      outbox.held = payload;
    },
    released(outbox) {
      if (outbox.held.length > 0) {
        outbox.held = [];
      }
    },
    sendingBegan(outbox, {payload}: PayloadAction<string>) {
      outbox.sending = payload;
    },
    sendingEnded(outbox, {payload}: PayloadAction<Failure | undefined>) {
      outbox.sending = undefined;
      outbox.sendError = payload;
    },
    gotStuck(outbox, {payload}: PayloadAction<string>) {
      outbox.stuck = [...new Set([...outbox.stuck, payload])];
    },
    runEnded(outbox, {payload}: PayloadAction<Decision[]>) {
      outbox.unreported = [...outbox.unreported, ...payload];
    },
    reported(outbox, {payload}: PayloadAction<string[]>) {
      outbox.unreported = without(outbox.unreported, payload);
    },
  },
});

export const selectDecisions = (state: RootState) => state.outbox.decisions;

const selectDecisionsById = createSelector(
  [selectDecisions],
  decisions => new Map(decisions.map(decision => [decision.itemId, decision])),
  {memoize: lruMemoize},
);

export const selectDecision = (state: RootState, id: string) =>
  selectDecisionsById(state).get(id);
