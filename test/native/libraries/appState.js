const {attach, state} = require('../state');

const listen = attach().event('appState');

module.exports = {
  __esModule: true,
  default: {
    get currentState() {
      return state.appState;
    },
    addEventListener: (type, listener) => ({
      remove: type === 'change' ? listen(listener) : () => {},
    }),
  },
};
