import {PAGE_SIZE, routes} from '@companion/contract';
import {
  createListeners,
  erpClock,
  failureOf,
  readStored,
  singleFlight,
  tryToStore,
  type Failure,
  type Services,
} from '@companion/core';
import * as z from 'zod';
import type {FeedStatus, PushMessage} from './PushChannel';

const CURSOR = 'alerts/cursor';
const SIGNED_IN_AT = 'alerts/signedInAt';
// The background task has about 30 seconds. What is left comes with the next one.
const MAX_CATCH_UP_PAGES = 8;

/** Reads the ERP's alerts in order, and remembers how far it got. */
export class AlertFeed {
  readonly messages = createListeners<PushMessage[], Promise<void>>();
  readonly statuses = createListeners<[FeedStatus]>();
  /** Why the last call failed, until one succeeds. */
  failure?: Failure;
  private cursor?: string;
  private lastIds: string[] = [];
  /** By the phone's clock, since the ERP's is not known yet at that moment. */
  private readonly signedInAt: number;

  constructor(private readonly services: Services) {
    const {notes} = services.stores;
    this.cursor = readStored(notes, CURSOR, z.string());
    this.signedInAt = readStored(notes, SIGNED_IN_AT, z.number()) ?? Date.now();
    if (this.cursor === undefined) {
      tryToStore(notes, SIGNED_IN_AT, this.signedInAt);
    }
  }

  catchUp = singleFlight(async () => {
    let pages = 1;
    while ((await this.read(0)) >= PAGE_SIZE && pages < MAX_CATCH_UP_PAGES) {
      pages++;
    }
  });

  /** Waits for the next alerts, and resolves to whether the feed moved on. */
  async follow(seconds: number, signal: AbortSignal) {
    if (this.cursor === undefined) {
      await this.catchUp();
      return true;
    }
    return (await this.read(seconds, signal)) > 0;
  }

  private async fetchPage(wait: number, signal?: AbortSignal) {
    const after = this.cursor;
    const ask = (query: {after?: string; wait?: number}) =>
      this.services.client.call(routes.pollAlerts, {query}, {signal});
    try {
      return await ask({after, wait}).catch(error => {
        const {kind} = failureOf(error);
        // The ERP may no longer know the cursor. Its latest page brings a new one.
        if (after && (kind === 'refused' || kind === 'httpError')) {
          return ask({});
        }
        throw error;
      });
    } catch (error) {
      if (!signal?.aborted) {
        this.failure = failureOf(error);
        this.statuses.emit({failure: this.failure});
      }
      throw error;
    }
  }

  /** Resolves to how many alerts were not in the reply before. */
  private async read(wait: number, signal?: AbortSignal) {
    const isFirst = this.cursor === undefined;
    const {items, cursor, unreadable = 0} = await this.fetchPage(wait, signal);
    this.failure = undefined;

    // The first answer can come long after the sign-in, and what was raised in between is news.
    const historyEnds = this.signedInAt + erpClock.now() - Date.now();
    const news = items.filter(({id}) => !this.lastIds.includes(id));
    // The cursor is stored last, so that a kill repeats alerts and never skips them.
    await Promise.all(
      this.messages.emit(
        ...news.map(alert => ({
          ...alert,
          isHistory: isFirst && Date.parse(alert.createdAt) < historyEnds,
        })),
      ),
    );
    const skipped = cursor === this.cursor ? 0 : unreadable;
    this.statuses.emit({unreadable: skipped});
    this.lastIds = items.map(({id}) => id);
    if (cursor !== this.cursor) {
      this.cursor = cursor;
      tryToStore(this.services.stores.notes, CURSOR, cursor);
    }
    return news.length + skipped;
  }
}
