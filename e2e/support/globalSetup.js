const {buildPreview} = require('../../scripts/build-demo.preview');
const {PREVIEW_DIR} = require('./preview');

module.exports = () => buildPreview(PREVIEW_DIR);
