import type {
  LeaveCalendar,
  LeaveType,
  Schedule,
  WorkCalendar,
} from '@companion/contract';

// Only for an estimate, on a phone that has never had the employee's own week.
const USUAL_WEEK = [1, 2, 3, 4, 5];

export type YearCalendar = readonly [
  year: number,
  calendar: WorkCalendar | undefined,
];

export interface JoinedCalendar extends LeaveCalendar {
  /** Those whose calendar the phone has. Any other borrows a working week, and has no holidays. */
  knownYears: number[];
}

/** A year's own week, as schedules that say nothing of the years before it. */
function schedulesOf(year: number, calendar: WorkCalendar): Schedule[] {
  const [first, last] = [`${year}-01-01`, `${year}-12-31`];
  const week = calendar.workingWeekdays;
  return [
    {from: first, mornings: week, afternoons: week},
    ...(calendar.schedules ?? [])
      .filter(({from}) => from <= last)
      .sort((one, other) => (one.from < other.from ? -1 : 1))
      .map(schedule =>
        schedule.from < first ? {...schedule, from: first} : schedule,
      ),
  ];
}

/** Several years' calendars as one, with what a leave type counts. */
export function joinCalendars(
  years: YearCalendar[],
  type: LeaveType | undefined,
): JoinedCalendar {
  const known = [...new Map(years)].flatMap(([year, calendar]) =>
    calendar ? [{year, calendar}] : [],
  );
  return {
    workingWeekdays: known[0]?.calendar.workingWeekdays ?? USUAL_WEEK,
    schedules: known.flatMap(({year, calendar}) => schedulesOf(year, calendar)),
    holidays: known.flatMap(({calendar}) => calendar.holidays),
    countsHolidays: type?.countsHolidays,
    countsRestDays: type?.countsRestDays,
    countsHalfDaysInFull: type?.countsHalfDaysInFull,
    knownYears: known.map(({year}) => year),
  };
}
