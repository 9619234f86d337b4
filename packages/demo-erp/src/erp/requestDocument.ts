import Big from 'big.js';
import moment from 'moment';
import {
  currentStep,
  type FiledRequest,
  type RequestKind,
} from '@companion/contract';
import {titleOf} from '@companion/server';
import {EMPLOYEES} from './accounts';
import {fileAt, filesOfRequest} from './files';
import type {Desk, RoutedDocument} from './world';

export const dayInWords = (date: string) =>
  moment.utc(date).format('ddd D MMM YYYY');

/** Header fields from an object; blank ones are left out. */
export const fieldsOf = (values: Record<string, string | null | undefined>) =>
  Object.entries(values).flatMap(([label, value]) =>
    value ? [{label, value}] : [],
  );

const PREFIXES: Record<RequestKind, string> = {
  leave: 'LV',
  leaveCancellation: 'LC',
  returnToWork: 'RW',
  eform: 'EF',
  expense: 'EXP',
};
const DAYS_TO_ANSWER = 7;

export const referenceOf = (kind: RequestKind, number: number) =>
  `${PREFIXES[kind]}-${number}`;

const reachedAtOf = ({steps, status, submittedAt}: FiledRequest) =>
  currentStep(steps, status)?.reachedAt ?? submittedAt;

export const dueAtOf = (request: FiledRequest) =>
  request.status === 'pending'
    ? moment(reachedAtOf(request)).add(DAYS_TO_ANSWER, 'days').toISOString()
    : null;

function answerInWords(type: string, answer?: string | number | boolean) {
  if (type === 'checkbox') {
    return answer ? 'Yes' : 'No';
  }
  if (typeof answer === 'number') {
    return Big(answer).toFixed();
  }
  return type === 'date' && answer
    ? dayInWords(String(answer))
    : String(answer ?? '');
}

function contentOf(desk: Desk, {kind, payload}: FiledRequest) {
  const text = {lines: [], pdf: null};
  switch (kind) {
    case 'leave':
      return {
        ...text,
        docType: 'Leave request',
        category: 'leave',
        leave: {
          leaveTypeName: payload.leaveTypeName,
          durationDays: payload.durationDays,
          startDate: payload.startDate,
          startHalf: payload.startHalf,
          endDate: payload.endDate,
          endHalf: payload.endHalf,
          repeatedFields: ['Leave type', 'From', 'To', 'Working days'],
        },
        fields: fieldsOf({
          'Leave type': payload.leaveTypeName,
          From: `${dayInWords(payload.startDate)}${payload.startHalf ? ', half day' : ''}`,
          To: `${dayInWords(payload.endDate)}${payload.endHalf ? ', half day' : ''}`,
          'Working days': String(payload.durationDays),
          Reason: payload.reason,
          Attachment: payload.attachmentName,
        }),
      };
    case 'leaveCancellation':
      return {
        ...text,
        docType: 'Leave cancellation',
        category: 'leave',
        fields: fieldsOf({
          'Leave type': payload.leaveTypeName,
          From: dayInWords(payload.leaveStartDate),
          To: dayInWords(payload.leaveEndDate),
          'Days given back': String(payload.durationDays),
          Reason: payload.reason,
        }),
      };
    case 'returnToWork':
      return {
        ...text,
        docType: 'Return to work',
        category: 'leave',
        fields: fieldsOf({
          'Leave type': payload.leaveTypeName,
          'Away from': dayInWords(payload.leaveStartDate),
          'Back on': dayInWords(payload.returnDate),
          Notes: payload.notes,
        }),
      };
    case 'eform': {
      const answers = new Map(Object.entries(payload.values));
      return {
        ...text,
        docType: 'eForm',
        category: 'form',
        fields: payload.fields.flatMap(({key, label, type}) => {
          const value = answerInWords(type, answers.get(key));
          return value ? [{label, value}] : [];
        }),
      };
    }
    case 'expense':
      return {
        docType: 'Expense claim',
        category: 'expense',
        amount: payload.total,
        currency: payload.currency,
        pdf: 'generated' as const,
        fields: fieldsOf({
          Purpose: payload.title,
          Receipts: `${payload.lines.filter(line => line.receiptUri).length} of ${payload.lines.length}`,
        }),
        lines: payload.lines.map(line => ({
          description: line.description || line.category,
          detail: line.description
            ? `${line.category} · ${dayInWords(line.date)}`
            : dayInWords(line.date),
          amount: line.amount,
          attachmentId: fileAt(desk, line.receiptUri)?.id,
          receiptMissing: !line.receiptUri,
        })),
      };
  }
}

/** The Employee's request as the Approver, whose turn it is, gets to see it. */
export function documentOfRequest(
  desk: Desk,
  request: FiledRequest,
): RoutedDocument {
  const step = currentStep(request.steps, request.status);
  const previous = desk.requests.get(request.previousRequestId ?? '');
  return {
    ...contentOf(desk, request),
    id: `for-${request.id}`,
    revision: 1,
    docNumber: request.reference ?? request.id,
    files: filesOfRequest(desk, request),
    previousAttempt: previous && {
      docNumber: previous.reference,
      rejectedBy: previous.decidedBy,
      rejectedAt: previous.decidedAt,
      comment: previous.decisionComment,
    },
    subject: titleOf(request),
    requesterName: EMPLOYEES.employee.displayName,
    routedAt: reachedAtOf(request),
    dueAt: dueAtOf(request),
    status: 'pending',
    documentStatus: 'pending',
    steps: request.steps,
    ownOrder: step?.order ?? 1,
    requestId: request.id,
  };
}
