import {randomUUID} from 'node:crypto';
import {
  createOrders,
  daysFromNow,
  fileLeave,
  weekdayIn,
} from '@companion/demo-odoo';
import {idOf, notesOn, stateOf} from './odoo/support';
import {PICTURE, refusal} from './support/client';
import {eventually, withProxiedGateway} from './support/proxiedGateway';

const ORDER = 'purchase.order';
const world = withProxiedGateway();
let approver, employee, buyer;

beforeAll(async () => {
  [approver, employee, buyer] = await Promise.all([
    world.gateway.signIn('approver'),
    world.gateway.signIn('employee'),
    world.odoo.as('buyer'),
  ]);
});

async function newOrder() {
  const [recordId] = await createOrders(buyer);
  return {recordId, ...(await approver.item(idOf('order', recordId)))};
}

const callTo = method => path => path.endsWith(`/${method}`);
const countCalls = method => world.proxy.calls.filter(callTo(method)).length;
const notesWith = async (text, model, id) =>
  (await notesOn(world.odoo.admin, model, id)).filter(({body}) =>
    body.includes(text),
  );

const allFinished = () =>
  eventually(async () =>
    expect(
      await world.gateway.query('select key from intents where result is null'),
    ).toEqual([]),
  );

/** Holds the first call of all, a call to a method, or the call that `follows` one. */
async function holdAt(when, method) {
  if (when === 'at the start') {
    return world.proxy.hold('before', () => true);
  }
  if (when === 'at the call that follows') {
    const release = await world.proxy.hold('after', callTo(method));
    const next = world.proxy.hold('before', () => true);
    release();
    return next;
  }
  return world.proxy.hold(when, callTo(method));
}

async function killDuring(send, when, method) {
  const held = holdAt(when, method);
  const answer = send().catch(error => error);
  const release = await Promise.race([held, answer]);
  await world.gateway.restart();
  expect((await answer).message).toBe('fetch failed');
  return release;
}

const around = (...methods) =>
  methods.flatMap(method => [
    ['before', method],
    ['after', method],
  ]);

test.each([
  ['at the start', ''],
  ...around('button_approve', 'message_post'),
  ['at the call that follows', 'button_approve'],
  ['at the call that follows', 'message_post'],
])(
  'a decision is finished once by a gateway killed %s %s',
  async (when, method) => {
    const order = await newOrder();
    const clientId = randomUUID();
    const send = () => approver.decide(order, 'approve', 'Go ahead', clientId);
    const before = countCalls('button_approve');

    await killDuring(send, when, method);
    await allFinished();

    expect(await stateOf(buyer, ORDER, order.recordId)).toBe('purchase');
    expect(await send()).toMatchObject({
      status: 'approved',
      steps: [{comment: 'Go ahead'}],
    });
    expect(await notesWith('Go ahead', ORDER, order.recordId)).toHaveLength(1);
    const neverArrived = when === 'before' && method === 'button_approve';
    expect(countCalls('button_approve') - before).toBe(neverArrived ? 2 : 1);
  },
);

async function claimWithReceipt(title) {
  const receiptUri = await employee.upload(randomUUID(), {
    name: 'receipt.png',
    type: 'image/png',
    bytes: PICTURE,
  });
  const line = {date: daysFromNow(-1), category: 'Meals', description: title};
  return {
    title,
    currency: 'USD',
    total: '30.00',
    lines: [
      {...line, amount: '10.00', receiptUri},
      {...line, amount: '20.00'},
    ],
  };
}

const linesNamed = async title =>
  (await world.odoo.as('employee')).search(
    'hr.expense',
    [['name', '=', title]],
    ['state', 'nb_attachment'],
  );

const FILED_ONCE = [
  {state: 'submitted', nb_attachment: 1},
  {state: 'submitted', nb_attachment: 0},
];

test.each([
  ['at the start', ''],
  ...around('load', 'web_save', 'action_submit'),
  ['at the call that follows', 'action_submit'],
])('a claim is filed once by a gateway killed %s %s', async (when, method) => {
  const localId = randomUUID();
  const claim = await claimWithReceipt(localId);
  const send = () => employee.submit('expense', claim, {localId});

  await killDuring(send, when, method);
  await allFinished();

  expect(await linesNamed(localId)).toMatchObject(FILED_ONCE);
  const filed = await send();
  expect(filed).toMatchObject({
    localId,
    status: 'pending',
    payload: {lines: claim.lines.slice(0, 1).concat({})},
  });
  expect(await employee.list('listRequests', {q: localId})).toEqual([filed]);
});

