import {
  type ApprovalItem,
  approvalTabSchema,
  MAX_SEARCH_LENGTH,
  MIN_SEARCH_LENGTH,
  routes,
  searchFor,
} from '@companion/contract';
import type {Erp, Input, Rules} from '../erp';
import {demandInOrder, readPages} from '../paging';
import {demand, skip} from '../verdict';

const TABS = approvalTabSchema.options;
const NO_ITEMS = 'this employee has no approval items';
const MOST_PDFS = 5;

const readList = (erp: Erp, name: string, query: Input['query']) =>
  readPages(name, cursor =>
    erp.ask(routes.listApprovals, {query: {...query, cursor}}),
  );

/** The first page of each tab that has rows. */
async function firstPages(erp: Erp) {
  const pages = await Promise.all(
    TABS.map(status => erp.ask(routes.listApprovals, {query: {status}})),
  );
  const filled = pages.map(({items}) => items).filter(items => items.length);
  return filled.length > 0 ? filled : skip(NO_ITEMS);
}

async function demandSearch(erp: Erp, q: string, known: ApprovalItem[]) {
  const name = `the search for "${q}"`;
  const matches = searchFor(q);
  const {rows, isWhole} = await readList(erp, name, {q});
  const stray = rows.find(row => !matches(row));
  demand(!stray, `${name} finds ${stray?.docNumber}, which does not match`);
  const missed = known.find(
    item => matches(item) && !rows.some(({id}) => id === item.id),
  );
  demand(
    !missed || !isWhole,
    `${name} misses ${missed?.docNumber} (${missed?.status})`,
  );
}

const isSearchable = (q: string) =>
  q.trim().length >= MIN_SEARCH_LENGTH && q.length <= MAX_SEARCH_LENGTH;
const withoutAccents = (text: string) =>
  text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

async function itemsWithPdf(erp: Erp) {
  const items = (await firstPages(erp))
    .flat()
    .flatMap(item =>
      item.pdfUrl ? [{...item, url: new URL(item.pdfUrl)}] : [],
    )
    .slice(0, MOST_PDFS);
  return items.length > 0 ? items : skip('no item has a PDF');
}

const isPdf = (bytes: Buffer) => bytes.subarray(0, 1024).includes('%PDF-');

export const approvalRules: Rules = {
  async 'approval-tabs'(erp) {
    const {counts} = await erp.ask(routes.listApprovals, {
      query: {status: 'pending'},
    });
    for (const status of TABS) {
      const name = `the ${status} tab`;
      const {rows, total} = await readList(erp, name, {status});
      const stray = rows.find(row => row.status !== status);
      demand(!stray, `${name} has ${stray?.id}, which is ${stray?.status}`);
      demand(
        counts[status] === total,
        `${name} has ${total} rows, but counts says ${counts[status]}`,
      );
      if (status !== 'pending') {
        const undated = rows.find(row => !row.decidedAt);
        demand(!undated, `${undated?.id} is ${status}, but has no decidedAt`);
        demandInOrder(
          rows,
          row => -Date.parse(row.decidedAt ?? ''),
          `${name} is newest decision first`,
        );
      }
    }
    const sizes = TABS.map(status => `${counts[status]} ${status}`).join(', ');
    return `shapes, pages, order and counts hold (${sizes})`;
  },

  async 'approval-detail'(erp) {
    const rows = (await firstPages(erp)).flatMap(page => page.slice(0, 2));
    for (const row of rows) {
      const item = await erp.ask(routes.getApproval, {params: {id: row.id}});
      for (const field of ['id', 'version', 'status'] as const) {
        demand(
          item[field] === row[field],
          `${row.id} has the ${field} ${row[field]} in its list and ${item[field]} alone`,
        );
      }
    }
    return 'an item has the same version and status alone as in its list';
  },

  async search(erp) {
    const pages = await firstPages(erp);
    const known = pages.flat();
    const queries = pages
      .flatMap(page => page.slice(0, 1))
      .flatMap(item => [item.docNumber, item.requesterName, item.docType]);
    for (const q of new Set(queries.filter(isSearchable))) {
      await demandSearch(erp, q, known);
    }
    return 'number, requester and type find matching rows of every tab';
  },

  async 'search-text'(erp) {
    const known = (await firstPages(erp)).flat();
    const names = known.map(item => item.requesterName).filter(isSearchable);
    const accented = names.find(name => withoutAccents(name) !== name);
    const typed = [accented ?? names[0] ?? ''].flatMap(name => [
      name.toLowerCase(),
      ` ${name} `,
      withoutAccents(name),
    ]);
    const symbols = ['%%', '__', '.*', `&+'"`];
    for (const q of new Set([...typed.filter(isSearchable), ...symbols])) {
      await demandSearch(erp, q, known);
    }
    return `case${accented ? ', accents' : ''} and outer spaces are ignored, and symbols are text`;
  },

  async pdf(erp) {
    const items = await itemsWithPdf(erp);
    for (const {docNumber, url, pdfBytes} of items) {
      const {status, type, bytes} = await erp.fetch(url);
      const name = `the PDF of ${docNumber}`;
      demand(status === 200, `${name} answered ${status}, not 200`);
      demand(isPdf(bytes), `${name} is not a PDF (${type})`);
      demand(bytes.subarray(-1024).includes('%%EOF'), `${name} is cut short`);
      demand(
        bytes.length === (pdfBytes ?? bytes.length),
        `${name} has ${bytes.length} bytes, but pdfBytes says ${pdfBytes}`,
      );
    }
    return `${items.length} downloaded whole from listed origins`;
  },

  async 'pdf-token-required'(erp) {
    for (const {docNumber, url} of await itemsWithPdf(erp)) {
      const {status} = await erp.fetch(url, {token: undefined});
      demand(
        status === 401,
        `without a token the PDF of ${docNumber} answered ${status}, not 401`,
      );
    }
    return 'a PDF answers 401 without a token';
  },
};
