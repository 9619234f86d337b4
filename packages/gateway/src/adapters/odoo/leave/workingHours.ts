import {DateTime} from 'luxon';
import {fields} from '../Client';
import type {Session} from '../user';
import {addDays, type Optional} from '../values';

interface AttendanceRow {
  dayofweek: string;
  week_type: Optional<'0' | '1'>;
  day_period: 'morning' | 'afternoon' | 'full_day' | 'lunch';
  display_type: Optional<string>;
  hour_from: number;
  hour_to: number;
  duration_days: number;
}

export interface CalendarRow {
  id: number;
  flexible_hours: boolean;
  two_weeks_calendar: boolean;
  attendance_ids: AttendanceRow[];
}

const CALENDAR = fields('flexible_hours two_weeks_calendar', {
  attendance_ids: fields(
    'dayofweek week_type day_period display_type hour_from hour_to duration_days',
  ),
});

/** Employees may not read their own contracts, but Odoo's leave form names the calendar for a date. */
export async function calendarOn({odoo, user}: Session, date: string) {
  const {value} = await odoo.call<{
    value: {resource_calendar_id?: Optional<CalendarRow>};
  }>('hr.leave', 'onchange', {
    ids: [],
    values: {
      employee_id: user.employeeId,
      request_date_from: date,
      request_date_to: date,
      // Only what differs from these values comes back.
      resource_calendar_id: false,
    },
    field_names: ['request_date_from'],
    fields_spec: fields('employee_id request_date_from request_date_to', {
      resource_calendar_id: CALENDAR,
    }),
  });
  return value.resource_calendar_id || undefined;
}

export interface CalendarPeriod {
  from: string;
  calendar?: CalendarRow;
}

// A schedule that comes and goes between two of these samples is missed.
const SAMPLE_DAYS = 28;

/** Each of the employee's calendars between two dates, with the day on which it starts. */
export async function calendarsBetween(
  session: Session,
  from: string,
  to: string,
) {
  const span = DateTime.fromISO(to, {zone: 'UTC'}).diff(
    DateTime.fromISO(from, {zone: 'UTC'}),
    'days',
  ).days;
  const sample = async (day: number) => ({
    day,
    calendar: await calendarOn(session, addDays(from, day)),
  });
  type Sample = Awaited<ReturnType<typeof sample>>;
  const changesBetween = async (
    one: Sample,
    other: Sample,
  ): Promise<Sample[]> => {
    const isSame = one.calendar?.id === other.calendar?.id;
    if (isSame && other.day - one.day <= SAMPLE_DAYS) {
      return [];
    }
    if (other.day - one.day === 1) {
      return [other];
    }
    const middle = await sample(Math.floor((one.day + other.day) / 2));
    return [
      ...(await changesBetween(one, middle)),
      ...(await changesBetween(middle, other)),
    ];
  };
  const [first, last] = await Promise.all([sample(0), sample(span)]);
  return [first, ...(await changesBetween(first, last))].map(
    ({day, calendar}): CalendarPeriod => ({from: addDays(from, day), calendar}),
  );
}

/** Hours of the day, such as 8 to 12.5. */
export type Hours = [from: number, to: number];
export interface WorkingDay {
  morning?: Hours;
  afternoon?: Hours;
}

const NOON = 12;
// Odoo counts a two-week rota from this Monday.
const FIRST_WEEK = DateTime.utc(1, 1, 1);

const workedIn = (calendar?: CalendarRow) =>
  (calendar?.attendance_ids ?? []).filter(
    row => !row.display_type && row.day_period !== 'lunch',
  );

const hoursOf = (rows: AttendanceRow[]): Hours | undefined =>
  rows.length > 0
    ? [
        Math.min(...rows.map(row => row.hour_from)),
        Math.max(...rows.map(row => row.hour_to)),
      ]
    : undefined;

export function workingDay(
  calendar: CalendarRow | undefined,
  date: string,
): WorkingDay {
  const day = DateTime.fromISO(date, {zone: 'UTC'});
  const week = String(Math.floor(day.diff(FIRST_WEEK, 'weeks').weeks) % 2);
  const rows = workedIn(calendar).filter(
    row =>
      Number(row.dayofweek) === day.weekday - 1 &&
      (!calendar?.two_weeks_calendar || row.week_type === week),
  );
  const [morning, afternoon] = ['morning', 'afternoon'].map(period =>
    hoursOf(rows.filter(row => row.day_period === period)),
  );
  const whole = hoursOf(rows);
  const cost = rows.reduce((sum, row) => sum + row.duration_days, 0);
  // One stretch of work that Odoo charges as a whole day fills both halves.
  if (whole && cost >= 1 && !(morning && afternoon)) {
    const middle =
      whole[0] < NOON && NOON < whole[1] ? NOON : (whole[0] + whole[1]) / 2;
    return {morning: [whole[0], middle], afternoon: [middle, whole[1]]};
  }
  return {morning, afternoon};
}

/** Whether Odoo charges exactly half a day for each morning and afternoon. */
export const hasEvenHalves = (calendar?: CalendarRow) =>
  workedIn(calendar).every(row =>
    row.day_period === 'full_day'
      ? row.hour_from + row.hour_to === 2 * NOON
      : row.duration_days === 0.5,
  );
