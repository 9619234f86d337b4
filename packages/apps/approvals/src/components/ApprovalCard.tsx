import type {ApprovalItem} from '@companion/contract';
import {
  formatDay,
  STATUS_DISPLAY,
  useAppSelector,
  useNow,
  useServices,
} from '@companion/core';
import {Badge, Card, IconLine, Row, space, Text} from '@companion/ui';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../i18n';
import {selectCachedPdf} from '../pdfs/pdfIndexSlice';
import {isQueued, isShownAsFailed} from '../state/decision';
import {openItem} from '../state/nextItem';
import {selectDecision} from '../state/outboxSlice';
import {selectItem} from '../state/selectors';
import {RefusalNotice} from './RefusalNotice';
import {displayStatusOf} from './displayStatus';
import {amountOf, decidingStep, finalOutcomeOf, outcomeOf} from './format';

interface ApprovalCardProps {
  row: ApprovalItem;
  /** For a list that mixes tabs. */
  showStatus?: boolean;
}

export const ApprovalCard = memo(({row, showStatus}: ApprovalCardProps) => {
  const now = useNow();
  const {employee} = useServices();
  const item = useAppSelector(state => selectItem(state, row.id) ?? row);
  const decision = useAppSelector(state => selectDecision(state, row.id));
  const isSending = useAppSelector(state => state.outbox.sending === row.id);
  const isReadyOffline = useAppSelector(
    state =>
      item.status === 'pending' &&
      (!item.pdfUrl || selectCachedPdf(state, item) !== undefined),
  );

  const displayStatus = displayStatusOf(item, decision, isSending, now);
  const status = STATUS_DISPLAY[item.status];
  const amount = amountOf(item);
  const outcome = outcomeOf(item, employee.displayName, now);
  const comment = decidingStep(item)?.comment;
  const finalOutcome = finalOutcomeOf(item);
  const requester = (
    <IconLine icon="person" text={item.requesterName} numberOfLines={2} />
  );

  return (
    <>
      <Card tone={displayStatus.tone} onPress={() => openItem(item.id)}>
        <Row wrap spread>
          <Text variant="strong">{item.docNumber}</Text>
          {amount && (
            <Text variant="title" tone="primary">
              {amount}
            </Text>
          )}
        </Row>
        <Text variant="small" numberOfLines={2}>
          {item.subject
            ? t('typeAndSubject', {type: item.docType, subject: item.subject})
            : item.docType}
        </Text>
        {showStatus || displayStatus.label !== status.label ? (
          <Row wrap spread>
            {requester}
            <Badge {...displayStatus} />
          </Row>
        ) : (
          requester
        )}
        <Row wrap spread>
          <IconLine
            icon="calendar"
            text={t('card.routed', {day: formatDay(item.routedAt, now)})}
          />
          {decision && isQueued(decision) ? (
            <IconLine
              icon="send"
              tone="primary"
              text={t(`card.queued.${decision.action}`)}
            />
          ) : item.status === 'pending' ? (
            isReadyOffline && (
              <IconLine icon="saved" text={t('card.readyOffline')} />
            )
          ) : (
            outcome && <IconLine {...outcome} />
          )}
        </Row>
        {comment ? (
          <IconLine icon="comment" text={comment} numberOfLines={2} />
        ) : null}
        {finalOutcome && <IconLine {...finalOutcome} />}
      </Card>
      {decision && isShownAsFailed(decision) && (
        <View style={styles.failure}>
          <RefusalNotice decision={decision} />
        </View>
      )}
    </>
  );
});

export const renderCard = ({item}: {item: ApprovalItem}) => (
  <ApprovalCard row={item} />
);

export const idOf = ({id}: ApprovalItem) => id;

const styles = StyleSheet.create({
  failure: {marginHorizontal: space.m, marginTop: space.xs},
});
