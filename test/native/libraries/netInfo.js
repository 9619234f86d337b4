const {attach, emit, state} = require('../state');

const {call, event} = attach();
const listen = event('connection');
let probes = true;

const report = () => ({
  isConnected: state.connection.online,
  // Meaningless once the probe is off.
  isInternetReachable: false,
  details: state.connection.online
    ? {isConnectionExpensive: state.connection.metered}
    : null,
});

module.exports = {
  __esModule: true,
  default: {
    configure({reachabilityShouldRun}) {
      probes = reachabilityShouldRun?.() ?? true;
    },
    addEventListener(listener) {
      if (probes) {
        throw new Error('The library would have probed a Google host.');
      }
      const tell = () => listener(report());
      call(tell)();
      return listen(tell);
    },
    refresh: call(() => emit('connection')),
  },
};
