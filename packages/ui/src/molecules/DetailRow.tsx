import {StyleSheet} from 'react-native';
import {Row} from '../atoms/Stack';
import {Text} from '../atoms/Text';

/** A label and its value: side by side when they fit, and one over the other when they don't. */
export function DetailRow({label, value}: {label: string; value: string}) {
  return (
    <Row accessible wrap spread gap="l" style={styles.row}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({row: {rowGap: 0}});
