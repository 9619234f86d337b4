import {useSyncExternalStore} from 'react';
import {Dimensions, Keyboard, useWindowDimensions} from 'react-native';

const SHORT_WINDOW = 480;

/** A phone on its side, where every fixed bar costs much of the screen. */
export const useShortWindow = () => useWindowDimensions().height < SHORT_WINDOW;

function subscribe(listener: () => void) {
  const shown = Keyboard.addListener('keyboardDidShow', listener);
  const hidden = Keyboard.addListener('keyboardDidHide', listener);
  return () => {
    shown.remove();
    hidden.remove();
  };
}

const keyboardHidesFooter = () =>
  Keyboard.isVisible() && Dimensions.get('window').height < SHORT_WINDOW;

/** Whether the keyboard, in landscape, leaves room for a field or a footer but not both. */
export const useKeyboardHidesFooter = () =>
  useSyncExternalStore(subscribe, keyboardHidesFooter);

const keyboardTop = () =>
  Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined;

/** How far down the window the keyboard begins, while it is open. */
export const useKeyboardTop = () =>
  useSyncExternalStore(subscribe, keyboardTop);
