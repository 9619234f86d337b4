import {PickerError} from './PickerError';
import type {PickedFile} from './types';

// From what keeps a receipt's small print sharp down to what is just readable.
const ATTEMPTS = [
  {longSide: 2400, quality: 80},
  {longSide: 2000, quality: 65},
  {longSide: 1400, quality: 55},
  {longSide: 900, quality: 45},
];

type Jpeg = Pick<PickedFile, 'uri' | 'size'>;

/** An encoder takes no byte limit, so each result is measured. */
export async function shrinkPhoto(
  name: string | undefined,
  maxBytes: number,
  encode: (longSide: number, quality: number) => Promise<Jpeg>,
): Promise<PickedFile> {
  for (const {longSide, quality} of ATTEMPTS) {
    const {uri, size} = await encode(longSide, quality).catch(error => {
      throw new PickerError('unreadable', String(error));
    });
    if (size <= maxBytes) {
      const stem = name?.replace(/\.[^.]*$/, '') || 'photo';
      return {uri, size, name: `${stem}.jpg`, type: 'image/jpeg'};
    }
  }
  throw new PickerError('unreadable', `It does not fit in ${maxBytes} bytes.`);
}

export const isOversizedImage = (
  {type, size}: Pick<PickedFile, 'type' | 'size'>,
  maxBytes: number,
) => /^image\//i.test(type) && size > maxBytes;
