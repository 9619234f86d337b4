import * as z from 'zod';

export const id = z.string().min(1).max(200);

export const instant = z.iso.datetime({offset: true});

export const calendarDate = z.iso
  .date()
  .describe('A day on the calendar, in no time zone.');

export const decimal = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/)
  .describe('An exact amount, such as "1250.00".');

export const currencyCode = z.string().regex(/^[A-Z]{3}$/);

export const webUrl = z.string().regex(/^https?:\/\/\S+$/i);

export const cursor = z.string().min(1).describe('Opaque to the app.');

/** A row of `items` that breaks its schema costs that row only. */
export const listOf = <Row extends z.ZodType>(row: Row) =>
  z.object({items: z.array(row)});

export const pageOf = <Row extends z.ZodType>(row: Row) =>
  listOf(row).extend({
    nextCursor: cursor.nullish().describe('Absent or null on the last page.'),
    total: z.int().nonnegative().describe('Matching rows on all pages.'),
  });

/** What the app reads in place of an enum value that is newer than it is. */
export const UNKNOWN = 'unknown';

const openEnums = new WeakSet<object>();

/** An enum that may gain values. Servers are held to it, and `lenient` reads any other as `UNKNOWN`. */
export function openEnum<Values extends z.ZodEnum>(schema: Values) {
  openEnums.add(schema.def);
  type Value = z.output<Values> | typeof UNKNOWN;
  return schema as z.ZodType<Value, Value>;
}

export const isOpenEnum = (schema: z.ZodType) => openEnums.has(schema.def);
