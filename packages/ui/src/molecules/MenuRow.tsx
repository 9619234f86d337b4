import {StyleSheet} from 'react-native';
import {IconCircle} from '../atoms/IconCircle';
import {Icon} from '../atoms/Icon';
import {Column} from '../atoms/Stack';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import type {IconName} from '../theme/icons';
import {space} from '../theme/metrics';

interface MenuRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  onPress(): void;
}

/** A line that leads somewhere. */
export function MenuRow({icon, label, hint, onPress}: MenuRowProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconCircle icon={icon} />
      <Column grow style={styles.words}>
        <Text variant="strong" numberOfLines={4}>
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </Column>
      <Icon name="forward" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  words: {gap: 0},
});
