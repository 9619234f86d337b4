import {
  canTakeHalf,
  countLeave,
  leaveRangeProblem,
  readDate,
  type LeaveType,
} from '@companion/contract';
import {today} from '@companion/core';
import type {JoinedCalendar} from './joinCalendars';
import {yearOf} from './resources';
import type {LeaveValues} from './values';

export interface Dates {
  startDate: string;
  endDate: string;
}

/** Either is empty while it cannot be read. */
export const readDates = (start: string, end: string): Dates => ({
  startDate: readDate(start).date ?? '',
  endDate: readDate(end).date ?? '',
});

/** The first, a middle and the last year of a range, which is all that the longest leave can touch. */
export function yearsOf(dates: Dates) {
  const {startDate, endDate} = leaveRangeProblem(dates)
    ? {startDate: today(), endDate: today()}
    : dates;
  const [first, last] = [yearOf(startDate), yearOf(endDate)];
  return [first, Math.min(first + 1, last), last] as const;
}

/** Counts a leave, without any half that its type or its day does not allow. */
export function calculateLeave(
  dates: Dates,
  halves: Pick<LeaveValues, 'startHalf' | 'endHalf'>,
  type: LeaveType | undefined,
  calendar: JoinedCalendar,
) {
  const allowsHalf = (date: string) =>
    type?.allowsHalfDay !== false && canTakeHalf(date, calendar);
  const canHalve = {
    start: allowsHalf(dates.startDate),
    end: allowsHalf(dates.endDate),
  };
  const range = {
    ...dates,
    startHalf: halves.startHalf && canHalve.start,
    endHalf: halves.endHalf && canHalve.end,
  };
  return {
    type,
    calendar,
    canHalve,
    isEstimate: yearsOf(dates).some(
      year => !calendar.knownYears.includes(year),
    ),
    range,
    count: countLeave({...range, ...calendar}),
  };
}

export type LeaveCalculation = ReturnType<typeof calculateLeave>;
