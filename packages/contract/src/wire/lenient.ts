import Big from 'big.js';
import * as z from 'zod';
import {workingWeekdaysSchema} from './leave';
import {
  currencyCode,
  decimal,
  id,
  instant,
  isOpenEnum,
  UNKNOWN,
} from './values';

type Repair = (value: unknown) => unknown;

const LOOSE_INSTANT =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d(?:\.\d+)?)? ?(?:Z|([+-]\d\d):?(\d\d)?)$/i;
// JSON.parse has already rounded a number with more digits than this.
const EXACT_DIGITS = 15;

const repairText =
  (repair: (text: string) => unknown): Repair =>
  value =>
    typeof value === 'string' ? repair(value) : value;

const toInstant = repairText(text =>
  text.replace(
    LOOSE_INSTANT,
    (_, date, time, seconds = ':00', hours, minutes = '00') =>
      `${date}T${time}${seconds}${hours ? `${hours}:${minutes}` : 'Z'}`,
  ),
);

const toNumber = repairText(text =>
  decimal.safeParse(text).success ? Number(text) : text,
);

const toDigits: Repair = value =>
  typeof value === 'number' && Big(value).c.length <= EXACT_DIGITS
    ? Big(value).toFixed()
    : value;

// By definition, which a schema shares with its described copies.
const REPAIRS = new Map<object, Repair>([
  [instant.def, toInstant],
  [decimal.def, toDigits],
  [id.def, value => (Number.isSafeInteger(value) ? String(value) : value)],
  [currencyCode.def, repairText(code => code.toUpperCase())],
  // Nobody's week is empty, so a missing one has no clear meaning.
  [
    workingWeekdaysSchema.def,
    days => (Array.isArray(days) ? days.map(toNumber) : days),
  ],
]);

function lenientObject(schema: z.ZodObject) {
  const fields = Object.entries(schema.shape);
  const object = z.object(
    Object.fromEntries(fields.map(([name, field]) => [name, readerOf(field)])),
  );
  const lists = fields.filter(([, field]) => field instanceof z.ZodArray);
  const missingLists = Object.fromEntries(lists.map(([name]) => [name, null]));
  return {
    object,
    // An object with none of the fields is some other reply, not an empty list.
    addLists: (value: unknown) =>
      typeof value === 'object' &&
      value !== null &&
      fields.some(([name]) => name in value)
        ? {...missingLists, ...value}
        : value,
  };
}

function lenientUnion(schema: z.ZodDiscriminatedUnion) {
  const {discriminator, options} = schema.def;
  const [first, ...others] = options.map(option =>
    lenientObject(option as z.ZodObject),
  );
  return first
    ? z.preprocess(
        value =>
          others.reduce((sum, o) => o.addLists(sum), first.addLists(value)),
        z.discriminatedUnion(discriminator, [
          first.object,
          ...others.map(({object}) => object),
        ]),
      )
    : schema;
}

function derive(schema: z.ZodType): z.ZodType {
  const repair = REPAIRS.get(schema.def);
  if (repair) {
    return z.preprocess(repair, schema);
  }
  if (isOpenEnum(schema)) {
    const {options} = schema as z.ZodEnum<Record<string, string>>;
    return z
      .string()
      .transform(
        text =>
          options.find(option => option.toLowerCase() === text.toLowerCase()) ??
          UNKNOWN,
      );
  }
  if (schema instanceof z.ZodObject) {
    const {object, addLists} = lenientObject(schema);
    return z.preprocess(addLists, object);
  }
  if (schema instanceof z.ZodDiscriminatedUnion) {
    return lenientUnion(schema);
  }
  if (schema instanceof z.ZodArray) {
    return z.preprocess(
      list => (list === null ? [] : list),
      schema.clone({
        ...schema.def,
        element: readerOf(schema.element as z.ZodType),
      }),
    );
  }
  if (schema instanceof z.ZodOptional) {
    return z
      .preprocess(
        value => (value === '' && !schema.safeParse('').success ? null : value),
        readerOf(schema.unwrap() as z.ZodType),
      )
      .optional();
  }
  if (schema instanceof z.ZodNullable) {
    return readerOf(schema.unwrap() as z.ZodType).nullable();
  }
  if (schema instanceof z.ZodNumber) {
    return z.preprocess(toNumber, schema);
  }
  return schema instanceof z.ZodString
    ? z.preprocess(value => (value === null ? '' : toDigits(value)), schema)
    : schema;
}

const readers = new WeakMap<z.ZodType, z.ZodType>();

function readerOf(schema: z.ZodType) {
  const reader = readers.get(schema) ?? derive(schema);
  readers.set(schema, reader);
  return reader;
}

/**
 * The schema as the app reads it: it also takes what breaks the contract but has only one meaning,
 * such as an offset without a colon or a number for an id. It never guesses.
 */
export const lenient = <Value>(schema: z.ZodType<Value>) =>
  z.transform((value: unknown, context) => {
    // What keeps the contract needs no reader, which is slow to build.
    const strict = schema.safeParse(value);
    const {data, error} = strict.success
      ? strict
      : readerOf(schema).safeParse(value);
    error?.issues.forEach(issue => context.addIssue({...issue}));
    return data as Value;
  });
