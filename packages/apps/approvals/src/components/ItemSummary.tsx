import type {ApprovalItem} from '@companion/contract';
import {formatTime, STATUS_LOOK, useAppSelector, useNow} from '@companion/core';
import {Badge, Column, IconLine, Panel, Row, Text} from '@companion/ui';
import type {PropsWithChildren} from 'react';
import {t} from '../i18n';
import type {Decision} from '../state/decision';
import {isOverdue} from '../state/selectors';
import {standingOf} from './standing';
import {amountOf, laterFate} from './wording';

export function ItemSummary({
  item,
  decision,
  children,
}: PropsWithChildren<{item: ApprovalItem; decision?: Decision}>) {
  const now = useNow();
  const isSending = useAppSelector(state => state.outbox.sending === item.id);
  const standing = standingOf(item, decision, isSending, now);
  const status = STATUS_LOOK[item.status];
  const fate = laterFate(item);
  return (
    <Panel tone={standing.tone}>
      <Column gap="xs">
        <Row wrap spread>
          <Text variant="label" tone="muted">
            {item.docType}
          </Text>
          <Badge {...standing} />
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
        {item.decidedAt && (
          <IconLine
            icon={status.icon}
            tone={status.tone}
            text={t('statusAt', {
              status: status.label,
              time: formatTime(item.decidedAt, now),
            })}
          />
        )}
        {fate && <IconLine {...fate} />}
      </Column>
      {children}
    </Panel>
  );
}
