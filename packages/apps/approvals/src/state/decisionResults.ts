import {REASONS, type ApprovalItem} from '@companion/contract';
import {
  describeFailure,
  markStale,
  type AppThunk,
  type Failure,
} from '@companion/core';
import {approvalDetail, historyList} from '../api/resources';
import {saveComment} from './comments';
import type {Decision} from './decision';
import {storeDecision} from './outbox';
import {outboxSlice} from './outboxSlice';

const CONFLICTS = [REASONS.alreadyDecided, REASONS.changed, REASONS.withdrawn];
const CONFLICT_STATUS = 409;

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

const recordAnswer =
  (decision: Decision, item: ApprovalItem | null | undefined): AppThunk =>
  (dispatch, _, {sequence}) => {
    const answered = {
      ...decision,
      answeredAt: sequence.next(),
      item: item ?? decision.item,
      itemIsFromAnswer: Boolean(item),
    };
    try {
      dispatch(storeDecision(answered));
    } catch {
      // It is still stored as queued, so the next run asks again and gets the same answer.
      dispatch(outboxSlice.actions.stored(answered));
    }
    if (item) {
      dispatch(approvalDetail.put(item.id, item));
      dispatch(addToHistory(item));
    }
  };

export const recordAccepted = (decision: Decision, item: ApprovalItem) =>
  recordAnswer({...decision, syncState: 'sent'}, item);

export const recordRefused =
  (
    decision: Decision,
    failure: Extract<Failure, {kind: 'refused'}>,
  ): AppThunk =>
  dispatch => {
    const {status, problem} = failure;
    const unexplained =
      status === CONFLICT_STATUS && !problem
        ? REASONS.alreadyDecided
        : 'refused';
    const cause =
      CONFLICTS.find(reason => reason === problem?.reason) ?? unexplained;
    dispatch(saveComment(decision.itemId, decision.comment));
    dispatch(
      recordAnswer(
        {
          ...decision,
          syncState: 'failed',
          refusal: {cause, detail: describeFailure(failure)},
        },
        problem?.item,
      ),
    );
    dispatch(markStale('pendingApprovals'));
  };
