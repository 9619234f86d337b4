import {useState} from 'react';
import type {TextInputProps} from 'react-native';

export interface TypedProps extends Pick<TextInputProps, 'onBlur'> {
  /** As a draft stores it: the same in every region, or the typed text while that cannot be read. */
  value: string;
  onChangeText(value: string): void;
}

interface Notation {
  /** Typed text as a stored value, if it can be read. */
  read(text: string): string | undefined;
  /** A stored value as it is shown, if it can be read. */
  write(value: string): string | undefined;
}

/** Props for a field that shows the text as it is typed, and what was read from it once it is left. */
export function useTypedText(
  {value, onChangeText, onBlur}: TypedProps,
  {read, write}: Notation,
): TypedProps {
  const [typed, setTyped] = useState<{text: string; value: string}>();
  return {
    value: typed?.value === value ? typed.text : (write(value) ?? value),
    onChangeText(text) {
      const next = read(text) ?? text;
      setTyped({text, value: next});
      onChangeText(next);
    },
    onBlur(event) {
      setTyped(undefined);
      onBlur?.(event);
    },
  };
}
