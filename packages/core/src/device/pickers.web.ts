import {holdPicked} from './files.web';
import {isOversizedImage, shrinkPhoto} from './shrinkPhoto';
import {element} from './systemUi.web';
import type {Pickers} from './types';

function chooseFile(attributes: Record<string, string>) {
  const input = element('input', {type: 'file', hidden: '', ...attributes});
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

async function encodeJpeg(file: File, longSide: number, quality: number) {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, longSide / Math.max(image.width, image.height));
  const width = Math.ceil(image.width * scale);
  const height = Math.ceil(image.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no transparency, and would turn it black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.drawImage(image, 0, 0, width, height);
  image.close();
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: quality / 100,
  });
  return {uri: holdPicked(jpeg), size: jpeg.size};
}

const toJpeg = (file: File, maxBytes: number) =>
  shrinkPhoto(file.name, maxBytes, (longSide, quality) =>
    encodeJpeg(file, longSide, quality),
  );

export const pickers: Pickers = {
  async document(maxImageBytes) {
    const file = await chooseFile({accept: 'application/pdf,image/*'});
    if (file && isOversizedImage(file, maxImageBytes)) {
      return toJpeg(file, maxImageBytes);
    }
    return (
      file && {
        uri: holdPicked(file),
        name: file.name,
        type: file.type || 'application/octet-stream',
        size: file.size,
      }
    );
  },
  async photo(source, maxBytes) {
    const file = await chooseFile({
      accept: 'image/*',
      ...(source === 'camera' && {capture: 'environment'}),
    });
    return file && toJpeg(file, maxBytes);
  },
};
