import type {FiledRequest} from '@companion/contract';
import {
  useAppDispatch,
  useAppSelector,
  useResource,
  type CachedPage,
} from '@companion/core';
import {useEffect, useMemo} from 'react';
import {ALL_REQUESTS, requestDetail, requestList} from '../api/requests';
import {applyRequestChange} from '../state/replies';

const latestOf = (candidates: (CachedPage<FiledRequest> | undefined)[]) =>
  candidates.reduce(
    (latest, cached) =>
      cached && cached.askedAt > (latest?.askedAt ?? 0) ? cached : latest,
    undefined,
  );

const progressOf = ({status, steps}: FiledRequest) =>
  [status, ...steps.map(step => step.status)].join();

/** A request, from its row at first and then from the ERP. What that reveals goes back to the lists. */
export function useRequest(id: string) {
  const dispatch = useAppDispatch();
  const view = useResource(requestDetail, id);
  // An alert can open a request before any list has been shown.
  useResource(requestList, ALL_REQUESTS, {active: false});
  const pages = useAppSelector(requestList.selectAllPages);
  const listed = useMemo(
    () =>
      latestOf(
        pages.map(page => {
          const value = page.value.items.find(row => row.id === id);
          return value && {...page, value};
        }),
      ),
    [pages, id],
  );
  const cached = latestOf([view.pages?.[0], listed]);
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
