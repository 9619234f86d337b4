import {ResourceList, rowsOf, STATUS_LOOK, useResource} from '@companion/core';
import {Placard} from '@companion/ui';
import {memo, useMemo} from 'react';
import {historyList, type HistoryTab} from '../api/resources';
import {t} from '../i18n';
import {idOf, renderCard} from './ApprovalCard';

export const HistoryPane = memo(function HistoryList({
  tab,
  isShown,
}: {
  tab: HistoryTab;
  isShown: boolean;
}) {
  const view = useResource(historyList, tab, {active: isShown});
  const rows = useMemo(() => rowsOf(view.pages), [view.pages]);
  return (
    <ResourceList
      view={view}
      rows={rows}
      keyExtractor={idOf}
      renderItem={renderCard}
      empty={
        <Placard
          icon={STATUS_LOOK[tab].icon}
          tone="neutral"
          title={t(`empty.${tab}`)}
          message={t('empty.historyHint')}
        />
      }
    />
  );
});
