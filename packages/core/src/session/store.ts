import type {Employee} from '@companion/contract';
import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {cacheApi} from '../cache/cacheApi';
import type {PersistedCache} from '../cache/PersistedCache';
import type {DetailRoute} from '../navigation/routes';
import type {ErpClient} from '../network/ErpClient';
import type {Stores} from '../storage/ownerStorage';
import type {Sequence} from './Sequence';

/** Each slice adds itself to this, by declaration merging. */
export interface RootState {
  cache: ReturnType<typeof cacheApi.reducer>;
}

/** What a thunk can reach. All of it belongs to one employee at one company. */
export interface Services {
  /** Names this employee at this company, and is the folder of their files. */
  owner: string;
  companyName: string;
  /** The latest profile. To render on a change, use `selectEmployee`. */
  readonly employee: Employee;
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
  /** Has the module that owns a screen fetch what it would show. It never rejects. */
  prefetch(screen: DetailRoute, id: string): Promise<unknown>;
  /** Deletes files that can be fetched again. */
  freeDiskSpace(): Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
