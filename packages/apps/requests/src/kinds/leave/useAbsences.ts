import {
  leaveRangeProblem,
  leavesOverlap,
  type Absence,
  type LeaveRange,
} from '@companion/contract';
import {
  selectStaleSince,
  useAppSelector,
  useIsConnected,
  useResource,
  useServices,
} from '@companion/core';
import {isolateDirection} from '@companion/ui';
import {useMemo} from 'react';
import {t} from './i18n';
import {yearsOf} from './leaveCalculation';
import {yearAbsences} from './resources';

const MOST_NAMES = 2;

interface TeamAbsences {
  /** By first day. */
  absences: Absence[];
  /** Only a `current` list can say that nobody is off. */
  status: 'current' | 'stale' | 'missing';
}

export const namesOf = (absences: Absence[]) => [
  ...new Set(absences.map(({name}) => name)),
];

/** "Zoë, José and 3 more" */
export function formatNames(names: string[]) {
  const shown =
    names.length > MOST_NAMES + 1 ? names.slice(0, MOST_NAMES) : names;
  const list = shown.map(isolateDirection).join(', ');
  return shown === names
    ? list
    : t('team.more', {list, count: names.length - shown.length});
}

/** Who else is off during a range, from what the phone has. Undefined if the range is not valid or the ERP does not say. */
export function useAbsences(range: LeaveRange): TeamAbsences | undefined {
  const years = yearsOf(range);
  const first = useResource(yearAbsences, years[0]);
  const middle = useResource(yearAbsences, years[1]);
  const last = useResource(yearAbsences, years[2]);
  const isOnline = useIsConnected();
  const freshFrom = Math.max(
    useServices().sequence.start,
    useAppSelector(state => selectStaleSince(state, yearAbsences.topic)),
  );

  const views = [first, middle, last];
  const isCurrent = views.every(
    ({pages, failure, unreadable}) =>
      (pages?.[0]?.askedAt ?? 0) >= freshFrom && !failure && unreadable === 0,
  );
  const status = views.some(({value}) => !value)
    ? 'missing'
    : isCurrent && isOnline
      ? 'current'
      : 'stale';

  const absences = useMemo(() => {
    // One that crosses New Year is in both years' lists.
    const byKey = new Map<string, Absence>();
    for (const list of new Set([first.value, middle.value, last.value])) {
      for (const absence of list?.items ?? []) {
        const {name, startDate, endDate, startHalf} = absence;
        if (leavesOverlap(absence, range)) {
          byKey.set([startDate, startHalf, endDate, name].join(), absence);
        }
      }
    }
    return [...byKey]
      .sort(([one], [other]) => (one < other ? -1 : 1))
      .map(([, absence]) => absence);
  }, [first.value, middle.value, last.value, range]);

  return first.isOffered && !leaveRangeProblem(range)
    ? {absences, status}
    : undefined;
}
