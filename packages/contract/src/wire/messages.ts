import * as z from 'zod';
import {id, instant, openEnum} from './values';

const messageKindSchema = z.enum(['question', 'answer', 'reminder']);

export const messageSchema = z.object({
  id,
  clientId: z.uuid().nullish().describe('If it was posted from the app.'),
  kind: openEnum(messageKindSchema),
  authorName: z.string(),
  text: z.string(),
  sentAt: instant,
});
export type Message = z.infer<typeof messageSchema>;

export const messagesSchema = z
  .array(messageSchema)
  .nullish()
  .describe('Between the approvers and the requester, oldest first.');

export const questionSchema = z.object({
  clientId: z.uuid().describe('Repeating one posts nothing more.'),
  text: z.string(),
});
export type QuestionBody = z.infer<typeof questionSchema>;

export const requesterMessageSchema = questionSchema.extend({
  kind: messageKindSchema.exclude(['question']),
  text: z.string().describe('A reminder’s may be empty.'),
});
export type RequesterMessageBody = z.infer<typeof requesterMessageSchema>;
