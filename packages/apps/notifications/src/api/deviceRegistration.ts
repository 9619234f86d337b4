import {routes, type AlertKind} from '@companion/contract';
import {
  build,
  failureOf,
  pause,
  retryDelay,
  type Services,
} from '@companion/core';
import type {PushChannel} from './PushChannel';
import {runInForeground} from './runInForeground';

/** Tells the ERP of this device and the alerts it wants, until that lands. Call the result after a change. */
export function startDeviceRegistration(
  services: Services,
  channel: PushChannel,
  wantedKinds: () => AlertKind[],
) {
  let registered: string | undefined;
  // One at a time, so that an earlier choice cannot arrive after a later one.
  let turn = Promise.resolve();

  async function register(signal: AbortSignal) {
    const isDue = () =>
      !signal.aborted &&
      !services.isBlocked() &&
      registered !== wantedKinds().join();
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
        await pause(retryDelay(failures, failureOf(error)), signal);
      }
    }
  }

  return runInForeground(
    services,
    signal => (turn = turn.then(() => register(signal))),
  );
}
