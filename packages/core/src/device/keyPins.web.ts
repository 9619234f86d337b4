import type {KeyPins} from './types';

// A browser does not let a page see the server's key.
export const keyPins: KeyPins = {
  install: async () => {},
  onMismatch: () => () => {},
};
