import {readExpenses} from '../expenses/readExpenses';
import {MissingError, noneIfForbidden} from '../http';
import {readLeave} from '../leave/readLeave';
import {type DocumentKind, MODELS, type Session} from '../user';
import {documentId, type OdooDocument, recordIdsOf} from './document';
import {readOrders} from '../orders/readOrders';

/** Makes no call for a kind that the user lacks, or for no records. */
export const readKind = async <Document>(
  session: Session,
  kind: DocumentKind,
  recordIds: number[],
  read: (session: Session, ids: number[]) => Promise<Document[]>,
) =>
  recordIds.length > 0 && session.user.kinds.includes(kind)
    ? read(session, recordIds)
    : [];

/** Leaves out what is gone, and what the user may not see. */
export async function readDocuments(session: Session, ids: string[]) {
  const [orders, leaves, expenses] = await Promise.all([
    readKind(session, 'order', recordIdsOf('order', ids), readOrders),
    readKind(session, 'leave', recordIdsOf('leave', ids), readLeave),
    readKind(session, 'expense', recordIdsOf('expense', ids), readExpenses),
  ]);
  const all: OdooDocument[] = [...orders, ...leaves, ...expenses];
  return {all, leaves};
}

export async function filterVisibleDocuments(session: Session, ids: string[]) {
  const visible = await Promise.all(
    session.user.kinds.map(kind =>
      readKind(
        session,
        kind,
        recordIdsOf(kind, ids),
        async ({odoo}, recordIds) => {
          const found = await odoo
            .searchIds(MODELS[kind], [['id', 'in', recordIds]])
            .catch(noneIfForbidden);
          return found.map(id => documentId(kind, id));
        },
      ),
    ),
  );
  return visible.flat();
}

/** Of ids that gave no document, those that the user can read all the same, and those that were deleted. The rest are forbidden. */
export async function explainMissing(session: Session, ids: string[]) {
  const {odoo, user} = session;
  const visible = await filterVisibleDocuments(session, ids);
  const hidden = ids.filter(id => !visible.includes(id));
  const deleted: string[] = [];
  for (const kind of user.kinds) {
    for (const id of recordIdsOf(kind, hidden)) {
      // Reading a deleted record gives nothing or a MissingError, and a forbidden one an AccessError.
      await odoo
        .call(MODELS[kind], 'read', {ids: [id], fields: ['state']})
        .then(
          () => deleted.push(documentId(kind, id)),
          error =>
            error instanceof MissingError
              ? deleted.push(documentId(kind, id))
              : noneIfForbidden(error),
        );
    }
  }
  return {visible, deleted};
}
