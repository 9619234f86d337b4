import {REASONS, type ApprovalItem} from '@companion/contract';
import {
  describeFailure,
  markStale,
  selectEmployee,
  type AppThunk,
  type Failure,
} from '@companion/core';
import {approvalDetail, historyList} from '../api/resources';
import {saveComment} from './comments';
import {STATUS_AFTER, type Decision, type Refusal} from './decision';
import {selectItem} from './latestItems';
import {markOpened} from './openedVersions';
import {storeDecisions} from './outbox';
import {outboxSlice, selectDecision} from './outboxSlice';
import {decidingStep, isNewTurn, isStepOf, type Approver} from './turns';

const CONFLICTS = [REASONS.alreadyDecided, REASONS.changed, REASONS.withdrawn];

/** Puts an item at the top of its history tab, so that it is there before that tab is fetched again. */
const addToHistory =
  (item: ApprovalItem): AppThunk =>
  dispatch => {
    if (item.status === 'approved' || item.status === 'rejected') {
      dispatch(
        historyList.patch(item.status, (page, index) =>
          index === 0
            ? {
                ...page,
                items: [item, ...page.items.filter(({id}) => id !== item.id)],
              }
            : page,
        ),
      );
    }
  };

/** The decision is accepted unless there is a refusal. */
export const recordAnswer =
  (decision: Decision, given?: ApprovalItem, refusal?: Refusal): AppThunk =>
  (dispatch, getState, {sequence}) => {
    const {itemId, clientId, action, comment} = decision;
    // The user may have given up on it meanwhile.
    if (selectDecision(getState(), itemId)?.clientId !== clientId) {
      return;
    }
    // A repeated `clientId` gets its first answer, which a later turn has outdated.
    const latest = selectItem(getState(), itemId) ?? decision.item;
    const item = isNewTurn(decision.item, latest, selectEmployee(getState()))
      ? undefined
      : given;
    const answered: Decision = {
      ...decision,
      syncState: refusal ? 'failed' : 'sent',
      answer: {at: sequence.next(), item},
      refusal,
    };
    try {
      dispatch(storeDecisions([answered]));
    } catch {
      // It is still stored as queued, so the next run asks again and gets the same answer.
      dispatch(outboxSlice.actions.stored([answered]));
    }
    if (item) {
      dispatch(approvalDetail.put(item.id, item));
      dispatch(addToHistory(item));
    }
    if (refusal) {
      dispatch(saveComment(itemId, action, comment));
      // One of a batch may never have been opened, and a change since must still be pointed out.
      dispatch(markOpened(decision.item));
      dispatch(markStale('pendingApprovals'));
    }
  };

export const refusalOf = (
  failure: Extract<Failure, {kind: 'refused'}>,
): Refusal => ({
  cause:
    CONFLICTS.find(reason => reason === failure.problem.reason) ?? 'refused',
  detail: describeFailure(failure),
});

/** Whether an item that is no longer pending ended by this decision, as far as its routing tells. */
export function showsDecision(
  item: ApprovalItem,
  {action}: Decision,
  user: Approver,
) {
  const step = decidingStep(item, user);
  return (
    item.status === STATUS_AFTER[action] && (!step || isStepOf(user, step))
  );
}

/** Settles a decision that got no clear answer, from how its item ended. Returns false if it has not ended. */
export const recordFromItem =
  (decision: Decision, item: ApprovalItem): AppThunk<boolean> =>
  (dispatch, getState) => {
    if (item.status === 'pending' || item.status === 'unknown') {
      return false;
    }
    const user = selectEmployee(getState());
    const step = decidingStep(item, user);
    // Another comment means that the user decided it elsewhere too.
    const isApplied =
      showsDecision(item, decision, user) &&
      (!step || (step.comment ?? '').trim() === decision.comment);
    const cause = item.status === 'withdrawn' ? 'withdrawn' : 'alreadyDecided';
    dispatch(
      recordAnswer(decision, item, isApplied ? undefined : {cause, detail: ''}),
    );
    return true;
  };
