import type {ApprovalItem, Attachment} from '@companion/contract';

/** A file on the ERP. Its key never stands for other bytes, so a cached copy is never out of date. */
export interface RemoteFile {
  key: string;
  url: string;
  name: string;
  type: string;
  /** As the ERP states it. */
  bytes?: number | null;
}

/** A file that is only on this phone, such as a draft's. */
interface LocalFile {
  path: string;
  name: string;
  type: string;
  bytes?: number | null;
}

export type FileSource = RemoteFile | LocalFile;

export const isRemote = (file: FileSource): file is RemoteFile => 'url' in file;

export const idOfFile = (file: FileSource) =>
  isRemote(file) ? file.key : file.path;

export const ATTACHMENT_PREFIX = 'attachment/';

export const attachmentFile = ({
  id,
  url,
  name,
  type,
  bytes,
}: Attachment): RemoteFile => ({
  key: ATTACHMENT_PREFIX + id,
  url,
  name,
  type,
  bytes,
});

export const pdfFile = (item: ApprovalItem): RemoteFile | undefined =>
  item.pdfUrl
    ? {
        key: JSON.stringify([item.id, item.version]),
        url: item.pdfUrl,
        name: item.docNumber,
        type: 'application/pdf',
        bytes: item.pdfBytes,
      }
    : undefined;

/** Undefined for a type that the app does not open, and so never downloads. */
export function formatOf({type}: Pick<FileSource, 'type'>) {
  if (/^application\/pdf\b/i.test(type)) {
    return 'pdf';
  }
  return /^image\/(jpe?g|png|gif|webp|hei[cf])\b/i.test(type)
    ? 'image'
    : undefined;
}
