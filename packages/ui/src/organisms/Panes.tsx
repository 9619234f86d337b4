import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {hiddenStyle} from '../platform/hiddenStyle';
import {TapScope} from '../tapGuard';

const MAX_KEPT = 6;

interface PanesProps<Name> {
  current: Name;
  /** Memoise what it returns, so that hidden panes cost nothing. */
  children(name: Name, isShown: boolean): ReactNode;
}

/** Shows one pane and keeps the last few mounted, so that going back is instant and finds the same place. */
export function Panes<Name extends string>({
  current,
  children,
}: PanesProps<Name>) {
  const [kept, setKept] = useState([current]);
  if (!kept.includes(current)) {
    setKept([...kept, current].slice(-MAX_KEPT));
  }
  return (
    <View style={styles.frame}>
      {kept.map(name => (
        <View
          key={name}
          aria-hidden={name !== current}
          style={[
            StyleSheet.absoluteFill,
            name !== current && styles.hiddenStyle,
          ]}>
          <TapScope>{children(name, name === current)}</TapScope>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({frame: {flex: 1}, hiddenStyle});
