import {
  employeeSchema,
  lenient,
  type SignInSettings,
} from '@companion/contract';
import * as z from 'zod';
import {build} from '../device/build';
import type {Authorization} from '../device/types';
import {ErpError} from '../network/failure';
import {readReply, timeOf} from '../network/readReply';
import {formEncode} from '../network/routeUrl';
import type {HttpResponse, Transport} from '../network/Transport';
import {parseJson} from '../storage/json';

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  /** By the phone's clock. */
  expiresAt: z.number().optional(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const grantSchema = z.object({
  access_token: z.string().min(1),
  token_type: z
    .string()
    .regex(/^bearer$/i)
    .nullish(),
  refresh_token: z.string().nullish(),
  expires_in: z.coerce.number().positive().optional().catch(undefined),
  companion_profile: lenient(employeeSchema).optional().catch(undefined),
});
const deadGrantSchema = z.object({
  error: z.enum(['invalid_grant', 'invalid_code']),
});

export const clientIdOf = ({clientId, clientIds}: SignInSettings) =>
  ({web: undefined, ...clientIds})[build.platform] ?? clientId;

const post = (
  transport: Transport,
  url: string,
  settings: SignInSettings,
  fields: Record<string, unknown>,
) =>
  transport.send({
    url,
    method: 'POST',
    headers: {'Content-Type': 'application/x-www-form-urlencoded'},
    data: formEncode({...fields, client_id: clientIdOf(settings)}),
  });

/** Providers refuse with a 400 or 401, whose body may be empty, or name the cause. A page is a proxy's. */
function isRefusal({status, header, text}: HttpResponse) {
  const isPage = header('content-type')?.includes('html') && text() !== '';
  return (
    ((status === 400 || status === 401) && !isPage) ||
    (status < 500 && deadGrantSchema.safeParse(parseJson(text())).success)
  );
}

/** Trades a code or a refresh token for tokens. Only a refusal is `signedOut`. */
async function requestTokens(
  transport: Transport,
  settings: SignInSettings,
  grant: Record<string, string>,
) {
  const reply = await post(transport, settings.tokenEndpoint, settings, grant);
  if (isRefusal(reply)) {
    throw new ErpError({kind: 'signedOut'});
  }
  if (reply.status >= 400 && reply.status < 500 && reply.status !== 429) {
    // Passed on as a refusal, it would fail the decision that was waiting for the token.
    throw new ErpError({kind: 'busy'});
  }
  const granted = readReply(reply, grantSchema);
  const tokens: Tokens = {
    accessToken: granted.access_token,
    refreshToken: granted.refresh_token || grant.refresh_token,
    expiresAt: granted.expires_in && Date.now() + granted.expires_in * 1000,
  };
  return {tokens, employee: granted.companion_profile, time: timeOf(reply)};
}

/** A provider that knows the employee's profile may send it along, which saves a round trip. */
export async function redeemCode(
  transport: Transport,
  settings: SignInSettings,
  granted: Extract<Authorization, {outcome: 'granted'}>,
) {
  // One company's login page could pass the browser on to another's, to be sent that one's code.
  if (settings.issuer && granted.issuer !== settings.issuer) {
    throw new ErpError({kind: 'signedOut'});
  }
  return requestTokens(transport, settings, {
    grant_type: 'authorization_code',
    code: granted.code,
    code_verifier: granted.codeVerifier,
    redirect_uri: granted.redirectUri,
  });
}

export async function refreshTokens(
  transport: Transport,
  settings: SignInSettings,
  {refreshToken}: Tokens,
) {
  if (!refreshToken) {
    throw new ErpError({kind: 'signedOut'});
  }
  const {tokens} = await requestTokens(transport, settings, {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
  return tokens;
}

export async function revokeTokens(
  transport: Transport,
  settings: SignInSettings,
  {refreshToken, accessToken}: Tokens,
) {
  if (settings.revocationEndpoint) {
    await post(transport, settings.revocationEndpoint, settings, {
      token: refreshToken ?? accessToken,
    });
  }
}
