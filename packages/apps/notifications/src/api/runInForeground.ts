import type {Services} from '@companion/core';
import {AppState} from 'react-native';

/**
 * Runs ongoing work while the app is in front, unblocked and signed in, and starts it afresh at
 * each wake, since a connection that was open before may be dead.
 */
export function runInForeground(
  {lifetime, isBlocked, onWake}: Services,
  work: (signal: AbortSignal) => Promise<void>,
) {
  let run: AbortController | undefined;
  const stop = () => run?.abort();
  const restart = () => {
    stop();
    const isInFront = AppState.currentState !== 'background';
    if (isInFront && !isBlocked() && !lifetime.aborted) {
      run = new AbortController();
      void work(run.signal);
    }
  };
  const leaving = AppState.addEventListener(
    'change',
    status => status === 'background' && stop(),
  );
  lifetime.addEventListener('abort', () => {
    leaving.remove();
    stop();
  });
  onWake(restart);
  restart();
  return restart;
}
