import {
  chargeLeave,
  leaveRequestProblem,
  leavesOverlap,
  MAX_LEAVE_SPAN_DAYS,
  type BookedLeave,
  type LeaveCharge,
} from '@companion/contract';
import {formatLeaveRange} from '@companion/core';
import {dateWarning} from '../../forms/DateWarning';
import type {Problems} from '../../forms/rules';
import {formatDays} from './formatDays';
import {t} from './i18n';
import type {LeaveCalculation} from './leaveCalculation';
import type {LeaveValues} from './values';

function shortfallOf({periods}: LeaveCharge) {
  const period = periods.find(({after}) => after !== null && after < 0);
  return {
    over: formatDays(-(period?.after ?? 0)),
    balance: formatDays(period?.before ?? 0),
    // The balance on My Requests is larger, since it has the days that lapse or are used before these dates.
    context:
      period?.notCarried || period?.lapsing.some(({missed}) => missed > 0)
        ? 'reduced'
        : '',
  };
}

function dateBlocker({count}: LeaveCalculation, problems: Problems) {
  if (count.problem === 'invalidDate') {
    return problems.start
      ? t('blocked.start', problems.start)
      : t('blocked.end', problems.end);
  }
  return (
    count.problem && t(`blocked.${count.problem}`, {max: MAX_LEAVE_SPAN_DAYS})
  );
}

function warningsOf(
  {type, range, isEstimate}: LeaveCalculation,
  charge: LeaveCharge | undefined,
  booked: BookedLeave[],
) {
  const clash = booked.find(leave => leavesOverlap(leave, range));
  return [
    dateWarning(range.startDate, 'future') ??
      dateWarning(range.endDate, 'future'),
    isEstimate && t('warning.estimate'),
    clash &&
      t('warning.overlap', {
        type: clash.leaveTypeName,
        dates: formatLeaveRange(clash),
      }),
    charge?.problem === 'overBalance' &&
      type?.allowsNegativeBalance &&
      t('warning.negative', shortfallOf(charge)),
    charge?.problem === 'overBalanceLessPending' && t('warning.pending'),
  ].filter(warning => typeof warning === 'string');
}

export interface LeaveValidation {
  charge?: LeaveCharge;
  isBlocked: boolean;
  /** Why it is blocked, unless the duration line already says so. */
  blocker?: string;
  /** These leave the last word to the ERP. */
  warnings: string[];
}

/** What stands in the way of submitting a leave, and what is only worth knowing. */
export function validateLeave(
  leaveCalculation: LeaveCalculation,
  values: LeaveValues,
  problems: Problems,
  booked: BookedLeave[],
): LeaveValidation {
  const {type, count, range} = leaveCalculation;
  if (count.problem) {
    const hasDates = Boolean(values.start || values.end);
    return {
      isBlocked: true,
      blocker: hasDates ? dateBlocker(leaveCalculation, problems) : undefined,
      warnings: [],
    };
  }
  const charge = type && chargeLeave(type, count.days);
  const warnings = warningsOf(leaveCalculation, charge, booked);
  if (!type || !charge) {
    return {isBlocked: true, blocker: t('blocked.type'), warnings};
  }
  const {reason, attachment} = values;
  const request = {...range, reason, hasAttachment: Boolean(attachment)};
  const problem = leaveRequestProblem(type, count, request, charge);
  const blocker =
    problem === 'overBalance'
      ? t('warning.overBalance', shortfallOf(charge))
      : problem === 'attachmentRequired' || problem === 'reasonTooLong'
        ? t(`blocked.${problem}`, {type: type.name})
        : undefined;
  return {charge, isBlocked: problem !== undefined, blocker, warnings};
}
