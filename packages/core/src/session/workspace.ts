import type {Employee} from '@companion/contract';
import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import type {AppModule} from '../app/AppModule';
import {cacheApi} from '../cache/cacheApi';
import {PersistedCache, persistCacheMiddleware} from '../cache/PersistedCache';
import {markStale, stalenessSlice} from '../cache/staleness';
import {connectivity} from '../device/connectivity';
import type {ErpClient} from '../network/ErpClient';
import type {Stores} from '../storage/ownerStorage';
import {Sequence} from './Sequence';

/** Each module adds its own slices to this, by declaration merging. */
export interface RootState {
  cache: ReturnType<typeof cacheApi.reducer>;
  staleness: ReturnType<typeof stalenessSlice.reducer>;
}

/** What a thunk can reach. All of it belongs to one employee at one company. */
export interface Services {
  /** Names this employee at this company, and is the folder of their files. */
  owner: string;
  companyName: string;
  employee: Employee;
  client: ErpClient;
  stores: Stores;
  persistedCache: PersistedCache;
  sequence: Sequence;
  /** Aborts when the session ends. */
  lifetime: AbortSignal;
  /** True while the ERP refuses this account, or all mobile access. */
  isBlocked(): boolean;
  /** Calls the listener on foreground, on reconnect, and when a block lifts. */
  onWake(listener: () => void): void;
  /** Calls the listener whenever the selected value changes, until the session ends. */
  watch<Value>(
    select: (state: RootState) => Value,
    listener: (value: Value, before: Value) => void,
  ): void;
  /** Deletes what can be fetched again. */
  freeDiskSpace(): Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

type ServiceInputs = Omit<
  Services,
  'persistedCache' | 'sequence' | 'onWake' | 'watch' | 'freeDiskSpace'
>;

/** A store of its own for each sign-in, so that nothing late can reach the next person's. */
export function createWorkspace(given: ServiceInputs, modules: AppModule[]) {
  const wakeListeners: (() => void)[] = [];
  const sequence = new Sequence();
  const services: Services = {
    ...given,
    sequence,
    persistedCache: new PersistedCache(given.stores.copies, sequence),
    onWake: listener => wakeListeners.push(listener),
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

  function wake() {
    dispatch(markStale('all'));
    wakeListeners.forEach(listener => listener());
  }
  const foreground = AppState.addEventListener(
    'change',
    status => status === 'active' && wake(),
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

  return {services, store, dispatch, getState, wake};
}

export type Workspace = ReturnType<typeof createWorkspace>;
