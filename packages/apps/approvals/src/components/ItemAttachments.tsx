import type {ApprovalItem} from '@companion/contract';
import {attachmentFile, AttachmentList} from '@companion/core';
import {memo} from 'react';

/** The files of the document as a whole. Those of a line are shown on it. */
export const ItemAttachments = memo(({item}: {item: ApprovalItem}) => {
  const onLines = new Set(item.lines.map(line => line.attachmentId));
  const others = (item.attachments ?? []).filter(({id}) => !onLines.has(id));
  return <AttachmentList files={others.map(attachmentFile)} />;
});
