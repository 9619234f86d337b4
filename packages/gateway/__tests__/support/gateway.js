const {spawn} = require('node:child_process');
const {once} = require('node:events');
const {rmSync} = require('node:fs');
const {setTimeout: sleep} = require('node:timers/promises');
const getPort = require('get-port');
const {Client} = require('pg');
const {PASSWORD} = require('@companion/demo-odoo');
const {bundleServer} = require('../../../../test/demoErp');
const {exchangeCode, openLoginPage} = require('../../../../test/oauth');
const {createClient} = require('./client');

const MAIN = 'packages/gateway/src/main.ts';
const {GATEWAY_BUNDLE} = process.env;
const bundles = new Map(GATEWAY_BUNDLE ? [[MAIN, GATEWAY_BUNDLE]] : []);

/** A program built from the present sources: `companion-gateway`, unless another is named. */
function gatewayCommand(entry = MAIN) {
  if (!bundles.has(entry)) {
    bundles.set(entry, bundleServer(entry));
    process.once('exit', () => rmSync(bundles.get(entry), {force: true}));
  }
  return bundles.get(entry);
}

/** Runs a server until its output says that it listens. */
async function runServer(args, env) {
  const child = spawn(process.execPath, args, {
    env: {...process.env, ...env},
  });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  while (!output.includes('Server listening')) {
    if (child.exitCode !== null) {
      throw new Error(`The gateway did not start.\n${output}`);
    }
    await sleep(20);
  }
  return {
    pid: child.pid,
    log: () => output,
    async end(signal) {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/**
 * Starts the gateway in a child process, on a new database unless `settings` name one.
 * `args` run another program in its place.
 */
async function startGateway(odoo, settings = {}, args = [gatewayCommand()]) {
  const port = await getPort({host: '127.0.0.1'});
  const origin = `http://127.0.0.1:${port}`;
  const env = {
    GATEWAY_URL: origin,
    GATEWAY_SECRET: 'a secret for tests, and long enough',
    GATEWAY_COMPANY_CODE: 'ODOO',
    GATEWAY_COMPANY_NAME: 'Test Company',
    GATEWAY_DATABASE_URL:
      settings.GATEWAY_DATABASE_URL ?? (await odoo.createDatabase()),
    ODOO_URL: odoo.url,
    ODOO_DATABASE: odoo.database,
    ...settings,
    GATEWAY_PORT: String(port),
  };
  let server = await runServer(args, env);

  const clientFor = async code =>
    createClient(origin, await exchangeCode(origin, code));

  return {
    origin,
    env,
    pid: () => server.pid,
    log: () => server.log(),
    clientFor,
    async signIn(login, password = PASSWORD) {
      const submit = await openLoginPage(origin);
      const answer = await submit({login, password});
      if (!answer.code) {
        throw new Error(`${login} could not sign in: ${answer.status}`);
      }
      return clientFor(answer);
    },
    async query(text, values) {
      const client = new Client(env.GATEWAY_DATABASE_URL);
      await client.connect();
      try {
        return (await client.query(text, values)).rows;
      } finally {
        await client.end();
      }
    },
    /** Another process behind the same address. */
    startTwin: () => startGateway(odoo, env, args),
    kill: () => server.end('SIGKILL'),
    async restart(changes) {
      await server.end('SIGKILL');
      server = await runServer(args, Object.assign(env, changes));
    },
    /** Resolves to the exit code. */
    stop: () => server.end('SIGTERM'),
  };
}

module.exports = {gatewayCommand, startGateway};
