import {useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {space} from '../theme/metrics';
import {usePalette} from '../theme/theme';
import {Field, useFieldStyles, type FieldProps} from './Field';

export type TextFieldProps = FieldProps & Omit<TextInputProps, 'style'>;

export function TextField({
  label,
  hint,
  error,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const field = useFieldStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={usePalette().muted}
        {...input}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          field.frame,
          field.text,
          input.multiline && styles.multiline,
          isFocused && field.focused,
          Boolean(error) && field.invalid,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    maxHeight: 180,
    paddingVertical: space.m,
    textAlignVertical: 'top',
  },
});
