import type {Submission} from '@companion/contract';
import {defineUnsentRecords} from '@companion/core';
import * as z from 'zod';
import {KINDS} from '../kinds';
import {DRAFT_MIGRATIONS} from './draftMigrations';

const sentBodySchema = z.object({localId: z.string(), payload: z.object({})});

// None of it comes from the wire's schemas, which can change while a draft waits.
const draftSchema = z.object({
  localId: z.uuid(),
  kind: z.enum([
    'leave',
    'returnToWork',
    'eform',
    'expense',
    'leaveCancellation',
  ]),
  /** In the shape of its kind's `valuesSchema`. */
  values: z.custom<object>(),
  updatedAt: z.number(),
  /** The rejection that it sets out to fix. */
  rejection: z
    .object({
      requestId: z.string(),
      decidedBy: z.string().optional(),
      comment: z.string().optional(),
    })
    .optional(),
  /** Where the ERP serves the files of the request that it was copied from. */
  attachments: z
    .array(
      z.object({
        uri: z.string().nullish(),
        id: z.string(),
        name: z.string(),
        type: z.string(),
        url: z.string(),
        bytes: z.number().nullish(),
      }),
    )
    .nullish(),
  /** Sent, or about to be, with no answer yet. It locks the draft, and every retry sends it unchanged. */
  unconfirmed: z
    .custom<Submission>(body => sentBodySchema.safeParse(body).success)
    .optional(),
  /** Trying again did not settle it either. */
  wasRetried: z.boolean().optional(),
  /** Why the last attempt to submit it failed. */
  submitError: z.string().optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export const storedDrafts = defineUnsentRecords(
  'draft',
  draftSchema.refine(
    ({kind, values}) => KINDS[kind].valuesSchema.safeParse(values).success,
  ),
  DRAFT_MIGRATIONS,
);
