import {found} from '@companion/server';
import type {Reading} from '../adapters/Adapter';
import {now} from '../database/time';
import type {Caller} from '../Gateway';
import {raiseAlerts} from './raiseAlerts';
import {
  drawTicket,
  idIsIn,
  nextNumber,
  removal,
  rowsIn,
  updateRowsIn,
  writeIndex,
} from './documents';
import type {Content, List} from './List';

export const BATCH_SIZE = 100;

const readRows = (caller: Caller, list: List<Content>, ids: string[]) =>
  rowsIn(caller, list.name)
    .select(['id', 'status', 'content', 'isLastCopy', 'ticket', 'revision'])
    .where(idIsIn(ids))
    .execute();

type Row = Awaited<ReturnType<typeof readRows>>[number];

/** A row's first reading is no change: the app has no copy of it. */
const isUnchanged = (row: Row, document: Content) =>
  row.status === document.status &&
  (!row.content || JSON.stringify(row.content) === JSON.stringify(document));

function lastCopyOf<Document extends Content>(list: List<Document>, row?: Row) {
  const earlier = row?.content as Document | undefined;
  if (row?.isLastCopy) {
    return earlier;
  }
  return earlier?.status === 'pending' || earlier?.status === 'withdrawn'
    ? list.asWithdrawn(earlier, new Date().toISOString())
    : undefined;
}

async function forget(
  writer: Caller,
  list: List<Content>,
  ids: string[],
  ticket: number,
) {
  if (ids.length === 0) {
    return;
  }
  await updateRowsIn(writer, list.name)
    .set({...removal, ticket})
    .where(idIsIn(ids))
    .execute();
  await writer.db
    .deleteFrom('alerts')
    .where('accountId', '=', writer.account.id)
    .where('list', '=', list.name)
    .where('documentId', 'in', ids)
    .execute();
}

function save<Document extends Content>(
  caller: Caller,
  list: List<Document>,
  ids: string[],
  reading: Reading<Document>,
  ticket: number,
) {
  return writeIndex(caller, async (writer, indexedSince) => {
    const rows = await readRows(writer, list, ids);
    const isRecent = (time?: string | null) =>
      Date.parse(time ?? '') >= indexedSince.getTime();
    const results = ids.map(id => {
      const row = rows.find(other => other.id === id);
      const live = reading.found.find(other => other.id === id);
      const isGone = !live && reading.withdrawnIds.includes(id);
      const document = isGone ? lastCopyOf(list, row) : live;
      return {id, row, document, isGone};
    });
    const newer = results.filter(({row}) => !row || row.ticket < ticket);

    const values = newer.flatMap(({id, row, document, isGone}) => {
      if (!document) {
        return [];
      }
      const {searchTexts, ...columns} = list.columnsOf(document);
      return {
        ...columns,
        accountId: caller.account.id,
        list: list.name,
        id,
        status: document.status,
        sortedAt: new Date(columns.sortedAt),
        startedAt: new Date(columns.startedAt),
        content: JSON.stringify(document),
        searchTexts: JSON.stringify(searchTexts),
        needsReading: false,
        isLastCopy: isGone,
        ticket,
        readAt: now,
        revision: row && isUnchanged(row, document) ? row.revision : nextNumber,
      };
    });
    if (values.length > 0) {
      await writer.db
        .deleteFrom('documents')
        .where('accountId', '=', caller.account.id)
        .where('list', '=', list.name)
        .where(idIsIn(values.map(({id}) => id)))
        .execute();
      await writer.db.insertInto('documents').values(values).execute();
    }
    const lost = newer.filter(
      ({row, document}) => !document && row && row.status !== 'removed',
    );
    await forget(
      writer,
      list,
      lost.map(({id}) => id),
      ticket,
    );
    await raiseAlerts(
      writer,
      list.name,
      newer.flatMap(({row, document}) => {
        const earlier = (row?.content ?? undefined) as Document | undefined;
        return document ? list.alertsOf(document, earlier, isRecent) : [];
      }),
    );
    return results.flatMap(({document}) => document ?? []);
  });
}

/** Reads documents from the ERP into the index, with their alerts, and gives those that the employee may see. */
export async function refresh<Document extends Content>(
  caller: Caller,
  list: List<Document>,
  ids: Iterable<string>,
) {
  const rest = [...new Set(ids)];
  const documents: Document[] = [];
  while (rest.length > 0) {
    const batch = rest.splice(0, BATCH_SIZE);
    const ticket = await drawTicket(caller);
    const reading = await list.read(caller, batch);
    documents.push(...(await save(caller, list, batch, reading, ticket)));
  }
  return documents;
}

/** One document as the ERP has it now, or a 404. */
export async function readFresh<Document extends Content>(
  caller: Caller,
  list: List<Document>,
  id: string,
) {
  const [document] = await refresh(caller, list, [id]);
  return found(document, 'document');
}

/** For the answer to a repeated write: an older copy than the index's would outlive its change tag in the app. */
export async function latestCopy<Document extends Content>(
  caller: Caller,
  list: List<Document>,
  first: Document,
) {
  const [row] = await readRows(caller, list, [first.id]);
  return (row?.content as Document | null | undefined) ?? first;
}

/** Asks the ERP whether the employee may still see these rows, and reads again those that they may not. */
export async function checkVisible(
  caller: Caller,
  list: List<Content>,
  rows: Array<{id: string; isLastCopy: boolean}>,
) {
  const ids = rows.filter(row => !row.isLastCopy).map(({id}) => id);
  const visible = new Set(
    ids.length > 0 ? await caller.erp.filterVisible(list.name, ids) : [],
  );
  const lost = ids.filter(id => !visible.has(id));
  const kept = await refresh(caller, list, lost);
  return {
    hasChanged: lost.length > 0,
    lostIds: lost.filter(id => !kept.some(document => document.id === id)),
  };
}
