import {SIGN_IN_DAYS} from '@companion/server/signIn';
import {ago, DAY, HOUR, now} from './database/time';
import type {Gateway} from './Gateway';
import {CHANGES_KEPT_DAYS} from './lists/changes';
import {removal} from './lists/documents';
import {endSession} from './signIn/sessions';

const KEPT_DAYS = 30;
/** A phone can be offline for weeks between an upload and the request that uses it. */
const UNUSED_UPLOAD_DAYS = 90;

async function endOldSessions(gateway: Gateway) {
  const {db} = gateway;
  await db.deleteFrom('tokens').where('expiresAt', '<', now).execute();
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where(({eb, not, exists, selectFrom}) => {
      const hasTokens = exists(
        selectFrom('tokens')
          .select('idHash')
          .whereRef('grantId', '=', 'sessions.id')
          .where('model', '=', 'RefreshToken'),
      );
      return eb('createdAt', '<', ago(SIGN_IN_DAYS * DAY)).or(
        eb('createdAt', '<', ago(HOUR)).and(not(hasTokens)),
      );
    })
    .execute();
  for (const {id} of sessions) {
    await endSession(gateway, id);
  }
}

/** Intents' keys, and the uploads that a request uses, are never cleared. */
export async function clearOldRecords(gateway: Gateway) {
  const {db} = gateway;
  const old = ago(KEPT_DAYS * DAY);
  await endOldSessions(gateway);

  const queries = [
    db.deleteFrom('alerts').where('createdAt', '<', old),
    db.deleteFrom('pdfs').where('createdAt', '<', old),
    db.deleteFrom('loginAttempts').where('expire', '<', Date.now()),
    db
      .deleteFrom('uploads')
      .where('isUsed', '=', false)
      .where('createdAt', '<', ago(UNUSED_UPLOAD_DAYS * DAY)),
    db
      .deleteFrom('documents')
      .where('status', '=', 'removed')
      .where('readAt', '<', ago((CHANGES_KEPT_DAYS + 1) * DAY)),
    db
      .updateTable('documents')
      .set(removal)
      .where('list', '=', 'approvals')
      .where('isLastCopy', '=', true)
      .where('readAt', '<', old),
  ];
  for (const query of queries) {
    await query.execute();
  }
}
