import {approvalItemSchema, decisionSchema} from '@companion/contract';
import {defineUnsentRecords} from '@companion/core';
import * as z from 'zod';

const refusalSchema = z.object({
  cause: z.enum(['alreadyDecided', 'changed', 'withdrawn', 'refused']),
  /** The ERP's own words. */
  detail: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;

const storedDecisionSchema = decisionSchema.extend({
  itemId: z.string(),
  queuedAt: z.string(),
  /** Its place in the queue, which no clock can change. */
  order: z.int(),
  syncState: z.enum(['queued', 'sent', 'failed']),
  /** Once true, the ERP may have it, so it can no longer be cancelled. */
  attempted: z.boolean(),
  /** As it was reviewed, and then as the ERP returned it. */
  item: approvalItemSchema,
  /** When the ERP's answer came, as a `Sequence` stamp. */
  answeredAt: z.number().optional(),
  /** Whether `item` is the one in that answer. */
  itemIsFromAnswer: z.boolean().optional(),
  refusal: refusalSchema.optional(),
  dismissed: z.boolean().optional(),
});
export type Decision = z.infer<typeof storedDecisionSchema>;

export const storedDecisions = defineUnsentRecords(
  'decision',
  storedDecisionSchema,
);

export const isQueued = (decision?: Decision) =>
  decision?.syncState === 'queued';

export const isShownAsFailed = (decision?: Decision) =>
  decision?.syncState === 'failed' && !decision.dismissed;
