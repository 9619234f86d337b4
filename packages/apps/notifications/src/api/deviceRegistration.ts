import {routes, type AlertKind} from '@companion/contract';
import {
  build,
  failureOf,
  pause,
  remainingRetryAfter,
  retryDelay,
  type Failure,
  type Services,
} from '@companion/core';
import type {PushChannel} from './PushChannel';
import {canReachAlerts, runInForeground} from './runInForeground';

/** Tells the ERP of this device and the alerts it wants, until that lands. Call the result after a change. */
export function startDeviceRegistration(
  services: Services,
  channel: PushChannel,
  wantedKinds: () => AlertKind[],
) {
  let registered: string | undefined;
  let failure: Failure | undefined;
  // One at a time, so that an earlier choice cannot arrive after a later one.
  let turn = Promise.resolve();

  async function register(signal: AbortSignal) {
    const isDue = () =>
      !signal.aborted &&
      canReachAlerts(services) &&
      registered !== wantedKinds().join();
    if (remainingRetryAfter(failure)) {
      await pause(remainingRetryAfter(failure), signal);
    }
    for (let failures = 1; isDue(); failures++) {
      const kinds = wantedKinds();
      // If the reply is lost, the ERP may hold either choice.
      registered = undefined;
      try {
        const token = await channel.getDeviceToken();
        await services.client.call(routes.registerDevice, {
          body: {token, platform: build.platform, kinds},
        });
        registered = kinds.join();
      } catch (error) {
        failure = failureOf(error);
        await pause(retryDelay(failures, failure), signal);
      }
    }
  }

  return runInForeground(
    services,
    signal => (turn = turn.then(() => register(signal))),
  );
}
