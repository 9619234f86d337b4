const {attach, failure} = require('../state');

const {call, event, process} = attach();
const listen = event('pinMismatch');

// As strict as iOS, which is stricter than Android.
function check(hosts) {
  const refuse = reason => {
    throw failure('TrustKit configuration invalid', reason);
  };
  if (hosts.length === 0) {
    refuse('No pinned domains');
  }
  for (const [host, {publicKeyHashes}] of hosts) {
    if (!/^([a-z0-9-]+\.)+[a-z][a-z0-9-]+$/.test(host)) {
      refuse(`Invalid domain ${host}`);
    }
    if (publicKeyHashes.some(pin => Buffer.from(pin, 'base64').length !== 32)) {
      refuse(`Invalid pin for ${host}`);
    }
    if (new Set(publicKeyHashes).size < 2) {
      refuse(`No backup pin for ${host}`);
    }
  }
}

module.exports = {
  initializeSslPinning: call(options => {
    const hosts = Object.entries(options);
    check(hosts);
    process.pins = Object.fromEntries(
      hosts.map(([host, {publicKeyHashes}]) => [host, publicKeyHashes]),
    );
  }),
  disableSslPinning: call(() => {
    process.pins = {};
  }),
  addSslPinningErrorListener: listener => ({remove: listen(listener)}),
};
