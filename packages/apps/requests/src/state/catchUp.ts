import {pause, rowsOf, type AppThunk} from '@companion/core';
import {EVERY_REQUEST, requestList} from '../api/requests';
import {KINDS} from '../kinds';
import {loadDrafts, replaceDrafts, storeDraft} from './drafts';
import {selectDrafts} from './draftsSlice';

// The first screen is drawn before the stored copies are read.
const AFTER_START_MS = 300;

/** Fetches all that the list and the forms need to work offline. */
export const catchUp =
  (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
    if (services.lifetime.aborted || services.isBlocked()) {
      return;
    }
    const unstored = selectDrafts(getState()).filter(
      ({localId}) => getState().drafts.unstored[localId],
    );
    await Promise.all([
      ...unstored.map(draft => dispatch(storeDraft(draft))),
      dispatch(requestList.freshen(EVERY_REQUEST)),
      ...Object.values(KINDS).flatMap(({setup, fetchAhead}) => [
        dispatch(setup.freshen()),
        fetchAhead && dispatch(fetchAhead()),
      ]),
    ]);
  };

export const startRequests =
  (): AppThunk =>
  (dispatch, _, {onWake, watch, lifetime}) => {
    const run = () => dispatch(catchUp());
    void dispatch(loadDrafts());
    void pause(AFTER_START_MS, lifetime).then(run);
    onWake(run);
    watch(requestList.selectAllPages, (pages, before) =>
      dispatch(
        replaceDrafts(rowsOf(pages.filter(page => !before.includes(page)))),
      ),
    );
  };
