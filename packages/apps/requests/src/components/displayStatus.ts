import {currentStep, type FiledRequest} from '@companion/contract';
import {formatDay, formatTime, STATUS_DISPLAY} from '@companion/core';
import type {IconName, Tone} from '@companion/ui';
import {t} from '../i18n';
import type {Draft} from '../state/draftsSlice';

/** Where a request stands: a word, a colour, and a sentence that says who and when. */
export interface DisplayStatus {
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
      ? t('displayStatus.waiting', {
          name: step.approverName,
          day: formatDay(step.reachedAt, now),
        })
      : t('displayStatus.waitingFor', {name: step.approverName});
  }
  if (status === 'withdrawn' && withdrawnAt) {
    return t('displayStatus.withdrawn', {time: formatTime(withdrawnAt, now)});
  }
  if (status === 'approved' || status === 'rejected') {
    const time = decidedAt && formatTime(decidedAt, now);
    if (time) {
      return name
        ? t(`displayStatus.${status}`, {name, time})
        : t(`displayStatus.${status}At`, {time});
    }
    if (name) {
      return t(`displayStatus.${status}By`, {name});
    }
  }
  return t('displayStatus.submitted', {
    time: formatTime(request.submittedAt, now),
  });
}

export const displayStatusOf = (
  request: FiledRequest,
  now: number,
): DisplayStatus => ({
  ...STATUS_DISPLAY[request.status],
  sentence: sentenceOf(request, now),
});

export function displayStatusOfDraft(
  draft: Draft,
  isSending: boolean,
  now: number,
): DisplayStatus {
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
    : {...STATUS_DISPLAY.draft, sentence: t('draft.edited', {time})};
}
