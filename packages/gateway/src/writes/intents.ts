// Makes a write to the ERP take effect once, whatever is repeated, raced or killed.
import {sql} from 'kysely';
import {Refusal} from '@companion/server';
import {ErpRefusal, SessionEnded} from '../adapters/errors';
import {ERASED, type IntentKind} from '../database/tables';
import {fromNow} from '../database/time';
import type {Caller} from '../Gateway';
import type {Content, List} from '../lists/List';
import {readFresh} from '../lists/refresh';
import {ERP_RETRY_SECONDS, tryAgainIn} from '../tryAgain';

export interface Intent<Body> {
  /** The employee's own key, such as a `clientId`. */
  key: string;
  /** Null for a submission that has not been filed yet. */
  documentId: string | null;
  lockNames: string[];
  body: Body;
}

/** One go at an intent, under its locks. No earlier write to the document is still on its way. */
export interface Attempt<Body, Checkpoint> {
  documentId: string;
  body: Body;
  /** Present if an earlier attempt began to write. */
  checkpoint?: Checkpoint;
  /** Stores the checkpoint, then sends one write to the ERP. */
  write<Result>(
    checkpoint: Checkpoint,
    send: () => Promise<Result>,
  ): Promise<Result>;
  /** Stores the id of the document that a write has made. */
  link(documentId: string): Promise<unknown>;
}

export interface Operation<Body, Checkpoint, Result extends Content> {
  kind: IntentKind;
  /** Where its result can be read again. */
  list: List<Result>;
  /** Its key may be used again, so its result is not kept. */
  isRepeatable?: boolean;
  /** It may be cut off anywhere, and is then run again from the top. */
  run(caller: Caller, attempt: Attempt<Body, Checkpoint>): Promise<Result>;
}

export const intentOn = <Body>(
  documentId: string,
  key: string,
  body: Body,
  alsoLocked: string[] = [],
) => ({
  key,
  documentId,
  lockNames: [documentId, ...alsoLocked].map(id => `document ${id}`),
  body,
});

const isRefusal = (error: unknown) =>
  error instanceof ErpRefusal ||
  (error instanceof Refusal && error.status < 500);

function rowOf({db, account}: Caller, kind: IntentKind, key: string) {
  const isIt = sql<boolean>`(account_id, kind, key) = (${account.id}, ${kind}, ${key})`;
  return {
    read: () =>
      db.selectFrom('intents').selectAll().where(isIt).executeTakeFirst(),
    update: db.updateTable('intents').where(isIt),
    remove: () => db.deleteFrom('intents').where(isIt).execute(),
  };
}

/** A write whose sender died or gave up may yet commit in the ERP, so nothing is read or sent until it cannot. */
async function checkSettled({db, settings}: Caller, lockNames: string[]) {
  const deadline = fromNow(settings.GATEWAY_SETTLE_SECONDS);
  const unanswered = await db
    .updateTable('intents')
    .set({settlesAt: sql`coalesce(settles_at, ${deadline})`})
    .where(sql<boolean>`lock_names && ${lockNames}`)
    .where('result', 'is', null)
    .where('isWriting', '=', true)
    .returning(sql<number>`date_part('epoch', settles_at - now())`.as('left'))
    .execute();
  const seconds = Math.ceil(Math.max(0, ...unanswered.map(({left}) => left)));
  if (seconds > 0) {
    throw tryAgainIn(
      Math.min(seconds, ERP_RETRY_SECONDS),
      'settling',
      'The ERP may still be working on an earlier attempt.',
    );
  }
}

/** Call it under the intent's locks. Undefined if the intent is gone or finished. */
async function attempt<Body, Checkpoint, Result extends Content>(
  caller: Caller,
  operation: Operation<Body, Checkpoint, Result>,
  key: string,
) {
  const row = rowOf(caller, operation.kind, key);
  const intent = await row.read();
  if (!intent || intent.result) {
    return undefined;
  }
  let hasWritten = intent.checkpoint !== null;
  const answered = () => row.update.set({isWriting: false}).execute();
  try {
    await checkSettled(caller, intent.lockNames);
    const result = await operation.run(caller, {
      documentId: intent.documentId ?? '',
      body: intent.body as Body,
      checkpoint: (intent.checkpoint ?? undefined) as Checkpoint | undefined,
      link: documentId => row.update.set({documentId}).execute(),
      async write(checkpoint, send) {
        hasWritten = true;
        await row.update
          .set({
            checkpoint: JSON.stringify(checkpoint),
            isWriting: true,
            settlesAt: null,
          })
          .execute();
        const answer = await send().catch(async error => {
          if (isRefusal(error) || error instanceof SessionEnded) {
            await answered();
          }
          throw error;
        });
        await answered();
        return answer;
      },
    });
    await (operation.isRepeatable
      ? row.remove()
      : row.update.set({result: JSON.stringify(result)}).execute());
    return result;
  } catch (error) {
    // Nothing took effect, so the app is free to send it again, or not.
    if (!hasWritten || isRefusal(error)) {
      await row.remove();
    }
    throw error;
  }
}

/** Carries out an intent, or gives the result that it already has. */
export async function runOnce<Body, Checkpoint, Result extends Content>(
  caller: Caller,
  operation: Operation<Body, Checkpoint, Result>,
  {key, documentId, lockNames, body}: Intent<Body>,
) {
  const {db, account, withLock} = caller;
  const {kind} = operation;
  const earlierResult = async () => {
    const earlier = await rowOf(caller, kind, key).read();
    if (earlier && documentId && earlier.documentId !== documentId) {
      throw new Refusal(422, 'clientIdReused', 'That id was for another item.');
    }
    if (!earlier?.result) {
      return undefined;
    }
    // The employee may have lost the right to see it since.
    const current = await readFresh(
      caller,
      operation.list,
      earlier.documentId ?? '',
    );
    return earlier.result === ERASED ? current : (earlier.result as Result);
  };
  const record = () =>
    db
      .insertInto('intents')
      .values({
        ...{accountId: account.id, kind, key, documentId, lockNames},
        body: JSON.stringify(body),
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  return (
    (await earlierResult()) ??
    withLock(lockNames, async () => {
      await record();
      const result =
        (await earlierResult()) ?? (await attempt(caller, operation, key));
      return result as Result;
    })
  );
}

/** Carries on with an intent, if it is still unfinished. */
export const resume = (
  caller: Caller,
  operation: Operation<never, never, Content>,
  {key, lockNames}: Pick<Intent<unknown>, 'key' | 'lockNames'>,
) => caller.withLock(lockNames, () => attempt(caller, operation, key));
