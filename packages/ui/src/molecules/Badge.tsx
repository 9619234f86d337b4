import {StyleSheet} from 'react-native';
import {Text} from '../atoms/Text';
import {radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palettes';
import {usePalette} from '../theme/theme';

export function Badge({label, tone}: {label: string; tone: Tone}) {
  const {fill, strong} = usePalette()[tone];
  return (
    <Text
      variant="label"
      tone={tone}
      style={[styles.badge, {backgroundColor: fill, borderColor: strong}]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderWidth: 2,
    borderRadius: radius.control,
    paddingHorizontal: space.s,
    overflow: 'hidden',
  },
});
