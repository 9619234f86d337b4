import {randomBytes} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {DATABASE} from './client';
import {installOdoo} from './install';
import {freePort, LOOPBACK} from './ports';
import {run, startService, untilWeExit} from './processes';

export const MODULES = [
  'hr_holidays',
  'hr_expense',
  'purchase',
  'rpc',
  'auth_totp',
];

interface Server {
  folder: string;
  port: number;
  /** libpq's variables. */
  connection: NodeJS.ProcessEnv;
  /** Settings in place of the usual ones. */
  overrides?: Record<string, string | boolean>;
}

async function prepare({folder, port, connection, overrides}: Server) {
  const {command, env} = await installOdoo();
  const url = `http://${LOOPBACK}:${port}`;
  const settings = {
    db_name: DATABASE,
    data_dir: join(folder, 'odoo'),
    admin_passwd: randomBytes(16).toString('hex'),
    http_port: port,
    log_level: 'info',
    // Nothing here may reach another host: no scheduled jobs, no mail, no call home.
    http_interface: LOOPBACK,
    max_cron_threads: 0,
    list_db: false,
    publisher_warranty_url: url,
    smtp_server: LOOPBACK,
    smtp_port: await freePort(),
    ...overrides,
  };
  const file = join(folder, 'odoo.conf');
  const lines = Object.entries(settings).map(
    ([key, value]) => `${key} = ${value}`,
  );
  await writeFile(file, ['[options]', ...lines].join('\n'), {mode: 0o600});
  return {
    url,
    command: untilWeExit('KILL', [...command, `--config=${file}`]),
    env: {...env, ...connection, HOME: folder},
  };
}

/** Creates Odoo's database, without the modules that would call Odoo's own services. */
export async function initialiseDatabase(server: Server) {
  const {command, env} = await prepare(server);
  await run(
    [
      ...command,
      '--skip-auto-install',
      `--init=${MODULES}`,
      '--stop-after-init',
      '--no-http',
      '--log-level=warn',
    ],
    {env},
  );
}

export async function startOdooServer(server: Server) {
  const {url, command, env} = await prepare(server);
  const logFile = join(server.folder, 'odoo.log');
  const stop = await startService({
    name: 'Odoo',
    command,
    env,
    logFile,
    // This route needs the database, so it answers only once that is loaded.
    async probe() {
      const reply = await fetch(`${url}/web/login`, {
        method: 'HEAD',
        signal: AbortSignal.timeout(30_000),
      });
      if (!reply.ok) {
        throw new Error(`Odoo answered ${reply.status}.`);
      }
    },
    stopSignal: 'SIGKILL',
  });
  return {url, logFile, stop};
}
