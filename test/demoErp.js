const {execFileSync, fork} = require('node:child_process');
const {randomUUID} = require('node:crypto');
const {once} = require('node:events');
const {rmSync} = require('node:fs');
const {join} = require('node:path');
const {createOffice} = require('@companion/demo-erp/office');
const {exchangeCode, openLoginPage} = require('./oauth');

const ROOT = join(__dirname, '..');
const ACCOUNTS = {
  Approver: 'approver',
  Employee: 'employee',
  'Inactive account': 'inactive',
};

async function logIn(origin, account, redirectUri) {
  const submit = await openLoginPage(origin, {redirectUri});
  return submit({account: ACCOUNTS[account] ?? account});
}

const tokensFor = async (origin, account) =>
  exchangeCode(origin, await logIn(origin, account));

/** A bundle of the present sources, of its own so that parallel runs do not collide. */
function bundleServer(entry) {
  const file = join(ROOT, 'node_modules/.cache/demo', `${randomUUID()}.cjs`);
  // In a process of its own, because esbuild does not run inside Jest's sandbox.
  execFileSync(process.execPath, [
    '-e',
    'require(process.argv[1]).bundleServer(...process.argv.slice(2))',
    join(ROOT, 'scripts/build-demo.server.js'),
    file,
    entry,
  ]);
  return file;
}

const bundleDemoErp = () => bundleServer('packages/demo-erp/src/main.ts');

/**
 * Starts the demo ERP in a child process on a free port. Options are those of the command
 * (`history`, `latency`, `pdfs`, `blank-files`), and `preview`, the folder of a built preview.
 * An account is "Approver", "Employee" or "Inactive account".
 */
async function startDemoErp({preview = '', ...options} = {}) {
  const sharedBundle = process.env.DEMO_ERP_BUNDLE;
  const bundle = sharedBundle ?? bundleDemoErp();
  const flags = Object.entries({port: 0, ...options}).map(([name, value]) =>
    value === true ? `--${name}` : `--${name}=${value}`,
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

module.exports = {bundleDemoErp, bundleServer, startDemoErp};
