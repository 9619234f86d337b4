import {startsAtNoon, type LeaveRange} from '@companion/contract';
import moment from 'moment';
import {t} from '../i18n';
import {getRegion} from '../region/region';
import {erpClock} from './erpClock';

const NEAR_DAYS = ['time.yesterday', 'time.today', 'time.tomorrow'] as const;
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const dayNumber = (time: Date) =>
  Math.floor((time.getTime() - time.getTimezoneOffset() * MINUTE) / DAY);

/** Today where the phone is, as a calendar date. */
export const today = () =>
  new Date(dayNumber(new Date(erpClock.now())) * DAY)
    .toISOString()
    .slice(0, 10);

/** A calendar date is read as UTC, so that no time zone can move it. */
export const formatDate = (date: string, pattern = 'D MMM YYYY') =>
  moment.utc(Date.parse(date)).format(pattern);

/** "8 – 12 Feb 2027", saying the month and year once where it can. */
export function formatDateRange(start: string, end: string) {
  if (start === end) {
    return formatDate(start);
  }
  const shares = (length: number) =>
    start.slice(0, length) === end.slice(0, length);
  const pattern = shares(7) ? 'D' : shares(4) ? 'D MMM' : undefined;
  return t('time.range', {
    start: formatDate(start, pattern),
    end: formatDate(end),
  });
}

/** A leave's dates. Half of a single day says which half. */
export function formatLeaveRange(range: LeaveRange) {
  const date = formatDateRange(range.startDate, range.endDate);
  return range.startDate === range.endDate && (range.startHalf || range.endHalf)
    ? t(startsAtNoon(range) ? 'time.fromNoon' : 'time.untilNoon', {date})
    : date;
}

/** The day of an instant: "today", "4 Jan" or "28 Dec 2026". */
export function formatDay(instant: string | number, now: number) {
  const [then, present] = [new Date(instant), new Date(now)];
  const near = NEAR_DAYS[dayNumber(then) - dayNumber(present) + 1];
  return near
    ? t(near)
    : moment(then).format(
        then.getFullYear() === present.getFullYear() ? 'D MMM' : 'D MMM YYYY',
      );
}

const clockPattern = () =>
  getRegion().uses24HourClock ? 'HH:mm' : 'h:mm\u00a0A';

/** "today, 14:05", for use inside a sentence. */
export const formatTime = (instant: string | number, now: number) =>
  t('time.on', {
    day: formatDay(instant, now),
    time: moment(new Date(instant)).format(clockPattern()),
  });

/** "6 Jan 2027, 14:05", for the record. */
export const formatTimestamp = (instant: string) =>
  moment(new Date(instant)).format(`D MMM YYYY, ${clockPattern()}`);

export function formatTimeSince(instant: string, now: number) {
  const elapsed = now - Date.parse(instant);
  if (elapsed >= DAY) {
    return t('time.days', {count: Math.floor(elapsed / DAY)});
  }
  if (elapsed >= HOUR) {
    return t('time.hours', {count: Math.floor(elapsed / HOUR)});
  }
  return elapsed >= MINUTE
    ? t('time.minutes', {count: Math.floor(elapsed / MINUTE)})
    : t('time.moments');
}
