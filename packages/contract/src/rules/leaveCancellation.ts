import {MAX_COMMENT_LENGTH} from '../limits';
import type {FiledRequest} from '../wire/requests';
import {textLength} from './text';

export type FiledLeave = Extract<FiledRequest, {kind: 'leave'}>;

export const isCancelled = ({cancellation}: FiledLeave) =>
  cancellation?.status === 'approved';

export function leaveCancellationProblem(
  leave: FiledLeave | undefined,
  today: string,
  reason = '',
) {
  if (leave?.status !== 'approved') {
    return 'leaveNotCancellable';
  }
  if (isCancelled(leave) || leave.cancellation?.status === 'pending') {
    return 'alreadyCancelled';
  }
  if (leave.payload.startDate <= today) {
    return 'leaveHasBegun';
  }
  return textLength(reason) > MAX_COMMENT_LENGTH ? 'reasonTooLong' : undefined;
}
