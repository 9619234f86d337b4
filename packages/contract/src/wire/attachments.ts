import * as z from 'zod';
import {id, webUrl} from './values';

export const attachmentSchema = z.object({
  id: id.describe('Never reused for other bytes.'),
  name: z.string(),
  type: z.string().describe('A media type. The app opens images and PDFs.'),
  url: webUrl.describe('On a listed origin. It needs the bearer token.'),
  bytes: z.int().nonnegative().nullish(),
});
export type Attachment = z.infer<typeof attachmentSchema>;
