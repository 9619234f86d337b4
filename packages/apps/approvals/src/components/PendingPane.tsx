import {
  describeFailure,
  ResourceList,
  useAppDispatch,
  useAppSelector,
  useNow,
  useOnline,
  useResource,
} from '@companion/core';
import {Notice, Placard} from '@companion/ui';
import {memo} from 'react';
import {pendingList} from '../api/resources';
import {t} from '../i18n';
import {selectPendingRows, selectQueuedCount} from '../state/selectors';
import {sender} from '../state/sender';
import {idOf, renderCard} from './ApprovalCard';

export const PendingPane = memo(function PendingList() {
  const dispatch = useAppDispatch();
  const view = useResource(pendingList, undefined);
  const now = useNow();
  const isOnline = useOnline();
  const rows = useAppSelector(state => selectPendingRows(state, now));
  const unreadable = useAppSelector(state => state.outbox.unreadable);
  const holdup = useAppSelector(state =>
    isOnline && selectQueuedCount(state) > 0 ? state.outbox.holdup : undefined,
  );

  return (
    <ResourceList
      view={view}
      rows={rows}
      keyExtractor={idOf}
      renderItem={renderCard}
      empty={
        <Placard
          icon="approve"
          tone="success"
          title={t('empty.pending')}
          message={t('empty.pendingHint')}
        />
      }
      notices={
        (holdup || unreadable > 0) && (
          <>
            {holdup && (
              <Notice
                icon="send"
                message={t('queued.holdup', {reason: describeFailure(holdup)})}
                action={{
                  label: t('queued.sendNow'),
                  onPress: () => dispatch(sender).flush(),
                }}
              />
            )}
            {unreadable > 0 && (
              <Notice
                tone="danger"
                message={t('queued.unreadable', {count: unreadable})}
              />
            )}
          </>
        )
      }
    />
  );
});
