import {canReturnFrom, readDate} from '@companion/contract';
import {formatDate, today} from '@companion/core';
import {bookedLeave} from '../../api/bookedLeave';
import {DetailList} from '../../components/DetailList';
import {defineKind} from '../Kind';
import {t} from './i18n';
import {ReturnForm} from './ReturnForm';
import {checkReturn, describeLeave, returnValuesSchema} from './values';

export const returnToWork = defineKind({
  name: 'returnToWork',
  icon: 'returnToWork',
  label: t('label'),
  hint: t('hint'),
  setup: bookedLeave,

  valuesSchema: returnValuesSchema,
  blank({items}) {
    const [only, another] = items.filter(
      leave => canReturnFrom(leave) && leave.startDate <= today(),
    );
    return {
      leaveRequestId: only && !another ? only.requestId : '',
      returnDate: today(),
      notes: '',
    };
  },
  check: checkReturn,
  Form: ReturnForm,

  toPayload({leaveRequestId, returnDate, notes}, {peek}) {
    const leave = peek(bookedLeave, undefined)?.items.find(
      ({requestId}) => requestId === leaveRequestId,
    );
    return {
      leaveRequestId,
      returnDate: readDate(returnDate).date ?? '',
      notes: notes.trim(),
      leaveTypeName: leave?.leaveTypeName ?? '',
      leaveStartDate: leave?.startDate ?? '',
      leaveEndDate: leave?.endDate ?? '',
    };
  },
  fromPayload: ({leaveRequestId, returnDate, notes}) => ({
    leaveRequestId,
    returnDate,
    notes,
  }),
  summarise: ({returnDate}) => ({
    title: t('label'),
    line: returnDate && t('back', {date: formatDate(returnDate)}),
  }),
  Details: ({
    payload: {leaveTypeName, leaveStartDate, leaveEndDate, returnDate, notes},
  }) => (
    <DetailList
      of={[
        [
          t('leave'),
          leaveStartDate &&
            describeLeave(leaveTypeName, leaveStartDate, leaveEndDate),
        ],
        [t('returnDate'), returnDate && formatDate(returnDate)],
        [t('notes'), notes],
      ]}
    />
  ),
});
