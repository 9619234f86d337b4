import {itemAllows, type ApprovalItem} from '@companion/contract';
import {
  retryIfDiskFull,
  selectHasFeature,
  type AppThunk,
  type RootState,
} from '@companion/core';
import {v4 as randomUuid} from 'uuid';
import {saveComment} from './comments';
import {selectHasLeftPending, selectItem} from './latestItems';
import {isAwaiting, selectProgress} from './progress';
import {
  isRefusedQuestion,
  questionsSlice,
  selectQuestion,
  storedQuestions,
  type Question,
} from './questionsSlice';

const {loaded, stored, removed} = questionsSlice.actions;

export const loadQuestions = (): AppThunk => dispatch => {
  dispatch(loaded(dispatch(storedQuestions.restore())));
};

// Storage first, as for decisions. Both throw if the disk is full.

export const storeQuestion =
  (question: Question): AppThunk =>
  (dispatch, _, services) => {
    storedQuestions.save(services, question.itemId, question);
    dispatch(stored(question));
  };

export const removeQuestion =
  ({itemId}: Question): AppThunk =>
  (dispatch, _, services) => {
    storedQuestions.remove(services, itemId);
    dispatch(removed(itemId));
  };

/** Changes a question, unless it has been taken back or replaced. Resolves to whether it was still there. */
export const updateQuestion =
  (
    {itemId, clientId}: Question,
    change: (current: Question) => void,
  ): AppThunk<Promise<boolean>> =>
  async (_, getState, services) => {
    let isThere = false;
    await retryIfDiskFull(services, () => {
      const current = selectQuestion(getState(), itemId);
      if (current?.clientId === clientId && !services.lifetime.aborted) {
        change(current);
        isThere = true;
      }
    });
    return isThere;
  };

export function selectCanAsk(state: RootState, item: ApprovalItem) {
  const earlier = selectQuestion(state, item.id);
  return (
    selectHasFeature(state, 'messages') &&
    itemAllows(selectItem(state, item.id) ?? item, 'ask') &&
    !selectHasLeftPending(state, item) &&
    !isAwaiting(selectProgress(state, item.id)) &&
    (!earlier || isRefusedQuestion(earlier))
  );
}

export const askQuestion =
  (
    item: ApprovalItem,
    text: string,
    onStored: () => void,
  ): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    retryIfDiskFull(services, () => {
      if (selectCanAsk(getState(), item)) {
        dispatch(
          storeQuestion({
            itemId: item.id,
            docNumber: item.docNumber,
            clientId: randomUuid(),
            text: text.trim(),
            attempted: false,
          }),
        );
        dispatch(saveComment(item.id, 'ask', ''));
        onStored();
      }
    });

/** Takes a question back as the user saw it: not one that has left the phone since. Its text returns to the sheet. */
export const discardQuestion =
  (question: Question): AppThunk<Promise<unknown>> =>
  dispatch =>
    dispatch(
      updateQuestion(question, ({attempted}) => {
        if (attempted === question.attempted) {
          dispatch(removeQuestion(question));
          dispatch(saveComment(question.itemId, 'ask', question.text));
        }
      }),
    );
