import {unescape} from 'node:querystring';
import type {ListName} from '../adapters/Adapter';
import type {Gateway} from '../Gateway';

const urlOf = ({settings}: Gateway, ...parts: string[]) =>
  [settings.GATEWAY_URL, 'api', ...parts.map(encodeURIComponent)].join('/');

export const pdfUrl = (
  gateway: Gateway,
  {id, version}: {id: string; version: string},
) => urlOf(gateway, 'approvals', id, 'pdf', version);

export const attachmentUrl = (
  gateway: Gateway,
  list: ListName,
  documentId: string,
  fileId: string,
) => urlOf(gateway, list, documentId, 'attachments', fileId);

export const uploadUri = (gateway: Gateway, id: string) =>
  urlOf(gateway, 'files', id);

// A uri is only ever taken apart, and never fetched.
const partsIn = (uri: string | null | undefined, shape: RegExp) =>
  (shape.exec(uri ?? '') ?? []).slice(1).map(part => unescape(part));

export const uploadIdIn = (uri?: string | null) =>
  partsIn(uri, /\/api\/files\/([^/]+)$/)[0];

export function requestFileIn(uri: string) {
  const [requestId, fileId] = partsIn(
    uri,
    /\/api\/requests\/([^/]+)\/attachments\/([^/]+)$/,
  );
  return requestId && fileId ? {requestId, fileId} : undefined;
}
