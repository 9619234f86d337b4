import type {Feature} from '@companion/contract';
import {createSelector} from '@reduxjs/toolkit';
import type * as z from 'zod';
import type {ErpClient} from '../network/ErpClient';
import type {Failure} from '../network/failure';
import {selectIsOffered} from '../session/profileSlice';
import type {AppThunk, RootState} from '../session/store';
import {erpClock} from '../time/erpClock';
import {
  cacheKeyOf,
  cacheApi,
  selectCacheEntry,
  loaders,
  type CacheEntry,
  type CachedPage,
} from './cacheApi';
import {
  askedAtOf,
  changeCheck,
  isExpired,
  isRefreshPutOff,
  scrolledFarKeys,
} from './freshness';
import {memoryOnlyResources, storedPagesSchema} from './PersistedCache';
import {shallowEqualResult} from './shallowEqualResult';
import {selectConfirmedAt, selectStaleSince, type Topic} from './staleness';

const DEFAULT_MAX_AGE_MS = 60_000;
// A fetch can join one that was asked for too early, or be overtaken by a patch.
const MAX_FETCHES = 3;

interface Definition<Arg, Value> {
  name: string;
  topic: Topic;
  /** It is fetched only while the server offers one of these. */
  features?: readonly Feature[];
  /** Checks what comes back from storage. */
  schema: z.ZodType<Value>;
  /** A reply with a `nextCursor` is one page of a list. */
  load(client: ErpClient, arg: Arg, cursor?: string): Promise<Value>;
  /** How old cached data may be before a visit refreshes it. */
  maxAgeMs?: number;
  /** False keeps it in memory only. */
  persist?: boolean;
}

interface RefetchOptions {
  /** Even if nothing says that it is stale. */
  force?: boolean;
  /** The user asked, so it is never put off. */
  byUser?: boolean;
  /** Forces it if the copy was fetched longer ago than this, whatever the change tags say. */
  olderThanMs?: number;
}

const {page: endpoint} = cacheApi.endpoints;

