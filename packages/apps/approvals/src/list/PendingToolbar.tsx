import {space, useLargeText, useShortWindow} from '@companion/ui';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {OfflineLine} from './OfflineLine';
import {SortButton} from './SortButton';
import {TypeChips} from './TypeChips';

export const PendingToolbar = memo(({inList}: {inList?: boolean}) => {
  const isLarge = useLargeText();
  const isOneLine = useShortWindow() && !isLarge;
  return (
    <View
      style={[
        styles.toolbar,
        inList && styles.inList,
        isOneLine && styles.oneLine,
      ]}>
      <View style={isOneLine && styles.chips}>
        <TypeChips />
      </View>
      <View
        style={[
          styles.line,
          isLarge ? styles.wrap : !isOneLine && styles.tucked,
        ]}>
        <View style={[styles.offline, isLarge && styles.wrap]}>
          <OfflineLine />
        </View>
        <SortButton />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // The buttons' targets reach into the blank space above the first card.
  toolbar: {
    zIndex: 1,
    width: '100%',
    maxWidth: 720,
    alignSelf: 'center',
    marginBottom: -10,
    paddingTop: 2,
    paddingHorizontal: space.l,
  },
  inList: {paddingHorizontal: space.xs},
  oneLine: {
    flexDirection: 'row',
    gap: space.xl,
    marginTop: -space.s,
    marginBottom: -space.xs,
  },
  chips: {flex: 1},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginEnd: -space.s,
  },
  tucked: {marginTop: -6},
  offline: {flexShrink: 1, flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
});
