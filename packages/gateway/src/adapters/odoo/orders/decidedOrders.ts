import {fields} from '../Client';
import {noneIfForbidden} from '../http';
import {hasMark, type MessageRow, threadReader} from '../thread';
import {GROUPS, hasGroup, MODELS, type Session} from '../user';
import {type Optional, USER} from '../values';
import {decisionOn, type OrderState, readOrderSubtypes} from './routing';

interface ChangeRow extends Pick<
  MessageRow,
  'create_date' | 'message_type' | 'message_id' | 'subtype_id'
> {
  res_id: number;
  author_id: Optional<number>;
}

/** What does not tell how an order was decided, and would double the time that Odoo takes. */
const UNREAD = {
  body: '',
  mail_activity_type_id: false as const,
  partner_ids: [],
};

/** Of each order's history, only the entries that tell how it was decided, with no names. */
async function readChanges({odoo}: Session, orderIds: number[]) {
  const rows = await odoo.searchFlat<ChangeRow>(
    'mail.message',
    [
      ['model', '=', MODELS.order],
      ['res_id', 'in', orderIds],
      '|',
      hasMark('reject'),
      '&',
      ['message_type', '=', 'notification'],
      ['body', 'in', [false, '']],
    ],
    'res_id create_date author_id message_type message_id subtype_id',
  );
  const byOrder = new Map<number, MessageRow[]>();
  for (const {res_id: orderId, author_id: id, ...row} of rows) {
    const author = id ? {id, display_name: ''} : false;
    byOrder.set(orderId, [
      ...(byOrder.get(orderId) ?? []),
      {...row, ...UNREAD, author_id: author},
    ]);
  }
  return byOrder;
}

/** An order waits for every purchase manager, so it is in the history of each, whichever of them decided it. */
export async function listOrderDecisions(session: Session) {
  const {odoo, user} = session;
  const [subtypes, isManager, threadOf] = await Promise.all([
    readOrderSubtypes(session),
    hasGroup(session, GROUPS.purchaseManager),
    threadReader(session),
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
  const changes = await readChanges(
    session,
    orders.map(({id}) => id),
  );
  const me = {id: user.partnerId, isManager};
  return orders.flatMap(order => {
    const thread = threadOf(changes.get(order.id) ?? []);
    const decision = decisionOn(order, thread, subtypes, me);
    return decision && (isManager || decision.author.id === me.id)
      ? [{orderId: order.id, ...decision}]
      : [];
  });
}