/** Something that the ERP has and the phone caches. `Arg` must be plain JSON. */
export function defineResource<Value extends object, Arg = void>({
  name,
  topic,
  features,
  schema,
  load,
  maxAgeMs = DEFAULT_MAX_AGE_MS,
  persist = true,
}: Definition<Arg, Value>) {
  loaders.set(name, load);
  if (!persist) {
    memoryOnlyResources.add(name);
  }
  const pagesSchema = storedPagesSchema(schema);
  const keyOf = (arg: Arg) => cacheKeyOf({name, arg});
  const selectPages = (state: RootState, arg: Arg) =>
    selectCacheEntry<Value>(state, keyOf(arg))?.data?.pages;

  const selectOffered = (state: RootState) => selectIsOffered(state, features);

  // A reply that is still on its way is dropped, so it cannot undo this.
  const upsert =
    (arg: Arg, pages: CachedPage<Value>[]): AppThunk =>
    (dispatch, _, {lifetime}) =>
      lifetime.aborted ||
      dispatch(
        cacheApi.util.upsertQueryEntries([
          {
            endpointName: 'page',
            arg: {name, arg},
            value: {
              pages,
              pageParams: [
                null,
                ...pages.slice(0, -1).map(page => page.nextCursor ?? null),
              ],
            },
          },
        ]),
      );

  const replace =
    (arg: Arg, pages: CachedPage<Value>[]): AppThunk =>
    (dispatch, _, {persistedCache}) => {
      if (persist) {
        persistedCache.write(keyOf(arg), pages);
      }
      dispatch(upsert(arg, pages));
    };

  /** What the phone has, from memory or storage. It changes nothing. */
  const peek =
    (arg: Arg): AppThunk<CachedPage<Value>[] | undefined> =>
    (_, getState, {persistedCache}) =>
      selectPages(getState(), arg) ??
      persistedCache.read(keyOf(arg), pagesSchema);

  /** The same, as the value alone or a list's first page. */
  const peekValue =
    (arg: Arg): AppThunk<Value | undefined> =>
    dispatch =>
      dispatch(peek(arg))?.[0]?.value;

  /** Brings a persisted entry into memory. */
  const restore =
    (arg: Arg, peeked?: CachedPage<Value>[]): AppThunk =>
    (dispatch, getState) => {
      const stored = selectPages(getState(), arg)
        ? undefined
        : (peeked ?? dispatch(peek(arg)));
      if (stored) {
        dispatch(upsert(arg, stored));
      }
    };

  /** Keeps it in memory until the returned function is called. */
  const subscribe =
    (arg: Arg, peeked?: CachedPage<Value>[]): AppThunk<() => void> =>
    (dispatch, getState) => {
      dispatch(restore(arg, peeked));
      // Subscribing to an entry with no data would fetch it.
      return selectOffered(getState()) || selectPages(getState(), arg)
        ? dispatch(endpoint.initiate({name, arg})).unsubscribe
        : () => {};
    };

  /** A refresh shrinks a list to its first page, but not until the returned function is called. */
  const keepPages =
    (arg: Arg): AppThunk<() => void> =>
    dispatch => {
      const keys = dispatch(scrolledFarKeys).add(keyOf(arg));
      return () => keys.delete(keyOf(arg));
    };

  /** The earliest `askedAt` that a copy may have and still be fresh. */
  const freshFrom =
    (arg: Arg, canExpire: boolean): AppThunk<number> =>
    (_, getState, {sequence}) => {
      const pages = selectPages(getState(), arg);
      const hasExpired =
        canExpire &&
        isExpired(pages?.[0], {
          now: erpClock.now(),
          confirmedAt: selectConfirmedAt(getState(), topic),
          maxAgeMs,
        });
      return Math.max(
        sequence.start,
        selectStaleSince(getState(), topic),
        hasExpired ? askedAtOf(pages) + 1 : 0,
      );
    };

  /** Fetches until the copy is one that was asked for at the stamp or after it. */
  const fetchFrom =
    (
      arg: Arg,
      stamp: number,
      refetchCachedPages: boolean,
    ): AppThunk<Promise<Failure | undefined>> =>
    async (dispatch, getState, {lifetime}) => {
      const isDue = () =>
        selectOffered(getState()) &&
        askedAtOf(selectPages(getState(), arg)) < stamp;
      for (let fetches = 0; fetches < MAX_FETCHES && isDue(); fetches++) {
        const hasFailed =
          lifetime.aborted ||
          (
            await dispatch(
              endpoint.initiate(
                {name, arg},
                {subscribe: false, forceRefetch: true, refetchCachedPages},
              ),
            )
          ).isError;
        if (hasFailed) {
          const {error} = selectCacheEntry(getState(), keyOf(arg)) ?? {};
          return error ?? {kind: 'cancelled'};
        }
      }
      return undefined;
    };

  /** Fetches it if it is missing, stale or old. Resolves to the failure, if there is one. */
  const refetchIfStale =
    (
      arg: Arg,
      {byUser, force = byUser, olderThanMs = Infinity}: RefetchOptions = {},
    ): AppThunk<Promise<Failure | undefined>> =>
    async (dispatch, getState, {sequence}) => {
      dispatch(restore(arg));
      const pages = selectPages(getState(), arg);
      force ||= pages?.some(
        ({fetchedAt}) => erpClock.now() - fetchedAt > olderThanMs,
      );
      const isStale = askedAtOf(pages) < dispatch(freshFrom(arg, false));
      if (!force && !isStale) {
        await dispatch(changeCheck).latest;
      }
      const entry = selectCacheEntry(getState(), keyOf(arg));
      const isScrolledFar = dispatch(scrolledFarKeys).has(keyOf(arg));
      if (!byUser && entry && isRefreshPutOff(entry, isScrolledFar)) {
        return entry.error;
      }
      const stamp = force
        ? sequence.next()
        : dispatch(freshFrom(arg, !isScrolledFar));
      return dispatch(fetchFrom(arg, stamp, isScrolledFar));
    };

  const loadMore =
    (arg: Arg): AppThunk<Promise<void>> =>
    async (dispatch, getState) => {
      const entry = selectCacheEntry(getState(), keyOf(arg));
      if (entry?.status === 'pending' && !entry.direction) {
        await dispatch(cacheApi.util.getRunningQueryThunk('page', {name, arg}));
      }
      if (
        selectOffered(getState()) &&
        selectPages(getState(), arg)?.at(-1)?.nextCursor
      ) {
        await dispatch(
          endpoint.initiate(
            {name, arg},
            {subscribe: false, direction: 'forward'},
          ),
        );
      }
    };

  /** Takes a value from another call's reply as the cached one. */
  const put =
    (arg: Arg, value: Value): AppThunk =>
    (dispatch, _, {sequence}) =>
      dispatch(
        replace(arg, [
          {
            value,
            askedAt: sequence.next(),
            fetchedAt: erpClock.now(),
            unreadable: 0,
          },
        ]),
      );

  /** Rewrites each cached page, if there are any. */
  const patch =
    (arg: Arg, change: (value: Value, pageIndex: number) => Value): AppThunk =>
    dispatch => {
      const pages = dispatch(peek(arg));
      if (pages) {
        dispatch(
          replace(
            arg,
            pages.map((page, index) => ({
              ...page,
              value: change(page.value, index),
            })),
          ),
        );
      }
    };

  /** Every argument that has a cache entry. */
  const cachedArgs =
    (): AppThunk<Arg[]> =>
    (_, getState, {persistedCache}) =>
      [
        ...new Set([
          ...Object.keys(getState().cache.queries),
          ...persistedCache.keys(),
        ]),
      ]
        .filter(key => key.startsWith(`${name}/`))
        .map(key => JSON.parse(key.slice(name.length + 1)));

  /** Every page that is in memory, whatever its argument. The same array until one of them changes. */
  const selectAllPages = createSelector(
    (state: RootState) => state.cache.queries,
    queries =>
      Object.keys(queries).flatMap(
        key =>
          (key.startsWith(`${name}/`) &&
            (queries[key] as CacheEntry<Value>).data?.pages) ||
          [],
      ),
    shallowEqualResult,
  );

  return {
    selectAllPages,
    topic,
    keyOf,
    selectPages,
    selectOffered,
    peek,
    peekValue,
    subscribe,
    keepPages,
    refetchIfStale,
    loadMore,
    put,
    patch,
    cachedArgs,
  };
}

export type Resource<Value extends object, Arg> = ReturnType<
  typeof defineResource<Value, Arg>
>;
