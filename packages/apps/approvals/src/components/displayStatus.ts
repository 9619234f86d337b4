import type {ApprovalItem} from '@companion/contract';
import {STATUS_DISPLAY} from '@companion/core';
import type {Tone} from '@companion/ui';
import {t} from '../i18n';
import {isQueued, isShownAsFailed, type Decision} from '../state/decision';
import {isOverdue} from '../state/selectors';

/** The one word for where an item stands, and its colour. */
export function displayStatusOf(
  item: ApprovalItem,
  decision: Decision | undefined,
  isSending: boolean,
  now: number,
): {label: string; tone: Tone} {
  if (isQueued(decision)) {
    return {
      label: t(isSending ? 'displayStatus.sending' : 'displayStatus.queued'),
      tone: 'primary',
    };
  }
  if (isShownAsFailed(decision)) {
    return {label: t('displayStatus.failed'), tone: 'danger'};
  }
  const {label, tone} = STATUS_DISPLAY[item.status];
  return isOverdue(item, now)
    ? {label: t('displayStatus.overdue'), tone: 'danger'}
    : {label, tone};
}
