import {MAX_COMMENT_LENGTH} from '../limits';
import type {Status} from '../wire/approvals';
import type {ReturnToWorkPayload} from '../wire/requests';
import {isCalendarDate} from './calendarDays';
import {textLength} from './text';

interface LinkedLeave {
  status: Status;
  startDate: string;
  /** A pending or approved return exists. A rejected or withdrawn one does not count. */
  hasReturn: boolean;
}

export type ReturnToWorkProblem =
  | 'leaveNotApproved'
  | 'alreadyReturned'
  | 'invalidDate'
  | 'beforeLeaveStart'
  | 'notesTooLong';

export const canReturnFrom = (leave: LinkedLeave) =>
  leave.status === 'approved' && !leave.hasReturn;

export function returnToWorkProblem(
  leave: LinkedLeave | undefined,
  {returnDate, notes}: Pick<ReturnToWorkPayload, 'returnDate' | 'notes'>,
): ReturnToWorkProblem | undefined {
  if (leave?.status !== 'approved') {
    return 'leaveNotApproved';
  }
  if (leave.hasReturn) {
    return 'alreadyReturned';
  }
  if (!isCalendarDate(returnDate)) {
    return 'invalidDate';
  }
  if (returnDate < leave.startDate) {
    return 'beforeLeaveStart';
  }
  return textLength(notes) > MAX_COMMENT_LENGTH ? 'notesTooLong' : undefined;
}
