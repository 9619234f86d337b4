import type {ApprovalItem} from '@companion/contract';
import {
  describeFailure,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
  useIsConnected,
} from '@companion/core';
import {Notice, Text} from '@companion/ui';
import {t} from '../i18n';
import type {Decision} from '../state/decision';
import {summaryOf} from '../state/openedVersions';
import {cancelDecision} from '../state/outbox';
import {VersionChanges} from './VersionChanges';

/** A decision that the ERP has not confirmed yet. */
export function QueuedNotice({
  decision: {itemId, action, comment, attempted, syncState, item},
  latest,
}: {
  decision: Decision;
  latest: ApprovalItem;
}) {
  const dispatch = useAppDispatch();
  const {failure, run} = useAsyncAction();
  const isOnline = useIsConnected();
  const sendError = useAppSelector(state => state.outbox.sendError);
  const problem = failure ?? (isOnline ? sendError : undefined);
  const details = [
    problem && describeFailure(problem),
    comment && t('yourComment', {comment}),
  ].filter(Boolean);
  return (
    <>
      <Notice
        icon="send"
        message={t(
          syncState === 'sent' ? `unconfirmed.${action}` : `queued.${action}`,
        )}
        action={
          attempted
            ? undefined
            : {
                label: t('queued.cancel'),
                onPress: () => run(() => dispatch(cancelDecision(itemId))),
              }
        }>
        {details.length > 0 &&
          details.map(detail => (
            <Text key={detail} variant="small" tone="primary">
              {detail}
            </Text>
          ))}
      </Notice>
      {latest.version !== item.version && (
        <Notice announced tone="waiting" message={t('changed.sinceDecided')}>
          <VersionChanges
            before={summaryOf(item)}
            after={latest}
            tone="waiting"
          />
        </Notice>
      )}
    </>
  );
}
