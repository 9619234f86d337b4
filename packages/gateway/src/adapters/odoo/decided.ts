import type {Summary} from '../Adapter';
import {fields} from './Client';
import {documentId} from './documents/document';
import {readExpenseSubtypes} from './expenses/routing';
import {listOrderDecisions} from './orders/decidedOrders';
import {type DocumentKind, MODELS, type Session} from './user';
import {type Optional, toInstant} from './values';

/** The user's own changes to one document. */
interface Changes {
  lastAt: string;
  /** When each subtype was last posted. */
  at: Record<number, string>;
}

type Outcome = Omit<Summary, 'id'> | undefined;
type Outcomes = (
  session: Session,
) => Promise<Array<[recordId: number, outcome: Outcome]>>;

async function ownChanges({odoo, user}: Session, kind: DocumentKind) {
  const messages = await odoo.searchFlat<{
    res_id: number;
    create_date: string;
    subtype_id: number;
  }>(
    'mail.message',
    [
      ['model', '=', MODELS[kind]],
      ['author_id', '=', user.partnerId],
      ['message_type', '=', 'notification'],
      ['body', 'in', [false, '']],
    ],
    'res_id create_date subtype_id',
    {order: 'id'},
  );
  const changes = new Map<number, Changes>();
  for (const {res_id: id, create_date: time, subtype_id: subtype} of messages) {
    const at = toInstant(time);
    changes.set(id, {
      lastAt: at,
      at: {...changes.get(id)?.at, [subtype]: at},
    });
  }
  return changes;
}

function outcomeOf(
  changes: Changes | undefined,
  approved: number | undefined,
  isRejected: boolean,
): Outcome {
  const at = approved && changes?.at[approved];
  if (at) {
    return {status: 'approved', at};
  }
  return changes && isRejected
    ? {status: 'rejected', at: changes.lastAt}
    : undefined;
}

const orders: Outcomes = async session =>
  (await listOrderDecisions(session)).map(({orderId, action, at}) => [
    orderId,
    {status: action === 'approve' ? 'approved' : 'rejected', at},
  ]);

const expenses: Outcomes = async session => {
  const {approved} = await readExpenseSubtypes(session);
  const changes = await ownChanges(session, 'expense');
  const rows = await session.odoo.search<{state: string}>(
    MODELS.expense,
    [
      ['id', 'in', [...changes.keys()]],
      ['state', '!=', 'submitted'],
      ['employee_id', '!=', session.user.employeeId ?? 0],
    ],
    fields('state'),
  );
  return rows.map(({id, state}) => [
    id,
    outcomeOf(changes.get(id), approved, state === 'refused'),
  ]);
};

const leaves: Outcomes = async session => {
  const {odoo, user} = session;
  const changes = await ownChanges(session, 'leave');
  const rows = await odoo.search<{
    state: string;
    first_approver_id: Optional<number>;
    second_approver_id: Optional<number>;
  }>(
    MODELS.leave,
    [
      ['id', 'in', [...changes.keys()]],
      ['state', '!=', 'confirm'],
      ['employee_id', '!=', user.employeeId ?? 0],
    ],
    fields('state first_approver_id second_approver_id'),
  );
  return rows.map(
    ({id, state, first_approver_id: first, second_approver_id: second}) => {
      // Odoo keeps whoever refused in one of the approvers' fields.
      const isRejected =
        state === 'refuse' && (second || first) === (user.employeeId ?? false);
      const at = changes.get(id)?.lastAt;
      return [
        id,
        at ? {status: isRejected ? 'rejected' : 'approved', at} : undefined,
      ];
    },
  );
};

const OUTCOMES: Record<DocumentKind, Outcomes> = {
  order: orders,
  leave: leaves,
  expense: expenses,
};

/** Goes by Odoo's history, so it reads no document's content. */
export async function listDecided(session: Session) {
  const lists = await Promise.all(
    session.user.kinds.map(async kind =>
      (await OUTCOMES[kind](session)).flatMap(([id, outcome]): Summary[] =>
        outcome ? [{id: documentId(kind, id), ...outcome}] : [],
      ),
    ),
  );
  return lists.flat();
}
