import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {DATABASE, OdooClient} from './client';
import {startOdooServer} from './odooServer';
import {freePort} from './ports';
import {createScratchCopy, startCluster} from './postgres';
import {prepareTemplate, signInAsAdmin} from './template';

interface Options {
  /** A free one by default. */
  port?: number;
  /** Whether Odoo believes forwarded addresses. */
  proxyMode?: boolean;
  /** Whether Odoo lists its databases, as a throw-away one does. */
  listsDatabases?: boolean;
}

/** Starts a seeded Odoo on loopback, with a PostgreSQL of its own. `stop` deletes both. */
export async function startOdoo({
  port,
  proxyMode = false,
  listsDatabases = false,
}: Options = {}) {
  const {folder, remove} = await createScratchCopy(await prepareTemplate());
  const postgres = await startCluster(folder);
  const settings = {
    folder,
    connection: postgres.connection,
    port: port ?? (await freePort()),
    overrides: {proxy_mode: proxyMode, list_db: listsDatabases},
  };
  const discard = () => postgres.stop().then(remove);
  let server = await startOdooServer(settings).catch(async error => {
    await discard();
    throw error;
  });
  const {url, logFile} = server;
  const clients = new Map<string, Promise<OdooClient>>();
  return {
    url,
    database: DATABASE,
    /** Odoo's log, which has a line for each HTTP request. */
    logFile,
    admin: await signInAsAdmin(url),
    /** A client signed in as a user who has the demo's password. */
    as(login: string) {
      const client = clients.get(login) ?? OdooClient.signIn(url, login);
      clients.set(login, client);
      return client;
    },
    /** Creates an empty database beside Odoo's, for a gateway, and gives its URL. */
    createDatabase: postgres.createDatabase,
    /** Makes a session look older, as Odoo's clock cannot be moved. */
    async ageSession(id: string, hours: number) {
      const file = join(folder, 'odoo/sessions', id.slice(0, 2), id);
      const session = JSON.parse(await readFile(file, 'utf8'));
      session.create_time -= hours * 3600;
      await writeFile(file, JSON.stringify(session));
    },
    /** Kills Odoo in the middle of whatever it is doing. Its data and sessions are kept. */
    kill: () => server.stop(),
    async restart() {
      await server.stop();
      server = await startOdooServer(settings);
    },
    stop: () => server.stop().then(discard),
  };
}
