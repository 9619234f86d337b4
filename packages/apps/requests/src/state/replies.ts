import {routes, type FiledRequest} from '@companion/contract';
import {failureOf, markStale, type AppThunk} from '@companion/core';
import {requestDetail, updateCachedLists} from '../api/requests';
import {KINDS} from '../kinds';

/** Shows a changed request in every list, and fetches the balances that it bears on. */
export const applyRequestChange =
  (request: FiledRequest): AppThunk =>
  dispatch => {
    dispatch(updateCachedLists(request));
    dispatch(markStale('leave'));
    for (const {setup} of Object.values(KINDS)) {
      if (setup.topic === 'leave') {
        void dispatch(setup.refetchIfStale());
      }
    }
  };

/** Applies the ERP's answer to a submission or a withdrawal. */
export const applyReply =
  (request: FiledRequest): AppThunk =>
  dispatch => {
    // A list whose first page is still on its way has no cache entry to patch.
    dispatch(markStale('requests'));
    dispatch(requestDetail.put(request.id, request));
    dispatch(applyRequestChange(request));
  };

/** Resolves to the request as it now stands, which is decided if a decision came first. */
export const withdrawRequest =
  (id: string): AppThunk<Promise<FiledRequest>> =>
  async (dispatch, _, {client}) => {
    const request = await client
      .call(routes.withdrawRequest, {params: {id}})
      .catch(error => {
        const failure = failureOf(error);
        const current = failure.kind === 'refused' && failure.problem?.request;
        if (current && current.status !== 'pending') {
          return current;
        }
        // It may have gone through all the same.
        dispatch(markStale('requests'));
        throw error;
      });
    dispatch(applyReply(request));
    return request;
  };
