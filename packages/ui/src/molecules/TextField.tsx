import {useState, type ReactNode} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {space, TOUCH_TARGET} from '../theme/metrics';
import {usePalette} from '../theme/theme';
import {Field, useFieldStyles, type FieldProps} from './Field';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    /** A button at the end of the field. */
    accessory?: ReactNode;
  };

export function TextField({
  label,
  hint,
  error,
  onFocus,
  onBlur,
  accessory,
  ...input
}: TextFieldProps) {
  const field = useFieldStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View>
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
            Boolean(accessory) && styles.besideAccessory,
            isFocused && field.focused,
            Boolean(error) && field.invalid,
          ]}
        />
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  besideAccessory: {paddingEnd: TOUCH_TARGET},
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    justifyContent: 'center',
  },
  multiline: {
    minHeight: 96,
    maxHeight: 180,
    paddingVertical: space.m,
    textAlignVertical: 'top',
  },
});
