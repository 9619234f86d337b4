import {formatMoney, STATUS_DISPLAY, Thumbnail} from '@companion/core';
import {Badge, Column, Divider, IconLine, Row, Text} from '@companion/ui';
import {StyleSheet} from 'react-native';
import {useRequestFiles} from '../../components/requestFiles';
import type {PayloadOf} from '../Kind';
import {t} from './i18n';
import {LineSummary} from './LineSummary';

type Claim = PayloadOf<'expense'>;

interface ClaimLineProps {
  line: Claim['lines'][number];
  number: number;
  currency: string;
  showsOutcome: boolean;
}

function ClaimLine({line, number, currency, showsOutcome}: ClaimLineProps) {
  const {receiptUri, status, comment} = line;
  const fileAt = useRequestFiles();
  const receipt = receiptUri && fileAt(receiptUri);
  return (
    <Row gap="m" style={styles.line}>
      <Column accessible grow gap="xs">
        <LineSummary
          line={line}
          number={number}
          currency={currency}
          hasReceipt={Boolean(receiptUri) && !receipt}
        />
        {showsOutcome && status && (
          <Row wrap>
            <Badge {...STATUS_DISPLAY[status]} />
            {comment ? <IconLine icon="comment" text={comment} /> : null}
          </Row>
        )}
      </Column>
      {receipt ? (
        <Thumbnail file={receipt} label={t('receipt.open', {number})} />
      ) : null}
    </Row>
  );
}

export function ClaimDetails({
  payload: {lines, currency, total},
}: {
  payload: Claim;
}) {
  const isMixed = lines.some(
    ({status, comment}) => comment || status !== lines[0]?.status,
  );
  const count = lines.filter(({amount}) => !amount).length;
  return (
    <>
      {lines.map((line, index) => (
        <ClaimLine
          key={index}
          line={line}
          number={index + 1}
          currency={currency}
          showsOutcome={isMixed}
        />
      ))}
      <Divider />
      <Row accessible wrap spread>
        <Text variant="strong">
          {count > 0 ? t('total.partial', {count}) : t('total')}
        </Text>
        <Text variant="strong">{formatMoney(total, currency)}</Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({line: {alignItems: 'flex-start'}});
