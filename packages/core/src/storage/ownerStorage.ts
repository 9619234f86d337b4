import {v5 as nameBasedUuid} from 'uuid';
import {files} from '../device/files';
import {openKeyValueStore} from '../device/keyValue';
import type {KeyValueStore} from '../device/types';
import {MirroredStore} from './MirroredStore';

const OWNERS = '5b0f3f0e-7c1d-4d57-9a53-0d6c2f6b8e11';

/** Any text as a name that is safe in a path, and the same every time. */
export const safeName = (...parts: string[]) =>
  nameBasedUuid(JSON.stringify(parts), OWNERS);

export interface Stores {
  /** The ERP's data. It can always be fetched again. */
  copies: KeyValueStore;
  /** Queued decisions and drafts. */
  unsent: MirroredStore;
  /** Settings and other small things to remember. */
  notes: KeyValueStore;
}

async function openFiles(owner: string) {
  const [copies, unsent, backup, notes] = await Promise.all([
    openKeyValueStore(`${owner}-copies`),
    openKeyValueStore(`${owner}-unsent`, 'discard'),
    openKeyValueStore(`${owner}-unsent-backup`, 'discard'),
    openKeyValueStore(`${owner}-notes`),
  ]);
  return {copies, unsent, backup, notes};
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
    copies: sealable(opened.copies),
    unsent: new MirroredStore(
      [sealable(opened.unsent), sealable(opened.backup)],
      notes,
    ),
    notes,
  };
  return {
    stores,
    seal() {
      isSealed = true;
    },
  };
}

export async function eraseOwnerStorage(owner: string) {
  Object.values(await openFiles(owner)).forEach(store => store.clear());
  await files.remove(owner);
}
