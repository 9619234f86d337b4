import {
  currentStep,
  formatAmount,
  type ApprovalItem,
} from '@companion/contract';
import {STATUS_LOOK} from '@companion/core';
import {t} from '../i18n';
import type {Refusal} from '../state/decision';

export const amountOf = ({amount, currency}: ApprovalItem) =>
  amount ? formatAmount(amount, currency) : undefined;

export const describeRefusal = ({cause, detail}: Refusal) =>
  cause === 'refused' ? detail : t(`refusal.${cause}`);

/** The comment on the step that the item's own decision belongs to. */
export const ownComment = ({steps, status, decidedAt}: ApprovalItem) =>
  steps.find(
    step =>
      step.status === status &&
      Date.parse(step.decidedAt ?? '') === Date.parse(decidedAt ?? ''),
  )?.comment;

/** What became of a document after the user approved it, unless it simply ended approved. */
export function laterFate({status, documentStatus, steps}: ApprovalItem) {
  if (status !== 'approved' || documentStatus === 'approved') {
    return undefined;
  }
  const step =
    currentStep(steps, documentStatus) ??
    steps.find(other => other.status === 'rejected');
  const text =
    step && documentStatus !== 'withdrawn'
      ? t(`fate.${documentStatus}By`, {name: step.approverName})
      : t(`fate.${documentStatus}`);
  return {
    icon: STATUS_LOOK[documentStatus].icon,
    tone: STATUS_LOOK[documentStatus].tone,
    text,
  };
}
