import {chargeLeave, type LeaveType} from '@companion/contract';
import {Select, useAfterPaint} from '@companion/ui';
import {memo} from 'react';
import {formatDays} from './formatDays';
import {t} from './i18n';

interface LeaveTypeSelectProps {
  types: LeaveType[];
  value: string;
  /** The balances shown are those of this day's leave period. */
  date: string;
  change(values: {leaveTypeId: string}): void;
}

function labelOf(type: LeaveType, date: string) {
  const {name} = type;
  const balance = chargeLeave(type, [{date, cost: 0}]).periods[0]?.before;
  return typeof balance === 'number'
    ? t('type.left', {name, days: formatDays(balance)})
    : t('type.unlimited', {name});
}

const TypeSelect = memo(
  ({types, value, date, change}: LeaveTypeSelectProps) => {
    return (
      <Select
        label={t('type')}
        options={types.map(type => ({
          value: type.id,
          label: labelOf(type, date),
        }))}
        value={value}
        onChange={leaveTypeId => change({leaveTypeId})}
      />
    );
  },
);

export function LeaveTypeSelect(props: LeaveTypeSelectProps) {
  return <TypeSelect {...props} date={useAfterPaint(props.date)} />;
}
