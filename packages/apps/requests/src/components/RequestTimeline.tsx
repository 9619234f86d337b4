import type {FiledRequest} from '@companion/contract';
import {
  formatTimestamp,
  STATUS_DISPLAY,
  Timeline,
  type TimelineEvent,
} from '@companion/core';
import {t} from '../i18n';

function outcomeOf(request: FiledRequest): TimelineEvent | undefined {
  const {status, steps, decidedBy: name, decisionComment} = request;
  if (status === 'pending' || status === 'unknown') {
    return undefined;
  }
  const time = status === 'withdrawn' ? request.withdrawnAt : request.decidedAt;
  // The last step has usually said who and why. An administrator's decision has no step.
  const namesSomeoneNew =
    status !== 'withdrawn' &&
    name &&
    !steps.some(step => step.approverName === name && step.status === status);
  return {
    ...STATUS_DISPLAY[status],
    title: namesSomeoneNew
      ? t(`displayStatus.${status}By`, {name})
      : t(`timeline.${status}`),
    detail: time ? formatTimestamp(time) : undefined,
    comment: steps.some(step => step.comment === decisionComment)
      ? undefined
      : decisionComment,
  };
}

export function RequestTimeline({request}: {request: FiledRequest}) {
  return (
    <Timeline
      steps={request.steps}
      status={request.status}
      opening={{
        icon: 'send',
        tone: 'primary',
        title: t('timeline.submitted'),
        detail: formatTimestamp(request.submittedAt),
      }}
      closing={outcomeOf(request)}
    />
  );
}
