import {appNavigation, type AppThunk, type RootState} from '@companion/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Decision} from './decision';
import {outboxSlice} from './outboxSlice';
import {selectOpenIds} from './selectors';
import {offerUndo} from './undo';

interface ReviewQueue {
  /** The list as it was when Review began. Empty outside a Review. */
  ids: string[];
  /** Past the last item, the summary shows. */
  position: number;
  /** The last that was known of each, since the outbox forgets a decision once it is settled. */
  decisions: Decision[];
}

declare module '@companion/core' {
  interface RootState {
    reviewQueue: ReviewQueue;
  }
}

const initialState: ReviewQueue = {ids: [], position: 0, decisions: []};

export const reviewQueueSlice = createSlice({
  name: 'reviewQueue',
  initialState,
  reducers: {
    started: (_, {payload: ids}: PayloadAction<string[]>) => ({
      ...initialState,
      ids,
    }),
    moved(queue, {payload}: PayloadAction<number>) {
      queue.position = payload;
    },
    ended: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addCase(outboxSlice.actions.stored, (queue, {payload}) => {
        const own = payload.filter(({itemId}) => queue.ids.includes(itemId));
        for (const decision of own) {
          queue.decisions = queue.decisions
            .filter(({itemId}) => itemId !== decision.itemId)
            .concat(decision);
        }
      })
      .addCase(outboxSlice.actions.takenBack, (queue, {payload}) => {
        queue.decisions = queue.decisions.filter(({itemId}) =>
          payload.every(taken => taken.itemId !== itemId),
        );
      }),
});
const {started, moved} = reviewQueueSlice.actions;

export const selectIsReviewing = (state: RootState) =>
  state.reviewQueue.ids.length > 0;

/** Opens the first of these items that waits for the user. Does nothing if none does. */
export const startReview =
  (ids: string[]): AppThunk =>
  (dispatch, getState) => {
    const open = selectOpenIds(getState());
    const waiting = ids.filter(id => open.has(id));
    if (waiting.length > 0) {
      dispatch(started(waiting));
      appNavigation.navigate('ApprovalReview');
    }
  };

/** Passes over items that were decided or withdrawn meanwhile. */
export const goToNextItem = (): AppThunk => (dispatch, getState) => {
  const {ids, position} = getState().reviewQueue;
  const open = selectOpenIds(getState());
  const next = ids.findIndex((id, index) => index > position && open.has(id));
  dispatch(moved(next < 0 ? ids.length : next));
};

/** For decisions that were just stored. Undo comes back to their item. */
export const continueAfter =
  (decisions: Decision[]): AppThunk =>
  (dispatch, getState) => {
    const {ids, position} = getState().reviewQueue;
    const comeBack = () =>
      getState().reviewQueue.ids === ids && dispatch(moved(position));
    dispatch(offerUndo(decisions, comeBack));
    dispatch(goToNextItem());
  };
