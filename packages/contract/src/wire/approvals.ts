import * as z from 'zod';
import {currencyCode, decimal, id, instant, pageOf, webUrl} from './values';

export const statusSchema = z.enum([
  'pending',
  'approved',
  'rejected',
  'withdrawn',
]);
export type Status = z.infer<typeof statusSchema>;

export const approvalTabSchema = statusSchema.exclude(['withdrawn']);
export type ApprovalTab = z.infer<typeof approvalTabSchema>;

export const approvalStepSchema = z.object({
  order: z.int(),
  approverName: z.string(),
  status: z.enum(['waiting', 'approved', 'rejected', 'skipped']),
  reachedAt: instant.nullish().describe('When it became this step’s turn.'),
  decidedAt: instant.nullish(),
  comment: z.string().nullish(),
});
export type ApprovalStep = z.infer<typeof approvalStepSchema>;

export const approvalItemSchema = z.object({
  id,
  version: id.describe(
    'Changes with the content or the PDF, and not with other approvers’ steps.',
  ),
  docType: z.string(),
  docNumber: z.string(),
  subject: z.string().nullish().describe('One line on what it is for.'),
  requesterName: z.string(),
  amount: decimal.nullish(),
  currency: currencyCode.nullish(),
  routedAt: instant,
  dueAt: instant.nullish(),
  status: statusSchema.describe('The caller’s own decision.'),
  decidedAt: instant.nullish().describe('When `status` left pending.'),
  documentStatus: statusSchema.describe('Where the whole document stands.'),
  pdfUrl: webUrl.nullish().describe('The PDF of this version and no other.'),
  pdfBytes: z.int().nonnegative().nullish(),
  fields: z.array(z.object({label: z.string(), value: z.string()})),
  lines: z.array(
    z.object({
      description: z.string(),
      detail: z.string().nullish().describe('Such as "4 × 320.00".'),
      amount: decimal.nullish(),
    }),
  ),
  steps: z.array(approvalStepSchema),
});
export type ApprovalItem = z.infer<typeof approvalItemSchema>;

export const approvalPageSchema = pageOf(approvalItemSchema).extend({
  counts: z
    .object({pending: z.int(), approved: z.int(), rejected: z.int()})
    .describe('The size of each tab, whatever the query.'),
});
export type ApprovalPage = z.infer<typeof approvalPageSchema>;

export const decisionSchema = z.object({
  clientId: z.uuid().describe('Repeating one returns the first result.'),
  action: z.enum(['approve', 'reject']),
  comment: z.string(),
  version: id.describe('The version that the approver reviewed.'),
});
export type DecisionBody = z.infer<typeof decisionSchema>;
export type DecisionAction = DecisionBody['action'];
