import type {Summary} from '../Adapter';
import {type Routing, statusForUser} from './approvals';
import {documentId} from './documents/document';
import {IS_AUTOMATIC, readChanges} from './documents/readChanges';
import {
  EXPENSE_STATE,
  type ExpenseState,
  readExpenseSubtypes,
  routingOf as routingOfExpense,
} from './expenses/routing';
import {searchLeave} from './leave/readLeave';
import {readActivityTypes, routingOf as routingOfLeave} from './leave/routing';
import {LEAVE_STATE, type LeaveState} from './leave/rows';
import {listDecidedOrders} from './orders/decidedOrders';
import {type DocumentKind, MODELS, type Session} from './user';

const changedByUser = ({user}: Session) => [
  'message_ids',
  'any',
  [IS_AUTOMATIC, ['author_id', '=', user.partnerId]],
];

const anyOf = (...terms: unknown[]) => [
  ...terms.slice(1).map(() => '|'),
  ...terms,
];

function summarise({user}: Session, id: string, routing: Routing): Summary[] {
  const own = statusForUser(routing, String(user.partnerId));
  return own?.status === 'approved' || own?.status === 'rejected'
    ? [{id, status: own.status, at: own.decidedAt ?? routing.submittedAt}]
    : [];
}

async function listDecidedLeave(session: Session) {
  const {odoo, user} = session;
  const officers = 'holiday_status_id.responsible_ids';
  const manager = 'employee_id.leave_manager_id';
  const unnamed = [
    [officers, '=', false],
    [manager, '=', false],
  ];
  const involvesUser = anyOf(
    changedByUser(session),
    ['first_approver_id', '=', user.employeeId ?? 0],
    ['second_approver_id', '=', user.employeeId ?? 0],
    [manager, '=', user.id],
    [officers, 'in', [user.id]],
    ...(user.isLeaveOfficer ? unnamed : []),
  );
  const [ended, halfway, types] = await Promise.all([
    odoo.search<LeaveState>(
      MODELS.leave,
      [['state', 'not in', ['confirm', 'validate1']], ...involvesUser],
      LEAVE_STATE,
    ),
    // In full, since the second step may be the user's too.
    searchLeave(session, [['state', '=', 'validate1'], ...involvesUser]),
    readActivityTypes(session),
  ]);
  const changesOf = await readChanges(session, MODELS.leave, ended);
  return [
    ...halfway.flatMap(leave => summarise(session, leave.id, leave)),
    ...ended.flatMap(leave =>
      summarise(session, documentId('leave', leave.id), {
        ...routingOfLeave(leave, changesOf(leave.id), types, user),
        actions: [],
      }),
    ),
  ];
}

async function listDecidedExpenses(session: Session) {
  const {odoo, user} = session;
  const [expenses, subtypes] = await Promise.all([
    odoo.search<ExpenseState>(
      MODELS.expense,
      [
        ['state', '!=', 'submitted'],
        ...anyOf(
          changedByUser(session),
          ['manager_id', '=', user.id],
          ['employee_id.expense_manager_id', '=', user.id],
        ),
      ],
      EXPENSE_STATE,
    ),
    readExpenseSubtypes(session),
  ]);
  const changesOf = await readChanges(session, MODELS.expense, expenses);
  return expenses.flatMap(expense => {
    const thread = changesOf(expense.id);
    const routing = routingOfExpense(expense, thread, subtypes, user.partnerId);
    const id = documentId('expense', expense.id);
    return routing ? summarise(session, id, {...routing, actions: []}) : [];
  });
}

const LISTS: Record<DocumentKind, (session: Session) => Promise<Summary[]>> = {
  order: listDecidedOrders,
  leave: listDecidedLeave,
  expense: listDecidedExpenses,
};

/** By the same routing as an item's, from Odoo's history. It reads the content of none that has ended. */
export const listDecided = async (session: Session) =>
  (
    await Promise.all(session.user.kinds.map(kind => LISTS[kind](session)))
  ).flat();
