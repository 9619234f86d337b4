import {balanceOn, type LeaveType} from '@companion/contract';
import {formatTime, today, useNow, useResource} from '@companion/core';
import {
  Icon,
  IconLine,
  radius,
  space,
  Text,
  themedStyles,
  Touchable,
  useLargeText,
} from '@companion/ui';
import moment from 'moment';
import {memo, useState} from 'react';
import {View} from 'react-native';
import {bookedLeave} from '../../api/bookedLeave';
import {BalancesSheet, LapsingLine} from './BalancesSheet';
import {dayCount, formatDays, formatTypeBalance} from './formatDays';
import {t} from './i18n';
import {describeNextLeave} from './nextLeave';
import {leaveTypes} from './resources';

const LAPSES_SOON_MONTHS = 3;

interface GlanceProps {
  type: LeaveType;
  date: string;
  nextLeave: string | undefined;
}

const Glance = memo(({type, date, nextLeave}: GlanceProps) => {
  const styles = useStyles();
  const {pending, lessPending} = balanceOn(type, date);
  const free = lessPending.before;
  const tone = free !== null && free < 0 ? 'danger' : 'primary';
  const soon = moment
    .utc(date)
    .add(LAPSES_SOON_MONTHS, 'M')
    .format('YYYY-MM-DD');
  const lapsing = lessPending.lapsing.find(
    ({lastDay}) => date <= lastDay && lastDay <= soon,
  );
  // In full it would fill the screen, so the rest is left to the sheet.
  if (useLargeText()) {
    return (
      <Text variant="label" tone={tone} numberOfLines={3}>
        {formatTypeBalance(type.name, free)}
      </Text>
    );
  }
  return (
    <View style={styles.glance}>
      <View style={styles.figure}>
        <Text variant="display" tone={tone} centered>
          {free === null ? '∞' : dayCount(Math.abs(free)).figure}
        </Text>
        <Text variant="caption" tone="muted" centered>
          {free === null
            ? t('glance.unlimited')
            : t(
                free < 0 ? 'glance.overdrawn' : 'glance.free',
                dayCount(Math.abs(free)),
              )}
        </Text>
      </View>
      <View style={styles.lines}>
        <Text variant="strong" numberOfLines={2}>
          {t('glance.title', {type: type.name})}
        </Text>
        {pending > 0 && (
          <IconLine
            icon="waiting"
            text={t('glance.pending', {days: formatDays(pending)})}
          />
        )}
        {lapsing && <LapsingLine {...lapsing} />}
        {nextLeave ? <IconLine icon="leave" text={nextLeave} /> : null}
      </View>
    </View>
  );
});

/** The main leave balance at a glance. A tap shows every type. */
export const LeaveBalances = memo(() => {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const now = useNow();
  const types = useResource(leaveTypes, undefined);
  const booked = useResource(bookedLeave, undefined);
  const items = types.isOffered ? types.value?.items : undefined;
  const main = items?.find(type => type.balanceDays !== null) ?? items?.[0];
  if (!main || !types.value) {
    return null;
  }
  const nextLeave = describeNextLeave(booked.value?.items ?? [], today());
  // Offline, the list below says so for both.
  const failed = [types, booked].find(
    ({failure}) => failure && failure.kind !== 'offline',
  )?.pages?.[0];
  return (
    <>
      <Touchable
        testID="balances"
        accessibilityHint={t('glance.hint')}
        onPress={() => setOpen(true)}
        style={styles.card}>
        <View style={styles.body}>
          <Glance type={main} date={today()} nextLeave={nextLeave} />
          {failed && (
            <IconLine
              icon="alert"
              tone="waiting"
              text={t('glance.stale', {
                time: formatTime(failed.fetchedAt, now),
              })}
            />
          )}
        </View>
        <Icon name="forward" size={14} />
      </Touchable>
      {isOpen && (
        <BalancesSheet
          list={types.value}
          nextLeave={nextLeave}
          views={[types, booked]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
});

const useStyles = themedStyles(({surface, shadow, line}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.m,
    paddingEnd: space.s,
    borderRadius: radius.card,
    backgroundColor: surface,
    boxShadow: shadow,
  },
  body: {flex: 1, gap: space.s},
  glance: {flexDirection: 'row'},
  figure: {
    minWidth: 96,
    maxWidth: '45%',
    justifyContent: 'center',
    paddingEnd: space.m,
    borderEndWidth: 1,
    borderColor: line,
  },
  lines: {flex: 1, justifyContent: 'center', gap: 1, paddingStart: space.m},
}));
