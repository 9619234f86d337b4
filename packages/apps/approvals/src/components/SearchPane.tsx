import {searchFor, type ApprovalItem} from '@companion/contract';
import {
  describeFailure,
  formatNumber,
  ResourceList,
  rowsOf,
  uniqueById,
  useAppDispatch,
  useResource,
  type AppThunk,
} from '@companion/core';
import {Notice, EmptyState, Text, useAnnouncement} from '@companion/ui';
import {memo, useMemo} from 'react';
import {approvalDetail, searchResults} from '../api/resources';
import {t} from '../i18n';
import {selectItem, selectSeenElsewhere} from '../state/latestItems';
import {selectDecision} from '../state/outboxSlice';
import {selectIsPendingWhole, selectPendingItems} from '../state/selectors';
import {ApprovalCard, idOf} from './ApprovalCard';

const renderMatch = ({item}: {item: ApprovalItem}) => (
  <ApprovalCard row={item} showStatus />
);

/** Matches among what is in memory, and if asked among everything in storage too. */
const searchCache =
  (query: string, inStorage: boolean): AppThunk<ApprovalItem[]> =>
  (dispatch, getState) => {
    const state = getState();
    const pending = selectPendingItems(state);
    const items = [
      ...pending,
      ...[...selectSeenElsewhere(state).keys()].flatMap(
        id => selectItem(state, id) ?? [],
      ),
    ];
    if (inStorage) {
      items.push(
        ...dispatch(approvalDetail.cachedArgs()).flatMap(
          id => dispatch(approvalDetail.peekValue(id)) ?? [],
        ),
      );
    }
    // An old cache entry still reads as pending after its item was settled on the desktop.
    const listed = new Set(pending.map(idOf));
    const hasLeft = (id: string) =>
      selectIsPendingWhole(state) &&
      !listed.has(id) &&
      !selectDecision(state, id);
    return uniqueById(items)
      .filter(({id, status}) => status !== 'pending' || !hasLeft(id))
      .filter(searchFor(query))
      .sort(
        (one, other) => Date.parse(other.routedAt) - Date.parse(one.routedAt),
      );
  };

/** The phone's own matches show at once, and the ERP's replace them. */
export const SearchPane = memo(({query}: {query: string}) => {
  const dispatch = useAppDispatch();
  const view = useResource(searchResults, query);
  const {pages, value, failure, refresh} = view;
  const isCacheOnly = !pages && failure !== undefined;
  const rows = useMemo(
    () => (pages ? rowsOf(pages) : dispatch(searchCache(query, isCacheOnly))),
    [dispatch, pages, query, isCacheOnly],
  );
  const summary =
    value &&
    t('search.count', {
      count: value.total,
      total: formatNumber(value.total),
    });
  useAnnouncement(summary);

  return (
    <ResourceList
      view={view}
      rows={rows}
      rowsAreComplete={isCacheOnly}
      keyExtractor={idOf}
      renderItem={renderMatch}
      empty={
        <EmptyState
          icon="search"
          tone="neutral"
          title={t('search.none', {query})}
          message={t('search.noneHint')}
        />
      }
      notices={
        isCacheOnly ? (
          <Notice
            announced
            tone="neutral"
            icon="offline"
            message={
              failure.kind === 'offline'
                ? t('search.offline')
                : t('search.failed', {reason: describeFailure(failure)})
            }
            action={{label: t('retry'), onPress: refresh}}
          />
        ) : (
          rows.length > 0 && (
            <Text variant="label" tone="muted">
              {summary ?? t('search.searching')}
            </Text>
          )
        )
      }
    />
  );
});
