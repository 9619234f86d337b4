import type {ItemAction} from '@companion/contract';
import {
  keysUnder,
  readStored,
  tryToStore,
  type AppThunk,
} from '@companion/core';
import * as z from 'zod';
import {selectDecision} from './outboxSlice';

const PREFIX = 'comment/';

const commentsSchema = z.object({
  approve: z.string().optional(),
  reject: z.string().optional(),
  ask: z.string().optional(),
});
// Format 1 was one text for both actions.
const storedSchema = z.union([commentsSchema, z.string()]);

const loadComments =
  (id: string): AppThunk<z.infer<typeof commentsSchema>> =>
  (_, getState, {stores}) => {
    const stored = readStored(stores.notes, PREFIX + id, storedSchema) ?? {};
    // Without a decision to say whose it is, it must not end up on an approval.
    return typeof stored === 'string'
      ? {[selectDecision(getState(), id)?.action ?? 'reject']: stored}
      : stored;
  };

/** What was typed in an item's sheet for one action, and not yet confirmed. */
export const loadComment =
  (id: string, action: ItemAction): AppThunk<string> =>
  dispatch =>
    dispatch(loadComments(id))[action] ?? '';

export const saveComment =
  (id: string, action: ItemAction, comment: string): AppThunk =>
  (dispatch, _, {stores}) => {
    const comments = {...dispatch(loadComments(id)), [action]: comment};
    const hasText = Object.values(comments).some(Boolean);
    tryToStore(stores.notes, PREFIX + id, hasText ? comments : undefined);
  };

export const removeComments =
  (isUnwanted: (id: string) => boolean): AppThunk =>
  (_dispatch, _getState, {stores}) => {
    keysUnder(stores.notes, PREFIX)
      .filter(isUnwanted)
      .forEach(id => tryToStore(stores.notes, PREFIX + id, undefined));
  };
