import type {Holiday} from '../wire/leave';
import {datesBetween, dayAfter, weekdayOf} from './calendarDays';
import {
  type LeaveRange,
  type LeaveRangeProblem,
  leaveRangeProblem,
  startsAtNoon,
} from './leaveRange';

/** The employee's calendar, and what the leave type charges beyond working days. */
export interface LeaveCalendar {
  workingWeekdays: readonly number[];
  holidays: readonly Holiday[];
  countsHolidays?: boolean | null;
  countsRestDays?: boolean | null;
}

export interface LeaveDay {
  date: string;
  cost: 0 | 0.5 | 1;
  /** `calendarDay` is a rest day or holiday that this leave type counts. */
  reason:
    | 'working'
    | 'calendarDay'
    | 'half'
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
    const isRestDay = !leave.workingWeekdays.includes(weekday);
    const holiday = holidays.get(date);
    const freeHoliday = leave.countsHolidays ? undefined : holiday;
    const worksMorning = index === 0 && startsAtNoon(leave);
    const worksAfternoon = index === dates.length - 1 && leave.endHalf;

    if (freeHoliday && !freeHoliday.afternoonOnly) {
      return {date, cost: 0, reason: 'holiday', holidayName: freeHoliday.name};
    }
    if (isRestDay && !leave.countsRestDays) {
      return {date, cost: 0, reason: 'restDay'};
    }
    if (freeHoliday) {
      return {
        date,
        cost: worksMorning ? 0 : 0.5,
        reason: 'afternoonHoliday',
        holidayName: freeHoliday.name,
      };
    }
    if (worksMorning || worksAfternoon) {
      return {date, cost: 0.5, reason: 'half'};
    }
    const reason = isRestDay || holiday ? 'calendarDay' : 'working';
    return {date, cost: 1, reason};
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

/** Only a day that is counted in full can be halved. */
export const canTakeHalf = (date: string, calendar: LeaveCalendar) =>
  wholeDayCost(date, calendar) === 1;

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
  // What a leave type charges for has no bearing on when the office is open.
  const {workingWeekdays, holidays} = leave;
  const worked = (date: string) =>
    wholeDayCost(date, {workingWeekdays, holidays});

  if (leave.endHalf && worked(leave.endDate) === 1) {
    return {date: leave.endDate, part: 'afternoon'};
  }
  // Each holiday can put the return off by a week at most.
  const furthest = workingWeekdays.length ? 7 * (holidays.length + 1) : 0;
  let date = leave.endDate;
  for (let ahead = 0; ahead < furthest; ahead++) {
    date = dayAfter(date);
    if (worked(date) > 0) {
      return {date, part: 'morning'};
    }
  }
  return undefined;
}
