import {useWindowDimensions} from 'react-native';

/** How much larger than usual the user wants text. */
export const useTextScale = () => useWindowDimensions().fontScale;

/** What to multiply a font size by. A phone scales text itself. */
export const fontSizeFactor = (_maxScale?: number): number => 1;
