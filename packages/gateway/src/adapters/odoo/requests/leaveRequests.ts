import {type RequestAction, roundDays} from '@companion/contract';
import {htmlToText} from '../html';
import {hoursOf, type LeaveDocument} from '../leave/readLeave';
import {type LeaveRow, rangeOf} from '../leave/rows';
import {todayIn} from '../values';
import {followUpsOn, requestOf} from './requestOf';

/** Odoo changes the leave itself, where the contract has a request of its own. */
export const cancellationId = (leaveId: number) => `cancellation-${leaveId}`;

const wasCancelledByOwner = ({cancelled, requester}: LeaveDocument) =>
  cancelled?.author.id === requester.id;

/** The contract has dates and days only, so the label says which hours. */
function labelOf(row: LeaveRow) {
  const {name} = row.holiday_status_id;
  const hours = hoursOf(row);
  return hours ? `${name}, ${hours.from}–${hours.to}` : name;
}

function actionsOn(leave: LeaveDocument): RequestAction[] {
  const {status, row} = leave;
  // Odoo compares dates in UTC, and refuses to delete leave from an earlier one.
  const isPast = row.date_from.slice(0, 10) < todayIn('UTC');
  const canWithdraw = status === 'pending' && (row.can_cancel || !isPast);
  const canCancel =
    row.state === 'validate' &&
    row.can_cancel &&
    row.request_date_from > todayIn(row.tz);
  return [
    ...(canWithdraw ? (['withdraw'] as const) : []),
    ...(canCancel ? (['cancel'] as const) : []),
    ...followUpsOn([leave]),
  ];
}

export function toLeaveRequest(leave: LeaveDocument) {
  const {row, cancelled, attachments} = leave;
  return {
    ...requestOf(leave),
    kind: 'leave' as const,
    actions: actionsOn(leave),
    cancelsAtOnce: true,
    cancellation: cancelled && {
      requestId: wasCancelledByOwner(leave) ? cancellationId(row.id) : null,
      status: 'approved' as const,
      decidedAt: cancelled.at,
    },
    payload: {
      leaveTypeId: String(row.holiday_status_id.id),
      leaveTypeName: labelOf(row),
      ...rangeOf(row),
      durationDays: roundDays(row.number_of_days),
      reason: leave.reason,
      attachmentUri: attachments[0]?.id,
      attachmentName: attachments[0]?.name,
    },
  };
}

/** Undefined unless the employee cancelled it after its approval. */
export function toCancellationRequest(leave: LeaveDocument) {
  const {row, cancelled, thread} = leave;
  if (!cancelled || !wasCancelledByOwner(leave)) {
    return undefined;
  }
  // The reason is the second paragraph of what Odoo posts with the change.
  const notice = thread.findLast(
    ({id, at, type, author}) =>
      id < cancelled.id &&
      at === cancelled.at &&
      type === 'system' &&
      author.id === cancelled.author.id,
  );
  const reason = /<\/p>\s*<p>(.*)<\/p>/s.exec(notice?.html ?? '')?.[1] ?? '';
  return {
    id: cancellationId(row.id),
    kind: 'leaveCancellation' as const,
    status: 'approved' as const,
    reference: leave.content.docNumber,
    submittedAt: cancelled.at,
    decidedAt: cancelled.at,
    steps: [],
    actions: [],
    attachments: [],
    payload: {
      leaveRequestId: leave.id,
      reason: htmlToText(reason.replaceAll('\n', '<br>')),
      leaveTypeName: labelOf(row),
      leaveStartDate: row.request_date_from,
      leaveEndDate: row.request_date_to,
      durationDays: roundDays(row.number_of_days),
    },
  };
}
