import type {Summary} from '../../Adapter';
import {fields} from '../Client';
import {documentId} from '../documents/document';
import {IS_AUTOMATIC, readChanges} from '../documents/readChanges';
import {noneIfForbidden} from '../http';
import {hasMark} from '../thread';
import {GROUPS, hasGroup, MODELS, type Session} from '../user';
import {USER} from '../values';
import {decisionOn, type OrderState, readOrderSubtypes} from './routing';

/** An order waits for every purchase manager, so it is in the history of each, whichever of them decided it. */
export async function listDecidedOrders(session: Session) {
  const {odoo, user} = session;
  const [subtypes, isManager] = await Promise.all([
    readOrderSubtypes(session),
    hasGroup(session, GROUPS.purchaseManager),
  ]);
  const hasMessage = (...domain: unknown[]) => ['message_ids', 'any', domain];
  const isConfirmed = ['subtype_id', '=', subtypes.confirmed];
  const isMine = ['author_id', '=', user.partnerId];
  const orders = await odoo
    .search<OrderState>(
      MODELS.order,
      [
        ['state', '!=', 'to approve'],
        // Leaves out the many that others confirmed with no need of approval.
        ...(isManager
          ? [
              hasMessage(isConfirmed),
              '|',
              ['state', '!=', 'purchase'],
              hasMessage('|', ['subtype_id', '=', subtypes.approved], isMine),
            ]
          : [hasMessage(isConfirmed, '!', isMine), hasMessage(isMine)]),
      ],
      fields('state date_approve create_date write_date', {
        user_id: USER,
        create_uid: USER,
      }),
    )
    .catch(noneIfForbidden);
  const changesOf = await readChanges(session, MODELS.order, orders, [
    '|',
    hasMark('reject'),
    '&',
    IS_AUTOMATIC,
    ['body', 'in', [false, '']],
  ]);
  const me = {id: user.partnerId, isManager};
  return orders.flatMap((order): Summary[] => {
    const decision = decisionOn(order, changesOf(order.id), subtypes, me);
    return decision && (isManager || decision.author.id === me.id)
      ? [
          {
            id: documentId('order', order.id),
            status: decision.action === 'approve' ? 'approved' : 'rejected',
            at: decision.at,
          },
        ]
      : [];
  });
}
