import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Row} from '../atoms/Stack';
import {Text} from '../atoms/Text';
import {t} from '../i18n';
import {IconButton} from '../molecules/IconButton';
import {radius, space} from '../theme/metrics';
import {themedStyles} from '../theme/theme';

export interface HeaderPanelProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  actions?: ReactNode;
}

/** The top of every screen: its title, then any search or filters. */
export function HeaderPanel({
  title,
  subtitle,
  onBack,
  actions,
  children,
}: PropsWithChildren<HeaderPanelProps>) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, {paddingTop: useSafeAreaInsets().top}]}>
      <Row gap="xs" style={[styles.bar, onBack && styles.barWithBack]}>
        {onBack && (
          <IconButton icon="back" label={t('back')} onPress={onBack} />
        )}
        <View style={styles.title}>
          <Text
            role="heading"
            variant={onBack ? 'title' : 'heading'}
            numberOfLines={2}
            // A tab's title starts larger, and must still fit beside its actions.
            maxFontSizeMultiplier={onBack ? 1.4 : 1.25}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="small"
              tone="muted"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </Row>
      {children ? <View style={styles.filters}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(({surface, shadow}) => ({
  panel: {
    zIndex: 1,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
    backgroundColor: surface,
    boxShadow: shadow,
  },
  bar: {minHeight: 56, paddingStart: space.l, paddingEnd: space.xs},
  barWithBack: {paddingStart: space.xs},
  title: {flex: 1, paddingVertical: space.xs},
  filters: {gap: space.xs, paddingHorizontal: space.l, paddingBottom: 6},
}));
