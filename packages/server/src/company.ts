import {createHash, type KeyObject} from 'node:crypto';

export const CLIENT_ID = 'companion';
export const SCOPES = ['openid', 'offline_access'];

export const issuerAt = (origin: string) => `${origin}/oidc`;

/** The addresses in the record of a company whose API is at /api, and whose sign-in service is at /oidc. */
export const companyAt = (origin: string, pins: string[] = []) => ({
  apiBaseUrl: `${origin}/api`,
  signIn: {
    authorizationEndpoint: `${origin}/oidc/auth`,
    tokenEndpoint: `${origin}/oidc/token`,
    revocationEndpoint: `${origin}/oidc/token/revocation`,
    clientId: CLIENT_ID,
    scopes: SCOPES,
  },
  origins: [{origin, pins}],
});

export const pinOf = (publicKey: KeyObject) =>
  createHash('sha256')
    .update(publicKey.export({type: 'spki', format: 'der'}))
    .digest('base64');
