import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {space} from '../theme/metrics';

export interface SelectOption {
  value: string;
  label: string;
}

export interface PickerControlProps {
  label: string;
  shown: string;
  options: SelectOption[];
  value: string;
  onChange(value: string): void;
  style: StyleProp<ViewStyle>;
}

export const pickerStyles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
});
