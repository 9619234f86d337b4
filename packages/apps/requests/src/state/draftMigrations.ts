import {readAmount, readDate} from '@companion/contract';
import type {Migration} from '@companion/core';
import * as z from 'zod';

// Format 1 was typed with no regard to the phone's region, so it is read with none.
const typedDate = z.string().transform(text => readDate(text).date ?? text);

const typedClaim = z
  .looseObject({
    currency: z.string(),
    lines: z.array(z.looseObject({date: typedDate, amount: z.string()})),
  })
  .transform(claim => ({
    ...claim,
    lines: claim.lines.map(line => ({
      ...line,
      amount: readAmount(line.amount, claim.currency).amount ?? line.amount,
    })),
  }));

const FORMAT_1_VALUES = {
  leave: z.looseObject({start: typedDate, end: typedDate}),
  returnToWork: z.looseObject({returnDate: typedDate}),
  // Only its template can say which answers are dates. They too are read with no region.
  eform: z.looseObject({}),
  expense: typedClaim,
};

const format1 = z.looseObject({
  kind: z.enum(['leave', 'returnToWork', 'eform', 'expense']),
  values: z.unknown(),
  setback: z.string().optional(),
});

export const DRAFT_MIGRATIONS: Migration[] = [
  record => {
    const {setback, values, ...draft} = format1.parse(record);
    return {
      ...draft,
      values: FORMAT_1_VALUES[draft.kind].parse(values),
      submitError: setback,
    };
  },
];
