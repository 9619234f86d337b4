import {
  connectivity,
  notifier,
  retryDelay,
  selectStaleSince,
  remainingRetryAfter,
  type AppThunk,
} from '@companion/core';
import {AppState} from 'react-native';
import {historyList, pendingList} from '../api/resources';
import {downloads} from '../pdfs/downloads';
import {loadPdfIndex} from '../pdfs/pdfCache';
import {removeCommentsExcept} from './comments';
import {removeSettledDecisions, loadOutbox} from './outbox';
import {
  selectOpenCount,
  selectPendingPage,
  selectQueuedCount,
} from './selectors';
import {sender} from './sender';

// No alert says that an item was decided on the desktop.
const POLL_EVERY_MS = 120_000;

const HISTORY_TABS = ['approved', 'rejected'] as const;

const ignore = () => {};

/** Sends what is queued, and fetches Pending afresh. */
export const syncApprovals =
  (): AppThunk<Promise<unknown>> =>
  async (dispatch, getState, {lifetime}) => {
    await Promise.all([
      dispatch(sender).flush(),
      dispatch(
        pendingList.refetchIfStale(undefined, {
          force: selectPendingPage(getState()) !== undefined,
        }),
      ),
    ]);
    if (!lifetime.aborted) {
      await notifier.setBadge(selectOpenCount(getState()));
    }
  };

/** Keeps the queue moving, and Pending, its PDFs and the icon's badge current, whichever screen is in front. */
export const startApprovalsSync =
  (): AppThunk =>
  (dispatch, getState, {watch, onWake, lifetime, sequence}) => {
    dispatch(loadOutbox());
    dispatch(loadPdfIndex());
    const {flush} = dispatch(sender);
    const {prefetch} = dispatch(downloads);
    let refusals = 0;
    let retry: ReturnType<typeof setTimeout> | undefined;
    // The badge shows on every tab, so a Retry-After is followed up even with the list out of sight.
    const refetchIfStale = async (force = false) => {
      const failure = await dispatch(
        pendingList.refetchIfStale(undefined, {force}),
      );
      clearTimeout(retry);
      if (failure && remainingRetryAfter(failure) && !lifetime.aborted) {
        retry = setTimeout(
          () => refetchIfStale(true),
          retryDelay(++refusals, failure),
        );
      } else {
        refusals = 0;
      }
    };
    const showBadge = () =>
      notifier.setBadge(selectOpenCount(getState())).catch(ignore);

    const releases = [dispatch(pendingList.subscribe())];
    watch(selectPendingPage, pendingPage => {
      if (pendingPage && pendingPage.askedAt > sequence.start) {
        dispatch(removeSettledDecisions()).catch(ignore);
        dispatch(
          removeCommentsExcept(pendingPage.value.items.map(({id}) => id)),
        );
        void showBadge();
        void prefetch();
      }
    });
    watch(selectOpenCount, showBadge);
    watch(
      state => selectStaleSince(state, 'pendingApprovals'),
      () => refetchIfStale(),
    );
    // A task later, so that the tap that queued it is drawn first.
    watch(
      selectQueuedCount,
      (count, before) => count > before && setTimeout(flush),
    );
    onWake(flush);

    const poll = setInterval(
      () =>
        AppState.currentState === 'active' &&
        connectivity.current().online &&
        refetchIfStale(true),
      POLL_EVERY_MS,
    );
    lifetime.addEventListener('abort', () => {
      clearInterval(poll);
      clearTimeout(retry);
      releases.forEach(release => release());
    });

    void flush();
    // History too, so that its tabs open at once and its items can be found and read offline.
    void refetchIfStale().then(() => {
      for (const tab of lifetime.aborted ? [] : HISTORY_TABS) {
        releases.push(dispatch(historyList.subscribe(tab)));
        void dispatch(historyList.refetchIfStale(tab));
      }
    });
  };
