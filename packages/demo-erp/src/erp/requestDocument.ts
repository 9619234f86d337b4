import moment from 'moment';
import {currentStep, type FiledRequest} from '@companion/contract';
import {EMPLOYEES} from './accounts';
import type {RoutedDocument} from './world';

export const dayInWords = (date: string) =>
  moment.utc(date).format('ddd D MMM YYYY');

export function titleOf({kind, payload}: FiledRequest) {
  switch (kind) {
    case 'leave':
      return payload.leaveTypeName;
    case 'returnToWork':
      return 'Return to work';
    case 'eform':
      return payload.templateTitle;
    case 'expense':
      return payload.title;
  }
}

/** Header fields from an object; blank ones are left out. */
export const fieldsOf = (values: Record<string, string | null | undefined>) =>
  Object.entries(values).flatMap(([label, value]) =>
    value ? [{label, value}] : [],
  );

function contentOf({kind, payload}: FiledRequest) {
  const text = {lines: [], pdf: null};
  switch (kind) {
    case 'leave':
      return {
        ...text,
        docType: 'Leave request',
        prefix: 'LV',
        fields: fieldsOf({
          'Leave type': payload.leaveTypeName,
          From: `${dayInWords(payload.startDate)}${payload.startHalf ? ', half day' : ''}`,
          To: `${dayInWords(payload.endDate)}${payload.endHalf ? ', half day' : ''}`,
          'Working days': String(payload.durationDays),
          Reason: payload.reason,
          Attachment: payload.attachmentName,
        }),
      };
    case 'returnToWork':
      return {
        ...text,
        docType: 'Return to work',
        prefix: 'RW',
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
        prefix: 'EF',
        fields: payload.fields.flatMap(({key, label, type}) => {
          const answer = answers.get(key);
          const ticked = answer ? 'Yes' : 'No';
          const value = type === 'checkbox' ? ticked : String(answer ?? '');
          return value ? [{label, value}] : [];
        }),
      };
    }
    case 'expense':
      return {
        docType: 'Expense claim',
        prefix: 'EXP',
        amount: payload.total,
        currency: payload.currency,
        pdf: 'generated' as const,
        fields: fieldsOf({
          Purpose: payload.title,
          Receipts: `${payload.lines.filter(line => line.receiptUri).length} of ${payload.lines.length}`,
        }),
        lines: payload.lines.map(line => ({
          description: line.description || line.category,
          detail: `${line.category} · ${dayInWords(line.date)}`,
          amount: line.amount,
        })),
      };
  }
}

/** The Employee's request as the Approver, whose turn it is, gets to see it. */
export function documentOfRequest(
  request: FiledRequest,
  number: number,
): RoutedDocument {
  const {prefix, ...content} = contentOf(request);
  const step = currentStep(request.steps, request.status);
  const routedAt = step?.reachedAt ?? request.submittedAt;
  return {
    ...content,
    id: `for-${request.id}`,
    revision: 1,
    docNumber: `${prefix}-${number}`,
    subject: titleOf(request),
    requesterName: EMPLOYEES.employee.displayName,
    routedAt,
    dueAt: moment(routedAt).add(7, 'days').toISOString(),
    status: 'pending',
    documentStatus: 'pending',
    steps: request.steps,
    ownOrder: step?.order ?? 1,
    requestId: request.id,
  };
}
