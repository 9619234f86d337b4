const {join, resolve} = require('node:path');

exports.PREVIEW_DIR = resolve(
  process.env.PREVIEW_DIR || join(__dirname, '../../dist/preview'),
);
