import type * as z from 'zod';
import type {KeyValueStore} from '../device/types';

/** Undefined if it is not JSON. */
export function parseJson(text: string | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** Undefined if it is missing or damaged. */
export function readStored<Value>(
  store: Pick<KeyValueStore, 'get'>,
  key: string,
  schema: z.ZodType<Value>,
) {
  const text = store.get(key);
  // Most keys that are asked for are missing, and parsing nothing would build two errors.
  return text === undefined ? text : schema.safeParse(parseJson(text)).data;
}

/** What follows the prefix in each key that has it. */
export const keysUnder = (store: Pick<KeyValueStore, 'keys'>, prefix: string) =>
  store
    .keys()
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));

/** For what can be lost without harm. Returns whether it was stored. */
export function tryToStore(store: KeyValueStore, key: string, value: unknown) {
  try {
    if (value === undefined) {
      store.remove(key);
    } else {
      store.set(key, JSON.stringify(value));
    }
    return true;
  } catch {
    return false;
  }
}
