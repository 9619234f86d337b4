import type {Failure, RootState} from '@companion/core';
import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import type {PendingList} from './pendingList';

interface PendingState {
  list?: PendingList;
  /** Why the last refresh failed. */
  failure?: Failure;
  /** Why the next page has not come. */
  moreFailure?: Failure;
  /** The `askedAt` of the list that a restart would find. */
  storedAt?: number;
}

declare module '@companion/core' {
  interface RootState {
    pending: PendingState;
  }
}

export const pendingUpdated = createAction<PendingState>('pending/updated');

// A plain reducer, because Immer would walk thousands of rows on each change.
export const pendingSlice = {
  reducerPath: 'pending',
  reducer: (state: PendingState = {}, action: UnknownAction) =>
    pendingUpdated.match(action) ? {...state, ...action.payload} : state,
};

export const selectPendingList = (state: RootState) => state.pending.list;
