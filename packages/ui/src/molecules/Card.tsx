import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {MaxLinesContext} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {hideToast} from '../organisms/Toasts';
import {radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palettes';
import {themedStyles, usePalette} from '../theme/theme';

const MAX_LINES = 4;

/** A row of a list: a status stripe, lines of text, and a chevron. It is read out as its text. */
export function Card({
  tone,
  onPress,
  children,
}: PropsWithChildren<{tone: Tone; onPress(): void}>) {
  const styles = useStyles();
  const borderStartColor = usePalette()[tone].strong;
  const open = () => {
    // A toast about the list has no place over what opens from it.
    hideToast();
    onPress();
  };
  return (
    <Touchable
      testID="card"
      onPress={open}
      style={[styles.card, {borderStartColor}]}>
      <View style={styles.lines}>
        <MaxLinesContext value={MAX_LINES}>{children}</MaxLinesContext>
      </View>
      <View style={styles.chevron} />
    </Touchable>
  );
}

const useStyles = themedStyles(({surface, shadow, muted}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: space.m,
    marginTop: 10,
    padding: space.m,
    paddingEnd: space.s,
    borderRadius: radius.card,
    borderStartWidth: 7,
    backgroundColor: surface,
    boxShadow: shadow,
  },
  lines: {flex: 1, gap: space.xs},
  // Two borders cost a list far less than an icon in every row.
  chevron: {
    width: 8,
    height: 8,
    marginStart: 1,
    marginEnd: 5,
    borderTopWidth: 1.5,
    borderEndWidth: 1.5,
    borderColor: muted,
    transform: [{rotate: '45deg'}],
  },
}));
