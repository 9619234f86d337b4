import {
  addSslPinningErrorListener,
  disableSslPinning,
  initializeSslPinning,
} from 'react-native-ssl-public-key-pinning';
import type {KeyPins} from './types';

export const keyPins: KeyPins = {
  install(pinsByHost) {
    // iOS refuses a host with no pins, a host in capitals, and a set with no hosts.
    const hosts = Object.entries(pinsByHost)
      .filter(([, pins]) => pins.length > 0)
      .map(([host, pins]) => [host.toLowerCase(), {publicKeyHashes: pins}]);
    return hosts.length > 0
      ? initializeSslPinning(Object.fromEntries(hosts))
      : disableSslPinning();
  },
  onMismatch(listener) {
    const subscription = addSslPinningErrorListener(({serverHostname}) =>
      listener(serverHostname),
    );
    return () => subscription.remove();
  },
};
