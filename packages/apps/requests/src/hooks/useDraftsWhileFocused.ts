import type {RootState} from '@companion/core';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';
import {selectDrafts} from '../state/draftsSlice';

/** The drafts, followed only while this screen is in front, so that typing in one redraws no list. */
export function useDraftsWhileFocused() {
  const store = useStore<RootState>();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && notify()),
        navigation.addListener('focus', notify),
      ];
      return () => stops.forEach(stop => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selectDrafts(store.getState()));
}
