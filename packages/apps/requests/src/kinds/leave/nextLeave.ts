import type {BookedLeave} from '@companion/contract';
import {formatDateRange} from '@companion/core';
import {formatShortDate, withoutThisYear} from './formatRange';
import {t} from './i18n';

/** The approved leave that is under way on a date, or else the next one. */
export function describeNextLeave(booked: BookedLeave[], date: string) {
  const [next] = booked
    .filter(({status, endDate}) => status === 'approved' && endDate >= date)
    .sort((one, other) => (one.startDate < other.startDate ? -1 : 1));
  if (!next) {
    return undefined;
  }
  const {startDate, endDate} = next;
  return startDate <= date
    ? t('glance.onLeave', {date: formatShortDate(endDate)})
    : t('glance.next', {
        dates: withoutThisYear(formatDateRange(startDate, endDate)),
      });
}
