import moment from 'moment';

/** A month goes by its first day. */
export const monthOf = (date: string) => `${date.slice(0, 7)}-01`;

export const monthsAfter = (month: string, count: number) =>
  moment.utc(month).add(count, 'months').format('YYYY-MM-DD');

/** Its days, and the empty places before the first of them in a week that starts on Monday. */
export function shapeOf(month: string) {
  const start = moment.utc(month);
  return {blanks: start.isoWeekday() - 1, length: start.daysInMonth()};
}
