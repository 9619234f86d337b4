import type {ApprovalTab} from '@companion/contract';
import {useAppDispatch, useAppSelector} from '@companion/core';
import {Panes, Screen} from '@companion/ui';
import {useEffect, useState} from 'react';
import {ApprovalFilters, type Search} from '../components/ApprovalFilters';
import {HistoryPane} from '../components/HistoryPane';
import {PendingPane} from '../components/PendingPane';
import {SearchPane} from '../components/SearchPane';
import {ListHeader} from '../list/ListHeader';
import {endSelection, selectIsSelecting} from '../list/selection';
import {SelectionFooter} from '../list/SelectionFooter';

export function ApprovalsScreen() {
  const dispatch = useAppDispatch();
  const [tab, setTab] = useState<ApprovalTab>('pending');
  const [search, setSearch] = useState<Search>();
  const isSelecting = useAppSelector(selectIsSelecting);
  const shown = search ? 'search' : tab;
  const isHistory = shown === 'approved' || shown === 'rejected';
  useEffect(() => {
    if (isSelecting && isHistory) {
      dispatch(endSelection());
    }
  }, [dispatch, isSelecting, isHistory]);

  return (
    <Screen footer={isSelecting && <SelectionFooter />}>
      <ListHeader isHistory={isHistory}>
        <ApprovalFilters
          tab={tab}
          search={search}
          onTab={setTab}
          onSearch={setSearch}
        />
      </ListHeader>
      <Panes current={shown}>
        {(pane, isShown) => {
          switch (pane) {
            case 'pending':
              return <PendingPane />;
            case 'search':
              return (
                search && (
                  <SearchPane
                    key={`${search.tab}/${search.query}`}
                    {...search}
                  />
                )
              );
            default:
              return <HistoryPane tab={pane} isShown={isShown} />;
          }
        }}
      </Panes>
    </Screen>
  );
}
