import {routes, type Employee} from '@companion/contract';
import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {AppModule} from '../app/AppModule';
import {cacheApi, selectHasFailures} from '../cache/cacheApi';
import {changeCheck} from '../cache/freshness';
import {PersistedCache, persistCacheMiddleware} from '../cache/PersistedCache';
import {
  applyChangeTags,
  markStale,
  seedChangeTags,
  stalenessSlice,
  untaggedTopics,
} from '../cache/staleness';
import {connectivity} from '../device/connectivity';
import {erpClock} from '../time/erpClock';
import {unreadableSlice} from '../storage/unreadableSlice';
import {createListeners} from '../utils/listeners';
import {createProfileSlice, selectEmployee} from './profileSlice';
import {Sequence} from './Sequence';
import type {AppDispatch, RootState, Services} from './store';

type WorkspaceInputs = Omit<
  Services,
  | 'persistedCache'
  | 'sequence'
  | 'onWake'
  | 'watch'
  | 'prefetch'
  | 'freeDiskSpace'
> & {
  /** Called with each profile that the ERP sends, and the `Sequence` stamp of its call. */
  onProfile(employee: Employee, askedAt: number): void;
};

/** A store of its own for each sign-in, so that nothing late can reach the next person's. */
export function createWorkspace(
  {onProfile, ...given}: WorkspaceInputs,
  modules: AppModule[],
) {
  const wakeListeners = createListeners();
  const sequence = new Sequence();
  const profileSlice = createProfileSlice(given.employee);
  const services: Services = {
    ...given,
    get employee() {
      return selectEmployee(getState());
    },
    sequence,
    persistedCache: new PersistedCache(given.stores.cache, sequence),
    onWake: wakeListeners.subscribe,
    watch(select, listener) {
      let value = select(getState());
      store.subscribe(() => {
        const before = value;
        value = select(getState());
        if (value !== before && !given.lifetime.aborted) {
          listener(value, before);
        }
      });
    },
    prefetch: (screen, id) =>
      Promise.allSettled(
        modules.map(({prefetch}) => {
          const fetchDetail = prefetch?.[screen];
          return fetchDetail && dispatch(fetchDetail(id));
        }),
      ),
    async freeDiskSpace() {
      await Promise.all(
        modules.map(
          ({freeDiskSpace}) => freeDiskSpace && dispatch(freeDiskSpace()),
        ),
      );
    },
  };

  const store = configureStore({
    reducer: combineSlices(
      cacheApi,
      stalenessSlice,
      profileSlice,
      unreadableSlice,
      ...modules.flatMap(({slices = []}) => slices),
    ),
    // The development checks walk every cached row on every action.
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        cacheApi.middleware,
        persistCacheMiddleware(services.persistedCache),
      ),
    enhancers: defaults => defaults({autoBatch: {type: 'tick'}}),
    devTools: false,
  });
  const dispatch = store.dispatch as unknown as AppDispatch;
  const getState = store.getState as unknown as () => RootState;
  dispatch(seedChangeTags(given.employee.changeTags));

  let profileAskedAt = 0;

  /** Learns what the server offers now, and what has changed. */
  async function refreshProfile() {
    const askedAt = sequence.next();
    const time = erpClock.now();
    const employee = await given.client.call(routes.getProfile, {});
    if (askedAt < profileAskedAt || given.lifetime.aborted) {
      return;
    }
    profileAskedAt = askedAt;
    const {features} = services.employee;
    dispatch(profileSlice.actions.received(employee));
    dispatch(applyChangeTags(employee.changeTags, time));
    if (!shallowEqual(features ?? null, employee.features ?? null)) {
      dispatch(markStale('all'));
    }
    onProfile(employee, askedAt);
  }

  /** For when anything may have been missed: after a reconnect, or a block. */
  function wake() {
    dispatch(markStale('all'));
    refreshProfile().catch(() => {});
    wakeListeners.emit();
  }

  /** One call says which topics changed. A topic with no tag is taken to have. */
  function onForeground() {
    const {changeTags} = services.employee;
    if (!changeTags || selectHasFailures(getState())) {
      wake();
      return;
    }
    dispatch(markStale(...untaggedTopics(changeTags)));
    dispatch(changeCheck).latest = refreshProfile().catch(() =>
      dispatch(markStale('all')),
    );
    wakeListeners.emit();
  }

  const foreground = AppState.addEventListener(
    'change',
    status => status === 'active' && onForeground(),
  );
  const stopWatchingConnection = connectivity.subscribe(
    () => connectivity.current().online && wake(),
  );
  given.lifetime.addEventListener('abort', () => {
    foreground.remove();
    stopWatchingConnection();
    // Its timers would hold this person's data in memory for minutes more.
    dispatch(cacheApi.util.resetApiState());
  });

  return {services, store, dispatch, getState, wake, refreshProfile};
}

export type Workspace = ReturnType<typeof createWorkspace>;
