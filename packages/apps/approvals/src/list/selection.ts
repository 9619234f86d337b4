import {
  itemAllows,
  type ApprovalItem,
  type DecisionAction,
} from '@companion/contract';
import {
  erpClock,
  perSession,
  type AppThunk,
  type RootState,
} from '@companion/core';
import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import {selectItem} from '../state/latestItems';
import {selectEarlierVersion} from '../state/openedVersions';
import {selectCanDecide, selectOpenIds} from '../state/selectors';
import {decideBatch} from '../state/undo';
import {selectShownOpenIds} from './shownRows';

/** Each item as it was on screen when it was selected. Null outside selection mode. */
type Selection = ReadonlyMap<string, ApprovalItem> | null;

declare module '@companion/core' {
  interface RootState {
    selection: Selection;
  }
}

const selectionChanged = createAction<Selection>('selection/changed');

// A plain reducer, because Immer would walk every selected item on each tap.
export const selectionSlice = {
  reducerPath: 'selection',
  reducer: (state: Selection = null, action: UnknownAction) =>
    selectionChanged.match(action) ? action.payload : state,
};

export const selectIsSelecting = (state: RootState) => state.selection !== null;
export const selectSelectedCount = (state: RootState) =>
  state.selection?.size ?? 0;

export const emptySelection = () => selectionChanged(new Map());

/** Typed for this selection. Outside the store, so that a keystroke wakes no row. */
export const batchComments = perSession(
  () => new Map<DecisionAction, string>(),
);

export const endSelection = (): AppThunk => dispatch => {
  dispatch(batchComments).clear();
  dispatch(selectionChanged(null));
};

export const toggleSelected =
  (item: ApprovalItem): AppThunk =>
  (dispatch, getState) => {
    const selection = new Map(getState().selection);
    if (!selection.delete(item.id)) {
      selection.set(item.id, item);
    }
    dispatch(selectionChanged(selection));
  };

/** An item that is selected already keeps the version that it was selected on. */
export const addShownToSelection = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const selection = new Map(state.selection);
  for (const id of selectShownOpenIds(state, erpClock.now())) {
    const item = selection.get(id) ?? selectItem(state, id);
    if (item) {
      selection.set(id, item);
    }
  }
  dispatch(selectionChanged(selection));
};

/** Undo brings the selection and its comment back, unless another has been started. */
export const decideSelected =
  (
    items: ApprovalItem[],
    action: DecisionAction,
    comment: string,
  ): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const {selection} = getState();
    return dispatch(
      decideBatch(items, action, comment, {
        onStored: () => dispatch(endSelection()),
        onUndone() {
          if (selectSelectedCount(getState()) === 0) {
            dispatch(batchComments).set(action, comment);
            dispatch(selectionChanged(selection));
          }
        },
      }),
    );
  };

export type LeftOutReason =
  'closed' | 'changedSinceSelected' | 'changedSinceOpened' | 'notAllowed';

/** Why a selected item cannot be decided with the others, if it cannot. */
export function selectLeftOutReason(
  state: RootState,
  selected: ApprovalItem,
  action: DecisionAction,
): LeftOutReason | undefined {
  const latest = selectItem(state, selected.id);
  if (!latest || !selectOpenIds(state).has(selected.id)) {
    return 'closed';
  }
  if (latest.version !== selected.version) {
    return 'changedSinceSelected';
  }
  if (selectEarlierVersion(state, selected)) {
    return 'changedSinceOpened';
  }
  if (!itemAllows(latest, action)) {
    return 'notAllowed';
  }
  return selectCanDecide(state, selected, action) ? undefined : 'closed';
}
