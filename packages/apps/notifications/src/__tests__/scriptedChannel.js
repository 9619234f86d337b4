/** A `PushChannel` that does what a test tells it to. Pass `open` to the module. */
export function scriptedChannel() {
  const onMessage = new Set();
  const onOpen = new Set();
  const listenIn = listeners => listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const channel = {
    requestPermission: jest.fn(async () => true),
    getDeviceToken: jest.fn(async () => 'scripted-token'),
    onMessage: listenIn(onMessage),
    onOpen: listenIn(onOpen),
  };
  return {
    ...channel,
    open: () => channel,
    emit: (...messages) =>
      Promise.all([...onMessage].map(listener => listener(...messages))),
    tap: target => onOpen.forEach(listener => listener(target)),
  };
}
