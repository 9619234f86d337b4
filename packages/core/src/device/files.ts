import {
  discard,
  erase,
  fs,
  locationOf,
  makeFolder,
  nameFromDisk,
  onDisk,
  directories,
  prepareDisk,
  uriOf,
} from './disk';
import {createSerialQueue} from './async';
import {readBase64} from './blobs';
import type {Files} from './types';

// Crossing to the native side copies the text on JavaScript's thread, so a file goes in parts.
const CHUNK_BYTES = 1_000_000;

const stored = (path: string) => onDisk(directories.files, path);

// In turn, so that a removal also takes what was still being written when it was asked for.
const enqueue = createSerialQueue();

function storeWhole(
  path: string,
  fill: (location: string) => Promise<unknown>,
) {
  return enqueue(async () => {
    const target = stored(path);
    const scratch = `${directories.partialFiles}/file`;
    await prepareDisk();
    await makeFolder(directories.partialFiles);
    try {
      await fill(scratch);
      await makeFolder(target.slice(0, target.lastIndexOf('/')));
      // iOS refuses to move onto a file.
      await erase(target);
      await fs.mv(scratch, target);
    } catch (error) {
      await discard(scratch);
      throw error;
    }
  });
}

export const files: Files = {
  write: (path, content) =>
    storeWhole(path, async scratch => {
      await fs.writeFile(scratch, '', 'utf8');
      for (let start = 0; start < content.size; start += CHUNK_BYTES) {
        const part = await readBase64(content, start, start + CHUNK_BYTES);
        await fs.appendFile(scratch, part, 'base64');
      }
    }),
  async keep(picked, path) {
    const source = locationOf(picked.uri);
    await storeWhole(path, scratch => fs.cp(source, scratch));
    await discard(source);
  },
  async size(path) {
    const stat = await fs.stat(stored(path)).catch(() => undefined);
    return stat?.type === 'file' ? stat.size : undefined;
  },
  async list(folder) {
    const location = stored(folder);
    return (await fs.exists(location))
      ? (await fs.ls(location)).map(nameFromDisk)
      : [];
  },
  remove: path =>
    enqueue(async () => {
      await erase(stored(path));
      await erase(onDisk(directories.sharedCopies, path));
    }),
  async toForm(part, {path, name, type}) {
    // Android would report a missing part as a network error, which reads as "may have arrived".
    if ((await files.size(path)) === undefined) {
      throw new Error(`There is no file at "${path}".`);
    }
    const form = new FormData();
    // React Native's stand-in for a Blob: the native side streams the file.
    const file = {uri: uriOf(stored(path)), name, type} as unknown as Blob;
    form.append(part, file);
    return form;
  },
};
