import {MAX_COMMENT_LENGTH} from '../limits';
import type {LeaveType} from '../wire/leave';
import {chargeLeave} from './leaveBalance';
import type {LeaveCount} from './leaveCount';
import type {LeaveRangeProblem} from './leaveRange';
import {textLength} from './text';

export type LeaveRequestProblem =
  | LeaveRangeProblem
  | 'halfDayNotAllowed'
  | 'noWorkingDays'
  | 'overBalance'
  | 'attachmentRequired'
  | 'reasonTooLong';

/** The first thing that blocks submission. Overlaps and pending leave only warn. */
export function leaveRequestProblem(
  type: LeaveType,
  count: LeaveCount,
  request: {
    startHalf: boolean;
    endHalf: boolean;
    reason: string;
    hasAttachment: boolean;
  },
  charge = chargeLeave(type, count.days),
): LeaveRequestProblem | undefined {
  if (count.problem) {
    return count.problem;
  }
  if (!type.allowsHalfDay && (request.startHalf || request.endHalf)) {
    return 'halfDayNotAllowed';
  }
  if (count.total === 0) {
    return 'noWorkingDays';
  }
  if (!type.allowsNegativeBalance && charge.problem === 'overBalance') {
    return 'overBalance';
  }
  if (type.requiresAttachment && !request.hasAttachment) {
    return 'attachmentRequired';
  }
  return textLength(request.reason) > MAX_COMMENT_LENGTH
    ? 'reasonTooLong'
    : undefined;
}
