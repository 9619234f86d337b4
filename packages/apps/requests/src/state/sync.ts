import {pause, rowsOf, type AppThunk} from '@companion/core';
import {ALL_REQUESTS, requestList} from '../api/requests';
import {KINDS} from '../kinds';
import {loadDrafts, replaceDrafts, storeDraft} from './drafts';
import {selectDrafts} from './draftsSlice';

// The first screen is drawn before the persisted cache is read.
const AFTER_START_MS = 300;

/** Fetches all that the list and the forms need to work offline. */
export const syncRequests =
  (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
    if (services.lifetime.aborted || services.isBlocked()) {
      return;
    }
    const unstored = selectDrafts(getState()).filter(
      ({localId}) => getState().drafts.unstored[localId],
    );
    await Promise.all([
      ...unstored.map(draft => dispatch(storeDraft(draft))),
      dispatch(requestList.refetchIfStale(ALL_REQUESTS)),
      ...Object.values(KINDS).flatMap(({setup, prefetch}) => [
        dispatch(setup.refetchIfStale()),
        prefetch && dispatch(prefetch()),
      ]),
    ]);
  };

export const startRequests =
  (): AppThunk =>
  (dispatch, _, {onWake, watch, lifetime}) => {
    const run = () => dispatch(syncRequests());
    void dispatch(loadDrafts());
    void pause(AFTER_START_MS, lifetime).then(run);
    onWake(run);
    watch(requestList.selectAllPages, (pages, before) =>
      dispatch(
        replaceDrafts(rowsOf(pages.filter(page => !before.includes(page)))),
      ),
    );
  };
