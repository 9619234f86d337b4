import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../theme/metrics';

/** What every control is made of: large enough for a thumb, and dimmed while pressed. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>}) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  pressed: {opacity: 0.6},
});
