import {randomUUID} from 'node:crypto';
import {type Route, routes} from '@companion/contract';
import type {Rules} from '../erp';
import {demandStatus, problemOf} from '../replies';
import {demand} from '../verdict';

const CLOCK_TOLERANCE_SECONDS = 300;

export const basicRules: Rules = {
  async 'token-required'(erp) {
    const lists = Object.values<Route>(routes).filter(
      ({method, params, feature}) =>
        method === 'GET' && !params && erp.offers(feature),
    );
    const queries = new Map<Route, Record<string, string>>([
      [routes.listApprovals, {status: 'pending'}],
      [routes.listApprovalChanges, {since: 'any'}],
      [routes.listAbsences, {from: '2030-01-01', to: '2030-01-01'}],
      [routes.getCalendar, {from: '2030-01-01', to: '2030-01-01'}],
    ]);
    for (const route of lists) {
      for (const token of [undefined, randomUUID()]) {
        const query = queries.get(route);
        demandStatus(await erp.call(route, {token, query}), 401);
      }
    }
    return `${lists.length} calls answer 401 to a missing or unknown token`;
  },

  async 'not-found'(erp) {
    const details: Route[] = [routes.getApproval, routes.getRequest];
    for (const route of details.filter(({feature}) => erp.offers(feature))) {
      problemOf(await erp.call(route, {params: {id: randomUUID()}}), 404);
    }
    return 'an unknown id answers 404 with problem details';
  },

  async clock(erp) {
    const {date} = await erp.call(routes.getProfile);
    demand(date, 'replies have no Date header');
    const seconds = Math.abs(Date.parse(date) - Date.now()) / 1000;
    demand(
      seconds <= CLOCK_TOLERANCE_SECONDS,
      `the Date header says ${date}, and this machine ${new Date().toUTCString()}`,
    );
    return 'the Date header agrees with this machine';
  },
};
