import type {RootState} from '@companion/core';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Draft} from './storedDrafts';

/** What became of a draft in this run. One that was deleted has no request. */
interface DraftResult {
  requestId?: string;
  adjustment?: string;
}

interface DraftsState {
  byId: Record<string, Draft>;
  /** Drafts whose latest change did not fit on the disk. */
  unstored: Record<string, true>;
  /** Drafts being submitted, with the share of their files that is uploaded. */
  sending: Record<string, number>;
  results: Record<string, DraftResult>;
}

declare module '@companion/core' {
  interface RootState {
    drafts: DraftsState;
  }
}

const initialState: DraftsState = {
  byId: {},
  unstored: {},
  sending: {},
  results: {},
};

type About<Rest> = PayloadAction<{localId: string} & Rest>;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    loaded(state, {payload}: PayloadAction<Draft[]>) {
      state.byId = Object.fromEntries(
        payload.map(draft => [draft.localId, draft]),
      );
    },
    changed(state, {payload}: PayloadAction<Draft>) {
      state.byId[payload.localId] = payload;
    },
    written(state, {payload: {localId, isStored}}: About<{isStored: boolean}>) {
      if (isStored) {
        delete state.unstored[localId];
      } else {
        state.unstored[localId] = true;
      }
    },
    sending(state, {payload: {localId, uploaded}}: About<{uploaded: number}>) {
      state.sending[localId] = uploaded;
    },
    stoppedSending(state, {payload: localId}: PayloadAction<string>) {
      delete state.sending[localId];
    },
    ended(state, {payload: {localId, ...result}}: About<DraftResult>) {
      delete state.byId[localId];
      delete state.unstored[localId];
      state.results[localId] = result;
    },
  },
});

export const selectDraft = (state: RootState, localId: string) =>
  state.drafts.byId[localId];

/** Newest first. */
export const selectDrafts = createSelector(
  (state: RootState) => state.drafts.byId,
  byId =>
    Object.values(byId).sort((one, other) => other.updatedAt - one.updatedAt),
);

export const selectIsSending = (state: RootState, localId: string) =>
  state.drafts.sending[localId] !== undefined;

/** The request that a draft became, or else the id as it is. Undefined for a deleted draft. */
export const selectRequestId = ({drafts}: RootState, id: string) =>
  drafts.results[id] ? drafts.results[id].requestId : id;
