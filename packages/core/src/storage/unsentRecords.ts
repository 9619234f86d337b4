import * as z from 'zod';
import type {AppThunk, RootState} from '../session/store';
import {keysUnder, readStored} from './json';
import type {Stores} from './ownerStorage';
import {retryIfDiskFull} from './retryIfDiskFull';
import {unreadableSlice} from './unreadableSlice';

const {counted} = unreadableSlice.actions;

/** Turns a record of one format into the next. It may throw if the record is not what it expects. */
export type Migration = (record: unknown) => unknown;

/** Some of what removing an employee's data would lose. */
export interface UnsentWork {
  /** `unconfirmed` may have reached the ERP. `refused` did, and was not applied. */
  status: 'notSent' | 'unconfirmed' | 'refused';
  count: number;
  /** Such as "2 decisions". */
  label(count: number): string;
  /** Whether it is sent without being asked, once its owner is signed in. */
  isQueued?: boolean;
}

type HasStores = {stores: Pick<Stores, 'unsent'>};

const envelopeSchema = z.object({format: z.int().min(1), record: z.unknown()});

/**
 * One kind of the user's unsent work: stored a record at a time, versioned, and never evicted.
 * Any change to a record's shape adds a migration. The first one reads format 1.
 */
export function defineUnsentRecords<Value>(
  kind: string,
  schema: z.ZodType<Value>,
  migrations: Migration[] = [],
) {
  const prefix = `${kind}/`;
  const format = migrations.length + 1;
  const ids = ({stores}: HasStores) => keysUnder(stores.unsent, prefix);

  function read({stores}: HasStores, id: string): Value[] {
    const stored = readStored(stores.unsent, prefix + id, envelopeSchema);
    if (!stored || stored.format > format) {
      return [];
    }
    try {
      const steps = migrations.slice(stored.format - 1);
      return [
        schema.parse(steps.reduce((old, step) => step(old), stored.record)),
      ];
    } catch {
      return [];
    }
  }

  /** All or nothing, even across a kill. An undefined record is removed. */
  const saveAll = (
    {stores}: HasStores,
    records: [id: string, record: Value | undefined][],
  ) =>
    stores.unsent.write(
      records.map(([id, record]) => [
        prefix + id,
        record === undefined ? undefined : JSON.stringify({format, record}),
      ]),
    );

  /** A record that cannot be read is counted, and left where it is. */
  function load(source: HasStores) {
    const all = ids(source);
    const records = all.flatMap(id => read(source, id));
    return {records, unreadable: all.length - records.length};
  }

  const remove = ({stores}: HasStores, id: string) =>
    stores.unsent.remove(prefix + id);

  return {
    load,
    /** The records for a slice to start with. It also sets `selectUnreadableCount`. */
    restore: (): AppThunk<Value[]> => (dispatch, _, services) => {
      const {records, unreadable} = load(services);
      dispatch(counted({kind, count: unreadable}));
      return records;
    },
    selectUnreadableCount: (state: RootState) => state.unreadable[kind] ?? 0,
    /** For when the user has been told of them. */
    discardUnreadable: (): AppThunk<Promise<void>> => (dispatch, _, services) =>
      retryIfDiskFull(services, () => {
        ids(services)
          .filter(id => read(services, id).length === 0)
          .forEach(id => remove(services, id));
        dispatch(counted({kind, count: 0}));
      }),
    /** Synchronous, and throws if the disk is full: see `retryIfDiskFull`. */
    save: (source: HasStores, id: string, record: Value) =>
      saveAll(source, [[id, record]]),
    saveAll,
    remove,
  };
}
