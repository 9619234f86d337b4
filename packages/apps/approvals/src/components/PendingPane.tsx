import {ResourceList, useAppSelector, useNow} from '@companion/core';
import {EmptyState} from '@companion/ui';
import {memo} from 'react';
import {usePendingView} from '../hooks/usePendingView';
import {t} from '../i18n';
import {selectPendingRows} from '../state/selectors';
import {idOf, renderCard} from './ApprovalCard';
import {useOutboxNotices} from './useOutboxNotices';

export const PendingPane = memo(() => {
  const view = usePendingView();
  const now = useNow();
  const rows = useAppSelector(state => selectPendingRows(state, now));
  const notices = useOutboxNotices();

  return (
    <ResourceList
      view={view}
      rows={rows}
      keyExtractor={idOf}
      renderItem={renderCard}
      empty={
        <EmptyState
          icon="approve"
          tone="success"
          title={t('empty.pending')}
          message={t('empty.pendingHint')}
        />
      }
      notices={notices}
    />
  );
});
