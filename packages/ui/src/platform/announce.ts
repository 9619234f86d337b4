import {AccessibilityInfo} from 'react-native';

/** Speaks through the screen reader, after whatever it is saying. */
export const announce = (message: string) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
