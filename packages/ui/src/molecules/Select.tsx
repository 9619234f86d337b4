import {t} from '../i18n';
import type {SelectOption} from '../platform/pickerShared';
import {PickerControl} from '../platform/PickerControl';
import {Field, useFieldStyles, type FieldProps} from './Field';

interface SelectProps extends Omit<FieldProps, 'hint'> {
  options: SelectOption[];
  /** One that is not among the options reads as "Choose…". */
  value: string;
  onChange(value: string): void;
  /** For a filter, whose options say what it is. */
  hideLabel?: boolean;
  /** For screen readers, where several share a label. */
  fullLabel?: string;
}

export function Select({
  label,
  error,
  options,
  value,
  onChange,
  hideLabel,
  fullLabel,
}: SelectProps) {
  const field = useFieldStyles();
  const chosen = options.find(option => option.value === value);
  const shown = chosen ?? {value: '', label: t('choose')};
  return (
    <Field label={hideLabel ? undefined : label} error={error}>
      <PickerControl
        label={fullLabel ?? label}
        shown={shown.label}
        options={chosen ? options : [shown, ...options]}
        value={shown.value}
        onChange={onChange}
        style={[field.frame, Boolean(error) && field.invalid]}
      />
    </Field>
  );
}
