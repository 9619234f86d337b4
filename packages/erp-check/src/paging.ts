import {PAGE_SIZE} from '@companion/contract';
import {demand} from './verdict';

/** Enough to cross several page boundaries without reading years of history. */
const MOST_PAGES = 8;

interface Page<Row> {
  items: Row[];
  nextCursor?: string | null;
  total: number;
}

/** Reads a list as the app scrolls it, and holds it to the rules of paging. */
export async function readPages<Row extends {id: string}>(
  list: string,
  pageAt: (cursor?: string) => Promise<Page<Row>>,
) {
  const rows = new Map<string, Row>();
  let cursor: string | undefined;
  let total: number | undefined;
  do {
    const page = await pageAt(cursor);
    const size = page.items.length;
    cursor = page.nextCursor ?? undefined;
    total ??= page.total;
    demand(
      cursor ? size === PAGE_SIZE : size <= PAGE_SIZE,
      `${list} has a page of ${size} rows, not ${PAGE_SIZE}`,
    );
    demand(
      page.total === total,
      `${list} has a total of ${total}, then of ${page.total}`,
    );
    for (const row of page.items) {
      demand(!rows.has(row.id), `${list} has ${row.id} twice`);
      rows.set(row.id, row);
    }
  } while (cursor && rows.size < MOST_PAGES * PAGE_SIZE);

  demand(
    cursor ? total >= rows.size : total === rows.size,
    `${list} has ${rows.size} rows, but a total of ${total}`,
  );
  return {rows: [...rows.values()], total, isWhole: !cursor};
}

export function demandInOrder<Row extends {id: string}>(
  rows: readonly Row[],
  rank: (row: Row) => number,
  order: string,
) {
  rows.forEach((row, index) => {
    const previous = rows[index - 1] ?? row;
    demand(rank(previous) <= rank(row), `${order}: ${row.id} is out of place`);
  });
}

export function demandDistinct(values: readonly string[], what: string) {
  const twice = values.find((value, index) => values.indexOf(value) < index);
  demand(twice === undefined, `${what} ${twice} appears twice`);
}
