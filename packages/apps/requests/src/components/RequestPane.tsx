import type {FiledRequest, RequestKind, KnownStatus} from '@companion/contract';
import {
  DamagedRecordsNotice,
  ResourceList,
  rowsOf,
  useAppDispatch,
  useAppSelector,
  useFeature,
  useResource,
  type ResourceView,
} from '@companion/core';
import {CardList, Notice, EmptyState, space} from '@companion/ui';
import {memo, useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ALL_REQUESTS, passesFilter, requestList} from '../api/requests';
import {t} from '../i18n';
import {LeaveBalances} from '../kinds/leave/LeaveBalances';
import {selectNewKinds} from '../kinds';
import {storedAnswers} from '../state/answersSlice';
import {storedDrafts, type Draft} from '../state/storedDrafts';
import {keyOfRow, newestFirst, renderRow, type ListRow} from './MyRequestCard';

export type Chip = 'all' | 'draft' | KnownStatus;

interface PaneProps {
  kind?: RequestKind;
  drafts?: Draft[];
}

const ofKind = (drafts: Draft[] = [], kind?: RequestKind) =>
  drafts.filter(draft => !kind || draft.kind === kind);

function EmptyList({chip, kind}: {chip: Chip; kind?: RequestKind}) {
  const [only, another] = useAppSelector(selectNewKinds);
  const startHint = another
    ? t('empty.allHint')
    : only && t(only.name === 'leave' ? 'empty.leaveHint' : 'empty.allHint');
  const hint = chip === 'draft' ? t('empty.draftHint') : startHint;
  return (
    <EmptyState
      icon={chip === 'draft' ? 'edit' : 'send'}
      title={t(`empty.${chip}`)}
      message={kind ? t('empty.ofKind') : hint}
    />
  );
}

function useUnreadableNotice() {
  const count = useAppSelector(storedDrafts.selectUnreadableCount);
  return (
    count > 0 && (
      <Notice tone="waiting" message={t('draft.unreadable', {count})} />
    )
  );
}

export const DraftPane = memo(
  ({kind, drafts, empty}: PaneProps & {empty?: ReactElement}) => {
    const dispatch = useAppDispatch();
    const notice = useUnreadableNotice();
    return (
      <CardList<ListRow>
        aria-label={t('title')}
        data={ofKind(drafts, kind)}
        renderItem={renderRow}
        keyExtractor={keyOfRow}
        onRefresh={() =>
          dispatch(requestList.refetchIfStale(ALL_REQUESTS, {byUser: true}))
        }
        ListHeaderComponent={
          notice ? <View style={styles.inset}>{notice}</View> : undefined
        }
        ListEmptyComponent={empty ?? <EmptyList chip="draft" kind={kind} />}
      />
    );
  },
);

interface FilterProps extends PaneProps {
  status?: KnownStatus;
}

const RequestList = memo(
  ({
    status,
    kind,
    drafts,
    view,
  }: FilterProps & {view: ResourceView<{items: FiledRequest[]}>}) => {
    const unreadableNotice = useUnreadableNotice();
    const hasDamagedAnswer =
      useAppSelector(storedAnswers.selectUnreadableCount) > 0;
    const offersLeave = useFeature('leave');

    // Until a filter has a cache entry of its own, the unfiltered list stands in.
    const unfiltered = useResource(requestList, ALL_REQUESTS, {active: false});
    const fallbackPages = view.pages ? undefined : unfiltered.pages;
    const requests = useMemo(
      () =>
        view.pages
          ? rowsOf(view.pages)
          : rowsOf(fallbackPages).filter(row =>
              passesFilter(row, {status, kind}),
            ),
      [view.pages, fallbackPages, status, kind],
    );

    const rows = useMemo(() => {
      const unsent = ofKind(drafts, kind);
      return unsent.length > 0
        ? newestFirst([...unsent, ...requests])
        : requests;
    }, [drafts, kind, requests]);

    const fallbackPage =
      view.failure && requests.length > 0 && fallbackPages?.at(-1);
    const partialNotice = fallbackPage && fallbackPage.nextCursor && (
      <Notice tone="neutral" message={t('filter.partial')} />
    );
    const notice = partialNotice || (drafts && unreadableNotice);
    const hasBalances = offersLeave && !status && (!kind || kind === 'leave');
    const notices =
      hasBalances || hasDamagedAnswer ? (
        <>
          <DamagedRecordsNotice
            records={storedAnswers}
            message={count => t('answer.unreadable', {count})}
          />
          {hasBalances && <LeaveBalances />}
          {notice}
        </>
      ) : (
        notice
      );
    return (
      <ResourceList<ListRow>
        aria-label={t('title')}
        view={
          fallbackPage
            ? {...view, pages: [{...fallbackPage, nextCursor: undefined}]}
            : view
        }
        rows={rows}
        renderItem={renderRow}
        keyExtractor={keyOfRow}
        notices={notices}
        empty={<EmptyList chip={status ?? 'all'} kind={kind} />}
      />
    );
  },
);

/** The ERP's requests under one filter, with any drafts among them by date. Being shown or hidden draws no row again. */
export function RequestPane({
  isShown,
  ...filter
}: FilterProps & {isShown: boolean}) {
  const {status, kind} = filter;
  const view = useResource(requestList, {status, kind}, {active: isShown});
  return <RequestList {...filter} view={view} />;
}

const styles = StyleSheet.create({
  inset: {paddingHorizontal: space.m, paddingTop: 10},
});
