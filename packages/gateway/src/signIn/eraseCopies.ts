import {type Kysely, sql} from 'kysely';
import {ERASED, type Tables} from '../database/tables';

/**
 * Erases what the gateway has read of the ERP for an employee who is no longer signed in anywhere. It keeps what
 * nothing else has: their withdrawn requests, their uploads, and the keys that stop repeats.
 */
export async function eraseCopies(db: Kysely<Tables>, accountId: string) {
  const queries = [
    db
      .updateTable('accounts')
      .set({
        epoch: sql`default`,
        indexedSince: sql`default`,
        changesCursor: null,
        historyListedAt: null,
      })
      .where('id', '=', accountId),
    db
      .deleteFrom('documents')
      .where('accountId', '=', accountId)
      .where(eb => eb('list', '=', 'approvals').or('isLastCopy', '=', false)),
    db.deleteFrom('alerts').where('accountId', '=', accountId),
    db
      .updateTable('intents')
      .set({body: 'null', result: JSON.stringify(ERASED)})
      .where('accountId', '=', accountId)
      .where('result', 'is not', null),
    db
      .deleteFrom('pdfs')
      .where(({not, exists, selectFrom}) =>
        not(
          exists(
            selectFrom('documents')
              .select('id')
              .whereRef('id', '=', 'pdfs.documentId')
              .where('status', '!=', 'removed'),
          ),
        ),
      ),
  ];
  for (const query of queries) {
    await query.execute();
  }
}
