import type {GestureResponderEvent} from 'react-native';

export interface Tap {
  x: number;
  y: number;
  /** When the finger lifted, however long JavaScript took to hear of it. */
  time: number;
}

/** Nothing for a press from a keyboard or TalkBack, which has no touches. */
export function tapOf({nativeEvent}: GestureResponderEvent): Tap | undefined {
  const {changedTouches, pageX, pageY, timestamp} = nativeEvent;
  return changedTouches && {x: pageX, y: pageY, time: timestamp};
}
