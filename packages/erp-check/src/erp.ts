import {
  type Company,
  companyRoute,
  type Employee,
  type Feature,
  fillPath,
  hasFeature,
  type Route,
  type RouteReply,
} from '@companion/contract';
import type * as z from 'zod';
import {bodyOf} from './replies';
import {type Call, send} from './send';
import {demand, skip} from './verdict';

/** The records that the check may change. Without any, it sends nothing but GET. */
interface TestRecords {
  /** A pending item, which it approves. */
  approvalId?: string;
  /** An approved or rejected request, which it tries to withdraw. */
  decidedRequestId?: string;
  /** It may upload a file, register a device, and file and withdraw expense claims. */
  mayCreate?: boolean;
}

export interface Target {
  resolverUrl: string;
  resolverPins?: string[];
  code: string;
  token?: string;
  /** Trusted in place of the usual authorities. */
  ca?: string;
  testRecords?: TestRecords;
}

export interface Input extends Pick<Call, 'body' | 'token'> {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
}

function addressOf(base: string, route: Route, {params, query = {}}: Input) {
  const url = new URL(base.replace(/\/+$/, '') + fillPath(route, params));
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) {
      url.searchParams.set(name, String(value));
    }
  }
  return url;
}

export const lookUp = (target: Target, code: string) =>
  send(addressOf(target.resolverUrl, companyRoute, {params: {code}}), {
    pins: target.resolverPins,
    ca: target.ca,
  });

export const listing = (company: Company, url: URL) =>
  company.origins.find(({origin}) => new URL(origin).origin === url.origin);

/** A company's servers. Nothing is sent to an origin that its record does not list. */
export class Erp {
  profile: Pick<Employee, 'features'> = {};

  constructor(
    readonly target: Target,
    readonly company: Company,
  ) {}

  offers(feature: Feature | undefined) {
    return !feature || hasFeature(this.profile, feature);
  }

  skipUnlessOffered(feature: Feature | undefined) {
    if (!this.offers(feature)) {
      skip(`the server does not offer ${feature}`);
    }
  }

  async fetch(url: URL, call: Call = {}) {
    const listed = listing(this.company, url);
    demand(listed, `${url.origin} is not in origins, so was not called`);
    const {token, ca} = this.target;
    return send(url, {token, ...call, pins: listed.pins, ca});
  }

  call(route: Route, input: Input = {}) {
    this.skipUnlessOffered(route.feature);
    return this.fetch(addressOf(this.company.apiBaseUrl, route, input), {
      ...input,
      method: route.method,
    });
  }

  /** A call that must succeed, and answer in its route's shape. */
  async ask<R extends Route & {reply: z.ZodType}>(route: R, input?: Input) {
    return bodyOf(await this.call(route, input), route.reply) as RouteReply<R>;
  }
}

/** Each rule by name. It returns what it saw, or throws what was wrong. */
export type Rules = Record<string, (erp: Erp) => Promise<string>>;
