import Big from 'big.js';
import {data as currencies} from 'currency-codes';
import {isMarkOf, splitCurrencyMark} from './currencySigns';
import {
  formatDecimal,
  type NumberProblem,
  readDecimal,
  type Separators,
} from './typedNumber';
import {plainTyping} from './typedText';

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
  | {amount?: undefined; problem: AmountProblem}
  | {amount?: undefined; problem: 'otherCurrency'; mark: string};

/**
 * A typed expense amount as a decimal string: "12,5 €" in EUR is "12.50".
 * The writer's separators settle only "12.500" in a currency that is printed with three decimals.
 */
export function readAmount(
  text: string,
  currency: string,
  separators?: Separators,
): AmountReading {
  const {mark, figure} = splitCurrencyMark(plainTyping(text) ?? '');
  if (mark && !isMarkOf(currency, mark)) {
    return {problem: 'otherCurrency', mark};
  }
  const decimals = decimalsOf(currency);
  const read = readDecimal(mark ? figure : text, {
    isWhole: decimals === 0,
    decimal: decimals === 3 ? separators?.decimal : undefined,
  });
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
export function formatAmount(
  amount: string,
  currency?: string | null,
  separators?: Separators,
) {
  const figure = formatDecimal(amount, separators, decimalsOf(currency));
  return currency ? `${currency} ${figure}` : figure;
}
