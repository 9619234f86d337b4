import {randomBytes, randomUUID} from 'node:crypto';
import {startGateway} from '@companion/gateway';
import {servePreview} from '@companion/server';
import {DATABASE, PASSWORD} from './client';
import {type Options, readOptions} from './options';
import {choosePort, LOOPBACK} from './ports';
import {startPostgres} from './postgres';
import {reportProgress} from './progress';
import {createScratchDatabase} from './scratchDatabase';
import {COMPANY_NAME} from './seed/company';
import {startOdoo} from './startOdoo';
import {seedThrowAwayOdoo} from './throwAwayOdoo';

const COMPANY_CODE = 'ODOO';

/** What has been started, latest first. */
const stops: Array<() => Promise<unknown>> = [];

let isStopping = false;

async function exit(code: number) {
  // npm passes on the Ctrl+C that the terminal has already sent.
  if (isStopping) {
    return;
  }
  isStopping = true;
  for (const stop of stops) {
    await stop().catch(error => reportProgress(`error: ${error.message}`));
  }
  process.exit(code);
}

async function prepareOdoo({odooUrl, odooPort}: Options) {
  if (odooUrl) {
    await seedThrowAwayOdoo(
      odooUrl,
      process.env.ODOO_MASTER_PASSWORD ?? 'admin',
    );
    return odooUrl;
  }
  const port = await choosePort(odooPort, '--odoo-port');
  reportProgress('Starting Odoo.');
  const odoo = await startOdoo({port, proxyMode: true});
  stops.unshift(odoo.stop);
  return odoo.url;
}

async function prepareDatabase(serverUrl?: string) {
  if (serverUrl) {
    const {url, drop} = await createScratchDatabase(serverUrl);
    stops.unshift(drop);
    return url;
  }
  const postgres = await startPostgres();
  stops.unshift(postgres.stop);
  return postgres.createDatabase();
}

async function start(options: Options, buildPreview: () => string) {
  const port = await choosePort(options.port, '--port');
  const databaseUrl = await prepareDatabase(options.databaseUrl);
  const odooUrl = await prepareOdoo(options);
  const preview = buildPreview();
  reportProgress('Starting the gateway.');
  const origin = `http://${LOOPBACK}:${port}`;
  const gateway = await startGateway(
    {
      GATEWAY_URL: origin,
      GATEWAY_PORT: String(port),
      GATEWAY_DATABASE_URL: databaseUrl,
      GATEWAY_SECRET: randomBytes(32).toString('hex'),
      GATEWAY_COMPANY_CODE: COMPANY_CODE,
      GATEWAY_COMPANY_NAME: COMPANY_NAME,
      GATEWAY_ADAPTER: 'odoo',
      GATEWAY_LOG_LEVEL: 'warn',
      ODOO_URL: odooUrl,
      ODOO_DATABASE: DATABASE,
    },
    {
      extend(app) {
        // The preview's first page is the in-memory ERP's back office. Here, Odoo is that.
        app.addHook('onRequest', async (request, reply) =>
          request.url === '/' ? reply.redirect('/app/') : undefined,
        );
        servePreview(app, preview, randomUUID());
      },
    },
  );
  stops.unshift(gateway.stop);
  console.log(`The app is at ${origin}/app/ (company code ${COMPANY_CODE})`);
  console.log(`Odoo is at ${odooUrl}/ (database ${DATABASE})`);
  console.log(
    `Log in to either as approver, employee or buyer, with the password ${PASSWORD}. Ctrl+C stops them.`,
  );
}

/** `buildPreview` gives the folder of the built app. */
export function main(buildPreview: () => string) {
  const options = readOptions();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exit(0));
  }
  start(options, buildPreview).catch(error => {
    reportProgress(`error: ${error.message}`);
    return exit(1);
  });
}
