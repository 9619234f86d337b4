const {basename, dirname} = require('node:path/posix');
const {makeFolders, removeTree, writeFile} = require('../disk');
const {
  CACHE,
  DOCUMENTS,
  attach,
  failure,
  isAndroid,
  state,
} = require('../state');

const {call} = attach();

const isFolder = location => state.storage.folders.has(location);
const exists = location =>
  isFolder(location) || state.storage.files.has(location);

function read(location) {
  if (!state.storage.files.has(location)) {
    throw failure('ENOENT', `No such file '${location}'`);
  }
  return state.storage.files.get(location);
}

/** Copying and moving make no folders, and only Android replaces a file. */
function checkDestination(location) {
  if (!isFolder(dirname(location))) {
    throw failure('EUNSPECIFIED', `No folder for '${location}'`);
  }
  if (exists(location) && !isAndroid()) {
    throw failure('EUNSPECIFIED', `'${location}' already exists`);
  }
}

const fs = {
  dirs: {DocumentDir: DOCUMENTS, CacheDir: CACHE},
  exists: call(exists),
  mkdir: call(location => {
    if (exists(location)) {
      throw failure('EEXIST', `'${location}' already exists`);
    }
    makeFolders(location);
  }),
  writeFile: call((location, data, encoding = 'utf8') => {
    makeFolders(dirname(location));
    writeFile(location, Buffer.from(data, encoding));
  }),
  appendFile: call((location, data, encoding = 'utf8') => {
    writeFile(
      location,
      Buffer.concat([read(location), Buffer.from(data, encoding)]),
    );
  }),
  cp: call((from, to) => {
    checkDestination(to);
    // Here a store and its checksum file are one entry.
    const {stores} = state.storage;
    const store = stores.get(from);
    if (store) {
      stores.set(to, {
        ...store,
        id: basename(to),
        entries: new Map(store.entries),
      });
    } else if (!stores.has(from.replace(/\.crc$/, ''))) {
      writeFile(to, read(from));
    }
  }),
  mv: call((from, to) => {
    checkDestination(to);
    state.storage.files.set(to, read(from));
    state.storage.files.delete(from);
  }),
  unlink: call(removeTree),
  stat: call(location =>
    isFolder(location)
      ? {type: 'directory', size: 64}
      : {type: 'file', size: read(location).length},
  ),
  ls: call(folder => {
    if (!isFolder(folder)) {
      throw failure('ENOENT', `No such folder '${folder}'`);
    }
    return [
      ...state.storage.folders,
      ...state.storage.files.keys(),
      ...state.storage.stores.keys(),
    ]
      .filter(location => dirname(location) === folder)
      .map(location => basename(location));
  }),
};

const ios = {
  excludeFromBackupKey: call(location => {
    if (isAndroid() || !exists(location)) {
      throw failure('EUNSPECIFIED', `Cannot mark '${location}'`);
    }
    state.storage.notBackedUp.add(location);
  }),
};

module.exports = {__esModule: true, default: {fs, ios}};
