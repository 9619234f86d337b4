import {startsAtNoon} from '@companion/contract';
import {formatDate} from '@companion/core';
import {DetailList} from '../../components/DetailList';
import type {PayloadOf} from '../Kind';
import {t} from './i18n';

export function LeaveDetails({payload}: {payload: PayloadOf<'leave'>}) {
  const isHalf = {start: startsAtNoon(payload), end: payload.endHalf};
  const dayOf = (end: 'start' | 'end') => {
    const date =
      payload[`${end}Date`] &&
      formatDate(payload[`${end}Date`], 'ddd D MMM YYYY');
    return date && isHalf[end] ? t(`${end}.halfDay`, {date}) : date;
  };
  return (
    <DetailList
      of={[
        [t('type'), payload.leaveTypeName],
        [t('start'), dayOf('start')],
        [t('end'), dayOf('end')],
        [t('reason'), payload.reason],
        [t('attachment'), payload.attachmentName],
      ]}
    />
  );
}
