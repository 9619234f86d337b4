import type {ApprovalStep, Message, Status} from '@companion/contract';
import {IconCircle, radius, space, Text, themedStyles} from '@companion/ui';
import {View} from 'react-native';
import {useNow} from '../time/useNow';
import {timelineEvents, type TimelineEvent} from './timelineEvents';

interface TimelineProps {
  steps: ApprovalStep[];
  /** Where the whole document stands. */
  status: Status;
  /** No step is then called an approval, since the ERP does not say who rejected a line. */
  isPartlyApproved?: boolean;
  messages?: readonly Message[] | null;
  /** A message that is still on the phone. It follows all that has happened. */
  queued?: TimelineEvent;
  opening?: TimelineEvent;
  closing?: TimelineEvent | TimelineEvent[];
}

/** Who decided or said what and when, whose turn it is, and who comes after. */
export function Timeline({
  steps,
  status,
  isPartlyApproved,
  messages,
  queued,
  opening,
  closing,
}: TimelineProps) {
  const styles = useStyles();
  const trail = {
    steps,
    status,
    isPartlyApproved,
    messages: messages ?? [],
    queued: queued ? [queued] : [],
  };
  const events = [
    opening ?? [],
    timelineEvents(trail, useNow()),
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
