import type {LeaveType} from '@companion/contract';
import {today, useResource} from '@companion/core';
import {useMemo} from 'react';
import {
  joinCalendars,
  readDates,
  calculateLeave,
  yearsOf,
} from './leaveCalculation';
import {yearCalendar, yearOf} from './resources';
import type {LeaveValues} from './values';

/** The count for what the form holds, in the same render, from the calendars that the phone has. */
export function useLeaveCalculation(
  {start, end, startHalf, endHalf}: LeaveValues,
  type: LeaveType | undefined,
) {
  const dates = useMemo(() => readDates(start, end), [start, end]);
  const years = useMemo(() => yearsOf(dates), [dates]);
  const thisYear = useResource(yearCalendar, yearOf(today())).value;
  const first = useResource(yearCalendar, years[0]).value;
  const middle = useResource(yearCalendar, years[1]).value;
  const last = useResource(yearCalendar, years[2]).value;
  const calendar = useMemo(
    () => joinCalendars([first, middle, last], thisYear, type),
    [first, middle, last, thisYear, type],
  );
  return useMemo(
    () => calculateLeave(dates, {startHalf, endHalf}, type, calendar),
    [dates, startHalf, endHalf, type, calendar],
  );
}
