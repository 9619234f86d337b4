import {readAmount, readNumber, writeNumber} from '@companion/contract';
import {TextField, type TextFieldProps} from '@companion/ui';
import {Platform} from 'react-native';
import {useTypedText, type TypedProps} from './useTypedText';

type NumberFieldProps = TextFieldProps & TypedProps;

// The numeric pad of iOS has no minus sign.
const SIGNED_NUMBER_KEYS =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function plainNumber(text: string) {
  const {value} = readNumber(text);
  return value === undefined ? undefined : writeNumber(value);
}

export function NumberField(props: NumberFieldProps) {
  const typed = useTypedText(props, {read: plainNumber, write: plainNumber});
  return <TextField keyboardType={SIGNED_NUMBER_KEYS} {...props} {...typed} />;
}

export function AmountField({
  currency,
  ...props
}: NumberFieldProps & {currency: string}) {
  const plainAmount = (text: string) => readAmount(text, currency).amount;
  const typed = useTypedText(props, {read: plainAmount, write: plainAmount});
  return <TextField inputMode="decimal" {...props} {...typed} />;
}
