import {createListeners} from '../utils/listeners';
import type {Connection, Connectivity} from './types';

export function createConnectionState(initial: Connection) {
  let current = initial;
  const listeners = createListeners();
  const connectivity: Connectivity = {
    current: () => current,
    subscribe: listeners.subscribe,
  };
  const update = (next: Connection) => {
    if (next.online !== current.online || next.metered !== current.metered) {
      current = next;
      listeners.emit();
    }
  };
  return {connectivity, update};
}
