// Runs before anything is installed, so it uses Node alone.
import {spawnSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

const root = new URL('..', import.meta.url);
// npm writes this last, as its record of what it installed.
const record = new URL('node_modules/.package-lock.json', root);

const packagesIn = file => JSON.parse(readFileSync(file, 'utf8')).packages;

function matchesLock() {
  const installed = packagesIn(record);
  return Object.entries(packagesIn(new URL('package-lock.json', root))).every(
    ([path, {version, optional}]) =>
      // The root and the workspaces are used in place, whatever their version.
      !path.includes('node_modules/') ||
      (path in installed ? installed[path].version === version : optional),
  );
}

const isFresh = !existsSync(record);
if (isFresh || !matchesLock()) {
  console.error('Installing packages. This takes a minute or so, once.');
  const command = `npm ${isFresh ? 'ci' : 'install'} --include=dev --no-audit --no-fund --loglevel=error`;
  // Through the shell, because npm is a batch file on Windows.
  const {status, stdout, stderr} = spawnSync(command, {
    cwd: fileURLToPath(root),
    shell: true,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    console.error(`${stdout}${stderr}error: the install failed.`);
    process.exit(1);
  }
}
