import {routes} from '@companion/contract';
import {authorize} from '../device/authorize';
import type {SessionOptions} from '../network/ErpClient';
import {ErpError} from '../network/failure';
import type {CompanyConnection} from './CompanyConnection';
import {clientIdOf, redeemCode} from './tokenEndpoint';
import {TokenManager} from './TokenManager';

// How providers describe an `access_denied` that was the user's own choice. The number is Entra ID's.
const USER_DECLINED = /AADSTS65004|user (has )?(cancell?ed|declined)/i;

/** Takes the user through the company's login page. Resolves to undefined if they back out. */
export async function logIn(
  connection: CompanyConnection,
  options: SessionOptions,
) {
  const settings = await connection.signInSettings();
  const authorization = await authorize({
    ...settings,
    clientId: clientIdOf(settings),
  }).catch(() => {
    // Such as `consent_required`, which is how some providers report a declined consent.
    throw new ErpError({kind: 'signedOut'});
  });
  if (authorization.outcome === 'denied') {
    const isUsersChoice =
      settings.accessDeniedMeans === 'cancelled' ||
      USER_DECLINED.test(authorization.description);
    if (!isUsersChoice) {
      throw new ErpError({kind: 'accountInactive'});
    }
  }
  if (authorization.outcome !== 'granted') {
    return undefined;
  }

  const granted = await redeemCode(
    connection.transport,
    settings,
    authorization,
  );
  const tokenManager = new TokenManager(connection, granted.tokens);
  if (granted.employee) {
    // It answered for the ERP, and the first list needs the ERP's time to say what is overdue.
    options.onErpTime?.({time: granted.time, url: settings.tokenEndpoint});
    return {tokenManager, employee: granted.employee};
  }
  try {
    const employee = await tokenManager
      .client(options)
      .call(routes.getProfile, {});
    return {tokenManager, employee};
  } catch (error) {
    void tokenManager.revoke();
    throw error;
  }
}
