import {routes} from '@companion/contract';
import {
  connectivity,
  failureOf,
  markStale,
  perSession,
  retryDelay,
  remainingRetryAfter,
  retryIfDiskFull,
  type Failure,
} from '@companion/core';
import {recordAccepted, recordRefused} from './decisionResults';
import {isQueued, type Decision} from './decision';
import {storeDecision} from './outbox';
import {outboxSlice, selectDecision, selectDecisions} from './outboxSlice';

const {sendingBegan, sendingEnded, runEnded} = outboxSlice.actions;

/** The only way that a decision reaches the ERP: one at a time, with the same `clientId` until it is answered. */
export const sender = perSession((dispatch, getState, services) => {
  const {client, lifetime, isBlocked} = services;
  // One that the ERP keeps choking on goes behind the others, so that it cannot hold them up.
  const failureCounts = new Map<string, number>();
  const failureCountOf = ({clientId}: Decision) =>
    failureCounts.get(clientId) ?? 0;
  let failuresInARow = 0;
  let backoff:
    {timer: ReturnType<typeof setTimeout>; failure: Failure} | undefined;
  let draining: Promise<void> | undefined;

  function nextToSend() {
    const canSend =
      !backoff &&
      !lifetime.aborted &&
      !isBlocked() &&
      connectivity.current().online;
    const queue = canSend ? selectDecisions(getState()).filter(isQueued) : [];
    return queue.sort(
      (one, other) =>
        failureCountOf(one) - failureCountOf(other) || one.order - other.order,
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
          dispatch(storeDecision(attempted));
        }
        dispatch(sendingBegan(itemId));
        claimed = attempted;
      }
    });
    return claimed;
  }

  /** Resolves to the failure if the decision has to be tried again. */
  async function send(queued: Decision) {
    try {
      const decision = await claim(queued);
      if (decision) {
        const {itemId: id, clientId, action, comment, version} = decision;
        const item = await client.call(routes.decide, {
          params: {id},
          body: {clientId, action, comment, version},
        });
        dispatch(recordAccepted(decision, item));
      }
    } catch (error) {
      const failure = failureOf(error);
      if (failure.kind !== 'refused') {
        return failure;
      }
      dispatch(recordRefused({...queued, attempted: true}, failure));
    }
    return undefined;
  }

  function startBackoff(decision: Decision, failure: Failure) {
    if (failure.kind !== 'offline') {
      failureCounts.set(decision.clientId, failureCountOf(decision) + 1);
    }
    const resume = () => {
      backoff = undefined;
      void flush();
    };
    backoff = {
      timer: setTimeout(resume, retryDelay(++failuresInARow, failure)),
      failure,
    };
  }

  async function drain() {
    const answered: Decision[] = [];
    for (let decision = nextToSend(); decision; decision = nextToSend()) {
      const failure = await send(decision);
      const after = selectDecision(getState(), decision.itemId);
      if (after?.clientId === decision.clientId && !isQueued(after)) {
        answered.push(after);
      }
      dispatch(sendingEnded(failure));
      if (!failure) {
        failuresInARow = 0;
      } else if (!lifetime.aborted) {
        startBackoff(decision, failure);
      }
    }
    // Once for the whole run, which after a flight holds dozens.
    if (answered.length > 0) {
      dispatch(markStale('approvalHistory'));
      dispatch(runEnded(answered));
    }
  }

  /** Sends what it can now. It cuts a backoff short, but never a wait that the ERP asked for. */
  function flush(): Promise<void> {
    if (backoff && !remainingRetryAfter(backoff.failure)) {
      clearTimeout(backoff.timer);
      backoff = undefined;
    }
    return (draining ??= drain().finally(() => {
      draining = undefined;
      // One may have been queued after the last look.
      return nextToSend() && flush();
    }));
  }

  lifetime.addEventListener('abort', () => clearTimeout(backoff?.timer));
  return {flush};
});
