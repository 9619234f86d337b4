import type {Submission} from '@companion/contract';
import {
  acceptCancellation,
  acceptClaim,
  acceptForm,
  acceptLeave,
  acceptReturn,
  checkFile,
  fileUrisOf,
  refusalOf,
} from '@companion/server';
import type {AccountName} from './accounts';
import {fileAt} from './files';
import {bookedLeaveOf, calendarBetween, leaveTypesOf} from './leave';
import {offers, todayIn, type World} from './world';

interface Filing {
  world: World;
  account: AccountName;
}

function acceptPayload({world, account}: Filing, {kind, payload}: Submission) {
  const booked = bookedLeaveOf(world, account);
  switch (kind) {
    case 'leave': {
      const types = leaveTypesOf(world, account);
      const {startDate, endDate} = payload;
      const calendar = calendarBetween(world, startDate, endDate);
      return {kind, payload: acceptLeave(payload, {types, calendar, booked})};
    }
    case 'returnToWork':
      return {kind, payload: acceptReturn(payload, booked)};
    case 'leaveCancellation': {
      const leave = world.desks[account].requests.get(payload.leaveRequestId);
      return {
        kind,
        payload: acceptCancellation(payload, leave, todayIn(world)),
      };
    }
    case 'eform':
      return {kind, payload: acceptForm(payload, world.templates)};
    case 'expense':
      return {kind, payload: acceptClaim(payload, world.expenseOptions)};
  }
}

/** The submission with the ERP's own labels and figures, or a thrown 422. */
export function accept(filing: Filing, submission: Submission) {
  const {world, account} = filing;
  if (!offers(world, submission.kind)) {
    throw refusalOf('kindNotOffered');
  }
  const accepted = acceptPayload(filing, submission);
  for (const uri of fileUrisOf(submission).filter(Boolean)) {
    const file = fileAt(world.desks[account], uri);
    const size = Buffer.isBuffer(file?.content) ? file.content.length : 0;
    checkFile(
      submission,
      file && {type: file.type, size},
      offers(world, 'pdfReceipts'),
    );
  }
  return accepted;
}
