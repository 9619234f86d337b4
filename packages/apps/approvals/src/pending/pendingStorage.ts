import {
  approvalItemSchema,
  approvalPageSchema,
  lenient,
  PAGE_SIZE,
  type ApprovalItem,
} from '@companion/contract';
import {
  keysUnder,
  readStored,
  storedPagesSchema,
  tryToStore,
  type Services,
} from '@companion/core';
import * as z from 'zod';
import {clampItems} from '../api/clampItem';
import {withPage, type PendingList, type SeenItem} from './pendingList';

const INDEX = 'pending/index';
const ROW = 'pending/row/';

const indexSchema = z.object({
  ids: z.array(z.string()),
  /** The rows that open the screen, which are read before the others. */
  firstIds: z.array(z.string()),
  counts: approvalPageSchema.shape.counts,
  askedAt: z.number(),
  fetchedAt: z.number(),
  isLoaded: z.boolean(),
  missing: z.int(),
  changesCursor: z.string().optional(),
});

const rowSchema = z.object({
  item: lenient(approvalItemSchema),
  askedAt: z.number(),
});

// 0.1.0 stored the whole list as one cached page.
const FORMAT_1_KEY = 'pendingApprovals/null';
const format1Schema = storedPagesSchema(approvalPageSchema);

/** Pending between runs: a key for each row, so that a change writes only itself and the index. */
export function createPendingStorage({stores, sequence}: Services) {
  const store = stores.cache;
  const written = new Map<string, ApprovalItem | undefined>();
  const forgetWritten = () => {
    written.clear();
    keysUnder(store, ROW).forEach(id => written.set(id, undefined));
  };

  /** Yields the list with more rows each time, starting with those that are seen first. */
  function* read(rowsAtATime: number): Generator<PendingList> {
    migrateFormat1();
    forgetWritten();
    const index = readStored(store, INDEX, indexSchema);
    if (!index) {
      return;
    }
    const {ids, firstIds, ...rest} = index;
    const found = new Map<string, SeenItem>();
    const askedAt = sequence.restore(rest.askedAt);
    const unread = [...new Set([...firstIds, ...ids])];
    let count = firstIds.length;
    do {
      for (const id of unread.splice(0, count)) {
        const row = readStored(store, ROW + id, rowSchema);
        if (row) {
          written.set(id, row.item);
          found.set(id, {
            item: row.item,
            askedAt: Math.max(askedAt, sequence.restore(row.askedAt)),
          });
        }
      }
      count = rowsAtATime;
      const isDone = unread.length === 0;
      const lost = isDone ? ids.length - found.size : 0;
      yield {
        ...rest,
        askedAt,
        countedAt: askedAt,
        rows: new Map(
          ids.flatMap(id => {
            const row = found.get(id);
            return row ? [[id, row]] : [];
          }),
        ),
        closed: new Map(),
        isLoaded: isDone && rest.isLoaded,
        missing: rest.missing + lost,
        changesCursor: lost > 0 ? undefined : rest.changesCursor,
      };
    } while (unread.length > 0);
  }

  /** Rows, then the index, then removals: a kill or a full disk leaves no index with a row missing. Returns whether it was stored. */
  function write(list: PendingList, firstIds: string[]) {
    const {rows, counts, askedAt, fetchedAt, isLoaded, missing} = list;
    if (store.get(INDEX) === undefined) {
      // The cache may have been emptied to make room.
      forgetWritten();
    }
    for (const [id, row] of rows) {
      if (written.get(id) !== row.item) {
        if (!tryToStore(store, ROW + id, row)) {
          return false;
        }
        written.set(id, row.item);
      }
    }
    const index: z.infer<typeof indexSchema> = {
      ids: [...rows.keys()],
      firstIds: firstIds.filter(id => rows.has(id)),
      counts,
      askedAt,
      fetchedAt,
      isLoaded,
      missing,
      changesCursor: list.changesCursor,
    };
    if (!tryToStore(store, INDEX, index)) {
      return false;
    }
    for (const id of written.keys()) {
      if (!rows.has(id) && tryToStore(store, ROW + id, undefined)) {
        written.delete(id);
      }
    }
    return true;
  }

  function migrateFormat1() {
    const page = readStored(store, FORMAT_1_KEY, format1Schema)?.[0];
    if (!page) {
      return;
    }
    // First, to make room. What a kill or a full disk then loses is fetched again.
    tryToStore(store, FORMAT_1_KEY, undefined);
    const {value, unreadable, askedAt, fetchedAt} = page;
    const {list} = withPage(
      undefined,
      undefined,
      {...clampItems(value), unreadable},
      {askedAt, fetchedAt},
    );
    write(list, [...list.rows.keys()].slice(0, PAGE_SIZE));
  }

  return {read, write};
}
