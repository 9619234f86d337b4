import type {LeaveCancellationPayload, Submission} from '@companion/contract';
import type {FileContent} from '@companion/server';
import {ErpRefusal} from '../../errors';
import {recordIdsOf} from '../documents/document';
import {readKind} from '../documents/readDocuments';
import {fileClaim} from '../expenses/fileClaim';
import {cancelLeave, fileLeave} from '../leave/fileLeave';
import {readLeave} from '../leave/readLeave';
import {MODELS, type Session} from '../user';
import {cancellationId} from './leaveRequests';
import {findRequests} from './readRequests';
import {linkAttempts} from './resubmission';

type ReadFile = (uri: string) => Promise<FileContent>;

async function fileCancellation(
  session: Session,
  {leaveRequestId, reason}: LeaveCancellationPayload,
) {
  const [leave] = await readLeave(
    session,
    recordIdsOf('leave', [leaveRequestId]),
  );
  if (
    !leave ||
    leave.employeeId !== session.user.employeeId ||
    leave.status !== 'approved'
  ) {
    throw new ErpRefusal('Only your own approved leave can be cancelled.');
  }
  if (!leave.cancelled) {
    await cancelLeave(session, leave.recordId, reason);
  } else if (leave.cancelled.author.id !== session.user.partnerId) {
    throw new ErpRefusal('This leave has already been cancelled.');
  }
  return cancellationId(leave.recordId);
}

function file(session: Session, submission: Submission, readFile: ReadFile) {
  switch (submission.kind) {
    case 'leave':
      return fileLeave(
        session,
        submission.localId,
        submission.payload,
        readFile,
      );
    case 'expense':
      return fileClaim(
        session,
        submission.localId,
        submission.payload,
        readFile,
      );
    case 'leaveCancellation':
      return fileCancellation(session, submission.payload);
    default:
      throw new ErpRefusal('Odoo has no such kind of request.');
  }
}

export async function submit(
  session: Session,
  submission: Submission,
  readFile: ReadFile,
) {
  const id = await file(session, submission, readFile);
  if (submission.previousRequestId) {
    // The request stands even if Odoo takes no note on it.
    await linkAttempts(session, submission.previousRequestId, id).catch(
      error => {
        if (!(error instanceof ErpRefusal)) {
          throw error;
        }
      },
    );
  }
  return id;
}

export async function withdraw(session: Session, requestId: string) {
  const {odoo} = session;
  const [leave] = await readKind(
    session,
    'leave',
    recordIdsOf('leave', [requestId]),
    readLeave,
  );
  if (leave?.status === 'pending') {
    // Until its first approval, Odoo's only way to take leave back is to delete it.
    await (leave.row.can_cancel
      ? cancelLeave(session, leave.recordId, '')
      : odoo.write(MODELS.leave, 'unlink', {ids: [leave.recordId]}));
  } else if (!leave) {
    const [claim] = await findRequests(session, [requestId]);
    const ids = claim?.documents
      .filter(({status}) => status === 'pending')
      .map(({recordId}) => recordId);
    await odoo.write(MODELS.expense, 'action_reset', {ids: ids ?? []});
  }
}
