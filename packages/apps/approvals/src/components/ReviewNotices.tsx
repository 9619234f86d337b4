import {Notice} from '@companion/ui';
import type {Review} from '../hooks/useReview';
import {t} from '../i18n';
import {isQueued, isShownAsFailed} from '../state/decision';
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
  review: {item, decision, hasChanged, isOvertaken, openLatest},
}: {
  review: Review;
}) {
  return (
    <>
      {hasChanged && <ChangedNotice onOpen={openLatest} />}
      {decision && isQueued(decision) && <QueuedNotice decision={decision} />}
      {decision && isShownAsFailed(decision) ? (
        <RefusalNotice decision={decision} />
      ) : item?.status === 'withdrawn' ? (
        <Notice
          announced={isOvertaken}
          tone="withdrawn"
          icon="withdraw"
          message={t('detail.withdrawn')}
        />
      ) : (
        isOvertaken &&
        !isQueued(decision) && (
          <Notice announced tone="waiting" message={t('detail.overtaken')} />
        )
      )}
    </>
  );
}
