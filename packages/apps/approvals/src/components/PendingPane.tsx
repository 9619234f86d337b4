import {ResourceList, useAppSelector, useNow} from '@companion/core';
import {EmptyState, useLargeText, useShortWindow} from '@companion/ui';
import {memo} from 'react';
import {usePendingView} from '../hooks/usePendingView';
import {t} from '../i18n';
import {t as tList} from '../list/i18n';
import {PendingToolbar} from '../list/PendingToolbar';
import {
  selectDocType,
  selectPendingTabRows,
  selectSort,
} from '../list/shownRows';
import {selectPendingRows} from '../state/selectors';
import {idOf, renderCard} from './ApprovalCard';
import {useOutboxNotices} from './useOutboxNotices';

export const PendingPane = memo(() => {
  const view = usePendingView();
  const now = useNow();
  const rows = useAppSelector(state => selectPendingTabRows(state, now));
  const hasAny = useAppSelector(
    state => selectPendingRows(state, now).length > 0,
  );
  const docType = useAppSelector(selectDocType);
  const sort = useAppSelector(selectSort);
  const notices = useOutboxNotices();
  const isShort = useShortWindow();
  // The toolbar stays in sight, unless it would take most of the screen.
  const scrollsAway = useLargeText() || isShort;

  return (
    <>
      {hasAny && !scrollsAway && <PendingToolbar />}
      <ResourceList
        // A new list starts at its top, and draws one screen of rows first.
        key={scrollsAway ? undefined : `${sort}/${docType}`}
        view={view}
        rows={rows}
        keyExtractor={idOf}
        renderItem={renderCard}
        empty={
          hasAny && docType !== undefined ? (
            <EmptyState
              icon="inbox"
              tone="neutral"
              title={tList('types.none', {type: docType})}
              message={tList('types.noneHint')}
            />
          ) : (
            <EmptyState
              icon="approve"
              tone="success"
              title={t('empty.pending')}
              message={t('empty.pendingHint')}
            />
          )
        }
        notices={
          hasAny && scrollsAway ? (
            <>
              <PendingToolbar inList />
              {notices}
            </>
          ) : (
            notices
          )
        }
      />
    </>
  );
});
