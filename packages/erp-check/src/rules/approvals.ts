import {approvalTabSchema, routes} from '@companion/contract';
import type {Erp, Input, Rules} from '../erp';
import {demandInOrder, readPages} from '../paging';
import {demand, skip} from '../verdict';

const TABS = approvalTabSchema.options;
const NO_ITEMS = 'this employee has no approval items';

export const readApprovals = (erp: Erp, name: string, query: Input['query']) =>
  readPages(name, cursor =>
    erp.ask(routes.listApprovals, {query: {...query, cursor}}),
  );

/** The first page of each tab that has rows. */
export async function firstPages(erp: Erp) {
  const pages = await Promise.all(
    TABS.map(status => erp.ask(routes.listApprovals, {query: {status}})),
  );
  const filled = pages.map(({items}) => items).filter(items => items.length);
  return filled.length > 0 ? filled : skip(NO_ITEMS);
}

export const approvalRules: Rules = {
  async 'approval-tabs'(erp) {
    const {counts} = await erp.ask(routes.listApprovals, {
      query: {status: 'pending'},
    });
    for (const status of TABS) {
      const name = `the ${status} tab`;
      const {rows, total} = await readApprovals(erp, name, {status});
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

  async 'approval-changes'(erp) {
    erp.skipUnlessOffered('approvalChanges');
    const page = await erp.ask(routes.listApprovals, {
      query: {status: 'pending'},
    });
    demand(page.changesCursor, 'the pending tab has no changesCursor');
    const {items, removedIds, counts} = await erp.ask(
      routes.listApprovalChanges,
      {query: {since: page.changesCursor}},
    );
    demand(
      items.length + removedIds.length === 0,
      `${items[0]?.id ?? removedIds[0]} is given as changed, though the list was only just read`,
    );
    demand(
      counts.pending === page.total,
      `the changes count ${counts.pending} pending, and the tab ${page.total}`,
    );
    return 'nothing has changed since the pending tab was read';
  },
};
