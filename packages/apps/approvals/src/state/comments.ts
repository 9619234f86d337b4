import {
  keysUnder,
  readStored,
  tryToStore,
  type AppThunk,
} from '@companion/core';
import * as z from 'zod';

const PREFIX = 'comment/';

/** What was typed in an item's Decision Sheet and not yet confirmed. */
export const loadComment =
  (id: string): AppThunk<string> =>
  (_dispatch, _getState, {stores}) =>
    readStored(stores.notes, PREFIX + id, z.string()) ?? '';

export const saveComment =
  (id: string, comment: string): AppThunk =>
  (_dispatch, _getState, {stores}) => {
    tryToStore(stores.notes, PREFIX + id, comment || undefined);
  };

export const removeCommentsExcept =
  (ids: string[]): AppThunk =>
  (dispatch, _, {stores}) => {
    keysUnder(stores.notes, PREFIX)
      .filter(id => !ids.includes(id))
      .forEach(id => dispatch(saveComment(id, '')));
  };
