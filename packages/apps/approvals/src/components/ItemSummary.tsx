import type {ApprovalItem} from '@companion/contract';
import {formatTime, useAppSelector, useNow, useServices} from '@companion/core';
import {Badge, Column, IconLine, Panel, Row, Text} from '@companion/ui';
import type {PropsWithChildren} from 'react';
import {t} from '../i18n';
import type {Progress} from '../state/progress';
import {isOverdue} from '../state/selectors';
import {displayStatusOf} from './displayStatus';
import {amountOf, finalOutcomeOf, outcomeOf} from './format';

export function ItemSummary({
  item,
  progress,
  children,
}: PropsWithChildren<{item: ApprovalItem; progress?: Progress}>) {
  const now = useNow();
  const {employee} = useServices();
  const isSending = useAppSelector(state => state.outbox.sending === item.id);
  const displayStatus = displayStatusOf(item, progress, isSending, now);
  const outcome = outcomeOf(item, employee, now);
  const finalOutcome = finalOutcomeOf(item);
  return (
    <Panel tone={displayStatus.tone}>
      <Column gap="xs">
        <Row wrap spread>
          <Text variant="label" tone="muted">
            {item.docType}
          </Text>
          <Badge {...displayStatus} />
        </Row>
        {item.amount && (
          <Text
            selectable
            variant="display"
            tone="primary"
            maxFontSizeMultiplier={1.2}>
            {amountOf(item)}
          </Text>
        )}
        {item.subject ? (
          <Text variant={item.amount ? 'body' : 'title'}>{item.subject}</Text>
        ) : null}
      </Column>
      <Column gap="xs">
        <IconLine icon="person" text={item.requesterName} />
        <IconLine
          icon="calendar"
          text={t('card.routed', {day: formatTime(item.routedAt, now)})}
        />
        {item.dueAt && (
          <IconLine
            icon="clock"
            tone={isOverdue(item, now) ? 'danger' : undefined}
            text={t('detail.due', {time: formatTime(item.dueAt, now)})}
          />
        )}
        {outcome && <IconLine {...outcome} />}
        {finalOutcome && <IconLine {...finalOutcome} />}
      </Column>
      {children}
    </Panel>
  );
}
