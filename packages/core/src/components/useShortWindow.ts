import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW = 480;

/** A phone on its side, where every fixed bar costs much of the screen. */
export const useShortWindow = () => useWindowDimensions().height < SHORT_WINDOW;
