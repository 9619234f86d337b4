import {existsSync} from 'node:fs';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {homedir} from 'node:os';
import {join} from 'node:path';
import {lock} from 'proper-lockfile';

export const IS_ROOT = process.getuid?.() === 0;

// PostgreSQL refuses to run as root, and no other user can enter root's home.
const CACHE = join(
  IS_ROOT
    ? '/var/cache'
    : process.env.XDG_CACHE_HOME || join(homedir(), '.cache'),
  'companion-odoo',
);

/**
 * Gives a folder of the cache, filling it first unless it was finished for this `recipe`.
 * Runs that start together wait for one another.
 */
export async function cachedFolder(
  name: string,
  recipe: string,
  fill: (folder: string) => Promise<void>,
) {
  const folder = join(CACHE, name);
  const stamp = `${folder}.recipe`;
  const isCurrent = async () =>
    existsSync(stamp) && (await readFile(stamp, 'utf8')) === recipe;
  if (await isCurrent()) {
    return folder;
  }
  await mkdir(CACHE, {recursive: true});
  const release = await lock(folder, {
    realpath: false,
    stale: 60_000,
    retries: {retries: 1800, factor: 1, minTimeout: 1000},
  });
  try {
    if (!(await isCurrent())) {
      await rm(stamp, {force: true});
      await rm(folder, {recursive: true, force: true});
      await mkdir(folder);
      await fill(folder);
      await writeFile(stamp, recipe);
    }
    return folder;
  } finally {
    await release();
  }
}
