import {
  connectivity,
  failureOf,
  markStale,
  perSession,
  retryDelay,
  remainingRetryAfter,
  retryIfDiskFull,
  singleFlight,
  type Failure,
} from '@companion/core';
import {isQueued, type Decision} from './decision';
import {storeDecisions} from './outbox';
import {outboxSlice, selectDecision, selectDecisions} from './outboxSlice';
import {selectCountOf, selectProgress} from './progress';
import {isRefusedQuestion, type Question} from './questionsSlice';
import {sendDecision} from './sendDecision';
import {sendQuestion} from './sendQuestion';

const {sendingBegan, sendingEnded, gotStuck, runEnded} = outboxSlice.actions;

// Before the user is offered to give up. An ERP that has accepted a decision gets about two minutes.
const MAX_BLOCKED_TRIES = 3;
const MAX_UNCONFIRMED_CHECKS = 8;

// How often a question may fail before its item's decision stops waiting for it.
const MAX_TRIES_AHEAD_OF_DECISION = 3;

type Outgoing = Decision | Question;
const isDecision = (outgoing: Outgoing): outgoing is Decision =>
  'action' in outgoing;

/** The only way that a decision or a question reaches the ERP: one at a time, with the same `clientId` until it is confirmed or refused. */
export const sender = perSession((dispatch, getState, services) => {
  const {lifetime, isBlocked} = services;
  // One that the ERP keeps choking on goes behind the others, so that it cannot hold them up.
  const failureCounts = new Map<string, number>();
  const failureCountOf = ({clientId}: Outgoing) =>
    failureCounts.get(clientId) ?? 0;
  // The unconfirmed decisions that have had their turn since the last pause.
  const checked = new Set<string>();
  let checkRounds = 0;
  let checkTimer: ReturnType<typeof setTimeout> | undefined;
  let failuresInARow = 0;
  let backoff:
    {timer: ReturnType<typeof setTimeout>; failure: Failure} | undefined;

  const isUnconfirmed = ({itemId}: Decision) =>
    selectProgress(getState(), itemId) === 'unconfirmed';
  const isDue = (decision: Decision) =>
    (isQueued(decision) &&
      !getState().outbox.held.includes(decision.clientId)) ||
    (isUnconfirmed(decision) && !checked.has(decision.clientId));

  function nextToSend() {
    const canSend =
      !backoff &&
      !lifetime.aborted &&
      !isBlocked() &&
      connectivity.current().online;
    if (!canSend) {
      return undefined;
    }
    const questions = getState().questions.filter(
      question => !isRefusedQuestion(question),
    );
    // The ERP takes no question on an item that is decided.
    const followsQuestion = ({itemId}: Decision) =>
      questions.some(
        question =>
          question.itemId === itemId &&
          failureCountOf(question) < MAX_TRIES_AHEAD_OF_DECISION,
      );
    const decisions = selectDecisions(getState()).filter(
      decision => isDue(decision) && !followsQuestion(decision),
    );
    const orderOf = (outgoing: Outgoing) =>
      isDecision(outgoing) ? outgoing.order : 0;
    return [...questions, ...decisions].sort(
      (one, other) =>
        failureCountOf(one) - failureCountOf(other) ||
        orderOf(one) - orderOf(other),
    )[0];
  }

  /** Stored before the request leaves, so that not even a restart offers to cancel what the ERP may have. */
  async function claim({itemId, clientId}: Decision) {
    let claimed: Decision | undefined;
    await retryIfDiskFull(services, () => {
      const decision = selectDecision(getState(), itemId);
      if (decision?.clientId === clientId) {
        const attempted = {...decision, attempted: true};
        if (!decision.attempted) {
          dispatch(storeDecisions([attempted]));
        }
        dispatch(sendingBegan(itemId));
        claimed = attempted;
      }
    });
    return claimed;
  }

  /** Resolves to the failure if it has to be tried again. */
  async function send(due: Outgoing) {
    try {
      if (!isDecision(due)) {
        return await dispatch(sendQuestion(due));
      }
      const decision = await claim(due);
      const failure =
        decision && (await dispatch(sendDecision(decision, due.attempted)));
      // The ERP turned its only attempt away, so Sign In can say that it is not sent.
      if (failure?.kind === 'signedOut' && !due.attempted) {
        dispatch(storeDecisions([due]));
      }
      return failure;
    } catch (error) {
      return failureOf(error);
    }
  }

  function countFailure(outgoing: Outgoing, limit: number) {
    const count = failureCountOf(outgoing) + 1;
    failureCounts.set(outgoing.clientId, count);
    if (Math.max(count, failuresInARow) >= limit) {
      dispatch(gotStuck(outgoing.clientId));
    }
  }

  function startBackoff(outgoing: Outgoing, failure: Failure) {
    failuresInARow++;
    if (failure.kind !== 'offline') {
      countFailure(
        outgoing,
        failure.kind === 'httpError' || !isDecision(outgoing)
          ? MAX_BLOCKED_TRIES
          : Infinity,
      );
    }
    const resume = () => {
      backoff = undefined;
      void flush();
    };
    backoff = {
      timer: setTimeout(resume, retryDelay(failuresInARow, failure)),
      failure,
    };
  }

  function scheduleCheck() {
    if (selectCountOf(getState(), 'unconfirmed') === 0) {
      checkRounds = 0;
      checked.clear();
    } else if (!checkTimer && checked.size > 0 && !lifetime.aborted) {
      const checkAgain = () => {
        checkTimer = undefined;
        checked.clear();
        void flush();
      };
      checkTimer = setTimeout(
        checkAgain,
        retryDelay(++checkRounds, {kind: 'timeout'}),
      );
    }
  }

  async function drain() {
    const answered: Decision[] = [];
    for (let next = nextToSend(); next; next = nextToSend()) {
      const failure = await send(next);
      const after = selectDecision(getState(), next.itemId);
      if (
        isDecision(next) &&
        after?.clientId === next.clientId &&
        after.answer !== next.answer
      ) {
        answered.push(after);
      }
      dispatch(sendingEnded(failure));
      if (!failure) {
        failuresInARow = 0;
        if (isDecision(next) && isUnconfirmed(next)) {
          checked.add(next.clientId);
          countFailure(next, MAX_UNCONFIRMED_CHECKS);
        }
      } else if (!lifetime.aborted) {
        startBackoff(next, failure);
      }
    }
    scheduleCheck();
    // Once for the whole run, which after a flight holds dozens.
    if (answered.length > 0) {
      dispatch(markStale('approvalHistory'));
      dispatch(runEnded(answered));
    }
  }

  const drainOnce = singleFlight(drain);

  /** Sends what it can now. It cuts a backoff short, but never a wait that the ERP asked for. */
  function flush(): Promise<void> {
    if (backoff && !remainingRetryAfter(backoff.failure)) {
      clearTimeout(backoff.timer);
      backoff = undefined;
    }
    // One may have been queued after the last look.
    return drainOnce().then(() => nextToSend() && flush());
  }

  lifetime.addEventListener('abort', () => {
    clearTimeout(backoff?.timer);
    clearTimeout(checkTimer);
  });
  return {flush};
});
