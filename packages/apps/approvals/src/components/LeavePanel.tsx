import type {LeaveContext} from '@companion/contract';
import {AbsenceRow, formatLeaveRange} from '@companion/core';
import {Button, DetailRow, Divider, IconLine, Panel, Text} from '@companion/ui';
import {memo, useState} from 'react';
import {t} from '../i18n';
import {formatDays} from './format';

const MOST_NAMES = 5;

function OthersOff({absences}: {absences: LeaveContext['othersOff']}) {
  const [showsAll, setShowsAll] = useState(false);
  if (!absences) {
    return <IconLine icon="alert" tone="waiting" text={t('leave.unknown')} />;
  }
  if (absences.length === 0) {
    return <IconLine icon="check" text={t('leave.nobody')} />;
  }
  return (
    <>
      <Text role="heading" variant="label" tone="muted">
        {t('leave.others')}
      </Text>
      {absences
        .slice(0, showsAll ? undefined : MOST_NAMES)
        .map((one, index) => (
          <AbsenceRow key={index} absence={one} />
        ))}
      {!showsAll && absences.length > MOST_NAMES && (
        <Button
          look="plain"
          icon="down"
          label={t('leave.all', {total: absences.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

interface LeavePanelProps {
  leave: LeaveContext;
  isPending: boolean;
}

/** What an approver weighs a leave against: the requester's balance, and who else is away. */
export const LeavePanel = memo(({leave, isPending}: LeavePanelProps) => {
  const {leaveTypeName, durationDays, balanceBefore, balanceAfter} = leave;
  const isOverdrawn = Number(balanceAfter?.toFixed(6)) < 0;
  // The dates of a single day already name its half.
  const isRange = leave.startDate !== leave.endDate;
  return (
    <Panel title={leaveTypeName}>
      <DetailRow label={t('leave.dates')} value={formatLeaveRange(leave)} />
      {isRange && leave.startHalf && (
        <DetailRow label={t('leave.firstDay')} value={t('leave.fromNoon')} />
      )}
      {isRange && leave.endHalf && (
        <DetailRow label={t('leave.lastDay')} value={t('leave.untilNoon')} />
      )}
      <DetailRow label={t('leave.length')} value={formatDays(durationDays)} />
      {typeof balanceBefore === 'number' && (
        <DetailRow
          label={t('leave.before')}
          value={formatDays(balanceBefore)}
        />
      )}
      {typeof balanceAfter === 'number' && (
        <DetailRow label={t('leave.after')} value={formatDays(balanceAfter)} />
      )}
      {isOverdrawn && (
        <IconLine icon="alert" tone="danger" text={t('leave.overdrawn')} />
      )}
      {/* Not knowing is worth a warning only before the decision. */}
      {(leave.othersOff || isPending) && (
        <>
          <Divider />
          <OthersOff absences={leave.othersOff} />
        </>
      )}
    </Panel>
  );
});
