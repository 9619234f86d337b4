import type {Holiday, Schedule} from '../wire/leave';
import {datesBetween, dayAfter, daysFrom, weekdayOf} from './calendarDays';
import {
  type LeaveRange,
  type LeaveRangeProblem,
  leaveRangeProblem,
  startsAtNoon,
} from './leaveRange';

/** The employee's calendar, and what the leave type charges beyond working days. */
export interface LeaveCalendar {
  workingWeekdays: readonly number[];
  /** A day follows the last one that starts on or before it, or else `workingWeekdays`. */
  schedules?: readonly Schedule[] | null;
  holidays: readonly Holiday[];
  countsHolidays?: boolean | null;
  countsRestDays?: boolean | null;
  countsHalfDaysInFull?: boolean | null;
}

export interface LeaveDay {
  date: string;
  cost: 0 | 0.5 | 1;
  /** `calendarDay` is a rest day or holiday that this leave type counts. `morningOnly` and `afternoonOnly` are the half that the schedule works. */
  reason:
    | 'working'
    | 'calendarDay'
    | 'half'
    | 'morningOnly'
    | 'afternoonOnly'
    | 'afternoonHoliday'
    | 'holiday'
    | 'restDay';
  holidayName?: string;
}

export interface LeaveCount {
  total: number;
  days: LeaveDay[];
  /** Why nothing could be counted. */
  problem?: LeaveRangeProblem;
}

function holidaysByDate(holidays: readonly Holiday[]) {
  const byDate = new Map<string, Holiday>();
  for (const holiday of holidays) {
    const known = byDate.get(holiday.date);
    if (!known || (known.afternoonOnly && !holiday.afternoonOnly)) {
      byDate.set(holiday.date, holiday);
    }
  }
  return byDate;
}

interface Halves {
  morning: boolean;
  afternoon: boolean;
}

/** Which halves of a date the schedule works, holidays aside. */
export function scheduledHalves(
  date: string,
  {
    workingWeekdays,
    schedules,
  }: Pick<LeaveCalendar, 'workingWeekdays' | 'schedules'>,
  weekday = weekdayOf(date),
): Halves {
  let week = {from: '', mornings: workingWeekdays, afternoons: workingWeekdays};
  for (const schedule of schedules ?? []) {
    if (week.from <= schedule.from && schedule.from <= date) {
      week = schedule;
    }
  }
  return {
    morning: week.mornings.includes(weekday),
    afternoon: week.afternoons.includes(weekday),
  };
}

function countDay(
  date: string,
  scheduled: Halves,
  taken: Halves,
  holiday: Holiday | undefined,
  {countsHolidays, countsRestDays, countsHalfDaysInFull}: LeaveCalendar,
): LeaveDay {
  const freeHoliday = countsHolidays ? undefined : holiday;
  const holidayName = freeHoliday?.name;
  const morning = scheduled.morning || countsRestDays;
  const afternoon = scheduled.afternoon || countsRestDays;
  const costOfOnly = (half: keyof Halves) =>
    !taken[half] ? 0 : countsHalfDaysInFull ? 1 : 0.5;

  if (freeHoliday && (!freeHoliday.afternoonOnly || (afternoon && !morning))) {
    return {date, cost: 0, reason: 'holiday', holidayName};
  }
  if (!morning && !afternoon) {
    return {date, cost: 0, reason: 'restDay'};
  }
  if (!morning || !afternoon) {
    const half = morning ? 'morning' : 'afternoon';
    return {date, cost: costOfOnly(half), reason: `${half}Only`};
  }
  if (freeHoliday) {
    const cost = costOfOnly('morning');
    return {date, cost, reason: 'afternoonHoliday', holidayName};
  }
  if (!taken.morning || !taken.afternoon) {
    return {date, cost: 0.5, reason: 'half'};
  }
  const isWorked = scheduled.morning && scheduled.afternoon && !holiday;
  return {date, cost: 1, reason: isWorked ? 'working' : 'calendarDay'};
}

export function countLeave(leave: LeaveRange & LeaveCalendar): LeaveCount {
  const problem = leaveRangeProblem(leave);
  if (problem) {
    return {total: 0, days: [], problem};
  }
  const holidays = holidaysByDate(leave.holidays);
  const firstWeekday = weekdayOf(leave.startDate);
  const dates = datesBetween(leave.startDate, leave.endDate);

  const days = dates.map((date, index): LeaveDay => {
    const weekday = ((firstWeekday - 1 + index) % 7) + 1;
    const taken = {
      morning: index > 0 || !startsAtNoon(leave),
      afternoon: index < dates.length - 1 || !leave.endHalf,
    };
    const scheduled = scheduledHalves(date, leave, weekday);
    return countDay(date, scheduled, taken, holidays.get(date), leave);
  });
  return {total: days.reduce((sum, day) => sum + day.cost, 0), days};
}

/** What one date costs when it is taken whole. */
export const wholeDayCost = (date: string, calendar: LeaveCalendar) =>
  countLeave({
    ...calendar,
    startDate: date,
    endDate: date,
    startHalf: false,
    endHalf: false,
  }).total;

/** Only a day whose morning and afternoon both count can be halved. */
export const canTakeHalf = (date: string, calendar: LeaveCalendar) =>
  wholeDayCost(date, {...calendar, countsHalfDaysInFull: false}) === 1;

export interface DayBack {
  date: string;
  part: 'morning' | 'afternoon';
}

/** Undefined when the range is invalid or the employee has no working day. */
export function firstDayBack(
  leave: LeaveRange & LeaveCalendar,
): DayBack | undefined {
  if (leaveRangeProblem(leave)) {
    return undefined;
  }
  const holidays = holidaysByDate(leave.holidays);
  // Once the last schedule has begun, each holiday can put the return off by a week at most.
  const furthest =
    7 * (holidays.size + 1) +
    Math.max(
      0,
      ...(leave.schedules ?? []).map(({from}) => daysFrom(leave.endDate, from)),
    );
  let date = leave.endDate;
  for (let ahead = 0; ahead <= furthest; ahead++) {
    const {morning, afternoon} = scheduledHalves(date, leave);
    const holiday = holidays.get(date);
    if (morning && ahead > 0 && (!holiday || holiday.afternoonOnly)) {
      return {date, part: 'morning'};
    }
    if (afternoon && (ahead > 0 || leave.endHalf) && !holiday) {
      return {date, part: 'afternoon'};
    }
    date = dayAfter(date);
  }
  return undefined;
}
