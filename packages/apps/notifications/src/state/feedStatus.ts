import {
  erpClock,
  markStale,
  readStored,
  tryToStore,
  type AppThunk,
} from '@companion/core';
import * as z from 'zod';
import type {FeedStatus} from '../api/PushChannel';
import {changed} from './alertsSlice';

const STATUS = 'alerts/status';

const storedSchema = z.object({
  checkedAt: z.number().optional(),
  unreadable: z.int(),
});

export const loadFeedStatus =
  (): AppThunk =>
  (dispatch, _, {stores}) =>
    dispatch(changed(readStored(stores.notes, STATUS, storedSchema) ?? {}));

const save =
  (status: z.infer<typeof storedSchema>): AppThunk =>
  (dispatch, _, {stores}) => {
    tryToStore(stores.notes, STATUS, status);
    dispatch(changed(status));
  };

export const noteFeedStatus =
  ({failure, unreadable = 0}: FeedStatus): AppThunk =>
  (dispatch, getState) => {
    dispatch(changed({failure}));
    if (!failure) {
      dispatch(
        save({
          checkedAt: erpClock.now(),
          unreadable: getState().alerts.unreadable + unreadable,
        }),
      );
    }
    // Something happened, and there is no telling what.
    if (unreadable > 0) {
      dispatch(markStale('all'));
    }
  };

export const dismissUnreadable = (): AppThunk => (dispatch, getState) =>
  dispatch(save({checkedAt: getState().alerts.checkedAt, unreadable: 0}));
