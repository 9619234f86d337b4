import type {ApprovalTab} from '@companion/contract';
import {HeaderPanel, Panes, Screen} from '@companion/ui';
import {useState} from 'react';
import {ApprovalFilters} from '../components/ApprovalFilters';
import {HistoryPane} from '../components/HistoryPane';
import {PendingPane} from '../components/PendingPane';
import {SearchPane} from '../components/SearchPane';
import {t} from '../i18n';

export function ApprovalsScreen() {
  const [tab, setTab] = useState<ApprovalTab>('pending');
  const [query, setQuery] = useState<string>();
  return (
    <Screen>
      <HeaderPanel title={t('title')}>
        <ApprovalFilters
          tab={query ? undefined : tab}
          onTab={setTab}
          onSearch={setQuery}
        />
      </HeaderPanel>
      <Panes current={query ? 'search' : tab}>
        {(pane, isShown) => {
          switch (pane) {
            case 'pending':
              return <PendingPane />;
            case 'search':
              return query && <SearchPane key={query} query={query} />;
            default:
              return <HistoryPane tab={pane} isShown={isShown} />;
          }
        }}
      </Panes>
    </Screen>
  );
}
