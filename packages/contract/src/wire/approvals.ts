import * as z from 'zod';
import {attachmentSchema} from './attachments';
import {namesOf} from './features';
import {absenceSchema, leaveRangeShape} from './leave';
import {messagesSchema} from './messages';
import {
  currencyCode,
  cursor,
  decimal,
  id,
  instant,
  listOf,
  openEnum,
  pageOf,
  webUrl,
} from './values';

export const statusSchema = z.enum([
  'pending',
  'approved',
  'rejected',
  'withdrawn',
]);
export type KnownStatus = z.infer<typeof statusSchema>;

export const openStatus = openEnum(statusSchema);
export type Status = z.infer<typeof openStatus>;

export const approvalTabSchema = statusSchema.exclude(['withdrawn']);
export type ApprovalTab = z.infer<typeof approvalTabSchema>;

export const approvalStepSchema = z.object({
  order: z.int(),
  approverName: z.string(),
  approverId: id.nullish().describe('Their `id` in the profile.'),
  status: openEnum(z.enum(['waiting', 'approved', 'rejected', 'skipped'])),
  reachedAt: instant.nullish().describe('When it became this step’s turn.'),
  decidedAt: instant.nullish(),
  comment: z.string().nullish(),
});
export type ApprovalStep = z.infer<typeof approvalStepSchema>;

const ITEM_ACTIONS = ['approve', 'reject', 'ask'] as const;
export type ItemAction = (typeof ITEM_ACTIONS)[number];

/** For a claim whose lines are decided one by one. */
export const lineOutcomeShape = {
  status: openStatus.nullish().describe('If lines are decided separately.'),
  comment: z.string().nullish().describe('Why this line was rejected.'),
};

const leaveContextSchema = z.object({
  leaveTypeName: z.string(),
  ...leaveRangeShape,
  durationDays: z.number(),
  balanceBefore: z
    .number()
    .nullish()
    .describe(
      'The requester’s, without this leave. Null when unlimited or not known.',
    ),
  balanceAfter: z.number().nullish(),
  othersOff: z
    .array(absenceSchema)
    .nullish()
    .describe('The requester’s team on those days. Null when not known.'),
  repeatedFields: z
    .array(z.string())
    .nullish()
    .describe(
      'The labels of `fields` that only repeat this, for older apps. They are not shown beside it.',
    ),
});
export type LeaveContext = z.infer<typeof leaveContextSchema>;

const previousAttemptSchema = z.object({
  docNumber: z.string().nullish(),
  rejectedBy: z.string().nullish(),
  rejectedAt: instant.nullish(),
  comment: z.string().nullish(),
});

export const approvalItemSchema = z.object({
  id,
  version: id.describe(
    'Changes with the content, the attachments or the PDF, and not with steps, messages, balances or who else is off.',
  ),
  docType: z.string(),
  category: z
    .string()
    .nullish()
    .describe('Chooses the icon: purchase, invoice, expense, leave or form.'),
  docNumber: z.string(),
  subject: z.string().nullish().describe('One line on what it is for.'),
  requesterName: z.string(),
  supplierName: z.string().nullish(),
  amount: decimal.nullish(),
  currency: currencyCode.nullish(),
  routedAt: instant,
  dueAt: instant.nullish(),
  status: openStatus.describe('The caller’s own decision.'),
  decidedAt: instant.nullish().describe('When `status` left pending.'),
  documentStatus: openStatus.describe('Where the whole document stands.'),
  pdfUrl: webUrl.nullish().describe('The PDF of this version and no other.'),
  pdfBytes: z.int().nonnegative().nullish(),
  fields: z.array(z.object({label: z.string(), value: z.string()})),
  lines: z.array(
    z.object({
      description: z.string(),
      detail: z.string().nullish().describe('Such as "4 × 320.00".'),
      amount: decimal.nullish(),
      attachmentId: id.nullish().describe('One of `attachments`.'),
      receiptMissing: z.boolean().nullish(),
      ...lineOutcomeShape,
    }),
  ),
  steps: z.array(approvalStepSchema),
  actions: namesOf(
    ITEM_ACTIONS,
    'What the caller may do while it is pending; approve and reject if absent.',
  ),
  attachments: z.array(attachmentSchema).nullish(),
  leave: leaveContextSchema.nullish(),
  messages: messagesSchema,
  previousAttempt: previousAttemptSchema
    .nullish()
    .describe('The rejected request that this one replaces.'),
});
export type ApprovalItem = z.infer<typeof approvalItemSchema>;

const counts = z
  .object({pending: z.int(), approved: z.int(), rejected: z.int()})
  .describe('The size of each tab, whatever the query.');

export const approvalPageSchema = pageOf(approvalItemSchema).extend({
  counts,
  changesCursor: cursor
    .nullish()
    .describe(
      'With `approvalChanges`: the `since` that gives all that changes after this page was read.',
    ),
});
export type ApprovalPage = z.infer<typeof approvalPageSchema>;

export const approvalChangesSchema = listOf(approvalItemSchema).extend({
  removedIds: z.array(id).describe('Items that the caller can no longer see.'),
  counts,
  cursor: cursor.describe('The `since` of the next call.'),
  hasMore: z.boolean(),
});
export type ApprovalChanges = z.infer<typeof approvalChangesSchema>;

export const decisionSchema = z.object({
  clientId: z.uuid().describe('Repeating one returns the first result.'),
  action: z.enum(['approve', 'reject']),
  comment: z.string(),
  version: id.describe('The version that the approver reviewed.'),
});
export type DecisionBody = z.infer<typeof decisionSchema>;
export type DecisionAction = DecisionBody['action'];
