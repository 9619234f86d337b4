import {fields} from '../Client';
import {
  type Decision,
  decidedStep,
  reversalStep,
  UNTRACKED,
  waitingStep,
} from '../documents/document';
import {htmlToText} from '../html';
import {builtInId} from '../references';
import {entriesAfter, type Entry} from '../thread';
import type {Session} from '../user';
import {
  type Optional,
  toInstant,
  toPerson,
  USER,
  type UserRow,
} from '../values';

const STATUSES = {
  draft: 'withdrawn',
  submitted: 'pending',
  approved: 'approved',
  posted: 'approved',
  in_payment: 'approved',
  paid: 'approved',
  refused: 'rejected',
} as const;

export interface ExpenseState {
  state: keyof typeof STATUSES;
  employee_id: {
    id: number;
    name: string;
    user_partner_id: Optional<number>;
    expense_manager_id: Optional<UserRow>;
  };
  manager_id: Optional<UserRow>;
  approval_date: Optional<string>;
  create_date: string;
  write_date: string;
}

export const EXPENSE_STATE = fields(
  'state approval_date create_date write_date',
  {
    employee_id: fields('name user_partner_id', {expense_manager_id: USER}),
    manager_id: USER,
  },
);

export async function readExpenseSubtypes({odoo}: Session) {
  const [reset, approved] = await Promise.all([
    builtInId(odoo, 'hr_expense.mt_expense_reset'),
    builtInId(odoo, 'hr_expense.mt_expense_approved'),
  ]);
  return {reset, approved};
}
type Subtypes = Awaited<ReturnType<typeof readExpenseSubtypes>>;

function decisionsIn(thread: Entry[], subtypes: Subtypes) {
  return thread.flatMap((entry): Decision[] => {
    if (entry.subtypeId === subtypes.approved) {
      return [{...entry, action: 'approve'}];
    }
    // A refusal is posted as "Reason: …", in the refuser's language, in a list of this class.
    const reason =
      entry.type === 'system' &&
      /o_timeline_tracking_value_list.*?<li>[^:：]*[:：](.*)<\/li>/s.exec(
        entry.html,
      );
    return reason
      ? [
          {
            ...entry,
            action: 'reject',
            comment: htmlToText(reason[1]?.replaceAll('\n', '<br>') ?? ''),
          },
        ]
      : [];
  });
}

/** Stands in for the history that an imported expense lacks. */
function untrackedDecisions({
  state,
  manager_id: manager,
  approval_date,
  write_date,
}: ExpenseState): Decision[] {
  const status = STATUSES[state];
  if (status !== 'approved' && status !== 'rejected') {
    return [];
  }
  const author = manager ? toPerson(manager) : {id: 0, name: 'Odoo'};
  return [
    {
      id: UNTRACKED,
      at: toInstant(approval_date || write_date),
      author,
      action: status === 'approved' ? 'approve' : 'reject',
    },
  ];
}

/** The expense's way through approval since it was last a draft. Undefined if it never left that. */
export function routingOf(
  expense: ExpenseState,
  thread: Entry[],
  subtypes: Subtypes,
  me: number,
) {
  const resets = thread.filter(({subtypeId}) => subtypeId === subtypes.reset);
  const withdrawal = expense.state === 'draft' ? resets.pop() : undefined;
  if (expense.state === 'draft' && !withdrawal) {
    return undefined;
  }
  const round = entriesAfter(thread, resets.at(-1)).filter(
    ({id}) => id < (withdrawal?.id ?? UNTRACKED),
  );
  const tracked =
    expense.state === 'submitted' ? [] : decisionsIn(round, subtypes);
  const {user_partner_id: owner, expense_manager_id: usual} =
    expense.employee_id;
  const all = tracked.length > 0 ? tracked : untrackedDecisions(expense);
  // With nobody to ask, Odoo approves it in its owner's name as it is submitted.
  const isAutomatic =
    tracked[0]?.action === 'approve' &&
    tracked[0].author.id === owner &&
    !round.some(({activityTypeId}) => activityTypeId);
  const [first, ...later] = all.slice(isAutomatic ? 1 : 0);
  const submission = round.findLast(
    ({id, type, author}) =>
      type === 'change' &&
      author.id === owner &&
      id <= (all[0]?.id ?? UNTRACKED),
  );
  const submittedAt = submission?.at ?? toInstant(expense.create_date);

  const managers = expense.manager_id ? [toPerson(expense.manager_id)] : [];
  // Whoever approves becomes its manager, in place of the one who was asked.
  const isMine =
    managers[0]?.id === me ||
    (first?.action === 'approve' && usual && usual.partner_id === me);
  const waiting = {
    ...waitingStep(1, managers, isMine, 'Expense Approvers'),
    reachedAt: submittedAt,
  };
  const step = first ? decidedStep(waiting, first, thread) : waiting;
  const reversal =
    first?.action === 'approve' &&
    later.findLast(({action}) => action === 'reject');
  const steps = reversal
    ? [step, reversalStep(step, reversal, thread)]
    : [step];
  // A refused expense that went back to draft was still refused.
  const status =
    withdrawal && tracked.at(-1)?.action === 'reject'
      ? 'rejected'
      : STATUSES[expense.state];
  return {
    status,
    submittedAt,
    withdrawnAt: status === 'withdrawn' ? withdrawal?.at : undefined,
    steps: isAutomatic && !first ? [] : steps,
    decisions: decisionsIn(thread, subtypes),
  };
}
