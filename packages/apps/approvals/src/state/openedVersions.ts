import type {ApprovalItem} from '@companion/contract';
import {
  keysUnder,
  readStored,
  tryToStore,
  type AppThunk,
  type RootState,
} from '@companion/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';
import {storedItemSchema} from './storedItem';

const PREFIX = 'opened/';

const summarySchema = storedItemSchema
  .pick({
    id: true,
    version: true,
    amount: true,
    currency: true,
    subject: true,
    fields: true,
  })
  .extend({lineCount: z.int()});
/** Enough of one version of an item to say how another differs. */
export type VersionSummary = z.infer<typeof summarySchema>;

export const summaryOf = (item: ApprovalItem): VersionSummary =>
  summarySchema.parse({...item, lineCount: item.lines.length});

interface OpenedVersions {
  /** For each item, the version that the user knows: the first they opened, until they accept a change. */
  known: VersionSummary[];
  /** The new version that the user last asked to see, so that Detail and the viewer move together. */
  chosen?: {id: string; version: string};
}

declare module '@companion/core' {
  interface RootState {
    openedVersions: OpenedVersions;
  }
}

const initialState: OpenedVersions = {known: []};

export const openedVersionsSlice = createSlice({
  name: 'openedVersions',
  initialState,
  reducers: {
    knownChanged(opened, {payload}: PayloadAction<VersionSummary[]>) {
      opened.known = payload;
    },
    chosen(opened, {payload}: PayloadAction<OpenedVersions['chosen']>) {
      opened.chosen = payload;
    },
  },
});
const {knownChanged} = openedVersionsSlice.actions;

const selectKnown = (state: RootState, id: string) =>
  state.openedVersions.known.find(summary => summary.id === id);

/** The version that the user opened before, if this pending item is another. */
export function selectEarlierVersion(state: RootState, item: ApprovalItem) {
  const known = item.status === 'pending' && selectKnown(state, item.id);
  return known && known.version !== item.version ? known : undefined;
}

export const loadOpenedVersions =
  (): AppThunk =>
  (dispatch, _, {stores}) => {
    dispatch(
      knownChanged(
        keysUnder(stores.notes, PREFIX).flatMap(
          id => readStored(stores.notes, PREFIX + id, summarySchema) ?? [],
        ),
      ),
    );
  };

export const acceptVersions =
  (items: ApprovalItem[]): AppThunk =>
  (dispatch, getState, {stores}) => {
    const summaries = items
      .filter(
        item => selectKnown(getState(), item.id)?.version !== item.version,
      )
      .map(summaryOf);
    if (summaries.length > 0) {
      const ids = new Set(summaries.map(({id}) => id));
      const {known} = getState().openedVersions;
      summaries.forEach(one => tryToStore(stores.notes, PREFIX + one.id, one));
      dispatch(
        knownChanged([...known.filter(({id}) => !ids.has(id)), ...summaries]),
      );
    }
  };

export const markOpened =
  (item: ApprovalItem): AppThunk =>
  (dispatch, getState) => {
    if (item.status === 'pending' && !selectKnown(getState(), item.id)) {
      dispatch(acceptVersions([item]));
    }
  };

export const removeOpenedVersions =
  (isUnwanted: (id: string) => boolean): AppThunk =>
  (dispatch, getState, {stores}) => {
    const {known} = getState().openedVersions;
    const unwanted = known.filter(({id}) => isUnwanted(id));
    if (unwanted.length > 0) {
      unwanted.forEach(({id}) =>
        tryToStore(stores.notes, PREFIX + id, undefined),
      );
      dispatch(knownChanged(known.filter(one => !unwanted.includes(one))));
    }
  };
