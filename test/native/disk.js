const {randomUUID} = require('node:crypto');
const {dirname} = require('node:path/posix');
const {state, failure} = require('./state');

const entrySize = (key, value) => Buffer.byteLength(key + value);

function bytesUsed() {
  const {files, stores} = state.storage;
  return [
    ...[...files.values()].map(bytes => bytes.length),
    ...[...stores.values()].flatMap(({entries}) =>
      [...entries].map(([key, value]) => entrySize(key, value)),
    ),
  ].reduce((sum, size) => sum + size, 0);
}

const bytesFree = () =>
  state.quota === Infinity ? Infinity : Math.max(0, state.quota - bytesUsed());

function makeFolders(location) {
  for (let folder = location; folder !== '/'; folder = dirname(folder)) {
    state.storage.folders.add(folder);
  }
}

/** On a full disk, the part that fitted stays behind. */
function writeFile(location, bytes) {
  state.storage.files.delete(location);
  const free = bytesFree();
  state.storage.files.set(location, bytes.subarray(0, free));
  if (bytes.length > free) {
    throw failure('EUNSPECIFIED', 'write failed: ENOSPC (No space left)');
  }
}

const isWithin = (folder, location) => `${location}/`.startsWith(`${folder}/`);

function removeTree(folder) {
  const {files, folders, stores, notBackedUp} = state.storage;
  for (const collection of [files, folders, stores, notBackedUp]) {
    [...collection.keys()]
      .filter(location => isWithin(folder, location))
      .forEach(location => collection.delete(location));
  }
}

const toUri = location => `file://${encodeURI(location)}`;
const readUri = uri =>
  state.storage.files.get(decodeURIComponent(uri.replace('file://', '')));

function temporaryFile(root, name, bytes) {
  const folder = `${root}/${randomUUID()}`;
  makeFolders(folder);
  writeFile(`${folder}/${name}`, bytes);
  return toUri(`${folder}/${name}`);
}

module.exports = {
  entrySize,
  bytesUsed,
  bytesFree,
  makeFolders,
  writeFile,
  isWithin,
  removeTree,
  readUri,
  temporaryFile,
};
