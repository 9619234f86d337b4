import {useSyncExternalStore} from 'react';
import {erpClock} from './erpClock';

const MINUTE = 60_000;
const CHECK_EVERY_MS = 5000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void) {
  listeners.add(listener);
  timer ??= setInterval(
    () => listeners.forEach(notify => notify()),
    CHECK_EVERY_MS,
  );
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
      timer = undefined;
    }
  };
}

const thisMinute = () => Math.floor(erpClock.now() / MINUTE) * MINUTE;

/** The ERP's time, to the minute. */
export const useNow = () => useSyncExternalStore(subscribe, thisMinute);
