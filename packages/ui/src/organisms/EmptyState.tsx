import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {IconCircle} from '../atoms/IconCircle';
import {Column} from '../atoms/Stack';
import {Text} from '../atoms/Text';
import type {IconName} from '../theme/icons';
import {space} from '../theme/metrics';
import type {Tone} from '../theme/palettes';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** Stands where content would be: says why there is none, and what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <Column style={styles.emptyState}>
      <IconCircle icon={icon} tone={tone} size={76} />
      <Text role="heading" variant="title" centered numberOfLines={6}>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" centered>
          {message}
        </Text>
      )}
      {children ? <Column style={styles.action}>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  emptyState: {
    alignItems: 'center',
    maxWidth: 420,
    alignSelf: 'center',
    paddingHorizontal: space.l,
    paddingVertical: space.xl,
  },
  action: {minWidth: 180, marginTop: space.xs},
});
