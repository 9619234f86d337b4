import * as z from 'zod';
import {approvalItemSchema} from './approvals';
import {filedRequestSchema} from './requests';

/** The reasons that the app acts on. It shows the `detail` of any other. */
export const REASONS = {
  mobileDisabled: 'mobileDisabled',
  accountInactive: 'accountInactive',
  alreadyDecided: 'alreadyDecided',
  changed: 'changed',
  withdrawn: 'withdrawn',
  cursorExpired: 'cursorExpired',
} as const;

/** RFC 9457 problem details. */
export const problemSchema = z.object({
  title: z.string().nullish(),
  status: z.int().nullish(),
  reason: z.string().describe('A stable word that programs can test.'),
  detail: z.string().nullish().describe('Shown to the user as it is.'),
  item: approvalItemSchema
    .nullish()
    .describe('The current item, with a 409 on a decision or a question.'),
  request: filedRequestSchema
    .nullish()
    .describe('The current request, with a 409 on a withdrawal or a message.'),
});
export type Problem = z.infer<typeof problemSchema>;
