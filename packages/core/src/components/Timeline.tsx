import {currentStep, type ApprovalStep, type Status} from '@companion/contract';
import {
  IconCircle,
  radius,
  space,
  Text,
  themedStyles,
  type IconName,
  type Tone,
} from '@companion/ui';
import {View} from 'react-native';
import {t} from '../i18n';
import {formatTime, formatTimeSince, formatTimestamp} from '../time/format';
import {useNow} from '../time/useNow';
import {STATUS_DISPLAY} from './statusDisplay';

export interface TimelineEvent {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  comment?: string | null;
}

interface TimelineProps {
  steps: ApprovalStep[];
  /** Where the whole document stands. */
  status: Status;
  opening?: TimelineEvent;
  closing?: TimelineEvent;
}

function eventsOf(steps: ApprovalStep[], status: Status, now: number) {
  const ordered = [...steps].sort((one, other) => one.order - other.order);
  const current = currentStep(ordered, status);
  const next =
    current &&
    ordered.find(step => step !== current && step.status === 'waiting');

  return ordered.map((step): TimelineEvent => {
    const {approverName: name, reachedAt, decidedAt, comment} = step;
    if (step.status === 'approved' || step.status === 'rejected') {
      return {
        ...STATUS_DISPLAY[step.status],
        title: t(`timeline.${step.status}`, {name}),
        detail: decidedAt ? formatTimestamp(decidedAt) : undefined,
        comment,
      };
    }
    if (step === current) {
      const detail = reachedAt
        ? t('timeline.waited', {
            time: formatTime(reachedAt, now),
            duration: formatTimeSince(reachedAt, now),
          })
        : undefined;
      return {
        ...STATUS_DISPLAY.pending,
        title: t('timeline.current', {name}),
        detail,
      };
    }
    const idle = {
      icon: 'person',
      tone: 'neutral',
      title: name,
      comment,
    } as const;
    if (step.status === 'waiting' && current) {
      return {
        ...idle,
        detail: t(step === next ? 'timeline.next' : 'timeline.later'),
      };
    }
    const endedEarlier =
      status === 'withdrawn' ||
      ordered.some(
        other => other.order < step.order && other.status === 'rejected',
      );
    if (step.status === 'skipped' && !endedEarlier) {
      return {...idle, detail: t('timeline.skipped')};
    }
    return {
      ...idle,
      detail: t(reachedAt ? 'timeline.undecided' : 'timeline.notReached'),
    };
  });
}

/** Who decided what and when, whose turn it is, and who comes after. */
export function Timeline({steps, status, opening, closing}: TimelineProps) {
  const styles = useStyles();
  const events = [
    opening ?? [],
    eventsOf(steps, status, useNow()),
    closing ?? [],
  ].flat();
  return (
    <View role="list">
      {events.map(({icon, tone, title, detail, comment}, index) => {
        const isLast = index === events.length - 1;
        return (
          <View key={index} accessible role="listitem" style={styles.event}>
            <View style={styles.rail}>
              <IconCircle icon={icon} tone={tone} size={32} />
              {!isLast && <View style={styles.thread} />}
            </View>
            <View style={[styles.words, !isLast && styles.spaced]}>
              <Text variant={tone === 'neutral' ? 'body' : 'strong'}>
                {title}
              </Text>
              {detail !== undefined && (
                <Text variant="small" tone="muted">
                  {detail}
                </Text>
              )}
              {comment ? (
                <Text selectable style={styles.comment}>
                  {comment}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({line, neutral}) => ({
  event: {flexDirection: 'row', gap: space.m},
  rail: {alignItems: 'center'},
  thread: {flex: 1, width: 2, marginVertical: 2, backgroundColor: line},
  words: {flex: 1, paddingTop: space.xs},
  spaced: {paddingBottom: space.l},
  comment: {
    // A paragraph follows its own direction.
    textAlign: 'auto',
    marginTop: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: neutral.fill,
  },
}));
