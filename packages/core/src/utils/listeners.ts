/** A set of listeners. One that is added or removed during `emit` does not change that round. */
export function createListeners<Args extends unknown[] = [], Result = void>() {
  const listeners = new Set<(...args: Args) => Result>();
  return {
    /** Returns the function that unsubscribes. */
    subscribe(listener: (...args: Args) => Result) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...args: Args) => [...listeners].map(listener => listener(...args)),
    isEmpty: () => listeners.size === 0,
  };
}
