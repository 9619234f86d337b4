import {
  scheduledHalves,
  wholeDayCost,
  type Absence,
  type BookedLeave,
  type LeaveCalendar,
  type LeaveRange,
} from '@companion/contract';
import type {DayNotes} from '../../components/calendar/DayCell';
import {t} from './i18n';
import {formatNames, namesOf} from './useAbsences';

export const MARKS = ['holiday', 'pending', 'approved'] as const;

/** The part of a date that the schedule never works. */
export function restOn(date: string, calendar: LeaveCalendar) {
  const {morning, afternoon} = scheduledHalves(date, calendar);
  if (morning) {
    return afternoon ? undefined : 'afternoon';
  }
  return afternoon ? 'morning' : 'day';
}

export function notesOf(
  date: string,
  calendar: LeaveCalendar,
  booked: BookedLeave[],
  absences: Absence[],
): DayNotes {
  const includesDate = ({startDate, endDate}: LeaveRange) =>
    startDate <= date && date <= endDate;
  const rest = restOn(date, calendar);
  const holiday = calendar.holidays.find(other => other.date === date);
  const own = booked.filter(includesDate);
  const isClosed = rest === 'day' || (holiday && !holiday.afternoonOnly);
  const others = isClosed ? [] : namesOf(absences.filter(includesDate));
  const holidayName = holiday?.afternoonOnly
    ? t('count.halfHoliday', {name: holiday.name})
    : holiday?.name;
  return {
    rest,
    isFree: Boolean(rest || holiday) && wholeDayCost(date, calendar) === 0,
    othersOff: others.length,
    marks: MARKS.filter(mark =>
      mark === 'holiday' ? holiday : own.some(({status}) => status === mark),
    ),
    spoken: [
      ...(rest ? [t(`day.rest.${rest}`)] : []),
      ...(holidayName ? [holidayName] : []),
      ...own.map(({status, leaveTypeName: type}) => t(`day.${status}`, {type})),
      ...(others.length ? [t('day.others', {names: formatNames(others)})] : []),
    ],
  };
}
