import {companyRoute} from '@companion/contract';
import {failureOf} from '../network/failure';
import {readReply} from '../network/readReply';
import {routeUrl} from '../network/routeUrl';
import type {Transport} from '../network/Transport';
import {parseUrl} from '../network/PinnedOrigins';

/** What the resolver knows a company by: its code in upper case, or its server's host in lower case. */
export function lookupKey(typed: string) {
  const text = typed
    .normalize('NFKC')
    .replace(/[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '');
  if (!/[.:/]/.test(text)) {
    return text.toUpperCase() || undefined;
  }
  const host = parseUrl(
    /^https?:\/\//i.test(text) ? text : `https://${text}`,
  )?.host.replace(/\.+$/, '');
  return host || undefined;
}

/** Undefined if the resolver knows no such company. */
export async function fetchCompany(
  transport: Transport,
  resolverUrl: string,
  code: string,
) {
  try {
    return readReply(
      await transport.send({
        url: routeUrl(resolverUrl, companyRoute, {params: {code}}),
        toResolver: true,
      }),
      companyRoute.reply,
    );
  } catch (error) {
    const failure = failureOf(error);
    if ('status' in failure && failure.status === 404) {
      return undefined;
    }
    throw error;
  }
}
