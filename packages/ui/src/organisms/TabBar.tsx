import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import type {IconName} from '../theme/icons';
import {radius, space} from '../theme/metrics';
import {themedStyles} from '../theme/theme';

const MAX_SHOWN_COUNT = 99;

export function TabBar({children}: React.PropsWithChildren) {
  const {left, right, bottom} = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[
        useStyles().bar,
        {paddingLeft: left, paddingRight: right, paddingBottom: bottom},
      ]}>
      {children}
    </View>
  );
}

interface TabProps {
  icon: IconName;
  label: string;
  /** The label with its count spelt out. */
  fullLabel: string;
  count: number;
  selected: boolean;
  onPress(): void;
}

export function Tab({
  icon,
  label,
  fullLabel,
  count,
  selected,
  onPress,
}: TabProps) {
  const styles = useStyles();
  const tone = selected ? 'primary' : undefined;
  return (
    <Touchable
      role="tab"
      aria-label={fullLabel}
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}>
      <Text
        variant="caption"
        tone={tone ?? 'muted'}
        maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon name={icon} size={20} tone={tone} />
        {count > 0 && (
          <Text
            variant="caption"
            tone="onSolid"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.count}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({surface, shadow, primary, solid}) => ({
  bar: {
    flexDirection: 'row',
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
    backgroundColor: surface,
    boxShadow: shadow,
  },
  tab: {
    // The label comes first, as it does when spoken.
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    flexGrow: 1,
    minWidth: '20%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.s,
  },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  selected: {backgroundColor: primary.fill},
  count: {
    position: 'absolute',
    top: -5,
    start: 34,
    minWidth: 22,
    paddingHorizontal: 4,
    borderWidth: 2,
    borderRadius: 11,
    overflow: 'hidden',
    borderColor: surface,
    backgroundColor: solid,
  },
}));
