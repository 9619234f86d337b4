import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** How many stored records could not be read, for each kind of unsent work. */
type UnreadableCounts = Partial<Record<string, number>>;

declare module '../session/store' {
  interface RootState {
    unreadable: UnreadableCounts;
  }
}

export const unreadableSlice = createSlice({
  name: 'unreadable',
  initialState: {} as UnreadableCounts,
  reducers: {
    counted(counts, {payload}: PayloadAction<{kind: string; count: number}>) {
      counts[payload.kind] = payload.count;
    },
  },
});
