const {execFileSync, fork} = require('node:child_process');
const {createHash, randomBytes, randomUUID} = require('node:crypto');
const {once} = require('node:events');
const {rmSync} = require('node:fs');
const {join} = require('node:path');
const {URL, URLSearchParams} = require('node:url');
const {createOffice} = require('@companion/demo-erp/office');

const ROOT = join(__dirname, '..');
const CLIENT_ID = 'companion';
const REDIRECT_URI = 'com.companion.approvals:/oauth';
const ACCOUNTS = {
  Approver: 'approver',
  Employee: 'employee',
  'Inactive account': 'inactive',
};

/** Walks the real login page as a browser would. A refusal rejects with its OAuth `code`. */
async function logIn(origin, account, redirectUri = REDIRECT_URI) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const cookies = [];
  const follow = async (url, init) => {
    const response = await fetch(url, {
      ...init,
      redirect: 'manual',
      headers: {cookie: cookies.join('; ')},
    });
    const body = await response.text();
    if (response.status !== 303) {
      throw new Error(`The login page answered ${response.status}: ${body}`);
    }
    cookies.push(...response.headers.getSetCookie().map(c => c.split(';')[0]));
    return new URL(response.headers.get('location'), origin).href;
  };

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
  const loginPage = await follow(`${origin}/oidc/auth?${query}`);
  const resume = await follow(loginPage, {
    method: 'POST',
    body: `account=${ACCOUNTS[account] ?? account}`,
  });
  const answer = new URL(await follow(resume)).searchParams;
  if (answer.has('error')) {
    throw Object.assign(new Error(answer.get('error_description')), {
      code: answer.get('error'),
    });
  }
  return {code: answer.get('code'), codeVerifier, redirectUri};
}

async function tokensFor(origin, account) {
  const {code, codeVerifier, redirectUri} = await logIn(origin, account);
  const response = await fetch(`${origin}/oidc/token`, {
    method: 'POST',
    headers: {'Content-Type': 'application/x-www-form-urlencoded'},
    body: String(
      new URLSearchParams({
        grant_type: 'authorization_code',
        client_id: CLIENT_ID,
        code,
        code_verifier: codeVerifier,
        redirect_uri: redirectUri,
      }),
    ),
  });
  return response.json();
}

/** A bundle of the present sources, of its own so that parallel runs do not collide. */
function bundleDemoErp() {
  const file = join(ROOT, 'node_modules/.cache/demo', `${randomUUID()}.cjs`);
  // In a process of its own, because esbuild does not run inside Jest's sandbox.
  execFileSync(process.execPath, [
    '-e',
    'require(process.argv[1]).bundleServer(process.argv[2])',
    join(ROOT, 'scripts/build-demo.server.js'),
    file,
  ]);
  return file;
}

/**
 * Starts the demo ERP in a child process on a free port. Options are those of the command
 * (`history`, `latency`, `pdfs`), and `preview`, the folder of a built preview.
 * An account is "Approver", "Employee" or "Inactive account".
 */
async function startDemoErp({preview = '', ...options} = {}) {
  const sharedBundle = process.env.DEMO_ERP_BUNDLE;
  const bundle = sharedBundle ?? bundleDemoErp();
  const flags = Object.entries({port: 0, ...options}).map(
    ([name, value]) => `--${name}=${value}`,
  );
  const child = fork(bundle, flags, {
    execArgv: [],
    env: {...process.env, PREVIEW_DIR: preview},
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const [origin] = await Promise.race([once(child, 'message'), exited]);
  if (!sharedBundle) {
    rmSync(bundle);
  }
  if (typeof origin !== 'string') {
    throw new Error('The demo ERP did not start.');
  }
  return {
    origin,
    office: createOffice(origin),
    logIn: (account, redirectUri) => logIn(origin, account, redirectUri),
    tokens: account => tokensFor(origin, account),
    accessToken: async account =>
      (await tokensFor(origin, account)).access_token,
    async stop() {
      child.kill();
      await exited;
    },
  };
}

module.exports = {bundleDemoErp, startDemoErp};
