import {itemAllows, type ApprovalItem} from '@companion/contract';
import {useAppDispatch, useAppSelector, useResource} from '@companion/core';
import {useEffect, useState} from 'react';
import {approvalDetail} from '../api/resources';
import {
  newerOf,
  selectHasLeftPending,
  selectLatest,
} from '../state/latestItems';
import {
  markOpened,
  openedVersionsSlice,
  selectEarlierVersion,
} from '../state/openedVersions';
import {selectDecision} from '../state/outboxSlice';
import {isAwaiting, selectProgress} from '../state/progress';
import {selectCanDecide} from '../state/selectors';

const ACTIONS = ['reject', 'approve'] as const;

/** An item as one screen shows it: the version first shown stays until the user opens a newer one. */
export function useReview(id: string) {
  const dispatch = useAppDispatch();
  const view = useResource(approvalDetail, id);
  const stored = view.pages?.[0];
  const latest = useAppSelector(
    state =>
      newerOf(
        stored && {item: stored.value, askedAt: stored.askedAt},
        selectLatest(state, id),
      )?.item,
  );
  const [lastShown, setLastShown] = useState(latest);
  // A Review points the same screen at another item.
  const reviewed = lastShown?.id === id ? lastShown : undefined;
  const isChosen = useAppSelector(
    ({openedVersions: {chosen}}) =>
      chosen?.id === id && chosen.version === latest?.version,
  );
  const decision = useAppSelector(state => selectDecision(state, id));
  const progress = useAppSelector(state => selectProgress(state, id));
  // Once it is decided there is nothing left to review, so the final version shows.
  const hasChanged =
    reviewed !== undefined &&
    latest?.status === 'pending' &&
    latest.version !== reviewed.version &&
    !isChosen &&
    !isAwaiting(progress);
  if (latest && !hasChanged && latest !== reviewed) {
    setLastShown(latest);
  }
  const isDecisionOutdated =
    isAwaiting(progress) && decision?.version !== latest?.version;
  const unchanged = isDecisionOutdated ? decision?.item : latest;
  const item: ApprovalItem | undefined = hasChanged
    ? reviewed
    : (unchanged ?? reviewed);

  const actions = ACTIONS.filter(action => item && itemAllows(item, action));
  const canDecide = useAppSelector(state =>
    actions.some(action => item && selectCanDecide(state, item, action)),
  );
  const [lastOpenId, setLastOpenId] = useState(canDecide && id);
  const wasOpen = lastOpenId === id;
  if (canDecide && !wasOpen) {
    setLastOpenId(id);
  }

  const earlierVersion = useAppSelector(
    state => item && selectEarlierVersion(state, item),
  );
  useEffect(() => {
    if (item) {
      dispatch(markOpened(item));
    }
  }, [dispatch, item]);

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
    latest,
    decision,
    progress,
    /** What the ERP lets the user do with it. */
    actions,
    /** A newer version has come while this one is on show. */
    hasChanged,
    /** False while an old version is on show, whose files may be gone. */
    isCurrent: !hasChanged && !isDecisionOutdated,
    /** The version that the user opened before this one. */
    earlierVersion,
    canDecide,
    /** Withdrawn or decided, and not from this screen. */
    isClosedElsewhere:
      !isAwaiting(progress) &&
      (hasLeft || (wasOpen && item?.status !== 'pending')),
    openLatest: () =>
      latest &&
      dispatch(
        openedVersionsSlice.actions.chosen({id, version: latest.version}),
      ),
  };
}

export type Review = ReturnType<typeof useReview>;
