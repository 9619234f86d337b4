import type {KeyObject} from 'node:crypto';
import Provider, {type Configuration, errors} from 'oidc-provider';
import {CLIENT_ID, issuerAt, SCOPES} from '../company';
import {errorPage, PAGE_HEADERS} from './pages';

const MINUTE = 60;
export const SIGN_IN_DAYS = 30;
const SIGN_IN_SECONDS = SIGN_IN_DAYS * 24 * 60 * MINUTE;

export const SESSION_COOKIE = 'companion_session';

interface ProviderSettings extends Pick<
  Configuration,
  'adapter' | 'findAccount'
> {
  origin: string;
  /** Where the browser preview is served. */
  previewOrigins: string[];
  /** A private key on P-256. */
  signingKey: KeyObject;
  cookieKey: string;
}

export const accountWithId = (accountId: string) => ({
  accountId,
  claims: () => ({sub: accountId}),
});

/** A browser on loopback may listen on any port. */
const withoutLoopbackPort = (uri: string) =>
  uri.replace(/^(http:\/\/[^/]+):\d+\//, '$1/');

/** A standard OpenID Connect provider under /oidc, whose one client is the app. */
export function createProvider({
  origin,
  previewOrigins,
  signingKey,
  cookieKey,
  adapter,
  findAccount = (_, accountId) => accountWithId(accountId),
}: ProviderSettings) {
  const provider = new Provider(issuerAt(origin), {
    adapter,
    findAccount,
    clients: [
      {
        client_id: CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        id_token_signed_response_alg: 'ES256',
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: [
          ...previewOrigins.map(preview => `${preview}/app/callback.html`),
          'com.companion.approvals:/oauth',
        ],
      },
    ],
    responseTypes: ['code'],
    clientAuthMethods: ['none'],
    discovery: {revocation_endpoint_auth_methods_supported: ['none']},
    extraParams: {
      // The provider would answer `access_denied`, and only after the password.
      scope(_, scope) {
        if (!scope?.split(' ').includes('openid')) {
          throw new errors.InvalidScope('openid is required', 'openid');
        }
      },
    },
    jwks: {keys: [signingKey.export({format: 'jwk'})]},
    cookies: {keys: [cookieKey], names: {session: SESSION_COOKIE}},
    features: {
      devInteractions: {enabled: false},
      pushedAuthorizationRequests: {enabled: false},
      revocation: {enabled: true},
      rpInitiatedLogout: {enabled: false},
    },
    // Under the path of the provider's cookie, which `finishLogin` needs.
    interactions: {url: (_, {uid}) => `/oidc/auth/${uid}/login`},
    pkce: {required: () => true},
    // By default these need `prompt=consent`, which the app does not send.
    issueRefreshToken: () => true,
    expiresWithSession: () => false,
    rotateRefreshToken: true,
    clientBasedCORS: (_, caller) => previewOrigins.includes(caller),
    renderError(ctx, {error, error_description: description}) {
      ctx.set(PAGE_HEADERS);
      ctx.body = errorPage(description ?? error);
    },
    ttl: {
      AccessToken: 15 * MINUTE,
      AuthorizationCode: MINUTE,
      IdToken: 15 * MINUTE,
      Interaction: 60 * MINUTE,
      Session: MINUTE,
      Grant: SIGN_IN_SECONDS,
      RefreshToken: SIGN_IN_SECONDS,
    },
  });
  // RFC 9700 asks for equal strings, and the provider compares parsed addresses.
  provider.Client.prototype.redirectUriAllowed = function (uri) {
    return (this.redirectUris ?? [])
      .map(withoutLoopbackPort)
      .includes(withoutLoopbackPort(uri));
  };
  // `forwardToProvider` sets the forwarded headers itself.
  provider.proxy = true;
  provider.use((ctx, next) => {
    Object.assign(ctx, {mountPath: '/oidc'});
    // RFC 6749 asks for this beside the provider's own `Cache-Control`.
    ctx.set('Pragma', 'no-cache');
    return next();
  });
  return provider;
}

/** What the login page tells the provider once it knows who someone is. */
export async function grantLogin({Grant}: Provider, accountId: string) {
  const grant = new Grant({accountId, clientId: CLIENT_ID});
  grant.addOIDCScope(SCOPES.join(' '));
  return {login: {accountId}, consent: {grantId: await grant.save()}};
}
