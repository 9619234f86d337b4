import {readStored, tryToStore, type AppThunk} from '@companion/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';
import {SORTS} from './sorting';

const KEY = 'approvalFilters';

const filtersSchema = z.object({
  docType: z.string().optional(),
  sort: z.enum(SORTS),
});
type Filters = z.infer<typeof filtersSchema>;

interface ListState {
  filters: Filters;
  /** The rows of the search that is on screen. */
  matchIds?: string[];
}

declare module '@companion/core' {
  interface RootState {
    approvalList: ListState;
  }
}

const initialState: ListState = {filters: {sort: 'overdue'}};

export const listSlice = createSlice({
  name: 'approvalList',
  initialState,
  reducers: {
    filtersChanged(list, {payload}: PayloadAction<Partial<Filters>>) {
      Object.assign(list.filters, payload);
    },
    matchesShown(list, {payload}: PayloadAction<string[] | undefined>) {
      list.matchIds = payload;
    },
  },
});
const {filtersChanged} = listSlice.actions;

export const loadFilters =
  (): AppThunk =>
  (dispatch, _, {stores}) => {
    dispatch(
      filtersChanged(readStored(stores.notes, KEY, filtersSchema) ?? {}),
    );
  };

export const setFilters =
  (change: Partial<Filters>): AppThunk =>
  (dispatch, getState, {stores}) => {
    dispatch(filtersChanged(change));
    tryToStore(stores.notes, KEY, getState().approvalList.filters);
  };
