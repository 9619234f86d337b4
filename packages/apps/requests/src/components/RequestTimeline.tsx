import {
  isCancelled,
  type FiledRequest,
  partialApprovalOf,
} from '@companion/contract';
import {
  formatTimestamp,
  STATUS_DISPLAY,
  Timeline,
  type TimelineEvent,
} from '@companion/core';
import {t} from '../i18n';
import {CANCELLED, PARTLY_APPROVED} from './displayStatus';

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
  const isPartial = status !== 'withdrawn' && partialApprovalOf(request);
  const title = namesSomeoneNew
    ? t(`displayStatus.${status}By`, {name})
    : t(`timeline.${status}`);
  return {
    ...(isPartial ? PARTLY_APPROVED : STATUS_DISPLAY[status]),
    title: isPartial ? t('timeline.partly') : title,
    detail: time ? formatTimestamp(time) : undefined,
    comment: steps.some(step => step.comment === decisionComment)
      ? undefined
      : decisionComment,
  };
}

function cancellationOf(request: FiledRequest): TimelineEvent | undefined {
  if (request.kind !== 'leave' || !isCancelled(request)) {
    return undefined;
  }
  const {requestId, decidedAt} = request.cancellation ?? {};
  return {
    ...CANCELLED,
    title: t(requestId ? 'cancel.done' : 'cancel.doneInErp'),
    detail: decidedAt ? formatTimestamp(decidedAt) : undefined,
  };
}

export function RequestTimeline({request}: {request: FiledRequest}) {
  return (
    <Timeline
      steps={request.steps}
      status={request.status}
      isPartlyApproved={Boolean(partialApprovalOf(request))}
      opening={{
        icon: 'send',
        tone: 'primary',
        title: t(
          request.previousRequestId
            ? 'timeline.resubmitted'
            : 'timeline.submitted',
        ),
        detail: formatTimestamp(request.submittedAt),
      }}
      messages={request.messages}
      closing={[outcomeOf(request) ?? [], cancellationOf(request) ?? []].flat()}
    />
  );
}
