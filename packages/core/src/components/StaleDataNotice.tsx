import {Notice, Text} from '@companion/ui';
import {t} from '../i18n';
import {describeFailure} from '../network/describeFailure';
import type {Failure} from '../network/failure';
import {useIsConnected} from '../network/useIsConnected';
import {formatTime} from '../time/format';
import {useNow} from '../time/useNow';

interface StaleDataNoticeProps {
  fetchedAt: number;
  failure?: Failure;
  onRetry?(): void;
}

/** Says how old cached data is, but only when it cannot be refreshed. */
export function StaleDataNotice({
  fetchedAt,
  failure,
  onRetry,
}: StaleDataNoticeProps) {
  const isOnline = useIsConnected();
  const now = useNow();
  if (isOnline && !failure) {
    return null;
  }
  const isOffline = !isOnline || failure?.kind === 'offline';
  return (
    <Notice
      tone={isOffline ? 'neutral' : 'waiting'}
      icon={isOffline ? 'offline' : 'alert'}
      message={t(isOffline ? 'stale.offline' : 'stale.failed', {
        time: formatTime(fetchedAt, now),
      })}
      action={
        isOnline && onRetry ? {label: t('retry'), onPress: onRetry} : undefined
      }>
      {failure && !isOffline && (
        <Text variant="small" tone="waiting">
          {describeFailure(failure)}
        </Text>
      )}
    </Notice>
  );
}
