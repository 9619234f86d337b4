import {StyleSheet, View} from 'react-native';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import type {IconName} from '../theme/icons';
import {space} from '../theme/metrics';
import type {Tone} from '../theme/palettes';

interface IconLineProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  numberOfLines?: number;
}

export function IconLine({icon, text, tone, numberOfLines}: IconLineProps) {
  return (
    <View style={styles.line}>
      <Icon name={icon} tone={tone} size={13} />
      <Text
        variant="small"
        tone={tone ?? 'muted'}
        numberOfLines={numberOfLines}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    flexShrink: 1,
  },
});
