import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useEffect, useMemo, useState} from 'react';
import type {Failure} from '../network/failure';
import {useAppDispatch, useAppSelector} from '../session/hooks';
import {selectCacheEntry, type CachedPage} from './cacheApi';
import type {Resource} from './defineResource';
import {MAX_PAGES_WITHOUT_NEW_ROWS, pagesWithoutNewRows} from './paging';
import {selectStaleSince} from './staleness';

const RETRY_EVERY_MS = 15_000;
const ENDLESS_LIST: Failure = {kind: 'malformed'};

export interface ResourceView<Value> {
  /** The cached value, or a list's first page. Undefined until the phone has one. */
  value: Value | undefined;
  pages: CachedPage<Value>[] | undefined;
  /** False while the server does not offer it. Nothing is fetched then. */
  isOffered: boolean;
  /** Rows that were left out because they broke their schema. */
  unreadable: number;
  /** Why the last refresh failed. Cached data stays on show. */
  failure: Failure | undefined;
  /** Why the next page failed to load. */
  moreFailure: Failure | undefined;
  /** For when the user asks. It does not wait for a `Retry-After`. */
  refresh(): Promise<unknown>;
  loadMore(): void;
  /** Tells it whether a refresh has to keep the pages after the first. */
  setScrolledFar(isFar: boolean): void;
}

/**
 * Shows what the phone has in the first render, and refreshes it while the screen is in front.
 * Pass `active: false` for a part of the screen that is hidden.
 */
export function useResource<Value extends object, Arg>(
  resource: Resource<Value, Arg>,
  given: Arg,
  {active = true} = {},
): ResourceView<Value> {
  const dispatch = useAppDispatch();
  const navigation = useContext(NavigationContext);
  const key = resource.keyOf(given);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- equal keys mean equal arguments
  const arg = useMemo(() => given, [key]);
  const peeked = useMemo(
    () => dispatch(resource.peek(arg)),
    [dispatch, resource, arg],
  );
  const pages =
    useAppSelector(state => selectCacheEntry<Value>(state, key)?.data?.pages) ??
    peeked;
  const error = useAppSelector(state => selectCacheEntry(state, key)?.error);
  const failedOnMore = useAppSelector(state =>
    Boolean(error && selectCacheEntry(state, key)?.direction),
  );
  const isOffered = useAppSelector(resource.selectOffered);
  const staleSince = useAppSelector(state =>
    active ? selectStaleSince(state, resource.topic) : 0,
  );
  const [isScrolledFar, setScrolledFar] = useState(false);
  useEffect(
    () => (isScrolledFar ? dispatch(resource.keepPages(arg)) : undefined),
    [dispatch, resource, arg, isScrolledFar],
  );

  // The next two effects wait a task, so that the screen is drawn before any request is made ready.
  useEffect(() => {
    let release: (() => void) | undefined;
    const timer = setTimeout(
      () => (release = dispatch(resource.subscribe(arg, peeked))),
    );
    return () => {
      clearTimeout(timer);
      release?.();
    };
  }, [dispatch, resource, arg, peeked, isOffered]);

  // Listening for focus, rather than rendering on it, keeps a return to a list from redrawing it.
  useEffect(() => {
    if (!active) {
      return;
    }
    const refetchIfStale = () => {
      if (navigation?.isFocused() ?? true) {
        void dispatch(resource.refetchIfStale(arg));
      }
    };
    let timer = setTimeout(refetchIfStale);
    const stopListening = navigation?.addListener('focus', () => {
      clearTimeout(timer);
      timer = setTimeout(refetchIfStale);
    });
    return () => {
      clearTimeout(timer);
      stopListening?.();
    };
  }, [dispatch, navigation, resource, arg, active, staleSince, isScrolledFar]);

  const refresh = useCallback(
    () => dispatch(resource.refetchIfStale(arg, {byUser: true})),
    [dispatch, resource, arg],
  );
  const loadMore = useCallback(
    () => dispatch(resource.loadMore(arg)),
    [dispatch, resource, arg],
  );

  const hasMore = Boolean(pages?.at(-1)?.nextCursor);
  const idlePages = useMemo(
    () => (pages && hasMore ? pagesWithoutNewRows(pages) : 0),
    [pages, hasMore],
  );
  const isEndless = idlePages >= MAX_PAGES_WITHOUT_NEW_ROWS;
  // A page that adds no row does not move the end of the list, so no scroll would ask for the next.
  useEffect(() => {
    const timer =
      active && idlePages > 0 && !isEndless ? setTimeout(loadMore) : undefined;
    return () => clearTimeout(timer);
  }, [active, pages, idlePages, isEndless, loadMore]);
  const endlessFailure = isEndless ? ENDLESS_LIST : undefined;
  const moreFailure = failedOnMore ? error : endlessFailure;

  // Nothing tells the app when a captive portal lets it through, or a server recovers.
  const failure = failedOnMore || !isOffered ? undefined : error;
  const shouldRetry =
    active && failure !== undefined && failure.kind !== 'refused';
  useEffect(() => {
    const timer = shouldRetry
      ? setInterval(
          () =>
            (navigation?.isFocused() ?? true) &&
            dispatch(resource.refetchIfStale(arg, {force: true})),
          RETRY_EVERY_MS,
        )
      : undefined;
    return () => clearInterval(timer);
  }, [shouldRetry, navigation, dispatch, resource, arg]);

  return useMemo(
    () => ({
      value: pages?.[0]?.value,
      pages,
      isOffered,
      unreadable: pages?.reduce((sum, page) => sum + page.unreadable, 0) ?? 0,
      failure,
      moreFailure,
      refresh,
      loadMore,
      setScrolledFar,
    }),
    [pages, isOffered, failure, moreFailure, refresh, loadMore],
  );
}
