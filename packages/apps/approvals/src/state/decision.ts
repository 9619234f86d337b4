import {defineUnsentRecords} from '@companion/core';
import * as z from 'zod';
import {storedItemSchema} from './storedItem';

const refusalSchema = z.object({
  cause: z.enum(['alreadyDecided', 'changed', 'withdrawn', 'refused']),
  /** The ERP's own words. */
  detail: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;

const storedDecisionSchema = z.object({
  itemId: z.string(),
  clientId: z.string(),
  action: z.enum(['approve', 'reject']),
  comment: z.string(),
  version: z.string(),
  queuedAt: z.string(),
  /** Its place in the queue, which no clock can change. */
  order: z.int(),
  syncState: z.enum(['queued', 'sent', 'failed']),
  /** Once true, the ERP may have it, so it can no longer be cancelled. */
  attempted: z.boolean(),
  /** As it was reviewed. */
  item: storedItemSchema,
  answer: z
    .object({
      /** When it came, as a `Sequence` stamp. */
      at: z.number(),
      /** As the ERP had it then, if it said. */
      item: storedItemSchema.optional(),
    })
    .optional(),
  refusal: refusalSchema.optional(),
  dismissed: z.boolean().optional(),
});
export type Decision = z.infer<typeof storedDecisionSchema>;

const formatOneSchema = z.looseObject({
  answeredAt: z.number().optional(),
  itemIsFromAnswer: z.boolean().optional(),
});

/** Format 1 wrote the answer's item over the reviewed one. */
function separateAnswer(record: unknown) {
  const {answeredAt, itemIsFromAnswer, ...rest} = formatOneSchema.parse(record);
  return answeredAt === undefined
    ? rest
    : {
        ...rest,
        answer: {
          at: answeredAt,
          item: itemIsFromAnswer ? rest.item : undefined,
        },
      };
}

export const storedDecisions = defineUnsentRecords(
  'decision',
  storedDecisionSchema,
  [separateAnswer],
);

export const STATUS_AFTER = {approve: 'approved', reject: 'rejected'} as const;

export const isQueued = (decision?: Decision) =>
  decision?.syncState === 'queued';

export const isShownAsFailed = (decision?: Decision) =>
  decision?.syncState === 'failed' && !decision.dismissed;
