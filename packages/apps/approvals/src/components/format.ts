import {currentSteps, type ApprovalItem} from '@companion/contract';
import {
  formatMoney,
  formatNumber,
  formatTime,
  selectEmployee,
  STATUS_DISPLAY,
  type RootState,
} from '@companion/core';
import {t} from '../i18n';
import type {Decision} from '../state/decision';
import {selectItem} from '../state/latestItems';
import {itemAtRefusal, ownVerdict} from '../state/progress';
import {decidingStep, isStepOf, type Approver} from '../state/turns';

export const amountOf = ({
  amount,
  currency,
}: Pick<ApprovalItem, 'amount' | 'currency'>) =>
  amount ? formatMoney(amount, currency) : undefined;

export function formatDays(days: number) {
  // An ERP's floating-point figure can be 13.999999999999998.
  const count = Number(days.toFixed(6));
  return t('leave.days', {count, figure: formatNumber(count)});
}

/** Why the ERP did not take a decision. */
export function selectRefusalText(state: RootState, decision: Decision) {
  const {itemId, item, refusal} = decision;
  const verdict = ownVerdict(
    itemAtRefusal(decision, selectItem(state, itemId) ?? item),
    selectEmployee(state),
  );
  if (verdict) {
    return t(`refusal.byYou.${verdict}`);
  }
  return !refusal || refusal.cause === 'refused'
    ? (refusal?.detail ?? '')
    : t(`refusal.${refusal.cause}`);
}

/** "Approved today, 14:05". If a colleague decided in the user's place, it says who. */
export function outcomeOf(item: ApprovalItem, user: Approver, now: number) {
  if (!item.decidedAt) {
    return undefined;
  }
  const {icon, tone, label: status} = STATUS_DISPLAY[item.status];
  const time = formatTime(item.decidedAt, now);
  const step = decidingStep(item, user);
  return {
    icon,
    tone,
    text:
      step && !isStepOf(user, step)
        ? t('statusByAt', {status, name: step.approverName, time})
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
  const names = (
    documentStatus === 'pending'
      ? currentSteps(steps, documentStatus)
      : steps.filter(step => step.status === 'rejected')
  ).map(({approverName}) => approverName);
  const text =
    names.length > 0 && documentStatus !== 'withdrawn'
      ? t(`finalOutcome.${documentStatus}By`, {name: names.join(', ')})
      : t(`finalOutcome.${documentStatus}`);
  return {
    icon: STATUS_DISPLAY[documentStatus].icon,
    tone: STATUS_DISPLAY[documentStatus].tone,
    text,
  };
}
