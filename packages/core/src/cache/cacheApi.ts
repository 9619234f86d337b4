import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query';
import type {ErpClient} from '../network/ErpClient';
import {failureOf, type Failure} from '../network/failure';
import type {Sequence} from '../session/Sequence';
import {erpClock} from '../time/erpClock';

const KEEP_UNUSED_SECONDS = 300;

/** One reply from the ERP: a whole resource, or one page of a list. */
export interface CachedPage<Value> {
  value: Value;
  /** When it was asked for, as a `Sequence` stamp. It reflects all that happened before then. */
  askedAt: number;
  /** By the ERP's clock. */
  fetchedAt: number;
  /** Rows that were left out because they broke their schema. */
  unreadable: number;
  nextCursor?: string;
}

export interface CacheKey {
  name: string;
  arg: unknown;
}

type Loader = (
  client: ErpClient,
  arg: never,
  cursor?: string,
) => Promise<object>;
export const loaders = new Map<string, Loader>();

export const cacheKeyOf = ({name, arg}: CacheKey) =>
  `${name}/${JSON.stringify(arg ?? null)}`;

// One endpoint serves every resource: one that is not paged is a list of one page.
export const cacheApi = createApi({
  reducerPath: 'cache',
  baseQuery: fakeBaseQuery<Failure>(),
  keepUnusedDataFor: KEEP_UNUSED_SECONDS,
  endpoints: build => ({
    page: build.infiniteQuery<CachedPage<unknown>, CacheKey, string | null>({
      serializeQueryArgs: ({queryArgs}) => cacheKeyOf(queryArgs),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: last => last.nextCursor,
      },
      async queryFn({queryArg: {name, arg}, pageParam}, {extra}) {
        const {client, sequence} = extra as {
          client: ErpClient;
          sequence: Sequence;
        };
        const askedAt = sequence.next();
        try {
          const value = await loaders.get(name)?.(
            client,
            arg as never,
            pageParam ?? undefined,
          );
          const {unreadable = 0, nextCursor} = value as {
            unreadable?: number;
            nextCursor?: string | null;
          };
          return {
            data: {
              value,
              askedAt,
              fetchedAt: erpClock.now(),
              unreadable,
              nextCursor: nextCursor ?? undefined,
            },
          };
        } catch (error) {
          return {error: failureOf(error)};
        }
      },
    }),
  }),
});

export interface CacheEntry<Value> {
  originalArgs?: CacheKey;
  status: string;
  direction?: 'forward' | 'backward';
  data?: {pages: CachedPage<Value>[]};
  error?: Failure;
}

type CacheState = {cache: ReturnType<typeof cacheApi.reducer>};

export const selectHasFailures = ({cache}: CacheState) =>
  Object.values(cache.queries).some(entry => entry?.error);

export const selectCacheEntry = <Value>(state: CacheState, cacheKey: string) =>
  state.cache.queries[cacheKey] as CacheEntry<Value> | undefined;
