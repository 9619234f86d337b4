import {itemAllows, routes, type ApprovalItem} from '@companion/contract';
import {
  describeFailure,
  failureOf,
  markStale,
  retryIfDiskFull,
  selectHasFeature,
  type AppThunk,
  type Failure,
  type RootState,
} from '@companion/core';
import {v4 as randomUuid} from 'uuid';
import {clampItem} from '../api/clampItem';
import {approvalDetail} from '../api/resources';
import {saveComment} from './comments';
import {selectHasLeftPending, selectItem} from './latestItems';
import {isAwaiting, selectProgress} from './progress';
import {
  isRefusedQuestion,
  questionsSlice,
  selectQuestion,
  showsQuestion,
  storedQuestions,
  type Question,
} from './questionsSlice';

const {loaded, stored, removed} = questionsSlice.actions;

export const loadQuestions = (): AppThunk => dispatch => {
  dispatch(loaded(dispatch(storedQuestions.restore())));
};

// Storage first, as for decisions. Both throw if the disk is full.

const storeQuestion =
  (question: Question): AppThunk =>
  (dispatch, _, services) => {
    storedQuestions.save(services, question.itemId, question);
    dispatch(stored(question));
  };

const removeQuestion =
  ({itemId}: Question): AppThunk =>
  (dispatch, _, services) => {
    storedQuestions.remove(services, itemId);
    dispatch(removed(itemId));
  };

/** Changes a question, unless it has been taken back or replaced. Resolves to whether it was still there. */
const updateQuestion =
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

const recordPosted =
  (question: Question, item?: ApprovalItem): AppThunk<Promise<unknown>> =>
  (dispatch, getState) => {
    // A repeat may get its first reply again, from before a decision or an answer.
    const latest = selectItem(getState(), question.itemId);
    const isNews =
      !latest ||
      (latest.status === 'pending' && !showsQuestion(latest, question));
    if (item && isNews) {
      dispatch(approvalDetail.put(item.id, item));
    }
    dispatch(markStale('pendingApprovals'));
    return dispatch(
      updateQuestion(question, () => dispatch(removeQuestion(question))),
    );
  };

const recordRefusal =
  (question: Question, failure: Failure): AppThunk<Promise<unknown>> =>
  dispatch => {
    dispatch(markStale('pendingApprovals'));
    return dispatch(
      updateQuestion(question, current => {
        const refusal = describeFailure(failure);
        dispatch(storeQuestion({...current, refusal}));
        dispatch(saveComment(question.itemId, 'ask', question.text));
      }),
    );
  };

/** Looks for it among the item's messages. Rejects if the item could not be read. */
const wasPosted =
  (question: Question): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, {client}) => {
    try {
      const params = {id: question.itemId};
      const item = await client.call(routes.getApproval, {params});
      return showsQuestion(item, question);
    } catch (error) {
      if (['refused', 'notOffered'].includes(failureOf(error).kind)) {
        return false;
      }
      throw error;
    }
  };

/** One attempt, always with the same body. Resolves to the failure if it has to be tried again. */
export const sendQuestion =
  (question: Question): AppThunk<Promise<Failure | undefined>> =>
  async (dispatch, _, {client}) => {
    const {itemId: id, clientId, text, attempted: isRepeat} = question;
    const isStillWanted = await dispatch(
      updateQuestion(
        question,
        () =>
          isRepeat || dispatch(storeQuestion({...question, attempted: true})),
      ),
    );
    if (!isStillWanted) {
      return undefined;
    }
    try {
      const item = await client.call(routes.askQuestion, {
        params: {id},
        body: {clientId, text},
      });
      await dispatch(recordPosted(question, clampItem(item)));
      return undefined;
    } catch (error) {
      const failure = failureOf(error);
      const isFinal = ['refused', 'notOffered'].includes(failure.kind);
      const isUnclear = ['malformed', 'replyTooLarge', 'httpError'].includes(
        failure.kind,
      );
      // A repeat can be refused although the attempt before it arrived.
      const mayHaveArrived = isUnclear || (isFinal && isRepeat);
      if (mayHaveArrived && (await dispatch(wasPosted(question)))) {
        await dispatch(recordPosted(question));
      } else if (isFinal) {
        await dispatch(recordRefusal(question, failure));
      } else {
        return failure;
      }
      return undefined;
    }
  };
