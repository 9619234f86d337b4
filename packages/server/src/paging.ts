import {PAGE_SIZE} from '@companion/contract';
import {readCursor, writeCursor} from './cursors';

const compare = (one: string, other: string) =>
  Number(one > other) - Number(one < other);

/** A cursor names a place, so rows may come and go. */
export function readPageCursor(cursor: string) {
  const [time = '', id = ''] = readCursor(cursor, /^([\dT:.-]+Z) (.+)$/);
  return {time, id};
}

/** The first page of rows that are in order. */
export function firstPage<Row extends {id: string}>(
  rows: Row[],
  timeOf: (row: Row) => string,
) {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return {items, nextCursor: last ? writeCursor(timeOf(last), last.id) : null};
}

/** Newest first, ties broken by id. */
export function pageOf<Row extends {id: string}>(
  rows: Row[],
  timeOf: (row: Row) => string,
  cursor?: string,
) {
  const place = cursor && readPageCursor(cursor);
  const rest = rows
    .filter(
      row =>
        !place ||
        (compare(timeOf(row), place.time) || compare(row.id, place.id)) < 0,
    )
    .sort(
      (one, other) =>
        compare(timeOf(other), timeOf(one)) || compare(other.id, one.id),
    );
  return {...firstPage(rest, timeOf), total: rows.length};
}
