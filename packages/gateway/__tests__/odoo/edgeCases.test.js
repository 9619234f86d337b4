import {setTimeout as sleep} from 'node:timers/promises';
import {
  addEmployee,
  createOrders,
  daysFromNow,
  submitExpense,
} from '@companion/demo-odoo';
import {refusal} from '../support/client';
import {idOf, notesOn, withGateway} from './support';

const world = withGateway();
let admin, approver, buyer;

beforeAll(async () => {
  admin = world.odoo.admin;
  approver = await world.phone('approver');
  buyer = await world.odoo.as('buyer');
});

const claimOf = (title, ...amounts) => ({
  title,
  currency: 'USD',
  total: amounts.reduce((sum, amount) => sum + amount).toFixed(2),
  lines: amounts.map(amount => ({
    date: daysFromNow(-1),
    category: 'Meals',
    description: title,
    amount: amount.toFixed(2),
  })),
});
const linesOf = ({reference}) => reference.match(/\d+/g).map(Number);

test('an expense that someone else approved in its manager’s place is already decided', async () => {
  const {desktop} = await world.hire({days: 0});
  const id = await submitExpense(desktop, {name: 'Lunch', amount: 9});
  const item = await approver.item(idOf('expense', id));
  await admin.call('hr.expense', 'action_approve', [[id]]);
  await expect(approver.decide(item, 'reject', 'No')).rejects.toMatchObject({
    status: 409,
    problem: {item: {steps: [{approverName: 'Administrator'}]}},
  });
});

test('an expense that needed no approver is not its owner’s decision', async () => {
  await addEmployee(admin, {
    login: 'owner',
    groups: ['hr_expense.group_hr_expense_manager'],
  });
  const phone = await world.phone('owner');
  await phone.list('listApprovals');
  const request = await phone.submit('expense', claimOf('Parking', 5));
  expect(request).toMatchObject({status: 'approved', steps: []});
  expect(request.decidedBy).toBeUndefined();
  expect(await phone.list('listApprovals', {status: 'approved'})).toEqual([]);
  expect(await phone.list('pollAlerts')).toEqual([]);
});

test('an expense duplicated in Odoo is a request of its own, and leaves its claim alone', async () => {
  const {login, desktop} = await world.hire({days: 0});
  const phone = await world.phone(login);
  const claim = await phone.submit('expense', claimOf('Train', 10, 20));
  await admin.call('hr.expense', 'action_approve', [linesOf(claim)]);
  await phone.list('listRequests');
  // Odoo's times are in whole seconds.
  await sleep(1000);
  const [copy] = await desktop.call('hr.expense', 'copy', [
    linesOf(claim).slice(0, 1),
    {date: daysFromNow(0)},
  ]);
  await desktop.call('hr.expense', 'action_submit', [[copy]]);

  expect(await phone.list('listRequests')).toMatchObject([
    {id: idOf('expense', copy), status: 'pending', payload: {total: '10.00'}},
    {id: claim.id, status: 'approved', payload: {total: '30.00'}},
  ]);
});

test('a buyer who has since become a manager can reject their own order, with the comment', async () => {
  const {login, userId, desktop} = await world.hire({
    days: 0,
    groups: ['purchase.group_purchase_user'],
  });
  const [id] = await createOrders(desktop);
  await admin.write('res.users', userId, {
    group_ids: [[4, await admin.ref('purchase.group_purchase_manager')]],
  });
  const phone = await world.phone(login);
  expect(
    await phone.decide(await phone.item(idOf('order', id)), 'reject', 'Late'),
  ).toMatchObject({status: 'rejected', steps: [{comment: 'Late'}]});
});

test('an order that its buyer cancels is not among their rejections', async () => {
  const {login, userId, desktop} = await world.hire({
    days: 0,
    groups: ['purchase.group_purchase_user'],
  });
  const phone = await world.phone(login);
  await phone.list('listApprovals');
  const [id] = await createOrders(buyer, 1, {user_id: userId});
  await desktop.call('purchase.order', 'button_cancel', [[id]]);
  expect(await phone.list('listApprovals', {status: 'rejected'})).toEqual([]);
});

describe.each([
  ['control characters', 'One\u000btwo\u0000\u001b'],
  ['half of an emoji', 'One two \ud83d'],
])('text pasted with %s', (_, text) => {
  const readable = expect.stringMatching(/^One\stwo/);

  test('is posted as a comment', async () => {
    const [id] = await createOrders(buyer);
    const item = await approver.item(idOf('order', id));
    expect(await approver.decide(item, 'approve', text)).toMatchObject({
      steps: [{comment: readable}],
    });
    expect(await notesOn(admin, 'purchase.order', id)).toHaveLength(1);
  });

  test('is filed in a claim, and given as the reason to reject it', async () => {
    const phone = await world.phone((await world.hire({days: 0})).login);
    const claim = await phone.submit('expense', claimOf(text, 7));
    expect(claim.payload.title).toEqual(readable);
    const item = await approver.item(idOf('expense', linesOf(claim)[0]));
    expect(await approver.decide(item, 'reject', text)).toMatchObject({
      steps: [{comment: readable}],
    });
  });
});

test('a write that crashes in Odoo is refused, and holds up nothing else', async () => {
  const person = await world.hire();
  const phone = await world.phone(person.login);
  // It stands for any fault in a company's own changes to Odoo.
  const rule = await admin.create('ir.rule', {
    name: 'Faulty',
    model_id: (
      await admin.find('ir.model', [['model', '=', 'hr.expense.refuse.wizard']])
    ).id,
    domain_force: `[('id', '!=', 1 // (user.login != 'approver'))]`,
  });
  const claim = await phone.submit('expense', claimOf('Hotel', 70));
  const item = await approver.item(idOf('expense', linesOf(claim)[0]));
  await expect(approver.decide(item, 'reject', 'No')).rejects.toMatchObject(
    refusal(422, 'refusedByErp'),
  );
  await admin.call('ir.rule', 'unlink', [[rule]]);
  expect((await approver.decide(item, 'approve')).status).toBe('approved');
});
