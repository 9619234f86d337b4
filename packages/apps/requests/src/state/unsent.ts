import type {AppModule} from '@companion/core';
import {t} from '../i18n';
import {storedAnswers} from './answersSlice';
import {storedDrafts} from './storedDrafts';

export const listUnsent: AppModule['listUnsent'] = source => {
  const drafts = storedDrafts.load(source);
  const answers = storedAnswers.load(source);
  const unconfirmed = drafts.records.filter(draft => draft.unconfirmed).length;
  const queued = answers.records.filter(({isQueued}) => isQueued);
  const attempted = queued.filter(({wasAttempted}) => wasAttempted).length;
  const answerLabel = (count: number) => t('answer.count', {count});
  return [
    {
      status: 'notSent',
      count: drafts.records.length - unconfirmed + drafts.unreadable,
      label: count => t('draft.count', {count}),
    },
    {
      status: 'unconfirmed',
      count: unconfirmed,
      label: count => t('request.count', {count}),
    },
    {
      status: 'notSent',
      count: answers.records.length - queued.length + answers.unreadable,
      label: count => t('answer.unfinished', {count}),
    },
    {
      status: 'notSent',
      count: queued.length - attempted,
      label: answerLabel,
      isQueued: true,
    },
    {
      status: 'unconfirmed',
      count: attempted,
      label: answerLabel,
      isQueued: true,
    },
  ];
};
