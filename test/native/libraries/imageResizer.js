const {readUri, temporaryFile} = require('../disk');
const {CACHE, attach} = require('../state');

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);
const ASSUMED_LONG_SIDE = 3000;

// No pixels are touched. The result starts like a JPEG, and shrinks with area and quality.
const createResizedImage = attach().call(
  (uri, side, _height, _format, quality) => {
    const original = readUri(uri);
    if (!original?.length) {
      throw new Error('Unable to load source image from path');
    }
    const share = Math.min(1, side / ASSUMED_LONG_SIDE) ** 2 * (quality / 100);
    const bytes = Buffer.concat([
      JPEG_START,
      original.subarray(0, Math.ceil(original.length * share)),
    ]);
    return {
      uri: temporaryFile(CACHE, 'resized.JPEG', bytes),
      size: bytes.length,
    };
  },
);

module.exports = {__esModule: true, default: {createResizedImage}};
