import type {Services, UnsentWork} from '@companion/core';
import {t} from '../i18n';
import {isShownAsFailed, storedDecisions, type Decision} from './decision';
import {
  isRefusedQuestion,
  storedQuestions,
  type Question,
} from './questionsSlice';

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

function statusOfQuestion(question: Question): UnsentWork['status'] {
  if (isRefusedQuestion(question)) {
    return 'refused';
  }
  return question.attempted ? 'unconfirmed' : 'notSent';
}

const countByStatus = (
  kind: 'decisions' | 'questions',
  statuses: (UnsentWork['status'] | undefined)[],
): UnsentWork[] =>
  (['notSent', 'unconfirmed', 'refused'] as const).map(status => ({
    status,
    count: statuses.filter(other => other === status).length,
    label: count => t(kind, {count}),
    isQueued: status !== 'refused',
  }));

/** The decisions and questions that the ERP has not confirmed, for Sign out and Sign In to name. */
export function listUnsent(source: Pick<Services, 'stores'>): UnsentWork[] {
  const decisions = storedDecisions.load(source);
  const questions = storedQuestions.load(source);
  return [
    ...countByStatus('decisions', decisions.records.map(statusOf)),
    ...countByStatus('questions', questions.records.map(statusOfQuestion)),
    {
      // Nothing says whether a damaged one had been sent.
      status: 'unconfirmed',
      count: decisions.unreadable + questions.unreadable,
      label: count => t('damaged', {count}),
    },
  ];
}
