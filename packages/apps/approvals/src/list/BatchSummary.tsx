import {
  sumAmounts,
  type ApprovalItem,
  type DecisionAction,
} from '@companion/contract';
import {formatMoney, formatNumber, useAppSelector} from '@companion/core';
import {Button, Column, Divider, Notice, Row, Text} from '@companion/ui';
import {memo, useState} from 'react';
import {View} from 'react-native';
import {selectIsWaitingForAnswer} from '../state/questionsSlice';
import {t} from './i18n';
import {figureOf, titleOf} from './rowText';
import type {LeftOutReason} from './selection';

// Hundreds of lines would hold up the sheet.
const LISTED_AT_FIRST = 40;

interface LeftOutNoticeProps {
  leftOut: {item: ApprovalItem; reason: LeftOutReason}[];
  action: DecisionAction;
}

export const LeftOutNotice = memo(({leftOut, action}: LeftOutNoticeProps) => (
  <Notice
    announced
    tone="waiting"
    message={t('batch.leftOut', {total: formatNumber(leftOut.length)})}>
    {leftOut.map(({item, reason}) => (
      <Text key={item.id} variant="small" tone="waiting">
        {t('batch.leftOutItem', {
          number: item.docNumber,
          reason:
            reason === 'notAllowed'
              ? t(`leftOut.notAllowed.${action}`)
              : t(`leftOut.${reason}`),
        })}
      </Text>
    ))}
  </Notice>
));

/** Among forty lines, the one that was questioned would go unnoticed. */
export function UnansweredNotice({items}: {items: ApprovalItem[]}) {
  const numbers = useAppSelector(state =>
    items
      .filter(({id}) => selectIsWaitingForAnswer(state, id))
      .map(({docNumber}) => docNumber)
      .join(', '),
  );
  return numbers ? (
    <Notice
      announced
      icon="comment"
      message={t('batch.unanswered', {numbers})}
    />
  ) : null;
}

function amountsByCurrency(items: ApprovalItem[]) {
  const amounts = new Map<string, string[]>();
  for (const {amount, currency} of items) {
    if (amount) {
      const group = amounts.get(currency ?? '') ?? [];
      amounts.set(currency ?? '', group);
      group.push(amount);
    }
  }
  return [...amounts].sort(([one], [other]) => (one < other ? -1 : 1));
}

const Total = ({label, figure}: {label: string; figure: string}) => (
  <Row accessible wrap spread>
    <Text variant="small" tone="muted">
      {label}
    </Text>
    <Text variant="title" tone="primary" maxFontSizeMultiplier={1.4}>
      {figure}
    </Text>
  </Row>
);

export const BatchTotals = memo(({items}: {items: ApprovalItem[]}) => {
  const withoutAmount = items.filter(({amount}) => !amount).length;
  return (
    <Column gap="xs">
      {amountsByCurrency(items).map(([currency, amounts]) => (
        <Total
          key={currency}
          label={t('batch.total', {
            count: amounts.length,
            total: formatNumber(amounts.length),
          })}
          figure={formatMoney(sumAmounts(amounts), currency)}
        />
      ))}
      {withoutAmount > 0 && (
        <Text variant="small" tone="muted">
          {t('batch.noAmount', {
            count: withoutAmount,
            total: formatNumber(withoutAmount),
          })}
        </Text>
      )}
    </Column>
  );
});

export const BatchItems = memo(({items}: {items: ApprovalItem[]}) => {
  const [showsAll, setShowsAll] = useState(false);
  const listed = showsAll ? items : items.slice(0, LISTED_AT_FIRST);
  return (
    <Column gap="s">
      <Divider />
      {listed.map(item => (
        <View key={item.id} accessible>
          <Row wrap spread>
            <Text variant="label">{item.docNumber}</Text>
            <Text variant="label">{figureOf(item)}</Text>
          </Row>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {t('batch.item', {name: item.requesterName, title: titleOf(item)})}
          </Text>
        </View>
      ))}
      {listed.length < items.length && (
        <Button
          look="plain"
          label={t('batch.showAll', {total: formatNumber(items.length)})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Column>
  );
});
