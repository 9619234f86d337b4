import {MAX_ATTACHMENT_BYTES, MAX_RECEIPT_BYTES} from '@companion/contract';
import {
  AttachmentRow,
  describeFailure,
  failureOf,
  PickerError,
  pickers,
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
import {useRequestFiles} from '../components/requestFiles';
import {t} from '../i18n';
import {isStoredFile, type DraftFile} from '../state/draftFiles';
import type {DraftForm} from './DraftForm';

interface FileSource {
  icon: IconName;
  label: string;
  pick(): Promise<PickedFile | undefined>;
}

const PHOTO_SOURCES = (['camera', 'library'] as const).map(
  (source): FileSource => ({
    icon: source === 'camera' ? 'camera' : 'image',
    label: t(`file.${source}`),
    pick: () => pickers.photo(source, MAX_RECEIPT_BYTES),
  }),
);

interface FileFieldProps {
  label: string;
  hint?: string;
  file: DraftFile | undefined;
  /** Adds a button for the phone's files to those for the camera and the photos. */
  documentLabel?: string;
  /** A larger image among the files is compressed to this. */
  maxImageBytes?: number;
  /** Says which field a button belongs to, where there are several. */
  fullLabelOf?(label: string): string;
  attachFile: DraftForm<object>['attachFile'];
  onChange(file: DraftFile | undefined): void;
}

const PDF_OR_IMAGE = /^(application\/pdf$|image\/)/i;

function problemWith({type, size}: PickedFile) {
  if (!PDF_OR_IMAGE.test(type)) {
    return t('file.wrongType');
  }
  if (size === 0) {
    return t('file.unreadable');
  }
  return size > MAX_ATTACHMENT_BYTES
    ? describeFailure({
        kind: 'tooLarge',
        bytes: size,
        limit: MAX_ATTACHMENT_BYTES,
      })
    : undefined;
}

/** One attachment or receipt. */
export function FileField({
  label,
  hint,
  file,
  documentLabel,
  maxImageBytes = MAX_ATTACHMENT_BYTES,
  fullLabelOf,
  attachFile,
  onChange,
}: FileFieldProps) {
  const [picking, setPicking] = useState<string>();
  const [error, setError] = useState<string>();
  const fileAt = useRequestFiles();
  const openable = file && fileAt(isStoredFile(file) ? file.id : file.uri);
  const sources: FileSource[] = documentLabel
    ? [
        ...PHOTO_SOURCES,
        {
          icon: 'attach',
          label: documentLabel,
          pick: () => pickers.document(maxImageBytes),
        },
      ]
    : PHOTO_SOURCES;

  async function pickFrom(source: FileSource) {
    const picked = await source.pick();
    const problem = picked && problemWith(picked);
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
          {openable ? (
            <Column grow>
              <AttachmentRow file={openable} />
            </Column>
          ) : (
            <>
              <IconCircle icon="attach" />
              <Column grow>
                <Text>{file.name}</Text>
              </Column>
            </>
          )}
          <IconButton
            icon="close"
            tone="neutral"
            label={t('file.remove', {name: (openable ?? file).name})}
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
              fullLabel={fullLabelOf?.(source.label)}
              busy={picking === source.label}
              onPress={() => attach(source)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
