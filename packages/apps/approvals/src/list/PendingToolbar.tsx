import {space, useLargeText} from '@companion/ui';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {OfflineLine} from './OfflineLine';
import {SortButton} from './SortButton';
import {TypeChips} from './TypeChips';

export const PendingToolbar = memo(({inList}: {inList?: boolean}) => (
  <View style={[styles.toolbar, inList && styles.inList]}>
    <TypeChips />
    <View style={[styles.line, useLargeText() && styles.stacked]}>
      <View style={[styles.offline, useLargeText() && styles.stacked]}>
        <OfflineLine />
      </View>
      <SortButton />
    </View>
  </View>
));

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
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -6,
    marginEnd: -space.s,
  },
  offline: {flexShrink: 1, flexDirection: 'row', alignItems: 'center'},
  stacked: {flexWrap: 'wrap', marginTop: 0},
});
