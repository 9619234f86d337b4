import {
  currentSteps,
  type ApprovalStep,
  type Message,
  type Status,
} from '@companion/contract';
import type {IconName, Tone} from '@companion/ui';
import {t} from '../i18n';
import {formatTime, formatTimeSince, formatTimestamp} from '../time/format';
import {STATUS_DISPLAY} from './statusDisplay';

export interface TimelineEvent {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  comment?: string | null;
}

interface Trail {
  steps: ApprovalStep[];
  status: Status;
  isPartlyApproved?: boolean;
  messages: readonly Message[];
  queued: TimelineEvent[];
}

const MESSAGE_DISPLAY = {
  question: {icon: 'comment', tone: 'primary'},
  answer: {icon: 'comment', tone: 'primary'},
  reminder: {icon: 'bell', tone: 'neutral'},
  unknown: {icon: 'info', tone: 'neutral'},
} as const;

const messageEvent = (message: Message): TimelineEvent => ({
  ...MESSAGE_DISPLAY[message.kind],
  title: t(`timeline.message.${message.kind}`, {name: message.authorName}),
  detail: formatTimestamp(message.sentAt),
  comment: message.text,
});

const isDecision = (status: ApprovalStep['status']) =>
  status === 'approved' || status === 'rejected';

function stepEvent(
  step: ApprovalStep,
  {steps, status, isPartlyApproved}: Trail,
  now: number,
): TimelineEvent {
  const {approverName: name, reachedAt, decidedAt, comment} = step;
  const decided = decidedAt ? formatTimestamp(decidedAt) : undefined;
  if (isDecision(step.status)) {
    const verb =
      isPartlyApproved && step.status === 'approved' ? 'decided' : step.status;
    return {
      ...STATUS_DISPLAY[step.status],
      title: t(`timeline.${verb}`, {name}),
      detail: decided,
      comment,
    };
  }
  const current = currentSteps(steps, status);
  if (current.includes(step)) {
    return {
      ...STATUS_DISPLAY.pending,
      title: t('timeline.current', {name}),
      detail: reachedAt
        ? t('timeline.waited', {
            time: formatTime(reachedAt, now),
            duration: formatTimeSince(reachedAt, now),
          })
        : undefined,
    };
  }
  const idle = {icon: 'person', tone: 'neutral', title: name, comment} as const;
  if (step.status === 'unknown') {
    return {...idle, detail: decided ?? t('status.unknown')};
  }
  if (step.status === 'waiting' && current.length > 0) {
    const later = steps.filter(other => !current.includes(other));
    const isNext = currentSteps(later, status).includes(step);
    return {...idle, detail: t(isNext ? 'timeline.next' : 'timeline.later')};
  }
  // In a status that the app does not know, the step may yet have its turn.
  if (step.status === 'waiting' && status === 'unknown') {
    return {...idle, detail: t('timeline.noDecisionYet')};
  }
  const endedEarlier =
    status === 'withdrawn' ||
    steps.some(
      other => other.order < step.order && other.status === 'rejected',
    );
  if (step.status === 'skipped' && !endedEarlier) {
    return {...idle, detail: t('timeline.skipped')};
  }
  return {
    ...idle,
    detail: t(reachedAt ? 'timeline.undecided' : 'timeline.notReached'),
  };
}

/** What has happened in the order of time, then what is queued, then the steps that are still open. */
export function timelineEvents(trail: Trail, now: number) {
  const {steps, messages, queued} = trail;
  const decisionTime = ({decidedAt}: ApprovalStep) =>
    decidedAt ? Date.parse(decidedAt) : Number.MAX_SAFE_INTEGER;
  const ordered = [...steps].sort(
    (one, other) =>
      one.order - other.order || decisionTime(one) - decisionTime(other),
  );
  const pastCount =
    ordered
      .map(step => Boolean(step.decidedAt) || isDecision(step.status))
      .lastIndexOf(true) + 1;
  const positionOf = ({sentAt}: Message) => {
    const position = ordered.findIndex(
      step => step.decidedAt && decisionTime(step) >= Date.parse(sentAt),
    );
    return position < 0 ? pastCount : position;
  };
  const inOrder = [...messages].sort(
    (one, other) => Date.parse(one.sentAt) - Date.parse(other.sentAt),
  );
  const positions = inOrder.map(positionOf);
  const before = (position: number) => [
    ...inOrder
      .filter((_, index) => positions[index] === position)
      .map(messageEvent),
    ...(position === pastCount ? queued : []),
  ];
  return [
    ...ordered.flatMap((step, position) => [
      ...before(position),
      stepEvent(step, trail, now),
    ]),
    ...before(ordered.length),
  ];
}
