import type {TextStyle} from 'react-native';
import type {Palette, Tone} from './palettes';
import {themedStyles} from './theme';

/** Like `themedStyles`, with one style for each tone. */
export const toneStyles = <Style extends TextStyle>(
  build: (colors: Palette[Tone]) => Style,
) =>
  themedStyles(({primary, neutral, waiting, success, danger, withdrawn}) => ({
    primary: build(primary),
    neutral: build(neutral),
    waiting: build(waiting),
    success: build(success),
    danger: build(danger),
    withdrawn: build(withdrawn),
  }));
