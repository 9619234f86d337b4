const {join} = require('node:path');
const {main} = require('@companion/demo-odoo/main');
const {buildPreview} = require('./build-demo.preview');

main(() => {
  const folder = join(__dirname, '../dist/preview');
  buildPreview(folder);
  return folder;
});
