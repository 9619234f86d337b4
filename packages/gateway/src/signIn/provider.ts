import {errors, type FindAccount, type KoaContextWithOIDC} from 'oidc-provider';
import {accountWithId, createProvider} from '@companion/server/signIn';
import {ErpUnavailable, SessionEnded} from '../adapters/errors';
import {profileOf} from '../api/profile';
import type {Gateway} from '../Gateway';
import {isHttps} from '../settings';
import {ERP_RETRY_SECONDS} from '../tryAgain';
import {checkAccount, endSession, isAllowedIn, openSession} from './sessions';
import {tokenStore} from './tokenStore';

/** Each refresh asks the ERP again, so that a closed account gets no more tokens. */
const findAccountIn =
  (gateway: Gateway): FindAccount =>
  async (context, accountId, token) => {
    if (context.oidc.params?.grant_type !== 'refresh_token') {
      return accountWithId(accountId);
    }
    const sessionId = token?.grantId ?? '';
    const caller = await openSession(gateway, sessionId);
    try {
      return caller && accountWithId((await checkAccount(caller)).account.id);
    } catch (error) {
      if (error instanceof SessionEnded) {
        await endSession(gateway, sessionId);
        return undefined;
      }
      if (error instanceof ErpUnavailable) {
        context.set('Retry-After', String(ERP_RETRY_SECONDS));
        throw Object.assign(new errors.TemporarilyUnavailable(), {
          statusCode: 503,
        });
      }
      throw error;
    }
  };

/** The login page has just read it, so the phone is spared a round trip. */
async function addProfile(gateway: Gateway, context: KoaContextWithOIDC) {
  const {AuthorizationCode: code, AccessToken: token} =
    context.oidc?.entities ?? {};
  const caller =
    code &&
    token &&
    context.status === 200 &&
    (await openSession(gateway, token.grantId));
  if (caller && isAllowedIn(caller)) {
    Object.assign(context.body as object, {
      companion_profile: profileOf(caller.account),
    });
  }
}

export function createGatewayProvider(gateway: Gateway) {
  const {settings, keys, log} = gateway;
  const origin = settings.GATEWAY_URL;
  const provider = createProvider({
    origin,
    // The preview is plain HTTP, which the settings allow on loopback only.
    previewOrigins: isHttps(settings) ? [] : [origin],
    signingKey: keys.signingKey,
    cookieKey: keys.cookieKey,
    adapter: model => tokenStore(gateway, model),
    findAccount: findAccountIn(gateway),
  });
  provider.use(async (context, next) => {
    await next();
    await addProfile(gateway, context as KoaContextWithOIDC);
  });
  return provider.on('server_error', (_, err) =>
    log.error({err}, 'Sign-in failed.'),
  );
}
