import ipaddr from 'ipaddr.js';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {Gateway} from '../Gateway';

const WINDOW_SECONDS = 15 * 60;

export class TooManyAttempts extends Error {
  constructor(readonly seconds: number) {
    super();
  }

  get advice() {
    const minutes = Math.ceil(this.seconds / 60);
    return `Try again in ${minutes === 1 ? 'a minute' : `${minutes} minutes`}.`;
  }
}

/** A counter for each key, which all processes share. */
export const createLimiter = (
  {pool}: Gateway,
  keyPrefix: string,
  points: number,
) =>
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

/** Counts one more, or throws `TooManyAttempts`. A refusal is not counted, or a rush would outlast itself. */
export async function count(limiter: RateLimiterPostgres, key: string) {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      await limiter.reward(key);
      throw new TooManyAttempts(Math.ceil(error.msBeforeNext / 1000));
    }
    throw error;
  }
}

/** On IPv6 one connection has a whole /64 to choose from. What a proxy forwards may be no address at all. */
export function networkOf(address: string) {
  if (!ipaddr.isValid(address)) {
    return address;
  }
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? `${ipaddr.IPv6.networkAddressFromCIDR(`${parsed}/64`)}/64`
    : String(parsed);
}
