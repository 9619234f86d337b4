import type {LapsingDays, PeriodCharge} from '@companion/contract';
import {formatDate} from '@companion/core';
import {
  Column,
  IconLine,
  radius,
  Row,
  space,
  Text,
  themedStyles,
  type Tone,
} from '@companion/ui';
import {View} from 'react-native';
import {dayCount, formatDays} from './formatDays';
import {formatShortDate} from './formatRange';
import {t} from './i18n';

function Figure({
  label,
  days,
  tone,
}: {
  label: string;
  days: number;
  tone?: Tone;
}) {
  return (
    <View accessible style={useStyles().figure}>
      <Text variant="small" tone="muted" centered>
        {label}
      </Text>
      <Text variant="title" tone={tone} centered>
        {formatDays(days)}
      </Text>
    </View>
  );
}

/** Which days that lapse the leave uses, and which it comes too late for. */
const lapseLinesOf = (parts: LapsingDays[]) =>
  parts.flatMap(part =>
    (['used', 'missed'] as const)
      .filter(use => part[use] > 0)
      .map(use =>
        t(`lapse.${use}`, {
          ...dayCount(part[use]),
          date: formatShortDate(part.lastDay),
        }),
      ),
  );

/** One leave period's balance before and after, net of pending leave. */
export function BalanceFigures(period: PeriodCharge) {
  const styles = useStyles();
  const {from, charged, pending, notCarried} = period;
  const {before, after, lapsing} = period.lessPending;
  if (before === null || after === null) {
    return <IconLine icon="info" text={t('balance.unlimited')} />;
  }
  const overTone = (period.after ?? 0) < 0 ? 'danger' : 'waiting';
  return (
    <Column gap="s">
      {from ? (
        <Text variant="label" tone="muted">
          {t('balance.from', {date: formatDate(from)})}
        </Text>
      ) : null}
      <Row wrap style={styles.figures}>
        <Figure label={t('balance.before')} days={before} />
        <Figure label={t('balance.charged')} days={charged} tone="primary" />
        <Figure
          label={t('balance.after')}
          days={after}
          tone={after < 0 ? overTone : 'success'}
        />
      </Row>
      {notCarried > 0 && (
        <IconLine
          icon="info"
          text={t('balance.notCarried', dayCount(notCarried))}
        />
      )}
      {pending > 0 && (
        <IconLine
          icon="waiting"
          text={t('balance.setAside', dayCount(pending))}
        />
      )}
      {lapseLinesOf(lapsing).map((text, index) => (
        <IconLine key={index} icon="clock" text={text} />
      ))}
    </Column>
  );
}

const useStyles = themedStyles(({page}) => ({
  figures: {
    padding: space.s,
    borderRadius: radius.control,
    backgroundColor: page,
  },
  figure: {flexGrow: 1, paddingVertical: space.xs},
}));
