import {themedStyles} from '@companion/ui';
import {View} from 'react-native';

export type Mark = 'holiday' | 'pending' | 'approved';

/** Each has a shape of its own as well as a colour. */
export function DayMark({mark, onSolid}: {mark: Mark; onSolid?: boolean}) {
  const styles = useStyles();
  return <View style={[styles[mark], onSolid && styles.onSolid]} />;
}

// Drawn with borders alone, so that one colour changes any of them.
const useStyles = themedStyles(({danger, waiting, success, onSolid}) => ({
  holiday: {
    width: 6,
    height: 6,
    borderWidth: 3,
    borderColor: danger.text,
    transform: [{rotate: '45deg'}],
  },
  pending: {
    width: 8,
    height: 8,
    borderRadius: 4,
    borderWidth: 2,
    borderColor: waiting.strong,
  },
  approved: {
    width: 12,
    height: 4,
    borderRadius: 2,
    borderWidth: 2,
    borderColor: success.text,
  },
  onSolid: {borderColor: onSolid},
}));
