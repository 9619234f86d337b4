import {
  bothReadings,
  MAX_EXPENSE_LINES,
  MAX_TITLE_LENGTH,
  readAmount,
  routes,
  sumAmounts,
  type ExpenseOptions,
} from '@companion/contract';
import {
  defineResource,
  formatPlainNumber,
  getRegion,
  today,
} from '@companion/core';
import {lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {v4 as uuid} from 'uuid';
import * as z from 'zod';
import {
  choiceRule,
  dateRule,
  numberMessage,
  problemsIn,
  rule,
  textRule,
  type Problems,
} from '../../forms/rules';
import {draftFileSchema} from '../../state/draftFiles';
import {t} from './i18n';

export const expenseOptions = defineResource({
  name: 'expenseOptions',
  topic: 'setup',
  features: ['expense'],
  schema: routes.getExpenseOptions.reply,
  load: client => client.call(routes.getExpenseOptions, {}),
});

const lineSchema = z.object({
  /** Tells lines apart when one above is removed. */
  id: z.string(),
  date: z.string(),
  category: z.string(),
  amount: z.string(),
  description: z.string(),
  receipt: draftFileSchema.optional(),
});
export type Line = z.infer<typeof lineSchema>;

export const claimValuesSchema = z.object({
  title: z.string(),
  currency: z.string(),
  lines: z.array(lineSchema).min(1).max(MAX_EXPENSE_LINES),
});
export type ClaimValues = z.infer<typeof claimValuesSchema>;

export const newLine = (date = today()): Line => ({
  id: uuid(),
  date,
  category: '',
  amount: '',
  description: '',
});

// What follows is worked out once for each line, so a keystroke costs the same in a claim of 50.
export const amountOf = weakMapMemoize(
  (line: Line, currency: string) => readAmount(line.amount, currency).amount,
);

/** How many amounts were entered that the total cannot count. */
export const linesLeftOut = ({lines, currency}: ClaimValues) =>
  lines.filter(line => line.amount.trim() && !amountOf(line, currency)).length;

export const totalOf = ({lines, currency}: ClaimValues) =>
  sumAmounts(lines.flatMap(line => amountOf(line, currency) ?? []));

function amountMessage(text: string, currency: string) {
  const reading = readAmount(text, currency);
  switch (reading.problem) {
    case undefined:
      return undefined;
    case 'notANumber':
    case 'badGrouping':
    case 'tooManyDigits':
      return numberMessage(reading.problem, text);
    case 'otherCurrency':
      return t('problem.otherCurrency', {mark: reading.mark, currency});
  }
  // The smaller reading is advised with two decimals, which is all that a claim takes.
  const {whole, fraction} = bothReadings(text, 2);
  return t(`problem.${reading.problem}`, {
    currency,
    whole,
    fraction: formatPlainNumber(fraction, 2),
    point: getRegion().separators.decimal,
  });
}

const lineRules = weakMapMemoize(
  (number: number, currency: string, categories: string[]) => {
    const label = (field: 'date' | 'category' | 'amount' | 'description') =>
      t('inLine', {label: t(field), number});
    return {
      date: dateRule(label('date')),
      category: choiceRule(label('category'), categories),
      amount: rule(label('amount'), text => amountMessage(text, currency)),
      description: textRule(label('description'), MAX_TITLE_LENGTH),
    };
  },
);

export const checkLine = weakMapMemoize(
  (line: Line, number: number, currency: string, categories: string[]) =>
    problemsIn(lineRules(number, currency, categories), line),
);

const checkLineInClaim = weakMapMemoize(
  (line: Line, index: number, currency: string, categories: string[]) =>
    Object.entries(checkLine(line, index + 1, currency, categories)).map(
      ([field, problem]) => [`lines[${index}].${field}`, problem] as const,
    ),
);

const checkHeading = lruMemoize(
  (title: string, currency: string, currencies: string[]) =>
    problemsIn(
      {
        title: textRule(t('title'), MAX_TITLE_LENGTH, {required: true}),
        currency: choiceRule(t('currency'), currencies),
      },
      {title, currency},
    ),
);

export const checkClaim = (
  {title, currency, lines}: ClaimValues,
  {currencies, categories}: ExpenseOptions,
): Problems =>
  Object.fromEntries([
    ...Object.entries(checkHeading(title, currency, currencies)),
    ...lines.flatMap((line, index) =>
      checkLineInClaim(line, index, currency, categories),
    ),
  ]);
