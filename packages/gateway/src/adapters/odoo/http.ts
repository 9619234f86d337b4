import {ErpRefusal, SessionEnded, ErpUnavailable} from '../errors';

export interface OdooServer {
  url: string;
  database: string;
}

const TIMEOUT_MS = 60_000;

export interface OdooReply {
  status: number;
  headers: Headers;
  body: Buffer;
  /** Set when Odoo starts or rotates a session. */
  sessionId?: string;
}

/** One whole exchange. No answer, or a proxy's word that there is none, is `ErpUnavailable`. */
export async function send(
  server: OdooServer,
  path: string,
  request: RequestInit,
): Promise<OdooReply> {
  try {
    const reply = await fetch(server.url + path, {
      ...request,
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const cookies = reply.headers.getSetCookie().join('\n');
    return {
      status: reply.status,
      headers: reply.headers,
      body: Buffer.from(await reply.arrayBuffer()),
      sessionId: /^session_id=([^;]+)/m.exec(cookies)?.[1],
    };
  } catch (cause) {
    throw new ErpUnavailable('Odoo did not answer.', {cause});
  }
}

export const postJson = (
  server: OdooServer,
  path: string,
  body: unknown,
  headers: Record<string, string>,
  replacer?: (key: string, value: unknown) => unknown,
) =>
  send(server, path, {
    method: 'POST',
    headers: {...headers, 'Content-Type': 'application/json'},
    body: JSON.stringify(body, replacer),
  });

export const sessionCookie = (sessionId: string) => ({
  Cookie: `session_id=${sessionId}`,
});

/** An exception that Odoo did not mean for a user. Its text may quote a document, so it is dropped. */
export class OdooException extends Error {
  constructor(readonly type: string) {
    super(`Odoo raised ${type}.`);
  }
}

export class AccessError extends ErpRefusal {}
export class MissingError extends ErpRefusal {}

const ERRORS: Record<string, new (message: string) => Error> = {
  SessionExpiredException: SessionEnded,
  Unauthorized: SessionEnded,
  AccessDenied: SessionEnded,
  AccessError,
  MissingError,
  UserError: ErpRefusal,
  ValidationError: ErpRefusal,
  RedirectWarning: ErpRefusal,
};

/** For a `catch`: what the user may not read counts as none. */
export function noneIfForbidden(error: unknown) {
  if (error instanceof AccessError) {
    return [];
  }
  throw error;
}

interface Exception {
  name: string;
  message: string;
}

function toError({name, message}: Exception) {
  const type = name.slice(name.lastIndexOf('.') + 1);
  const Known = ERRORS[type];
  if (Known) {
    return new Known(message);
  }
  return name.startsWith('psycopg2.')
    ? new ErpUnavailable('Odoo cannot use its database.')
    : new OdooException(type);
}

function parseJson({status, headers, body}: OdooReply) {
  if (!headers.get('Content-Type')?.includes('json')) {
    throw new ErpUnavailable(`Odoo answered ${status} with no data.`);
  }
  return JSON.parse(body.toString());
}

/** The result of a JSON-RPC route, whose errors come with HTTP 200. */
export function rpcResult<Result>(reply: OdooReply): Result {
  const {result, error} = parseJson(reply);
  if (error) {
    throw toError(error.data);
  }
  if (reply.status !== 200) {
    throw new ErpUnavailable(`Odoo answered ${reply.status}.`);
  }
  return result;
}

/** The result of a route under `/json/2`. */
export function json2Result<Result>(reply: OdooReply): Result {
  const body = parseJson(reply);
  if (reply.status === 200) {
    return body;
  }
  throw body?.name
    ? toError(body)
    : new ErpUnavailable(`Odoo answered ${reply.status}.`);
}
