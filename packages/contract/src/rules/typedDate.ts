import moment from 'moment';
import {daysFrom, isCalendarDate, weekdayOf} from './calendarDays';
import {plainTyping} from './typedText';
import {type DateTense, USUAL_DAYS} from './unusualDate';

export type DateProblem =
  | 'required'
  | 'notADate'
  | 'ambiguous'
  | 'noSuchDay'
  | 'wrongWeekday'
  | 'yearOutOfRange';

export type DateReading =
  | {date: string; problem?: undefined}
  | {date?: undefined; problem: DateProblem};

export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What settles the order of day and month, and a year that is short or left out. */
export interface DateHints {
  order: DateOrder | undefined;
  today: string;
  tense: DateTense;
}

// Years outside these are slips, or belong to the Hijri, Persian or Thai calendar.
const FIRST_YEAR = 1900;
const LAST_YEAR = 2199;
/** A two-digit year further ahead than this is in the last century, as a birthday is. */
const MOST_YEARS_AHEAD = 20;

const YEAR_FIRST = /^(\d{4}) (\d\d?) (\d\d?)$/;
const SHORT_YEAR_FIRST = /^(\d\d) (\d\d?) (\d\d?)$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?) (\d\d?)(?: (\d{4}|\d\d))?$/;
const DAY_THEN_NAME = /^(\d\d?) ?([a-z]{3,})(?: ?(\d{4}|\d\d))?$/;
const NAME_THEN_DAY = /^([a-z]{3,}) ?(\d\d?)(?: (\d{4}|\d\d))?$/;
const WORD_FIRST = /^([a-z]{3,}) (.+)$/;

const english = moment.localeData('en');
const indexOfName = (names: string[], start: string) =>
  names.findIndex(name => name.toLowerCase().startsWith(start));

function fullYear(typed: string, monthAndDay: string, hints: DateHints) {
  const thisYear = Number(hints.today.slice(0, 4));
  if (typed) {
    const year = 2000 + Number(typed);
    return year > thisYear + MOST_YEARS_AHEAD ? year - 100 : year;
  }
  // Within the twelve months that reach a quarter into the unexpected side of today.
  const earliest = hints.tense === 'future' ? -USUAL_DAYS : USUAL_DAYS - 365;
  return (
    [thisYear - 1, thisYear].find(
      year => daysFrom(hints.today, `${year}-${monthAndDay}`) >= earliest,
    ) ?? thisYear + 1
  );
}

function dateOf(
  [typedYear = '', month = '', day = '']: (string | undefined)[],
  hints?: DateHints,
): DateReading {
  const monthAndDay = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const year =
    typedYear.length === 4
      ? Number(typedYear)
      : hints && fullYear(typedYear, monthAndDay, hints);
  if (year === undefined) {
    return {problem: 'notADate'};
  }
  if (year < FIRST_YEAR || year > LAST_YEAR) {
    return {problem: 'yearOutOfRange'};
  }
  const date = `${year}-${monthAndDay}`;
  return isCalendarDate(date) ? {date} : {problem: 'noSuchDay'};
}

function namedDate(
  [year, name = '', day]: (string | undefined)[],
  hints?: DateHints,
): DateReading {
  const index = indexOfName(english.months(), name);
  return index < 0
    ? {problem: 'notADate'}
    : dateOf([year, String(index + 1), day], hints);
}

function numberedDate(
  [one, other, year]: (string | undefined)[],
  hints?: DateHints,
): DateReading {
  const dayFirst = dateOf([year, other, one], hints);
  const monthFirst = dateOf([year, one, other], hints);
  if (!dayFirst.date || !monthFirst.date || dayFirst.date === monthFirst.date) {
    return monthFirst.date ? monthFirst : dayFirst;
  }
  // Where the year comes first, the month comes before the day.
  const order = hints?.order === 'YMD' && !year ? 'MDY' : hints?.order;
  if (order === 'DMY') {
    return dayFirst;
  }
  return order === 'MDY' ? monthFirst : {problem: 'ambiguous'};
}

function dateIn(words: string, hints?: DateHints): DateReading {
  let parts =
    YEAR_FIRST.exec(words) ??
    COMPACT.exec(words) ??
    (hints?.order === 'YMD' ? SHORT_YEAR_FIRST.exec(words) : null);
  if (parts) {
    return dateOf(parts.slice(1), hints);
  }
  parts = YEAR_LAST.exec(words);
  if (parts) {
    return numberedDate(parts.slice(1), hints);
  }
  parts = DAY_THEN_NAME.exec(words);
  if (parts) {
    return namedDate([parts[3], parts[2], parts[1]], hints);
  }
  parts = NAME_THEN_DAY.exec(words);
  return parts
    ? namedDate([parts[3], parts[1], parts[2]], hints)
    : {problem: 'notADate'};
}

/** A typed date as `YYYY-MM-DD`. Without hints it never guesses between day and month, or a year. */
export function readDate(text: string, hints?: DateHints): DateReading {
  // As drafts hold it, and so as every render of a form reads it.
  if (isCalendarDate(text)) {
    return dateOf(text.split('-'));
  }
  const plain = plainTyping(text);
  if (plain === '') {
    return {problem: 'required'};
  }
  const words = (plain ?? '')
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b( of\b)?/, '$1')
    .replace(/[-/., 年月日년월일]+/g, ' ')
    .trim();

  const [, name, rest = ''] = WORD_FIRST.exec(words) ?? [];
  const weekday = name ? indexOfName(english.weekdays(), name) : -1;
  if (weekday < 0) {
    return dateIn(words, hints);
  }
  const reading = dateIn(rest, hints);
  return reading.date && weekdayOf(reading.date) % 7 !== weekday
    ? {problem: 'wrongWeekday'}
    : reading;
}
