import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {discard, fs, locationOf} from './disk';
import {PickerError} from './PickerError';
import {isOversizedImage, shrinkPhoto} from './shrinkPhoto';
import type {Pickers} from './types';

const REASONS = {
  permission: 'notAllowed',
  camera_unavailable: 'noCamera',
  others: 'unreadable',
} as const;

// The second is a double tap: the first tap's picker is still open.
const NOTHING_PICKED: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

async function chooseDocument() {
  try {
    const [chosen] = await pick({type: [types.pdf, types.images]});
    return chosen;
  } catch (error) {
    if (isErrorWithCode(error) && NOTHING_PICKED.includes(error.code)) {
      return undefined;
    }
    throw new PickerError('unreadable', String(error));
  }
}

/** Deletes the original, and every attempt but the last. */
async function toJpeg(uri: string, name: string | undefined, maxBytes: number) {
  const temporary = [uri];
  try {
    const photo = await shrinkPhoto(
      name,
      maxBytes,
      async (longSide, quality) => {
        const jpeg = await ImageResizer.createResizedImage(
          uri,
          longSide,
          longSide,
          'JPEG',
          quality,
          0,
          null,
          false,
          {onlyScaleDown: true},
        );
        temporary.push(jpeg.uri);
        return jpeg;
      },
    );
    temporary.pop();
    return photo;
  } finally {
    const copies = temporary.filter(copy => copy.startsWith('file:'));
    await Promise.all(copies.map(locationOf).map(discard));
  }
}

export const pickers: Pickers = {
  async document(maxImageBytes) {
    const chosen = await chooseDocument();
    if (!chosen) {
      return undefined;
    }
    // Android hands over a content address that soon expires. The copy's name is our own.
    const [copy] = await keepLocalCopy({
      files: [{uri: chosen.uri, fileName: 'picked'}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new PickerError('unreadable', copy.copyError);
    }
    const file = {
      uri: copy.localUri,
      name: chosen.name ?? 'attachment',
      type: chosen.type ?? 'application/octet-stream',
      // Providers may not know the size, or give a stale one.
      size: (await fs.stat(locationOf(copy.localUri))).size,
    };
    return isOversizedImage(file, maxImageBytes)
      ? toJpeg(file.uri, file.name, maxImageBytes)
      : file;
  },

  async photo(source, maxBytes) {
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const {assets, errorCode, errorMessage} = await launch({
      mediaType: 'photo',
    });
    if (errorCode) {
      throw new PickerError(REASONS[errorCode], errorMessage);
    }
    const {uri, fileName} = assets?.[0] ?? {};
    if (!uri) {
      return undefined;
    }
    // Always encoded again: the picker can label HEIC as JPEG, and the original holds its location.
    return toJpeg(uri, source === 'camera' ? undefined : fileName, maxBytes);
  },
};
