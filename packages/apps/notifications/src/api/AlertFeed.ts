import {PAGE_SIZE, routes} from '@companion/contract';
import {
  failureOf,
  readStored,
  tryToStore,
  type Services,
} from '@companion/core';
import * as z from 'zod';
import type {PushMessage} from './PushChannel';

const CURSOR = 'alerts/cursor';
// The background task has about 30 seconds. What is left comes with the next one.
const MAX_CATCH_UP_PAGES = 8;

/** Reads the ERP's alerts in order, and remembers how far it got. */
export class AlertFeed {
  private cursor?: string;
  private lastIds: string[] = [];
  private catchingUp?: Promise<void>;

  constructor(
    private readonly services: Services,
    private readonly deliver: (messages: PushMessage[]) => Promise<unknown>,
  ) {
    this.cursor = readStored(services.stores.notes, CURSOR, z.string());
  }

  catchUp = () =>
    (this.catchingUp ??= this.readWhatIsThere().finally(() => {
      this.catchingUp = undefined;
    }));

  /** Waits for the next alerts, and resolves to whether the feed moved on. */
  async follow(seconds: number, signal: AbortSignal) {
    if (this.cursor === undefined) {
      await this.catchUp();
      return true;
    }
    return (await this.read(seconds, signal)) > 0;
  }

  private async readWhatIsThere() {
    let pages = 1;
    while ((await this.read(0)) >= PAGE_SIZE && pages < MAX_CATCH_UP_PAGES) {
      pages++;
    }
  }

  /** Resolves to how many alerts were not in the reply before. */
  private async read(wait: number, signal?: AbortSignal) {
    const {client, stores} = this.services;
    const after = this.cursor;
    const ask = (query: {after?: string; wait?: number}) =>
      client.call(routes.pollAlerts, {query}, {signal});
    const {items, cursor} = await ask({after, wait}).catch(error => {
      // The ERP no longer knows the cursor. Its latest page brings a new one.
      if (after !== undefined && failureOf(error).kind === 'refused') {
        return ask({});
      }
      throw error;
    });

    const news = items.filter(({id}) => !this.lastIds.includes(id));
    // The cursor is stored last, so that a kill repeats alerts and never skips them.
    await this.deliver(
      news.map(alert => ({...alert, isHistory: after === undefined})),
    );
    this.lastIds = items.map(({id}) => id);
    if (cursor !== this.cursor) {
      this.cursor = cursor;
      tryToStore(stores.notes, CURSOR, cursor);
    }
    return news.length;
  }
}
