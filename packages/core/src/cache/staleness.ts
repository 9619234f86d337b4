import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AppThunk, RootState} from '../session/workspace';

/** What a resource is about. One module can tell another that something changed without importing it. */
export type Topic =
  'pendingApprovals' | 'approvalHistory' | 'requests' | 'leave' | 'setup';

type Marks = Partial<Record<Topic | 'all', number>>;

// RTK Query's own tags would drop an entry that is off screen, and refetch every page of one that is on.
export const stalenessSlice = createSlice({
  name: 'staleness',
  initialState: {} as Marks,
  reducers: {
    marked: (marks, {payload}: PayloadAction<Marks>) => ({
      ...marks,
      ...payload,
    }),
  },
});

/** Cached data stays on show, and is fetched again now if it is on screen, or else when it next is. */
export const markStale =
  (...topics: (keyof Marks)[]): AppThunk =>
  (dispatch, _, {sequence}) => {
    const stamp = sequence.next();
    dispatch(
      stalenessSlice.actions.marked(
        Object.fromEntries(topics.map(topic => [topic, stamp])),
      ),
    );
  };

export const selectStaleSince = ({staleness}: RootState, topic: Topic) =>
  Math.max(staleness[topic] ?? 0, staleness.all ?? 0);
