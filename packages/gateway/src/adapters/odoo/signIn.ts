import {
  LockedOut,
  SessionEnded,
  ErpUnavailable,
  WrongCredentials,
} from '../errors';
import {
  type OdooServer,
  postJson,
  rpcResult,
  send,
  sessionCookie,
} from './http';

const LOCKED_OUT = 'Too many login failures';
const CODES_USED_UP = 'You reached the limit of code verifications';

/** In proxy mode Odoo counts failed logins by this address, and otherwise by the gateway's. */
const forwardedFor = (server: OdooServer, address: string) => ({
  'X-Forwarded-For': address,
  'X-Forwarded-Host': new URL(server.url).host,
});

/** Gives a session, which with `needsCode` is good only for `sendCode`. */
export async function sendPassword(
  server: OdooServer,
  login: string,
  password: string,
  address: string,
) {
  const reply = await postJson(
    server,
    '/web/session/authenticate',
    {params: {db: server.database, login, password}},
    {...forwardedFor(server, address), 'Accept-Language': 'en-US'},
  );
  try {
    const {uid} = rpcResult<{uid: number | null}>(reply);
    if (!reply.sessionId) {
      throw new ErpUnavailable('Odoo started no session.');
    }
    return {sessionId: reply.sessionId, needsCode: !uid};
  } catch (error) {
    if (error instanceof SessionEnded) {
      throw error.message.startsWith(LOCKED_OUT)
        ? new LockedOut()
        : new WrongCredentials();
    }
    throw error;
  }
}

/** Fills in Odoo's two-factor page, which has no other interface, and gives the full session. */
export async function sendCode(
  server: OdooServer,
  sessionId: string,
  code: string,
  address: string,
) {
  const headers = {
    ...forwardedFor(server, address),
    ...sessionCookie(sessionId),
    'Accept-Language': 'en-US',
  };
  const page = await send(server, '/web/login/totp', {headers});
  const token = /name="csrf_token" value="([^"]+)"/.exec(
    page.body.toString(),
  )?.[1];
  if (!token) {
    throw new SessionEnded('The login has expired.');
  }
  const reply = await send(server, '/web/login/totp', {
    method: 'POST',
    headers,
    body: new URLSearchParams({csrf_token: token, totp_token: code}),
  });
  if (reply.status === 303 && reply.sessionId) {
    return reply.sessionId;
  }
  if (reply.body.includes(LOCKED_OUT)) {
    throw new LockedOut();
  }
  // Odoo counts this as a failed login too, whatever the code was.
  throw reply.body.includes(CODES_USED_UP)
    ? new WrongCredentials(
        'Odoo takes no more codes for your account for now. Try again in an hour.',
      )
    : new WrongCredentials();
}
