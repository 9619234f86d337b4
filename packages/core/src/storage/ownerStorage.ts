import {v5 as nameBasedUuid, validate as isUuid} from 'uuid';
import {files} from '../device/files';
import {
  deleteKeyValueStore,
  listKeyValueStores,
  openKeyValueStore,
} from '../device/keyValue';
import type {KeyValueStore} from '../device/types';
import {MirroredStore} from './MirroredStore';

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
async function migrateCache(owner: string, cache: KeyValueStore) {
  const oldName = `${owner}-copies`;
  if (!(await listKeyValueStores()).includes(oldName)) {
    return;
  }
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
  const [cache, unsent, backup, notes] = await Promise.all([
    openKeyValueStore(`${owner}-cache`),
    openKeyValueStore(`${owner}-unsent`, 'discard'),
    openKeyValueStore(`${owner}-unsent-backup`, 'discard'),
    openKeyValueStore(`${owner}-notes`),
  ]);
  await migrateCache(owner, cache);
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
