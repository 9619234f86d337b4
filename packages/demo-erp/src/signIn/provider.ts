import {generateKeyPairSync, randomUUID} from 'node:crypto';
import Provider from 'oidc-provider';
import {CLIENT_ID} from '../api/resolver';
import {errorPage} from './pages';
import type {TokenStore} from './tokenStore';

const MINUTE = 60;
const MONTH = 30 * 24 * 60 * MINUTE;

export const SESSION_COOKIE = 'demo_session';

export function createProvider(port: number, store: TokenStore) {
  const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const provider = new Provider(`http://127.0.0.1:${port}/oidc`, {
    adapter: store.adapterFor,
    clients: [
      {
        client_id: CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        id_token_signed_response_alg: 'ES256',
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: [
          `http://127.0.0.1:${port}/app/callback.html`,
          `http://localhost:${port}/app/callback.html`,
          'com.companion.approvals:/oauth',
        ],
      },
    ],
    jwks: {keys: [privateKey.export({format: 'jwk'})]},
    cookies: {keys: [randomUUID()], names: {session: SESSION_COOKIE}},
    features: {
      devInteractions: {enabled: false},
      revocation: {enabled: true},
      rpInitiatedLogout: {enabled: false},
    },
    findAccount: (_, accountId) => ({
      accountId,
      claims: () => ({sub: accountId}),
    }),
    interactions: {url: (_, {uid}) => `/oidc/login/${uid}`},
    pkce: {required: () => true},
    // By default these need `prompt=consent`, which the app does not send.
    issueRefreshToken: () => true,
    expiresWithSession: () => false,
    rotateRefreshToken: true,
    clientBasedCORS: (ctx, origin) => origin === `http://${ctx.host}`,
    renderError(ctx, {error, error_description: description}) {
      ctx.type = 'html';
      ctx.body = errorPage(description ?? error);
    },
    ttl: {
      AccessToken: 15 * MINUTE,
      AuthorizationCode: MINUTE,
      IdToken: 15 * MINUTE,
      Interaction: 60 * MINUTE,
      Session: MINUTE,
      Grant: MONTH,
      RefreshToken: MONTH,
    },
  });
  provider.use((ctx, next) => {
    Object.assign(ctx, {mountPath: '/oidc'});
    return next();
  });
  return provider;
}
