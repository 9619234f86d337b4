import {formatDate} from '@companion/core';
import {useEffect, useState} from 'react';
import type {DraftForm} from '../../forms/DraftForm';
import {t} from './i18n';
import type {LeaveCalculation} from './leaveCalculation';
import type {LeaveValues} from './values';

/** Clears a half day that the type or the date does not allow, and says so until the range is next changed. */
export function useDroppedHalfNote(
  {values, change}: DraftForm<LeaveValues>,
  {type, range}: LeaveCalculation,
) {
  const [dropped, setDropped] = useState<{note: string; from: string}>();
  const {startDate, endDate, startHalf, endHalf} = range;
  const from = [startDate, startHalf, endDate, endHalf].join();
  // A date that is half typed has not yet lost its half day.
  const date =
    startDate && endDate
      ? (startHalf !== values.startHalf && startDate) ||
        (endHalf !== values.endHalf && endDate)
      : undefined;
  const note =
    date &&
    (type?.allowsHalfDay === false
      ? t('dropped.type', {type: type.name})
      : t('dropped.day', {date: formatDate(date, 'ddd D MMM')}));

  if (dropped && !note && dropped.from !== from) {
    setDropped(undefined);
  }
  useEffect(() => {
    if (note) {
      change({startHalf, endHalf});
      setDropped({note, from});
    }
  }, [note, from, startHalf, endHalf, change]);
  return dropped?.note;
}
