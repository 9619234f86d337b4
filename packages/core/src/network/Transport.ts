import axios, {
  isAxiosError,
  type AxiosProgressEvent,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import {readBytes} from '../device/blobs';
import {ErpError, failureOf, type Failure} from './failure';
import {parseUrl, type PinnedOrigins} from './PinnedOrigins';
import {SILENCE_LIMIT_MS, watchRequest} from './watchRequest';
import {watchPinMismatch} from './watchPinMismatch';

/** Gives a usable access token. Told which one was rejected, it gives another. */
type AccessTokenSource = (rejected?: string) => Promise<string>;

declare module 'axios' {
  interface AxiosRequestConfig {
    accessToken?: AccessTokenSource;
    rejectedToken?: string;
    ensurePinned?(): Promise<void>;
  }
}

export interface Transfer {
  signal?: AbortSignal;
  /** May throw an `ErpError` to stop the transfer. */
  onProgress?(bytes: number, total: number | undefined): void;
}

export interface HttpRequest extends Transfer {
  url: string;
  method?: string;
  data?: unknown;
  headers?: AxiosRequestConfig['headers'];
  wantsBytes?: boolean;
  accessToken?: AccessTokenSource;
  /** Its pins are built into the app, so there is nowhere to renew them from. */
  toResolver?: boolean;
  /** Ends every call of one session. */
  lifetime?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  header(name: string): string | undefined;
  text(): string;
  /** Only for a call that wants bytes. */
  blob?: Blob;
}

const BEARER = 'Bearer ';
// Android stops JavaScript's timers in the background, where one silent call would hold up every later sync.
const PLATFORM_LIMIT_MS = SILENCE_LIMIT_MS + 5000;
// The platform's limit counts the whole call, so a file's has to allow for a slow connection.
const PLATFORM_FILE_LIMIT_MS = 15 * 60_000;
const MAX_REPLY_BYTES = 20_000_000;
const MAX_PROBLEM_BYTES = 65_536;
const REPLY_TOO_LARGE: Failure = {
  kind: 'replyTooLarge',
  limit: MAX_REPLY_BYTES,
};

// XHR would otherwise send cookies, and on Android keep a disk cache that outlives sign-out.
const http = axios.create({
  withCredentials: false,
  withXSRFToken: false,
  headers: {
    Accept: 'application/json, application/problem+json',
    'Cache-Control': 'no-store',
  },
  transformResponse: body => body,
  validateStatus: () => true,
});

http.interceptors.request.use(async config => {
  if (config.accessToken) {
    config.headers.Authorization =
      BEARER + (await config.accessToken(config.rejectedToken));
  }
  // Last of all, because the pins may have been replaced while the token was refreshed.
  await config.ensurePinned?.();
  return config;
});

http.interceptors.response.use(response => {
  const {config, status, request} = response;
  // XHR always follows redirects. The API has none, so whoever answered is not the ERP.
  if (
    request?.responseURL &&
    parseUrl(request.responseURL)?.origin !== parseUrl(config.url ?? '')?.origin
  ) {
    throw new ErpError({kind: 'offline'});
  }
  return status === 401 && config.accessToken && !config.rejectedToken
    ? http.request({
        ...config,
        rejectedToken: String(config.headers.Authorization).slice(
          BEARER.length,
        ),
      })
    : response;
});

// For text, Android reports no byte counts, so what has arrived is measured too.
const isOverLimit = ({loaded, total = 0, event}: AxiosProgressEvent) =>
  Math.max(loaded, total, event?.target?.responseText?.length ?? 0) >
  MAX_REPLY_BYTES;

async function toHttpResponse({
  status,
  headers,
  data,
}: AxiosResponse<Blob | string>): Promise<HttpResponse> {
  const head = {status, header: (name: string) => headers[name]?.toString()};
  if (typeof data === 'string') {
    return {...head, text: () => data};
  }
  // In place of a file there may be a problem, which is short.
  const text =
    status >= 400 ? String(await readBytes(data, 0, MAX_PROBLEM_BYTES)) : '';
  return {...head, text: () => text, blob: data};
}

/** The one door to the network: listed origins only, pinned, and never silent for over 30 seconds. */
export class Transport {
  constructor(
    private readonly pinnedOrigins: PinnedOrigins,
    /** Fetches the company's pins again. */
    private readonly renewPins: () => Promise<void>,
  ) {}

  async send(request: HttpRequest): Promise<HttpResponse> {
    const {version} = this.pinnedOrigins;
    try {
      return await this.attempt(request);
    } catch (error) {
      if (failureOf(error).kind === 'pinMismatch' && !request.toResolver) {
        await this.renewPins();
        // This renewal or another may have brought new pins since the call began.
        if (this.pinnedOrigins.version !== version) {
          return this.attempt(request);
        }
      }
      throw error;
    }
  }

  private async attempt({
    url: address,
    method,
    data,
    headers,
    accessToken,
    wantsBytes,
    toResolver,
    signal,
    lifetime,
    onProgress,
  }: HttpRequest) {
    const url = parseUrl(address);
    if (!url) {
      throw new ErpError({kind: 'untrusted'});
    }
    const watch = watchRequest([signal, lifetime]);
    const key = watchPinMismatch(url);
    const progress = ({loaded, total}: AxiosProgressEvent) => {
      watch.resetTimer();
      try {
        onProgress?.(loaded, total);
      } catch (error) {
        watch.stop(failureOf(error));
      }
    };
    let isWaitingForToken = false;
    try {
      const exchange = http.request<Blob | string>({
        method,
        data,
        headers,
        accessToken:
          accessToken &&
          (async rejected => {
            isWaitingForToken = true;
            const token = await accessToken(rejected);
            isWaitingForToken = false;
            return token;
          }),
        ensurePinned: () =>
          this.pinnedOrigins.ensurePinned(
            url,
            toResolver ? 'resolver' : 'company',
          ),
        // As it was checked. The platform may read the original differently.
        url: url.href,
        signal: watch.signal,
        // React Native would decode an ArrayBuffer from base64, in JavaScript.
        responseType: wantsBytes ? 'blob' : 'text',
        timeout: onProgress ? PLATFORM_FILE_LIMIT_MS : PLATFORM_LIMIT_MS,
        ...(!wantsBytes && {
          onDownloadProgress: event =>
            isOverLimit(event) && watch.stop(REPLY_TOO_LARGE),
        }),
        ...(onProgress && {
          [wantsBytes ? 'onDownloadProgress' : 'onUploadProgress']: progress,
        }),
      });
      // Axios heeds no signal while an interceptor waits, as it does for a refresh.
      return await toHttpResponse(
        await Promise.race([watch.stopped, exchange]),
      );
    } catch (error) {
      // Unlike a call that was cut off on its way, this one is known not to have been accepted.
      if (isWaitingForToken && lifetime?.aborted) {
        throw new ErpError({kind: 'signedOut'});
      }
      throw isAxiosError(error)
        ? new ErpError({
            kind: (await key.wasWrong()) ? 'pinMismatch' : 'offline',
          })
        : error;
    } finally {
      watch.end();
      key.end();
    }
  }
}
