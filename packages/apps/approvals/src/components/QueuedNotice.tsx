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
import {cancelDecision} from '../state/outbox';

/** A decision that is on the phone and not yet with the ERP. */
export function QueuedNotice({
  decision: {itemId, action, comment, attempted},
}: {
  decision: Decision;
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
    <Notice
      icon="send"
      message={t(`queued.${action}`)}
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
  );
}
