import {memo} from 'react';
import {View} from 'react-native';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {space} from '../theme/metrics';
import {themedStyles, usePalette} from '../theme/theme';
import {Field, type FieldProps} from './Field';

interface ToggleProps extends Omit<FieldProps, 'hint'> {
  /** A switch takes effect at once; a checkbox is an answer in a form. */
  role?: 'checkbox' | 'switch';
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export const Toggle = memo(
  ({
    role = 'checkbox',
    label,
    error,
    value,
    onChange,
    disabled,
  }: ToggleProps) => {
    const styles = useStyles();
    const {onSolid} = usePalette();
    return (
      <Field error={error}>
        <Touchable
          role={role}
          aria-label={label}
          aria-checked={value}
          disabled={disabled}
          onPress={() => onChange(!value)}
          style={[
            styles.row,
            role === 'switch' && styles.switchRow,
            disabled && styles.disabled,
          ]}>
          {role === 'switch' ? (
            <View style={[styles.outline, styles.track, value && styles.on]}>
              <View style={[styles.thumb, value && styles.thumbOn]} />
            </View>
          ) : (
            <View style={[styles.outline, styles.box, value && styles.on]}>
              {value && <Icon name="check" size={18} color={onSolid} />}
            </View>
          )}
          <Text>{label}</Text>
        </Touchable>
      </Field>
    );
  },
);

const useStyles = themedStyles(({fieldBorder, solid, onSolid}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  switchRow: {flexDirection: 'row-reverse', justifyContent: 'space-between'},
  disabled: {opacity: 0.45},
  outline: {borderWidth: 2, borderColor: fieldBorder, justifyContent: 'center'},
  box: {width: 24, height: 24, borderRadius: 5, alignItems: 'center'},
  track: {width: 50, height: 30, borderRadius: 15, paddingHorizontal: 3},
  on: {backgroundColor: solid, borderColor: solid},
  thumb: {
    width: 20,
    height: 20,
    borderRadius: 10,
    backgroundColor: fieldBorder,
  },
  thumbOn: {alignSelf: 'flex-end', backgroundColor: onSolid},
}));
