import {configureStore, createAction, createReducer} from '@reduxjs/toolkit';
import {useSyncExternalStore} from 'react';

/** A value that one component measures and others, anywhere in the tree, lay themselves out by. */
export function createLayoutStore<Value extends number | undefined>(
  initial: Value,
) {
  const measured = createAction<{value: Value}>('measured');
  const {dispatch, getState, subscribe} = configureStore({
    reducer: createReducer({value: initial}, builder =>
      builder.addCase(measured, (_, {payload}) => payload),
    ),
    devTools: false,
  });
  return {
    set(value: Value) {
      dispatch(measured({value}));
    },
    useValue: () => useSyncExternalStore(subscribe, () => getState().value),
  };
}
