import type {ApprovalItem} from '@companion/contract';
import type {RootState} from '@companion/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';

export const pdfIndexSchema = z.record(
  z.string(),
  z.object({
    bytes: z.int(),
    fetchedAt: z.number(),
    /** Higher is more recent. */
    used: z.int(),
    page: z.int(),
  }),
);
export type PdfIndex = z.infer<typeof pdfIndexSchema>;

declare module '@companion/core' {
  interface RootState {
    pdfIndex: PdfIndex;
  }
}

export const pdfIndexSlice = createSlice({
  name: 'pdfIndex',
  initialState: {} as PdfIndex,
  reducers: {replaced: (_, {payload}: PayloadAction<PdfIndex>) => payload},
});

/** A file belongs to one version, so an old one is never taken for the current one. */
export const pdfKey = ({id, version}: ApprovalItem) =>
  JSON.stringify([id, version]);

export const selectCachedPdf = (state: RootState, item: ApprovalItem) =>
  state.pdfIndex[pdfKey(item)];
