import {
  authorize as openLoginPage,
  type AppAuthError,
} from 'react-native-app-auth';
import type {Authorize} from './types';

// Its scheme is also in android/app/build.gradle and ios/Companion/Info.plist.
const REDIRECT_URI = 'com.companion.approvals:/oauth';

const CANCELLED = [
  /^(User cancelled flow|Data intent is null)$/,
  // iOS words it in the user's language, around the domain and the code -3.
  /org\.openid\.appauth\.general\D*3(?!\d)/,
];

export const authorize: Authorize = async settings => {
  const redirectUri = settings.redirectUri ?? REDIRECT_URI;
  const isPrivate = !settings.sharedBrowserSession;
  try {
    const {authorizationCode, codeVerifier} = await openLoginPage({
      // The library's own discovery and code exchange would not be pinned.
      serviceConfiguration: {
        authorizationEndpoint: settings.authorizationEndpoint,
        tokenEndpoint: settings.tokenEndpoint,
      },
      skipCodeExchange: true,
      clientId: settings.clientId,
      scopes: settings.scopes,
      redirectUrl: redirectUri,
      additionalParameters: {prompt: 'login', ...settings.parameters},
      iosPrefersEphemeralSession: isPrivate,
      androidPrefersEphemeralSession: isPrivate,
    });
    if (!authorizationCode || !codeVerifier) {
      throw new Error('The login page returned no authorization code.');
    }
    return {
      outcome: 'granted',
      code: authorizationCode,
      codeVerifier,
      redirectUri,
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
