import {formatAmount} from '@companion/contract';
import {formatDate} from '@companion/core';
import {Divider, IconLine, isolateDirection, Row, Text} from '@companion/ui';
import {StyleSheet, View} from 'react-native';
import type {PayloadOf} from '../Kind';
import {t} from './i18n';

export function ClaimDetails({
  payload: {lines, currency, total},
}: {
  payload: PayloadOf<'expense'>;
}) {
  return (
    <>
      {lines.map(({date, category, amount, description, receiptUri}, index) => (
        <Row key={index} accessible wrap spread style={styles.line}>
          <View style={styles.words}>
            <Text>
              {description || category || t('line', {number: index + 1})}
            </Text>
            <Text variant="small" tone="muted">
              {[
                description && isolateDirection(category),
                date && formatDate(date),
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            {receiptUri ? (
              <IconLine icon="attach" text={t('hasReceipt')} />
            ) : null}
          </View>
          {amount ? <Text>{formatAmount(amount, currency)}</Text> : null}
        </Row>
      ))}
      <Divider />
      <Row accessible wrap spread>
        <Text variant="strong">{t('total')}</Text>
        <Text variant="strong">{formatAmount(total, currency)}</Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start'},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 170},
});
