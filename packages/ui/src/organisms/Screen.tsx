import type {PropsWithChildren, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardAwareScrollView} from '../platform/KeyboardAwareScrollView';
import {TapScope} from '../tapGuard';
import {space} from '../theme/metrics';
import {themedStyles} from '../theme/theme';
import {Footer} from './Footer';

/** The frame of a screen: clear of the notch in landscape, and of the keyboard. */
export function Screen({
  footer,
  children,
}: PropsWithChildren<{footer?: ReactNode}>) {
  const styles = useStyles();
  const {left, right} = useSafeAreaInsets();
  return (
    // Edge to edge, Android no longer resizes the window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
      <TapScope>
        {children}
        {footer ? <Footer>{footer}</Footer> : null}
      </TapScope>
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling body of panels. */
export function Page({
  centered,
  ...props
}: Omit<ScrollViewProps, 'onLayout' | 'onScroll'> & {
  centered?: boolean;
  ref?: React.Ref<ScrollView>;
}) {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.page,
        {paddingBottom: bottom + space.l},
        centered && [styles.centered, {paddingTop: top + space.l}],
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({page}) => ({
  screen: {flex: 1, backgroundColor: page},
  page: {
    width: '100%',
    maxWidth: 720,
    alignSelf: 'center',
    gap: space.m,
    padding: space.m,
  },
  centered: {
    flexGrow: 1,
    maxWidth: 480,
    justifyContent: 'center',
    gap: space.l,
    padding: space.xl,
  },
}));
