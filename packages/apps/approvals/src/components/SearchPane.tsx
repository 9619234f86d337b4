import {
  basicSearchTexts,
  matchesSearch,
  searchFor,
  type ApprovalItem,
} from '@companion/contract';
import {
  describeFailure,
  formatNumber,
  ResourceList,
  rowsOf,
  STATUS_DISPLAY,
  uniqueById,
  useAppDispatch,
  useFeature,
  useResource,
  type AppThunk,
} from '@companion/core';
import {Notice, EmptyState, Text, useAnnouncement} from '@companion/ui';
import {memo, useEffect, useMemo} from 'react';
import {approvalDetail, searchResults} from '../api/resources';
import {t} from '../list/i18n';
import {listSlice} from '../list/listSlice';
import {selectItem, selectSeenElsewhere} from '../state/latestItems';
import {selectDecision} from '../state/outboxSlice';
import {selectIsPendingWhole, selectPendingItems} from '../state/selectors';
import {ApprovalCard, idOf} from './ApprovalCard';
import type {Search} from './ApprovalFilters';

const {matchesShown} = listSlice.actions;

const renderMatch = ({item}: {item: ApprovalItem}) => (
  <ApprovalCard row={item} showStatus />
);

/** Matches among what is in memory, and if asked among everything in storage too. */
const searchCache =
  (
    isMatch: (item: ApprovalItem) => boolean,
    inStorage: boolean,
  ): AppThunk<ApprovalItem[]> =>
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
      .filter(isMatch)
      .sort(
        (one, other) => Date.parse(other.routedAt) - Date.parse(one.routedAt),
      );
  };

function matcherFor({query, tab}: Search, isWide: boolean) {
  const hasWords = matchesSearch(query);
  const isMatch = isWide
    ? searchFor(query)
    : (item: ApprovalItem) => hasWords(basicSearchTexts(item));
  return (item: ApprovalItem) => (!tab || item.status === tab) && isMatch(item);
}

/** The phone's own matches show at once, and the ERP's replace them. */
export const SearchPane = memo(({query, tab: asked}: Search) => {
  const dispatch = useAppDispatch();
  const isWide = useFeature('wideSearch');
  const tab = isWide ? asked : undefined;
  const view = useResource(searchResults, {q: query, status: tab});
  const {pages, value, failure, refresh} = view;
  const isCacheOnly = !pages && failure !== undefined;
  const rows = useMemo(
    () =>
      pages
        ? rowsOf(pages)
        : dispatch(
            // While the ERP is being asked, show nothing that its reply would take away.
            searchCache(
              matcherFor({query, tab}, isWide || isCacheOnly),
              isCacheOnly,
            ),
          ),
    [dispatch, pages, query, tab, isWide, isCacheOnly],
  );
  useEffect(() => {
    dispatch(matchesShown(rows.map(idOf)));
    return () => {
      dispatch(matchesShown(undefined));
    };
  }, [dispatch, rows]);
  const names = {query, tab: tab ? STATUS_DISPLAY[tab].label : ''};
  const summary =
    value &&
    t(tab ? 'search.countIn' : 'search.count', {
      ...names,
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
          title={t(tab ? 'search.noneIn' : 'search.none', names)}
          message={t(`search.noneHint.${isWide ? 'wide' : 'basic'}`)}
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
            action={{label: t('search.retry'), onPress: refresh}}
          />
        ) : (
          rows.length > 0 && (
            <Text variant="label" tone="muted">
              {summary ??
                t(tab ? 'search.searchingIn' : 'search.searching', names)}
            </Text>
          )
        )
      }
    />
  );
});
