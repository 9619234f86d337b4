import {readDate} from '@companion/contract';
import {formatMoney} from '@companion/core';
import {defineKind, type PayloadOf} from '../Kind';
import {ClaimDetails} from './ClaimDetails';
import {ClaimForm} from './ClaimForm';
import {t} from './i18n';
import {
  amountOf,
  checkClaim,
  claimValuesSchema,
  expenseOptions,
  linesLeftOut,
  newLine,
  totalOf,
} from './values';

function unpaid(lines: PayloadOf<'expense'>['lines']) {
  const rest = lines.filter(({status}) => status !== 'approved');
  return rest.length > 0 ? rest : lines;
}

export const expense = defineKind({
  name: 'expense',
  icon: 'receipt',
  label: t('label'),
  hint: t('hint'),
  setup: expenseOptions,

  valuesSchema: claimValuesSchema,
  blank: ({currencies: [usual = '']}) => ({
    title: '',
    currency: usual,
    lines: [newLine()],
  }),
  check: checkClaim,
  filesOf: ({lines}) => lines.map(({receipt}) => receipt),
  Form: ClaimForm,

  toPayload: (claim, {uriOf}) => ({
    title: claim.title.trim(),
    currency: claim.currency,
    total: totalOf(claim),
    lines: claim.lines.map(line => ({
      date: readDate(line.date).date ?? '',
      category: line.category,
      amount: amountOf(line, claim.currency) ?? '',
      description: line.description.trim(),
      receiptUri: uriOf(line.receipt),
    })),
  }),
  fromPayload: ({title, currency, lines}) => ({
    title,
    currency,
    // What was approved must not be claimed a second time.
    lines: unpaid(lines).map(
      ({date, category, amount, description, receiptUri: uri}) => ({
        ...newLine(date),
        category,
        // An ERP may pad to three decimals, which would read as thousands.
        amount: amount.replace(/(\.\d\d)0+$/, '$1'),
        description,
        receipt: uri ? {uri, name: t('receipt')} : undefined,
      }),
    ),
  }),
  summarise: ({title, currency, total, lines}) => ({
    title,
    figure: formatMoney(total, currency),
    line: t('lines', {count: lines.length}),
  }),
  summariseDraft(claim) {
    const count = linesLeftOut(claim);
    return count > 0 ? {warning: t('total.incomplete', {count})} : {};
  },
  Details: ClaimDetails,
});
