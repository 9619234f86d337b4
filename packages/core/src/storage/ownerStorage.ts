import {v5 as nameBasedUuid, validate as isUuid} from 'uuid';
import {files} from '../device/files';
import {
  deleteKeyValueStore,
  isKeyValueStoreDamaged,
  listKeyValueStores,
  openKeyValueStore,
} from '../device/keyValue';
import type {KeyValueStore} from '../device/types';
import {MirroredStore, noteLostRecords} from './MirroredStore';

const OWNERS = '5b0f3f0e-7c1d-4d57-9a53-0d6c2f6b8e11';
const UUID_LENGTH = OWNERS.length;

/** Any text as a name that is safe in a path, and the same every time. */
export const safeName = (...parts: string[]) =>
  nameBasedUuid(JSON.stringify(parts), OWNERS);

export interface Stores {
  /** The ERP's data. It can always be fetched again. */
  cache: KeyValueStore;
  /** Queued decisions and drafts. */
  unsent: MirroredStore;
  /** Settings and other small things to remember. */
  notes: KeyValueStore;
}

/** Earlier versions called the cache "copies". */
async function migrateCache(oldName: string, cache: KeyValueStore) {
  const old = await openKeyValueStore(oldName);
  const entries = old.keys().map(key => [key, old.get(key) ?? ''] as const);
  // First, to make room. What a kill or a full disk then loses is fetched again.
  old.clear();
  try {
    entries.forEach(([key, value]) => cache.set(key, value));
  } catch {
    cache.clear();
  }
  await deleteKeyValueStore(oldName);
}

async function openFiles(owner: string) {
  const [names, cache, notes] = await Promise.all([
    listKeyValueStores(),
    openKeyValueStore(`${owner}-cache`),
    openKeyValueStore(`${owner}-notes`),
  ]);
  if (names.includes(`${owner}-copies`)) {
    await migrateCache(`${owner}-copies`, cache);
  }
  const unsentName = `${owner}-unsent`;
  const backupName = `${unsentName}-backup`;
  // Earlier versions kept no second copy and no index, so nothing else would show damage.
  if (
    names.includes(unsentName) &&
    !names.includes(backupName) &&
    (await isKeyValueStoreDamaged(unsentName).catch(() => false))
  ) {
    noteLostRecords(notes);
  }
  const [unsent, backup] = await Promise.all([
    openKeyValueStore(unsentName, 'discard'),
    openKeyValueStore(backupName, 'discard'),
  ]);
  return {cache, unsent, backup, notes};
}

/** Everyone who has data on this phone. A sign-out leaves empty stores, which don't count. */
export async function listOwners() {
  const names = await listKeyValueStores();
  const owners = new Set(names.map(name => name.slice(0, UUID_LENGTH)));
  const found: string[] = [];
  for (const owner of [...owners].filter(isUuid)) {
    const stores = Object.values(await openFiles(owner));
    if (stores.some(store => store.keys().length > 0)) {
      found.push(owner);
    }
  }
  return found;
}

/** One employee's stores at one company, with a way to stop late replies from writing to them. */
export async function openOwnerStorage(owner: string) {
  let isSealed = false;
  const sealable = (store: KeyValueStore): KeyValueStore => ({
    ...store,
    set: (key, value) => (isSealed ? undefined : store.set(key, value)),
    remove: key => (isSealed ? undefined : store.remove(key)),
    clear: () => (isSealed ? undefined : store.clear()),
  });
  const opened = await openFiles(owner);
  const notes = sealable(opened.notes);
  const stores: Stores = {
    cache: sealable(opened.cache),
    unsent: new MirroredStore(
      [sealable(opened.unsent), sealable(opened.backup)],
      notes,
    ),
    notes,
  };
  return {
    owner,
    stores,
    seal() {
      isSealed = true;
    },
  };
}

export type OwnerStorage = Awaited<ReturnType<typeof openOwnerStorage>>;

export async function eraseOwnerStorage(owner: string) {
  Object.values(await openFiles(owner)).forEach(store => store.clear());
  await files.remove(owner);
}
