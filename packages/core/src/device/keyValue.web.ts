import type {
  DeleteKeyValueStore,
  IsKeyValueStoreDamaged,
  ListKeyValueStores,
  OpenKeyValueStore,
} from './types';

const ROOT = 'companion-store/';

export const openKeyValueStore: OpenKeyValueStore = async name => {
  const prefix = `${ROOT}${encodeURIComponent(name)}/`;
  const remove = (key: string) => localStorage.removeItem(prefix + key);
  const keys = () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  return {
    get: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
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
