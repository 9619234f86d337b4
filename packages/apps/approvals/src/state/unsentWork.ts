import type {Services, UnsentWork} from '@companion/core';
import {t} from '../i18n';
import {isShownAsFailed, storedDecisions, type Decision} from './decision';

function statusOf(decision: Decision): UnsentWork['status'] | undefined {
  const {syncState, attempted, answer} = decision;
  switch (syncState) {
    case 'queued':
      return attempted ? 'unconfirmed' : 'notSent';
    case 'sent':
      return answer?.item ? undefined : 'unconfirmed';
    case 'failed':
      return isShownAsFailed(decision) ? 'refused' : undefined;
  }
}

/** The decisions that the ERP has not confirmed, for Sign out and Sign In to name. */
export function listUnsent(source: Pick<Services, 'stores'>): UnsentWork[] {
  const statuses = storedDecisions.load(source).records.map(statusOf);
  return (['notSent', 'unconfirmed', 'refused'] as const).map(status => ({
    status,
    count: statuses.filter(other => other === status).length,
    label: count => t('decisions', {count}),
    isQueued: status !== 'refused',
  }));
}
