import type {Failure} from './failure';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 60_000;

/** How long to wait after this many failures in a row. Jitter keeps a company's phones from retrying together. */
export function retryDelay(failures: number, failure: Failure) {
  const delay = Math.min(
    FIRST_DELAY_MS * 2 ** (failures - 1),
    LONGEST_DELAY_MS,
  );
  const asked = failure.kind === 'busy' ? (failure.retryAfterMs ?? 0) : 0;
  return Math.max(asked, delay * (1 + Math.random() / 4));
}
