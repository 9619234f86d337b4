import {errors, type FindAccount} from 'oidc-provider';
import {accountWithId, createProvider} from '@companion/server/signIn';
import {ErpUnavailable, SessionEnded} from '../adapters/errors';
import type {Gateway} from '../Gateway';
import {isHttps} from '../settings';
import {ERP_RETRY_SECONDS} from '../tryAgain';
import {checkAccount, endSession, openSession} from './sessions';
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

export function createGatewayProvider(gateway: Gateway) {
  const {settings, keys, log} = gateway;
  const origin = settings.GATEWAY_URL;
  return createProvider({
    origin,
    // The preview is plain HTTP, which the settings allow on loopback only.
    previewOrigins: isHttps(settings) ? [] : [origin],
    signingKey: keys.signingKey,
    cookieKey: keys.cookieKey,
    adapter: model => tokenStore(gateway, model),
    findAccount: findAccountIn(gateway),
  }).on('server_error', (_, err) => log.error({err}, 'Sign-in failed.'));
}
