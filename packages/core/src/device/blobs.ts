// A blob's bytes stay on the native side. Encoding or decoding a whole file in JavaScript takes Hermes seconds.
import {Buffer} from 'buffer';

/** React Native otherwise holds the bytes until JavaScript's collector happens to run. */
export const releaseBlob = (blob: Blob & {close?(): void}) => blob.close?.();

export function readBase64(blob: Blob, start: number, end: number) {
  const part = blob.slice(start, end);
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onerror = () => reject(reader.error);
    reader.onload = () => {
      const url = String(reader.result);
      resolve(url.slice(url.indexOf(',') + 1));
    };
    reader.readAsDataURL(part);
  }).finally(() => releaseBlob(part));
}

/** For a few kilobytes only. */
export const readBytes = async (blob: Blob, start: number, end: number) =>
  Buffer.from(await readBase64(blob, start, end), 'base64');
