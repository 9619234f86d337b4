import type {FastifyRequest} from 'fastify';
import type Provider from 'oidc-provider';
import {REASONS} from '@companion/contract';
import {Refusal} from '@companion/server';
import type {Caller, Gateway} from '../Gateway';
import {checkAccount, isAllowedIn, openSession} from '../signIn/sessions';

export function checkAccess(caller: Caller) {
  if (!isAllowedIn(caller)) {
    throw new Refusal(403, REASONS.mobileDisabled, 'Mobile access is off.');
  }
  return caller;
}

export async function authenticate(
  gateway: Gateway,
  provider: Provider,
  bearer: string,
  request: FastifyRequest,
) {
  const token = await provider.AccessToken.find(bearer);
  const caller = token && (await openSession(gateway, token.grantId));
  if (!caller) {
    return undefined;
  }
  request.setDecorator('sessionId', caller.sessionId);
  // Someone who is blocked can still sign out.
  if (request.routeOptions.config.routeName === 'removeDevice') {
    return caller;
  }
  // Someone who was taken out of the group may be back in it.
  return checkAccess(
    caller.account.isInGroup ? caller : await checkAccount(caller),
  );
}
