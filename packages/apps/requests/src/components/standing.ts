import {currentStep, type FiledRequest} from '@companion/contract';
import {formatDay, formatTime, STATUS_LOOK} from '@companion/core';
import type {IconName, Tone} from '@companion/ui';
import {t} from '../i18n';
import type {Draft} from '../state/draftsSlice';

/** Where a request stands: a word, a colour, and a sentence that says who and when. */
export interface Standing {
  label: string;
  tone: Tone;
  icon: IconName;
  sentence: string;
}

function sentenceOf(request: FiledRequest, now: number) {
  const {status, steps, decidedAt, decidedBy: name, withdrawnAt} = request;
  const step = currentStep(steps, status);
  if (step) {
    return step.reachedAt
      ? t('standing.waiting', {
          name: step.approverName,
          day: formatDay(step.reachedAt, now),
        })
      : t('standing.waitingFor', {name: step.approverName});
  }
  if (status === 'withdrawn' && withdrawnAt) {
    return t('standing.withdrawn', {time: formatTime(withdrawnAt, now)});
  }
  if (status === 'approved' || status === 'rejected') {
    const time = decidedAt && formatTime(decidedAt, now);
    if (time) {
      return name
        ? t(`standing.${status}`, {name, time})
        : t(`standing.${status}At`, {time});
    }
    if (name) {
      return t(`standing.${status}By`, {name});
    }
  }
  return t('standing.submitted', {time: formatTime(request.submittedAt, now)});
}

export const standingOf = (request: FiledRequest, now: number): Standing => ({
  ...STATUS_LOOK[request.status],
  sentence: sentenceOf(request, now),
});

export function standingOfDraft(
  draft: Draft,
  isSending: boolean,
  now: number,
): Standing {
  const time = formatTime(draft.updatedAt, now);
  if (isSending) {
    return {
      label: t('draft.sending'),
      tone: 'primary',
      icon: 'send',
      sentence: t('draft.sendingLine'),
    };
  }
  return draft.unconfirmed
    ? {
        label: t('draft.unconfirmed'),
        tone: 'waiting',
        icon: 'alert',
        sentence: t('draft.unconfirmedLine', {time}),
      }
    : {...STATUS_LOOK.draft, sentence: t('draft.edited', {time})};
}
