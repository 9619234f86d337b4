import {randomUUID} from 'node:crypto';
import {openErp} from './inProcess';

let app, office, approver, employee, week;
beforeEach(() => {
  ({app, office, approver, employee} = openErp());
  week = office.state().holidayWeek;
});

const leave = changes => ({
  leaveTypeId: 'annual',
  startDate: week.monday,
  endDate: week.friday,
  startHalf: false,
  endHalf: true,
  durationDays: 99,
  reason: '',
  ...changes,
});
const oneDay = date => ({startDate: date, endDate: date, endHalf: false});
const claim = (amount, changes) => ({
  title: 'Taxi',
  currency: 'EUR',
  lines: [{date: week.monday, category: 'Travel', amount, description: ''}],
  total: amount,
  ...changes,
});
const typeOf = async id =>
  (await employee.call('listLeaveTypes')).items.find(type => type.id === id);
const withdraw = ({id}) => employee.call('withdrawRequest', {params: {id}});
const itemFor = ({id}) => office.document({id: `for-${id}`});

async function upload(id, size) {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(size)]), 'note.pdf');
  const headers = {authorization: 'Bearer employee'};
  return (
    await app.inject({method: 'PUT', url: `/api/files/${id}`, headers, body})
  ).json();
}

test('a request goes to the Approver, and the decision comes back with its effects', async () => {
  const request = await employee.submit(
    'leave',
    leave({leaveTypeId: 'personal', ...oneDay(week.monday)}),
  );
  expect(await typeOf('personal')).toMatchObject({
    balanceDays: 2,
    pendingDays: 1,
  });

  await approver.decide(itemFor(request), {comment: 'Enjoy.'});
  expect(
    await employee.call('getRequest', {params: {id: request.id}}),
  ).toMatchObject({
    status: 'approved',
    decidedBy: 'Maya Okafor',
    decisionComment: 'Enjoy.',
  });
  expect(await typeOf('personal')).toMatchObject({
    balanceDays: 1,
    pendingDays: 0,
  });
  expect((await employee.call('pollAlerts')).items).toMatchObject([
    {kind: 'requestDecided', refId: request.id},
  ]);
});

test('the ERP counts the days itself, and a repeat files nothing new', async () => {
  const localId = randomUUID();
  const first = await employee.submit('leave', leave(), localId);
  expect(first.payload.durationDays).toBe(3.5);
  expect(await employee.submit('leave', leave(), localId)).toEqual(first);
  expect(office.ledger().requests).toHaveLength(1);
});

test('a withdrawal reaches the Approver, can be repeated, and loses to a decision', async () => {
  const request = await employee.submit('expense', claim('12.50'));
  const withdrawn = await withdraw(request);
  expect(withdrawn).toMatchObject({
    status: 'withdrawn',
    withdrawnAt: expect.any(String),
  });
  expect(await withdraw(request)).toEqual(withdrawn);
  expect(itemFor(request).status).toBe('withdrawn');

  office.decideRequest({id: 'employee-eform-pending'});
  expect(await withdraw({id: 'employee-eform-pending'})).toMatchObject({
    status: 409,
    request: {status: 'approved'},
  });
});

test('a request can be decided one step at a time', async () => {
  const step = {id: 'approver-leave-pending', steps: 'one'};
  expect(office.decideRequest(step).status).toBe('pending');
  expect((await approver.call('pollAlerts')).items).toEqual([]);
  expect(office.decideRequest(step).status).toBe('approved');
});

test('leave is refused for each broken rule', async () => {
  const reasonFor = async changes =>
    (await employee.submit('leave', leave(changes))).reason;
  expect(await reasonFor({leaveTypeId: 'personal'})).toBe('overBalance');
  expect(await reasonFor({leaveTypeId: 'study'})).toBe('halfDayNotAllowed');
  expect(await reasonFor({leaveTypeId: 'sick'})).toBe('attachmentRequired');
  expect(await reasonFor({leaveTypeId: 'sick', attachmentUri: 'x'})).toBe(
    'fileMissing',
  );
  expect(await reasonFor(oneDay(week.wednesday))).toBe('noWorkingDays');
  expect(await reasonFor({leaveTypeId: 'lieu'})).toBeUndefined();
  expect(await reasonFor(oneDay(week.monday))).toBe('overlap');
});

