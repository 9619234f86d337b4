const {createHash, randomBytes} = require('node:crypto');
const {URL, URLSearchParams} = require('node:url');

const CLIENT_ID = 'companion';
const REDIRECT_URI = 'com.companion.approvals:/oauth';

/**
 * Opens the login page as a browser would, and gives a way to post its form. That resolves to the code, or to the
 * `status` and `html` of the next page. A refusal rejects with its OAuth `code`.
 */
async function openLoginPage(
  origin,
  {redirectUri = REDIRECT_URI, headers} = {},
) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const cookies = [];
  async function visit(url, init) {
    const response = await fetch(url, {
      ...init,
      redirect: 'manual',
      headers: {...headers, cookie: cookies.join('; ')},
    });
    cookies.push(...response.headers.getSetCookie().map(c => c.split(';')[0]));
    const location = response.headers.get('location');
    return {
      status: response.status,
      html: await response.text(),
      next: location && new URL(location, origin).href,
    };
  }

  const query = new URLSearchParams({
    client_id: CLIENT_ID,
    response_type: 'code',
    scope: 'openid offline_access',
    prompt: 'login',
    redirect_uri: redirectUri,
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256')
      .update(codeVerifier)
      .digest('base64url'),
  });
  const start = await visit(`${origin}/oidc/auth?${query}`);
  if (!start.next) {
    throw new Error(`The login page answered ${start.status}: ${start.html}`);
  }

  return async form => {
    const body = String(new URLSearchParams(form));
    const page = await visit(start.next, {method: 'POST', body});
    if (!page.next) {
      return page;
    }
    const answer = new URL(page.next).searchParams;
    if (answer.has('error')) {
      throw Object.assign(new Error(answer.get('error_description')), {
        code: answer.get('error'),
      });
    }
    const issuer = answer.get('iss');
    return {code: answer.get('code'), issuer, codeVerifier, redirectUri};
  };
}

const postToProvider = (origin, path, form) =>
  fetch(`${origin}/oidc/${path}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/x-www-form-urlencoded'},
    body: String(new URLSearchParams({client_id: CLIENT_ID, ...form})),
  });

async function exchangeCode(origin, {code, codeVerifier, redirectUri}) {
  const response = await postToProvider(origin, 'token', {
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  });
  return response.json();
}

module.exports = {exchangeCode, openLoginPage, postToProvider};
