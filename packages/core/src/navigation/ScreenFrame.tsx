import {ScreenFocusContext} from '@companion/ui';
import {useIsFocused} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {CrashBoundary} from '../components/CrashBoundary';

/** Goes around every screen and tab. */
export function ScreenFrame(props: ComponentProps<typeof CrashBoundary>) {
  return (
    <ScreenFocusContext value={useIsFocused()}>
      <CrashBoundary {...props} />
    </ScreenFocusContext>
  );
}
