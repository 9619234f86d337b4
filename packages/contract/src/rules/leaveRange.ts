import {MAX_LEAVE_SPAN_DAYS} from '../limits';
import {daysFrom, isCalendarDate} from './calendarDays';

export interface LeaveRange {
  startDate: string;
  endDate: string;
  /** The first morning is worked. */
  startHalf: boolean;
  /** The last afternoon is worked. */
  endHalf: boolean;
}

export type LeaveRangeProblem = 'invalidDate' | 'endBeforeStart' | 'tooLong';

export function leaveRangeProblem({
  startDate,
  endDate,
}: Pick<LeaveRange, 'startDate' | 'endDate'>): LeaveRangeProblem | undefined {
  if (!isCalendarDate(startDate) || !isCalendarDate(endDate)) {
    return 'invalidDate';
  }
  if (endDate < startDate) {
    return 'endBeforeStart';
  }
  return daysFrom(startDate, endDate) >= MAX_LEAVE_SPAN_DAYS
    ? 'tooLong'
    : undefined;
}

/** A single day with both halves set is half a day, and is taken as the morning. */
export const startsAtNoon = (range: LeaveRange) =>
  range.startHalf && !(range.endHalf && range.startDate === range.endDate);

const firstHalfDay = (range: LeaveRange) =>
  `${range.startDate} ${startsAtNoon(range) ? 'pm' : 'am'}`;
const lastHalfDay = (range: LeaveRange) =>
  `${range.endDate} ${range.endHalf ? 'am' : 'pm'}`;

/** A leave that ends at noon does not overlap one that starts that afternoon. */
export const leavesOverlap = (one: LeaveRange, other: LeaveRange) =>
  firstHalfDay(one) <= lastHalfDay(other) &&
  firstHalfDay(other) <= lastHalfDay(one);
