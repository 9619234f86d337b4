// A real Glewlwyd on loopback, set up as docs/sign-in.md describes.
import getPort from 'get-port';
import {execFileSync, spawn} from 'node:child_process';
import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {URL} from 'node:url';

const ROOT = process.env.GLEWLWYD_ROOT;
const MODULES = join(ROOT, 'usr/lib/glewlwyd');
// What Glewlwyd's own database script creates.
const ADMIN = {username: 'admin', password: 'password'};
const USER = {username: 'ana', password: 'a test password'};
const CLIENT_ID = 'approvals-app';
const SCOPES = ['openid', 'erp'];

export const ACCESS_TOKEN_SECONDS = 3;

const env = {
  ...process.env,
  LD_LIBRARY_PATH: ['usr/lib', 'lib']
    .map(folder => join(ROOT, folder))
    .filter(folder => fs.existsSync(folder))
    .flatMap(folder => fs.readdirSync(folder).map(name => join(folder, name)))
    .join(':'),
};

function writeConfig(folder, origin, port) {
  const database = join(folder, 'glewlwyd.db');
  execFileSync(join(ROOT, 'usr/bin/sqlite3'), [database], {
    env,
    input: fs.readFileSync(
      join(ROOT, 'usr/share/dbconfig-common/data/glewlwyd/install/sqlite3'),
    ),
  });
  const file = join(folder, 'glewlwyd.conf');
  fs.writeFileSync(
    file,
    `port=${port}
    bind_address="127.0.0.1"
    external_url="${origin}"
    login_url="login.html"
    api_prefix="api"
    log_mode="console"
    log_level="ERROR"
    cookie_secure=0
    admin_scope="g_admin"
    profile_scope="g_profile"
    hash_algorithm="SHA512"
    user_module_path="${MODULES}/user"
    client_module_path="${MODULES}/client"
    user_auth_scheme_module_path="${MODULES}/scheme"
    plugin_module_path="${MODULES}/plugin"
    database={type="sqlite3"; path="${database}";};`,
  );
  return file;
}

/** Gives the password, as the login page does, and resolves to a way to call as that user. */
async function openSession(origin, credentials) {
  let cookie = '';
  async function call(method, path, body) {
    const response = await fetch(new URL(path, origin), {
      method,
      redirect: 'manual',
      headers: {cookie, 'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (response.status >= 400) {
      throw new Error(`${method} ${path}: ${response.status} ${text}`);
    }
    return {headers: response.headers, text};
  }
  const {headers} = await call('POST', '/api/auth/', credentials);
  [cookie] = headers.getSetCookie()[0].split(';');
  return call;
}

async function configure(origin, redirectUris) {
  const call = await openSession(origin, ADMIN);
  const {privateKey, publicKey} = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
    publicKeyEncoding: {type: 'spki', format: 'pem'},
  });
  await call('POST', '/api/scope/', {
    name: 'erp',
    password_required: true,
    password_max_age: 0,
    scheme: {},
  });
  await call('POST', '/api/mod/plugin/', {
    module: 'oidc',
    name: 'oidc',
    display_name: 'OpenID Connect',
    parameters: {
      iss: origin,
      'jwt-type': 'rsa',
      'jwt-key-size': '256',
      key: privateKey,
      cert: publicKey,
      'access-token-duration': ACCESS_TOKEN_SECONDS,
      'refresh-token-duration': 3600,
      'code-duration': 2,
      'refresh-token-rolling': true,
      'refresh-token-one-use': 'always',
      'auth-type-code-enabled': true,
      'auth-type-refresh-enabled': true,
      'pkce-allowed': true,
      'pkce-required': true,
    },
  });
  await call('POST', '/api/client/', {
    client_id: CLIENT_ID,
    name: 'Approvals',
    confidential: false,
    enabled: true,
    redirect_uri: redirectUris,
    authorization_type: ['code', 'refresh_token'],
    scope: [],
  });
  await call('POST', '/api/user/', {
    ...USER,
    enabled: true,
    scope: [...SCOPES, 'g_profile'],
  });
}

/** Plays the browser: signs in, consents, and reads the redirect. */
async function logIn(origin, authorizationUrl) {
  const call = await openSession(origin, USER);
  await call('PUT', `/api/auth/grant/${CLIENT_ID}`, {scope: SCOPES.join(' ')});
  const {headers} = await call('GET', `${authorizationUrl}&g_continue`);
  const redirect = headers.get('location');
  return {redirect, code: new URL(redirect).searchParams.get('code')};
}

/** As the user would on Glewlwyd's profile page. */
async function endSessions(origin) {
  const call = await openSession(origin, USER);
  await call('DELETE', '/api/oidc/token/');
}

async function waitUntilUp(origin, child) {
  const isUp = () => fetch(`${origin}/config`).then(Boolean, () => false);
  while (!(await isUp())) {
    if (child.exitCode !== null) {
      throw new Error('Glewlwyd did not start.');
    }
    await sleep(100);
  }
}

export async function startGlewlwyd(redirectUris) {
  const folder = fs.mkdtempSync(join(tmpdir(), 'glewlwyd-'));
  const port = await getPort({host: '127.0.0.1'});
  const origin = `http://127.0.0.1:${port}`;
  const child = spawn(
    join(ROOT, 'usr/bin/glewlwyd'),
    [`--config-file=${writeConfig(folder, origin, port)}`],
    {env, stdio: ['ignore', 'inherit', 'inherit']},
  );
  const exited = once(child, 'exit');
  async function stop() {
    child.kill();
    await exited;
    fs.rmSync(folder, {recursive: true});
  }
  try {
    await waitUntilUp(origin, child);
    await configure(origin, redirectUris);
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    origin,
    signIn: {
      authorizationEndpoint: `${origin}/api/oidc/auth`,
      tokenEndpoint: `${origin}/api/oidc/token`,
      clientId: CLIENT_ID,
      scopes: SCOPES,
    },
    userInfoEndpoint: `${origin}/api/oidc/userinfo`,
    logIn: url => logIn(origin, url),
    endSessions: () => endSessions(origin),
    stop,
  };
}
