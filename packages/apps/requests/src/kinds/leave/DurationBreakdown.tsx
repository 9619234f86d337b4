import {
  type BookedLeave,
  chargeLeave,
  firstDayBack,
  leavesOverlap,
} from '@companion/contract';
import {formatDate} from '@companion/core';
import {Button, Divider, IconLine, Panel, Row, Text} from '@companion/ui';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BalanceFigures} from './BalanceFigures';
import {formatDays} from './formatDays';
import {lineOfRun, runsOf, totalsOf, type CountLine} from './countLines';
import {t} from './i18n';
import type {LeaveCalculation} from './leaveCalculation';
import {yearOf} from './resources';

const MOST_LINES = 7;

function Line({what, when, cost}: CountLine) {
  return (
    <Row accessible wrap spread>
      <View style={styles.words}>
        <Text>{what}</Text>
        {when ? (
          <Text variant="small" tone="muted">
            {when}
          </Text>
        ) : null}
      </View>
      <Text
        variant={cost > 0 ? 'strong' : 'small'}
        tone={cost > 0 ? undefined : 'muted'}>
        {cost > 0 ? formatDays(cost) : t('count.free')}
      </Text>
    </Row>
  );
}

interface BreakdownProps {
  leaveCalculation: LeaveCalculation;
  booked: BookedLeave[];
}

/** Undefined if its year's holidays are not known, or other leave may keep the employee away. */
function dayBackOf({
  leaveCalculation: {range, calendar},
  booked,
}: BreakdownProps) {
  const back = firstDayBack({...range, ...calendar});
  if (!back || !calendar.knownYears.includes(yearOf(back.date))) {
    return undefined;
  }
  const halfDay = {
    startDate: back.date,
    startHalf: back.part === 'afternoon',
    endDate: back.date,
    endHalf: back.part === 'morning',
  };
  return booked.some(leave => leavesOverlap(leave, halfDay)) ? undefined : back;
}

/** Which days are counted and why, what that does to the balance, and when work starts again. */
export const DurationBreakdown = memo(
  ({leaveCalculation, booked}: BreakdownProps) => {
    const {type, count} = leaveCalculation;
    // It closes by itself when the dates change, so that a tap never has to draw a year of lines.
    const [openFor, setOpenFor] = useState<LeaveCalculation>();
    if (count.problem) {
      return null;
    }
    const runs = runsOf(count.days);
    const isLong = runs.length > MOST_LINES;
    const isOpen = openFor === leaveCalculation;
    const lines =
      isLong && !isOpen ? totalsOf(count.days) : runs.map(lineOfRun);
    const back = count.total > 0 && dayBackOf({leaveCalculation, booked});
    return (
      <Panel title={t('count.title')}>
        {lines.map((line, index) => (
          <Line key={index} {...line} />
        ))}
        {isLong && (
          <Button
            look="plain"
            icon={isOpen ? 'up' : 'down'}
            label={t(isOpen ? 'count.totals' : 'count.days')}
            onPress={() => setOpenFor(isOpen ? undefined : leaveCalculation)}
          />
        )}
        <Divider />
        {type &&
          chargeLeave(type, count.days).periods.map(period => (
            <BalanceFigures key={period.from ?? ''} {...period} />
          ))}
        {back && (
          <IconLine
            icon="returnToWork"
            text={t(`back.${back.part}`, {
              date: formatDate(back.date, 'ddd D MMM YYYY'),
            })}
          />
        )}
      </Panel>
    );
  },
);

const styles = StyleSheet.create({
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 170},
});
