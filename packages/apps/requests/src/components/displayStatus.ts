import {
  currentSteps,
  isCancelled,
  openQuestion,
  type FiledRequest,
  partialApprovalOf,
} from '@companion/contract';
import {
  formatDay,
  formatTime,
  STATUS_DISPLAY,
  formatMoney,
} from '@companion/core';
import type {IconName, Tone} from '@companion/ui';
import {t} from '../i18n';
import type {UnsentAnswer} from '../state/answersSlice';
import type {Draft} from '../state/storedDrafts';

interface StatusLine {
  icon: IconName;
  text: string;
  tone?: Tone;
}

/** Where a request stands: a word, a colour, and a sentence that says who and when. */
export interface DisplayStatus {
  label: string;
  tone: Tone;
  icon: IconName;
  sentence: string;
  /** Whatever else is going on with it. */
  lines?: StatusLine[];
}

function joinNames(names: string[]) {
  const [first = '', second, ...others] = [...new Set(names)];
  if (others.length > 0) {
    return t('names.many', {first, count: others.length + 1});
  }
  return second === undefined ? first : t('names.two', {first, second});
}

function sentenceOf(request: FiledRequest, now: number) {
  const {status, steps, decidedAt, decidedBy: name, withdrawnAt} = request;
  const waiting = currentSteps(steps, status);
  if (waiting[0]) {
    const {reachedAt} = waiting[0];
    const names = joinNames(waiting.map(step => step.approverName));
    return reachedAt
      ? t('displayStatus.waiting', {
          name: names,
          day: formatDay(reachedAt, now),
        })
      : t('displayStatus.waitingFor', {name: names});
  }
  if (status === 'withdrawn' && withdrawnAt) {
    return t('displayStatus.withdrawn', {time: formatTime(withdrawnAt, now)});
  }
  if (status === 'approved' || status === 'rejected') {
    const verb = partialApprovalOf(request) ? 'decided' : status;
    const time = decidedAt && formatTime(decidedAt, now);
    if (time) {
      return name
        ? t(`displayStatus.${verb}`, {name, time})
        : t(`displayStatus.${verb}At`, {time});
    }
    if (name) {
      return t(`displayStatus.${verb}By`, {name});
    }
  }
  return t('displayStatus.submitted', {
    time: formatTime(request.submittedAt, now),
  });
}

/** The approver's question that the request is waiting on. */
export const waitingQuestion = ({status, messages}: FiledRequest) =>
  status === 'pending' ? openQuestion(messages) : undefined;

function answerLine(
  request: FiledRequest,
  answer?: UnsentAnswer,
): StatusLine | undefined {
  if (answer?.isQueued) {
    return {icon: 'send', text: t('answer.queued')};
  }
  return answer && (answer.sendError || !waitingQuestion(request))
    ? {icon: 'alert', tone: 'danger', text: t('answer.notSent')}
    : undefined;
}

function linesOf(request: FiledRequest, answer?: UnsentAnswer) {
  const partial = partialApprovalOf(request);
  const lines: (StatusLine | undefined | false)[] = [
    answerLine(request, answer),
    partial && {
      icon: 'approve',
      text: t('displayStatus.partlyAmount', {
        amount: formatMoney(partial.amount, partial.currency),
        total: formatMoney(partial.total, partial.currency),
      }),
    },
    request.kind === 'leave' &&
      request.cancellation?.status === 'pending' && {
        icon: 'withdraw',
        tone: 'waiting',
        text: t('cancel.pending'),
      },
    Boolean(request.nextRequestId) && {
      icon: 'send',
      text: t('fix.resubmitted'),
    },
  ];
  return lines.flatMap(line => line || []);
}

export const CANCELLED = {
  ...STATUS_DISPLAY.withdrawn,
  label: t('displayStatus.cancelled'),
};

export const PARTLY_APPROVED = {
  icon: 'info',
  tone: 'primary',
  label: t('displayStatus.partly'),
} as const;

function headlineOf(
  request: FiledRequest,
  now: number,
  answer?: UnsentAnswer,
): DisplayStatus {
  const {status} = request;
  if (request.kind === 'leave' && isCancelled(request)) {
    const {requestId, decidedAt} = request.cancellation ?? {};
    const what = t(requestId ? 'cancel.done' : 'cancel.doneInErp');
    return {
      ...CANCELLED,
      sentence: decidedAt
        ? t('cancel.doneAt', {what, time: formatTime(decidedAt, now)})
        : what,
    };
  }
  const question = waitingQuestion(request);
  if (question && !answer?.isQueued) {
    return {
      label: t('answer.needed'),
      tone: 'primary',
      icon: 'person',
      sentence: t('answer.waiting', {name: question.authorName}),
    };
  }
  const isDecided = status === 'approved' || status === 'rejected';
  return {
    ...(isDecided && partialApprovalOf(request)
      ? PARTLY_APPROVED
      : STATUS_DISPLAY[status]),
    sentence: sentenceOf(request, now),
  };
}

export const displayStatusOf = (
  request: FiledRequest,
  now: number,
  answer?: UnsentAnswer,
): DisplayStatus => ({
  ...headlineOf(request, now, answer),
  lines: linesOf(request, answer),
});

/** When a decision is due, for as long as none has come. */
export function dueOf({status, dueAt}: FiledRequest, now: number) {
  if (status !== 'pending' || !dueAt) {
    return undefined;
  }
  const isOverdue = Date.parse(dueAt) < now;
  return {
    isOverdue,
    text: t(isOverdue ? 'due.past' : 'due.ahead', {day: formatDay(dueAt, now)}),
  };
}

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
      icon: 'lock',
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
