import * as z from 'zod';

const text = z.string().nullish();
const status = z.enum([
  'pending',
  'approved',
  'rejected',
  'withdrawn',
  'unknown',
]);

/** What unsent work keeps of an item. It is apart from the wire's schema, so that a change there cannot make it unreadable. */
export const storedItemSchema = z.object({
  id: z.string(),
  version: z.string(),
  docType: z.string(),
  category: text,
  docNumber: z.string(),
  subject: text,
  requesterName: z.string(),
  supplierName: text,
  amount: text,
  currency: text,
  routedAt: z.string(),
  dueAt: text,
  status,
  decidedAt: text,
  documentStatus: status,
  pdfUrl: text,
  pdfBytes: z.number().nullish(),
  fields: z.array(z.object({label: z.string(), value: z.string()})),
  lines: z.array(
    z.object({description: z.string(), detail: text, amount: text}),
  ),
  steps: z.array(
    z.object({
      order: z.number(),
      approverName: z.string(),
      approverId: text,
      status: z.enum(['waiting', 'approved', 'rejected', 'skipped', 'unknown']),
      reachedAt: text,
      decidedAt: text,
      comment: text,
    }),
  ),
  actions: z.array(z.string()).nullish(),
});
