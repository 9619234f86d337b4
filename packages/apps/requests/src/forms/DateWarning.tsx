import {readDate, unusualDate, type DateTense} from '@companion/contract';
import {formatDate, today} from '@companion/core';
import {IconLine, useAnnouncement} from '@companion/ui';
import {t} from '../i18n';

/** Names a date so far from today that it is likely a slip. It blocks nothing. */
export function dateWarning(value: string, tense: DateTense) {
  const {date} = readDate(value);
  const kind = date && unusualDate(date, today(), tense);
  return date && kind && t(`date.${kind}`, {date: formatDate(date)});
}

/** For the date of something that has happened. */
export function DateWarning({value}: {value: string}) {
  const warning = dateWarning(value, 'past');
  useAnnouncement(warning);
  return warning ? (
    <IconLine icon="alert" tone="waiting" text={warning} />
  ) : null;
}
