import {routes, type FiledRequest} from '@companion/contract';
import {
  connectivity,
  describeFailure,
  failureOf,
  isFinalRefusal,
  pause,
  perSession,
  remainingRetryAfter,
  retryDelay,
  retryIfDiskFull,
  type AppThunk,
  type Failure,
} from '@companion/core';
import {v4 as uuid} from 'uuid';
import {
  answersSlice,
  selectAnswer,
  storedAnswers,
  type UnsentAnswer,
} from './answersSlice';
import {applyReply} from './replies';

const {actions} = answersSlice;

interface Attempts {
  isRunning: boolean;
  failures: number;
  lastFailure?: Failure;
}

const attemptsByClientId = perSession(() => new Map<string, Attempts>());

/** Writes what the store holds now. Rejects if the disk is full. */
const persist =
  (requestId: string): AppThunk<Promise<void>> =>
  (_, getState, services) =>
    retryIfDiskFull(services, () => {
      if (!services.lifetime.aborted) {
        const answer = selectAnswer(getState(), requestId);
        storedAnswers.saveAll(services, [[requestId, answer]]);
      }
    });

const update =
  (answer: UnsentAnswer): AppThunk<Promise<void>> =>
  dispatch => {
    dispatch(actions.changed(answer));
    return dispatch(persist(answer.requestId));
  };

export const discardAnswer =
  (requestId: string): AppThunk<Promise<void>> =>
  dispatch => {
    dispatch(actions.removed(requestId));
    return dispatch(persist(requestId));
  };

/** Rejects if the disk is full. The text then stays on screen. */
export const typeAnswer = (requestId: string, text: string) =>
  text ? update({requestId, text}) : discardAnswer(requestId);

/** An answer that the ERP shows has arrived, whatever became of its reply. */
export const settleAnswers =
  (requests: FiledRequest[]): AppThunk =>
  (dispatch, getState) => {
    for (const {requestId, clientId} of getState().answers) {
      const messages = requests.find(({id}) => id === requestId)?.messages;
      if (clientId && messages?.some(one => one.clientId === clientId)) {
        dispatch(discardAnswer(requestId)).catch(() => {});
      }
    }
  };

const handleFailure =
  (sent: UnsentAnswer, failure: Failure, attempts: Attempts): AppThunk =>
  (dispatch, getState, {lifetime}) => {
    const isFinal = isFinalRefusal(failure);
    if (failure.kind === 'refused' && failure.problem.request) {
      dispatch(applyReply(failure.problem.request));
      dispatch(settleAnswers([failure.problem.request]));
    }
    const answer = selectAnswer(getState(), sent.requestId);
    if (!answer || answer.clientId !== sent.clientId || lifetime.aborted) {
      return;
    }
    const sendError = describeFailure(failure);
    dispatch(update({...answer, sendError, isQueued: !isFinal})).catch(
      () => {},
    );
    attempts.lastFailure = failure;
    const failures = ++attempts.failures;
    if (!isFinal) {
      void pause(retryDelay(failures, failure), lifetime).then(() => {
        // Unless a wake has tried it since, and set a timer of its own.
        if (attempts.failures === failures) {
          attempts.lastFailure = undefined;
          void dispatch(send(sent.requestId));
        }
      });
    }
  };

const send =
  (requestId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {client, lifetime, isBlocked}) => {
    const answer = selectAnswer(getState(), requestId);
    const canSend =
      connectivity.current().online && !isBlocked() && !lifetime.aborted;
    if (!answer?.isQueued || !answer.clientId || !canSend) {
      return;
    }
    const {clientId, text} = answer;
    const all = dispatch(attemptsByClientId);
    const attempts = all.get(clientId) ?? {isRunning: false, failures: 0};
    if (attempts.isRunning || remainingRetryAfter(attempts.lastFailure) > 0) {
      return;
    }
    all.set(clientId, attempts);
    attempts.isRunning = true;
    try {
      await dispatch(update({...answer, wasAttempted: true}));
      const request = await client.call(routes.postRequestMessage, {
        params: {id: requestId},
        body: {clientId, kind: 'answer', text: text.trim()},
      });
      dispatch(applyReply(request));
      if (selectAnswer(getState(), requestId)?.clientId === clientId) {
        await dispatch(discardAnswer(requestId));
      }
    } catch (error) {
      dispatch(handleFailure(answer, failureOf(error), attempts));
    } finally {
      attempts.isRunning = false;
    }
  };

/** Stores the typed answer as one to send. Rejects, and leaves it editable, if the disk is full. */
export const queueAnswer =
  (requestId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const typed = selectAnswer(getState(), requestId);
    if (!typed || typed.isQueued) {
      return;
    }
    const {text} = typed;
    try {
      await dispatch(
        update({requestId, text, clientId: uuid(), isQueued: true}),
      );
    } catch (error) {
      dispatch(actions.changed(typed));
      throw error;
    }
    void dispatch(send(requestId));
  };

export const sendAnswers =
  (): AppThunk<Promise<unknown>> => (dispatch, getState) =>
    Promise.all(
      getState().answers.map(({requestId}) => dispatch(send(requestId))),
    );
