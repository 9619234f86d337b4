import {MAX_PDF_BYTES, type ApprovalItem} from '@companion/contract';
import {ErpError, type ErpClient} from '@companion/core';
import {Buffer} from 'buffer';

// Readers accept a header anywhere in the first kilobyte, and junk after the end marker.
const HEADER_WITHIN = 1024;
const END_WITHIN = 65_536;

function refuseIfTooLarge(bytes: number) {
  if (bytes > MAX_PDF_BYTES) {
    throw new ErpError({kind: 'tooLarge', bytes, limit: MAX_PDF_BYTES});
  }
}

function isWholePdf(
  bytes: ArrayBuffer,
  expectedBytes: ApprovalItem['pdfBytes'],
) {
  const file = Buffer.from(bytes);
  return (
    file.slice(0, HEADER_WITHIN).includes('%PDF-') &&
    (file.length === expectedBytes || file.slice(-END_WITHIN).includes('%%EOF'))
  );
}

/** The bytes of an item's PDF. Never half of one, an error, or a login page. */
export async function fetchPdf(
  client: ErpClient,
  {pdfUrl, pdfBytes}: ApprovalItem,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
) {
  refuseIfTooLarge(pdfBytes ?? 0);
  let announcedBytes = pdfBytes ?? 0;
  const bytes = await client.download(pdfUrl ?? '', 'application/pdf', {
    signal,
    onProgress(loaded, total) {
      announcedBytes ||= total ?? 0;
      refuseIfTooLarge(Math.max(loaded, total ?? 0));
      onProgress(announcedBytes && Math.min(loaded / announcedBytes, 1));
    },
  });
  refuseIfTooLarge(bytes.byteLength);
  // A revised PDF has an end marker after each revision, so a short one can still look whole.
  if (bytes.byteLength < announcedBytes || !isWholePdf(bytes, pdfBytes)) {
    throw new ErpError({kind: 'malformed'});
  }
  return bytes;
}
