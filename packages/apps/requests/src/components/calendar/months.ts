import {getRegion} from '@companion/core';
import moment from 'moment';

/** A month goes by its first day. */
export const monthOf = (date: string) => `${date.slice(0, 7)}-01`;

export const monthsAfter = (month: string, count: number) =>
  moment.utc(month).add(count, 'months').format('YYYY-MM-DD');

/** Its days, and the empty places before the first of them in the region’s week. */
export function shapeOf(month: string) {
  const start = moment.utc(month);
  return {
    blanks: (start.day() - getRegion().firstWeekday + 7) % 7,
    length: start.daysInMonth(),
  };
}

export const datesOf = (month: string) =>
  Array.from(
    {length: shapeOf(month).length},
    (_, index) => month.slice(0, 8) + String(index + 1).padStart(2, '0'),
  );
