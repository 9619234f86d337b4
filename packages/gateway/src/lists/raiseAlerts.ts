import type {ListName} from '../adapters/Adapter';
import {announceAlert} from '../database/notifications';
import type {Caller} from '../Gateway';
import type {NewAlert} from './List';

/** Call it inside `writeIndex`. */
export async function raiseAlerts(
  {db, account}: Caller,
  list: ListName,
  alerts: NewAlert[],
) {
  if (alerts.length === 0) {
    return;
  }
  await db
    .insertInto('alerts')
    .values(
      alerts.map(({event, content, requestKind}) => ({
        accountId: account.id,
        list,
        documentId: content.refId,
        event,
        kinds: requestKind ? [content.kind, requestKind] : [content.kind],
        content: JSON.stringify(content),
      })),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await announceAlert(db, account.id);
}
