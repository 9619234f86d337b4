import {useContext, useEffect} from 'react';
import {BackHandler} from 'react-native';
import {ScreenFocusContext} from '../organisms/Sheet';

/** Takes over Android's back button while this component's screen is in front. */
export function useBackButton(onBack: () => void) {
  const isInFront = useContext(ScreenFocusContext);
  useEffect(() => {
    if (isInFront) {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }
  }, [isInFront, onBack]);
}
