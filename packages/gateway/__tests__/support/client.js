const {Buffer} = require('node:buffer');
const {randomUUID} = require('node:crypto');
const {URL, URLSearchParams} = require('node:url');
const {
  ACCEPT_KINDS_HEADER,
  fillPath,
  OPT_IN_KINDS,
  routes,
} = require('@companion/contract');
const {postToProvider} = require('../../../../test/oauth');

/** A client of the contract. `call` rejects for any status but 2xx, with the `status`, `problem` and `retryAfter`. */
function createClient(origin, tokens) {
  const send = (url, {headers, ...init} = {}) =>
    fetch(new URL(url, origin), {
      ...init,
      headers: {
        Authorization: `Bearer ${tokens.access_token}`,
        [ACCEPT_KINDS_HEADER]: OPT_IN_KINDS.join(', '),
        ...headers,
      },
    });

  async function call(name, {params, query = {}, body, headers, signal} = {}) {
    const route = routes[name];
    const given = Object.entries(query).filter(([, value]) => value != null);
    const isJson = body && !(body instanceof FormData);
    const response = await send(
      `/api${fillPath(route, params)}?${new URLSearchParams(given)}`,
      {
        method: route.method,
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(isJson && {'Content-Type': 'application/json'}),
          ...headers,
        },
        signal,
      },
    );
    const {ok, status} = response;
    const answer = status === 204 ? undefined : await response.json();
    if (!ok) {
      throw Object.assign(
        new Error(
          `${name} answered ${status}: ${answer.reason}, ${answer.detail}`,
        ),
        {
          status,
          problem: answer,
          retryAfter: response.headers.get('retry-after'),
        },
      );
    }
    return answer;
  }

  async function upload(id, {name, type, bytes}) {
    const body = new FormData();
    body.set('file', new Blob([bytes], {type}), encodeURIComponent(name));
    return (await call('uploadFile', {params: {id}, body})).uri;
  }

  /** Takes the new tokens, if it is given any. */
  async function refresh() {
    const response = await postToProvider(origin, 'token', {
      grant_type: 'refresh_token',
      refresh_token: tokens.refresh_token,
    });
    const answer = await response.json();
    Object.assign(tokens, response.ok && answer);
    return {status: response.status, error: answer.error};
  }

  const callOn = (route, id, body) => call(route, {params: {id}, body});

  return {
    item: id => callOn('getApproval', id),
    request: id => callOn('getRequest', id),
    list: async (route, query) => (await call(route, {query})).items,
    decide: ({id, version}, action, comment = '', clientId = randomUUID()) =>
      callOn('decide', id, {clientId, action, comment, version}),
    ask: (id, text, clientId = randomUUID()) =>
      callOn('askQuestion', id, {clientId, text}),
    say: (id, kind, text) =>
      callOn('postRequestMessage', id, {clientId: randomUUID(), kind, text}),
    submit: (kind, payload, more) =>
      call('submitRequest', {
        body: {localId: randomUUID(), kind, payload, ...more},
      }),
    withdraw: id => callOn('withdrawRequest', id),
    download: async url => Buffer.from(await (await send(url)).arrayBuffer()),
    tokens,
    refresh,
    signOut: () =>
      postToProvider(origin, 'token/revocation', {token: tokens.refresh_token}),
    call,
    upload,
    fetch: send,
    /** The same phone, calling another process. */
    through: gateway => createClient(gateway.origin, tokens),
  };
}

/** What a rejected `call` matches. */
const refusal = (status, reason) => ({
  status,
  ...(reason && {problem: {reason}}),
});

/** A one-pixel PNG. */
const PICTURE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

module.exports = {createClient, PICTURE, refusal};
