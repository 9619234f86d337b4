import {randomBytes} from 'node:crypto';
import pg from 'pg';

/** Creates a database of its own on someone else's PostgreSQL, which `drop` removes. */
export async function createScratchDatabase(serverUrl: string) {
  const name = `companion_demo_${randomBytes(6).toString('hex')}`;
  const execute = async (statement: string) => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await execute(`create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), {pathname: name}).href,
    drop: () => execute(`drop database ${name} with (force)`),
  };
}
