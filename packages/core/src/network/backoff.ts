import type {Failure} from './failure';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 60_000;
export const LONGEST_RETRY_AFTER_MS = 3_600_000;

/** What is left of a failure's `Retry-After`. By the clock, because Android stops timers in the background. */
export function remainingRetryAfter(failure?: Failure) {
  const left =
    ((failure?.kind === 'busy' && failure.retryAt) || 0) - Date.now();
  // More than any reply can ask for means that the clock has been set back.
  return left > 0 && left <= LONGEST_RETRY_AFTER_MS ? left : 0;
}

/** How long to wait after this many failures in a row. Jitter keeps a company's phones from retrying together. */
export function retryDelay(failures: number, failure: Failure) {
  const delay = Math.min(
    FIRST_DELAY_MS * 2 ** (failures - 1),
    LONGEST_DELAY_MS,
  );
  return Math.max(
    remainingRetryAfter(failure),
    delay * (1 + Math.random() / 4),
  );
}
