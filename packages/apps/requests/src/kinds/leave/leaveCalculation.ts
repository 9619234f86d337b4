import {
  canTakeHalf,
  countLeave,
  leaveRangeProblem,
  readDate,
  type LeaveCalendar,
  type LeaveType,
  type WorkCalendar,
} from '@companion/contract';
import {today} from '@companion/core';
import {yearOf} from './resources';
import type {LeaveValues} from './values';

// Only for an estimate, on a phone that has never had the employee's own week.
const USUAL_WEEK = [1, 2, 3, 4, 5];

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
  const thisYear = yearOf(today());
  const [first, last] = leaveRangeProblem(dates)
    ? [thisYear, thisYear]
    : [yearOf(dates.startDate), yearOf(dates.endDate)];
  return [first, Math.min(first + 1, last), last] as const;
}

/** The calendars of a range's years as one. This year's lends its working week if they are missing. */
export function joinCalendars(
  years: (WorkCalendar | undefined)[],
  thisYear: WorkCalendar | undefined,
  type: LeaveType | undefined,
): LeaveCalendar & {isEstimate: boolean} {
  const known = [...new Set(years)].flatMap(year => year ?? []);
  return {
    workingWeekdays: (known[0] ?? thisYear)?.workingWeekdays ?? USUAL_WEEK,
    holidays: known.flatMap(({holidays}) => holidays),
    countsHolidays: type?.countsHolidays,
    countsRestDays: type?.countsRestDays,
    isEstimate: years.includes(undefined),
  };
}

/** Counts a leave, without any half that its type or its day does not allow. */
export function calculateLeave(
  dates: Dates,
  halves: Pick<LeaveValues, 'startHalf' | 'endHalf'>,
  type: LeaveType | undefined,
  calendar: ReturnType<typeof joinCalendars>,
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
    range,
    count: countLeave({...range, ...calendar}),
  };
}

export type LeaveCalculation = ReturnType<typeof calculateLeave>;
