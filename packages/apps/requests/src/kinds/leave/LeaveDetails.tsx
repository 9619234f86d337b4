import {startsAtNoon} from '@companion/contract';
import {AttachmentRow, formatDate} from '@companion/core';
import {DetailList} from '../../components/DetailList';
import {useRequestFiles} from '../../components/requestFiles';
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
  const fileAt = useRequestFiles();
  const file = payload.attachmentUri && fileAt(payload.attachmentUri);
  return (
    <>
      <DetailList
        of={[
          [t('type'), payload.leaveTypeName],
          [t('start'), dayOf('start')],
          [t('end'), dayOf('end')],
          [t('reason'), payload.reason],
          [t('attachment'), file ? '' : payload.attachmentName],
        ]}
      />
      {file ? <AttachmentRow file={file} /> : null}
    </>
  );
}
