import {randomUUID} from 'node:crypto';
import {daysFromNow, weekdayIn} from '@companion/demo-odoo';
import {ErpRefusal, ErpUnavailable} from '../../src/adapters/errors';
import {PICTURE} from '../support/client';
import {idOf, withOdoo} from './support';

const world = withOdoo();

const readPicture = async () => ({
  name: 'receipt.png',
  type: 'image/png',
  bytes: PICTURE,
});
const line = {
  date: daysFromNow(-1),
  category: 'Meals',
  amount: '9.00',
  description: 'Lunch',
  receiptUri: 'upload',
};
const claim = (...lines) => ({
  kind: 'expense',
  localId: randomUUID(),
  payload: {title: 'Trip', currency: 'USD', lines},
});

async function hire() {
  const person = await world.hire();
  const own = (model, fields) =>
    world.odoo.admin.search(
      model,
      [['employee_id', '=', person.employeeId]],
      fields,
    );
  return {own, connection: await world.connect(person.login), ...person};
}

/** Three attempts at once. One that is told to try again does so when the others have ended. */
async function submitThrice(connection, submission) {
  const submit = () => connection.submit(submission, readPicture);
  const attempts = await Promise.allSettled([submit(), submit(), submit()]);
  return Promise.all(
    attempts.map(({value, reason}) =>
      reason instanceof ErpUnavailable ? submit() : (value ?? reason),
    ),
  );
}

test('attempts at one leave that overlap in Odoo file it once', async () => {
  const {own, connection} = await hire();
  const [type] = (await connection.listLeaveTypes()).items;
  const date = weekdayIn(3, 2);
  const submission = {
    kind: 'leave',
    localId: randomUUID(),
    payload: {leaveTypeId: type.id, startDate: date, endDate: date, reason: ''},
  };
  const attempts = await submitThrice(connection, submission);

  const [leave, ...more] = await own('hr.leave', ['id']);
  expect(more).toEqual([]);
  expect(attempts).toEqual(Array(3).fill(idOf('leave', leave.id)));
});

test('attempts at one claim that overlap in Odoo file it once', async () => {
  const {own, connection} = await hire();
  const submission = claim(
    {...line, receiptUri: null},
    {...line, amount: '4.00', receiptUri: null},
  );
  const attempts = await submitThrice(connection, submission);
  expect(attempts).toEqual(Array(3).fill(`claim-${submission.localId}`));
  expect(await own('hr.expense', ['state'])).toMatchObject([
    {state: 'submitted'},
    {state: 'submitted'},
  ]);
});

test('a claim that stopped between its receipts is finished, with each receipt once', async () => {
  const {own, connection} = await hire();
  const submission = claim(line, {...line, amount: '4.00'});
  const interrupted = jest
    .fn()
    .mockImplementationOnce(readPicture)
    .mockRejectedValue(new ErpUnavailable());
  await expect(connection.submit(submission, interrupted)).rejects.toThrow(
    ErpUnavailable,
  );
  expect(await connection.listRequestIds()).toEqual([]);

  const id = await connection.submit(submission, readPicture);
  expect(await own('hr.expense', ['state', 'nb_attachment'])).toMatchObject(
    Array(2).fill({state: 'submitted', nb_attachment: 1}),
  );
  await connection.withdraw(id);
  expect(await connection.submit(submission, readPicture)).toBe(id);
  expect(await own('hr.expense', ['state'])).toMatchObject(
    Array(2).fill({state: 'draft'}),
  );
});

test('a claim that is refused midway leaves nothing behind', async () => {
  const {own, connection} = await hire();
  await expect(
    connection.submit(claim(line, {...line, category: 'Mileage'}), readPicture),
  ).rejects.toThrow('no expense category');
  await expect(
    connection.submit(claim(line), () =>
      Promise.reject(new ErpRefusal('Gone')),
    ),
  ).rejects.toThrow('Gone');
  expect(await own('hr.expense', ['id'])).toEqual([]);
});

test('a damaged receipt costs the PDF, and says so', async () => {
  const {own, connection} = await hire();
  await connection.submit(claim(line), async () => ({
    name: 'bad.pdf',
    type: 'application/pdf',
    bytes: Buffer.from('%PDF-1.4 cut'),
  }));
  const [{id}] = await own('hr.expense', ['id']);
  await expect(
    (await world.connect('approver')).renderPdf(idOf('expense', id)),
  ).rejects.toThrow(ErpRefusal);
});

test('a balance that accrues is given for each coming month', async () => {
  const {admin} = world.odoo;
  const person = await world.hire({days: 0});
  const plan = await admin.create('hr.leave.accrual.plan', {
    name: 'Two days a month',
    can_be_carryover: true,
    level_ids: [
      [
        0,
        0,
        {
          added_value: 2,
          added_value_type: 'day',
          frequency: 'monthly',
          start_count: 0,
          milestone_date: 'creation',
          action_with_unused_accruals: 'all',
        },
      ],
    ],
  });
  const allocation = await admin.create('hr.leave.allocation', {
    employee_id: person.employeeId,
    holiday_status_id: await admin.idByName('hr.leave.type', 'Annual leave'),
    allocation_type: 'accrual',
    accrual_plan_id: plan,
    number_of_days: 0,
    date_from: daysFromNow(0),
  });
  await admin.call('hr.leave.allocation', 'action_approve', [[allocation]]);
  const [{balanceDays, laterBalances}] = (
    await (await world.connect(person.login)).listLeaveTypes()
  ).items;

  expect(balanceDays).toBe(0);
  expect(laterBalances).toHaveLength(12);
  expect(laterBalances[5].carriedDays).toBe(laterBalances[4].balanceDays);
  expect(
    laterBalances[5].balanceDays - laterBalances[1].balanceDays,
  ).toBeCloseTo(8, 1);
});
