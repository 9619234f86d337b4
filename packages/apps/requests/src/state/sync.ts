import {
  pause,
  rowsOf,
  selectEmployee,
  type AppThunk,
  type CachedPage,
} from '@companion/core';
import {ALL_REQUESTS, requestDetail, requestList} from '../api/requests';
import {selectOfferedKinds} from '../kinds';
import {sendAnswers, settleAnswers} from './answers';
import {answersSlice, storedAnswers} from './answersSlice';
import {loadDrafts, replaceDrafts, storeDraft} from './drafts';
import {selectDrafts} from './draftsSlice';

// The first screen is drawn before the persisted cache is read.
const AFTER_START_MS = 300;

/** Sends what is queued, and fetches all that the list and the forms need to work offline. */
export const syncRequests =
  ({onlyMissing = false} = {}): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    if (services.lifetime.aborted || services.isBlocked()) {
      return;
    }
    const drafts = selectDrafts(getState());
    const unstored = drafts.filter(
      ({localId}) => getState().drafts.unstored[localId],
    );
    const needsList =
      !onlyMissing ||
      drafts.some(({unconfirmed}) => unconfirmed) ||
      !dispatch(requestList.peek(ALL_REQUESTS));
    const kinds = selectOfferedKinds(getState()).filter(
      ({setup}) => !onlyMissing || !dispatch(setup.peek()),
    );
    await Promise.all([
      ...unstored.map(draft => dispatch(storeDraft(draft))),
      dispatch(sendAnswers()),
      needsList && dispatch(requestList.refetchIfStale(ALL_REQUESTS)),
      ...kinds.flatMap(({setup, prefetch}) => [
        dispatch(setup.refetchIfStale()),
        prefetch && dispatch(prefetch()),
      ]),
    ]);
  };

const arrived = <Value>(
  pages: CachedPage<Value>[],
  before: CachedPage<Value>[],
) => pages.filter(page => !before.includes(page));

export const startRequests = (): AppThunk => (dispatch, getState, services) => {
  const {onWake, watch, lifetime} = services;
  void dispatch(loadDrafts());
  dispatch(answersSlice.actions.loaded(dispatch(storedAnswers.restore())));
  void pause(AFTER_START_MS, lifetime).then(() => dispatch(syncRequests()));
  // With no tags to say what changed, each screen refreshes what it shows.
  onWake(() =>
    dispatch(
      syncRequests({onlyMissing: !selectEmployee(getState()).changeTags}),
    ),
  );
  watch(selectOfferedKinds, () => dispatch(syncRequests({onlyMissing: true})));
  watch(requestList.selectAllPages, (pages, before) => {
    const requests = rowsOf(arrived(pages, before));
    dispatch(replaceDrafts(requests));
    dispatch(settleAnswers(requests));
  });
  watch(requestDetail.selectAllPages, (pages, before) =>
    dispatch(settleAnswers(arrived(pages, before).map(({value}) => value))),
  );
};
