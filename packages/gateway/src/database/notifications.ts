import {EventEmitter} from 'node:events';
import {type Kysely, sql} from 'kysely';
import {Client, type ClientConfig} from 'pg';
import type {Tables} from './tables';

const CHANNEL = 'alerts';
const RECONNECT_MS = 1000;

/** Takes effect when the transaction commits. */
export const announceAlert = (db: Kysely<Tables>, accountId: string) =>
  sql`select pg_notify(${CHANNEL}, ${accountId})`.execute(db);

/** Hears of the alerts that any process raises. One that is missed while reconnecting is found at the next poll. */
export function listenForAlerts(
  config: ClientConfig,
  onError: (error: Error) => void,
) {
  const accounts = new EventEmitter().setMaxListeners(0);
  let client: Client;
  let retry: NodeJS.Timeout | undefined;

  function connect() {
    const own = (client = new Client(config));
    own.on('error', onError);
    own.on('notification', ({payload}) => accounts.emit(`for ${payload}`));
    own.once('end', () => (retry = setTimeout(connect, RECONNECT_MS)));
    own
      .connect()
      .then(() => own.query(`listen ${CHANNEL}`))
      .catch(error => {
        onError(error);
        return own.end();
      });
  }
  connect();

  return {
    onAlert(accountId: string, listener: () => void) {
      accounts.on(`for ${accountId}`, listener);
      return () => accounts.off(`for ${accountId}`, listener);
    },
    async stop() {
      await client.end();
      clearTimeout(retry);
    },
  };
}
