import {v5 as nameBasedUuid} from 'uuid';
import {files} from '../device/files';
import {openKeyValueStore} from '../device/keyValue';
import type {KeyValueStore} from '../device/types';

const OWNERS = '5b0f3f0e-7c1d-4d57-9a53-0d6c2f6b8e11';

/** Any text as a name that is safe in a path, and the same every time. */
export const safeName = (...parts: string[]) =>
  nameBasedUuid(JSON.stringify(parts), OWNERS);

export interface Stores {
  /** The ERP's data. It can always be fetched again. */
  copies: KeyValueStore;
  /** Queued decisions and drafts. */
  unsent: KeyValueStore;
  /** Settings and other small things to remember. */
  notes: KeyValueStore;
}

/** One employee's stores at one company, with a way to stop late replies from writing to them. */
export async function openOwnerStorage(owner: string) {
  let isSealed = false;
  const open = async (name: keyof Stores): Promise<KeyValueStore> => {
    const store = await openKeyValueStore(`${owner}-${name}`);
    return {
      ...store,
      set: (key, value) => (isSealed ? undefined : store.set(key, value)),
      remove: key => (isSealed ? undefined : store.remove(key)),
      clear: () => (isSealed ? undefined : store.clear()),
    };
  };
  const [copies, unsent, notes] = await Promise.all([
    open('copies'),
    open('unsent'),
    open('notes'),
  ]);
  return {
    stores: {copies, unsent, notes},
    seal() {
      isSealed = true;
    },
  };
}

export async function eraseOwnerStorage(owner: string) {
  const {stores} = await openOwnerStorage(owner);
  Object.values(stores).forEach(store => store.clear());
  await files.remove(owner);
}
