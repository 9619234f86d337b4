import {ActivityIndicator, StyleSheet} from 'react-native';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import type {IconName} from '../theme/icons';
import {radius, space} from '../theme/metrics';
import type {Palette, Tone} from '../theme/palettes';
import {usePalette} from '../theme/theme';

type Look = 'tinted' | 'solid' | 'plain';

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** For screen readers, where the label alone does not say what it acts on. */
  fullLabel?: string;
  icon?: IconName;
  tone?: Tone;
  /** `solid` is for the one main action of a screen. */
  look?: Look;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row evenly with other buttons. */
  grow?: boolean;
}

function colorsOf(palette: Palette, look: Look, tone: Tone) {
  const {fill, strong, text} = palette[tone];
  return {
    solid: {
      color: palette.onSolid,
      backgroundColor: palette.solid,
      borderColor: palette.solid,
    },
    tinted: {color: text, backgroundColor: fill, borderColor: strong},
    plain: {
      color: text,
      backgroundColor: 'transparent',
      borderColor: 'transparent',
    },
  }[look];
}

export function Button({
  label,
  fullLabel,
  onPress,
  icon,
  tone = 'primary',
  look = 'tinted',
  disabled,
  busy,
  grow,
}: ButtonProps) {
  const palette = usePalette();
  const {color, ...frame} = disabled
    ? colorsOf(palette, look === 'plain' ? look : 'tinted', 'neutral')
    : colorsOf(palette, look, tone);
  return (
    <Touchable
      aria-label={fullLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      meaning={fullLabel ?? label}
      onPress={onPress}
      style={[
        styles.button,
        frame,
        grow && styles.grow,
        disabled && styles.disabled,
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} size={18} />
      )}
      <Text variant="strong" numberOfLines={4} centered style={{color}}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: radius.control,
  },
  grow: {flexGrow: 1, minWidth: '40%'},
  disabled: {opacity: 0.6},
});
