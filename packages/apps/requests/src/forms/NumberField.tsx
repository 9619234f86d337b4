import {readAmount, readNumber, writeNumber} from '@companion/contract';
import {formatPlainNumber, getRegion} from '@companion/core';
import {TextField, type TextFieldProps} from '@companion/ui';
import {Platform} from 'react-native';
import {useTypedText, type TypedProps} from './useTypedText';

type NumberFieldProps = TextFieldProps & TypedProps;

// The numeric pad of iOS has no minus sign.
const SIGNED_NUMBER_KEYS =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberField(props: NumberFieldProps) {
  const typed = useTypedText(props, {
    read(text) {
      const {value} = readNumber(text, getRegion().separators);
      return value === undefined ? undefined : writeNumber(value);
    },
    write(stored) {
      const {value} = readNumber(stored);
      return value === undefined ? undefined : formatPlainNumber(value);
    },
  });
  return <TextField keyboardType={SIGNED_NUMBER_KEYS} {...props} {...typed} />;
}

export function AmountField({
  currency,
  ...props
}: NumberFieldProps & {currency: string}) {
  const typed = useTypedText(props, {
    read: text => readAmount(text, currency, getRegion().separators).amount,
    write: stored =>
      readAmount(stored, currency).amount?.replace(
        '.',
        getRegion().separators.decimal,
      ),
  });
  return <TextField inputMode="decimal" {...props} {...typed} />;
}
