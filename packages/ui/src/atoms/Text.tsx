import {createContext, useContext} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {fontSizeFactor} from '../platform/textScale';
import type {Tone} from '../theme/palettes';
import {themedStyles} from '../theme/theme';

const VARIANTS = {
  display: {size: 28, fontWeight: '700'},
  heading: {size: 22, fontWeight: '700'},
  title: {size: 18, fontWeight: '700'},
  strong: {size: 16, fontWeight: '700'},
  body: {size: 16, fontWeight: '400'},
  label: {size: 14, fontWeight: '700'},
  small: {size: 14, fontWeight: '400'},
  caption: {size: 12, fontWeight: '700'},
} as const;
type Variant = keyof typeof VARIANTS;

export function fontOf(variant: Variant, maxScale?: number) {
  const {size, fontWeight} = VARIANTS[variant];
  const fontSize = size * fontSizeFactor(maxScale);
  return {fontSize, fontWeight, lineHeight: Math.round(fontSize * 1.35)};
}

/** The most lines that any text inside may take, unless it says otherwise. */
export const MaxLinesContext = createContext<number | undefined>(undefined);

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: Tone | 'muted' | 'onSolid';
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  centered,
  style,
  ...props
}: TextProps) {
  const styles = useStyles();
  const maxLines = useContext(MaxLinesContext);
  const limit = props.maxFontSizeMultiplier;
  const isLimited = limit && limit < fontSizeFactor();
  return (
    <NativeText
      numberOfLines={maxLines}
      {...props}
      style={[
        styles.text,
        isLimited ? fontOf(variant, limit) : styles[variant],
        tone && styles[tone],
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const useStyles = themedStyles(palette => ({
  // To React Native, left means start. It keeps an Arabic name in line with its neighbours.
  text: {color: palette.text, textAlign: 'left', flexShrink: 1},
  centered: {textAlign: 'center'},
  display: fontOf('display'),
  heading: fontOf('heading'),
  title: fontOf('title'),
  strong: fontOf('strong'),
  body: fontOf('body'),
  label: fontOf('label'),
  small: fontOf('small'),
  caption: fontOf('caption'),
  muted: {color: palette.muted},
  onSolid: {color: palette.onSolid},
  primary: {color: palette.primary.text},
  neutral: {color: palette.neutral.text},
  waiting: {color: palette.waiting.text},
  success: {color: palette.success.text},
  danger: {color: palette.danger.text},
  withdrawn: {color: palette.withdrawn.text},
}));
