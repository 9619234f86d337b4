import {Buffer} from 'buffer';
import {createMMKV} from 'react-native-mmkv';
import {erase, directories, fs} from './disk';
import {memoizeAsync} from './async';
import {secrets} from './secrets';
import type {
  DeleteKeyValueStore,
  IsKeyValueStoreDamaged,
  ListKeyValueStores,
  OpenKeyValueStore,
} from './types';

// From polyfills.ts.
declare const crypto: {getRandomValues(bytes: Uint8Array): Uint8Array};

// MMKV keeps a second file beside each store.
const CHECKSUM_SUFFIX = '.crc';
const KEY_NAME = 'storage-key';
// MMKV takes the key as text of at most 32 bytes, which is 24 bytes in base64.
const KEY_BYTES = 24;

// A failed read rejects. Only a keychain that answers "no such item" leads to a new key.
const encryptionKey = memoizeAsync(async () => {
  const stored = await secrets.read(KEY_NAME);
  if (stored !== undefined) {
    return stored;
  }
  // Under another key, old files would pass MMKV's checksum and read as noise.
  await erase(directories.stores);
  const key = Buffer.from(
    crypto.getRandomValues(new Uint8Array(KEY_BYTES)),
  ).toString('base64');
  await secrets.write(KEY_NAME, key);
  return key;
});

export const openKeyValueStore: OpenKeyValueStore = async (
  name,
  ifDamaged = 'recover',
) => {
  const store = createMMKV({
    id: name,
    path: directories.stores,
    encryptionKey: await encryptionKey(),
    encryptionType: 'AES-256',
    // The file is a log of changes. Recovering reads what it can of it, unchecked, so values
    // may come back garbled, or after they were removed.
    recoveryStrategy: `${ifDamaged}-on-error`,
  });
  return {
    get: key => store.getString(key),
    set: (key, value) => store.set(key, value),
    remove(key) {
      // A removal is appended to the file, so it can fail too, and then only returns false.
      if (!store.remove(key) && store.contains(key)) {
        throw new Error(`Could not remove "${key}" from "${name}".`);
      }
    },
    keys: () => store.getAllKeys(),
    clear: () => store.clearAll(),
  };
};

export const listKeyValueStores: ListKeyValueStores = async () => {
  const {stores} = directories;
  const names = (await fs.exists(stores)) ? await fs.ls(stores) : [];
  return names.filter(name => !name.endsWith(CHECKSUM_SUFFIX));
};

export const deleteKeyValueStore: DeleteKeyValueStore = async name => {
  const location = `${directories.stores}/${name}`;
  await erase(location + CHECKSUM_SUFFIX);
  await erase(location);
};

async function readCopy(name: string, ifDamaged: 'recover' | 'discard') {
  const copy = `${name}-${ifDamaged}`;
  const {stores} = directories;
  try {
    // One that a kill left behind would be in the way.
    await deleteKeyValueStore(copy);
    for (const suffix of ['', CHECKSUM_SUFFIX]) {
      await fs.cp(`${stores}/${name}${suffix}`, `${stores}/${copy}${suffix}`);
    }
    const store = await openKeyValueStore(copy, ifDamaged);
    return JSON.stringify(
      store
        .keys()
        .sort()
        .map(key => [key, store.get(key)]),
    );
  } finally {
    await deleteKeyValueStore(copy);
  }
}

// MMKV reports no damage, but only a damaged file reads differently under its two strategies.
export const isKeyValueStoreDamaged: IsKeyValueStoreDamaged = async name =>
  (await readCopy(name, 'recover')) !== (await readCopy(name, 'discard'));