test('leave that was filed just before a crash is not refused for overlapping itself', async () => {
  const {items: types} = await employee.call('listLeaveTypes');
  const day = weekdayIn(20, 2);
  const leave = {
    leaveTypeId: types.find(({name}) => name === 'Annual leave').id,
    ...{startDate: day, endDate: day, startHalf: false, endHalf: false},
    durationDays: 1,
    reason: 'Once only',
  };
  const localId = randomUUID();
  const send = () => employee.submit('leave', leave, {localId});
  await killDuring(send, 'after', 'load');

  const filed = await eventually(send);
  expect(await employee.list('listRequests', {q: 'once only'})).toEqual([
    filed,
  ]);
  await expect(employee.submit('leave', leave)).rejects.toMatchObject(
    refusal(422, 'overlap'),
  );

  await killDuring(() => employee.withdraw(filed.id), 'after', 'unlink');
  await allFinished();
  const withdrawn = await employee.withdraw(filed.id);
  expect(withdrawn).toMatchObject({localId, status: 'withdrawn'});
  expect(await employee.list('listRequests', {q: 'once only'})).toEqual([
    withdrawn,
  ]);
});

test('a question is posted once by a gateway killed after posting it', async () => {
  const order = await newOrder();
  const clientId = randomUUID();
  const send = () => approver.ask(order.id, 'Why so many?', clientId);
  await killDuring(send, 'after', 'message_post');

  expect((await eventually(send)).messages).toMatchObject([{clientId}]);
  expect(await notesWith('Why so many?', ORDER, order.recordId)).toHaveLength(
    1,
  );
});

test('a decision that was cut off is dropped if the document has changed since', async () => {
  const order = await newOrder();
  const held = holdAt('before', 'button_approve');
  const clientId = randomUUID();
  const send = () => approver.decide(order, 'approve', '', clientId);
  const answer = send().catch(() => {});
  await held;
  await world.gateway.kill();
  await answer;
  const line = await buyer.find('purchase.order.line', [
    ['order_id', '=', order.recordId],
  ]);
  await buyer.write('purchase.order.line', line.id, {product_qty: 900});
  await world.gateway.restart();
  await allFinished();

  await expect(send()).rejects.toMatchObject(refusal(409, 'changed'));
  expect(await stateOf(buyer, ORDER, order.recordId)).toBe('to approve');
});

test('a decision on a document that changes under it stands, and both the approver and the document are told', async () => {
  const order = await newOrder();
  const {cursor} = await approver.call('pollAlerts');
  const held = holdAt('before', 'button_approve');
  const answer = approver.decide(order, 'approve');
  const release = await held;
  const line = await buyer.find('purchase.order.line', [
    ['order_id', '=', order.recordId],
  ]);
  await buyer.write('purchase.order.line', line.id, {product_qty: 900});
  release();

  expect((await answer).status).toBe('approved');
  expect(await approver.list('pollAlerts', {after: cursor})).toMatchObject([
    {refId: order.id, body: expect.stringContaining('changed as you decided')},
  ]);
  expect(
    await notesWith('earlier version', ORDER, order.recordId),
  ).toHaveLength(1);
});

test('Odoo stopping midway gives 503s, and loses neither the decision nor its comment', async () => {
  const order = await newOrder();
  const clientId = randomUUID();
  const send = () => approver.decide(order, 'reject', 'Too dear', clientId);
  const held = holdAt('after', 'button_cancel');
  const answer = send().catch(error => error);
  const release = await held;
  await world.odoo.kill();
  release();

  const unavailable = {...refusal(503, 'erpUnavailable'), retryAfter: '10'};
  expect(await answer).toMatchObject(unavailable);
  for (const route of [
    'getProfile',
    'listApprovals',
    'listRequests',
    'pollAlerts',
  ]) {
    await expect(approver.call(route)).rejects.toMatchObject(unavailable);
  }
  expect((await approver.refresh()).status).toBe(503);
  expect((await fetch(`${world.gateway.origin}/health`)).status).toBe(200);

  await world.odoo.restart();
  await allFinished();
  expect(await notesWith('Too dear', ORDER, order.recordId)).toHaveLength(1);
  expect((await send()).status).toBe('rejected');
  expect((await approver.refresh()).status).toBe(200);
});

