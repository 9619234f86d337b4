import {type KnownStatus, sumAmounts} from '@companion/contract';
import type {ExpenseDocument} from '../expenses/readExpenses';
import {unique} from '../values';
import {followUpsOn, messagesOf, requestOf} from './requestOf';

/** A claim takes the first of these that any of its lines has. */
const PRECEDENCE: KnownStatus[] = [
  'pending',
  'approved',
  'rejected',
  'withdrawn',
];

const endedAt = ({steps, withdrawnAt}: ExpenseDocument) =>
  withdrawnAt ?? steps.at(-1)?.decidedAt ?? '';

function allMessages(expenses: ExpenseDocument[]) {
  const messages = expenses
    .flatMap(messagesOf)
    .sort((one, other) => Number(one.id) - Number(other.id));
  // One answer goes to every line that was asked about.
  return [
    ...new Map(
      messages.map(message => [message.clientId ?? message.id, message]),
    ).values(),
  ];
}

/** For an app that does not show each line's outcome. */
function describePartialApproval(expenses: ExpenseDocument[]) {
  const count = expenses.filter(({status}) => status === 'approved').length;
  return `Only ${count} of its ${expenses.length} lines ${count === 1 ? 'was' : 'were'} approved.`;
}

/** The expenses of one claim as one request. Its timeline is that of the line that ended last. */
export function toClaimRequest(
  id: string,
  expenses: [ExpenseDocument, ...ExpenseDocument[]],
) {
  const [first] = expenses;
  const [leading = first] = expenses.toSorted(
    (one, other) =>
      PRECEDENCE.indexOf(one.status) - PRECEDENCE.indexOf(other.status) ||
      endedAt(other).localeCompare(endedAt(one)),
  );
  const request = requestOf(leading);
  const isMixed = unique(expenses.map(({status}) => status)).length > 1;
  const replaced = expenses.find(({status}) => status === 'rejected') ?? first;
  return {
    ...request,
    id,
    kind: 'expense' as const,
    reference: expenses.map(({content}) => content.docNumber).join(', '),
    decisionComment:
      isMixed && request.status === 'approved'
        ? describePartialApproval(expenses)
        : request.decisionComment,
    approvalIds: expenses.map(expense => expense.id),
    actions: [
      ...(expenses.every(({status}) => status === 'pending')
        ? ['withdraw']
        : []),
      ...followUpsOn(expenses),
    ],
    attachments: expenses.flatMap(expense => expense.attachments),
    messages: allMessages(expenses),
    previousRequestId: requestOf(first).previousRequestId,
    nextRequestId: requestOf(replaced).nextRequestId,
    payload: {
      title: first.claim?.title || first.line.description,
      currency: first.currency,
      total: sumAmounts(expenses.map(({line}) => line.amount)),
      lines: expenses.map(({line, attachments, status, steps}) => ({
        ...line,
        receiptUri: attachments[0]?.id,
        status: expenses.length > 1 ? status : undefined,
        comment:
          expenses.length > 1 && status === 'rejected'
            ? steps.at(-1)?.comment
            : undefined,
      })),
    },
  };
}
