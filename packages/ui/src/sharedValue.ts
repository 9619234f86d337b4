import {useSyncExternalStore} from 'react';

/** A value that one component measures and others, anywhere in the tree, lay themselves out by. */
export function createSharedValue<Value>(value: Value) {
  const listeners = new Set<() => void>();
  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  return {
    set(next: Value) {
      value = next;
      listeners.forEach(listener => listener());
    },
    useValue: () => useSyncExternalStore(subscribe, () => value),
  };
}
