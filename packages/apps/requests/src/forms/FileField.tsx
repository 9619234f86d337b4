import {
  describeFailure,
  failureOf,
  formatBytes,
  PickerError,
  type PickedFile,
} from '@companion/core';
import {
  Button,
  Column,
  IconCircle,
  Field,
  IconButton,
  Row,
  Text,
  type IconName,
} from '@companion/ui';
import {useState} from 'react';
import {t} from '../i18n';
import {isStoredFile, type DraftFile} from '../state/draftFiles';
import type {DraftForm} from './DraftForm';

export interface FileSource {
  icon: IconName;
  label: string;
  fullLabel?: string;
  pick(): Promise<PickedFile | undefined>;
}

interface FileFieldProps {
  label: string;
  hint?: string;
  file: DraftFile | undefined;
  sources: FileSource[];
  maxBytes: number;
  attachFile: DraftForm<object>['attachFile'];
  onChange(file: DraftFile | undefined): void;
}

const PDF_OR_IMAGE = /^(application\/pdf$|image\/)/i;

function problemWith({type, size}: PickedFile, limit: number) {
  if (!PDF_OR_IMAGE.test(type)) {
    return t('file.wrongType');
  }
  if (size === 0) {
    return t('file.unreadable');
  }
  return size > limit
    ? describeFailure({kind: 'tooLarge', bytes: size, limit})
    : undefined;
}

/** One attachment or receipt. */
export function FileField({
  label,
  hint,
  file,
  sources,
  maxBytes,
  attachFile,
  onChange,
}: FileFieldProps) {
  const [picking, setPicking] = useState<string>();
  const [error, setError] = useState<string>();

  async function pickFrom(source: FileSource) {
    const picked = await source.pick();
    const problem = picked && problemWith(picked, maxBytes);
    setError(problem);
    return problem ? undefined : picked;
  }

  async function attach(source: FileSource) {
    setPicking(source.label);
    setError(undefined);
    try {
      const kept = await attachFile(pickFrom(source));
      if (kept) {
        onChange(kept);
      }
    } catch (thrown) {
      setError(
        thrown instanceof PickerError
          ? t(`file.${thrown.reason}`)
          : describeFailure(failureOf(thrown)),
      );
    } finally {
      setPicking(undefined);
    }
  }

  return (
    <Field label={label} hint={file ? undefined : hint} error={error}>
      {file ? (
        <Row gap="m">
          <IconCircle icon="attach" />
          <Column grow gap="xs">
            <Text>{file.name}</Text>
            {isStoredFile(file) && (
              <Text variant="small" tone="muted">
                {formatBytes(file.size)}
              </Text>
            )}
          </Column>
          <IconButton
            icon="close"
            tone="neutral"
            label={t('file.remove', {name: file.name})}
            onPress={() => onChange(undefined)}
          />
        </Row>
      ) : (
        <Row wrap>
          {sources.map(source => (
            <Button
              key={source.label}
              grow
              tone="neutral"
              icon={source.icon}
              label={source.label}
              fullLabel={source.fullLabel}
              busy={picking === source.label}
              onPress={() => attach(source)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
