import type {ApprovalItem} from '@companion/contract';
import {STATUS_DISPLAY} from '@companion/core';
import type {Tone} from '@companion/ui';
import {t} from '../i18n';
import type {Progress} from '../state/progress';
import {isOverdue} from '../state/selectors';

/** The one word for where an item stands, and its colour. */
export function displayStatusOf(
  item: ApprovalItem,
  progress: Progress | undefined,
  isSending: boolean,
  now: number,
): {label: string; tone: Tone} {
  switch (progress) {
    case 'queued':
      return {
        label: t(isSending ? 'displayStatus.sending' : 'displayStatus.queued'),
        tone: 'primary',
      };
    case 'unconfirmed':
      return {label: t('displayStatus.unconfirmed'), tone: 'primary'};
    case 'failed':
      return {label: t('displayStatus.failed'), tone: 'danger'};
    default: {
      const {label, tone} = STATUS_DISPLAY[item.status];
      return isOverdue(item, now)
        ? {label: t('displayStatus.overdue'), tone: 'danger'}
        : {label, tone};
    }
  }
}
