import type {CachedPage} from './cacheApi';

/** The first row for each id. A row can shift from one page to the next while a list is fetched. */
export function uniqueById<Row extends {id: string}>(rows: Row[]) {
  const seen = new Set<string>();
  return rows.filter(({id}) => !seen.has(id) && seen.add(id));
}

export const rowsOf = <Row extends {id: string}>(
  pages: CachedPage<{items: Row[]}>[] = [],
) => uniqueById(pages.flatMap(page => page.value.items));
