import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import inject, {type InjectOptions} from 'light-my-request';
import type Provider from 'oidc-provider';
import type {Erp, Tokens} from '../api/erp';
import {CLIENT_ID} from '../api/resolver';
import {ACCOUNT_NAMES} from '../erp/accounts';
import {errorPage, LOGIN_PAGE} from './pages';
import {createProvider, SESSION_COOKIE} from './provider';
import {TokenStore} from './tokenStore';

const accountNamed = (name?: string | null) =>
  ACCOUNT_NAMES.find(account => account === name);

const formOf = (request: FastifyRequest) =>
  new URLSearchParams(String(request.body));

/** A standard OpenID Connect provider under /oidc, and the ERP's view of its tokens. */
export function createSignInService() {
  const store = new TokenStore();
  let provider: Provider | undefined;
  // Its addresses hold the port, which is known only once the server listens.
  const providerFor = (request: FastifyRequest) =>
    (provider ??= createProvider(request.socket.localPort ?? 0, store));

  const tokens: Tokens = {
    accountOf: async bearer =>
      accountNamed((await provider?.AccessToken.find(bearer))?.accountId),
    expireAccessTokens: () => store.recordsOf('AccessToken').clear(),
    revokeRefreshTokens: () => store.recordsOf('RefreshToken').clear(),
  };

  /** The provider answers into a buffer, so that its replies can be delayed or lost like any other. */
  async function forward(request: FastifyRequest, reply: FastifyReply) {
    const answer = await inject(providerFor(request).callback(), {
      method: request.method as InjectOptions['method'],
      url: request.url.slice('/oidc'.length),
      headers: request.headers,
      payload: request.body as Buffer | undefined,
    });
    const cookies = [answer.headers['set-cookie'] ?? []].flat();
    return reply
      .code(answer.statusCode)
      .headers(answer.headers)
      .removeHeader('set-cookie')
      .header(
        'set-cookie',
        // With no session to remember, the login page always asks.
        cookies.filter(cookie => !cookie.startsWith(SESSION_COOKIE)),
      )
      .send(answer.rawPayload);
  }

  async function outcomeFor(request: FastifyRequest, {world}: Erp) {
    const accountId = accountNamed(formOf(request).get('account'));
    if (!accountId || !world.desks[accountId].active) {
      return {
        error: 'access_denied',
        error_description: 'The account is not active.',
      };
    }
    const {Grant} = providerFor(request);
    const grant = new Grant({accountId, clientId: CLIENT_ID});
    grant.addOIDCScope('openid offline_access');
    return {login: {accountId}, consent: {grantId: await grant.save()}};
  }

  async function plugin(app: FastifyInstance, {erp}: {erp: Erp}) {
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', {parseAs: 'buffer'}, (_, body, done) =>
      done(null, body),
    );

    app.get('/login/:uid', (_, reply) =>
      reply
        .type('text/html')
        .header('Cache-Control', 'no-store')
        .send(LOGIN_PAGE),
    );
    app.post('/login/:uid', async (request, reply) => {
      const outcome = await outcomeFor(request, erp);
      const next = await providerFor(request)
        .interactionResult(request.raw, reply.raw, outcome)
        .catch(() => undefined);
      return next
        ? reply.redirect(next, 303)
        : reply.code(400).type('text/html').send(errorPage('it has expired'));
    });

    app.post('/token', {config: {call: 'token'}}, forward);
    app.post(
      '/token/revocation',
      {config: {call: 'revocation'}},
      (request, reply) => {
        erp.world.ledger.revokedTokens.push(formOf(request).get('token') ?? '');
        return forward(request, reply);
      },
    );
    app.all('/*', forward);
  }

  return {tokens, plugin};
}
