import {SessionEnded} from '../adapters/errors';
import type {IntentKind} from '../database/tables';
import {ago, DAY, now} from '../database/time';
import type {Gateway} from '../Gateway';
import type {Content} from '../lists/List';
import {endSession, isAllowedIn, openSession} from '../signIn/sessions';
import {decision} from './decision';
import {type Operation, resume} from './intents';
import {question, requesterMessage} from './messages';
import {submission} from './submission';
import {withdrawal} from './withdrawal';

const OPERATIONS: Record<IntentKind, Operation<never, never, Content>> = {
  decision,
  question,
  message: requesterMessage,
  submission,
  withdrawal,
};

/** Finishes what a crash or an outage cut off. After a day, or with nobody signed in, that waits for the app to repeat it. */
export async function finishInterruptedIntents(gateway: Gateway) {
  const {db, background} = gateway;
  const intents = await db
    .selectFrom('intents')
    .select(({selectFrom}) => [
      'kind',
      'key',
      'lockNames',
      selectFrom('sessions')
        .select('sessions.id')
        .whereRef('sessions.accountId', '=', 'intents.accountId')
        .orderBy('sessions.createdAt', 'desc')
        .limit(1)
        .as('sessionId'),
    ])
    .where('result', 'is', null)
    .where('createdAt', '>', ago(DAY))
    .where(eb => eb('settlesAt', 'is', null).or('settlesAt', '<=', now))
    .orderBy('createdAt')
    .execute();

  for (const {sessionId, ...intent} of intents) {
    const caller = sessionId && (await openSession(gateway, sessionId));
    if (caller && isAllowedIn(caller) && !background.stopping.aborted) {
      await background.run(`Finishing a ${intent.kind}`, () =>
        resume(caller, OPERATIONS[intent.kind], intent).catch(error => {
          if (error instanceof SessionEnded) {
            return endSession(gateway, sessionId);
          }
          throw error;
        }),
      );
    }
  }
}
