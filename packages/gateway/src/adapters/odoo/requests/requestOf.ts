import {openQuestion, type RequestAction} from '@companion/contract';
import {type OdooDocument, publicSteps} from '../documents/document';
import {conversationOf} from '../thread';

export const linkedRequestId = (
  document: OdooDocument,
  kind: 'replaces' | 'replacedBy',
) =>
  document.thread.findLast(
    ({mark, author}) =>
      mark?.kind === kind && author.id === document.requester.id,
  )?.mark?.key;

export const messagesOf = ({thread, requester}: OdooDocument) =>
  conversationOf(thread, requester);

export const awaitsAnswer = (document: OdooDocument) =>
  document.status === 'pending' && Boolean(openQuestion(messagesOf(document)));

export const followUpsOn = (documents: OdooDocument[]): RequestAction[] => [
  ...(documents.some(awaitsAnswer) ? (['answer'] as const) : []),
  ...(documents.some(({status}) => status === 'pending')
    ? (['remind'] as const)
    : []),
];

/** A document as its requester sees it, but for the payload and the actions. */
export function requestOf(document: OdooDocument) {
  const {status, steps} = document;
  const isDecided = status === 'approved' || status === 'rejected';
  const last = isDecided ? steps.findLast(step => step.decidedAt) : undefined;
  return {
    id: document.id,
    status,
    reference: document.content.docNumber,
    submittedAt: document.submittedAt,
    dueAt: status === 'pending' ? document.dueAt : undefined,
    // Some types of leave need no approval.
    decidedAt: isDecided
      ? (last?.decidedAt ?? document.submittedAt)
      : undefined,
    decidedBy: last?.approverName,
    decisionComment: last?.comment,
    withdrawnAt: document.withdrawnAt,
    steps: publicSteps(steps),
    attachments: document.attachments,
    messages: messagesOf(document),
    previousRequestId: linkedRequestId(document, 'replaces'),
    nextRequestId: linkedRequestId(document, 'replacedBy'),
  };
}
