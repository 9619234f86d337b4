import {MAX_PDF_BYTES} from '@companion/contract';
import {readBytes, releaseBlob} from '../device/blobs';
import type {ErpClient} from '../network/ErpClient';
import {ErpError} from '../network/failure';
import {formatOf, type RemoteFile} from './sources';

export const MAX_DOWNLOAD_BYTES = MAX_PDF_BYTES;

// PDF readers accept a header anywhere in the first kilobyte, and junk after the end marker.
const HEAD_BYTES = 1024;
// The short one first, as it nearly always does and each byte is decoded in JavaScript.
const TAIL_BYTES = [1024, 65_536];

// Over bytes read as Latin-1. Any image will do for any image type, since phones and ERPs mislabel them.
const SIGNATURES = {
  pdf: [{start: /%PDF-/, end: /%%EOF/, lastBytes: /%%EOF\s*$/}],
  image: [
    {start: /^\x89PNG/, end: /IEND/, lastBytes: /IEND[^]{4}$/},
    // No end is looked for, as a camera may append a whole video.
    {start: /^\xff\xd8\xff/, end: /^/, lastBytes: /\xff\xd9$/},
    {start: /^(GIF8|RIFF[^]{4}WEBP|[^]{4}ftyp)/, end: /^/, lastBytes: null},
  ],
};

function refuseIfTooLarge(bytes: number) {
  if (bytes > MAX_DOWNLOAD_BYTES) {
    throw new ErpError({kind: 'tooLarge', bytes, limit: MAX_DOWNLOAD_BYTES});
  }
}

/** Whether the content is a whole file of the type that the ERP gave. */
export async function isWholeFile(
  blob: Blob,
  file: Pick<RemoteFile, 'type' | 'bytes'>,
) {
  const read = async (from: number, to: number) =>
    (await readBytes(blob, from, to)).toString('latin1');
  const format = formatOf(file);
  const head = await read(0, HEAD_BYTES);
  const signature =
    format && SIGNATURES[format].find(({start}) => start.test(head));
  if (!signature || blob.size === file.bytes) {
    return Boolean(signature);
  }
  // A stated size can be wrong. But a revised PDF has an end marker after each revision, so a file
  // that is shorter than stated must stop exactly at one.
  const marker =
    blob.size < (file.bytes ?? 0) ? signature.lastBytes : signature.end;
  for (const bytes of TAIL_BYTES) {
    if (marker?.test(await read(Math.max(0, blob.size - bytes), blob.size))) {
      return true;
    }
  }
  return false;
}

/** Hands the file's content to `store`. Never half of it, an error, or a login page. */
export async function fetchFile(
  client: ErpClient,
  file: RemoteFile,
  {
    signal,
    onProgress,
    store,
  }: {
    signal: AbortSignal;
    onProgress(fraction: number): void;
    store(blob: Blob): Promise<void>;
  },
) {
  refuseIfTooLarge(file.bytes ?? 0);
  const accepted = formatOf(file) === 'pdf' ? 'application/pdf' : 'image/*';
  const blob = await client.download(file.url, accepted, {
    signal,
    onProgress(loaded, total = 0) {
      refuseIfTooLarge(Math.max(loaded, total));
      const expected = file.bytes || total;
      onProgress(expected > 0 ? Math.min(loaded / expected, 1) : 0);
    },
  });
  try {
    refuseIfTooLarge(blob.size);
    if (!(await isWholeFile(blob, file))) {
      throw new ErpError({kind: 'malformed'});
    }
    await store(blob);
  } finally {
    releaseBlob(blob);
  }
}
