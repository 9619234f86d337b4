import {
  OPT_IN_KINDS,
  requestKindSchema,
  routes,
  statusSchema,
} from '@companion/contract';
import type {Erp, Input, Rules} from '../erp';
import {demandInOrder, readPages} from '../paging';
import {demand, skip} from '../verdict';

export const NO_REQUESTS = 'this employee has no requests';

export const readRequests = (erp: Erp, name: string, query?: Input['query']) =>
  readPages(name, cursor =>
    erp.ask(routes.listRequests, {query: {...query, cursor}}),
  );

const isOptIn = (kind: string) => OPT_IN_KINDS.some(optIn => optIn === kind);

export const requestRules: Rules = {
  async 'request-list'(erp) {
    const {rows, total} = await readRequests(erp, 'the list of requests');
    demandInOrder(
      rows,
      row => -Date.parse(row.submittedAt),
      'requests are newest submission first',
    );
    return `shapes, pages and order hold (requests: ${total})`;
  },

  async 'request-filters'(erp) {
    const {total} = await erp.ask(routes.listRequests);
    if (total === 0) {
      skip(NO_REQUESTS);
    }
    const filters = [
      ['status', statusSchema.options],
      [
        'kind',
        requestKindSchema.options.filter(
          kind => erp.offers(kind) && !isOptIn(kind),
        ),
      ],
    ] as const;
    for (const [field, values] of filters) {
      let found = 0;
      for (const value of values) {
        const name = `the filter ${field}=${value}`;
        const list = await readRequests(erp, name, {[field]: value});
        const stray = list.rows.find(row => row[field] !== value);
        demand(!stray, `${name} has ${stray?.id}, which is ${stray?.[field]}`);
        found += list.total;
      }
      demand(
        found === total,
        `the ${field} filters find ${found} of ${total} requests`,
      );
    }
    return 'status and kind each divide the whole history';
  },

  async 'opt-in-kinds'(erp) {
    const {rows} = await readRequests(erp, 'the list of requests');
    const alerts = erp.offers('alerts')
      ? (await erp.ask(routes.pollAlerts)).items
      : [];
    const stray = [...rows, ...alerts].find(({kind}) => isOptIn(kind));
    demand(
      !stray,
      `${stray?.id} has the kind ${stray?.kind}, which was not asked for`,
    );
    return 'no request or alert has a kind that an app must ask for';
  },

  async 'request-timeline'(erp) {
    const {items} = await erp.ask(routes.listRequests);
    for (const {id, status, decidedAt, decidedBy, withdrawnAt} of items) {
      demand(
        !['approved', 'rejected'].includes(status) || (decidedAt && decidedBy),
        `${id} is ${status}, but lacks decidedAt or decidedBy`,
      );
      demand(
        status !== 'withdrawn' || withdrawnAt,
        `${id} is withdrawn, but lacks withdrawnAt`,
      );
    }
    const {id, status} = items[0] ?? skip(NO_REQUESTS);
    const alone = await erp.ask(routes.getRequest, {params: {id}});
    demand(
      alone.id === id && alone.status === status,
      `${id} is not the same alone as in its list`,
    );
    return 'a request that has ended says when, and who decided it';
  },
};
