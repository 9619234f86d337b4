import moment from 'moment';
import {isCalendarDate, weekdayOf} from './calendarDays';
import {plainTyping} from './typedText';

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

// Years outside these are slips, or belong to the Hijri, Persian or Thai calendar.
const FIRST_YEAR = 1900;
const LAST_YEAR = 2199;

const YEAR_FIRST = /^(\d{4}) (\d\d?) (\d\d?)$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?) (\d\d?) (\d{4})$/;
const DAY_THEN_NAME = /^(\d\d?) ?([a-z]{3,}) ?(\d{4})$/;
const NAME_THEN_DAY = /^([a-z]{3,}) ?(\d\d?) (\d{4})$/;
const WORD_FIRST = /^([a-z]{3,}) (.+)$/;

const english = moment.localeData('en');
const indexOfName = (names: string[], start: string) =>
  names.findIndex(name => name.toLowerCase().startsWith(start));

function dateOf(year = '', month = '', day = ''): DateReading {
  if (Number(year) < FIRST_YEAR || Number(year) > LAST_YEAR) {
    return {problem: 'yearOutOfRange'};
  }
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? {date} : {problem: 'noSuchDay'};
}

function namedDate(year = '', name = '', day = ''): DateReading {
  const index = indexOfName(english.months(), name);
  return index < 0
    ? {problem: 'notADate'}
    : dateOf(year, String(index + 1), day);
}

function dayAndMonthInEitherOrder(year = '', one = '', other = '') {
  const dayFirst = dateOf(year, other, one);
  const monthFirst = dateOf(year, one, other);
  if (dayFirst.date && monthFirst.date && dayFirst.date !== monthFirst.date) {
    return {problem: 'ambiguous'} as const;
  }
  return monthFirst.date ? monthFirst : dayFirst;
}

function dateIn(words: string): DateReading {
  let parts = YEAR_FIRST.exec(words) ?? COMPACT.exec(words);
  if (parts) {
    return dateOf(parts[1], parts[2], parts[3]);
  }
  parts = YEAR_LAST.exec(words);
  if (parts) {
    return dayAndMonthInEitherOrder(parts[3], parts[1], parts[2]);
  }
  parts = DAY_THEN_NAME.exec(words);
  if (parts) {
    return namedDate(parts[3], parts[2], parts[1]);
  }
  parts = NAME_THEN_DAY.exec(words);
  return parts
    ? namedDate(parts[3], parts[1], parts[2])
    : {problem: 'notADate'};
}

/** A typed date as `YYYY-MM-DD`. It never guesses between day and month, or a century. */
export function readDate(text: string): DateReading {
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
    return dateIn(words);
  }
  const reading = dateIn(rest);
  return reading.date && weekdayOf(reading.date) % 7 !== weekday
    ? {problem: 'wrongWeekday'}
    : reading;
}
