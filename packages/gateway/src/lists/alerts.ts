import type {FastifyReply} from 'fastify';
import {sql} from 'kysely';
import {PAGE_SIZE} from '@companion/contract';
import {longPoll, readCursor, writeCursor} from '@companion/server';
import type {ListName} from '../adapters/Adapter';
import {ago, now} from '../database/time';
import type {Caller} from '../Gateway';
import {approvalList} from './approvalList';
import {updateAccount} from './documents';
import {checkVisible} from './refresh';
import {requestList} from './requestList';
import {poll} from './sync';

interface Wanted {
  hiddenKinds: string[];
  after?: string;
}

/** Forgetting a document that the employee may no longer see deletes its alerts. */
async function lostAny(
  caller: Caller,
  documents: Array<{list: ListName; id: string; isLastCopy: boolean}>,
) {
  const checks = await Promise.all(
    [approvalList, requestList].map(list =>
      checkVisible(
        caller,
        list,
        documents.filter(one => one.list === list.name),
      ),
    ),
  );
  return checks.some(({lostIds}) => lostIds.length > 0);
}

async function readAlerts(caller: Caller, {hiddenKinds, after}: Wanted) {
  const [position] = after ? readCursor(after, /^(\d{1,15})$/) : [0];
  const query = caller.db
    .selectFrom('alerts')
    .innerJoin('documents', join =>
      join
        .onRef('documents.accountId', '=', 'alerts.accountId')
        .onRef('documents.list', '=', 'alerts.list')
        .onRef('documents.id', '=', 'documentId')
        .on('status', '!=', 'removed'),
    )
    .select(['position', 'alerts.id as alertId', 'alerts.content', 'createdAt'])
    .select(['documents.list', 'documents.id', 'isLastCopy'])
    .where('alerts.accountId', '=', caller.account.id)
    .where('position', '>', Number(position))
    .where(sql<boolean>`not kinds && ${hiddenKinds}`)
    .orderBy('position', after ? 'asc' : 'desc')
    .limit(PAGE_SIZE);
  let rows = await query.execute();
  while (await lostAny(caller, rows)) {
    rows = await query.execute();
  }
  rows.sort((one, other) => one.position - other.position);
  return {
    items: rows.map(({alertId: id, content, createdAt}) => ({
      ...content,
      id,
      createdAt: createdAt.toISOString(),
    })),
    cursor: writeCursor(rows.at(-1)?.position ?? Number(position)),
  };
}

/** However many phones and processes wait for one employee, one of them asks the ERP. Resolves to the time until the next turn. */
async function pollIfDue(caller: Caller) {
  const seconds = caller.settings.GATEWAY_POLL_SECONDS;
  const {numUpdatedRows} = await updateAccount(caller)
    .set({polledAt: now})
    .where(eb => eb('polledAt', 'is', null).or('polledAt', '<=', ago(seconds)))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows) {
    await poll(caller);
  }
  const {waited} = await caller.db
    .selectFrom('accounts')
    .select(sql<number>`date_part('epoch', now() - polled_at)`.as('waited'))
    .where('id', '=', caller.account.id)
    .executeTakeFirstOrThrow();
  return Math.ceil((seconds - waited) * 1000);
}

export async function waitForAlerts(
  caller: Caller,
  reply: FastifyReply,
  wanted: Wanted,
  seconds: number,
) {
  const {stopping} = caller.background;
  if (!wanted.after || seconds === 0 || stopping.aborted) {
    await poll(caller);
    return readAlerts(caller, wanted);
  }
  let wakeLater = (_ms: number) => {};
  return longPoll({
    reply,
    seconds,
    async read() {
      wakeLater(await pollIfDue(caller));
      return readAlerts(caller, wanted);
    },
    listen(wake, end) {
      let timer: NodeJS.Timeout | undefined;
      wakeLater = ms => {
        clearTimeout(timer);
        timer = setTimeout(wake, ms);
      };
      const stopListening = caller.onAlert(caller.account.id, wake);
      stopping.addEventListener('abort', end);
      return () => {
        clearTimeout(timer);
        stopListening();
        stopping.removeEventListener('abort', end);
      };
    },
  });
}
