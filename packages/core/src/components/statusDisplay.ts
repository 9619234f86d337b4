import type {Status} from '@companion/contract';
import type {IconName, Tone} from '@companion/ui';
import {t} from '../i18n';

export const STATUS_DISPLAY: Record<
  Status | 'draft',
  {tone: Tone; icon: IconName; label: string}
> = {
  draft: {tone: 'neutral', icon: 'edit', label: t('status.draft')},
  unknown: {tone: 'neutral', icon: 'info', label: t('status.unknown')},
  pending: {tone: 'waiting', icon: 'waiting', label: t('status.pending')},
  approved: {tone: 'success', icon: 'approve', label: t('status.approved')},
  rejected: {tone: 'danger', icon: 'reject', label: t('status.rejected')},
  withdrawn: {
    tone: 'withdrawn',
    icon: 'withdraw',
    label: t('status.withdrawn'),
  },
};
