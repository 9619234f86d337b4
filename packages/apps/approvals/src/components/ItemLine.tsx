import type {ApprovalItem} from '@companion/contract';
import {
  attachmentFile,
  formatMoney,
  STATUS_DISPLAY,
  Thumbnail,
} from '@companion/core';
import {Column, IconLine, Row, Text, TOUCH_TARGET} from '@companion/ui';
import {StyleSheet, View} from 'react-native';
import {t} from '../i18n';

interface ItemLineProps {
  item: ApprovalItem;
  line: ApprovalItem['lines'][number];
}

export function ItemLine({item, line}: ItemLineProps) {
  const {description, detail, amount, attachmentId, receiptMissing} = line;
  const attachment = item.attachments?.find(({id}) => id === attachmentId);
  const outcome = line.status && STATUS_DISPLAY[line.status];
  return (
    <Row gap="m">
      <Column accessible grow gap="xs" testID="line">
        {detail ? <Text>{description}</Text> : null}
        <Row wrap spread>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : (
            <Text>{description}</Text>
          )}
          {amount && (
            <Text variant="strong">{formatMoney(amount, item.currency)}</Text>
          )}
        </Row>
        {outcome && (
          <IconLine
            icon={outcome.icon}
            tone={outcome.tone}
            text={
              line.comment
                ? t('line.outcome', {
                    status: outcome.label,
                    comment: line.comment,
                  })
                : outcome.label
            }
          />
        )}
        {receiptMissing && (
          <IconLine icon="alert" tone="waiting" text={t('detail.noReceipt')} />
        )}
      </Column>
      {attachment ? (
        <Thumbnail
          file={attachmentFile(attachment)}
          label={t('detail.openLineFile', {description})}
        />
      ) : (
        receiptMissing && <View style={styles.noThumbnail} />
      )}
    </Row>
  );
}

// Keeps the amounts in one column.
const styles = StyleSheet.create({noThumbnail: {width: TOUCH_TARGET}});
