import {
  type ApprovalItem,
  basicSearchTexts,
  foldForSearch,
  matchesSearch,
  MAX_SEARCH_LENGTH,
  MIN_SEARCH_LENGTH,
  requestSearchTexts,
  routes,
  searchFor,
} from '@companion/contract';
import type {Erp, Rules} from '../erp';
import {demand, skip} from '../verdict';
import {firstPages, readApprovals} from './approvals';
import {NO_REQUESTS, readRequests} from './requests';

/** All that a server without `wideSearch` has to find. */
const basicSearchFor = (q: string) => (item: ApprovalItem) =>
  basicSearchTexts(item).some(text =>
    foldForSearch(text).includes(foldForSearch(q.trim())),
  );

async function demandSearch(
  erp: Erp,
  q: string,
  known: ApprovalItem[],
  status?: string,
) {
  const name = `the search for "${q}"`;
  const matches = searchFor(q);
  const mustFind = erp.offers('wideSearch') ? matches : basicSearchFor(q);
  const {rows, isWhole} = await readApprovals(erp, name, {q, status});
  const stray = rows.find(
    row => !matches(row) || row.status !== (status ?? row.status),
  );
  demand(!stray, `${name} finds ${stray?.docNumber}, which does not match`);
  const missed = known.find(
    item => mustFind(item) && !rows.some(({id}) => id === item.id),
  );
  demand(
    !missed || !isWhole,
    `${name} misses ${missed?.docNumber} (${missed?.status})`,
  );
}

const isSearchable = (q?: string | null): q is string =>
  typeof q === 'string' &&
  q.trim().length >= MIN_SEARCH_LENGTH &&
  q.length <= MAX_SEARCH_LENGTH;
const withoutAccents = (text: string) =>
  text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

export const searchRules: Rules = {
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

  async 'wide-search'(erp) {
    erp.skipUnlessOffered('wideSearch');
    const pages = await firstPages(erp);
    for (const page of pages) {
      const queries = page
        .slice(0, 1)
        .flatMap(item => [
          item.subject,
          item.supplierName,
          item.requesterName.split(' ').reverse().join(' '),
          item.docNumber.replace(/-/g, ''),
        ]);
      for (const q of queries.filter(isSearchable)) {
        await demandSearch(erp, q, page, page[0]?.status);
      }
    }
    return 'subject, supplier and words in any order are found, within one tab';
  },

  async 'request-search'(erp) {
    erp.skipUnlessOffered('requestSearch');
    const [known = skip(NO_REQUESTS)] = (await erp.ask(routes.listRequests))
      .items;
    for (const q of requestSearchTexts(known)
      .filter(isSearchable)
      .slice(0, 3)) {
      const name = `the search for "${q}"`;
      const {rows} = await readRequests(erp, name, {q});
      const stray = rows.find(
        row => !matchesSearch(q)(requestSearchTexts(row)),
      );
      demand(!stray, `${name} finds ${stray?.id}, which does not match`);
      demand(
        rows.some(({id}) => id === known.id),
        `${name} misses ${known.id}`,
      );
    }
    return 'a request is found by its reference and its words';
  },
};
