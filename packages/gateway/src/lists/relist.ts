import {sql} from 'kysely';
import {approvalTabSchema} from '@companion/contract';
import type {Summary} from '../adapters/Adapter';
import {now} from '../database/time';
import type {Caller} from '../Gateway';
import {openSession} from '../signIn/sessions';
import {approvalList} from './approvalList';
import {
  idIsIn,
  nextNumber,
  removal,
  rowsIn,
  updateAccount,
  updateRowsIn,
  writeIndex,
} from './documents';
import {BATCH_SIZE, refresh} from './refresh';

/** For more changes than a caller should wait for. They are read when a page needs them, or in the background. */
export const markForReading = (caller: Caller, ids: string[]) =>
  writeIndex(caller, async writer => {
    await updateRowsIn(writer, 'approvals')
      .set({needsReading: true, ticket: nextNumber, revision: nextNumber})
      .where(idIsIn(ids))
      .where('status', '!=', 'removed')
      .execute();
    await updateAccount(writer).set({historyListedAt: null}).execute();
  });

/** Makes the tabs' counts and order those of the ERP, without reading any item. */
export const relist = (
  caller: Caller,
  summaries: Summary[],
  {ticket, rightsChanged}: {ticket: number; rightsChanged: boolean},
) =>
  writeIndex(caller, async writer => {
    const {db, account} = writer;
    const unique = [...new Map(summaries.map(one => [one.id, one])).values()];
    await sql`
      insert into documents (account_id, list, id, status, sorted_at, needs_reading, ticket, revision)
      select ${account.id}, 'approvals', id, status, at, true, ${ticket}, ${nextNumber}
      from json_to_recordset(${JSON.stringify(unique)}) as summary (id text, status text, at timestamptz)
      on conflict (account_id, list, id) do update
      set status = excluded.status, sorted_at = excluded.sorted_at, needs_reading = true,
        ticket = excluded.ticket, revision = excluded.revision
      where documents.status <> excluded.status and documents.ticket < excluded.ticket
    `.execute(db);
    const older = updateRowsIn(writer, 'approvals').where(
      'ticket',
      '<',
      ticket,
    );
    await older
      .set({
        status: 'missing',
        needsReading: true,
        ticket,
        revision: nextNumber,
      })
      .where('status', 'in', approvalTabSchema.options)
      .where(
        sql<boolean>`id not in (select unnest(${unique.map(({id}) => id)}::text[]))`,
      )
      .execute();
    if (rightsChanged) {
      // The ERP cannot say who may see what it no longer has.
      await older.set(removal).where('isLastCopy', '=', true).execute();
    }
    await updateAccount(writer)
      .set({historyListedAt: now, listedRights: account.rights})
      .execute();
  });

/** Reads every row that needs it, one batch at a time. */
export const readTheRest = (first: Caller) =>
  first.sharedRuns.join(`reading ${first.sessionId}`, async () => {
    while (!first.background.stopping.aborted) {
      const rows = await rowsIn(first, 'approvals')
        .select('id')
        .where('needsReading', '=', true)
        .orderBy('sortedAt', 'desc')
        .limit(BATCH_SIZE)
        .execute();
      // Opened for each batch, so that signing out ends the work.
      const caller =
        rows.length > 0 && (await openSession(first, first.sessionId));
      if (!caller) {
        return rows.length === 0;
      }
      await refresh(
        caller,
        approvalList,
        rows.map(({id}) => id),
      );
    }
    return false;
  });

export function readTheRestLater(caller: Caller) {
  void caller.background.run('Indexing', () => readTheRest(caller));
}
