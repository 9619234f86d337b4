import {today} from '@companion/core';
import {useState} from 'react';
import {monthOf} from '../../components/calendar/months';
import type {Dates} from './leaveCalculation';

/** The calendar's month. It turns to a date that is typed. One that is tapped is in view already. */
export function useShownMonth({startDate, endDate}: Dates) {
  const [month, setMonth] = useState(() => monthOf(startDate || today()));
  const [seen, setSeen] = useState({startDate, endDate});
  const changed = seen.startDate === startDate ? endDate : startDate;
  if (seen.startDate !== startDate || seen.endDate !== endDate) {
    setSeen({startDate, endDate});
    if (changed) {
      setMonth(monthOf(changed));
    }
  }
  return [month, setMonth] as const;
}
