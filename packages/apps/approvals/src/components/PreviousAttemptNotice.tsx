import type {ApprovalItem} from '@companion/contract';
import {formatTime, useNow} from '@companion/core';
import {Notice, Text} from '@companion/ui';
import {t} from '../i18n';

/** For a request that was rejected, fixed and sent again. */
export function PreviousAttemptNotice({
  attempt: {docNumber, rejectedBy, rejectedAt, comment},
}: {
  attempt: NonNullable<ApprovalItem['previousAttempt']>;
}) {
  const now = useNow();
  const details = [
    docNumber,
    rejectedBy && t('previous.by', {name: rejectedBy}),
    rejectedAt && formatTime(rejectedAt, now),
  ].filter(Boolean);
  return (
    <Notice tone="waiting" icon="withdraw" message={t('previous.message')}>
      {details.length > 0 && (
        <Text variant="small" tone="waiting">
          {details.join(' · ')}
        </Text>
      )}
      {comment ? (
        <Text selectable variant="small" tone="waiting">
          {t('previous.reason', {comment})}
        </Text>
      ) : null}
    </Notice>
  );
}
