import {appNavigation, erpClock, type AppThunk} from '@companion/core';
import {selectOpenIds, selectPendingRows} from './selectors';

export const openItem = (id: string) =>
  appNavigation.navigate('ApprovalDetail', {id});

/** The open item that follows one in the list, wrapping round to the top. */
export const nextAfter =
  (id: string | undefined): AppThunk<string | undefined> =>
  (_, getState) => {
    const ids = selectPendingRows(getState(), erpClock.now()).map(
      row => row.id,
    );
    const from = Math.max(0, ids.indexOf(id ?? ''));
    const open = selectOpenIds(getState());
    return [...ids.slice(from), ...ids].find(other => open.has(other));
  };

export const openFirstUndecided = (): AppThunk => dispatch => {
  const id = dispatch(nextAfter(undefined));
  if (id) {
    openItem(id);
  }
};
