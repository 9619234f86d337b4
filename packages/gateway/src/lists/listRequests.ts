import type {FiledRequest, RequestKind, Status} from '@companion/contract';
import {pageOf} from '@companion/server';
import type {Caller} from '../Gateway';
import {idIsIn, rowsIn} from './documents';
import {asRequest} from './requestList';
import {searchFilter} from './search';
import {sync} from './sync';

interface Query {
  status?: Status;
  kind?: RequestKind;
  q?: string;
  cursor?: string;
}

export async function listRequests(
  caller: Caller,
  hiddenKinds: string[],
  {status, kind, q, cursor}: Query,
) {
  const matches = q === undefined ? () => true : searchFilter(q);
  await sync(caller, 'requests');
  const all = await rowsIn(caller, 'requests')
    .select(['id', 'kind', 'sortedAt', 'searchTexts'])
    .where('status', status ? '=' : '!=', status ?? 'removed')
    .execute();
  const wanted = all.filter(
    row =>
      (!kind || row.kind === kind) &&
      !hiddenKinds.includes(String(row.kind)) &&
      matches(row),
  );
  const page = pageOf(wanted, row => row.sortedAt.toISOString(), cursor);
  const rows = await rowsIn(caller, 'requests')
    .select('content')
    .where(idIsIn(page.items.map(({id}) => id)))
    .where('content', 'is not', null)
    .orderBy('sortedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return {
    ...page,
    items: rows.map(({content}) => asRequest(caller, content as FiledRequest)),
  };
}
