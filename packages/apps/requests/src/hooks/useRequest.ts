import type {FiledRequest} from '@companion/contract';
import {
  newest,
  useAppDispatch,
  useAppSelector,
  useResource,
} from '@companion/core';
import {useEffect, useMemo} from 'react';
import {
  ALL_REQUESTS,
  requestDetail,
  requestList,
  requestSearch,
} from '../api/requests';
import {applyRequestChange} from '../state/replies';

const progressOf = (request: FiledRequest) =>
  JSON.stringify([
    request.status,
    request.steps.map(step => step.status),
    request.messages?.length,
    request.nextRequestId,
    request.kind === 'leave' && request.cancellation?.status,
    request.kind === 'expense' &&
      request.payload.lines.map(line => line.status),
  ]);

/** A request, from its row at first and then from the ERP. What that reveals goes back to the lists. */
export function useRequest(id: string) {
  const dispatch = useAppDispatch();
  const view = useResource(requestDetail, id);
  // An alert can open a request before any list has been shown.
  useResource(requestList, ALL_REQUESTS, {active: false});
  const pages = useAppSelector(requestList.selectAllPages);
  const found = useAppSelector(requestSearch.selectAllPages);
  const listed = useMemo(
    () =>
      newest(
        [...pages, ...found].map(page => {
          const value = page.value.items.find(row => row.id === id);
          return value && {...page, value};
        }),
      ),
    [pages, found, id],
  );
  const cached = newest([view.pages?.[0], listed]);
  useEffect(() => {
    if (
      cached &&
      listed &&
      progressOf(cached.value) !== progressOf(listed.value)
    ) {
      dispatch(applyRequestChange(cached.value));
    }
  }, [dispatch, cached, listed]);
  return {cached, view};
}
