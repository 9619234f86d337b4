import {routes, type FiledRequest} from '@companion/contract';
import {failureOf, markStale, type AppThunk} from '@companion/core';
import {requestDetail, updateCachedLists} from '../api/requests';
import {selectOfferedKinds} from '../kinds';

/** Shows a changed request in every list, and fetches the balances that it bears on. */
export const applyRequestChange =
  (request: FiledRequest): AppThunk =>
  (dispatch, getState) => {
    dispatch(updateCachedLists(request));
    if (request.kind === 'eform' || request.kind === 'expense') {
      return;
    }
    dispatch(markStale('leave'));
    for (const {setup} of selectOfferedKinds(getState())) {
      if (setup.topic === 'leave') {
        void dispatch(setup.refetchIfStale());
      }
    }
  };

/** Fetches one request, for its own screen and for its row. */
export const refreshRequest =
  (id: string): AppThunk<Promise<void>> =>
  async dispatch => {
    const failure = await dispatch(requestDetail.refetchIfStale(id));
    const request = dispatch(requestDetail.peekValue(id));
    if (request && !failure) {
      dispatch(updateCachedLists(request));
    }
  };

/** Applies the ERP's answer to a submission, a withdrawal or a message. */
export const applyReply =
  (request: FiledRequest): AppThunk =>
  dispatch => {
    // A list whose first page is still on its way has no cache entry to patch.
    dispatch(markStale('requests'));
    dispatch(requestDetail.put(request.id, request));
    dispatch(applyRequestChange(request));
    // The request that it cancels or replaces has changed with it.
    const linkedId =
      request.kind === 'leaveCancellation'
        ? request.payload.leaveRequestId
        : request.previousRequestId;
    if (linkedId) {
      void dispatch(refreshRequest(linkedId));
    }
  };

/** Applies what a call on a request answers, or what its refusal shows of it. */
const applyCall =
  (call: Promise<FiledRequest>): AppThunk<Promise<FiledRequest>> =>
  async dispatch => {
    try {
      const request = await call;
      dispatch(applyReply(request));
      return request;
    } catch (error) {
      const failure = failureOf(error);
      const current = failure.kind === 'refused' && failure.problem.request;
      // With no refusal, it may have gone through all the same.
      dispatch(current ? applyReply(current) : markStale('requests'));
      throw error;
    }
  };

export const withdrawRequest =
  (id: string): AppThunk<Promise<FiledRequest>> =>
  (dispatch, _, {client}) =>
    dispatch(applyCall(client.call(routes.withdrawRequest, {params: {id}})));

export const sendReminder =
  (id: string, clientId: string): AppThunk<Promise<FiledRequest>> =>
  (dispatch, _, {client}) =>
    dispatch(
      applyCall(
        client.call(routes.postRequestMessage, {
          params: {id},
          body: {clientId, kind: 'reminder', text: ''},
        }),
      ),
    );
