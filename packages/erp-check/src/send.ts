import {MAX_PDF_BYTES} from '@companion/contract';
import axios from 'axios';
import {pinnedAgent} from './pins';
import {demand, reasonOf} from './verdict';

const TIME_LIMIT_SECONDS = 30;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export const isSafeAddress = ({protocol, hostname}: URL) =>
  protocol === 'https:' ||
  (protocol === 'http:' && LOOPBACK.includes(hostname));

export interface Call {
  method?: string;
  body?: unknown;
  token?: string;
  pins?: readonly string[];
  ca?: string;
}

export interface Reply {
  /** Such as "GET /me", to begin a reason with. */
  call: string;
  status: number;
  type: string;
  date: string;
  bytes: Buffer;
}

/** One call under the app's conditions: TLS, pins, a time limit, and no redirect followed. */
export async function send(
  url: URL,
  {method = 'GET', body, token, pins, ca}: Call,
): Promise<Reply> {
  const call = `${method} ${url.pathname}${url.search}`;
  demand(isSafeAddress(url), `${url.origin} is not HTTPS, so was not called`);

  const signal = AbortSignal.timeout(TIME_LIMIT_SECONDS * 1000);
  const {status, headers, data} = await axios<Buffer>(url.href, {
    method,
    data: body,
    headers: {
      Authorization: token && `Bearer ${token}`,
      // axios would label an empty POST as a form.
      ...(body === undefined && {'Content-Type': false}),
    },
    httpsAgent: pinnedAgent(pins, ca),
    proxy: false,
    maxRedirects: 0,
    maxContentLength: MAX_PDF_BYTES,
    responseType: 'arraybuffer',
    validateStatus: null,
    signal,
  }).catch(error => {
    const cause = signal.aborted
      ? `no answer in ${TIME_LIMIT_SECONDS} seconds`
      : reasonOf(error);
    throw new Error(`${call} to ${url.origin} failed: ${cause}`);
  });
  return {
    call,
    status,
    type: String(headers['content-type'] ?? 'no content type'),
    date: String(headers.date ?? ''),
    bytes: data,
  };
}
