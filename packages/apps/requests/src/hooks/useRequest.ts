import type {FiledRequest} from '@companion/contract';
import {
  useAppDispatch,
  useAppSelector,
  useResource,
  type Copy,
} from '@companion/core';
import {useEffect, useMemo} from 'react';
import {EVERY_REQUEST, oneRequest, requestList} from '../api/requests';
import {noteChange} from '../state/replies';

const latestOf = (copies: (Copy<FiledRequest> | undefined)[]) =>
  copies.reduce(
    (latest, copy) =>
      copy && copy.askedAt > (latest?.askedAt ?? 0) ? copy : latest,
    undefined,
  );

const progressOf = ({status, steps}: FiledRequest) =>
  [status, ...steps.map(step => step.status)].join();

/** A request, from its row at first and then from the ERP. What that reveals goes back to the lists. */
export function useRequest(id: string) {
  const dispatch = useAppDispatch();
  const view = useResource(oneRequest, id);
  // An alert can open a request before any list has been shown.
  useResource(requestList, EVERY_REQUEST, {active: false});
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
  const copy = latestOf([view.pages?.[0], listed]);
  useEffect(() => {
    if (copy && listed && progressOf(copy.value) !== progressOf(listed.value)) {
      dispatch(noteChange(copy.value));
    }
  }, [dispatch, copy, listed]);
  return {copy, view};
}
