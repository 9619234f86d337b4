import type {Domain} from '../Client';
import {MESSAGE, type MessageRow, threadReader} from '../thread';
import type {Session} from '../user';
import type {Optional} from '../values';

interface FlatMessage extends Omit<MessageRow, 'author_id'> {
  res_id: number;
  author_id: Optional<number>;
}

/** What Odoo itself writes in a history, as against what people do. */
export const IS_AUTOMATIC = ['message_type', '=', 'notification'];

/**
 * For telling how thousands of documents were decided. Gives the function that lists one's entries: only those
 * that are `wanted`, and with no authors' names, which would double the time that Odoo takes.
 */
export async function readChanges(
  session: Session,
  model: string,
  records: Array<{id: number}>,
  wanted: Domain = [IS_AUTOMATIC],
) {
  const [rows, threadOf] = await Promise.all([
    session.odoo.searchFlat<FlatMessage>(
      'mail.message',
      [
        ['model', '=', model],
        ['res_id', 'in', records.map(({id}) => id)],
        ...wanted,
      ],
      ['res_id', ...Object.keys(MESSAGE)],
    ),
    threadReader(session),
  ]);
  const byRecord = new Map<number, MessageRow[]>();
  for (const row of rows) {
    const author = row.author_id
      ? {id: row.author_id, display_name: ''}
      : false;
    byRecord.set(row.res_id, [
      ...(byRecord.get(row.res_id) ?? []),
      {...row, author_id: author},
    ]);
  }
  return (recordId: number) => threadOf(byRecord.get(recordId) ?? []);
}
