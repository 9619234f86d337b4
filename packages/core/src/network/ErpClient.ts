import {
  ACCEPT_KINDS_HEADER,
  OPT_IN_KINDS,
  routes,
  type Feature,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@companion/contract';
import {files} from '../device/files';
import type {ClockReading} from '../time/erpClock';
import {ErpError, failureOf, type Block} from './failure';
import {
  expectSuccess,
  readNoReply,
  readReply,
  timeOf,
  type WithUnreadable,
} from './readReply';
import {routeUrl, type RouteParts} from './routeUrl';
import type {HttpResponse, HttpRequest, Transfer, Transport} from './Transport';

export interface SessionOptions extends Pick<HttpRequest, 'lifetime'> {
  offers?(feature: Feature): boolean;
  onErpTime?(reading: ClockReading): void;
  onBlocked?(block: Block): void;
}

interface Connection extends SessionOptions, Pick<HttpRequest, 'accessToken'> {
  transport: Transport;
  baseUrl(): string;
}

/** Calls one company's ERP as one employee. Every failure is an `ErpError`. */
export class ErpClient {
  constructor(private readonly connection: Connection) {}

  async call<R extends Route>(
    route: R,
    input: RouteInput<R>,
    {signal}: Transfer = {},
  ) {
    if (route.feature && this.connection.offers?.(route.feature) === false) {
      throw new ErpError({kind: 'notOffered'});
    }
    const parts = input as RouteParts;
    const url = routeUrl(this.connection.baseUrl(), route, parts);
    return this.exchange(
      {
        url,
        method: route.method,
        headers: {
          [ACCEPT_KINDS_HEADER]: OPT_IN_KINDS.join(', '),
          ...(parts.body !== undefined && {'Content-Type': 'application/json'}),
        },
        // Handed an object, axios would drop an eForm's answer whose key is "constructor".
        data: JSON.stringify(parts.body),
        signal,
      },
      reply => this.read(route, url, reply),
    ) as Promise<WithUnreadable<RouteReply<R>>>;
  }

  /** Sends a stored file under an id of our own, so that sending it again is harmless. */
  async upload(
    file: {id: string; path: string; name: string; type: string},
    transfer: Transfer = {},
  ) {
    const route = routes.uploadFile;
    return this.exchange(
      {
        url: routeUrl(this.connection.baseUrl(), route, {
          params: {id: file.id},
        }),
        method: route.method,
        data: await files.toForm(route.filePart, file),
        // Only the platform knows the multipart boundary.
        headers: {'Content-Type': null},
        // Listening to progress is what lets a slow upload outlast the 30 seconds.
        onProgress: () => {},
        ...transfer,
      },
      reply => readReply(reply, route.reply),
    );
  }

  download(url: string, type: string, transfer: Required<Transfer>) {
    return this.exchange(
      {
        url,
        wantsBytes: true,
        headers: {Accept: `${type}, application/problem+json`},
        ...transfer,
      },
      reply => {
        expectSuccess(reply);
        const {blob = new Blob(), header} = reply;
        // Not progress's total: on Android that is the gzipped size, which for a photo can be the greater.
        if (
          !header('content-encoding') &&
          blob.size < Number(header('content-length'))
        ) {
          throw new ErpError({kind: 'malformed'});
        }
        return blob;
      },
    );
  }

  private read(route: Route, url: string, reply: HttpResponse) {
    if (!route.reply) {
      return readNoReply(reply);
    }
    const value = readReply(reply, route.reply);
    // Only now is it certain that the ERP answered, and not a portal with a clock of its own.
    this.connection.onErpTime?.({time: timeOf(reply), url});
    return value;
  }

  private async exchange<Value>(
    request: HttpRequest,
    read: (reply: HttpResponse) => Value,
  ) {
    const {transport, accessToken, lifetime, onBlocked} = this.connection;
    try {
      return read(await transport.send({...request, accessToken, lifetime}));
    } catch (error) {
      const {kind} = failureOf(error);
      if (kind === 'mobileDisabled' || kind === 'accountInactive') {
        onBlocked?.(kind);
      }
      throw error;
    }
  }
}
