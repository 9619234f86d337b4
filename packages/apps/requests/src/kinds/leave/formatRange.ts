import {startsAtNoon, type LeaveRange} from '@companion/contract';
import {formatDate, formatDateRange, today} from '@companion/core';
import {t} from './i18n';

export const withoutThisYear = (dates: string) =>
  dates.replace(` ${today().slice(0, 4)}`, '');

export const formatShortDate = (date: string) =>
  withoutThisYear(formatDate(date));

/** A leave's dates. Half of a single day says which half. */
export function formatRange(range: LeaveRange) {
  const date = formatDateRange(range.startDate, range.endDate);
  return range.startDate === range.endDate && (range.startHalf || range.endHalf)
    ? t(startsAtNoon(range) ? 'start.halfDay' : 'end.halfDay', {date})
    : date;
}
