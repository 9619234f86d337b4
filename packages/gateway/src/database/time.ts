import {sql} from 'kysely';

// The database's clock is the one that all processes share.
export const now = sql<Date>`now()`;

export const fromNow = (seconds: number) =>
  sql<Date>`now() + make_interval(secs => ${seconds})`;

export const ago = (seconds: number) => fromNow(-seconds);

export const HOUR = 3600;
export const DAY = 24 * HOUR;
