import {execFileSync, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {get} from 'node:https';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {companySchema} from '@companion/contract';
import {startPostgres} from '@companion/demo-odoo';
import {resolverProblems} from '../../../scripts/resolverSettings';
import {openLoginPage} from '../../../test/oauth';
import {gatewayCommand, startGateway} from './support/gateway';

// Only ever a name in the settings. Every connection goes to loopback.
const HOST = 'approvals.example.com';
const folder = mkdtempSync(join(tmpdir(), 'gateway-keys-'));
const [cert, key, spare] = ['cert', 'key', 'spare'].map(name =>
  join(folder, `${name}.pem`),
);
const running = [];
let postgres, complete;

function run(env, ...args) {
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    [gatewayCommand(), ...args],
    {env, encoding: 'utf8', timeout: 60_000},
  );
  return {status, stdout, errors: stderr.trim().split('\n')};
}

async function start(settings) {
  // No test here signs in, so nothing calls this Odoo.
  const odoo = {...postgres, url: complete.ODOO_URL, database: 'demo'};
  running.push(await startGateway(odoo, settings));
  return running.at(-1);
}

const pinsOf = (...files) =>
  run({}, 'pin', ...files)
    .stdout.trim()
    .split('\n');

beforeAll(async () => {
  const openssl = line =>
    execFileSync('openssl', line.split(' '), {stdio: 'ignore'});
  openssl(
    `req -x509 -newkey rsa:2048 -nodes -subj /CN=${HOST} -keyout ${key} -out ${cert}`,
  );
  openssl(`ecparam -name prime256v1 -genkey -noout -out ${spare}`);
  postgres = await startPostgres();
  complete = {
    GATEWAY_URL: `https://${HOST}`,
    GATEWAY_TLS_CERT: cert,
    GATEWAY_TLS_KEY: key,
    GATEWAY_PINS: pinsOf(spare)[0],
    GATEWAY_DATABASE_URL: await postgres.createDatabase(),
    GATEWAY_SECRET: 'x'.repeat(32),
    GATEWAY_COMPANY_CODE: ' acme ',
    GATEWAY_COMPANY_NAME: 'Acme',
    ODOO_URL: 'https://odoo.example.com',
    ODOO_DATABASE: 'acme',
  };
});

afterAll(async () => {
  await Promise.all(running.map(gateway => gateway.stop()));
  await postgres?.stop();
  rmSync(folder, {recursive: true});
});

test('each missing or wrong setting gets one line, which never shows its value', () => {
  const {status, errors} = run({
    GATEWAY_URL: `http://${HOST}`,
    GATEWAY_PORT: '80a',
    GATEWAY_SECRET: 'hunter2',
    GATEWAY_TLS_CERT: key,
    GATEWAY_COMPANY_CODE: 'ACME',
    GATEWAY_COMPANY_NAME: ' ',
    GATEWAY_TRUSTED_PROXIES: 'everyone',
    ODOO_DATABASE: 'acme',
  });
  expect(status).toBe(1);
  expect(errors).toEqual(
    [
      'GATEWAY_URL must be an https address with no path, such as https://approvals.example.com',
      'GATEWAY_TLS_CERT must name a readable PEM file that holds a certificate',
      'GATEWAY_PORT must be a whole number from 1 to 65535',
      'GATEWAY_TRUSTED_PROXIES must list IP addresses or ranges, such as 10.0.0.0/8',
      'GATEWAY_DATABASE_URL is not set',
      'GATEWAY_SECRET must have at least 32 characters: try "openssl rand -hex 32"',
      'GATEWAY_COMPANY_NAME is not set',
      'ODOO_URL is not set',
    ].map(line => `error: ${line}.`),
  );
});

test.each([
  [() => ({GATEWAY_PINS: ''}), /GATEWAY_PINS must hold the pin of a spare key/],
  [() => ({GATEWAY_TLS_KEY: spare}), /must be the key of GATEWAY_TLS_CERT/],
  [
    () => ({
      GATEWAY_TLS_CERT: '',
      GATEWAY_TLS_KEY: '',
      GATEWAY_PINS: pinsOf(cert, spare).join(),
    }),
    /or GATEWAY_TRUSTED_PROXIES/,
  ],
  [() => ({GATEWAY_ADAPTER: 'sap'}), /GATEWAY_ADAPTER must name an adapter/],
  [
    () => ({GATEWAY_DATABASE_URL: `${complete.GATEWAY_DATABASE_URL}_none`}),
    /GATEWAY_DATABASE_URL .* does not exist/,
  ],
  [
    () => ({GATEWAY_PORT: new URL(complete.GATEWAY_DATABASE_URL).port}),
    /GATEWAY_PORT .* already in use/,
  ],
])('settings that do not work together get one line: %#', (change, line) => {
  expect(run({...complete, ...change()})).toMatchObject({
    status: 1,
    errors: [expect.stringMatching(line)],
  });
});

test('with TLS of its own, it serves the company with the pins that it prints for the app', async () => {
  const resolver = JSON.parse(run(complete, 'resolver').stdout);
  expect(resolver).toEqual({
    url: `https://${HOST}/resolver`,
    pins: pinsOf(key, spare),
  });
  expect(resolverProblems(resolver)).toEqual([]);

  const {env} = await start(complete);
  const fetchOverTls = async path => {
    const options = {
      host: '127.0.0.1',
      port: env.GATEWAY_PORT,
      servername: HOST,
      ca: readFileSync(cert),
      path,
    };
    const [response] = await once(get(options), 'response');
    return JSON.parse(await text(response));
  };
  for (const name of ['ACME', HOST]) {
    expect(
      companySchema.parse(await fetchOverTls(`/resolver/companies/${name}`)),
    ).toMatchObject({
      code: 'ACME',
      origins: [{origin: `https://${HOST}`, pins: resolver.pins}],
    });
  }
  expect((await fetchOverTls('/resolver/companies/OTHER')).status).toBe(404);
  expect(await fetchOverTls('/health')).toEqual({status: 'ok'});
});

test.each([
  ['127.0.0.1', '192.0.2.7'],
  ['192.0.2.0/24', '127.0.0.1'],
])(
  'behind a proxy at %s, a forwarded address is logged as %s',
  async (proxies, logged) => {
    const gateway = await start({
      GATEWAY_URL: `https://${HOST}`,
      GATEWAY_PINS: pinsOf(cert, spare).join(', '),
      GATEWAY_TRUSTED_PROXIES: proxies,
    });
    const headers = {
      'X-Forwarded-For': '192.0.2.7',
      'X-Forwarded-Host': 'other.example.com',
    };
    const discovery = await fetch(
      `${gateway.origin}/oidc/.well-known/openid-configuration`,
      {headers},
    );
    expect((await discovery.json()).token_endpoint).toBe(
      `https://${HOST}/oidc/token`,
    );
    expect(await gateway.stop()).toBe(0);
    expect(gateway.log()).toContain(`"ip":"${logged}"`);
  },
);

test('sign-in starts at an https address on loopback too', async () => {
  const {origin} = await start({
    GATEWAY_URL: 'https://localhost',
    GATEWAY_PINS: pinsOf(cert, spare).join(),
    GATEWAY_TRUSTED_PROXIES: '127.0.0.1',
  });
  await expect(openLoginPage(origin)).resolves.toBeDefined();
});

test('it outlives its database’s connections, and its health follows the database', async () => {
  const gateway = await start();
  const health = async () => (await fetch(`${gateway.origin}/health`)).status;
  await gateway.query(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  expect(await health()).toBe(200);
  await postgres.stop();
  postgres = undefined;
  expect(await health()).toBe(503);
});
