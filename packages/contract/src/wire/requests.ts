import * as z from 'zod';
import {MAX_EXPENSE_LINES} from '../limits';
import {approvalStepSchema, statusSchema} from './approvals';
import {fieldDefSchema} from './forms';
import {leaveRangeShape} from './leave';
import {calendarDate, currencyCode, decimal, id, instant} from './values';

export const requestKindSchema = z.enum([
  'leave',
  'returnToWork',
  'eform',
  'expense',
]);
export type RequestKind = z.infer<typeof requestKindSchema>;

const fileUri = z.string().min(1).describe('As returned by the upload.');
export const uploadedFileSchema = z.object({uri: fileUri});

const leavePayloadSchema = z.object({
  leaveTypeId: id,
  ...leaveRangeShape,
  durationDays: z.number().describe('The ERP answers with its own count.'),
  reason: z.string(),
  attachmentUri: fileUri.nullish(),
  attachmentName: z.string().nullish(),
});
export type LeavePayload = z.infer<typeof leavePayloadSchema>;

const returnToWorkPayloadSchema = z.object({
  leaveRequestId: id,
  returnDate: calendarDate,
  notes: z.string(),
});
export type ReturnToWorkPayload = z.infer<typeof returnToWorkPayloadSchema>;

const eformPayloadSchema = z.object({
  templateId: id,
  values: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
});
export type EFormPayload = z.infer<typeof eformPayloadSchema>;

const expenseLineSchema = z.object({
  date: calendarDate,
  category: z.string(),
  amount: decimal,
  description: z.string(),
  receiptUri: fileUri.nullish(),
});
export type ExpenseLine = z.infer<typeof expenseLineSchema>;

const expensePayloadSchema = z.object({
  title: z.string(),
  currency: currencyCode,
  lines: z.array(expenseLineSchema).min(1).max(MAX_EXPENSE_LINES),
  total: decimal,
});
export type ExpensePayload = z.infer<typeof expensePayloadSchema>;

const submission = z.object({
  localId: z.uuid().describe('Repeating one returns the first result.'),
});

export const submissionSchema = z.discriminatedUnion('kind', [
  submission.extend({kind: z.literal('leave'), payload: leavePayloadSchema}),
  submission.extend({
    kind: z.literal('returnToWork'),
    payload: returnToWorkPayloadSchema,
  }),
  submission.extend({kind: z.literal('eform'), payload: eformPayloadSchema}),
  submission.extend({
    kind: z.literal('expense'),
    payload: expensePayloadSchema,
  }),
]);
export type Submission = z.infer<typeof submissionSchema>;

const filed = z.object({
  id,
  localId: z.uuid().nullish().describe('Null if it was filed in the ERP.'),
  status: statusSchema,
  submittedAt: instant,
  decidedAt: instant.nullish(),
  decidedBy: z.string().nullish(),
  decisionComment: z.string().nullish(),
  withdrawnAt: instant.nullish(),
  steps: z.array(approvalStepSchema),
});

// A filed request carries its own labels, so it stays readable after its type or template changes.
export const filedRequestSchema = z.discriminatedUnion('kind', [
  filed.extend({
    kind: z.literal('leave'),
    payload: leavePayloadSchema.extend({leaveTypeName: z.string()}),
  }),
  filed.extend({
    kind: z.literal('returnToWork'),
    payload: returnToWorkPayloadSchema.extend({
      leaveTypeName: z.string(),
      leaveStartDate: calendarDate,
      leaveEndDate: calendarDate,
    }),
  }),
  filed.extend({
    kind: z.literal('eform'),
    payload: eformPayloadSchema.extend({
      templateTitle: z.string(),
      fields: z.array(fieldDefSchema),
    }),
  }),
  filed.extend({kind: z.literal('expense'), payload: expensePayloadSchema}),
]);
export type FiledRequest = z.infer<typeof filedRequestSchema>;
