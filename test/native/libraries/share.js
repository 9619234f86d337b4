const {basename} = require('node:path/posix');
const {readUri} = require('../disk');
const {CACHE, attach, state} = require('../state');

// The user closes the sheet each time, which is an error unless `failOnCancel` is false.
const open = attach().call(({url, type, failOnCancel = true}) => {
  const bytes = readUri(url);
  if (!bytes || !url.startsWith(`file://${CACHE}/`)) {
    throw new Error(`Failed to find configured root that contains ${url}`);
  }
  state.shared.push({name: decodeURIComponent(basename(url)), type, bytes});
  if (failOnCancel) {
    throw new Error('User did not share');
  }
  return {success: false, dismissedAction: true};
});

module.exports = {__esModule: true, default: {open}};
