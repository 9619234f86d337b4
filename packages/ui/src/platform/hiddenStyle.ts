import type {ViewStyle} from 'react-native';

/** Unseen and untouchable, but still laid out, so that a list keeps its place. */
export const hiddenStyle: ViewStyle = {opacity: 0, pointerEvents: 'none'};
