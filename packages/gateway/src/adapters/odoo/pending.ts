import type {Summary} from '../Adapter';
import {statusForUser} from './approvals';
import {fields} from './Client';
import {documentId, type OdooDocument} from './documents/document';
import {searchExpenses} from './expenses/readExpenses';
import {noneIfForbidden} from './http';
import {searchLeave} from './leave/readLeave';
import {readOrderSubtypes} from './orders/routing';
import {builtInId} from './references';
import {type DocumentKind, GROUPS, MODELS, type Session} from './user';
import {toInstant} from './values';

/** A document that waits for a decision, whether or not it is the user's to make. */
export interface Undecided {
  id: string;
  /** In Odoo's format. */
  editedAt: string;
  /** Set if it waits for the user. */
  routedAt?: string;
}

interface OrderRow {
  create_date: string;
  write_date: string;
  order_line: Array<{write_date: string}>;
  message_ids: Array<{id: number; create_date: string; subtype_id: number}>;
}

const latest = (times: string[]) =>
  times.reduce((one, other) => (one > other ? one : other));

async function undecidedOrders(session: Session): Promise<Undecided[]> {
  const {odoo, user} = session;
  const [{confirmed}, managers] = await Promise.all([
    readOrderSubtypes(session),
    builtInId(odoo, GROUPS.purchaseManager),
  ]);
  const orders = await odoo
    .search<OrderRow>(
      MODELS.order,
      [
        ['state', '=', 'to approve'],
        // Asks in the same call whether the user is still a purchase manager.
        [
          'company_id.user_ids',
          'any',
          [
            ['id', '=', user.id],
            ['all_group_ids', 'in', [managers]],
          ],
        ],
      ],
      fields('create_date write_date', {
        order_line: fields('write_date'),
        message_ids: fields('create_date subtype_id'),
      }),
    )
    .catch(noneIfForbidden);
  return orders.map(order => {
    const submissions = order.message_ids.filter(
      message => message.subtype_id === confirmed,
    );
    return {
      id: documentId('order', order.id),
      editedAt: latest([order, ...order.order_line].map(row => row.write_date)),
      routedAt: toInstant(
        latest([order, ...submissions].map(row => row.create_date)),
      ),
    };
  });
}

const summarise = ({user}: Session, documents: OdooDocument[]) =>
  documents.map((document): Undecided => {
    const own = statusForUser(document, String(user.partnerId));
    const routedAt = own?.status === 'pending' ? own.step.reachedAt : undefined;
    return {
      id: document.id,
      editedAt: document.editedAt,
      routedAt: routedAt ?? undefined,
    };
  });

const SEARCHES: Record<
  DocumentKind,
  (session: Session) => Promise<Undecided[]>
> = {
  order: undecidedOrders,
  leave: async session =>
    summarise(
      session,
      await searchLeave(session, [['state', 'in', ['confirm', 'validate1']]]),
    ),
  expense: async session =>
    summarise(
      session,
      await searchExpenses(session, [
        ['state', '=', 'submitted'],
        '|',
        ['manager_id', '=', session.user.id],
        ['employee_id', '=', session.user.employeeId ?? 0],
      ]),
    ),
};

/** One call for each kind. */
export const listUndecided = async (session: Session) =>
  (
    await Promise.all(session.user.kinds.map(kind => SEARCHES[kind](session)))
  ).flat();

export const pendingAmong = (documents: Undecided[]) =>
  documents.flatMap(({id, routedAt}): Summary[] =>
    routedAt ? [{id, status: 'pending', at: routedAt}] : [],
  );
