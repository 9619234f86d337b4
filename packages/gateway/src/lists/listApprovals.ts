import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'kysely';
import {type ApprovalTab, hasFeature, PAGE_SIZE} from '@companion/contract';
import {firstPage, pageOf, readPageCursor} from '@companion/server';
import {renderAhead} from '../files/pdfs';
import type {Caller, Gateway} from '../Gateway';
import {openSession} from '../signIn/sessions';
import {asItem} from './approvalList';
import {changesCursorOf} from './changes';
import {
  approvalRows,
  checkedRows,
  countsOf,
  stillIndexing,
} from './checkedRows';
import {idIsIn, rowsIn} from './documents';
import {readTheRest, readTheRestLater} from './relist';
import {searchFilter} from './search';
import {sync} from './sync';

/** Less than the app waits for an answer. */
const SEARCH_WAIT_MS = 15_000;

interface Query {
  status?: ApprovalTab;
  q?: string;
  cursor?: string;
}

async function readTab(caller: Caller, {status = 'pending', cursor}: Query) {
  const place = cursor && readPageCursor(cursor);
  let query = approvalRows(caller)
    .where('status', '=', status)
    .orderBy('sortedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (place) {
    query = query.where(
      sql<boolean>`(sorted_at, id) < (${place.time}, ${place.id})`,
    );
  }
  const rows = await checkedRows(caller, () => query.execute());
  const counts = await countsOf(caller);
  const page = firstPage(rows, row => row.sortedAt.toISOString());
  return {...page, counts, total: counts[status]};
}

/** It waits until every item has been read: an answer from some of them would look complete. */
async function search(caller: Caller, q: string, {status, cursor}: Query) {
  const matches = searchFilter(q);
  const isRead = await Promise.race([
    readTheRest(caller),
    sleep(SEARCH_WAIT_MS, false, {ref: false}),
  ]);
  if (!isRead) {
    throw stillIndexing();
  }
  const candidates = rowsIn(caller, 'approvals')
    .select(['id', 'status', 'isLastCopy', 'needsReading'])
    .select(['sortedAt', 'startedAt', 'searchTexts'])
    .where('status', status ? '=' : '!=', status ?? 'removed');
  // All the hits are checked, and not one page of them, since their number tells something too.
  const hits = await checkedRows(caller, async () =>
    (await candidates.execute()).filter(
      row => row.needsReading || matches(row),
    ),
  );
  const page = pageOf(
    hits,
    row => ((!status && row.startedAt) || row.sortedAt).toISOString(),
    cursor,
  );
  const ids = page.items.map(({id}) => id);
  const rows = await approvalRows(caller).where(idIsIn(ids)).execute();
  return {
    ...page,
    items: ids.flatMap(id => rows.find(row => row.id === id) ?? []),
    counts: await countsOf(caller),
  };
}

export async function listApprovals(caller: Caller, query: Query) {
  await sync(caller, 'approvals');
  const changesCursor = await changesCursorOf(caller);
  const page = await (query.q === undefined
    ? readTab(caller, query)
    : search(caller, query.q, query));
  const items = page.items.flatMap(({content}) => content ?? []);
  readTheRestLater(caller);
  renderAhead(caller, items);
  return {
    ...page,
    items: items.map(item => asItem(caller, item)),
    changesCursor,
  };
}

/** Has the first page of Pending ready by the time that a phone which is signing in asks for it. */
export function prepareFirstList(gateway: Gateway, sessionId: string) {
  void gateway.background.run('Preparing the first list', async () => {
    const caller = await openSession(gateway, sessionId);
    if (caller && hasFeature(caller.account, 'approvals')) {
      await sync(caller, 'approvals');
      await readTab(caller, {});
    }
  });
}
