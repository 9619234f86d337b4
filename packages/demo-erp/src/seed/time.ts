import moment from 'moment';

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

export const instantAt = (time: number) => new Date(time).toISOString();

/** A time in office hours, or for today a little while ago. */
export const daysAgo = (days: number) =>
  days < 1
    ? Date.now() - days * DAY
    : moment()
        .subtract(days, 'days')
        .startOf('day')
        .add(8 * 60 + ((days * 47) % 170), 'minutes')
        .valueOf();

/** A date by ISO weekday, some weeks from this one. */
export const dateIn = (weeks: number, weekday: number) =>
  moment().add(weeks, 'weeks').isoWeekday(weekday).format('YYYY-MM-DD');

/** Spreads a history of any length over at most five years, newest first. */
export function spread(count: number, newestDaysAgo: number) {
  const newest = daysAgo(newestDaysAgo);
  const perDay = Math.ceil(count / 900);
  return (index: number) =>
    newest -
    Math.floor(index / perDay) * 2 * DAY -
    (index % perDay) * 60_000 +
    ((Math.floor(index / perDay) * 37) % 150) * 60_000;
}
