import {
  datesBetween,
  type Holiday,
  type Schedule,
  weekdayOf,
  type WorkCalendar,
} from '@companion/contract';
import {DateTime} from 'luxon';
import {fields} from '../Client';
import {readEmployee, type Session} from '../user';
import {addDays, inZone, type Optional} from '../values';
import {
  type CalendarPeriod,
  calendarsBetween,
  type Hours,
  workingDay,
} from './workingHours';

interface ClosureRow {
  name: Optional<string>;
  date_from: string;
  date_to: string;
  calendar_id: Optional<number>;
}

/** A public holiday, which Odoo keeps as a span of time and not as dates. */
interface Closure {
  name: string;
  start: DateTime;
  end: DateTime;
  calendarId: Optional<number>;
}

// On a day without work, a holiday is shown if it covers these.
const USUAL_DAY: Hours = [9, 17];

async function readClosures(
  {odoo, user}: Session,
  from: string,
  to: string,
  zone: string,
) {
  const rows = await odoo.search<ClosureRow>(
    'resource.calendar.leaves',
    [
      ['resource_id', '=', false],
      ['time_type', '=', 'leave'],
      ['company_id', '=', user.companyId],
      ['date_to', '>=', `${addDays(from, -1)} 00:00:00`],
      ['date_from', '<', `${addDays(to, 2)} 00:00:00`],
    ],
    fields('name date_from date_to calendar_id'),
  );
  return rows.map((row): Closure => ({
    name: row.name || 'Public holiday',
    start: inZone(row.date_from, zone),
    end: inZone(row.date_to, zone),
    calendarId: row.calendar_id,
  }));
}

function describeDay(
  date: string,
  {calendar}: CalendarPeriod,
  closures: Closure[],
  zone: string,
) {
  const at = (hour: number) =>
    DateTime.fromISO(date, {zone}).set({
      hour: Math.floor(hour),
      minute: Math.round((hour % 1) * 60),
    });
  const closing = (hours?: Hours) =>
    hours &&
    closures.find(
      ({start, end, calendarId}) =>
        (!calendarId || calendarId === calendar?.id) &&
        start <= at(hours[0]) &&
        at(hours[1]) <= end,
    );
  const {morning, afternoon} = workingDay(calendar, date);
  const [morningOff, afternoonOff] = [closing(morning), closing(afternoon)];
  const worksMorning = Boolean(morning && !morningOff);
  const worksAfternoon = Boolean(afternoon && !afternoonOff);
  const closure =
    morning || afternoon ? (afternoonOff ?? morningOff) : closing(USUAL_DAY);
  const holiday: Holiday | undefined =
    closure && !worksAfternoon
      ? {date, name: closure.name, afternoonOnly: worksMorning}
      : undefined;
  // The contract has no morning holiday, so that day's schedule has no morning instead.
  return {
    holiday,
    hasMorning: holiday ? Boolean(morning) : worksMorning,
    hasAfternoon: Boolean(afternoon),
  };
}

function usualWeek({calendar}: CalendarPeriod, date: string) {
  const week = datesBetween(date, addDays(date, 6)).map(day => ({
    weekday: weekdayOf(day),
    ...workingDay(calendar, day),
  }));
  const weekdaysWith = (half: 'morning' | 'afternoon') =>
    week
      .filter(day => day[half])
      .map(day => day.weekday)
      .sort();
  return {
    mornings: weekdaysWith('morning'),
    afternoons: weekdaysWith('afternoon'),
  };
}

const withDay = (weekdays: number[], weekday: number, isWorked: boolean) =>
  [
    ...weekdays.filter(each => each !== weekday),
    ...(isWorked ? [weekday] : []),
  ].sort();

export async function readCalendar(
  session: Session,
  from: string,
  to: string,
): Promise<WorkCalendar> {
  const {tz} = await readEmployee(session);
  const [periods, closures] = await Promise.all([
    calendarsBetween(session, from, to),
    readClosures(session, from, to, tz),
  ]);
  const holidays: Holiday[] = [];
  const schedules: Schedule[] = [];
  for (const date of datesBetween(from, to)) {
    const period = periods.findLast(each => each.from <= date) ?? {from};
    const {holiday, hasMorning, hasAfternoon} = describeDay(
      date,
      period,
      closures,
      tz,
    );
    const weekday = weekdayOf(date);
    const current = schedules.at(-1);
    if (holiday) {
      holidays.push(holiday);
    }
    if (
      period.from === date ||
      current?.mornings.includes(weekday) !== hasMorning ||
      current.afternoons.includes(weekday) !== hasAfternoon
    ) {
      const {mornings, afternoons} = usualWeek(period, date);
      schedules.push({
        from: date,
        mornings: withDay(mornings, weekday, hasMorning),
        afternoons,
      });
    }
  }
  const {mornings, afternoons} = usualWeek(periods[0] ?? {from}, from);
  return {
    workingWeekdays: [...new Set([...mornings, ...afternoons])].sort(),
    schedules,
    holidays,
  };
}
