import {setTimeout as sleep} from 'node:timers/promises';
import type {RateLimiterPostgres} from 'rate-limiter-flexible';
import {LockedOut} from '../adapters/errors';

/** Browsers and proxies give up on a page after a minute. */
const WAIT_MS = 50_000;
const RETRY_MS = 2000;
/** Long enough to type the password again, if the lockout outlasts the wait. */
const PRIORITY_SECONDS = 60;
const PRIORITY = 'priority';

/**
 * An ERP that sees one address for everyone locks them all out, and again at each wrong password until one is right.
 * So an attempt waits for the lockout to end, and those with priority go first: the others could renew it for ever.
 */
export const createLockoutWait =
  (flags: RateLimiterPostgres, stopping: AbortSignal) =>
  async <Result>(hasPriority: boolean, attempt: () => Promise<Result>) => {
    const deadline = Date.now() + WAIT_MS;
    do {
      try {
        if (hasPriority || !(await flags.get(PRIORITY))) {
          const result = await attempt();
          await flags.delete(PRIORITY);
          return result;
        }
      } catch (error) {
        if (!(error instanceof LockedOut)) {
          throw error;
        }
        if (hasPriority) {
          await flags.block(PRIORITY, PRIORITY_SECONDS);
        }
      }
      await sleep(RETRY_MS);
    } while (Date.now() < deadline && !stopping.aborted);
    throw new LockedOut();
  };
