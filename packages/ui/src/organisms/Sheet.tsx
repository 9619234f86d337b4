import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  Animated,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Row} from '../atoms/Stack';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {t} from '../i18n';
import {IconButton} from '../molecules/IconButton';
import {KeyboardAwareScrollView} from '../platform/KeyboardAwareScrollView';
import {TapScope} from '../tapGuard';
import {radius, space} from '../theme/metrics';
import {themedStyles} from '../theme/theme';
import {useKeyboardHidesFooter} from '../shortWindow';

const RISE = 48;

/** False under a screen that another has covered. A sheet floats over every screen, so it then hides. */
export const ScreenFocusContext = createContext(true);

interface SheetProps {
  title: string;
  /** From the close button, the backdrop, or Android's back button. */
  onClose(): void;
  footer?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  footer,
  children,
}: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const isInFront = useContext(ScreenFocusContext);
  const {top, bottom} = useSafeAreaInsets();
  const keyboardHidesFooter = useKeyboardHidesFooter();
  const [translateY] = useState(() => new Animated.Value(RISE));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(reduced =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: reduced ? 0 : 140,
        useNativeDriver: true,
      }).start(),
    );
  }, [translateY]);

  return (
    // Keep it transparent and without an `animationType`. On iOS a screen that is popped in the same
    // commit would otherwise collide with the dismissal. For the same reason, never nest two sheets.
    <Modal
      visible={isInFront}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <TapScope>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, {paddingTop: top + space.s}]}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              {
                paddingBottom: Math.max(bottom, space.l),
                transform: [{translateY}],
              },
            ]}>
            <View style={styles.grip} />
            <Row style={styles.bar}>
              <Text
                role="heading"
                variant="title"
                numberOfLines={3}
                maxFontSizeMultiplier={1.4}
                style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                tone="neutral"
                label={t('close')}
                onPress={onClose}
              />
            </Row>
            <KeyboardAwareScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}>
              {children}
            </KeyboardAwareScrollView>
            {footer ? (
              <View
                style={[styles.footer, keyboardHidesFooter && styles.hidden]}>
                {footer}
              </View>
            ) : null}
          </Animated.View>
          <Touchable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </KeyboardAvoidingView>
      </TapScope>
    </Modal>
  );
}

const useStyles = themedStyles(({scrim, surface, line}) => ({
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: scrim},
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: surface,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.s,
    borderRadius: 2,
    backgroundColor: line,
  },
  bar: {paddingStart: space.l, paddingEnd: space.xs},
  title: {flex: 1},
  body: {gap: space.m, paddingHorizontal: space.l, paddingVertical: space.xs},
  footer: {gap: space.s, paddingHorizontal: space.l, paddingTop: space.m},
  hidden: {display: 'none'},
}));
