import {MAX_ATTACHMENT_BYTES} from '@companion/contract';
import {formatBytes} from '@companion/core';
import {Panel, TextField} from '@companion/ui';
import {memo} from 'react';
import type {DraftForm} from '../../forms/DraftForm';
import {FileField} from '../../forms/FileField';
import {t} from './i18n';
import type {LeaveValues} from './values';

interface ReasonAndAttachmentFieldsProps
  extends
    Pick<LeaveValues, 'reason' | 'attachment'>,
    Pick<DraftForm<LeaveValues>, 'change' | 'attachFile'> {
  reasonError?: string;
  needsAttachment?: boolean;
}

/** The reason for a leave, and the document that supports it. */
export const ReasonAndAttachmentFields = memo(
  ({
    reason,
    reasonError,
    attachment,
    needsAttachment,
    change,
    attachFile,
  }: ReasonAndAttachmentFieldsProps) => {
    return (
      <Panel>
        <TextField
          multiline
          label={t('reason.optional')}
          value={reason}
          error={reasonError}
          onChangeText={text => change({reason: text})}
        />
        <FileField
          label={t(needsAttachment ? 'attachment' : 'attachment.optional')}
          hint={t('attachment.hint', {
            limit: formatBytes(MAX_ATTACHMENT_BYTES),
          })}
          file={attachment}
          documentLabel={t('attachment.add')}
          attachFile={attachFile}
          onChange={file => change({attachment: file})}
        />
      </Panel>
    );
  },
);
