/** No number or date is longer, so a pasted page is refused before it is read. */
const MAX_TYPED_LENGTH = 100;

const DIGIT = /\p{Nd}/u;
const EVERY_DIGIT = /\p{Nd}/gu;
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Unicode lays out every script's digits as a run from 0 to 9. */
function asciiDigit(digit: string) {
  const point = digit.codePointAt(0) ?? 0;
  let zero = point;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) {
    zero--;
  }
  return String((point - zero) % 10);
}

/** With ASCII digits and punctuation, and single spaces. NFKC would do some of this, but it also turns "10²" into "102". */
export const toAsciiDigitsAndMarks = (text: string) =>
  text
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, wide =>
      String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(EVERY_DIGIT, asciiDigit)
    .replace(/[\u2010-\u2014\u2212]/g, '-')
    .replace(/[\u2018\u2019\u02bc]/g, "'")
    .replace(/\u060c/g, ',')
    .replace(/\u3002/g, '.')
    .replace(/\uffe5/g, '¥')
    .replace(/\s+/g, ' ')
    .trim();

/** Undefined if it is too long to be a number or a date. */
export const plainTyping = (text: string) =>
  text.length > MAX_TYPED_LENGTH ? undefined : toAsciiDigitsAndMarks(text);
