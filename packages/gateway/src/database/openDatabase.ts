import type {FastifyBaseLogger} from 'fastify';
import {CamelCasePlugin, Kysely, Migrator, PostgresDialect} from 'kysely';
import {Pool, TypeOverrides, types} from 'pg';
import {SettingsError} from '../settings';
import {locksOn} from './locks';
import {migrations} from './migrations';
import {listenForAlerts} from './notifications';
import type {Tables} from './tables';

const CONNECTIONS_PER_POOL = 10;

/** Connects, and brings the tables up to date. */
export async function openDatabase(url: string, log: FastifyBaseLogger) {
  const numbers = new TypeOverrides();
  numbers.setTypeParser(types.builtins.INT8, Number);
  const config = {
    connectionString: url,
    connectionTimeoutMillis: 20_000,
    keepAlive: true,
    types: numbers,
  };
  const onError = (err: Error) =>
    log.warn({err}, 'A database connection was lost.');
  const createPool = () =>
    new Pool({...config, max: CONNECTIONS_PER_POOL})
      .on('error', onError)
      // The pool listens only to idle clients, and an error that nobody hears ends the process.
      .on('connect', client => client.on('error', () => {}));
  const pool = createPool();
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });

  const {error} = await new Migrator({
    db,
    provider: {getMigrations: async () => migrations},
  }).migrateToLatest();
  if (error) {
    await db.destroy();
    const {message, code} = error as NodeJS.ErrnoException;
    throw new SettingsError(
      `GATEWAY_DATABASE_URL names a database that cannot be used: ${message || code}.`,
    );
  }

  const lockPool = createPool();
  const alerts = listenForAlerts(config, onError);
  return {
    db,
    pool,
    withLock: locksOn(lockPool),
    onAlert: alerts.onAlert,
    closeDatabase: () =>
      Promise.all([alerts.stop(), lockPool.end(), db.destroy()]),
  };
}

export type Database = Awaited<ReturnType<typeof openDatabase>>;
