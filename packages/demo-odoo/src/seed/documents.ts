import type {OdooClient, Values} from '../client';
import {daysFromNow} from './dates';

type OrderLine = [product: string, quantity: number, price: number];

export const SUPPLIERS = {
  'Brightwell Office Supply': [
    ['Standing desk', 6, 640],
    ['Task chair', 12, 285.5],
  ],
  'Müller Kühltechnik': [
    ['Cold room compressor', 1, 7480],
    ['Installation, per hour', 14, 92],
  ],
  'Northgate Packaging': [
    ['Shipping carton', 4000, 0.86],
    ['Pallet wrap', 120, 18.4],
    ['Label roll', 60, 11.25],
  ],
  'Okafor IT Services': [['Laptop, 14 inch', 5, 1320]],
} satisfies Record<string, OrderLine[]>;

/** Confirms orders that are large enough to need approval, and gives their ids. */
export async function createOrders(
  buyer: OdooClient,
  count = 1,
  values: Values = {},
) {
  const templates = await Promise.all(
    Object.entries(SUPPLIERS).map(async ([supplier, lines]) => ({
      partner_id: await buyer.idByName('res.partner', supplier),
      order_line: await Promise.all(
        lines.map(async ([product, quantity, price]) => [
          0,
          0,
          {
            product_id: await buyer.idByName('product.product', product),
            product_qty: quantity,
            price_unit: price,
          },
        ]),
      ),
    })),
  );
  const orders = Array.from({length: count}, (_, index) => ({
    ...templates[index % templates.length],
    ...values,
  }));
  const ids = await buyer.call<number[]>('purchase.order', 'create', [orders]);
  await buyer.call('purchase.order', 'button_confirm', [ids]);
  return ids;
}

interface Leave {
  type?: string;
  from: string;
  to?: string;
  reason?: string;
}

export async function fileLeave(
  employee: OdooClient,
  {type = 'Annual leave', from, to = from, reason}: Leave,
) {
  return employee.create('hr.leave', {
    employee_id: await employee.employeeId(),
    holiday_status_id: await employee.idByName('hr.leave.type', type),
    request_date_from: from,
    request_date_to: to,
    name: reason,
  });
}

export interface Attachment {
  name: string;
  content: Buffer;
}

export const attachFile = (
  client: OdooClient,
  model: string,
  id: number,
  {name, content}: Attachment,
) =>
  client.create('ir.attachment', {
    name,
    datas: content.toString('base64'),
    res_model: model,
    res_id: id,
  });

interface Expense {
  name: string;
  amount: number;
  category?: string;
  date?: string;
  receipt?: Attachment;
}

export async function submitExpense(
  employee: OdooClient,
  {name, amount, category = 'Meals', date = daysFromNow(-3), receipt}: Expense,
) {
  const id = await employee.create('hr.expense', {
    name,
    date,
    product_id: await employee.idByName('product.product', category),
    total_amount_currency: amount,
  });
  if (receipt) {
    await attachFile(employee, 'hr.expense', id, receipt);
  }
  await employee.call('hr.expense', 'action_submit', [[id]]);
  return id;
}

export async function refuseExpense(
  approver: OdooClient,
  id: number,
  reason: string,
) {
  const wizard = await approver.create('hr.expense.refuse.wizard', {
    reason,
    expense_ids: [id],
  });
  await approver.call('hr.expense.refuse.wizard', 'action_refuse', [[wizard]]);
}
