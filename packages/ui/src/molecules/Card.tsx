import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {MaxLinesContext} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {hideToast} from '../organisms/Toasts';
import {radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palettes';
import {themedStyles} from '../theme/theme';
import {toneStyles} from '../theme/toneStyles';

const MAX_LINES = 4;

interface CardProps {
  tone: Tone;
  onPress(): void;
  onLongPress?(): void;
  /** For a list that is worked through, where more rows on screen matter most. It limits its own lines. */
  dense?: boolean;
  /** While its list is selecting, a card is a checkbox. */
  checked?: boolean;
}

/** A row of a list: a status stripe, lines of text, and a chevron. It is read out as its text. */
export function Card({
  tone,
  onPress,
  onLongPress,
  dense,
  checked,
  children,
}: PropsWithChildren<CardProps>) {
  const styles = useStyles();
  const stripe = useStripes()[tone];
  const isCheckbox = checked !== undefined;
  const open = () => {
    // A toast about the list has no place over what opens from it.
    hideToast();
    onPress();
  };
  return (
    <Touchable
      testID="card"
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={checked}
      onPress={open}
      onLongPress={onLongPress}
      style={[
        styles.card,
        dense && styles.dense,
        checked && styles.checked,
        stripe,
      ]}>
      {dense ? (
        children
      ) : (
        <MaxLinesContext value={MAX_LINES}>{children}</MaxLinesContext>
      )}
      {!isCheckbox && <View style={styles.chevron} />}
    </Touchable>
  );
}

const useStripes = toneStyles(({strong}) => ({borderStartColor: strong}));

const useStyles = themedStyles(({surface, shadow, muted, primary}) => ({
  card: {
    justifyContent: 'center',
    gap: space.xs,
    marginHorizontal: space.m,
    marginTop: 10,
    padding: space.m,
    paddingEnd: 26,
    borderRadius: radius.card,
    borderStartWidth: 7,
    backgroundColor: surface,
    boxShadow: shadow,
  },
  dense: {gap: 1, marginTop: space.s, paddingVertical: 7, paddingStart: 10},
  checked: {backgroundColor: primary.fill},
  // Two borders cost a list far less than an icon in every row.
  chevron: {
    position: 'absolute',
    end: 13,
    width: 8,
    height: 8,
    borderTopWidth: 1.5,
    borderEndWidth: 1.5,
    borderColor: muted,
    transform: [{rotate: '45deg'}],
  },
}));
