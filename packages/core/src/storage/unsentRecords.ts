import * as z from 'zod';
import {ErpError} from '../network/failure';
import type {Services} from '../session/workspace';
import {keysUnder, readStored} from './json';

/** Raise it with any change to a record's shape, and migrate the older ones in `load`. */
const FORMAT = 1;

/** Runs a write. If the disk is full, gives up what can be fetched again and tries once more. */
export async function retryIfDiskFull(
  {freeDiskSpace}: Pick<Services, 'freeDiskSpace'>,
  write: () => void | Promise<void>,
) {
  try {
    await write();
  } catch {
    try {
      await freeDiskSpace();
      await write();
    } catch {
      throw new ErpError({kind: 'storageFull'});
    }
  }
}

/** One kind of the user's unsent work: stored a record at a time, versioned, and never evicted. */
export function defineUnsentRecords<Value>(
  kind: string,
  schema: z.ZodType<Value>,
) {
  const prefix = `${kind}/`;
  const envelope = z.object({format: z.literal(FORMAT), record: schema});
  const ids = ({stores}: Services) => keysUnder(stores.unsent, prefix);
  return {
    /** Of every stored record, readable or not. */
    ids,
    /** A record that cannot be read is counted, and left where it is. */
    load(services: Services) {
      const all = ids(services);
      const records = all.flatMap(id => {
        const stored = readStored(
          services.stores.unsent,
          prefix + id,
          envelope,
        ) as {record: Value} | undefined;
        return stored ? [stored.record] : [];
      });
      return {records, unreadable: all.length - records.length};
    },
    /** Synchronous, and throws if the disk is full: see `retryIfDiskFull`. */
    save: ({stores}: Services, id: string, record: Value) =>
      stores.unsent.set(prefix + id, JSON.stringify({format: FORMAT, record})),
    remove: ({stores}: Services, id: string) =>
      stores.unsent.remove(prefix + id),
  };
}
