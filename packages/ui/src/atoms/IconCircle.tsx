import {StyleSheet, View} from 'react-native';
import type {IconName} from '../theme/icons';
import type {Tone} from '../theme/palettes';
import {usePalette} from '../theme/theme';
import {Icon} from './Icon';

/** An icon on a tinted disc. */
export function IconCircle({
  icon,
  tone = 'primary',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  const backgroundColor = usePalette()[tone].fill;
  return (
    <View
      style={[
        styles.disc,
        {backgroundColor, width: size, height: size, borderRadius: size / 2},
      ]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center'},
});
