import {routes} from '@companion/contract';
import {defineResource, today, type AppThunk} from '@companion/core';
import {bookedLeave} from '../../api/bookedLeave';

const HALF_A_DAY_MS = 12 * 3_600_000;

export const yearOf = (date: string) => Number(date.slice(0, 4));

export const leaveTypes = defineResource({
  name: 'leaveTypes',
  topic: 'leave',
  schema: routes.listLeaveTypes.reply,
  load: client => client.call(routes.listLeaveTypes, {}),
});

export const yearCalendar = defineResource({
  name: 'calendar',
  topic: 'setup',
  schema: routes.getCalendar.reply,
  load: (client, year: number) =>
    client.call(routes.getCalendar, {
      query: {from: `${year}-01-01`, to: `${year}-12-31`},
    }),
  // Each start and wake fetches it anyway, so that a tap on a date never has to.
  maxAgeMs: HALF_A_DAY_MS,
});

export const fetchCalendars = (): AppThunk<Promise<unknown>> => dispatch => {
  const year = yearOf(today());
  return Promise.all([
    dispatch(yearCalendar.refetchIfStale(year)),
    dispatch(yearCalendar.refetchIfStale(year + 1)),
    dispatch(bookedLeave.refetchIfStale()),
  ]);
};
