import {View} from 'react-native';
import {themedStyles} from '../theme/theme';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.done, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = themedStyles(({primary}) => ({
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: primary.fill,
  },
  done: {height: 8, backgroundColor: primary.strong},
}));
