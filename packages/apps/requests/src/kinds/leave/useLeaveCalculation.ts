import type {LeaveType} from '@companion/contract';
import {today, useResource} from '@companion/core';
import {useMemo} from 'react';
import {joinCalendars} from './joinCalendars';
import {calculateLeave, readDates, yearsOf} from './leaveCalculation';
import {yearCalendar, yearOf} from './resources';
import type {LeaveValues} from './values';

function useYear(year: number) {
  const view = useResource(yearCalendar, year);
  const {value} = view;
  return [useMemo(() => [year, value] as const, [year, value]), view] as const;
}

/** The count for what the form holds, in the same render, from the calendars that the phone has. */
export function useLeaveCalculation(
  {start, end, startHalf, endHalf}: LeaveValues,
  type: LeaveType | undefined,
) {
  const dates = useMemo(() => readDates(start, end), [start, end]);
  const years = useMemo(() => yearsOf(dates), [dates]);
  // This year lends its week to one that is missing, and the day back at work may be in the next.
  const year = yearOf(today());
  const [thisYear] = useYear(year);
  const [nextYear] = useYear(year + 1);
  const [first, firstView] = useYear(years[0]);
  const [middle] = useYear(years[1]);
  const [last, lastView] = useYear(years[2]);
  const calendar = useMemo(
    () => joinCalendars([thisYear, nextYear, first, middle, last], type),
    [thisYear, nextYear, first, middle, last, type],
  );
  const leaveCalculation = useMemo(
    () => calculateLeave(dates, {startHalf, endHalf}, type, calendar),
    [dates, startHalf, endHalf, type, calendar],
  );
  return {leaveCalculation, firstView, lastView};
}
