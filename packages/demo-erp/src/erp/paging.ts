import {PAGE_SIZE} from '@companion/contract';
import {readCursor, writeCursor} from '@companion/server';

const compare = (one: string, other: string) =>
  Number(one > other) - Number(one < other);

/** Newest first, ties broken by id. A cursor names a place, so rows may come and go. */
export function pageOf<Row extends {id: string}>(
  rows: Row[],
  timeOf: (row: Row) => string,
  cursor?: string,
) {
  const [time = '', id = ''] = cursor
    ? readCursor(cursor, /^([\dT:.-]+Z) (.+)$/)
    : [];
  const rest = rows
    .filter(
      row => !cursor || (compare(timeOf(row), time) || compare(row.id, id)) < 0,
    )
    .sort(
      (one, other) =>
        compare(timeOf(other), timeOf(one)) || compare(other.id, one.id),
    );
  const items = rest.slice(0, PAGE_SIZE);
  const last = rest.length > PAGE_SIZE ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last ? writeCursor(timeOf(last), last.id) : null,
    total: rows.length,
  };
}
