import {type ChangeTags, PAGE_SIZE, REASONS} from '@companion/contract';
import {readCursor, Refusal, writeCursor} from '@companion/server';
import {DAY} from '../database/time';
import {renderAhead} from '../files/pdfs';
import type {Caller} from '../Gateway';
import {asItem} from './approvalList';
import {approvalRows, checkedRows, countsOf} from './checkedRows';
import {indexStateOf, latestRevision} from './documents';
import {readTheRestLater} from './relist';
import {sync} from './sync';

/** How long the index remembers that a row was removed. */
export const CHANGES_KEPT_DAYS = 30;

/** Past this many changes, reading the lists afresh is quicker. */
const MAX_CHANGES = 500;

const expired = () =>
  new Refusal(410, REASONS.cursorExpired, 'Read the lists afresh.');

export async function changesCursorOf(caller: Caller) {
  const {epoch} = await indexStateOf(caller);
  const revision = await latestRevision(caller, 'approvals');
  return writeCursor(epoch, revision, Date.now());
}

export async function listChanges(caller: Caller, since: string) {
  const [epoch = '', revision, issuedAt] = readCursor(
    since,
    /^(\S+) (\d{1,15}) (\d+)$/,
  );
  if (
    epoch !== (await indexStateOf(caller)).epoch ||
    Date.now() - Number(issuedAt) > CHANGES_KEPT_DAYS * DAY * 1000
  ) {
    throw expired();
  }
  await sync(caller, 'approvals');
  const query = approvalRows(caller)
    .where('revision', '>', Number(revision))
    .orderBy('revision')
    .limit(PAGE_SIZE + 1);
  if (await query.offset(MAX_CHANGES).executeTakeFirst()) {
    throw expired();
  }
  const found = await checkedRows(caller, () => query.execute());
  const rows = found.slice(0, PAGE_SIZE);
  const hasMore = found.length > rows.length;
  const items = rows.flatMap(({content}) => content ?? []);
  readTheRestLater(caller);
  renderAhead(caller, items);
  return {
    items: items.map(item => asItem(caller, item)),
    removedIds: rows.filter(row => !row.content).map(({id}) => id),
    counts: await countsOf(caller),
    hasMore,
    cursor: writeCursor(
      epoch,
      rows.at(-1)?.revision ?? Number(revision),
      hasMore ? Number(issuedAt) : Date.now(),
    ),
  };
}

/** Only for what the index holds, as an ERP does not say when balances or categories change. */
export async function changeTagsOf(caller: Caller): Promise<ChangeTags> {
  const {epoch} = await indexStateOf(caller);
  await sync(caller, 'approvals', 'requests');
  return {
    approvals: writeCursor(epoch, await latestRevision(caller, 'approvals')),
    requests: writeCursor(epoch, await latestRevision(caller, 'requests')),
  };
}
