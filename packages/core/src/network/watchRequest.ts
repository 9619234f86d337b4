import {connectivity} from '../device/connectivity';
import {ErpError, type Failure} from './failure';

export const SILENCE_LIMIT_MS = 30_000;

/** Aborts a call that falls silent, loses its connection or is no longer wanted. `stopped` rejects with why. */
export function watchRequest(owners: (AbortSignal | undefined)[]) {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasEnded = false;
  let reject: (error: ErpError) => void;
  const stopped = new Promise<never>((_, fail) => {
    reject = fail;
  });

  const stop = (failure: Failure) => {
    reject(new ErpError(failure));
    controller.abort();
  };
  // Android reports a timeout as a network error, so the limit is kept here.
  const resetTimer = () => {
    clearTimeout(timer);
    if (!hasEnded) {
      timer = setTimeout(() => stop({kind: 'timeout'}), SILENCE_LIMIT_MS);
    }
  };
  const check = () => {
    if (owners.some(owner => owner?.aborted)) {
      stop({kind: 'cancelled'});
    } else if (!connectivity.current().online) {
      stop({kind: 'offline'});
    }
  };

  const unsubscribe = connectivity.subscribe(check);
  owners.forEach(owner => owner?.addEventListener('abort', check));
  resetTimer();
  check();

  return {
    signal: controller.signal,
    stopped,
    stop,
    resetTimer,
    end() {
      hasEnded = true;
      clearTimeout(timer);
      unsubscribe();
      owners.forEach(owner => owner?.removeEventListener('abort', check));
    },
  };
}
