import type {Connection, Connectivity} from './types';

export function createConnectionState(initial: Connection) {
  let current = initial;
  const listeners = new Set<() => void>();
  const connectivity: Connectivity = {
    current: () => current,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
  const update = (next: Connection) => {
    if (next.online !== current.online || next.metered !== current.metered) {
      current = next;
      [...listeners].forEach(listener => listener());
    }
  };
  return {connectivity, update};
}
