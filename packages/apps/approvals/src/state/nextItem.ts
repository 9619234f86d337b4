import {appNavigation, erpClock, type AppThunk} from '@companion/core';
import {selectShownIds} from '../list/shownRows';
import {selectOpenIds} from './selectors';

export const openItem = (id: string) =>
  appNavigation.navigate('ApprovalDetail', {id});

/** The open item that follows one in the list as it is shown, wrapping round to the top. */
export const nextAfter =
  (id: string | undefined): AppThunk<string | undefined> =>
  (_, getState) => {
    const ids = selectShownIds(getState(), erpClock.now());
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
