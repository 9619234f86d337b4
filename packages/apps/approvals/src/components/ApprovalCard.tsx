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
import {selectIsReadyOffline} from '../files/offlineFiles';
import {selectItem} from '../state/latestItems';
import {openItem} from '../state/nextItem';
import {selectEarlierVersion} from '../state/openedVersions';
import {selectCanGiveUp} from '../state/outbox';
import {selectDecision} from '../state/outboxSlice';
import {isAwaiting, isRefused, selectProgress} from '../state/progress';
import {decidingStep} from '../state/turns';
import {GiveUpNotice} from './GiveUpNotice';
import {RefusalNotice} from './RefusalNotice';
import {displayStatusOf} from './displayStatus';
import {amountOf, finalOutcomeOf, outcomeOf} from './format';

interface ApprovalCardProps {
  row: ApprovalItem;
  /** For a list that mixes tabs. */
  showStatus?: boolean;
}

export const ApprovalCard = memo(({row, showStatus}: ApprovalCardProps) => {
  const now = useNow();
  const {employee} = useServices();
  const latest = useAppSelector(state => selectItem(state, row.id) ?? row);
  const decision = useAppSelector(state => selectDecision(state, row.id));
  const progress = useAppSelector(state => selectProgress(state, row.id));
  const awaiting = isAwaiting(progress) ? decision : undefined;
  // A decision is shown on the version that it was made on.
  const item =
    awaiting && awaiting.version !== latest.version ? awaiting.item : latest;
  const isStuck = useAppSelector(
    state => awaiting !== undefined && selectCanGiveUp(state, awaiting),
  );
  const hasChanged = useAppSelector(
    state => !progress && selectEarlierVersion(state, item) !== undefined,
  );
  const isSending = useAppSelector(state => state.outbox.sending === row.id);
  const isReadyOffline = useAppSelector(
    state => item.status === 'pending' && selectIsReadyOffline(state, item),
  );

  const displayStatus = displayStatusOf(item, progress, isSending, now);
  const status = STATUS_DISPLAY[item.status];
  const amount = amountOf(item);
  const newAmount = item === latest ? undefined : amountOf(latest);
  const outcome = outcomeOf(item, employee, now);
  const comment = decidingStep(item, employee)?.comment;
  const finalOutcome = finalOutcomeOf(item);
  const requester = (
    <IconLine icon="person" text={item.requesterName} numberOfLines={2} />
  );

  return (
    <>
      <Card tone={displayStatus.tone} onPress={() => openItem(item.id)}>
        <Row wrap spread>
          <Text variant="strong" numberOfLines={2}>
            {item.docNumber}
          </Text>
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
          {awaiting ? (
            <IconLine
              icon="send"
              tone="primary"
              text={t(`card.queued.${awaiting.action}`)}
            />
          ) : item.status === 'pending' ? (
            isReadyOffline && (
              <IconLine icon="saved" text={t('card.readyOffline')} />
            )
          ) : (
            outcome && <IconLine {...outcome} />
          )}
        </Row>
        {awaiting && item !== latest && (
          <IconLine
            icon="alert"
            tone="waiting"
            text={
              newAmount && newAmount !== amount
                ? t('card.changedTo', {amount: newAmount})
                : t('card.changedSinceDecided')
            }
          />
        )}
        {hasChanged && (
          <IconLine
            icon="alert"
            tone="waiting"
            text={t('changed.sinceOpened')}
          />
        )}
        {comment ? (
          <IconLine icon="comment" text={comment} numberOfLines={2} />
        ) : null}
        {finalOutcome && <IconLine {...finalOutcome} />}
      </Card>
      {decision && (isStuck || isRefused(progress)) && (
        <View style={styles.failure}>
          {isStuck ? (
            <GiveUpNotice decision={decision} />
          ) : (
            <RefusalNotice decision={decision} />
          )}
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
