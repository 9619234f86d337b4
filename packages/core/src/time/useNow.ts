import {useSyncExternalStore} from 'react';
import {createListeners} from '../utils/listeners';
import {erpClock} from './erpClock';

const MINUTE = 60_000;
const CHECK_EVERY_MS = 5000;

const listeners = createListeners();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void) {
  const unsubscribe = listeners.subscribe(listener);
  timer ??= setInterval(listeners.emit, CHECK_EVERY_MS);
  return () => {
    unsubscribe();
    if (listeners.isEmpty()) {
      clearInterval(timer);
      timer = undefined;
    }
  };
}

const thisMinute = () => Math.floor(erpClock.now() / MINUTE) * MINUTE;

/** The ERP's time, to the minute. */
export const useNow = () => useSyncExternalStore(subscribe, thisMinute);
