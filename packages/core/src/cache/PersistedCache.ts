import {lenient} from '@companion/contract';
import type {Middleware} from '@reduxjs/toolkit';
import * as z from 'zod';
import type {KeyValueStore} from '../device/types';
import type {Sequence} from '../session/Sequence';
import {readStored, tryToStore} from '../storage/json';
import {
  cacheKeyOf,
  cacheApi,
  loaders,
  selectCacheEntry,
  type CachedPage,
} from './cacheApi';

const INDEX = 'index';
const MAX_ENTRIES = 300;
const MAX_PAGES = 2;

const indexSchema = z.array(z.string());

// Modules keep keys of their own in the same store, which are not this cache's to evict.
const isResourceKey = (key: string) => loaders.has(key.split('/')[0] ?? '');

export const storedPagesSchema = <Value>(value: z.ZodType<Value>) =>
  z
    .array(
      z.object({
        // As it was read from the ERP, so that unknown statuses and kinds survive.
        value: lenient(value),
        askedAt: z.number(),
        fetchedAt: z.number(),
        unreadable: z.int(),
        nextCursor: z.string().optional(),
      }),
    )
    .min(1) as z.ZodType<CachedPage<Value>[]>;

/** The ERP's data between runs: one entry per resource, read only when wanted, oldest out first. */
export class PersistedCache {
  private order?: Set<string>;
  private readonly writtenThisRun = new Set<string>();

  constructor(
    private readonly store: KeyValueStore,
    private readonly sequence: Sequence,
  ) {}

  /** A damaged entry reads as missing, and is replaced by the fetch that follows. */
  read<Value>(key: string, schema: z.ZodType<CachedPage<Value>[]>) {
    const pages = readStored(this.store, key, schema);
    return this.writtenThisRun.has(key)
      ? pages
      : pages?.map(page => ({
          ...page,
          askedAt: this.sequence.restore(page.askedAt),
        }));
  }

  /** On a full disk the older entry stays. */
  write(key: string, pages: CachedPage<unknown>[]) {
    const order = this.keys();
    if (!tryToStore(this.store, key, pages.slice(0, MAX_PAGES))) {
      return;
    }
    order.delete(key);
    order.add(key);
    this.writtenThisRun.add(key);
    for (const oldest of [...order].slice(0, -MAX_ENTRIES)) {
      order.delete(oldest);
      tryToStore(this.store, oldest, undefined);
    }
    tryToStore(this.store, INDEX, [...order]);
  }

  /** Makes room for unsent work. What is in memory stays on show. */
  clear() {
    this.store.clear();
    this.order = new Set();
  }

  keys() {
    return (this.order ??= new Set(
      readStored(this.store, INDEX, indexSchema) ??
        this.store.keys().filter(isResourceKey),
    ));
  }
}

/** Resources that are not worth keeping between runs. */
export const memoryOnlyResources = new Set<string>();

/** Stores each reply as it lands, before anything can act on it. */
export const persistCacheMiddleware =
  (persistedCache: PersistedCache): Middleware =>
  ({getState}) =>
  next =>
  action => {
    const result = next(action);
    if (cacheApi.endpoints.page.matchFulfilled(action)) {
      const {originalArgs} = action.meta.arg;
      const key = cacheKeyOf(originalArgs);
      const pages = selectCacheEntry(getState(), key)?.data?.pages;
      const isPastPersistedPages =
        'direction' in action.meta.arg &&
        action.meta.arg.direction &&
        (pages?.length ?? 0) > MAX_PAGES;
      if (
        pages &&
        !isPastPersistedPages &&
        !memoryOnlyResources.has(originalArgs.name)
      ) {
        persistedCache.write(key, pages);
      }
    }
    return result;
  };
