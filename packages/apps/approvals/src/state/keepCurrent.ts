import {
  connectivity,
  notifier,
  retryDelay,
  selectStaleSince,
  waitAskedBy,
  type AppThunk,
} from '@companion/core';
import {AppState} from 'react-native';
import {historyList, pendingList} from '../api/resources';
import {downloads} from '../pdfs/downloads';
import {loadPdfIndex} from '../pdfs/pdfCache';
import {forgetCommentsExcept} from './comments';
import {forgetSettled, loadOutbox} from './outbox';
import {
  selectOpenCount,
  selectPendingCopy,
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
        pendingList.freshen(undefined, {
          force: selectPendingCopy(getState()) !== undefined,
        }),
      ),
    ]);
    if (!lifetime.aborted) {
      await notifier.setBadge(selectOpenCount(getState()));
    }
  };

/** Keeps the queue moving, and Pending, its PDFs and the icon's badge current, whichever screen is in front. */
export const keepApprovalsCurrent =
  (): AppThunk =>
  (dispatch, getState, {watch, onWake, lifetime, sequence}) => {
    dispatch(loadOutbox());
    dispatch(loadPdfIndex());
    const {flush} = dispatch(sender);
    const {fetchAhead} = dispatch(downloads);
    let refusals = 0;
    let retry: ReturnType<typeof setTimeout> | undefined;
    // The badge shows on every tab, so a Retry-After is followed up even with the list out of sight.
    const freshen = async (force = false) => {
      const failure = await dispatch(pendingList.freshen(undefined, {force}));
      clearTimeout(retry);
      if (failure && waitAskedBy(failure) && !lifetime.aborted) {
        retry = setTimeout(
          () => freshen(true),
          retryDelay(++refusals, failure),
        );
      } else {
        refusals = 0;
      }
    };
    const showBadge = () =>
      notifier.setBadge(selectOpenCount(getState())).catch(ignore);

    const releases = [dispatch(pendingList.hold())];
    watch(selectPendingCopy, copy => {
      if (copy && copy.askedAt > sequence.start) {
        dispatch(forgetSettled()).catch(ignore);
        dispatch(forgetCommentsExcept(copy.value.items.map(({id}) => id)));
        void showBadge();
        void fetchAhead();
      }
    });
    watch(selectOpenCount, showBadge);
    watch(
      state => selectStaleSince(state, 'pendingApprovals'),
      () => freshen(),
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
        freshen(true),
      POLL_EVERY_MS,
    );
    lifetime.addEventListener('abort', () => {
      clearInterval(poll);
      clearTimeout(retry);
      releases.forEach(release => release());
    });

    void flush();
    // History too, so that its tabs open at once and its items can be found and read offline.
    void freshen().then(() => {
      for (const tab of lifetime.aborted ? [] : HISTORY_TABS) {
        releases.push(dispatch(historyList.hold(tab)));
        void dispatch(historyList.freshen(tab));
      }
    });
  };
