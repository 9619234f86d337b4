import type {Notifier, SystemNotification} from './types';

type TapData = SystemNotification['data'];

/** Holds taps until someone listens. */
export function createTapQueue() {
  const waiting: TapData[] = [];
  const listeners = new Set<(data: TapData) => void>();
  const report = (data: TapData) => {
    if (listeners.size === 0) {
      waiting.push(data);
    }
    [...listeners].forEach(listener => listener(data));
  };
  const subscribe: Notifier['onTap'] = listener => {
    listeners.add(listener);
    waiting.splice(0).forEach(report);
    return () => {
      listeners.delete(listener);
    };
  };
  return {report, subscribe};
}
