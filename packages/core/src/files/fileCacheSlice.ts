import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';
import type {RootState} from '../session/store';
import type {RemoteFile} from './sources';

export const fileIndexSchema = z.record(
  z.string(),
  z.object({
    bytes: z.int(),
    fetchedAt: z.number(),
    /** Higher is more recent. */
    used: z.int(),
    page: z.int(),
  }),
);
export type FileIndex = z.infer<typeof fileIndexSchema>;

declare module '../session/store' {
  interface RootState {
    fileCache: {index: FileIndex; isPrefetching: boolean};
  }
}

export const fileCacheSlice = createSlice({
  name: 'fileCache',
  initialState: {index: {} as FileIndex, isPrefetching: false},
  reducers: {
    indexReplaced(state, {payload}: PayloadAction<FileIndex>) {
      state.index = payload;
    },
    prefetchingChanged(state, {payload}: PayloadAction<boolean>) {
      state.isPrefetching = payload;
    },
  },
});

export const selectFileIndex = (state: RootState) => state.fileCache.index;

export const selectIsPrefetching = (state: RootState) =>
  state.fileCache.isPrefetching;

export const selectCachedFile = (state: RootState, {key}: RemoteFile) =>
  selectFileIndex(state)[key];
