import {randomUUID} from 'node:crypto';
import {fillPath, routes} from '@companion/contract';
import {buildErp} from '@companion/demo-erp';

/** An ERP with no socket, whose bearer tokens are the accounts' names. */
export function openErp(options) {
  const {app, office} = buildErp({
    tokens: {accountOf: bearer => bearer},
    ...options,
  });
  const as = account => {
    const headers = {authorization: `Bearer ${account}`};
    const send = (name, {params, query, body} = {}) =>
      app.inject({
        method: routes[name].method,
        url: `/api${fillPath(routes[name], params)}`,
        query,
        body,
        headers,
      });
    const call = async (...given) => (await send(...given)).json();
    return {
      send,
      call,
      get: url => app.inject({url, headers}),
      decide: ({id, version}, decision) =>
        call('decide', {
          params: {id},
          body: {
            clientId: randomUUID(),
            action: 'approve',
            comment: '',
            version,
            ...decision,
          },
        }),
      submit: (kind, payload, localId = randomUUID()) =>
        call('submitRequest', {body: {localId, kind, payload}}),
      async all(name, query, betweenPages) {
        const rows = [];
        let cursor;
        do {
          const page = await call(name, {
            query: cursor ? {...query, cursor} : query,
          });
          rows.push(...page.items);
          cursor = page.nextCursor;
          await betweenPages?.(page);
        } while (cursor);
        return rows;
      },
    };
  };
  return {app, office, approver: as('approver'), employee: as('employee')};
}
