import type {GestureResponderEvent} from 'react-native';

export interface Tap {
  x: number;
  y: number;
  time: number;
}

/** Nothing for a press from a keyboard or a screen reader, which counts no clicks. */
export function tapOf({nativeEvent}: GestureResponderEvent): Tap | undefined {
  return nativeEvent instanceof MouseEvent && nativeEvent.detail > 0
    ? {x: nativeEvent.pageX, y: nativeEvent.pageY, time: nativeEvent.timeStamp}
    : undefined;
}
