import {useAppDispatch, useAppSelector, useResource} from '@companion/core';
import {useEffect, useState} from 'react';
import {approvalDetail} from '../api/resources';
import {isQueued} from '../state/decision';
import {selectDecision} from '../state/outboxSlice';
import {
  selectCanDecide,
  selectHasLeftPending,
  selectItem,
  selectLatestItems,
} from '../state/selectors';

/** An item as one screen shows it: the version first shown stays until the user opens a newer one. */
export function useReview(id: string) {
  const dispatch = useAppDispatch();
  const view = useResource(approvalDetail, id);
  const stored = view.pages?.[0];
  const latest = useAppSelector(state =>
    stored && stored.askedAt > (selectLatestItems(state).get(id)?.at ?? -1)
      ? stored.value
      : selectItem(state, id),
  );
  const [reviewed, setReviewed] = useState(latest);
  // Once it is decided there is nothing left to review, so the final version shows.
  const hasChanged =
    reviewed !== undefined &&
    latest?.status === 'pending' &&
    latest.version !== reviewed.version;
  if (latest && !hasChanged && latest !== reviewed) {
    setReviewed(latest);
  }
  const item = hasChanged ? reviewed : (latest ?? reviewed);
  const decision = useAppSelector(state => selectDecision(state, id));
  const canDecide = useAppSelector(
    state => item !== undefined && selectCanDecide(state, item),
  );
  const [wasOpen, setWasOpen] = useState(canDecide);
  if (canDecide && !wasOpen) {
    setWasOpen(true);
  }

  // The list only tells that it has gone. The item itself tells why.
  const hasLeft = useAppSelector(
    state =>
      item !== undefined && selectHasLeftPending(state, item, stored?.askedAt),
  );
  useEffect(() => {
    if (hasLeft) {
      void dispatch(approvalDetail.refetchIfStale(id, {force: true}));
    }
  }, [dispatch, id, hasLeft]);

  return {
    view,
    item,
    decision,
    hasChanged,
    canDecide,
    /** Withdrawn or decided, and not from this screen. */
    isClosedElsewhere:
      !isQueued(decision) &&
      (hasLeft || (wasOpen && item?.status !== 'pending')),
    openLatest: () => setReviewed(latest),
  };
}

export type Review = ReturnType<typeof useReview>;
