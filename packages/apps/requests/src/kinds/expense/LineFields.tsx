import {MAX_RECEIPT_BYTES} from '@companion/contract';
import {useFeature} from '@companion/core';
import {
  IconButton,
  Panel,
  Row,
  Select,
  Text,
  TextField,
  TOUCH_TARGET,
} from '@companion/ui';
import type {FormikTouched} from 'formik';
import {memo, useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {DateField} from '../../forms/DateField';
import {DateWarning} from '../../forms/DateWarning';
import type {DraftForm} from '../../forms/DraftForm';
import {FileField} from '../../forms/FileField';
import {AmountField} from '../../forms/NumberField';
import {t} from './i18n';
import {checkLine, type ClaimValues, type Line} from './values';

type Form = DraftForm<ClaimValues>;

// Each field is memoised, so that a keystroke draws only its own.
interface FieldProps<Value> {
  index: number;
  value: Value;
  error?: string;
  edit(update: Partial<Line>): void;
}

const inLine = (label: string, index: number) =>
  t('inLine', {label, number: index + 1});

const TypedField = memo(
  ({
    name,
    index,
    edit,
    touch,
    currency = '',
    ...shown
  }: FieldProps<string> &
    Pick<Form, 'touch'> & {
      name: 'date' | 'amount' | 'description';
      currency?: string;
    }) => {
    const input = {
      ...shown,
      'aria-label': inLine(t(name), index),
      label: t(name === 'description' ? 'description.optional' : name),
      onChangeText: (text: string) => edit({[name]: text}),
      onBlur: () => touch(`lines[${index}].${name}`),
    };
    switch (name) {
      case 'date':
        return (
          <>
            <DateField tense="past" {...input} />
            <DateWarning value={shown.value} />
          </>
        );
      case 'amount':
        return <AmountField {...input} currency={currency} />;
      default:
        return <TextField {...input} />;
    }
  },
);

const CategoryField = memo(
  ({
    index,
    edit,
    categories,
    ...shown
  }: FieldProps<string> & {categories: string[]}) => {
    return (
      <Select
        {...shown}
        label={t('category')}
        fullLabel={inLine(t('category'), index)}
        options={categories.map(value => ({value, label: value}))}
        onChange={category => edit({category})}
      />
    );
  },
);

const ReceiptField = memo(
  ({
    index,
    value,
    edit,
    attachFile,
  }: FieldProps<Line['receipt']> & Pick<Form, 'attachFile'>) => {
    const takesPdf = useFeature('pdfReceipts');
    return (
      <FileField
        label={t('receipt.optional')}
        file={value}
        documentLabel={takesPdf ? t('receipt.pdf') : undefined}
        maxImageBytes={MAX_RECEIPT_BYTES}
        fullLabelOf={label => inLine(label, index)}
        attachFile={attachFile}
        onChange={receipt => edit({receipt})}
      />
    );
  },
);

const LineHeading = memo(
  ({
    index,
    id,
    isBlank,
    onFold,
    onRemove,
  }: Pick<LineFieldsProps, 'index' | 'onFold' | 'onRemove'> & {
    id: string;
    isBlank: boolean;
  }) => {
    const number = index + 1;
    return (
      <Row gap="xs" style={styles.heading}>
        <Text role="heading" variant="title" style={styles.title}>
          {t('line', {number})}
        </Text>
        {onFold && (
          <IconButton
            icon="up"
            tone="neutral"
            label={t('fold', {number})}
            onPress={() => onFold(id)}
          />
        )}
        {onRemove && (
          <IconButton
            icon="close"
            tone="neutral"
            label={t('remove', {number})}
            onPress={() => onRemove(index, isBlank)}
          />
        )}
      </Row>
    );
  },
);

interface LineFieldsProps extends Pick<
  Form,
  'change' | 'touch' | 'attachFile'
> {
  line: Line;
  index: number;
  currency: string;
  categories: string[];
  touched: FormikTouched<Line> | undefined;
  /** Undefined in a short claim. */
  onFold?(id: string): void;
  /** Undefined for the only line. */
  onRemove?(index: number, isBlank: boolean): void;
}

export const LineFields = memo(
  ({
    line,
    index,
    currency,
    categories,
    touched,
    onFold,
    onRemove,
    change,
    touch,
    attachFile,
  }: LineFieldsProps) => {
    const problems = checkLine(line, index + 1, currency, categories);
    const edit = useCallback(
      (update: Partial<Line>) =>
        change(claim => ({
          ...claim,
          lines: claim.lines.map(other =>
            other.id === line.id ? {...other, ...update} : other,
          ),
        })),
      [change, line.id],
    );
    const field = <Name extends keyof Line>(name: Name) => ({
      index,
      edit,
      value: line[name],
      error: touched?.[name] ? problems[name]?.message : undefined,
    });

    return (
      <Panel>
        <LineHeading
          index={index}
          isBlank={
            !(line.category || line.amount || line.description || line.receipt)
          }
          id={line.id}
          onFold={onFold}
          onRemove={onRemove}
        />
        <TypedField name="date" touch={touch} {...field('date')} />
        <CategoryField categories={categories} {...field('category')} />
        <TypedField
          name="amount"
          currency={currency}
          touch={touch}
          {...field('amount')}
        />
        <TypedField
          name="description"
          touch={touch}
          {...field('description')}
        />
        <ReceiptField attachFile={attachFile} {...field('receipt')} />
      </Panel>
    );
  },
);

const styles = StyleSheet.create({
  title: {flex: 1},
  heading: {minHeight: TOUCH_TARGET, marginVertical: -10, marginEnd: -12},
});
