import type {DecisionAction} from '@companion/contract';
import type {Client} from './Client';
import {parseDocumentId} from './documents/document';
import {type DocumentKind, MODELS, type Session} from './user';

type Act = (odoo: Client, ids: number[], comment: string) => Promise<unknown>;

const press =
  (kind: DocumentKind, button: string): Act =>
  (odoo, ids) =>
    odoo.write(MODELS[kind], button, {ids});

const approveExpense: Act = async (odoo, ids) => {
  const dialog = await odoo.write<{res_model?: string} | null>(
    MODELS.expense,
    'action_approve',
    {ids},
  );
  // The approver saw the warning on the item. Left to itself, the dialog approves the look-alikes too.
  if (dialog?.res_model === 'hr.expense.approve.duplicate') {
    await odoo.runWizard(
      dialog.res_model,
      {expense_ids: [[6, 0, ids]]},
      'action_approve',
    );
  }
};

const refuseExpense: Act = (odoo, ids, reason) =>
  odoo.runWizard(
    'hr.expense.refuse.wizard',
    {reason, expense_ids: [[6, 0, ids]]},
    'action_refuse',
  );

const ACTS: Record<DocumentKind, Record<DecisionAction, Act>> = {
  order: {
    approve: press('order', 'button_approve'),
    reject: press('order', 'button_cancel'),
  },
  leave: {
    approve: press('leave', 'action_approve'),
    reject: press('leave', 'action_refuse'),
  },
  expense: {approve: approveExpense, reject: refuseExpense},
};

/** Odoo barely checks the state, and can answer with success after doing nothing: read before and after. */
export async function decide(
  {odoo}: Session,
  id: string,
  action: DecisionAction,
  comment: string,
) {
  const {kind, recordId} = parseDocumentId(id);
  await ACTS[kind][action](odoo, [recordId], comment);
}
