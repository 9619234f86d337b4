const {createHash, randomBytes} = require('node:crypto');
const {attach, failure, isAndroid, state} = require('../state');

const {call} = attach();
const randomText = () => randomBytes(32).toString('base64url');

// What AppAuth for Android keeps for itself, less what the library takes out first.
const RESERVED_ON_ANDROID =
  /^(claims(_locales)?|client_id|code_challenge(_method)?|redirect_uri|response_type|scope)$/;

exports.authorize = call(async config => {
  if (!config.serviceConfiguration || !config.skipCodeExchange) {
    throw new Error('The library would have reached the network, unpinned.');
  }
  if (!state.login) {
    throw new Error('Call phone.onLogin before signing in.');
  }
  const reserved = Object.keys(config.additionalParameters ?? {}).find(name =>
    RESERVED_ON_ANDROID.test(name),
  );
  if (reserved && isAndroid()) {
    throw failure('authentication_failed', `${reserved} is not additional`);
  }
  const codeVerifier = randomText();
  const url = new URL(config.serviceConfiguration.authorizationEndpoint);
  Object.entries({
    ...config.additionalParameters,
    response_type: 'code',
    client_id: config.clientId,
    redirect_uri: config.redirectUrl,
    scope: config.scopes.join(' '),
    state: randomText(),
    nonce: randomText(),
    code_challenge: createHash('sha256')
      .update(codeVerifier)
      .digest('base64url'),
    code_challenge_method: 'S256',
  }).forEach(([name, value]) => url.searchParams.set(name, value));

  state.logins.push(config);
  const answer = await state.login(config, url.href);
  return {
    authorizationCode: answer.code,
    codeVerifier: answer.codeVerifier ?? codeVerifier,
    additionalParameters: answer.issuer ? {iss: answer.issuer} : {},
  };
});
