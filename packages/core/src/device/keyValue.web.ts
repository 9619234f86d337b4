import type {OpenKeyValueStore} from './types';

export const openKeyValueStore: OpenKeyValueStore = async name => {
  const prefix = `companion-store/${encodeURIComponent(name)}/`;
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
