import {lenient, problemSchema, REASONS} from '@companion/contract';
import type * as z from 'zod';
import {parseJson} from '../storage/json';
import {erpClock} from '../time/erpClock';
import {LONGEST_RETRY_AFTER_MS} from './backoff';
import {ErpError, type Failure} from './failure';
import type {HttpResponse} from './Transport';

const NETWORK_LOGIN_REQUIRED = 511;

// A problem's `item` or `request` is a bonus. A broken one must not hide the reason.
const lenientProblem = problemSchema.extend({
  status: lenient(problemSchema.shape.status),
  item: lenient(problemSchema.shape.item).catch(undefined),
  request: lenient(problemSchema.shape.request).catch(undefined),
});

function retryAt(header = '') {
  const wait = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - erpClock.now();
  return wait > 0
    ? Date.now() + Math.min(wait, LONGEST_RETRY_AFTER_MS)
    : undefined;
}

/** The one place that decides whether a reply is the ERP's own answer: a 4xx with a problem body. */
function failureIn({status, header, text}: HttpResponse): Failure {
  if (status < 400 || status === NETWORK_LOGIN_REQUIRED) {
    return {kind: 'offline'};
  }
  const problem =
    status < 500 ? lenientProblem.safeParse(parseJson(text())).data : undefined;
  if (status >= 500 || status === 429 || status === 408) {
    return {kind: 'busy', retryAt: retryAt(header('retry-after')), problem};
  }
  if (status === 401) {
    return {kind: 'unauthorized', problem};
  }
  if (!problem) {
    return {kind: 'httpError', status};
  }
  const {reason} = problem;
  return status === 403 &&
    (reason === REASONS.mobileDisabled || reason === REASONS.accountInactive)
    ? {kind: reason}
    : {kind: 'refused', status, problem};
}

/** The time now by the server's clock, or NaN if it gave none. */
export const timeOf = ({header}: HttpResponse) =>
  Date.parse(header('date') ?? '') + (Number(header('age')) || 0) * 1000;

export function expectSuccess(reply: HttpResponse) {
  if (reply.status < 200 || reply.status > 299) {
    throw new ErpError(failureIn(reply));
  }
}

/** For a call that returns nothing. A page in its place is a captive portal's. */
export function readNoReply(reply: HttpResponse) {
  expectSuccess(reply);
  if (reply.header('content-type')?.includes('html') && reply.text()) {
    throw new ErpError({kind: 'offline'});
  }
}

/** How many rows of a list were left out because they broke their schema. */
export type WithUnreadable<Value> = Value & {unreadable?: number};

export function readReply<Value>(
  reply: HttpResponse,
  strictSchema: z.ZodType<Value>,
): Value {
  expectSuccess(reply);
  const text = reply.text();
  const json = parseJson(text);
  if (json === undefined) {
    // Text that is not JSON is a captive portal's page, or half a reply.
    throw new ErpError({kind: text.trim() ? 'offline' : 'malformed'});
  }
  const schema = lenient(strictSchema);
  const whole = schema.safeParse(json);
  if (whole.success) {
    return whole.data;
  }

  const brokenRows = new Set(
    whole.error.issues.map(({path}) =>
      path[0] === 'items' ? path[1] : undefined,
    ),
  );
  if (brokenRows.has(undefined)) {
    throw new ErpError({kind: 'malformed'});
  }
  const list = json as {items: unknown[]};
  const items = list.items.filter((_, index) => !brokenRows.has(index));
  return {...schema.parse({...list, items}), unreadable: brokenRows.size};
}
