import * as z from 'zod';
import {MAX_EXPENSE_LINES} from '../limits';
import {approvalStepSchema, lineOutcomeShape, openStatus} from './approvals';
import {attachmentSchema} from './attachments';
import {namesOf} from './features';
import {fieldDefSchema} from './forms';
import {leaveRangeShape} from './leave';
import {messagesSchema} from './messages';
import {calendarDate, currencyCode, decimal, id, instant} from './values';

export const requestKindSchema = z.enum([
  'leave',
  'returnToWork',
  'eform',
  'expense',
  'leaveCancellation',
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

const leaveCancellationPayloadSchema = z.object({
  leaveRequestId: id,
  reason: z.string(),
});
export type LeaveCancellationPayload = z.infer<
  typeof leaveCancellationPayloadSchema
>;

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
  previousRequestId: id
    .nullish()
    .describe(
      'With `resubmission`: the rejected request, or the claim with rejected lines, that this one replaces.',
    ),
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
  submission.extend({
    kind: z.literal('leaveCancellation'),
    payload: leaveCancellationPayloadSchema,
  }),
]);
export type Submission = z.infer<typeof submissionSchema>;

const REQUEST_ACTIONS = ['withdraw', 'answer', 'remind', 'cancel'] as const;
export type RequestAction = (typeof REQUEST_ACTIONS)[number];

const linkedLeaveShape = {
  leaveTypeName: z.string(),
  leaveStartDate: calendarDate,
  leaveEndDate: calendarDate,
};

const filed = z.object({
  id,
  localId: z.uuid().nullish().describe('Null if it was filed in the ERP.'),
  status: openStatus,
  submittedAt: instant,
  decidedAt: instant.nullish(),
  decidedBy: z.string().nullish(),
  decisionComment: z.string().nullish(),
  withdrawnAt: instant.nullish(),
  steps: z.array(approvalStepSchema),
  reference: z
    .string()
    .nullish()
    .describe('The `docNumber` that its approver sees.'),
  dueAt: instant.nullish().describe('When an answer is due.'),
  actions: namesOf(
    REQUEST_ACTIONS,
    'What the employee may do now; if absent, withdraw while it is pending.',
  ),
  remindAfter: instant.nullish().describe('No reminder is taken before this.'),
  attachments: z
    .array(
      attachmentSchema.extend({
        uri: fileUri.nullish().describe('As the payload names it.'),
      }),
    )
    .nullish(),
  messages: messagesSchema,
  previousRequestId: id
    .nullish()
    .describe('The rejected request that it replaces.'),
  nextRequestId: id.nullish().describe('The request that replaced it.'),
});

// A filed request carries its own labels, so it stays readable after its type or template changes.
export const filedRequestSchema = z.discriminatedUnion('kind', [
  filed.extend({
    kind: z.literal('leave'),
    payload: leavePayloadSchema.extend({leaveTypeName: z.string()}),
    cancelsAtOnce: z
      .boolean()
      .nullish()
      .describe('Cancelling it needs no approval.'),
    cancellation: z
      .object({
        requestId: id
          .nullish()
          .describe('Null if it was cancelled in the ERP.'),
        status: openStatus,
        decidedAt: instant.nullish(),
      })
      .nullish()
      .describe(
        'The latest attempt to cancel it. Its own `status` stays approved.',
      ),
  }),
  filed.extend({
    kind: z.literal('returnToWork'),
    payload: returnToWorkPayloadSchema.extend(linkedLeaveShape),
  }),
  filed.extend({
    kind: z.literal('eform'),
    payload: eformPayloadSchema.extend({
      templateTitle: z.string(),
      fields: z.array(fieldDefSchema),
    }),
  }),
  filed.extend({
    kind: z.literal('expense'),
    payload: expensePayloadSchema.extend({
      lines: z
        .array(expenseLineSchema.extend(lineOutcomeShape))
        .min(1)
        .max(MAX_EXPENSE_LINES),
    }),
  }),
  filed.extend({
    kind: z.literal('leaveCancellation'),
    payload: leaveCancellationPayloadSchema.extend({
      ...linkedLeaveShape,
      durationDays: z.number().describe('The days that come back.'),
    }),
  }),
]);
export type FiledRequest = z.infer<typeof filedRequestSchema>;
