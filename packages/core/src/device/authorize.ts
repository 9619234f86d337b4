import {
  authorize as openLoginPage,
  type AppAuthError,
  type AuthorizeResult,
} from 'react-native-app-auth';
import {URL} from 'whatwg-url-minimum';
import type {Authorize} from './types';

// Its scheme is also in android/app/build.gradle and ios/Companion/Info.plist.
const REDIRECT_URI = 'com.companion.approvals:/oauth';

const CANCELLED = [
  /^(User cancelled flow|Data intent is null)$/,
  // iOS words it in the user's language, around the domain and the code -3.
  /org\.openid\.appauth\.general\D*3(?!\d)/,
];

// Android refuses these as additional parameters. Both platforms keep an endpoint's own query.
const SENT_IN_ENDPOINT = ['claims', 'claims_locales'];

// With no code exchange, both platforms give the answer's other parameters under a name that the types lack.
type CodeResult = AuthorizeResult & {additionalParameters?: {iss?: string}};

export const authorize: Authorize = async settings => {
  const redirectUri = settings.redirectUri ?? REDIRECT_URI;
  const isPrivate = !settings.sharedBrowserSession;
  const endpoint = new URL(settings.authorizationEndpoint);
  const parameters: Record<string, string> = {prompt: 'login'};
  for (const [name, value] of Object.entries(settings.parameters ?? {})) {
    if (SENT_IN_ENDPOINT.includes(name)) {
      endpoint.searchParams.set(name, value);
    } else {
      parameters[name] = value;
    }
  }
  try {
    const result: CodeResult = await openLoginPage({
      // The library's own discovery and code exchange would not be pinned.
      serviceConfiguration: {
        authorizationEndpoint: endpoint.href,
        tokenEndpoint: settings.tokenEndpoint,
      },
      skipCodeExchange: true,
      clientId: settings.clientId,
      scopes: settings.scopes,
      redirectUrl: redirectUri,
      additionalParameters: parameters,
      iosPrefersEphemeralSession: isPrivate,
      androidPrefersEphemeralSession: isPrivate,
    });
    const {authorizationCode, codeVerifier, additionalParameters} = result;
    if (!authorizationCode || !codeVerifier) {
      throw new Error('The login page returned no authorization code.');
    }
    return {
      outcome: 'granted',
      code: authorizationCode,
      codeVerifier,
      redirectUri,
      issuer: additionalParameters?.iss,
    };
  } catch (error) {
    const {code, message} = error as AppAuthError;
    if (code === 'access_denied') {
      return {outcome: 'denied', description: message};
    }
    if (CANCELLED.some(pattern => pattern.test(message))) {
      return {outcome: 'cancelled'};
    }
    throw error;
  }
};
