import {Picker} from '@react-native-picker/picker';
import {Platform, StyleSheet, View} from 'react-native';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {pickerStyles, type PickerControlProps} from './pickerShared';

// The system's picker lies unseen over our own text, which can wrap and follows the theme.
export function PickerControl({
  label,
  shown,
  options,
  value,
  onChange,
  style,
}: PickerControlProps) {
  return (
    <View style={[style, pickerStyles.face]}>
      <Text aria-hidden numberOfLines={4} tone={value ? undefined : 'muted'}>
        {shown}
      </Text>
      <Icon name="down" />
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={next => onChange(next)}
        style={styles.unseen}>
        {options.map(option => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  // A phone's screen reader skips a view with no opacity. A browser's does not.
  unseen: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: 0,
    opacity: Platform.OS === 'web' ? 0 : 0.01,
  },
});
