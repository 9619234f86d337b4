import {
  matchesSearch,
  requestSearchTexts,
  type FiledRequest,
  type RequestKind,
} from '@companion/contract';
import {
  ResourceList,
  rowsOf,
  useAppDispatch,
  useAppSelector,
  useIsConnected,
  useResource,
  type AppThunk,
} from '@companion/core';
import {EmptyState, Notice} from '@companion/ui';
import {useMemo} from 'react';
import {
  ALL_REQUESTS,
  cachedRequests,
  passesFilter,
  requestList,
  requestSearch,
} from '../api/requests';
import {t} from '../i18n';
import {KINDS} from '../kinds';
import {payloadOf} from '../state/drafts';
import type {Draft} from '../state/storedDrafts';
import {keyOfRow, newestFirst, renderRow, type ListRow} from './MyRequestCard';
import {DraftPane, type Chip} from './RequestPane';

interface SearchProps {
  query: string;
  chip: Chip;
  kind?: RequestKind;
  drafts: Draft[];
}

const searchDrafts =
  ({query, kind, drafts}: Omit<SearchProps, 'chip'>): AppThunk<Draft[]> =>
  dispatch => {
    const matches = matchesSearch(query);
    return drafts.filter(draft => {
      const payload = dispatch(payloadOf(draft));
      const texts = requestSearchTexts({
        kind: draft.kind,
        payload,
      } as FiledRequest);
      return (
        (!kind || draft.kind === kind) &&
        matches([KINDS[draft.kind].label, ...texts])
      );
    });
  };

const NoMatch = ({isNarrowed}: {isNarrowed: boolean}) => (
  <EmptyState
    icon="search"
    title={t('search.none')}
    message={t(isNarrowed ? 'search.noneNarrowed' : 'search.noneHint')}
  />
);

/** What the phone has shows at once. The ERP's answer, which covers the whole history, replaces it. */
function RequestResults({
  query,
  chip,
  kind,
  drafts,
}: SearchProps & {chip: Exclude<Chip, 'draft'>}) {
  const dispatch = useAppDispatch();
  const isOnline = useIsConnected();
  const status = chip === 'all' ? undefined : chip;
  const view = useResource(requestSearch, {q: query, status, kind});
  const all = useResource(requestList, ALL_REQUESTS, {active: false});
  const listPages = useAppSelector(requestList.selectAllPages);

  const rows = useMemo(() => {
    const matches = matchesSearch(query);
    const requests = view.pages
      ? rowsOf(view.pages)
      : dispatch(cachedRequests()).filter(
          row =>
            passesFilter(row, {status, kind}) &&
            matches(requestSearchTexts(row)),
        );
    return newestFirst([...(status ? [] : drafts), ...requests]);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the cached requests change with the pages
  }, [dispatch, view.pages, listPages, query, status, kind, drafts]);

  const isPhoneOnly =
    !view.pages && (!view.isOffered || !isOnline || Boolean(view.failure));
  const hasOlder = !all.pages || Boolean(all.pages.at(-1)?.nextCursor);
  const action = view.isOffered
    ? {label: t('draft.tryAgain'), onPress: view.refresh}
    : {label: t('search.older'), onPress: all.loadMore};
  return (
    <ResourceList<ListRow>
      aria-label={t('search.results')}
      view={view}
      rows={rows}
      rowsAreComplete={isPhoneOnly}
      renderItem={renderRow}
      keyExtractor={keyOfRow}
      notices={
        isPhoneOnly &&
        (hasOlder || view.isOffered) && (
          <Notice
            tone="neutral"
            icon={isOnline ? 'info' : 'offline'}
            message={t(hasOlder ? 'search.partial' : 'search.phoneOnly')}
            action={isOnline ? action : undefined}
          />
        )
      }
      empty={<NoMatch isNarrowed={Boolean(status ?? kind)} />}
    />
  );
}

export function RequestSearchPane({query, chip, kind, drafts}: SearchProps) {
  const dispatch = useAppDispatch();
  const found = useMemo(
    () => dispatch(searchDrafts({query, kind, drafts})),
    [dispatch, query, kind, drafts],
  );
  return chip === 'draft' ? (
    <DraftPane drafts={found} empty={<NoMatch isNarrowed />} />
  ) : (
    <RequestResults query={query} chip={chip} kind={kind} drafts={found} />
  );
}
