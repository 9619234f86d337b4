import {
  type Alert,
  type ApprovalItem,
  type FiledRequest,
  formatAmount,
  type Message,
  partialApprovalOf,
} from '@companion/contract';

export type AlertContent = Omit<Alert, 'id' | 'createdAt'>;

type Said = Pick<Message, 'kind' | 'authorName' | 'text'>;

export function titleOf({kind, payload}: FiledRequest) {
  switch (kind) {
    case 'leave':
      return payload.leaveTypeName;
    case 'returnToWork':
      return 'Return to work';
    case 'leaveCancellation':
      return `Cancellation of ${payload.leaveTypeName}`;
    case 'eform':
      return payload.templateTitle;
    case 'expense':
      return payload.title;
  }
}

const quote = (name?: string | null, text?: string | null) =>
  [name, text].filter(Boolean).join(': ');

export const routedAlert = ({
  id,
  docType,
  docNumber,
  requesterName,
  amount,
  currency,
}: Pick<
  ApprovalItem,
  'id' | 'docType' | 'docNumber' | 'requesterName' | 'amount' | 'currency'
>): AlertContent => ({
  kind: 'approvalRouted',
  refId: id,
  title: `${docType} ${docNumber}`,
  body: amount
    ? `${requesterName} · ${formatAmount(amount, currency)}`
    : requesterName,
});

export const decidedAlert = (request: FiledRequest): AlertContent => ({
  kind: 'requestDecided',
  refId: request.id,
  title: `${titleOf(request)} ${partialApprovalOf(request) ? 'partly approved' : request.status}`,
  body: quote(request.decidedBy, request.decisionComment),
});

export const questionAlert = (
  request: FiledRequest,
  {authorName, text}: Said,
): AlertContent => ({
  kind: 'questionAsked',
  refId: request.id,
  title: `Question about ${titleOf(request)}`,
  body: quote(authorName, text),
});

/** For the approver, about an answer or a reminder. */
export const requesterMessageAlert = (
  {id, docNumber}: Pick<ApprovalItem, 'id' | 'docNumber'>,
  {kind, authorName, text}: Said,
): AlertContent => ({
  kind: kind === 'answer' ? 'questionAnswered' : 'reminder',
  refId: id,
  title: `${kind === 'answer' ? 'Answer' : 'Reminder'} about ${docNumber}`,
  body: quote(authorName, text),
});
