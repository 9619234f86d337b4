import type {LeaveRange} from '@companion/contract';
import {AbsenceRow} from '@companion/core';
import {
  Button,
  FOOTER_TEXT_SCALE,
  Icon,
  IconLine,
  Panel,
  Row,
  Text,
} from '@companion/ui';
import {memo, useState} from 'react';
import {t} from './i18n';
import {formatNames, namesOf, useAbsences} from './useAbsences';

const MOST_ROWS = 5;

interface OthersOffProps {
  range: LeaveRange;
}

/** The names alone, for under the count. */
export const OthersOffLine = memo(({range}: OthersOffProps) => {
  const absences = useAbsences(range)?.absences ?? [];
  return absences.length > 0 ? (
    <Row>
      <Icon name="person" size={14} />
      <Text
        variant="small"
        tone="muted"
        numberOfLines={2}
        maxFontSizeMultiplier={FOOTER_TEXT_SCALE}>
        {t('team.also', {names: formatNames(namesOf(absences))})}
      </Text>
    </Row>
  ) : null;
});

/** Each colleague who is off during the leave, and when. */
export const OthersOff = memo(({range}: OthersOffProps) => {
  const team = useAbsences(range);
  // It closes by itself when the dates change, so that a tap never has to draw a whole team.
  const [openFor, setOpenFor] = useState<LeaveRange>();
  if (!team) {
    return null;
  }
  const {absences, status} = team;
  const isOpen = openFor === range;
  return (
    <Panel title={t('team.title')}>
      {(isOpen ? absences : absences.slice(0, MOST_ROWS)).map(
        (absence, index) => (
          <AbsenceRow key={index} absence={absence} />
        ),
      )}
      {absences.length > MOST_ROWS && (
        <Button
          look="plain"
          icon={isOpen ? 'up' : 'down'}
          label={t(isOpen ? 'team.fewer' : 'team.all', {
            count: absences.length,
          })}
          onPress={() => setOpenFor(isOpen ? undefined : range)}
        />
      )}
      {status !== 'current' && (
        <IconLine
          icon="alert"
          tone="waiting"
          text={t(absences.length > 0 ? 'team.partial' : 'team.unknown')}
        />
      )}
      {status === 'current' && absences.length === 0 && (
        <IconLine icon="check" text={t('team.nobody')} />
      )}
    </Panel>
  );
});
