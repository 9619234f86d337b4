import {remainingRetryAfter} from '../network/backoff';
import {perSession} from '../session/perSession';
import type {CacheEntry, CachedPage} from './cacheApi';

// Pages are fetched one after another, so a longer list waits until its reader is back near the top.
const MAX_PAGES_REFETCHED = 3;

/** The keys of lists that are scrolled far down. A refresh must keep their pages. */
export const scrolledFarKeys = perSession(() => new Set<string>());

/** The latest call that asked the server what has changed. It never rejects. */
export const changeCheck = perSession<{latest?: Promise<unknown>}>(() => ({}));

/** Whether a refresh that the user did not ask for has to wait. */
export function isRefreshPutOff(
  {data, error}: CacheEntry<unknown>,
  isScrolledFar: boolean,
) {
  // A failure is on show, so its retries go ahead however long the list is.
  return error
    ? remainingRetryAfter(error) > 0
    : isScrolledFar && (data?.pages.length ?? 0) > MAX_PAGES_REFETCHED;
}

export const askedAtOf = (pages: CachedPage<unknown>[] | undefined) =>
  pages?.[0]?.askedAt ?? 0;

/** A copy ages from when it was fetched, or when the server last said that it had not changed. */
export const isExpired = (
  page: CachedPage<unknown> | undefined,
  age: {now: number; confirmedAt: number; maxAgeMs: number},
) =>
  page !== undefined &&
  age.now - Math.max(page.fetchedAt, age.confirmedAt) >= age.maxAgeMs;
