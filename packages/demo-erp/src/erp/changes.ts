import {createHash} from 'node:crypto';
import {type ChangeTags, PAGE_SIZE, REASONS} from '@companion/contract';
import {readCursor, Refusal, writeCursor} from '@companion/server';
import type {AccountName} from './accounts';
import {bookedLeaveOf, leaveTypesOf} from './leave';
import {todayIn, type World} from './world';

/** Call it after any change to what the Approver sees of a document. */
export function markChanged(world: World, id: string) {
  // Deleted first, so that the map stays in the order of the changes.
  world.changes.delete(id);
  world.changes.set(id, ++world.lastChange);
}

export const changesCursorOf = (world: World, change = world.lastChange) =>
  writeCursor(world.epoch, change);

export function changesSince(world: World, since: string) {
  const [epoch, seen] = readCursor(since, /^(\S+) (\d+)$/);
  if (epoch !== world.epoch) {
    throw new Refusal(410, REASONS.cursorExpired, 'Fetch the list again.');
  }
  const unseen = [...world.changes].filter(
    ([, change]) => Number(seen) < change && change <= world.lastChange,
  );
  const page = unseen.slice(0, PAGE_SIZE);
  return {
    ids: page.map(([id]) => id),
    cursor: changesCursorOf(world, page.at(-1)?.[1] ?? Number(seen)),
    hasMore: unseen.length > page.length,
  };
}

export function changeTagsOf(world: World, account: AccountName): ChangeTags {
  const tagOf = (...values: unknown[]) =>
    createHash('sha256')
      .update(JSON.stringify([world.epoch, values]))
      .digest('base64url')
      .slice(0, 12);
  const {workingWeekdays, schedules, holidays, absences, features} = world;
  return {
    approvals: tagOf(features, world.lastChange),
    // Leave stops being cancellable on the day it begins.
    requests: tagOf(
      features,
      world.desks[account].requestChanges,
      todayIn(world),
    ),
    leave: tagOf(leaveTypesOf(world, account), bookedLeaveOf(world, account), {
      workingWeekdays,
      schedules,
      holidays,
      absences,
    }),
    setup: tagOf(world.templates, world.expenseOptions),
  };
}
