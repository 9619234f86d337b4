import {PAGE_SIZE, routes} from '@companion/contract';
import {
  connectivity,
  createListeners,
  erpClock,
  failureOf,
  markStale,
  pause,
  perSession,
  remainingRetryAfter,
  retryDelay,
  selectHasFeature,
  selectStaleSince,
  singleFlight,
  type Failure,
} from '@companion/core';
import {shallowEqual} from 'react-redux';
import {clampItems} from '../api/clampItem';
import {selectPendingRows} from '../state/selectors';
import {
  withChanges,
  withPage,
  type Load,
  type PendingList,
} from './pendingList';
import {pendingUpdated, selectPendingList} from './pendingSlice';
import {createPendingStorage} from './pendingStorage';

const ROWS_READ_AT_A_TIME = 100;
// After this many, the cursor is suspected and the list is fetched from its top.
const MAX_FAILURES_OF_A_CALL = 3;
const MAX_CHANGE_CALLS = 40;

interface RefreshOptions {
  /** Even if nothing says that it is stale. */
  force?: boolean;
  /** The user asked, so it does not wait for a `Retry-After`. */
  byUser?: boolean;
  /** Resolves when the pages after the first have come too. */
  waitForAll?: boolean;
}

/** Keeps Pending current, one call at a time: from storage, then page by page or by what has changed. */
export const pendingLoader = perSession((dispatch, getState, services) => {
  const {client, sequence, lifetime, isBlocked} = services;
  const storage = createPendingStorage(services);
  const current = () => selectPendingList(getState());
  let load: Load | undefined;
  let changeCalls = 0;
  let failures = 0;
  let forcedAt = sequence.start;
  let retry: ReturnType<typeof setTimeout> | undefined;
  const pageListeners = createListeners();

  async function restore() {
    for (const list of storage.read(ROWS_READ_AT_A_TIME)) {
      if (lifetime.aborted) {
        return;
      }
      dispatch(pendingUpdated({list}));
      if (!list.isLoaded) {
        await pause(0, lifetime);
      }
    }
  }
  const restored = restore();

  function show(list: PendingList) {
    if (lifetime.aborted) {
      return;
    }
    const before = current();
    dispatch(
      pendingUpdated({list, failure: undefined, moreFailure: undefined}),
    );
    const firstIds = selectPendingRows(getState(), erpClock.now())
      .slice(0, PAGE_SIZE)
      .map(({id}) => id);
    if (storage.write(list, firstIds) && list.isLoaded) {
      dispatch(pendingUpdated({storedAt: list.askedAt}));
    }
    const historyOf = ({counts, closed}: PendingList) => [
      counts.approved,
      counts.rejected,
      closed,
    ];
    if (before && !shallowEqual(historyOf(before), historyOf(list))) {
      dispatch(markStale('approvalHistory'));
    }
  }

  async function fetchPage() {
    const askedAt = sequence.next();
    const page = await client.call(routes.listApprovals, {
      query: {status: 'pending', cursor: load?.nextCursor},
    });
    const stamps = {askedAt, fetchedAt: erpClock.now()};
    const next = withPage(current(), load, clampItems(page), stamps);
    load = next.load;
    changeCalls = 0;
    show(next.list);
    if (load) {
      pageListeners.emit();
    }
  }

  async function fetchChanges(list: PendingList, since: string) {
    const askedAt = sequence.next();
    try {
      const changes = await client.call(routes.listApprovalChanges, {
        query: {since},
      });
      changeCalls = changes.hasMore ? changeCalls + 1 : 0;
      const stamps = {askedAt, fetchedAt: erpClock.now()};
      show(withChanges(list, clampItems(changes), stamps));
    } catch (error) {
      // Such as an expired cursor. The list itself may still be had.
      if (
        !['refused', 'httpError', 'malformed'].includes(failureOf(error).kind)
      ) {
        throw error;
      }
      await fetchPage();
    }
  }

  function fetchNext() {
    const list = current();
    return list?.changesCursor &&
      changeCalls < MAX_CHANGE_CALLS &&
      failures < MAX_FAILURES_OF_A_CALL &&
      selectHasFeature(getState(), 'approvalChanges')
      ? fetchChanges(list, list.changesCursor)
      : fetchPage();
  }

  function isBehind() {
    const {list, failure} = getState().pending;
    const wanted = Math.max(
      forcedAt,
      selectStaleSince(getState(), 'pendingApprovals'),
    );
    return (
      !lifetime.aborted &&
      selectHasFeature(getState(), 'approvals') &&
      (failure !== undefined || !list?.isLoaded || list.askedAt < wanted)
    );
  }

  function fail(failure: Failure) {
    const isOnline = connectivity.current().online;
    failures += Number(isOnline);
    // The ERP's refusal of the list itself would only be repeated.
    const isFinal = failure.kind === 'refused' && !load;
    if (failures >= MAX_FAILURES_OF_A_CALL || failure.kind === 'refused') {
      load = undefined;
    }
    dispatch(pendingUpdated(load ? {moreFailure: failure} : {failure}));
    // The badge shows on every tab, so it is retried even with the list out of sight.
    if (isOnline && !isFinal && !isBlocked() && !lifetime.aborted) {
      retry = setTimeout(() => refresh(), retryDelay(failures, failure));
    }
  }

  /** Resolves to whether it succeeded. */
  const fetchWhileBehind = singleFlight(async () => {
    await restored;
    clearTimeout(retry);
    try {
      while (isBehind()) {
        await fetchNext();
        failures = 0;
      }
      return true;
    } catch (error) {
      fail(failureOf(error));
      return false;
    }
  });

  async function fetchUntilCurrent(): Promise<void> {
    // It may have gone stale after the last look.
    if ((await fetchWhileBehind()) && isBehind()) {
      await fetchUntilCurrent();
    }
  }

  async function refresh({
    byUser,
    force = byUser,
    waitForAll,
  }: RefreshOptions = {}) {
    if (force) {
      forcedAt = sequence.next();
    }
    const {failure, moreFailure} = getState().pending;
    if (!byUser && remainingRetryAfter(moreFailure ?? failure)) {
      return;
    }
    const all = fetchUntilCurrent();
    await (waitForAll
      ? all
      : new Promise<void>(resolve => {
          const stopListening = pageListeners.subscribe(resolve);
          void all.then(resolve).then(stopListening);
        }));
  }

  lifetime.addEventListener('abort', () => clearTimeout(retry));
  return {refresh, isRunning: fetchWhileBehind.isRunning};
});
