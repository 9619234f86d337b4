import {chargeLeave, type LeaveDay, type LeaveType} from '@companion/contract';
import {today} from '@companion/core';
import {Select} from '@companion/ui';
import {memo} from 'react';
import {formatTypeBalance} from './formatDays';
import {t} from './i18n';

interface LeaveTypeSelectProps {
  types: LeaveType[];
  value: string;
  /** The balances shown are those for these days, or else for today. */
  days: LeaveDay[];
  change(values: {leaveTypeId: string}): void;
}

function labelOf(type: LeaveType, days: LeaveDay[]) {
  const [period] = chargeLeave(
    type,
    days.length > 0 ? days : [{date: today(), cost: 0}],
  ).periods;
  return formatTypeBalance(type.name, period?.lessPending.before ?? null);
}

export const LeaveTypeSelect = memo(
  ({types, value, days, change}: LeaveTypeSelectProps) => (
    <Select
      label={t('type')}
      options={types.map(type => ({
        value: type.id,
        label: labelOf(type, days),
      }))}
      value={value}
      onChange={leaveTypeId => change({leaveTypeId})}
    />
  ),
);
