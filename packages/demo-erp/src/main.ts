import {existsSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {readOptions} from './options';
import {startServer} from './server';

function explain(error: NodeJS.ErrnoException & {port?: number}) {
  switch (error.code) {
    case 'EADDRINUSE':
      return `port ${error.port} is in use. Choose another with --port.`;
    case 'EACCES':
      return error.port
        ? `port ${error.port} is not open to you. Choose another with --port.`
        : error.message;
    default:
      return error.message;
  }
}

async function main() {
  const preview = resolve(
    process.env.PREVIEW_DIR || join(__dirname, 'preview'),
  );
  const origin = await startServer({
    ...readOptions(),
    preview: existsSync(preview) ? preview : undefined,
  });
  console.log(`The demo is at ${origin}/ (Ctrl+C stops it)`);
  // A test that forked this process is told the address, and takes it down with itself.
  process.send?.(origin);
  process.on('disconnect', () => process.exit());
}

main().catch(error => {
  console.error(`error: ${explain(error)}`);
  process.exit(1);
});
