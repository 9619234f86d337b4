import {useState} from 'react';
import {FlatList, StyleSheet, type FlatListProps} from 'react-native';
import {PullToRefresh} from '../platform/PullToRefresh';

export type CardListProps<Item> = Omit<
  FlatListProps<Item>,
  'onRefresh' | 'refreshing'
> & {
  /** The spinner shows until this settles. */
  onRefresh(): Promise<unknown>;
};

/** A list that keeps only the rows near the screen mounted, however long it grows. */
export function CardList<Item>({onRefresh, ...list}: CardListProps<Item>) {
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = () => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return (
    <FlatList
      tabIndex={0}
      initialNumToRender={6}
      maxToRenderPerBatch={5}
      windowSize={5}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />
      }
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  // The last card can scroll clear of a floating button or a toast.
  content: {
    width: '100%',
    maxWidth: 720,
    alignSelf: 'center',
    paddingTop: 2,
    paddingBottom: 88,
  },
});
