import type {FieldDef} from '@companion/contract';
import {formatPlainNumber} from '@companion/core';
import {Notice, Select, TextField, Toggle} from '@companion/ui';
import {memo} from 'react';
import {DateField} from '../../forms/DateField';
import type {DraftForm} from '../../forms/DraftForm';
import {NumberField} from '../../forms/NumberField';
import {t} from './i18n';
import {withAnswer, type EFormValues, type Typed} from './values';

const LONGEST_SINGLE_LINE = 100;

interface QuestionProps extends Pick<
  DraftForm<EFormValues>,
  'change' | 'touch'
> {
  name: string;
  field: FieldDef;
  typed: Typed;
  error?: string;
}

/** One field of a template, drawn from its definition. */
export const Question = memo(
  ({name, field, typed, error, change, touch}: QuestionProps) => {
    const {key, type, required, max} = field;
    const label =
      required || type === 'checkbox'
        ? field.label
        : t('optional', {label: field.label});
    const text = typeof typed === 'string' ? typed : '';
    const answer = (next: Typed) =>
      change(values => withAnswer(values, key, next));
    const input = {
      label,
      error,
      value: text,
      onChangeText: answer,
      onBlur: () => touch(name),
    };

    switch (type) {
      case 'text':
        return (
          <TextField
            {...input}
            hint={typeof max === 'number' ? t('max.text', {max}) : undefined}
            multiline={(max ?? Infinity) > LONGEST_SINGLE_LINE}
          />
        );
      case 'number':
        return (
          <NumberField
            {...input}
            hint={
              typeof max === 'number'
                ? t('max.number', {max: formatPlainNumber(max)})
                : undefined
            }
          />
        );
      case 'date':
        return <DateField {...input} />;
      case 'choice': {
        const options = [...new Set(field.options)].map(value => ({
          value,
          label: value,
        }));
        return (
          <Select
            label={label}
            error={error}
            options={
              required ? options : [{value: '', label: t('none')}, ...options]
            }
            value={text}
            onChange={answer}
          />
        );
      }
      case 'checkbox':
        return (
          <Toggle
            label={label}
            error={error}
            value={typed === true}
            onChange={answer}
          />
        );
      default:
        return required ? null : (
          <Notice
            tone="neutral"
            message={t('unknownOptional', {label: field.label})}
          />
        );
    }
  },
);
