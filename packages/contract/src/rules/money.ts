import Big from 'big.js';
import {data as currencies} from 'currency-codes';
import {type NumberProblem, readDecimal} from './typedNumber';

const MAX_CLAIM_DECIMALS = 2;
const USUAL_DECIMALS = 2;
const ISO_DECIMALS = new Map(
  currencies.map(({code, digits}) => [code, digits]),
);

const decimalsOf = (currency?: string | null) =>
  ISO_DECIMALS.get(currency?.toUpperCase() ?? '') ?? USUAL_DECIMALS;
const claimDecimalsOf = (currency: string) =>
  Math.min(decimalsOf(currency), MAX_CLAIM_DECIMALS);
const decimalsIn = (amount: string) => amount.split('.')[1]?.length ?? 0;

/** `noDecimals` is a fraction in a currency that has none. */
export type AmountProblem =
  NumberProblem | 'notPositive' | 'tooManyDecimals' | 'noDecimals';

/** Whether a decimal string can be claimed as an expense. */
export function amountProblem(
  amount: string,
  currency: string,
): AmountProblem | undefined {
  const value = Big(amount);
  const decimals = claimDecimalsOf(currency);
  if (value.lte(0)) {
    return 'notPositive';
  }
  if (value.round(decimals).eq(value)) {
    return undefined;
  }
  return decimals === 0 ? 'noDecimals' : 'tooManyDecimals';
}

export type AmountReading =
  | {amount: string; problem?: undefined}
  | {amount?: undefined; problem: AmountProblem};

/** A typed expense amount as a decimal string: "12,5" in EUR is "12.50". */
export function readAmount(text: string, currency: string): AmountReading {
  const read = readDecimal(text);
  if (read.problem) {
    return read;
  }
  const problem = amountProblem(read.value.toFixed(), currency);
  return problem
    ? {problem}
    : {amount: read.value.toFixed(claimDecimalsOf(currency))};
}

/** Exact, with as many decimals as the longest of them. */
export const sumAmounts = (amounts: readonly string[]) =>
  amounts
    .reduce((sum, amount) => sum.plus(amount), Big(0))
    .toFixed(Math.max(0, ...amounts.map(decimalsIn)));

/** Such as "EUR 1,234.50". It pads to the currency's decimals and never rounds. */
export function formatAmount(amount: string, currency?: string | null) {
  const [whole = '', fraction = ''] = Big(amount).toFixed().split('.');
  const decimals = fraction.padEnd(decimalsOf(currency), '0');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  const figure = decimals ? `${grouped}.${decimals}` : grouped;
  return currency ? `${currency} ${figure}` : figure;
}
