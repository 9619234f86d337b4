import type {ChangeTags} from '@companion/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AppThunk, RootState} from '../session/store';

const TAG_OF_TOPIC = {
  pendingApprovals: 'approvals',
  approvalHistory: 'approvals',
  requests: 'requests',
  leave: 'leave',
  setup: 'setup',
} satisfies Record<string, keyof ChangeTags>;

/** What a resource is about. One module can tell another that something changed without importing it. */
export type Topic = keyof typeof TAG_OF_TOPIC;

const TOPICS = Object.keys(TAG_OF_TOPIC) as Topic[];

interface Mark {
  /** A `Sequence` stamp. What was asked for before it is stale. */
  since: number;
  /** The server's tag, read no later than `since`, so every copy that is not stale is at least as new. */
  tag?: string | null;
  /** When the server last gave the same tag, by the ERP's clock. */
  confirmedAt?: number;
}

type Marks = Partial<Record<Topic | 'all', Mark>>;

declare module '../session/store' {
  interface RootState {
    staleness: Marks;
  }
}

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

const mark = (marks: [keyof Marks, Mark][]) =>
  stalenessSlice.actions.marked(Object.fromEntries(marks));

/**
 * Cached data stays on show, and is fetched again now if it is on screen, or else when it next is.
 * A topic's tag is forgotten, since a second change could bring the same tag back.
 */
export const markStale =
  (...topics: (keyof Marks)[]): AppThunk =>
  (dispatch, _, {sequence}) => {
    const since = sequence.next();
    dispatch(mark(topics.map(topic => [topic, {since}])));
  };

/** For tags that were read before anything was fetched in this run. */
export const seedChangeTags = (tags: ChangeTags | null | undefined) =>
  mark(
    TOPICS.map(topic => [topic, {since: 0, tag: tags?.[TAG_OF_TOPIC[topic]]}]),
  );

/** A new tag vouches only for what is asked for from now on: a reply on its way may be older than it. */
export const applyChangeTags =
  (tags: ChangeTags | null | undefined, confirmedAt: number): AppThunk =>
  (dispatch, getState, {sequence}) => {
    const since = sequence.next();
    const marks = TOPICS.flatMap((topic): [Topic, Mark][] => {
      const tag = tags?.[TAG_OF_TOPIC[topic]];
      const known = getState().staleness[topic];
      if (tag && tag === known?.tag) {
        return [[topic, {...known, confirmedAt}]];
      }
      return tag || known?.tag ? [[topic, {since, tag}]] : [];
    });
    dispatch(mark(marks));
  };

export const untaggedTopics = (tags: ChangeTags) =>
  TOPICS.filter(topic => !tags[TAG_OF_TOPIC[topic]]);

export const selectStaleSince = ({staleness}: RootState, topic: Topic) =>
  Math.max(staleness[topic]?.since ?? 0, staleness.all?.since ?? 0);

export const selectConfirmedAt = ({staleness}: RootState, topic: Topic) =>
  staleness[topic]?.confirmedAt ?? 0;
