import {memo, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {shorten} from '../shorten';
import {radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palettes';
import {themedStyles, usePalette} from '../theme/theme';

const MAX_LABEL_LENGTH = 40;

interface ChipOption<Value> {
  value: Value;
  label: string;
  tone?: Tone;
  /** As the phone's region writes it. */
  count?: string;
}

interface ChipsProps<Value> {
  label: string;
  options: ChipOption<Value>[];
  selected: Value | undefined;
  onSelect(value: Value): void;
  /** On the page, and not in a header panel. */
  onPage?: boolean;
}

interface ChipProps extends ChipOption<string> {
  isSelected: boolean;
  onSelect(value: string): void;
}

const Chip = memo(
  ({
    value,
    label,
    tone = 'primary',
    count,
    isSelected,
    onSelect,
  }: ChipProps) => {
    const styles = useStyles();
    const {fill, strong} = usePalette()[tone];
    const name = shorten(label, MAX_LABEL_LENGTH);
    const text = count === undefined ? name : `${name} ${count}`;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={text}
        onPress={() => onSelect(value)}
        style={styles.target}>
        <View
          style={[
            styles.chip,
            isSelected && {backgroundColor: fill, borderColor: strong},
          ]}>
          <Text
            variant={isSelected ? 'label' : 'small'}
            tone={isSelected ? tone : 'muted'}
            centered>
            {text}
          </Text>
        </View>
      </Touchable>
    );
  },
);

/** One choice among a few. The chips fill the width, and scroll when they need more. */
export function Chips<Value extends string>({
  label,
  options,
  selected,
  onSelect,
  onPage,
}: ChipsProps<Value>) {
  const styles = useStyles();
  const hint = [styles.hint, onPage && styles.onPage];
  const extent = useRef({offset: 0, shown: 0, whole: 0});
  const [hasMoreBefore, setMoreBefore] = useState(false);
  const [hasMoreAfter, setMoreAfter] = useState(false);
  function track(change: Partial<typeof extent.current>) {
    const {offset, shown, whole} = Object.assign(extent.current, change);
    setMoreBefore(offset > space.l);
    setMoreAfter(shown > 0 && whole - shown - offset > space.l);
  }
  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({nativeEvent}) =>
          track({offset: nativeEvent.contentOffset.x})
        }
        onLayout={({nativeEvent}) => track({shown: nativeEvent.layout.width})}
        onContentSizeChange={whole => track({whole})}
        contentContainerStyle={styles.row}>
        {options.map(option => (
          <Chip
            key={option.value}
            {...option}
            isSelected={option.value === selected}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
      {hasMoreBefore && (
        <View style={[hint, styles.before]}>
          <Icon name="back" size={14} tone="primary" />
        </View>
      )}
      {hasMoreAfter && (
        <View testID="more-chips" style={[hint, styles.after]}>
          <Icon name="forward" size={14} tone="primary" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({line, surface, page}) => ({
  frame: {flexShrink: 0, marginHorizontal: -space.l},
  // A chip that happens to end at the edge would otherwise look like the last.
  hint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: surface,
    pointerEvents: 'none',
  },
  onPage: {backgroundColor: page},
  before: {start: 0},
  after: {end: 0},
  row: {flexGrow: 1, gap: space.xs, paddingHorizontal: space.l},
  target: {flexGrow: 1, justifyContent: 'center', paddingVertical: space.xs},
  chip: {
    paddingHorizontal: space.s,
    paddingVertical: 7,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: line,
  },
}));
