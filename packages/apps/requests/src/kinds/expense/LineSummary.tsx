import type {ExpenseLine} from '@companion/contract';
import {formatDate, formatMoney} from '@companion/core';
import {IconLine, isolateDirection, Row, Text} from '@companion/ui';
import {StyleSheet, View} from 'react-native';
import {t} from './i18n';

interface LineSummaryProps {
  /** A date or an amount that cannot be read yet is empty. */
  line: Omit<ExpenseLine, 'receiptUri'>;
  number: number;
  currency: string;
  hasReceipt: boolean;
}

export function LineSummary({
  line: {date, category, amount, description},
  number,
  currency,
  hasReceipt,
}: LineSummaryProps) {
  return (
    <Row wrap spread style={styles.line}>
      <View style={styles.words}>
        <Text>{description || category || t('line', {number})}</Text>
        <Text variant="small" tone="muted">
          {[description && isolateDirection(category), date && formatDate(date)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {hasReceipt && <IconLine icon="attach" text={t('hasReceipt')} />}
      </View>
      {amount ? <Text>{formatMoney(amount, currency)}</Text> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start'},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 170},
});
