// Each `accept…` gives the payload with the ERP's own labels and figures, or throws a 422.
import {
  type BookedLeave,
  canResubmit,
  chargeLeave,
  countLeave,
  type EFormPayload,
  eformProblems,
  type EFormTemplate,
  type ExpenseOptions,
  type ExpensePayload,
  expenseProblems,
  type FiledRequest,
  type LeaveCancellationPayload,
  leaveCancellationProblem,
  type LeavePayload,
  leaveRequestProblem,
  leavesOverlap,
  type LeaveType,
  MAX_ATTACHMENT_BYTES,
  MAX_RECEIPT_BYTES,
  type ReturnToWorkPayload,
  returnToWorkProblem,
  type Submission,
  type WorkCalendar,
} from '@companion/contract';
import {refusalOf} from './ruleRefusals';

/** The files that a request names, by line; a line without one leaves a gap. */
export const fileUrisOf = ({kind, payload}: Submission | FiledRequest) =>
  kind === 'expense'
    ? payload.lines.map(line => line.receiptUri)
    : [kind === 'leave' ? payload.attachmentUri : undefined];

export function checkFile(
  {kind}: Submission,
  file: {type: string; size: number} | undefined,
  takesPdfReceipts: boolean,
) {
  if (!file) {
    throw refusalOf('fileMissing');
  }
  const isReceipt = kind === 'expense';
  const isPdf = file.type === 'application/pdf';
  if (isReceipt && isPdf && !takesPdfReceipts) {
    throw refusalOf('fileTypeNotAllowed');
  }
  const maxBytes =
    isReceipt && !isPdf ? MAX_RECEIPT_BYTES : MAX_ATTACHMENT_BYTES;
  if (file.size > maxBytes) {
    throw refusalOf('fileTooLarge');
  }
}

export function acceptLeave(
  leave: LeavePayload,
  own: {types: LeaveType[]; calendar: WorkCalendar; booked: BookedLeave[]},
) {
  const type = own.types.find(({id}) => id === leave.leaveTypeId);
  if (!type) {
    throw refusalOf('unknownLeaveType');
  }
  const count = countLeave({...type, ...own.calendar, ...leave});
  const problem = leaveRequestProblem(type, count, {
    ...leave,
    hasAttachment: Boolean(leave.attachmentUri),
  });
  if (problem) {
    throw refusalOf(problem);
  }
  if (!type.allowsNegativeBalance && chargeLeave(type, count.days).problem) {
    throw refusalOf('overBalanceLessPending');
  }
  if (own.booked.some(booked => leavesOverlap(booked, leave))) {
    throw refusalOf('overlap');
  }
  return {...leave, durationDays: count.total, leaveTypeName: type.name};
}

export function acceptReturn(back: ReturnToWorkPayload, booked: BookedLeave[]) {
  const leave = booked.find(({requestId}) => requestId === back.leaveRequestId);
  const problem = returnToWorkProblem(leave, back);
  if (problem || !leave) {
    throw refusalOf(problem ?? 'leaveNotApproved');
  }
  return {
    ...back,
    leaveTypeName: leave.leaveTypeName,
    leaveStartDate: leave.startDate,
    leaveEndDate: leave.endDate,
  };
}

export function acceptCancellation(
  cancellation: LeaveCancellationPayload,
  request: FiledRequest | undefined,
  today: string,
) {
  const leave = request?.kind === 'leave' ? request : undefined;
  const problem = leaveCancellationProblem(leave, today, cancellation.reason);
  if (problem || !leave) {
    throw refusalOf(problem ?? 'leaveNotCancellable');
  }
  const {leaveTypeName, startDate, endDate, durationDays} = leave.payload;
  return {
    ...cancellation,
    leaveTypeName,
    leaveStartDate: startDate,
    leaveEndDate: endDate,
    durationDays,
  };
}

export function acceptForm(form: EFormPayload, templates: EFormTemplate[]) {
  const template = templates.find(({id}) => id === form.templateId);
  if (!template) {
    throw refusalOf('unknownTemplate');
  }
  const [first] = eformProblems(template.fields, form.values);
  if (first) {
    throw refusalOf(first.problem, first.field.label);
  }
  return {...form, templateTitle: template.title, fields: template.fields};
}

export function acceptClaim(claim: ExpensePayload, options: ExpenseOptions) {
  const [first] = expenseProblems(claim, options);
  if (first) {
    const {line, field, problem} = first;
    const place = line === undefined ? 'Claim' : `Line ${line + 1}`;
    throw refusalOf(problem, `${place} ${field}`);
  }
  return claim;
}

/** The request that a resubmission replaces. */
export function acceptPrevious(previous: FiledRequest | undefined) {
  if (!previous || !canResubmit(previous)) {
    throw refusalOf(
      previous?.nextRequestId ? 'alreadyResubmitted' : 'notRejected',
    );
  }
  return previous;
}
