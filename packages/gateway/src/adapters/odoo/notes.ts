import {currentStep} from '@companion/contract';
import type {Note} from '../Adapter';
import {ErpRefusal} from '../errors';
import type {OdooDocument} from './documents/document';
import {readDocuments} from './documents/readDocuments';
import {isClaimId} from './expenses/claims';
import {findRequests} from './requests/readRequests';
import {awaitsAnswer} from './requests/requestOf';
import {postNote} from './thread';
import type {Session} from './user';

/** Of a claim's lines, an answer goes to each that was asked about, and anything else to one. */
function linesFor({kind, key}: Note, lines: OdooDocument[]) {
  const asked = kind === 'answer' ? lines.filter(awaitsAnswer) : [];
  if (asked.length > 0) {
    return asked;
  }
  const isPosted = lines.some(({thread}) =>
    thread.some(({mark}) => mark?.key === key),
  );
  return isPosted
    ? []
    : lines.filter(({status}) => status === 'pending').slice(0, 1);
}

async function documentsFor(session: Session, id: string, note: Note) {
  const found = isClaimId(id)
    ? (await findRequests(session, [id]))[0]?.documents
    : (await readDocuments(session, [id])).all;
  if (!found?.length) {
    throw new ErpRefusal('It is no longer in Odoo.');
  }
  return isClaimId(id) ? linesFor(note, found) : found;
}

function recipientsOf({kind}: Note, {requester, steps, status}: OdooDocument) {
  return kind === 'answer' || kind === 'reminder'
    ? currentStep(steps, status)?.holders
    : [requester];
}

export async function writeNote(session: Session, id: string, note: Note) {
  if (!note.text && note.kind !== 'reminder') {
    return;
  }
  for (const document of await documentsFor(session, id, note)) {
    // Odoo has already posted the reason for which an expense was refused.
    if (document.kind !== 'expense' || note.kind !== 'reject') {
      await postNote(session, document, note, recipientsOf(note, document));
    }
  }
}
