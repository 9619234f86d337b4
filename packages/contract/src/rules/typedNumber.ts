import Big from 'big.js';
import {plainTyping} from './typedText';

export type NumberProblem =
  'required' | 'notANumber' | 'badGrouping' | 'ambiguous' | 'tooManyDigits';

/** The most that a JSON number is sure to carry unchanged. */
const MAX_DIGITS = 15;

// U+066B and U+066C are the Arabic decimal and thousands marks.
const NUMBER = /^([+-]?) ?([\d.,' \u066b\u066c]+)$/;
const LAST_MARK = /^(.*)([.,\u066b])(\d*)$/;
const THOUSANDS = /^[1-9]\d{0,2}([.,' \u066c])\d{3}(\1\d{3})*$/;
const LAKHS = /^[1-9]\d?([,\u066c])(\d{2}\1)+\d{3}$/;
/** A thousand and more in one country, and three decimals in the next. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

export interface Separators {
  decimal: '.' | ',';
  grouping: string;
}

/** What servers print with. */
export const PLAIN_SEPARATORS: Separators = {decimal: '.', grouping: ','};

/** What settles "1,234": that the number must be whole, or the mark that its writer uses for decimals. */
interface NumberHints {
  isWhole?: boolean;
  decimal?: Separators['decimal'];
}

/** The exact value of a number typed in any script and any usual notation. */
export function readDecimal(
  text: string,
  {isWhole, decimal}: NumberHints = {},
): {value: Big; problem?: undefined} | {problem: NumberProblem} {
  const plain = plainTyping(text);
  if (plain === undefined) {
    return {problem: 'tooManyDigits'};
  }
  if (plain === '') {
    return {problem: 'required'};
  }
  const [, sign, body = ''] = NUMBER.exec(plain) ?? [];
  if (!/\d/.test(body)) {
    return {problem: 'notANumber'};
  }
  const isAmbiguous = AMBIGUOUS.test(body);
  if (isAmbiguous && !isWhole && !(decimal && body.includes(decimal))) {
    return {problem: 'ambiguous'};
  }

  // The last mark is the decimal one, unless it also appears earlier.
  const [, before = '', mark, after = ''] = LAST_MARK.exec(body) ?? [];
  const [whole, fraction] =
    mark && !before.includes(mark) && !(isAmbiguous && isWhole)
      ? [before, after]
      : [body, ''];
  if (/\D/.test(whole) && !THOUSANDS.test(whole) && !LAKHS.test(whole)) {
    return {problem: 'badGrouping'};
  }

  const size = Big(`0${whole.replace(/\D/g, '')}.${fraction}0`);
  if (Math.max(size.c.length, size.e + 1) > MAX_DIGITS) {
    return {problem: 'tooManyDigits'};
  }
  return {value: sign === '-' && size.gt(0) ? size.neg() : size};
}

export type NumberReading =
  | {value: number; problem?: undefined}
  | {value?: undefined; problem: NumberProblem};

/** With the writer's separators, "1.125" is read if the point is their decimal mark. */
export function readNumber(
  text: string,
  separators?: Separators,
): NumberReading {
  const read = readDecimal(text, {decimal: separators?.decimal});
  return read.problem ? read : {value: read.value.toNumber()};
}

/** The two values that an `ambiguous` text such as "1,234" could have. */
export function bothReadings(text: string, decimals = 3) {
  const [digits = '0'] = /-?\d+[.,]\d{3}/.exec(plainTyping(text) ?? '') ?? [];
  return {
    whole: digits.replace(/[.,]/, ''),
    fraction: Big(digits.replace(',', '.')).round(decimals).toFixed(),
  };
}

/** Never rounded, and never with an exponent. */
export function formatDecimal(
  value: number | string,
  {decimal, grouping}: Separators = PLAIN_SEPARATORS,
  leastDecimals = 0,
) {
  const [whole = '', fraction = ''] = Big(value).toFixed().split('.');
  const decimals = fraction.padEnd(leastDecimals, '0');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, grouping);
  return decimals ? grouped + decimal + decimals : grouped;
}

/** Text for a number field that `readNumber` reads back: 3.142 becomes "3.1420". */
export function writeNumber(value: number) {
  const text = Big(value).toFixed();
  return AMBIGUOUS.test(text.replace('-', '')) ? `${text}0` : text;
}
