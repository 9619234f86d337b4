import {generateKeyPairSync, randomUUID} from 'node:crypto';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type Provider from 'oidc-provider';
import {
  createProvider,
  errorPage,
  finishLogin,
  formOf,
  forwardToProvider,
  grantLogin,
  keepBodiesRaw,
  sendPage,
} from '@companion/server/signIn';
import {type Erp, originOf, type Tokens} from '../api/erp';
import {ACCOUNT_NAMES} from '../erp/accounts';
import {LOGIN_PAGE} from './pages';
import {TokenStore} from './tokenStore';

const accountNamed = (name?: string | null) =>
  ACCOUNT_NAMES.find(account => account === name);

const providerOn = (port: number, store: TokenStore) =>
  createProvider({
    origin: `http://127.0.0.1:${port}`,
    previewOrigins: [`http://127.0.0.1:${port}`, `http://localhost:${port}`],
    signingKey: generateKeyPairSync('ec', {namedCurve: 'P-256'}).privateKey,
    cookieKey: randomUUID(),
    adapter: store.adapterFor,
  });

/** A standard OpenID Connect provider under /oidc, and the ERP's view of its tokens. */
export function createSignInService() {
  const store = new TokenStore();
  let provider: Provider | undefined;
  // Its addresses hold the port, which is known only once the server listens.
  const providerFor = (request: FastifyRequest) =>
    (provider ??= providerOn(request.socket.localPort ?? 0, store));

  const tokens: Tokens = {
    accountOf: async bearer =>
      accountNamed((await provider?.AccessToken.find(bearer))?.accountId),
    expireAccessTokens: () => store.recordsOf('AccessToken').clear(),
    revokeRefreshTokens: () => store.recordsOf('RefreshToken').clear(),
  };

  const forward = (request: FastifyRequest, reply: FastifyReply) =>
    forwardToProvider(providerFor(request), originOf(request), request, reply);

  async function outcomeFor(request: FastifyRequest, {world}: Erp) {
    const accountId = accountNamed(formOf(request).get('account'));
    if (!accountId || !world.desks[accountId].active) {
      return {
        error: 'access_denied',
        error_description: 'The account is not active.',
      };
    }
    return grantLogin(providerFor(request), accountId);
  }

  async function plugin(app: FastifyInstance, {erp}: {erp: Erp}) {
    keepBodiesRaw(app);
    app.get('/auth/:uid/login', (_, reply) => sendPage(reply, LOGIN_PAGE));
    app.post('/auth/:uid/login', async (request, reply) => {
      const outcome = await outcomeFor(request, erp);
      return finishLogin(
        providerFor(request),
        originOf(request),
        request,
        reply,
        outcome,
      ).catch(() => sendPage(reply.code(400), errorPage('it has expired')));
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
