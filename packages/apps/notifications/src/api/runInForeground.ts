import {hasFeature} from '@companion/contract';
import {selectHasFeature, type Services} from '@companion/core';
import {AppState} from 'react-native';

export const canReachAlerts = ({employee, isBlocked, lifetime}: Services) =>
  hasFeature(employee, 'alerts') && !isBlocked() && !lifetime.aborted;

/**
 * Runs ongoing work while the app is in front and alerts can be reached, and starts it afresh at
 * each wake, since a connection that was open before may be dead.
 */
export function runInForeground(
  services: Services,
  work: (signal: AbortSignal) => Promise<void>,
) {
  const {lifetime, onWake, watch} = services;
  let run: AbortController | undefined;
  const stop = () => run?.abort();
  const restart = () => {
    stop();
    const isInFront = AppState.currentState !== 'background';
    if (isInFront && canReachAlerts(services)) {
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
  watch(state => selectHasFeature(state, 'alerts'), restart);
  restart();
  return restart;
}
