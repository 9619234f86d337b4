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

/** The exact value of a number typed in any script and any usual notation. */
export function readDecimal(
  text: string,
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
  if (AMBIGUOUS.test(body)) {
    return {problem: 'ambiguous'};
  }

  // The last mark is the decimal one, unless it also appears earlier.
  const [, before = '', mark, after = ''] = LAST_MARK.exec(body) ?? [];
  const [whole, fraction] =
    mark && !before.includes(mark) ? [before, after] : [body, ''];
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

export function readNumber(text: string): NumberReading {
  const read = readDecimal(text);
  return read.problem ? read : {value: read.value.toNumber()};
}

/** Text for a number field that `readNumber` reads back: 3.142 becomes "3.1420". */
export function writeNumber(value: number) {
  const text = Big(value).toFixed();
  return AMBIGUOUS.test(text.replace('-', '')) ? `${text}0` : text;
}
