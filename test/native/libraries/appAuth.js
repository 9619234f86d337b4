const {createHash, randomBytes} = require('node:crypto');
const {attach, state} = require('../state');

const {call} = attach();
const randomText = () => randomBytes(32).toString('base64url');

exports.authorize = call(async config => {
  if (!config.serviceConfiguration || !config.skipCodeExchange) {
    throw new Error('The library would have reached the network, unpinned.');
  }
  if (!state.login) {
    throw new Error('Call phone.onLogin before signing in.');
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
  };
});
