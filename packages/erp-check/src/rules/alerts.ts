import {routes} from '@companion/contract';
import type {Rules} from '../erp';
import {demandInOrder} from '../paging';
import {demand, skip} from '../verdict';

export const alertRules: Rules = {
  async alerts(erp) {
    const {items, cursor} = await erp.ask(routes.pollAlerts);
    demandInOrder(
      items,
      alert => Date.parse(alert.createdAt),
      'alerts are oldest first',
    );
    const next = await erp.ask(routes.pollAlerts, {
      query: {after: cursor, wait: 0},
    });
    const again = next.items.find(({id}) => items.some(old => old.id === id));
    demand(!again, `${again?.id} comes again after the cursor`);
    return `oldest first, and none repeats after the cursor (alerts: ${items.length})`;
  },

  async 'alerts-wait'(erp) {
    const {cursor} = await erp.ask(routes.pollAlerts);
    const started = performance.now();
    const {items} = await erp.ask(routes.pollAlerts, {
      query: {after: cursor, wait: 1},
    });
    const seconds = (performance.now() - started) / 1000;
    if (items.length > 0) {
      skip('an alert arrived during the wait');
    }
    demand(
      seconds > 0.9 && seconds < 10,
      `with wait=1 and nothing new, the answer took ${seconds.toFixed(1)} seconds`,
    );
    return 'with nothing new, the answer waits as long as it was asked to';
  },
};
