/** A list stops loading by itself after this many pages in a row that bring no new row. */
export const MAX_PAGES_WITHOUT_NEW_ROWS = 5;

/** How many pages at the end of a list are empty, or only repeat earlier rows. */
export function pagesWithoutNewRows(pages: readonly {value: object}[]) {
  const seen = new Set<string>();
  let count = 0;
  for (const {value} of pages) {
    const before = seen.size;
    (value as {items?: {id: string}[]}).items?.forEach(({id}) => seen.add(id));
    count = seen.size > before ? 0 : count + 1;
  }
  return count;
}
