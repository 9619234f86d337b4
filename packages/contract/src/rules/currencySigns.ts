import {codes} from 'currency-codes';
import signOf from 'currency-symbol-map';

const KNOWN_MARKS = new Set(
  codes().flatMap(code => [code, signOf(code)?.toUpperCase() ?? code]),
);
const CURRENCY_SIGN = /\p{Sc}/u;
// A full stop after a mark belongs to it only before a space, as in "kr. 50". In "$.50" it is the figure's.
const MARK_FIRST = /^([^\d ,.+-][^\d ,+-]*?)(?:\.? )?([+-]?[.,]?\d.*)$/;
const MARK_LAST = /^(.*\d[.,]?) ?([^\d ,.+-][^\d ]*?)\.?$/;

/** Parts "$90.28" or "90,28 EUR" into the figure, and the currency sign or code if there is one. */
export function splitCurrencyMark(text: string) {
  const first = MARK_FIRST.exec(text);
  const last = MARK_LAST.exec(text);
  const [mark = '', figure = ''] = first
    ? [first[1], first[2]]
    : [last?.[2], last?.[1]];
  return KNOWN_MARKS.has(mark.toUpperCase()) || CURRENCY_SIGN.test(mark)
    ? {mark, figure}
    : {figure: text};
}

/** Its code, its sign, or its sign after the start of its code, as in "US$". */
export function isMarkOf(currency: string, mark: string) {
  const code = currency.toUpperCase();
  const sign = signOf(code)?.toUpperCase() ?? code;
  return [
    code,
    sign,
    code.slice(0, 1) + sign,
    code.slice(0, 2) + sign,
  ].includes(mark.toUpperCase());
}
