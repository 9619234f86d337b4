import {keysUnder} from '../storage/json';
import type {
  DeleteKeyValueStore,
  IsKeyValueStoreDamaged,
  ListKeyValueStores,
  OpenKeyValueStore,
} from './types';

const ROOT = 'companion-store/';

// As on a phone, listing one store does not go through the keys of all the others.
const keysByStore = new Map<string, Set<string>>();
addEventListener('storage', () => keysByStore.clear());

export const openKeyValueStore: OpenKeyValueStore = async name => {
  const prefix = `${ROOT}${encodeURIComponent(name)}/`;
  function keys() {
    const known =
      keysByStore.get(name) ??
      new Set(keysUnder({keys: () => Object.keys(localStorage)}, prefix));
    keysByStore.set(name, known);
    return [...known];
  }
  function remove(key: string) {
    localStorage.removeItem(prefix + key);
    keysByStore.get(name)?.delete(key);
  }
  return {
    get: key => localStorage.getItem(prefix + key) ?? undefined,
    set(key, value) {
      localStorage.setItem(prefix + key, value);
      keysByStore.get(name)?.add(key);
    },
    remove,
    keys,
    clear: () => keys().forEach(remove),
  };
};

export const listKeyValueStores: ListKeyValueStores = async () => {
  const names = Object.keys(localStorage)
    .filter(key => key.startsWith(ROOT))
    .map(key => key.slice(ROOT.length, key.indexOf('/', ROOT.length)));
  return [...new Set(names)].map(decodeURIComponent);
};

export const deleteKeyValueStore: DeleteKeyValueStore = async name =>
  (await openKeyValueStore(name)).clear();

export const isKeyValueStoreDamaged: IsKeyValueStoreDamaged = async () => false;
