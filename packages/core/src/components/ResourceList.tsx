import {
  CardList,
  Notice,
  space,
  Spinner,
  useLargeText,
  type CardListProps,
  useShortWindow,
} from '@companion/ui';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ResourceView} from '../cache/useResource';
import {t} from '../i18n';
import {describeFailure} from '../network/describeFailure';
import {useIsConnected} from '../network/useIsConnected';
import {UnreadableNotice} from './ResourceNotice';
import {StaleDataNotice} from './StaleDataNotice';
import {LoadingOrError} from './LoadingOrError';

const FAR_DOWN = 1500;

interface ResourceListProps<Row> extends Pick<
  CardListProps<Row>,
  'renderItem' | 'keyExtractor' | 'aria-label'
> {
  view: ResourceView<unknown>;
  /** The view's rows, with whatever the phone adds to them. */
  rows: Row[];
  /** Shown once it is known that there are no rows. */
  empty: ReactElement;
  /** The rows are all there is to show, though the view has no pages. */
  rowsAreComplete?: boolean;
  /** Notices above the first row. */
  notices?: ReactNode;
}

/** A list of the ERP's rows, in each of its states: cached, loading, empty, failed, or with more to come. */
export function ResourceList<Row>({
  view,
  rows,
  empty,
  notices,
  rowsAreComplete,
  ...list
}: ResourceListProps<Row>) {
  const {pages, failure, moreFailure, refresh, loadMore, setScrolledFar} = view;
  const isOnline = useIsConnected();
  const isShort = useShortWindow();
  const first = pages?.[0];
  const {isOffered, unreadable} = view;
  const hasMore = isOffered && Boolean(pages?.at(-1)?.nextCursor);
  const loading = !first && isOffered && !rowsAreComplete && (
    <LoadingOrError {...view} />
  );
  const staleNotice = first && (failure || !isOnline) && (
    <StaleDataNotice
      fetchedAt={first.fetchedAt}
      failure={failure}
      onRetry={refresh}
    />
  );
  // It stays in sight above the list, unless it would take most of the screen.
  const scrollsAway = (useLargeText() || isShort) && staleNotice;

  return (
    <>
      {staleNotice && !scrollsAway && (
        <View style={styles.inset}>{staleNotice}</View>
      )}
      <CardList
        {...list}
        data={rows}
        onRefresh={refresh}
        onEndReached={hasMore && !moreFailure ? loadMore : undefined}
        onScroll={({nativeEvent}) =>
          setScrolledFar(nativeEvent.contentOffset.y > FAR_DOWN)
        }
        ListHeaderComponent={
          scrollsAway || notices || unreadable > 0 ? (
            <View style={styles.inset}>
              {scrollsAway}
              {notices}
              <UnreadableNotice count={unreadable} />
            </View>
          ) : undefined
        }
        ListEmptyComponent={
          loading || (!hasMore && unreadable === 0 ? empty : undefined)
        }
        ListFooterComponent={
          <View style={styles.inset}>
            {rows.length > 0 && loading}
            {moreFailure ? (
              <Notice
                tone="waiting"
                message={describeFailure(moreFailure)}
                action={{label: t('retry'), onPress: loadMore}}
              />
            ) : (
              hasMore && <Spinner />
            )}
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: {gap: space.s, paddingHorizontal: space.m, paddingTop: 10},
});
