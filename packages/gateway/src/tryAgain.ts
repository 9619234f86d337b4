import {Refusal} from '@companion/server';

/** A 503, after which the app sends the same call again. */
export const tryAgainIn = (seconds: number, reason: string, detail: string) =>
  Object.assign(new Refusal(503, reason, detail), {retryAfter: seconds});

export const ERP_RETRY_SECONDS = 10;
