import {
  connectivity,
  notifier,
  selectEmployee,
  selectStaleSince,
  type AppThunk,
  type RootState,
} from '@companion/core';
import {AppState} from 'react-native';
import {approvalDetail, historyList} from '../api/resources';
import {prefetcher} from '../files/offlineFiles';
import {loadFilters} from '../list/listSlice';
import {pendingLoader} from '../pending/pendingLoader';
import {selectPendingList} from '../pending/pendingSlice';
import {removeComments} from './comments';
import {selectIsUnlisted, selectSeenElsewhere} from './latestItems';
import {loadOpenedVersions, removeOpenedVersions} from './openedVersions';
import {removeSettledDecisions, loadOutbox} from './outbox';
import {selectDecision, selectDecisions} from './outboxSlice';
import {selectCountOf} from './progress';
import {loadQuestions} from './questions';
import {selectOpenCount} from './selectors';
import {sender} from './sender';

// No alert says that an item was decided on the desktop.
const POLL_EVERY_MS = 120_000;

const HISTORY_TABS = ['approved', 'rejected'] as const;

const ignore = () => {};

const isInFront = () => AppState.currentState === 'active';

/** With nothing routed, only a new item can change Pending, and an alert tells of that. */
function selectNeedsPolling(state: RootState) {
  const list = selectPendingList(state);
  return (
    (list !== undefined && list.rows.size + list.missing > 0) ||
    selectDecisions(state).length > 0 ||
    // An alert's item, which a list that lags behind does not have yet.
    [...selectSeenElsewhere(state).values()].some(
      ({item}) => item.status === 'pending',
    )
  );
}

const selectLoadedAt = (state: RootState) => {
  const list = selectPendingList(state);
  return list?.isLoaded ? list.askedAt : undefined;
};

/** Sends what is queued, and brings Pending up to date. In front, its first page is enough to go on with. */
export const syncApprovals =
  (): AppThunk<Promise<unknown>> =>
  async (dispatch, getState, {lifetime}) => {
    const {refresh, isRunning} = dispatch(pendingLoader);
    await Promise.all([
      dispatch(sender).flush(),
      refresh({force: !isRunning(), waitForAll: !isInFront()}),
    ]);
    if (!lifetime.aborted) {
      await notifier.setBadge(selectOpenCount(getState()));
    }
  };

/** For an alert. Pending brings most items with it. */
export const prefetchItem =
  (id: string): AppThunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    await dispatch(pendingLoader).refresh();
    return (
      selectPendingList(getState())?.rows.has(id) ||
      dispatch(approvalDetail.refetchIfStale(id))
    );
  };

const removeNotesOfGoneItems = (): AppThunk => (dispatch, getState) => {
  const isGone = (id: string) =>
    selectIsUnlisted(getState(), id) && !selectDecision(getState(), id);
  dispatch(removeComments(isGone));
  dispatch(removeOpenedVersions(isGone));
};

/** Keeps the queue moving, and Pending, its files and the icon's badge current, whichever screen is in front. */
export const startApprovalsSync =
  (): AppThunk =>
  (dispatch, getState, {watch, onWake, lifetime, sequence}) => {
    dispatch(loadFilters());
    dispatch(loadOutbox());
    dispatch(loadQuestions());
    dispatch(loadOpenedVersions());
    const {refresh} = dispatch(pendingLoader);
    const {flush} = dispatch(sender);
    const {prefetch} = dispatch(prefetcher);
    const showBadge = () =>
      notifier.setBadge(selectOpenCount(getState())).catch(ignore);

    watch(selectLoadedAt, (askedAt = 0) => {
      if (askedAt > sequence.start) {
        dispatch(removeNotesOfGoneItems());
        void showBadge();
        void prefetch();
      }
    });
    watch(
      state => state.pending.storedAt,
      () => dispatch(removeSettledDecisions()).catch(ignore),
    );
    watch(selectOpenCount, showBadge);
    watch(
      state => selectStaleSince(state, 'pendingApprovals'),
      () => refresh(),
    );
    for (const progress of ['queued', 'unconfirmed'] as const) {
      // A task later, so that the tap that queued it is drawn first.
      watch(
        state => selectCountOf(state, progress),
        (count, before) => count > before && setTimeout(flush),
      );
    }
    watch(
      state => state.questions.filter(({attempted}) => !attempted).length,
      (count, before) => count > before && setTimeout(flush),
    );
    watch(
      state => state.outbox.held,
      (_, before) => before.length > 0 && setTimeout(flush),
    );
    onWake(() => {
      void flush();
      // A change tag can be ahead of a lagging list, and an empty one has no poll to correct it.
      void refresh({
        force:
          selectEmployee(getState()).isApprover &&
          !selectNeedsPolling(getState()),
      });
    });

    const poll = setInterval(
      () =>
        isInFront() &&
        connectivity.current().online &&
        selectNeedsPolling(getState()) &&
        refresh({force: true}),
      POLL_EVERY_MS,
    );
    const releases: (() => void)[] = [];
    lifetime.addEventListener('abort', () => {
      clearInterval(poll);
      releases.forEach(release => release());
    });

    void flush();
    // History too, so that its tabs open at once and its items can be found and read offline.
    void refresh({waitForAll: true}).then(() => {
      const counts = selectPendingList(getState())?.counts ?? {};
      const hasItems = Object.values(counts).some(Boolean);
      for (const tab of hasItems && !lifetime.aborted ? HISTORY_TABS : []) {
        releases.push(dispatch(historyList.subscribe(tab)));
        void dispatch(historyList.refetchIfStale(tab));
      }
    });
  };
