import {routes} from '@companion/contract';
import {defineResource, today, type AppThunk} from '@companion/core';
import {bookedLeave} from '../../api/bookedLeave';

const MINUTE_MS = 60_000;
// The form fetches these as it opens, so that a tap on a date never has to.
const HALF_A_DAY_MS = 720 * MINUTE_MS;

export const yearOf = (date: string) => Number(date.slice(0, 4));

const wholeYear = (year: number) => ({
  query: {from: `${year}-01-01`, to: `${year}-12-31`},
});

export const leaveTypes = defineResource({
  name: 'leaveTypes',
  topic: 'leave',
  features: ['leave'],
  schema: routes.listLeaveTypes.reply,
  load: client => client.call(routes.listLeaveTypes, {}),
});

export const yearCalendar = defineResource({
  name: 'calendar',
  topic: 'leave',
  features: ['leave'],
  schema: routes.getCalendar.reply,
  load: (client, year: number) =>
    client.call(routes.getCalendar, wholeYear(year)),
  maxAgeMs: HALF_A_DAY_MS,
});

export const yearAbsences = defineResource({
  name: 'absences',
  topic: 'leave',
  features: ['absences'],
  schema: routes.listAbsences.reply,
  load: (client, year: number) =>
    client.call(routes.listAbsences, wholeYear(year)),
  maxAgeMs: HALF_A_DAY_MS,
});

/** What the form needs for this year and the next. */
export const fetchCalendars =
  (olderThanMs?: number): AppThunk<Promise<unknown>> =>
  dispatch => {
    const thisYear = yearOf(today());
    return Promise.all([
      dispatch(bookedLeave.refetchIfStale()),
      ...[thisYear, thisYear + 1].flatMap(year => [
        dispatch(yearCalendar.refetchIfStale(year, {olderThanMs})),
        dispatch(yearAbsences.refetchIfStale(year, {olderThanMs})),
      ]),
    ]);
  };

export const refreshCalendars = () => fetchCalendars(MINUTE_MS);
