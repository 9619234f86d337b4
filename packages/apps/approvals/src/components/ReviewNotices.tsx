import {Notice} from '@companion/ui';
import type {Review} from '../hooks/useReview';
import {t} from '../i18n';
import {isQueued, isShownAsFailed} from '../state/decision';
import {ClosedNotice} from './ClosedNotice';
import {QueuedNotice} from './QueuedNotice';
import {RefusalNotice} from './RefusalNotice';

export function ChangedNotice({onOpen}: {onOpen(): void}) {
  return (
    <Notice
      announced
      tone="waiting"
      message={t('changed.message')}
      action={{label: t('changed.open'), onPress: onOpen}}
    />
  );
}

/** Whatever stands between the user and deciding an item. */
export function ReviewNotices({
  review: {item, decision, hasChanged, isClosedElsewhere, openLatest},
}: {
  review: Review;
}) {
  const failed = decision && isShownAsFailed(decision) ? decision : undefined;
  const isSaidAlready =
    isClosedElsewhere || failed?.refusal?.cause === 'withdrawn';
  return (
    <>
      {hasChanged && <ChangedNotice onOpen={openLatest} />}
      {decision && isQueued(decision) && <QueuedNotice decision={decision} />}
      {failed && <RefusalNotice decision={failed} />}
      {item?.status === 'withdrawn' && !isSaidAlready && (
        <ClosedNotice item={item} />
      )}
    </>
  );
}
