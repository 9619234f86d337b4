import {MAX_RECEIPT_BYTES} from '@companion/contract';
import {pickers} from '@companion/core';
import {IconButton, Panel, Row, Select, Text, TextField} from '@companion/ui';
import type {FormikTouched} from 'formik';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {DateField} from '../../forms/DateField';
import type {DraftForm} from '../../forms/DraftForm';
import {FileField} from '../../forms/FileField';
import {t} from './i18n';
import {checkLine, type ClaimValues, type Line} from './values';

interface LineFieldsProps extends Pick<
  DraftForm<ClaimValues>,
  'change' | 'touch' | 'keep'
> {
  line: Line;
  index: number;
  currency: string;
  categories: string[];
  touched: FormikTouched<Line> | undefined;
  /** Undefined for the only line. */
  onRemove?(line: Line, index: number): void;
}

export const LineFields = memo(function ClaimLine({
  line,
  index,
  currency,
  categories,
  touched,
  onRemove,
  change,
  touch,
  keep,
}: LineFieldsProps) {
  const number = index + 1;
  const problems = checkLine(line, number, currency, categories);
  const inLine = (label: string) => t('inLine', {label, number});
  const errorOf = (field: keyof Line) =>
    touched?.[field] ? problems[field]?.message : undefined;
  const edit = (update: Partial<Line>) =>
    change(claim => ({
      ...claim,
      lines: claim.lines.map(other =>
        other.id === line.id ? {...other, ...update} : other,
      ),
    }));
  const input = (field: 'date' | 'amount' | 'description') => ({
    'aria-label': inLine(t(field)),
    label: t(field),
    value: line[field],
    error: errorOf(field),
    onChangeText: (text: string) => edit({[field]: text}),
    onBlur: () => touch(`lines[${index}].${field}`),
  });

  return (
    <Panel>
      <Row spread style={styles.heading}>
        <Text role="heading" variant="title">
          {t('line', {number})}
        </Text>
        {onRemove && (
          <IconButton
            icon="close"
            tone="neutral"
            label={t('remove', {number})}
            onPress={() => onRemove(line, index)}
          />
        )}
      </Row>
      <DateField {...input('date')} />
      <Select
        label={t('category')}
        fullLabel={inLine(t('category'))}
        options={categories.map(value => ({value, label: value}))}
        value={line.category}
        error={errorOf('category')}
        onChange={category => edit({category})}
      />
      <TextField {...input('amount')} inputMode="decimal" />
      <TextField {...input('description')} label={t('description.optional')} />
      <FileField
        label={t('receipt.optional')}
        file={line.receipt}
        maxBytes={MAX_RECEIPT_BYTES}
        sources={(['camera', 'library'] as const).map(source => ({
          icon: source === 'camera' ? 'camera' : 'image',
          label: t(`receipt.${source}`),
          fullLabel: inLine(t(`receipt.${source}`)),
          pick: () => pickers.photo(source, MAX_RECEIPT_BYTES),
        }))}
        keep={keep}
        onChange={receipt => edit({receipt})}
      />
    </Panel>
  );
});

const styles = StyleSheet.create({
  heading: {minHeight: 48, marginVertical: -10, marginEnd: -12},
});
