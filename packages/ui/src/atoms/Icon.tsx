import {memo, type ReactNode} from 'react';
import {StyleSheet, type ViewStyle} from 'react-native';
import Svg, {parse} from 'react-native-svg';
import {icons, type IconName} from '../theme/icons';
import type {Tone} from '../theme/palettes';
import {usePalette} from '../theme/theme';

const shapes: Partial<Record<IconName, ReactNode>> = {};
const shapesOf = (name: IconName) =>
  (shapes[name] ??= parse(`<svg>${icons[name].body}</svg>`)?.children);

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
  style?: ViewStyle;
}

/** Decoration only: the text or control beside it carries the meaning. */
export const Icon = memo(({name, size = 16, tone, color, style}: IconProps) => {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      viewBox="0 0 16 16"
      width={size}
      height={size}
      style={[styles.icon, style]}
      color={color ?? (tone ? palette[tone].text : palette.muted)}>
      {shapesOf(name)}
    </Svg>
  );
});

const styles = StyleSheet.create({icon: {flexShrink: 0}});
