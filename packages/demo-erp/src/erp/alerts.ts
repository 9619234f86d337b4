import {randomUUID} from 'node:crypto';
import {PAGE_SIZE} from '@companion/contract';
import {type AlertContent, readCursor, writeCursor} from '@companion/server';
import type {AccountName} from './accounts';
import {nowIn, type World} from './world';

export function wakeAlertListeners(world: World) {
  [...world.alertListeners].forEach(wake => wake());
}

export function raiseAlert(
  world: World,
  account: AccountName,
  alert: AlertContent,
) {
  world.desks[account].alerts.push({
    ...alert,
    id: randomUUID(),
    createdAt: nowIn(world),
  });
  wakeAlertListeners(world);
}

export function alertsAfter(
  world: World,
  account: AccountName,
  hiddenKinds: string[],
  after?: string,
) {
  const alerts = world.desks[account].alerts.filter(
    ({kind}) => !hiddenKinds.includes(kind),
  );
  let start = Math.max(0, alerts.length - PAGE_SIZE);
  if (after) {
    const [epoch, seen] = readCursor(after, /^(\S+) (\d+)$/);
    start = epoch === world.epoch ? Math.min(Number(seen), alerts.length) : 0;
  }
  const items = alerts.slice(start, start + PAGE_SIZE);
  return {items, cursor: writeCursor(world.epoch, start + items.length)};
}
