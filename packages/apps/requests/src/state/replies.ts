import {routes, type FiledRequest} from '@companion/contract';
import {failureOf, markStale, type AppThunk} from '@companion/core';
import {oneRequest, relist} from '../api/requests';
import {KINDS} from '../kinds';

/** Shows a changed request in every list, and fetches the balances that it bears on. */
export const noteChange =
  (request: FiledRequest): AppThunk =>
  dispatch => {
    dispatch(relist(request));
    dispatch(markStale('leave'));
    for (const {setup} of Object.values(KINDS)) {
      if (setup.topic === 'leave') {
        void dispatch(setup.freshen());
      }
    }
  };

/** Applies the ERP's answer to a submission or a withdrawal. */
export const takeReply =
  (request: FiledRequest): AppThunk =>
  dispatch => {
    // A list whose first page is still on its way has no copy to patch.
    dispatch(markStale('requests'));
    dispatch(oneRequest.put(request.id, request));
    dispatch(noteChange(request));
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
    dispatch(takeReply(request));
    return request;
  };
