import {useContext, useEffect, useState, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createLayoutStore} from '../layoutStore';
import {useKeyboardHidesFooter} from '../shortWindow';
import {radius, space} from '../theme/metrics';
import {themedStyles} from '../theme/theme';
import {ScreenFocusContext} from './Sheet';

/** How far down the window the footer in front begins, so that a toast can stay above it. */
export const footerTop = createLayoutStore<number | undefined>(undefined);

export function Footer({children}: PropsWithChildren) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const isHidden = useKeyboardHidesFooter();
  const isInFront = useContext(ScreenFocusContext);
  const [top, setTop] = useState<number>();
  useEffect(() => {
    if (isInFront && !isHidden && top) {
      footerTop.set(top);
      return () => footerTop.set(undefined);
    }
  }, [isInFront, isHidden, top]);

  return (
    <View
      testID="footer"
      onLayout={({nativeEvent}) => setTop(nativeEvent.layout.y)}
      style={[
        styles.footer,
        {paddingBottom: Math.max(bottom, space.m)},
        isHidden && styles.hidden,
      ]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({surface, shadow}) => ({
  footer: {
    gap: space.s,
    padding: space.m,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
    backgroundColor: surface,
    boxShadow: shadow,
  },
  hidden: {display: 'none'},
}));
