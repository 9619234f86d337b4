import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {foldForSearch} from '@companion/contract';
import {WrongCredentials} from '../adapters/errors';
import type {Gateway} from '../Gateway';
import {createLockoutWait} from './lockout';

const WINDOW_SECONDS = 15 * 60;
/** On one visit to the page, and for one login from one address. */
const WRONG_PER_PERSON = 5;
/** More than one person can use up, and less than makes an ERP lock out an address, which may be the gateway's. */
const WRONG_PER_LOGIN = 9;
/** High, because a whole office can share one address. */
const WRONG_PER_ADDRESS = 100;

export class TooManyAttempts extends Error {
  constructor(readonly seconds: number) {
    super();
  }
}

export function createAttemptLimits({pool, keys, background}: Gateway) {
  const limiter = (keyPrefix: string, points: number) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'login_attempts',
      tableCreated: true,
      clearExpiredByTimeout: false,
      duration: WINDOW_SECONDS,
      keyPrefix,
      points,
    });
  const people = limiter('person', WRONG_PER_PERSON);
  const logins = limiter('login', WRONG_PER_LOGIN);
  const addresses = limiter('address', WRONG_PER_ADDRESS);
  const waitOutLockout = createLockoutWait(
    limiter('lockout', 1),
    background.stopping,
  );

  /** An attempt is counted before it is made, so that many at once cannot slip through. */
  async function counted<Result>(
    limit: RateLimiterPostgres,
    key: string,
    attempt: () => Promise<Result>,
  ) {
    await limit.consume(key).catch(error => {
      throw error instanceof RateLimiterRes
        ? new TooManyAttempts(Math.ceil(error.msBeforeNext / 1000))
        : error;
    });
    let wasWrong = false;
    try {
      return await attempt();
    } catch (error) {
      wasWrong = error instanceof WrongCredentials;
      throw error;
    } finally {
      if (!wasWrong) {
        await limit.reward(key);
      }
    }
  }

  return {
    byAddress: <Result>(address: string, attempt: () => Promise<Result>) =>
      counted(addresses, address, attempt),
    /** Called inside `byAddress`, which has counted this attempt. */
    async byLogin<Result>(
      login: string,
      {uid, address}: {uid: string; address: string},
      attempt: () => Promise<Result>,
    ) {
      // Hashed, because people type passwords into the login field.
      const key = keys.hash(foldForSearch(login));
      const fromAddress = await addresses.get(address);
      const hasPriority = (fromAddress?.consumedPoints ?? 0) <= 1;
      return counted(people, keys.hash(uid), () =>
        counted(people, `${key} ${address}`, () =>
          counted(logins, key, () => waitOutLockout(hasPriority, attempt)),
        ),
      );
    },
  };
}
