import {RefreshControl, type RefreshControlProps} from 'react-native';
import {usePalette} from '../theme/theme';

// A scroll view passes its own props, and on Android itself, through its refresh control.
export function PullToRefresh(props: RefreshControlProps) {
  const {primary, surface} = usePalette();
  return (
    <RefreshControl
      {...props}
      tintColor={primary.strong}
      colors={[primary.strong]}
      progressBackgroundColor={surface}
    />
  );
}
