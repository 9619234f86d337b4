import type {ApprovalItem} from '@companion/contract';
import {
  ResourceList,
  rowsOf,
  STATUS_DISPLAY,
  useResource,
  type ResourceView,
} from '@companion/core';
import {EmptyState} from '@companion/ui';
import {memo, useMemo} from 'react';
import {historyList, type HistoryTab} from '../api/resources';
import {t} from '../i18n';
import {idOf, renderCard} from './ApprovalCard';

const HistoryList = memo(
  ({
    tab,
    view,
  }: {
    tab: HistoryTab;
    view: ResourceView<{items: ApprovalItem[]}>;
  }) => {
    const rows = useMemo(() => rowsOf(view.pages), [view.pages]);
    return (
      <ResourceList
        view={view}
        rows={rows}
        keyExtractor={idOf}
        renderItem={renderCard}
        empty={
          <EmptyState
            icon={STATUS_DISPLAY[tab].icon}
            tone="neutral"
            title={t(`empty.${tab}`)}
            message={t('empty.historyHint')}
          />
        }
      />
    );
  },
);

/** Being shown or hidden draws no row again. */
export function HistoryPane({
  tab,
  isShown,
}: {
  tab: HistoryTab;
  isShown: boolean;
}) {
  return (
    <HistoryList
      tab={tab}
      view={useResource(historyList, tab, {active: isShown})}
    />
  );
}
