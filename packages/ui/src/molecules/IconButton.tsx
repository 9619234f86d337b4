import {StyleSheet} from 'react-native';
import {Icon} from '../atoms/Icon';
import {Touchable} from '../atoms/Touchable';
import type {IconName} from '../theme/icons';
import type {Tone} from '../theme/palettes';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'primary',
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      meaning={label}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}>
      <Icon name={icon} tone={tone} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  disabled: {opacity: 0.3},
});
