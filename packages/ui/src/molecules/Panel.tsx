import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Text} from '../atoms/Text';
import {radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palettes';
import {themedStyles, usePalette} from '../theme/theme';

/** A section of a page. With a tone, it has the stripe of the card that opened it. */
export function Panel({
  title,
  tone,
  children,
}: PropsWithChildren<{title?: string; tone?: Tone}>) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View
      style={[
        styles.panel,
        tone && [styles.striped, {borderStartColor: palette[tone].strong}],
      ]}>
      {title !== undefined && (
        <Text role="heading" variant="title" numberOfLines={4}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({surface, shadow}) => ({
  panel: {
    gap: space.m,
    padding: space.l,
    borderRadius: radius.card,
    backgroundColor: surface,
    boxShadow: shadow,
  },
  striped: {borderStartWidth: 7},
}));
