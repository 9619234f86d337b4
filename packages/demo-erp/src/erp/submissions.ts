import {
  chargeLeave,
  eformProblems,
  type EFormPayload,
  type ExpensePayload,
  expenseProblems,
  type LeaveCancellationPayload,
  leaveCancellationProblem,
  type LeavePayload,
  leaveRequestProblem,
  leavesOverlap,
  MAX_ATTACHMENT_BYTES,
  MAX_RECEIPT_BYTES,
  type ReturnToWorkPayload,
  returnToWorkProblem,
  type Submission,
} from '@companion/contract';
import type {AccountName} from './accounts';
import {fileAt} from './files';
import {bookedLeaveOf, countFor, leaveTypesOf} from './leave';
import {refusalOf} from '@companion/server';
import {offers, todayIn, type World} from './world';

interface Filing {
  world: World;
  account: AccountName;
}

function checkFile(
  {world, account}: Filing,
  uri: string | null | undefined,
  isReceipt = false,
) {
  if (!uri) {
    return;
  }
  const file = fileAt(world.desks[account], uri);
  if (!file) {
    throw refusalOf('fileMissing');
  }
  const isPdf = file.type === 'application/pdf';
  if (isReceipt && isPdf && !offers(world, 'pdfReceipts')) {
    throw refusalOf('fileTypeNotAllowed');
  }
  const maxBytes =
    isReceipt && !isPdf ? MAX_RECEIPT_BYTES : MAX_ATTACHMENT_BYTES;
  if (Buffer.isBuffer(file.content) && file.content.length > maxBytes) {
    throw refusalOf('fileTooLarge');
  }
}

function acceptLeave(filing: Filing, leave: LeavePayload) {
  const {world, account} = filing;
  const types = leaveTypesOf(world, account);
  const type = types.find(({id}) => id === leave.leaveTypeId);
  if (!type) {
    throw refusalOf('unknownLeaveType');
  }
  const count = countFor(world, type, leave);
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
  if (bookedLeaveOf(world, account).some(own => leavesOverlap(own, leave))) {
    throw refusalOf('overlap');
  }
  checkFile(filing, leave.attachmentUri);
  return {...leave, durationDays: count.total, leaveTypeName: type.name};
}

function acceptReturn({world, account}: Filing, back: ReturnToWorkPayload) {
  const leave = bookedLeaveOf(world, account).find(
    ({requestId}) => requestId === back.leaveRequestId,
  );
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

function acceptCancellation(
  {world, account}: Filing,
  cancellation: LeaveCancellationPayload,
) {
  const request = world.desks[account].requests.get(
    cancellation.leaveRequestId,
  );
  const leave = request?.kind === 'leave' ? request : undefined;
  const problem = leaveCancellationProblem(
    leave,
    todayIn(world),
    cancellation.reason,
  );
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

function acceptForm({world}: Filing, form: EFormPayload) {
  const template = world.templates.find(({id}) => id === form.templateId);
  if (!template) {
    throw refusalOf('unknownTemplate');
  }
  const [first] = eformProblems(template.fields, form.values);
  if (first) {
    throw refusalOf(first.problem, first.field.label);
  }
  return {...form, templateTitle: template.title, fields: template.fields};
}

function acceptClaim(filing: Filing, claim: ExpensePayload) {
  const [first] = expenseProblems(claim, filing.world.expenseOptions);
  if (first) {
    const {line, field, problem} = first;
    const place = line === undefined ? 'Claim' : `Line ${line + 1}`;
    throw refusalOf(problem, `${place} ${field}`);
  }
  for (const {receiptUri} of claim.lines) {
    checkFile(filing, receiptUri, true);
  }
  return claim;
}

/** The submission with the ERP's own labels and figures, or a thrown 422. */
export function accept(filing: Filing, {kind, payload}: Submission) {
  if (!offers(filing.world, kind)) {
    throw refusalOf('kindNotOffered');
  }
  switch (kind) {
    case 'leave':
      return {kind, payload: acceptLeave(filing, payload)};
    case 'returnToWork':
      return {kind, payload: acceptReturn(filing, payload)};
    case 'leaveCancellation':
      return {kind, payload: acceptCancellation(filing, payload)};
    case 'eform':
      return {kind, payload: acceptForm(filing, payload)};
    case 'expense':
      return {kind, payload: acceptClaim(filing, payload)};
  }
}
