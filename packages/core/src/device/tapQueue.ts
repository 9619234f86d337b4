import {createListeners} from '../utils/listeners';
import type {Notifier, SystemNotification} from './types';

type TapData = SystemNotification['data'];

/** Holds taps until someone listens. */
export function createTapQueue() {
  const waiting: TapData[] = [];
  const listeners = createListeners<[TapData]>();
  const report = (data: TapData) => {
    if (listeners.isEmpty()) {
      waiting.push(data);
    }
    listeners.emit(data);
  };
  const subscribe: Notifier['onTap'] = listener => {
    const unsubscribe = listeners.subscribe(listener);
    waiting.splice(0).forEach(report);
    return unsubscribe;
  };
  return {report, subscribe};
}
