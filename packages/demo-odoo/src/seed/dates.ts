import moment from 'moment';

/** The date some days from today, as `YYYY-MM-DD`. */
export const daysFromNow = (days: number) =>
  moment.utc().add(days, 'days').format('YYYY-MM-DD');

/** A weekday (1 is Monday) of the week that is `weeks` from this one. */
export const weekdayIn = (weeks: number, weekday: number) =>
  moment.utc().add(weeks, 'weeks').isoWeekday(weekday).format('YYYY-MM-DD');
