import * as z from 'zod';
import {currencyCode, id} from './values';

export const fieldDefSchema = z.object({
  key: z.string().min(1),
  label: z.string(),
  // Open, so that a new type blocks one form and not the list of templates.
  type: z.string().describe('text, number, date, choice or checkbox.'),
  required: z.boolean(),
  options: z.array(z.string()).nullish(),
  max: z.number().nullish().describe('Length for text, value for a number.'),
});
export type FieldDef = z.infer<typeof fieldDefSchema>;

export const eformTemplateSchema = z.object({
  id,
  title: z.string(),
  fields: z.array(fieldDefSchema),
});
export type EFormTemplate = z.infer<typeof eformTemplateSchema>;

export const expenseOptionsSchema = z.object({
  categories: z.array(z.string()).min(1),
  currencies: z.array(currencyCode).min(1).describe('The usual one first.'),
});
export type ExpenseOptions = z.infer<typeof expenseOptionsSchema>;
