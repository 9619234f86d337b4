import type {PeriodCharge} from '@companion/contract';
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
import {formatDays} from './formatDays';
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

/** One leave period's balance, before and after. */
export function BalanceFigures({
  from,
  before,
  charged,
  after,
  pending,
}: PeriodCharge) {
  const styles = useStyles();
  if (before === null || after === null) {
    return <IconLine icon="info" text={t('balance.unlimited')} />;
  }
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
          tone={after < 0 ? 'danger' : 'success'}
        />
      </Row>
      {pending > 0 && (
        <IconLine
          icon="waiting"
          text={t('balance.pending', {
            pending: formatDays(pending),
            left: formatDays(after - pending),
          })}
        />
      )}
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
