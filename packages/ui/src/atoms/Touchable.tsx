import {
  // eslint-disable-next-line no-restricted-imports -- the one place that may
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useTapGuard} from '../tapGuard';
import {TOUCH_TARGET} from '../theme/metrics';

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn'
> {
  onPress(): void;
  /** What a press does, where that can change under the finger, as from Edit to Submit. */
  meaning?: string;
  style?: StyleProp<ViewStyle>;
}

/** What every control is made of: large enough for a thumb, dimmed while pressed, and deaf to a stray second tap. */
export function Touchable({style, meaning, onPress, ...props}: TouchableProps) {
  const {ref, measure, accepts} = useTapGuard(meaning);
  return (
    <Pressable
      ref={ref}
      role="button"
      {...props}
      onPressIn={measure}
      onPress={event => accepts(event) && onPress()}
      // Without this, VoiceOver presses by faking a touch.
      onAccessibilityTap={props.disabled ? undefined : () => onPress()}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  pressed: {opacity: 0.6},
});
