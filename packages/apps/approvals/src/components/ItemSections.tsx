import {formatAmount, type ApprovalItem} from '@companion/contract';
import {Timeline} from '@companion/core';
import {
  AfterPaint,
  Button,
  Column,
  Divider,
  DetailRow,
  Panel,
  Row,
  Text,
} from '@companion/ui';
import {Fragment, memo, useState} from 'react';
import {t} from '../i18n';

const FIRST_LINES = 8;
const MORE_LINES = 50;

function Lines({item: {lines, currency}}: {item: ApprovalItem}) {
  const [shown, setShown] = useState(FIRST_LINES);
  return (
    <Panel title={t('detail.lines')}>
      {lines.slice(0, shown).map(({description, detail, amount}, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Column accessible gap="xs">
            <Text>{description}</Text>
            <Row wrap spread>
              <Text variant="small" tone="muted">
                {detail}
              </Text>
              {amount && (
                <Text variant="strong">{formatAmount(amount, currency)}</Text>
              )}
            </Row>
          </Column>
        </Fragment>
      ))}
      {lines.length > shown && (
        <Button
          look="plain"
          label={t('detail.moreLines', {count: lines.length - shown})}
          onPress={() => setShown(shown + MORE_LINES)}
        />
      )}
    </Panel>
  );
}

/** The whole document as text, so that it can be reviewed without the PDF. */
export const ItemSections = memo(({item}: {item: ApprovalItem}) => {
  return (
    <>
      {item.fields.length > 0 && (
        <Panel title={t('detail.fields')}>
          {item.fields.map((field, index) => (
            <DetailRow key={index} {...field} />
          ))}
        </Panel>
      )}
      {item.steps.length > 0 && (
        <Panel title={t('detail.trail')}>
          <Timeline steps={item.steps} status={item.documentStatus} />
        </Panel>
      )}
      <AfterPaint>{item.lines.length > 0 && <Lines item={item} />}</AfterPaint>
    </>
  );
});
