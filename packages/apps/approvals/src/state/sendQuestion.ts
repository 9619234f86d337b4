import {routes, type ApprovalItem} from '@companion/contract';
import {
  describeFailure,
  failureOf,
  isFinalRefusal,
  markStale,
  type AppThunk,
  type Failure,
} from '@companion/core';
import {clampItem} from '../api/clampItem';
import {approvalDetail} from '../api/resources';
import {saveComment} from './comments';
import {selectItem} from './latestItems';
import {removeQuestion, storeQuestion, updateQuestion} from './questions';
import {showsQuestion, type Question} from './questionsSlice';

const recordPosted =
  (question: Question, item: ApprovalItem): AppThunk<Promise<unknown>> =>
  (dispatch, getState) => {
    // A repeat may get its first reply again, from before a decision or an answer.
    const latest = selectItem(getState(), question.itemId);
    const isNews =
      !latest ||
      (latest.status === 'pending' && !showsQuestion(latest, question));
    if (isNews) {
      dispatch(approvalDetail.put(item.id, clampItem(item)));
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

/** The item, if its messages have the question. Rejects if it could not be read. */
const fetchIfPosted =
  (question: Question): AppThunk<Promise<ApprovalItem | undefined>> =>
  async (_dispatch, _getState, {client}) => {
    try {
      const params = {id: question.itemId};
      const item = await client.call(routes.getApproval, {params});
      return showsQuestion(item, question) ? item : undefined;
    } catch (error) {
      if (isFinalRefusal(failureOf(error))) {
        return undefined;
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
      await dispatch(recordPosted(question, item));
      return undefined;
    } catch (error) {
      const failure = failureOf(error);
      const isFinal = isFinalRefusal(failure);
      const isUnclear = ['malformed', 'replyTooLarge', 'httpError'].includes(
        failure.kind,
      );
      // A repeat can be refused although the attempt before it arrived.
      const mayHaveArrived = isUnclear || (isFinal && isRepeat);
      const item = mayHaveArrived && (await dispatch(fetchIfPosted(question)));
      if (item) {
        await dispatch(recordPosted(question, item));
      } else if (isFinal) {
        await dispatch(recordRefusal(question, failure));
      } else {
        return failure;
      }
      return undefined;
    }
  };
