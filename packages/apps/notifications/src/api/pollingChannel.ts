import {ALERT_WAIT_SECONDS} from '@companion/contract';
import {
  failureOf,
  notifier,
  pause,
  readStored,
  remainingRetryAfter,
  retryDelay,
  tryToStore,
  type Services,
} from '@companion/core';
import {v4 as randomUuid} from 'uuid';
import * as z from 'zod';
import {AlertFeed} from './AlertFeed';
import type {OpenPushChannel} from './PushChannel';
import {onOwnTap} from './systemNotifications';
import {canReachAlerts, runInForeground} from './runInForeground';

const TOKEN = 'alerts/token';
const SHORTEST_GAP_MS = 100;
// An empty answer that comes sooner is from a server that does not wait.
const SHORTEST_WAIT_MS = 5000;

async function follow(
  feed: AlertFeed,
  services: Services,
  signal: AbortSignal,
) {
  let failures = 0;
  if (remainingRetryAfter(feed.failure)) {
    await pause(remainingRetryAfter(feed.failure), signal);
  }
  while (!signal.aborted && canReachAlerts(services)) {
    // After a failure it asks without waiting, so that the screen soon stops saying so.
    const wait = feed.failure ? 0 : ALERT_WAIT_SECONDS;
    const askedAt = Date.now();
    let delay = SHORTEST_GAP_MS;
    try {
      const hasMoved = await feed.follow(wait, signal);
      if (hasMoved || Date.now() - askedAt >= SHORTEST_WAIT_MS) {
        failures = 0;
      } else if (wait > 0) {
        delay = retryDelay(++failures, {kind: 'busy'});
      }
    } catch (error) {
      delay = retryDelay(++failures, failureOf(error));
    }
    await pause(delay, signal);
  }
}

function deviceToken({stores: {notes}}: Services) {
  const stored = readStored(notes, TOKEN, z.string());
  const token = stored ?? randomUuid();
  if (!stored) {
    tryToStore(notes, TOKEN, token);
  }
  return token;
}

/** Needs no vendor: it long-polls the ERP while the app is in front, and catches up when asked. */
export const pollingChannel: OpenPushChannel = services => {
  const token = deviceToken(services);
  const feed = new AlertFeed(services);
  runInForeground(services, signal => follow(feed, services, signal));

  return {
    requestPermission: notifier.requestPermission,
    getDeviceToken: async () => token,
    onMessage: feed.messages.subscribe,
    onStatus: feed.statuses.subscribe,
    onOpen: listener => onOwnTap(services.owner, listener),
    async catchUp({byUser = false} = {}) {
      const mayAsk = byUser || !remainingRetryAfter(feed.failure);
      if (mayAsk && canReachAlerts(services)) {
        await feed.catchUp();
      }
    },
  };
};
