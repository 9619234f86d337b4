import * as z from 'zod';
import {cursor, id, instant, listOf, openEnum} from './values';

export const alertKindSchema = z.enum([
  'approvalRouted',
  'requestDecided',
  'questionAsked',
  'questionAnswered',
  'reminder',
]);
export type AlertKind = z.infer<typeof alertKindSchema>;

export const alertSchema = z.object({
  id,
  kind: openEnum(alertKindSchema),
  refId: id.describe(
    'The request, for `requestDecided` and `questionAsked`; otherwise the approval item.',
  ),
  title: z.string(),
  body: z.string(),
  createdAt: instant,
});
export type Alert = z.infer<typeof alertSchema>;

export const alertFeedSchema = listOf(alertSchema).extend({
  cursor: cursor.describe('The `after` of the next call.'),
});

export const deviceSchema = z.object({
  token: z.string().min(1).max(4096),
  platform: z.enum(['android', 'ios', 'web']),
  kinds: z
    .array(alertKindSchema)
    .describe(
      'The alerts that the user wants. Those about messages are named only to a server that offers `messages`.',
    ),
});
export type DeviceRegistration = z.infer<typeof deviceSchema>;
