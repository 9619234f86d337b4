import {
  commentProblem,
  MAX_COMMENT_LENGTH,
  textLength,
  type DecisionAction,
} from '@companion/contract';
import {formatNumber} from '@companion/core';
import {Column, Row, Text, TextField} from '@companion/ui';
import {t} from '../i18n';

interface CommentFieldProps {
  action: DecisionAction;
  value: string;
  onChange(text: string): void;
}

export function CommentField({action, value, onChange}: CommentFieldProps) {
  const isTooLong = commentProblem(action, value) === 'tooLong';
  return (
    <Column gap="xs">
      <TextField
        multiline
        label={t('sheet.comment')}
        value={value}
        onChangeText={onChange}
        autoFocus={action === 'reject'}
        error={
          isTooLong
            ? t('sheet.tooLong', {limit: formatNumber(MAX_COMMENT_LENGTH)})
            : undefined
        }
      />
      <Row wrap spread>
        <Text variant="small" tone="muted">
          {t(`sheet.hint.${action}`)}
        </Text>
        <Text variant="small" tone={isTooLong ? 'danger' : 'muted'}>
          {t('sheet.count', {
            length: textLength(value),
            limit: MAX_COMMENT_LENGTH,
          })}
        </Text>
      </Row>
    </Column>
  );
}
