import {roundDays} from '@companion/contract';
import {formatNumber} from '@companion/core';
import {t} from './i18n';

/** To three decimals, unless that would pass 13.9996 off as 14. */
function shownDays(days: number) {
  const short = Number(days.toFixed(3));
  return Number.isInteger(short * 2) ? roundDays(days) : short;
}

/** What a sentence about days is given: the count for its plural, and the figure as the region writes it. */
export const dayCount = (days: number) => ({
  count: shownDays(days),
  figure: formatNumber(shownDays(days)).replace('-', '−'),
});

export const formatDays = (days: number) => t('days', dayCount(days));

/** A balance net of pending leave. */
export const formatFreeDays = (days: number) =>
  t(days < 0 ? 'free.overdrawn' : 'free', {days: formatDays(Math.abs(days))});

export const formatTypeBalance = (name: string, free: number | null) =>
  free === null
    ? t('type.unlimited', {name})
    : t('type.option', {name, free: formatFreeDays(free)});
