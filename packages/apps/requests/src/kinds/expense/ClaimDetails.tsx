import {formatMoney, STATUS_DISPLAY, Thumbnail} from '@companion/core';
import {
  Badge,
  Column,
  Divider,
  IconLine,
  Row,
  Text,
  TOUCH_TARGET,
} from '@companion/ui';
import {StyleSheet, View} from 'react-native';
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
  /** Some line of the claim has a thumbnail. */
  isIndented: boolean;
}

function ClaimLine({
  line,
  number,
  currency,
  showsOutcome,
  isIndented,
}: ClaimLineProps) {
  const {receiptUri, status, comment} = line;
  const fileAt = useRequestFiles();
  const receipt = receiptUri && fileAt(receiptUri);
  return (
    <Row gap="m" style={styles.line}>
      {receipt ? (
        <Thumbnail file={receipt} label={t('receipt.open', {number})} />
      ) : (
        isIndented && <View style={styles.noThumbnail} />
      )}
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
  const fileAt = useRequestFiles();
  const hasThumbnails = lines.some(
    ({receiptUri}) => receiptUri && fileAt(receiptUri),
  );
  return (
    <>
      {lines.map((line, index) => (
        <ClaimLine
          key={index}
          line={line}
          number={index + 1}
          currency={currency}
          showsOutcome={isMixed}
          isIndented={hasThumbnails}
        />
      ))}
      <Divider />
      <Row accessible wrap spread>
        <Text variant="strong">
          {t(lines.every(({amount}) => amount) ? 'total' : 'total.soFar')}
        </Text>
        <Text variant="strong">{formatMoney(total, currency)}</Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start'},
  noThumbnail: {width: TOUCH_TARGET},
});
