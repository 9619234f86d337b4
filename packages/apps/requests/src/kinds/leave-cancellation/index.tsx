import {formatDateRange} from '@companion/core';
import {bookedLeave} from '../../api/bookedLeave';
import {DetailList} from '../../components/DetailList';
import {defineKind} from '../Kind';
import {formatDays} from '../leave/formatDays';
import {describeLeave} from '../return-to-work/values';
import {CancellationForm} from './CancellationForm';
import {t} from './i18n';
import {cancellationValuesSchema, checkCancellation} from './values';

export const leaveCancellation = defineKind({
  name: 'leaveCancellation',
  icon: 'withdraw',
  label: t('label'),
  setup: bookedLeave,

  valuesSchema: cancellationValuesSchema,
  check: checkCancellation,
  Form: CancellationForm,

  toPayload: values => ({...values, reason: values.reason.trim()}),
  fromPayload: payload => payload,
  summarise: ({durationDays, leaveStartDate, leaveEndDate}) => ({
    title: t('label'),
    figure: formatDays(durationDays),
    line: formatDateRange(leaveStartDate, leaveEndDate),
  }),
  Details: ({payload}) => (
    <DetailList
      of={[
        [
          t('leave'),
          describeLeave(
            payload.leaveTypeName,
            payload.leaveStartDate,
            payload.leaveEndDate,
          ),
        ],
        [t('daysBack'), formatDays(payload.durationDays)],
        [t('reason'), payload.reason],
      ]}
    />
  ),
});
