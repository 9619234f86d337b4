import type {Absence, BookedLeave, LeaveType} from '@companion/contract';
import {today, useResource} from '@companion/core';
import {Text} from '@companion/ui';
import {memo, useCallback, useMemo} from 'react';
import {View} from 'react-native';
import {MonthCalendar} from '../../components/calendar/MonthCalendar';
import {datesOf} from '../../components/calendar/months';
import {CalendarLegend} from './CalendarLegend';
import {notesOf, restOn} from './dayNotes';
import {t} from './i18n';
import {joinCalendars} from './joinCalendars';
import {yearCalendar, yearOf} from './resources';
import {useAbsences} from './useAbsences';

const NOBODY: Absence[] = [];

interface LeaveCalendarProps {
  month: string;
  onMonthChange(month: string): void;
  type: LeaveType | undefined;
  booked: BookedLeave[];
  onPick(date: string): void;
}

/** A month with the employee's schedule, holidays and own leave, and how many others are off. */
export const LeaveCalendar = memo(
  ({month, onMonthChange, type, booked, onPick}: LeaveCalendarProps) => {
    const [thisYear, shownYear] = [yearOf(today()), yearOf(month)];
    const current = useResource(yearCalendar, thisYear).value;
    const shown = useResource(yearCalendar, shownYear).value;
    const calendar = useMemo(
      () =>
        joinCalendars(
          [
            [thisYear, current],
            [shownYear, shown],
          ],
          type,
        ),
      [thisYear, current, shownYear, shown, type],
    );
    const dates = useMemo(() => datesOf(month), [month]);
    const hasHalfRest = useMemo(
      () => dates.some(date => (restOn(date, calendar) ?? 'day') !== 'day'),
      [dates, calendar],
    );
    const team = useAbsences(
      useMemo(
        () => ({
          startDate: month,
          endDate: dates.at(-1) ?? month,
          startHalf: false,
          endHalf: false,
        }),
        [month, dates],
      ),
    );
    const absences = team?.absences ?? NOBODY;
    const notesOn = useCallback(
      (date: string) => notesOf(date, calendar, booked, absences),
      [calendar, booked, absences],
    );
    const gap = shown
      ? team?.status !== 'current' && team?.status
      : 'noHolidays';
    return (
      <View>
        <MonthCalendar
          month={month}
          onMonthChange={onMonthChange}
          notesOn={notesOn}
          onPick={onPick}
        />
        <CalendarLegend hasHalfRest={hasHalfRest} hasTeam={Boolean(team)} />
        {gap && (
          <Text variant="small" tone="waiting" centered>
            {t(`legend.gap.${gap}`)}
          </Text>
        )}
      </View>
    );
  },
);
