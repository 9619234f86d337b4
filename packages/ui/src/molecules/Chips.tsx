import {memo} from 'react';
import {ScrollView, View} from 'react-native';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palettes';
import {themedStyles, usePalette} from '../theme/theme';

interface ChipOption<Value> {
  value: Value;
  label: string;
  tone?: Tone;
  count?: number;
}

interface ChipsProps<Value> {
  label: string;
  options: ChipOption<Value>[];
  selected: Value | undefined;
  onSelect(value: Value): void;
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
    const text =
      count === undefined ? label : `${label} ${count.toLocaleString('en')}`;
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
}: ChipsProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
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
  );
}

const useStyles = themedStyles(({line}) => ({
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.l},
  row: {flexGrow: 1, gap: space.xs, paddingHorizontal: space.l},
  target: {flexGrow: 1, justifyContent: 'center'},
  chip: {
    paddingHorizontal: space.s,
    paddingVertical: 7,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: line,
  },
}));
