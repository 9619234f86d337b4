import type {LeaveDay} from '@companion/contract';
import {formatDate} from '@companion/core';
import {t} from './i18n';

export interface CountLine {
  what: string;
  when?: string;
  cost: number;
}

type Run = [LeaveDay, ...LeaveDay[]];

const MOST_NAMES = 4;

const costOf = (days: LeaveDay[]) =>
  days.reduce((sum, {cost}) => sum + cost, 0);

/** Neighbouring days that count for the same reason. */
export function runsOf(days: LeaveDay[]) {
  const runs: Run[] = [];
  for (const day of days) {
    const run = runs.at(-1);
    if (
      run?.[0].reason === day.reason &&
      run[0].holidayName === day.holidayName
    ) {
      run.push(day);
    } else {
      runs.push([day]);
    }
  }
  return runs;
}

function reasonOf({reason, holidayName: name = ''}: LeaveDay, count: number) {
  switch (reason) {
    case 'holiday':
      return name;
    case 'afternoonHoliday':
      return t('count.halfHoliday', {name});
    case 'half':
      return t(count > 1 ? 'count.halves' : 'count.half');
    default:
      return t(`count.${reason}`, {count});
  }
}

export function lineOfRun(run: Run): CountLine {
  const first = formatDate(run[0].date, 'ddd D MMM');
  const last = formatDate((run.at(-1) ?? run[0]).date, 'ddd D MMM');
  return {
    what: reasonOf(run[0], run.length),
    when: run.length > 1 ? t('count.span', {first, last}) : first,
    cost: costOf(run),
  };
}

function namesOf(days: LeaveDay[]) {
  const names = [
    ...new Set(days.flatMap(({holidayName}) => holidayName ?? [])),
  ];
  return names.length > 0
    ? names.slice(0, MOST_NAMES).join(', ') +
        (names.length > MOST_NAMES ? '…' : '')
    : undefined;
}

/** A long leave in a few lines, one for each reason. */
export function totalsOf(days: LeaveDay[]): CountLine[] {
  const line = (
    reasons: LeaveDay['reason'][],
    what: (count: number) => string,
  ) => {
    const some = days.filter(({reason}) => reasons.includes(reason));
    return some.length > 0
      ? [{what: what(some.length), when: namesOf(some), cost: costOf(some)}]
      : [];
  };
  return [
    ...line(['working'], count => t('count.working', {count})),
    ...line(['calendarDay'], () => t('count.calendarDay')),
    ...line(['half', 'afternoonHoliday'], () => t('count.halves')),
    ...line(['morningOnly', 'afternoonOnly'], count =>
      t('count.partDays', {count}),
    ),
    ...line(['holiday'], count => t('count.holidays', {count})),
    ...line(['restDay'], count => t('count.restDays', {count})),
  ];
}
