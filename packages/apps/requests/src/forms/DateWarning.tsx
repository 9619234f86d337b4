import {readDate} from '@companion/contract';
import {formatDate, today} from '@companion/core';
import {IconLine, useAnnouncement} from '@companion/ui';
import moment from 'moment';
import {t} from '../i18n';

const FAR_OFF_MONTHS = 6;

function warningOf(value: string) {
  const {date} = readDate(value);
  const months = date
    ? moment.utc(date).diff(moment.utc(today()), 'M', true)
    : 0;
  return date && Math.abs(months) > FAR_OFF_MONTHS
    ? t(months > 0 ? 'date.farAhead' : 'date.longAgo', {
        date: formatDate(date),
        months: FAR_OFF_MONTHS,
      })
    : undefined;
}

/** Names a date so far from today that it is likely a slip. It blocks nothing. */
export function DateWarning({value}: {value: string}) {
  const warning = warningOf(value);
  useAnnouncement(warning);
  return warning ? (
    <IconLine icon="alert" tone="waiting" text={warning} />
  ) : null;
}
