import {useEffect} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {Icon} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Button} from '../molecules/Button';
import {announce} from '../platform/announce';
import {createLayoutStore} from '../layoutStore';
import {shorten} from '../shorten';
import {useKeyboardTop} from '../shortWindow';
import type {IconName} from '../theme/icons';
import {radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palettes';
import {InvertedTheme, themedStyles} from '../theme/theme';
import {footerTop} from './Footer';

const ABOVE_TAB_BAR = 84;
const MAX_MESSAGE_LENGTH = 240;
// Sliding in, it would cross the tab bar or the footer, and take a tap that was meant for them.
const NO_SLIDE = {type: 'timing', duration: 0} as const;

interface ToastContent {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress(): void};
  /** False leaves it up until it is hidden or replaced. */
  autoHide?: boolean;
}

let latest: ToastContent | undefined;

/** Shows a passing message, and speaks it. Returns a function that hides it, unless another has replaced it. */
export function showToast(content: ToastContent) {
  const message = shorten(content.message, MAX_MESSAGE_LENGTH);
  announce(message);
  latest = content;
  Toast.show({
    type: 'message',
    autoHide: content.autoHide ?? true,
    visibilityTime: content.action ? 7000 : 4000,
    props: {...content, message},
  });
  return () => {
    if (latest === content) {
      hideToast();
    }
  };
}

export const hideToast = () => Toast.hide();

const toastHeight = createLayoutStore<number>(0);

/** Zero while there is no toast. */
export const useToastHeight = toastHeight.useValue;

function ToastCard({message, tone = 'success', icon, action}: ToastContent) {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const {bottom} = useSafeAreaInsets();
  const keyboardTop = useKeyboardTop();
  // A footer has already risen above the keyboard.
  const top = footerTop.useValue() ?? keyboardTop;
  // Not the library's offset, which is fixed when the toast is shown: the footer may change under it.
  const marginBottom = top ? height - top + space.s : bottom + ABOVE_TAB_BAR;
  useEffect(() => () => toastHeight.set(0), []);
  const act = () => {
    hideToast();
    action?.onPress();
  };
  return (
    <View
      testID="toast"
      onLayout={({nativeEvent}) => toastHeight.set(nativeEvent.layout.height)}
      style={[styles.toast, {marginBottom}]}>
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
        bottomOffset={0}
        animationConfig={NO_SLIDE}
        // The library would do it on iOS only, so the card does it.
        avoidKeyboard={false}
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
