import type {ItemAction} from '@companion/contract';
import {type AttachmentsOf, readAttachments} from '../attachments';
import {type Domain, fields} from '../Client';
import {
  ACTIVITY,
  type ActivityRow,
  assignmentOf,
} from '../documents/activities';
import {identify, labelled, type OdooDocument} from '../documents/document';
import {builtInId} from '../references';
import {MESSAGE, type MessageRow, threadReader} from '../thread';
import {GROUPS, hasGroup, MODELS, type Session} from '../user';
import {
  CURRENCY,
  type CurrencyRow,
  formatDate,
  NAMED,
  type Named,
  type Optional,
  toDecimal,
} from '../values';
import {type Claim, parseClaim} from './claims';
import {
  EXPENSE_STATE,
  type ExpenseState,
  readExpenseSubtypes,
  routingOf,
} from './routing';

interface ExpenseRow extends ExpenseState {
  id: number;
  name: string;
  date: Optional<string>;
  description: Optional<string>;
  product_id: Optional<{name: string}>;
  product_has_cost: boolean;
  product_uom_id: Optional<Named>;
  quantity: number;
  total_amount_currency: number;
  currency_id: CurrencyRow;
  payment_mode: 'own_account' | 'company_account';
  duplicate_expense_ids: number[];
  can_approve: boolean;
  activity_ids: ActivityRow[];
  message_ids: MessageRow[];
}

const EXPENSE = {
  ...EXPENSE_STATE,
  ...fields(
    `name date description product_has_cost quantity total_amount_currency payment_mode
     duplicate_expense_ids can_approve`,
    {
      product_id: fields('name'),
      product_uom_id: NAMED,
      currency_id: CURRENCY,
      activity_ids: ACTIVITY,
      message_ids: MESSAGE,
    },
  ),
};

export interface ExpenseDocument extends OdooDocument {
  claim?: Claim;
  line: {date: string; category: string; amount: string; description: string};
  currency: string;
}

const lineOf = (expense: ExpenseRow) => ({
  date: expense.date || expense.create_date.slice(0, 10),
  category: expense.product_id ? expense.product_id.name : '',
  amount: toDecimal(expense.total_amount_currency, expense.currency_id),
  description: expense.name,
});

function contentOf(
  expense: ExpenseRow,
  claim?: Claim,
  receiptId?: string,
): OdooDocument['content'] {
  const {date, category, amount, description} = lineOf(expense);
  const unit = expense.product_has_cost && expense.product_uom_id;
  return {
    docType: 'Expense',
    category: 'expense',
    docNumber: `EXP-${expense.id}`,
    subject: description,
    amount,
    currency: expense.currency_id.name,
    fields: labelled({
      'Possible duplicate':
        expense.duplicate_expense_ids.length > 1 &&
        'Another of their expenses has the same date, category and amount.',
      Claim: claim?.title,
      Date: formatDate(date),
      Category: category,
      Quantity: unit && `${expense.quantity} ${unit.display_name}`,
      'Paid by':
        expense.payment_mode === 'own_account' ? 'The employee' : 'The company',
      Notes: !claim && expense.description,
    }),
    lines: [
      {
        description,
        detail: category,
        amount,
        attachmentId: receiptId,
        receiptMissing: !receiptId && !unit,
      },
    ],
  };
}

export async function searchExpenses(
  session: Session,
  domain: Domain,
  attachmentsOf: AttachmentsOf = () => [],
  mayRefuse = false,
) {
  const {odoo, user} = session;
  const [expenses, threadOf, activityType, subtypes] = await Promise.all([
    odoo.search<ExpenseRow>(MODELS.expense, domain, EXPENSE, {order: 'id'}),
    threadReader(session),
    builtInId(odoo, 'hr_expense.mail_act_expense_approval'),
    readExpenseSubtypes(session),
  ]);
  const actions: ItemAction[] = mayRefuse
    ? ['approve', 'reject', 'ask']
    : ['approve', 'ask'];
  return expenses.flatMap((expense): ExpenseDocument[] => {
    const thread = threadOf(expense.message_ids);
    const routing = routingOf(expense, thread, subtypes, user.partnerId);
    if (!routing) {
      return [];
    }
    const attachments = attachmentsOf(expense.id);
    const claim = parseClaim(expense.description);
    const {
      id: employeeId,
      name,
      user_partner_id: partnerId,
    } = expense.employee_id;
    return [
      {
        ...identify('expense', expense.id),
        ...routing,
        requester: {id: partnerId || 0, name},
        content: contentOf(expense, claim, attachments[0]?.id),
        attachments,
        thread,
        editedAt: expense.write_date,
        dueAt: assignmentOf(expense.activity_ids, activityType, user.timeZone)
          .dueAt,
        actions: expense.can_approve ? actions : [],
        employeeId,
        claim,
        line: lineOf(expense),
        currency: expense.currency_id.name,
      },
    ];
  });
}

export async function readExpenses(session: Session, ids: number[]) {
  const [attachmentsOf, mayRefuse] = await Promise.all([
    readAttachments(session, MODELS.expense, ids),
    // Without this group a manager can approve, but Odoo keeps its refusal dialog from them.
    hasGroup(session, GROUPS.expenseApprover),
  ]);
  return searchExpenses(session, [['id', 'in', ids]], attachmentsOf, mayRefuse);
}
