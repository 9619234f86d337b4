import {useEffect, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Button} from '../molecules/Button';
import {announce} from '../platform/announce';
import type {IconName} from '../theme/icons';
import {radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palettes';
import {InvertedTheme, themedStyles} from '../theme/theme';

const ABOVE_FOOTER = 84;

interface ToastContent {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress(): void};
}

/** Shows a passing message, and speaks it. */
export function showToast(content: ToastContent) {
  announce(content.message);
  Toast.show({
    type: 'message',
    visibilityTime: content.action ? 7000 : 4000,
    props: content,
  });
}

export const hideToast = () => Toast.hide();

let shownHeight = 0;
const heightListeners = new Set<() => void>();

function setShownHeight(height: number) {
  shownHeight = height;
  heightListeners.forEach(listener => listener());
}

function onHeightChange(listener: () => void) {
  heightListeners.add(listener);
  return () => heightListeners.delete(listener);
}

/** Zero while there is no toast. */
export const useToastHeight = () =>
  useSyncExternalStore(onHeightChange, () => shownHeight);

function ToastCard({message, tone = 'success', icon, action}: ToastContent) {
  const styles = useStyles();
  useEffect(() => () => setShownHeight(0), []);
  const act = () => {
    hideToast();
    action?.onPress();
  };
  return (
    <View
      testID="toast"
      onLayout={({nativeEvent}) => setShownHeight(nativeEvent.layout.height)}
      style={styles.toast}>
      <Icon
        name={icon ?? (tone === 'success' ? 'approve' : 'info')}
        tone={tone}
        size={20}
      />
      <Text variant="small" maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </Text>
      {action && <Button look="plain" label={action.label} onPress={act} />}
    </View>
  );
}

// The library only slides a toast away, where a screen reader would still find it.
const config: ToastConfig = {
  message: ({isVisible, props}: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
  success: () => null,
};

/** In the opposite palette, so that a toast is never taken for one of the cards beneath it. */
export function Toasts() {
  return (
    <InvertedTheme>
      <Toast
        config={config}
        position="bottom"
        bottomOffset={useSafeAreaInsets().bottom + ABOVE_FOOTER}
      />
    </InvertedTheme>
  );
}

const useStyles = themedStyles(({surface, shadow}) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '93%',
    maxWidth: 520,
    minHeight: 54,
    paddingStart: space.l,
    paddingEnd: space.xs,
    borderRadius: radius.card,
    backgroundColor: surface,
    boxShadow: shadow,
  },
  message: {flex: 1, paddingVertical: space.s},
}));
