import {useAppDispatch} from '@companion/core';
import {Notice} from '@companion/ui';
import type {Review} from '../hooks/useReview';
import {t} from '../i18n';
import {acceptVersions} from '../state/openedVersions';
import {isAwaiting, isRefused} from '../state/progress';
import {ClosedNotice} from './ClosedNotice';
import {GiveUpNotice} from './GiveUpNotice';
import {PreviousAttemptNotice} from './PreviousAttemptNotice';
import {QuestionNotice} from './QuestionNotices';
import {QueuedNotice} from './QueuedNotice';
import {RefusalNotice} from './RefusalNotice';
import {VersionChanges} from './VersionChanges';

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

/** How the version on show differs from the one that the user opened before. */
export function EarlierVersionNotice({
  review: {item, earlierVersion, hasChanged},
  canDismiss,
}: {
  review: Review;
  canDismiss?: boolean;
}) {
  const dispatch = useAppDispatch();
  if (!item || !earlierVersion || hasChanged) {
    return null;
  }
  const dismiss = {
    label: t('changed.accept'),
    onPress: () => dispatch(acceptVersions([item])),
  };
  return (
    <Notice
      announced
      tone="waiting"
      message={t('changed.sinceOpened')}
      action={canDismiss ? dismiss : undefined}>
      <VersionChanges before={earlierVersion} after={item} tone="waiting" />
    </Notice>
  );
}

/** Whatever stands between the user and deciding an item. */
export function ReviewNotices({review}: {review: Review}) {
  const {item, latest, decision, progress, hasChanged, isClosedElsewhere} =
    review;
  const refused = isRefused(progress) ? decision : undefined;
  const isSaidAlready =
    isClosedElsewhere || refused?.refusal?.cause === 'withdrawn';
  return (
    <>
      {hasChanged && <ChangedNotice onOpen={review.openLatest} />}
      {decision && latest && isAwaiting(progress) && (
        <>
          <QueuedNotice decision={decision} latest={latest} />
          <GiveUpNotice decision={decision} />
        </>
      )}
      {refused && <RefusalNotice decision={refused} />}
      <EarlierVersionNotice review={review} canDismiss />
      {item?.status === 'withdrawn' && !isSaidAlready && (
        <ClosedNotice item={item} />
      )}
      {latest && <QuestionNotice item={latest} />}
      {item?.previousAttempt && (
        <PreviousAttemptNotice attempt={item.previousAttempt} />
      )}
    </>
  );
}
