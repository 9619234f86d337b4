import type {ExpensePayload} from '@companion/contract';
import type {FileContent} from '@companion/server';
import {ErpRefusal} from '../../errors';
import {attach, readAttachments} from '../attachments';
import {fields} from '../Client';
import {createOnce} from '../createOnce';
import {MODELS, type Session} from '../user';
import {unique} from '../values';
import {claimId, claimNotes, findExpenseRequests} from './claims';
import {readExpenses} from './readExpenses';

async function readChoices({odoo, user}: Session) {
  const [products, currencies, [company]] = await Promise.all([
    odoo.search<{name: string; standard_price: number}>(
      'product.product',
      [
        ['can_be_expensed', '=', true],
        ['company_id', 'in', [false, user.companyId]],
      ],
      fields('name standard_price'),
    ),
    odoo.search<{name: string}>('res.currency', [], fields('name')),
    odoo.search<{currency_id: number}>(
      'res.company',
      [['id', '=', user.companyId]],
      fields('currency_id'),
    ),
  ]);
  const isUsual = ({id}: {id: number}) => Number(id === company?.currency_id);
  return {
    // One with a cost, such as mileage, takes a quantity and not an amount.
    categories: products.filter(product => !product.standard_price),
    currencies: currencies.sort((one, other) => isUsual(other) - isUsual(one)),
  };
}

export async function readExpenseOptions(session: Session) {
  const {categories, currencies} = await readChoices(session);
  return {
    categories: unique(categories.map(({name}) => name)),
    currencies: currencies.map(({name}) => name),
  };
}

function idOf(
  choices: Array<{id: number; name: string}>,
  name: string,
  what: string,
) {
  const choice = choices.find(each => each.name === name);
  if (!choice) {
    throw new ErpRefusal(`Odoo has no ${what} named "${name}".`);
  }
  return choice.id;
}

async function createLines(
  session: Session,
  key: string,
  {title, currency, lines}: ExpensePayload,
) {
  const {categories, currencies} = await readChoices(session);
  const rows = lines.map(line => ({
    'employee_id/.id': session.user.employeeId ?? '',
    'product_id/.id': idOf(categories, line.category, 'expense category'),
    'currency_id/.id': idOf(currencies, currency, 'currency'),
    name: line.description.trim() || title,
    date: line.date,
    total_amount_currency: line.amount,
    description: claimNotes({title, key}),
  }));
  return createOnce(session, MODELS.expense, key, rows);
}

const wasSubmitted = async (session: Session, ids: number[]) =>
  ids.length > 0 && (await readExpenses(session, ids)).length > 0;

/** Files a claim, going on from wherever an earlier attempt stopped, and gives its id. */
export async function fileClaim(
  session: Session,
  key: string,
  payload: ExpensePayload,
  readFile: (uri: string) => Promise<FileContent>,
) {
  const {odoo} = session;
  const requestId = claimId(key);
  const found =
    (await findExpenseRequests(session, [requestId])).get(requestId) ?? [];
  if (await wasSubmitted(session, found)) {
    return requestId;
  }
  const ids =
    found.length > 0 ? found : await createLines(session, key, payload);
  try {
    // Receipts cannot be added once it is submitted.
    const attachmentsOf = await readAttachments(session, MODELS.expense, ids);
    for (const [index, id] of ids.entries()) {
      const uri = payload.lines[index]?.receiptUri;
      if (uri && attachmentsOf(id).length === 0) {
        await attach(session, MODELS.expense, id, await readFile(uri));
      }
    }
    await odoo.write(MODELS.expense, 'action_submit', {ids});
  } catch (error) {
    if (!(error instanceof ErpRefusal)) {
      throw error;
    }
    // An earlier attempt that was still on its way may be why this one was refused.
    if (!(await wasSubmitted(session, ids))) {
      await odoo.write(MODELS.expense, 'unlink', {ids});
      throw error;
    }
  }
  return requestId;
}
