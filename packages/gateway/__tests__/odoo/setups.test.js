// Odoo as companies other than the demo's have it.
import {createOrders, daysFromNow, weekdayIn} from '@companion/demo-odoo';
import {refusal} from '../support/client';
import {idOf, withGateway} from './support';

const PURCHASE_MANAGER = 'purchase.group_purchase_manager';
const world = withGateway();
let admin, buyer;

beforeAll(async () => {
  admin = world.odoo.admin;
  buyer = await world.odoo.as('buyer');
});

const claimOf = (amount, currency) => ({
  title: 'Trip',
  currency,
  total: amount,
  lines: [{date: daysFromNow(-1), category: 'Meals', description: '', amount}],
});

const leaveOn = (type, date) => ({
  leaveTypeId: type.id,
  startDate: date,
  startHalf: false,
  endDate: date,
  endHalf: false,
  durationDays: 1,
  reason: '',
});

test('an order’s arrival is the date that Odoo shows in the approver’s time zone', async () => {
  const {login} = await world.hire({
    days: 0,
    groups: [PURCHASE_MANAGER],
    employee: {tz: 'Pacific/Auckland'},
  });
  const [id] = await createOrders(buyer);
  await buyer.write('purchase.order', id, {
    date_planned: '2031-03-09 20:00:00',
  });
  const {fields} = await (await world.phone(login)).item(idOf('order', id));
  expect(fields).toContainEqual({
    label: 'Expected arrival',
    value: '10 Mar 2031',
  });
});

test('names are those that the employee sees in their own language', async () => {
  const french = await admin.find('res.lang', [['code', '=', 'fr_FR']]);
  await admin.write('res.lang', french.id, {active: true});
  const person = await world.hire();
  await admin.write('res.users', person.userId, {lang: 'fr_FR'});
  for (const [model, name, translation] of [
    ['hr.leave.type', 'Annual leave', 'Congés payés'],
    ['product.product', 'Meals', 'Repas'],
  ]) {
    await admin.call(
      model,
      'write',
      [[await admin.idByName(model, name)], {name: translation}],
      {context: {lang: 'fr_FR'}},
    );
  }
  const phone = await world.phone(person.login);

  const [type] = await phone.list('listLeaveTypes');
  expect(type.name).toBe('Congés payés');
  expect(
    await phone.submit('leave', leaveOn(type, weekdayIn(12, 2))),
  ).toMatchObject({payload: {leaveTypeName: 'Congés payés', durationDays: 1}});
  const claim = claimOf('1234.50', 'USD');
  claim.lines[0].category = 'Repas';
  expect(await phone.submit('expense', claim)).toMatchObject({
    payload: {lines: [{category: 'Repas', amount: '1234.50'}]},
  });
});

test.each([
  ['JPY', '1500'],
  ['KWD', '1.250'],
])('a claim in %s keeps its amount', async (currency, amount) => {
  const id = await admin.idByName('res.currency', currency);
  await admin.write('res.currency', id, {active: true});
  await admin.create('res.currency.rate', {
    currency_id: id,
    name: daysFromNow(-9),
    rate: 7.3,
  });
  const phone = await world.phone('employee');
  const {reference, payload} = await phone.submit(
    'expense',
    claimOf(String(Number(amount)), currency),
  );
  expect(Number(payload.total)).toBe(Number(amount));
  expect(
    await (
      await world.phone('approver')
    ).item(reference.replace('EXP', 'expense')),
  ).toMatchObject({amount, currency});
});

test('with two companies, an approver has the documents of those that they belong to', async () => {
  const main = await admin.ref('base.main_company');
  const second = await admin.create('res.company', {
    name: 'Juniper Europe',
    currency_id: await admin.idByName('res.currency', 'EUR'),
    po_double_validation: 'two_step',
    po_double_validation_amount: 100,
  });
  const joinSecond = (userId, more) =>
    admin.write('res.users', userId, {company_ids: [main, second], ...more});
  const boss = await world.hire({days: 0, groups: [PURCHASE_MANAGER]});
  await joinSecond(boss.userId);
  await joinSecond(buyer.userId);
  const abroad = await world.hire({
    days: 0,
    manager: boss.login,
    employee: {company_id: second},
  });
  await admin.write('res.users', abroad.userId, {
    company_ids: [second],
    company_id: second,
  });
  const [orderId, keptId] = await createOrders(buyer, 2, {company_id: second});
  const employee = await world.phone(abroad.login);
  expect((await employee.call('getExpenseOptions')).currencies[0]).toBe('EUR');
  await employee.submit('expense', claimOf('12.00', 'EUR'));
  const unpaid = {
    id: String(
      await admin.create('hr.leave.type', {
        name: 'Unpaid',
        company_id: second,
        requires_allocation: false,
        leave_validation_type: 'manager',
      }),
    ),
  };
  await employee.submit('leave', leaveOn(unpaid, weekdayIn(12, 2)));

  const outsider = await world.phone('approver');
  await expect(outsider.item(idOf('order', orderId))).rejects.toMatchObject(
    refusal(404),
  );
  const phone = await world.phone(boss.login);
  const theirs = (await phone.list('listApprovals')).filter(
    ({id, requesterName}) =>
      requesterName === abroad.login || id === idOf('order', orderId),
  );
  expect(theirs).toHaveLength(3);
  for (const item of theirs) {
    if (item.pdfUrl) {
      expect(String(await phone.download(item.pdfUrl))).toMatch(/^%PDF/);
    }
    expect((await phone.decide(item, 'approve', 'Yes')).status).toBe(
      'approved',
    );
  }

  await admin.write('res.users', boss.userId, {company_ids: [main]});
  // What is left is the main company's orders, which another manager approved.
  const approved = await phone.list('listApprovals', {status: 'approved'});
  expect(approved.map(({docNumber}) => docNumber).sort()).toEqual([
    'P00002',
    'P00003',
    'P00004',
  ]);
  expect((await phone.list('listApprovals')).map(({id}) => id)).not.toContain(
    idOf('order', keptId),
  );
});

test.each([
  ['hr_holidays', 'leave', 'expense'],
  ['hr', 'expense', 'order'],
])(
  'without the module %s, there is no %s and the rest works',
  async (module, gone, kept) => {
    const {id} = await admin.find('ir.module.module', [['name', '=', module]]);
    await admin.call('ir.module.module', 'button_immediate_uninstall', [[id]]);
    await world.gateway.restart();
    const [approver, employee] = await Promise.all(
      ['approver', 'employee'].map(login => world.gateway.signIn(login)),
    );

    expect((await employee.call('getProfile')).features).not.toContain(gone);
    const kinds = (await employee.list('listRequests')).map(({kind}) => kind);
    expect(kinds).not.toContain(gone);
    expect(await employee.list('listApprovals')).toEqual([]);
    await expect(
      employee.request(`claim-${crypto.randomUUID()}`),
    ).rejects.toMatchObject(refusal(404));

    const item = (await approver.list('listApprovals')).find(each =>
      each.id.startsWith(kept),
    );
    expect((await approver.decide(item, 'approve')).status).toBe('approved');
    await approver.call('pollAlerts');
  },
);
