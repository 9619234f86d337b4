import {createPublicKey} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {program} from 'commander';
import {pinOf} from '@companion/server';
import {RESOLVER_PATH} from './company';
import {pinsOf, readAddress, SettingsError} from './settings';
import {startGateway} from './startGateway';

async function serve() {
  const gateway = await startGateway(process.env);
  const stop = () => {
    // A second signal then ends the process at once.
    process.off('SIGINT', stop).off('SIGTERM', stop);
    void gateway.stop().then(() => process.exit());
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

function printResolver() {
  const address = readAddress(process.env);
  const url = address.GATEWAY_URL + RESOLVER_PATH;
  console.log(JSON.stringify({url, pins: pinsOf(address)}, null, 2));
}

function pinOfFile(file: string) {
  try {
    return pinOf(createPublicKey(readFileSync(file)));
  } catch {
    throw new SettingsError(
      `${file} is not a readable PEM certificate or key.`,
    );
  }
}

program
  .name('companion-gateway')
  .description(
    'Connects the app to an ERP. Its settings are environment variables: see docs/gateway.md.',
  );
program
  .command('serve', {isDefault: true})
  .description('check the settings, update the database and serve the app')
  .action(serve);
program
  .command('resolver')
  .description('print the src/resolver.json to build the app with')
  .action(printResolver);
program
  .command('pin')
  .description('print the pin of each certificate or key')
  .argument('<files...>', 'in PEM form')
  .action((files: string[]) => console.log(files.map(pinOfFile).join('\n')));

program.parseAsync().catch(error => {
  console.error(
    error instanceof SettingsError
      ? error.message.replace(/^/gm, 'error: ')
      : error,
  );
  process.exit(1);
});
