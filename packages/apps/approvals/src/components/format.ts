import {
  currentStep,
  formatAmount,
  type ApprovalItem,
} from '@companion/contract';
import {formatTime, STATUS_DISPLAY} from '@companion/core';
import {t} from '../i18n';
import type {Refusal} from '../state/decision';

export const amountOf = ({amount, currency}: ApprovalItem) =>
  amount ? formatAmount(amount, currency) : undefined;

export const describeRefusal = ({cause, detail}: Refusal) =>
  cause === 'refused' ? detail : t(`refusal.${cause}`);

/** The step that the item's own status comes from. */
export const decidingStep = ({steps, status, decidedAt}: ApprovalItem) =>
  steps.find(
    step =>
      step.status === status &&
      Date.parse(step.decidedAt ?? '') === Date.parse(decidedAt ?? ''),
  );

/** "Approved today, 14:05". If a colleague decided in the user's place, it says who. */
export function outcomeOf(item: ApprovalItem, userName: string, now: number) {
  if (!item.decidedAt) {
    return undefined;
  }
  const {icon, tone, label: status} = STATUS_DISPLAY[item.status];
  const time = formatTime(item.decidedAt, now);
  const name = decidingStep(item)?.approverName;
  return {
    icon,
    tone,
    text:
      name && name !== userName
        ? t('statusByAt', {status, name, time})
        : t('statusAt', {status, time}),
  };
}

/** What became of a document after the user approved it, unless it simply ended approved. */
export function finalOutcomeOf({status, documentStatus, steps}: ApprovalItem) {
  if (
    status !== 'approved' ||
    documentStatus === 'approved' ||
    documentStatus === 'unknown'
  ) {
    return undefined;
  }
  const step =
    currentStep(steps, documentStatus) ??
    steps.find(other => other.status === 'rejected');
  const text =
    step && documentStatus !== 'withdrawn'
      ? t(`finalOutcome.${documentStatus}By`, {name: step.approverName})
      : t(`finalOutcome.${documentStatus}`);
  return {
    icon: STATUS_DISPLAY[documentStatus].icon,
    tone: STATUS_DISPLAY[documentStatus].tone,
    text,
  };
}
