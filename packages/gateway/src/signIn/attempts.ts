import type {RateLimiterPostgres} from 'rate-limiter-flexible';
import {foldForSearch} from '@companion/contract';
import {WrongCredentials} from '../adapters/errors';
import type {Gateway} from '../Gateway';
import {count, createLimiter, networkOf} from './limiter';
import {createLockoutWait} from './lockout';

/** On one visit to the page, and for one login from one address. */
const WRONG_PER_PERSON = 5;
/** More than one person can use up, and less than makes an ERP lock out an address, which may be the gateway's. */
const WRONG_PER_LOGIN = 9;
/** High, because a whole office can share one address. */
const WRONG_PER_ADDRESS = 100;

export function createAttemptLimits(gateway: Gateway) {
  const {keys, background} = gateway;
  const people = createLimiter(gateway, 'person', WRONG_PER_PERSON);
  const logins = createLimiter(gateway, 'login', WRONG_PER_LOGIN);
  const addresses = createLimiter(gateway, 'address', WRONG_PER_ADDRESS);
  const waitOutLockout = createLockoutWait(
    createLimiter(gateway, 'lockout', 1),
    background.stopping,
  );

  /** An attempt is counted before it is made, so that many at once cannot slip through. */
  async function counted<Result>(
    limit: RateLimiterPostgres,
    key: string,
    attempt: () => Promise<Result>,
  ) {
    await count(limit, key);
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
      counted(addresses, networkOf(address), attempt),
    /** Called inside `byAddress`, which has counted this attempt. */
    async byLogin<Result>(
      login: string,
      {uid, address}: {uid: string; address: string},
      attempt: () => Promise<Result>,
    ) {
      // Hashed, because people type passwords into the login field.
      const key = keys.hash(foldForSearch(login));
      const network = networkOf(address);
      const fromAddress = await addresses.get(network);
      const hasPriority = (fromAddress?.consumedPoints ?? 0) <= 1;
      return counted(people, keys.hash(uid), () =>
        counted(people, `${key} ${network}`, () =>
          counted(logins, key, () => waitOutLockout(hasPriority, attempt)),
        ),
      );
    },
  };
}
