import {ALERT_WAIT_SECONDS} from '@companion/contract';
import {
  failureOf,
  notifier,
  pause,
  readStored,
  retryDelay,
  tryToStore,
  type Services,
} from '@companion/core';
import {v4 as randomUuid} from 'uuid';
import * as z from 'zod';
import {AlertFeed} from './AlertFeed';
import type {OpenPushChannel, PushMessage} from './PushChannel';
import {onOwnTap} from './systemNotifications';
import {runInForeground} from './runInForeground';

const TOKEN = 'alerts/token';
const SHORTEST_GAP_MS = 100;
// An empty answer that comes sooner is from a server that does not wait.
const SHORTEST_WAIT_MS = 5000;

async function follow(
  feed: AlertFeed,
  {isBlocked}: Services,
  signal: AbortSignal,
) {
  let failures = 0;
  while (!signal.aborted && !isBlocked()) {
    const askedAt = Date.now();
    let delay = SHORTEST_GAP_MS;
    try {
      const hasMoved = await feed.follow(ALERT_WAIT_SECONDS, signal);
      if (hasMoved || Date.now() - askedAt >= SHORTEST_WAIT_MS) {
        failures = 0;
      } else {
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
  const listeners = new Set<(...messages: PushMessage[]) => Promise<void>>();
  const feed = new AlertFeed(services, messages =>
    Promise.all([...listeners].map(listener => listener(...messages))),
  );
  runInForeground(services, signal => follow(feed, services, signal));

  return {
    requestPermission: notifier.requestPermission,
    getDeviceToken: async () => token,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    onOpen: listener => onOwnTap(services.owner, listener),
    catchUp: async () => (services.isBlocked() ? undefined : feed.catchUp()),
  };
};
