import {STATUS_DISPLAY, formatMoney} from '@companion/core';
import {Badge, Column, Divider, IconLine, Row, Text} from '@companion/ui';
import type {PayloadOf} from '../Kind';
import {t} from './i18n';
import {LineSummary} from './LineSummary';

export function ClaimDetails({
  payload: {lines, currency, total},
}: {
  payload: PayloadOf<'expense'>;
}) {
  const isMixed = lines.some(
    ({status, comment}) => comment || status !== lines[0]?.status,
  );
  const count = lines.filter(({amount}) => !amount).length;
  return (
    <>
      {lines.map((line, index) => (
        <Column key={index} accessible gap="xs">
          <LineSummary
            line={line}
            number={index + 1}
            currency={currency}
            hasReceipt={Boolean(line.receiptUri)}
          />
          {isMixed && line.status && (
            <Row wrap>
              <Badge {...STATUS_DISPLAY[line.status]} />
              {line.comment ? (
                <IconLine icon="comment" text={line.comment} />
              ) : null}
            </Row>
          )}
        </Column>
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