describe('two gateways on one database', () => {
  let twin;
  const both = (phone, send) =>
    Promise.allSettled(
      [phone, phone.through(twin)].map((one, index) => send(one, index)),
    );
  const outcomes = results =>
    results.map(({value, reason}) => value?.status ?? reason.problem.reason);

  beforeAll(async () => {
    twin = await world.gateway.startTwin();
  });
  afterAll(() => twin.stop());

  test('take the same decision, question and claim once', async () => {
    const order = await newOrder();
    const [questionId, clientId, localId] = [0, 1, 2].map(() => randomUUID());
    const before = countCalls('button_approve');
    await both(approver, phone =>
      phone.ask(order.id, 'Which site?', questionId),
    );
    const decided = await both(approver, phone =>
      phone.decide(order, 'approve', 'Agreed', clientId),
    );
    expect(outcomes(decided)).toEqual(['approved', 'approved']);
    expect(countCalls('button_approve') - before).toBe(1);
    for (const text of ['Which site?', 'Agreed']) {
      expect(await notesWith(text, ORDER, order.recordId)).toHaveLength(1);
    }

    const claim = await claimWithReceipt(localId);
    const filed = await both(employee, phone =>
      phone.submit('expense', claim, {localId}),
    );
    expect(outcomes(filed)).toEqual(['pending', 'pending']);
    expect(await linesNamed(localId)).toMatchObject(FILED_ONCE);
  });

  test('let only one of an approval and a rejection through', async () => {
    const order = await newOrder();
    const results = await both(approver, (phone, index) =>
      phone.decide(order, index ? 'reject' : 'approve', 'Mine'),
    );
    const state = await stateOf(buyer, ORDER, order.recordId);
    expect(outcomes(results)).toEqual(
      state === 'purchase'
        ? ['approved', 'alreadyDecided']
        : ['alreadyDecided', 'rejected'],
    );
    expect(await notesWith('Mine', ORDER, order.recordId)).toHaveLength(1);
  });

  test('do not approve a line of a claim while it is being withdrawn', async () => {
    const title = randomUUID();
    const claim = await employee.submit(
      'expense',
      await claimWithReceipt(title),
    );
    const [line] = await linesNamed(title);
    const item = await approver.item(idOf('expense', line.id));
    const held = holdAt('before', 'action_reset');
    const withdrawn = employee.withdraw(claim.id);
    const release = await held;
    const decided = approver
      .through(twin)
      .decide(item, 'approve')
      .catch(error => error);
    await eventually(async () =>
      expect(
        await twin.query(
          `select 1 from pg_locks where locktype = 'advisory' and not granted`,
        ),
      ).not.toEqual([]),
    );
    release();

    expect((await withdrawn).status).toBe('withdrawn');
    expect(await decided).toMatchObject(refusal(409, 'withdrawn'));
  });
});

test('nobody acts on a document while Odoo may still be working on a write that lost its sender', async () => {
  await world.gateway.restart({GATEWAY_SETTLE_SECONDS: '3600'});
  const desktop = await world.odoo.as('employee');
  const recordId = await fileLeave(desktop, {from: weekdayIn(22, 2)});
  const item = await approver.item(idOf('leave', recordId));
  const clientId = randomUUID();
  const send = () => approver.decide(item, 'approve', 'Enjoy', clientId);
  const before = countCalls('action_approve');
  const deliverLate = await killDuring(send, 'before', 'action_approve');

  await expect(send()).rejects.toMatchObject(refusal(503, 'settling'));
  await expect(employee.withdraw(item.id)).rejects.toMatchObject(
    refusal(503, 'settling'),
  );
  deliverLate();
  await eventually(async () =>
    expect(await stateOf(desktop, 'hr.leave', recordId)).toBe('validate'),
  );
  await world.gateway.query('update intents set settles_at = now()');

  expect((await send()).status).toBe('approved');
  expect(countCalls('action_approve') - before).toBe(1);
  expect(await notesWith('Enjoy', 'hr.leave', recordId)).toHaveLength(1);
});
