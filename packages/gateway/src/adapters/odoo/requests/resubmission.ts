import type {OdooDocument} from '../documents/document';
import {postNote} from '../thread';
import type {Session} from '../user';
import {unique} from '../values';
import {findRequests} from './readRequests';
import {linkedRequestId} from './requestOf';

/** Odoo has no link between a rejected request and its second try, so each gets a note. */
export async function linkAttempts(
  session: Session,
  previousId: string,
  nextId: string,
) {
  const found = await findRequests(session, [previousId, nextId]);
  const [previous, next] = [previousId, nextId].map(id =>
    found.find(({request}) => request.id === id),
  );
  if (!previous || !next) {
    return;
  }
  for (const document of next.documents) {
    const text = `This replaces what was rejected in ${previous.request.reference}.`;
    await postNote(session, document, {
      kind: 'replaces',
      key: previousId,
      text,
    });
  }
  // The lines of a claim that were approved still stand.
  for (const document of previous.documents.filter(
    ({status}) => status === 'rejected',
  )) {
    const text = `This was replaced by ${next.request.reference}.`;
    await postNote(session, document, {kind: 'replacedBy', key: nextId, text});
  }
}

/** Gives the function that tells an approver what became of a document's earlier try. */
export async function readPreviousAttempts(
  session: Session,
  documents: OdooDocument[],
) {
  const retries = documents.filter(document =>
    linkedRequestId(document, 'replaces'),
  );
  const found = await Promise.all(
    unique(retries.map(({employeeId}) => employeeId)).map(employeeId =>
      findRequests(
        session,
        retries.flatMap(
          each =>
            (each.employeeId === employeeId &&
              linkedRequestId(each, 'replaces')) ||
            [],
        ),
        employeeId,
      ),
    ),
  );
  return (document: OdooDocument) => {
    const id = linkedRequestId(document, 'replaces');
    const previous = found
      .flat()
      .find(({request}) => request.id === id)?.documents;
    const rejected = previous?.find(({status}) => status === 'rejected');
    const step = rejected?.steps.find(({status}) => status === 'rejected');
    return (
      rejected && {
        docNumber: rejected.content.docNumber,
        rejectedBy: step?.approverName,
        rejectedAt: step?.decidedAt,
        comment: step?.comment,
      }
    );
  };
}