test('pending leave counts against the balance', async () => {
  office.editLeaveType({id: 'personal', balanceDays: 1});
  const ask = date =>
    employee.submit('leave', leave({leaveTypeId: 'personal', ...oneDay(date)}));
  expect(await ask(week.monday)).toMatchObject({status: 'pending'});
  expect(await ask(week.friday)).toMatchObject({
    reason: 'overBalanceLessPending',
  });
});

test('a leave has one return to work, unless that is withdrawn', async () => {
  const back = () =>
    employee.submit('returnToWork', {
      leaveRequestId: 'employee-leave-approved',
      returnDate: week.monday,
      notes: '',
    });
  const first = await back();
  expect(await back()).toMatchObject({status: 422, reason: 'alreadyReturned'});
  await withdraw(first);
  expect(await back()).toMatchObject({status: 'pending'});
});

test('forms and claims are refused in words that name the field', async () => {
  const values = {
    item: 'Phone',
    quantity: 6,
    'needed.by': week.monday,
    policy: true,
  };
  expect(
    await employee.submit('eform', {templateId: 'equipment', values}),
  ).toMatchObject({detail: 'Quantity is over the maximum.'});
  expect(
    await employee.submit('expense', claim('1.50', {currency: 'JPY'})),
  ).toMatchObject({
    detail: 'Line 1 amount cannot have decimals in this currency.',
  });
  expect(
    await employee.submit('expense', claim('1.50', {total: '2.00'})),
  ).toMatchObject({detail: 'Claim total is not the sum of its lines.'});
});

test.each([
  ['', {description: 'Travel', detail: 'Mon 2 Mar 2026'}],
  ['Taxi', {description: 'Taxi', detail: 'Travel · Mon 2 Mar 2026'}],
])('a line described as %j names its category once', async (typed, shown) => {
  const payload = claim('5.00');
  Object.assign(payload.lines[0], {date: '2026-03-02', description: typed});
  const request = await employee.submit('expense', payload);
  expect(itemFor(request).lines).toMatchObject([shown]);
});

test('an upload is stored once, within its limit', async () => {
  const id = randomUUID();
  const {uri} = await upload(id, 2_000_001);
  expect(await upload(id, 2_000_001)).toEqual({uri});
  expect(office.ledger().uploads).toMatchObject([{id, size: 2_000_001}]);
  expect(await upload(randomUUID(), 10_000_001)).toMatchObject({status: 413});

  const withReceipt = claim('5.00');
  withReceipt.lines[0].receiptUri = uri;
  expect(await employee.submit('expense', withReceipt)).toMatchObject({
    reason: 'fileTooLarge',
  });
  expect(
    await employee.submit(
      'leave',
      leave({leaveTypeId: 'sick', attachmentUri: uri}),
    ),
  ).toMatchObject({status: 'pending'});
});

test('a withdrawal may name a content type for its empty body', async () => {
  const reply = await app.inject({
    method: 'POST',
    url: '/api/requests/employee-expense-pending/withdrawal',
    headers: {
      authorization: 'Bearer employee',
      'content-type': 'application/x-www-form-urlencoded',
      'content-length': '0',
    },
  });
  expect(reply.json().status).toBe('withdrawn');
});

test('days that lapse are set aside, used and given back first, unless it is a plain ERP', async () => {
  const lapsing = [{days: 2, lastDay: week.friday}];
  office.editLeaveType({id: 'personal', balanceDays: 5, lapsing});
  const {id} = await employee.submit('leave', leave({leaveTypeId: 'personal'}));
  expect(await typeOf('personal')).toMatchObject({
    pendingDays: 3.5,
    lapsing: [{days: 2, pendingDays: 2}],
  });

  office.decideRequest({id, action: 'approve'});
  expect(await typeOf('personal')).toMatchObject({
    balanceDays: 1.5,
    lapsing: [{days: 0}],
  });

  await employee.submit('leaveCancellation', {leaveRequestId: id, reason: ''});
  expect(await typeOf('personal')).toMatchObject({balanceDays: 5, lapsing});

  office.setFeatures({features: null});
  expect(await typeOf('personal')).not.toHaveProperty('lapsing');
});
