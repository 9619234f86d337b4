import moment from 'moment';

const ISO_DATE = 'YYYY-MM-DD';

// UTC has no clock changes, so a date here is the same day on every phone.
function dayOf(date: string) {
  // From its numbers, because moment builds a parser for each string that it reads.
  const [, year, month, day] = /^(\d{4})-(\d\d)-(\d\d)$/.exec(date) ?? [];
  return moment
    .utc([Number(year), Number(month) - 1, Number(day)])
    .locale('en');
}

export const isCalendarDate = (date: string) => dayOf(date).isValid();

export const daysFrom = (start: string, end: string) =>
  dayOf(end).diff(dayOf(start), 'days');

export const dayAfter = (date: string) =>
  dayOf(date).add(1, 'day').format(ISO_DATE);

/** Monday is 1. */
export const weekdayOf = (date: string) => dayOf(date).isoWeekday();

/** Both ends included. It asks moment once a month, because it runs on every tap. */
export function datesBetween(start: string, end: string) {
  const length = daysFrom(start, end) + 1;
  const dates: string[] = [];
  const month = dayOf(start);
  while (dates.length < length) {
    const prefix = month.format('YYYY-MM-');
    const last = month.daysInMonth();
    for (let day = month.date(); day <= last && dates.length < length; day++) {
      dates.push(prefix + (day < 10 ? `0${day}` : day));
    }
    month.date(last + 1);
  }
  return dates;
}
