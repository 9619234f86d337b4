import {ActivityIndicator, StyleSheet} from 'react-native';
import {t} from '../i18n';
import {space} from '../theme/metrics';
import {usePalette} from '../theme/theme';

export function Spinner({label = t('loading')}: {label?: string}) {
  return (
    <ActivityIndicator
      accessible
      aria-label={label}
      // A phone's indicator does not translate ARIA props.
      accessibilityLabel={label}
      color={usePalette().primary.strong}
      size="large"
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({spinner: {padding: space.l}});
