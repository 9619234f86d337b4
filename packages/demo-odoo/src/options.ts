import {Command, InvalidArgumentError} from 'commander';

function port(text: string) {
  if (!/^\d{1,5}$/.test(text) || Number(text) > 65_535) {
    throw new InvalidArgumentError('Give a port from 0 to 65535.');
  }
  return Number(text);
}

const address = (protocol: RegExp, example: string) => (text: string) => {
  if (!URL.canParse(text) || !protocol.test(text)) {
    throw new InvalidArgumentError(`Give an address such as ${example}.`);
  }
  return text.replace(/\/+$/, '');
};

export interface Options {
  port: number;
  odooPort: number;
  odooUrl?: string;
  databaseUrl?: string;
}

/** Reads the command line, or ends the process with one line on what is wrong. */
export const readOptions = () =>
  new Command('npm run demo:odoo --')
    .description(
      'Start a seeded Odoo, the gateway and the browser preview of the app.',
    )
    .option('--port <number>', "the app's port, or 0 for any", port, 4390)
    .option('--odoo-port <number>', "Odoo's port, or 0 for any", port, 4391)
    .option(
      '--odoo-url <address>',
      'use this throw-away Odoo 19 instead of installing one',
      address(/^https?:/i, 'http://127.0.0.1:8069'),
    )
    .option(
      '--database-url <address>',
      "a PostgreSQL in which to create the gateway's database",
      address(
        /^postgres(ql)?:/i,
        'postgres://user:password@127.0.0.1/postgres',
      ),
    )
    .showSuggestionAfterError(false)
    .parse()
    .opts<Options>();
