import {type Adapter, type AdapterPayload, errors} from 'oidc-provider';
import {ago, fromNow, now} from '../database/time';
import type {Gateway} from '../Gateway';
import {endSession} from './sessions';

/** A phone that lost the answer to a refresh may repeat it for this long. After that, a repeat ends the session. */
const REFRESH_REPEAT_SECONDS = 60;

/** oidc-provider's records of one model. A copy of the database yields no token. */
export function tokenStore(gateway: Gateway, model: string): Adapter {
  const {db, keys} = gateway;
  const hashOf = (id: string) => keys.hash(`${model} ${id}`);
  const isRefreshToken = model === 'RefreshToken';
  // The browser keeps no session, and the app has no device flow.
  const findNothing = async () => undefined;

  return {
    findByUid: findNothing,
    findByUserCode: findNothing,

    async upsert(id, payload, expiresIn) {
      const idHash = hashOf(id);
      const values = {
        grantId: model === 'Grant' ? id : payload.grantId,
        encryptedPayload: await keys.encrypt(idHash, payload),
        expiresAt: fromNow(expiresIn),
      };
      await db
        .insertInto('tokens')
        .values({idHash, model, ...values})
        .onConflict(conflict => conflict.column('idHash').doUpdateSet(values))
        .execute();
    },

    async find(id) {
      const idHash = hashOf(id);
      const row = await db
        .selectFrom('tokens')
        .select(eb => [
          'encryptedPayload',
          eb(
            'consumedAt',
            '<=',
            ago(isRefreshToken ? REFRESH_REPEAT_SECONDS : 0),
          ).as('consumed'),
        ])
        .where('idHash', '=', idHash)
        .executeTakeFirst();
      const payload =
        row &&
        (await keys.decrypt<AdapterPayload>(idHash, row.encryptedPayload));
      return payload && {...payload, ...(row.consumed && {consumed: true})};
    },

    async consume(id) {
      const token = db
        .selectFrom('tokens')
        .select('grantId')
        .where('idHash', '=', hashOf(id));
      // A repeated refresh leaves two tokens. Using either uses up both, or a stolen one would go unnoticed.
      const {numUpdatedRows} = await db
        .updateTable('tokens')
        .set({consumedAt: now})
        .where('grantId', '=', token.where('consumedAt', 'is', null))
        .where('model', '=', model)
        .where('consumedAt', 'is', null)
        .executeTakeFirstOrThrow();
      if (!numUpdatedRows && !isRefreshToken) {
        // Two uses at once, which the provider cannot see. As with any reuse, the first loses its tokens.
        await endSession(
          gateway,
          (await token.executeTakeFirst())?.grantId ?? '',
        );
        throw new errors.InvalidGrant('authorization code already consumed');
      }
    },

    async destroy(id) {
      await (model === 'Grant'
        ? endSession(gateway, id)
        : db.deleteFrom('tokens').where('idHash', '=', hashOf(id)).execute());
    },

    async revokeByGrantId(grantId) {
      await db
        .deleteFrom('tokens')
        .where('grantId', '=', grantId)
        .where('model', '=', model)
        .execute();
    },
  };
}
