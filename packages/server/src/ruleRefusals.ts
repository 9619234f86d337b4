import {MAX_LEAVE_SPAN_DAYS} from '@companion/contract';
import {Refusal} from './refusal';

const SENTENCES: Record<string, string> = {
  unknownLeaveType: 'That leave type is no longer offered.',
  endBeforeStart: 'The leave ends before it starts.',
  tooLong: `Leave can span at most ${MAX_LEAVE_SPAN_DAYS} days.`,
  halfDayNotAllowed: 'This leave type is taken in whole days.',
  noWorkingDays: 'Those dates hold no working day.',
  overBalance: 'Your balance does not cover this leave.',
  overBalanceLessPending:
    'Your balance does not cover this leave as well as the leave still pending.',
  overlap: 'You already have leave on some of these days.',
  attachmentRequired: 'This leave type needs a supporting document.',
  reasonTooLong: 'The reason is too long.',
  leaveNotApproved: 'A return to work needs an approved leave of your own.',
  alreadyReturned: 'A return to work has already been filed for that leave.',
  beforeLeaveStart: 'The return date is before the leave began.',
  notesTooLong: 'The notes are too long.',
  leaveNotCancellable: 'Only an approved leave of your own can be cancelled.',
  alreadyCancelled: 'That leave already has a cancellation.',
  leaveHasBegun: 'That leave has already begun.',
  notRejected: 'Only a rejected request of your own can be resubmitted.',
  alreadyResubmitted: 'That request has already been fixed and resubmitted.',
  kindNotOffered: 'That kind of request is not offered.',
  fileTypeNotAllowed: 'A receipt must be a picture.',
  unknownTemplate: 'That form is no longer offered.',
  fileMissing: 'An attached file was never uploaded.',
  fileTooLarge: 'An attached file is too large.',
};

const ABOUT_A_FIELD: Record<string, string> = {
  required: 'is required',
  tooLong: 'is too long',
  overMax: 'is over the maximum',
  notAnOption: 'is not one of the choices',
  notPositive: 'must be more than 0',
  tooManyDecimals: 'has too many decimals',
  noDecimals: 'cannot have decimals in this currency',
  wrongTotal: 'is not the sum of its lines',
};

/** A broken rule in the ERP's own words, which the app shows as they are. */
export const refusalOf = (reason: string, field?: string) =>
  new Refusal(
    422,
    reason,
    field
      ? `${field} ${ABOUT_A_FIELD[reason] ?? 'is not valid'}.`
      : (SENTENCES[reason] ?? 'The request is not valid.'),
  );
