import {Text, themedStyles} from '@companion/ui';
import {View} from 'react-native';

export type Mark = 'holiday' | 'pending' | 'approved';

/** Each has a shape of its own as well as a colour. */
export function DayMark({mark, onSolid}: {mark: Mark; onSolid?: boolean}) {
  const styles = useStyles();
  return <View style={[styles[mark], onSolid && styles.onSolid]} />;
}

/** The part of a day that is never worked. */
export type Rest = 'day' | 'morning' | 'afternoon';

/** Fills its parent, or the half of it that stands for the morning or the afternoon. */
export function RestShade({rest, radius}: {rest: Rest; radius: number}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.shade,
        {borderRadius: radius},
        rest !== 'day' && styles[rest],
      ]}
    />
  );
}

export function RestSwatch({rest}: {rest: Rest}) {
  return (
    <View style={useStyles().swatch}>
      <RestShade rest={rest} radius={3} />
    </View>
  );
}

/** How many colleagues are off. The day's label names them. */
export function OthersCount({count}: {count: number}) {
  return (
    <Text
      variant="caption"
      tone="withdrawn"
      centered
      maxFontSizeMultiplier={1}
      style={useStyles().others}>
      {count}
    </Text>
  );
}

const useStyles = themedStyles(
  ({danger, waiting, success, neutral, withdrawn, line, onSolid}) => ({
    shade: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      start: 0,
      end: 0,
      backgroundColor: neutral.fill,
    },
    morning: {end: '50%', borderTopEndRadius: 0, borderBottomEndRadius: 0},
    afternoon: {
      start: '50%',
      borderTopStartRadius: 0,
      borderBottomStartRadius: 0,
    },
    swatch: {
      width: 14,
      height: 14,
      borderRadius: 4,
      borderWidth: 1,
      borderColor: line,
    },
    others: {
      minWidth: 13,
      paddingHorizontal: 3,
      borderRadius: 7,
      overflow: 'hidden',
      fontSize: 10,
      lineHeight: 12,
      backgroundColor: withdrawn.fill,
    },
    // Marks are drawn with borders alone, so that one colour changes any of them.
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
  }),
);
