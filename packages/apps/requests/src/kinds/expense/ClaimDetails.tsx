import {formatAmount} from '@companion/contract';
import {Divider, Row, Text} from '@companion/ui';
import {View} from 'react-native';
import type {PayloadOf} from '../Kind';
import {t} from './i18n';
import {LineSummary} from './LineSummary';

export function ClaimDetails({
  payload: {lines, currency, total},
}: {
  payload: PayloadOf<'expense'>;
}) {
  return (
    <>
      {lines.map((line, index) => (
        <View key={index} accessible>
          <LineSummary
            line={line}
            number={index + 1}
            currency={currency}
            hasReceipt={Boolean(line.receiptUri)}
          />
        </View>
      ))}
      <Divider />
      <Row accessible wrap spread>
        <Text variant="strong">{t('total')}</Text>
        <Text variant="strong">{formatAmount(total, currency)}</Text>
      </Row>
    </>
  );
}
