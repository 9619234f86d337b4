import {formatNumber, useAppDispatch, useAppSelector} from '@companion/core';
import {
  Button,
  HeaderPanel,
  IconCircle,
  Notice,
  Page,
  Panel,
  Row,
  Screen,
  Text,
  useAnnouncement,
  type IconName,
  type Tone,
} from '@companion/ui';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {t} from '../i18n';
import type {Decision} from '../state/decision';
import {openItem} from '../state/nextItem';
import {outboxSlice} from '../state/outboxSlice';
import {selectReviewOutcomes, type ReviewOutcome} from '../state/reviewSummary';
import {selectRefusalText} from './format';
import {FailedQuestions} from './QuestionNotices';

const OUTCOMES: [ReviewOutcome, IconName, Tone][] = [
  ['failed', 'alert', 'danger'],
  ['approved', 'approve', 'success'],
  ['rejected', 'reject', 'danger'],
  ['queued', 'send', 'primary'],
  ['unconfirmed', 'send', 'primary'],
  ['asked', 'comment', 'primary'],
  ['skipped', 'waiting', 'waiting'],
  ['closed', 'info', 'neutral'],
];

function FailedDecision({decision}: {decision: Decision}) {
  const reason = useAppSelector(state => selectRefusalText(state, decision));
  const number = decision.item.docNumber;
  return (
    <Notice
      announced
      tone="danger"
      message={t('toast.failed', {number, reason})}
      action={{
        label: t('review.open', {number}),
        onPress: () => openItem(decision.itemId),
      }}
    />
  );
}

/** The end of a Review. It follows the last decisions as the ERP answers them. */
export function ReviewSummary() {
  const dispatch = useAppDispatch();
  const {goBack} = useNavigation();
  const results = useAppSelector(selectReviewOutcomes);
  const ids = useAppSelector(state => state.reviewQueue.ids);
  const unreported = useAppSelector(state => state.outbox.unreported);
  // What it shows needs no toast afterwards.
  useEffect(() => {
    if (unreported.some(({itemId}) => ids.includes(itemId))) {
      dispatch(outboxSlice.actions.reported(ids));
    }
  }, [dispatch, ids, unreported]);
  useAnnouncement(t('review.summary.title'));

  return (
    <Screen
      footer={
        <Button look="solid" label={t('review.back')} onPress={goBack} />
      }>
      <HeaderPanel
        title={t('review.summary.title')}
        subtitle={t('review.summary.total', {count: results.length})}
        onBack={goBack}
      />
      <Page>
        <Panel>
          {OUTCOMES.map(([name, icon, tone]) => {
            const {length} = results.filter(({outcome}) => outcome === name);
            return (
              length > 0 && (
                <Row key={name} accessible gap="m" testID="outcome">
                  <IconCircle icon={icon} tone={tone} />
                  <Text variant="strong">
                    {t(`review.summary.${name}`, {total: formatNumber(length)})}
                  </Text>
                </Row>
              )
            );
          })}
        </Panel>
        {results.map(
          ({outcome, decision}) =>
            outcome === 'failed' &&
            decision && (
              <FailedDecision key={decision.itemId} decision={decision} />
            ),
        )}
        <FailedQuestions />
      </Page>
    </Screen>
  );
}
