import type {PropsWithChildren} from 'react';
import {Column} from '../atoms/Stack';
import {fontOf, Text} from '../atoms/Text';
import {radius, space, TOUCH_TARGET} from '../theme/metrics';
import {themedStyles} from '../theme/theme';
import {useAnnouncement} from '../useAnnouncement';
import {IconLine} from './IconLine';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<Partial<FieldProps>>) {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {label !== undefined && (
        <Text variant="label" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? <IconLine icon="alert" tone="danger" text={error} /> : null}
      {hint && !error ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = themedStyles(palette => ({
  frame: {
    minHeight: TOUCH_TARGET,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.surface,
  },
  text: {
    fontSize: fontOf('body').fontSize,
    color: palette.text,
    paddingHorizontal: space.m,
  },
  focused: {
    borderColor: palette.primary.strong,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: palette.primary.strong,
  },
  invalid: {
    borderColor: palette.danger.strong,
    outlineColor: palette.danger.strong,
  },
}));
