import type {Attachment, FiledRequest} from '@companion/contract';
import {fileUrisOf} from '@companion/server';
import type {Desk} from './world';

export interface Receipt {
  description: string;
  amount: string;
  currency: string;
}

/** An upload, or a seeded file that is drawn when it is first asked for. */
export interface StoredFile {
  id: string;
  name: string;
  type: string;
  uri?: string;
  content: Buffer | {receipt: Receipt} | 'quotation';
}

export const seededReceipt = (id: string, receipt: Receipt): StoredFile => ({
  id,
  name: `${receipt.description}.png`,
  type: 'image/png',
  content: {receipt},
});

export const asAttachment = (
  {id, name, type, content}: StoredFile,
  ownerUrl: string,
): Attachment => ({
  id,
  name,
  type,
  url: `${ownerUrl}/attachments/${encodeURIComponent(id)}`,
  bytes: Buffer.isBuffer(content) ? content.length : null,
});

export const fileAt = ({files}: Desk, uri: string | null | undefined) =>
  uri ? [...files.values()].find(file => file.uri === uri) : undefined;

export const filesOfRequest = (desk: Desk, request: FiledRequest) =>
  [...new Set(fileUrisOf(request))].flatMap(uri => fileAt(desk, uri) ?? []);
