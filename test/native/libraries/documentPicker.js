const {temporaryFile} = require('../disk');
const {CACHE, attach, failure, state} = require('../state');

const {call} = attach();
let chosen;

module.exports = {
  types: {pdf: 'application/pdf', images: 'image/*'},
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  isErrorWithCode: error => 'code' in error,
  pick: call(() => {
    chosen = state.nextDocument;
    state.nextDocument = undefined;
    if (!chosen) {
      throw failure('OPERATION_CANCELED', 'user canceled the document picker');
    }
    // Only keepLocalCopy can read this address, and providers need not give a size.
    const {name, type} = chosen;
    return [{uri: 'content://documents/1', name, type, size: null}];
  }),
  // It reports a failure in the result, and does not reject.
  keepLocalCopy: call(({files: [{uri: sourceUri, fileName}]}) => {
    try {
      const localUri = temporaryFile(CACHE, fileName, chosen.bytes);
      return [{status: 'success', sourceUri, localUri}];
    } catch (error) {
      return [{status: 'error', sourceUri, copyError: error.message}];
    }
  }),
};
