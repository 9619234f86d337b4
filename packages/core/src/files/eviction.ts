import type {FileIndex} from './fileCacheSlice';

export const CACHE_BYTES = 200_000_000;
// Keeps the index small however many tiny files pass through.
const MAX_FILES = 1000;

export const bytesIn = (index: FileIndex, keys = Object.keys(index)) =>
  keys.reduce((sum, key) => sum + (index[key]?.bytes ?? 0), 0);

/** What must go for the rest to fit: least recently used first, pending items last. */
export function keysToEvict(
  index: FileIndex,
  pending: Set<string>,
  maxBytes: number,
) {
  const leaving = Object.entries(index).sort(
    ([oneKey, one], [otherKey, other]) =>
      Number(pending.has(oneKey)) - Number(pending.has(otherKey)) ||
      one.used - other.used,
  );
  const evicted: string[] = [];
  let bytes = bytesIn(index);
  for (const [key, entry] of leaving) {
    if (
      bytes <= maxBytes &&
      (leaving.length - evicted.length < MAX_FILES || pending.has(key))
    ) {
      break;
    }
    evicted.push(key);
    bytes -= entry.bytes;
  }
  return evicted;
}
