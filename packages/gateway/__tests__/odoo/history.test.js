import {
  createOrders,
  fileLeave,
  refuseExpense,
  submitExpense,
  weekdayIn,
} from '@companion/demo-odoo';
import {ageMessages, createApiKey, idOf, withOdoo} from './support';

const world = withOdoo();
let desktops, approver, officer;

beforeAll(async () => {
  const logins = ['approver', 'buyer', 'hr'];
  desktops = Object.fromEntries(
    await Promise.all(
      logins.map(async login => [login, await world.odoo.as(login)]),
    ),
  );
  desktops.admin = world.odoo.admin;
  approver = await world.connect('approver');
  officer = await world.connect('hr');
});

const read = async (connection, id) =>
  (await connection.readApprovals([id])).found[0];
const trail = ({steps}) =>
  steps
    .map(({approverName, status}) => `${approverName.split(' ')[0]} ${status}`)
    .join(', ');
const statusLine = item =>
  item && `${item.status}/${item.documentStatus}: ${trail(item)}`;

/** Presses buttons on the desktop, each written as "login method". */
async function press(model, id, presses, owner) {
  for (const [login, method] of presses.map(each => each.split(' '))) {
    const desktop = desktops[login] ?? owner;
    if (method === 'cancel') {
      const wizard = await desktop.create('hr.holidays.cancel.leave', {
        leave_id: id,
        reason: 'Plans changed',
      });
      await desktop.call('hr.holidays.cancel.leave', 'action_cancel_leave', [
        [wizard],
      ]);
    } else {
      await (method === 'refuse'
        ? refuseExpense(desktop, id, 'No: see <policy>\nPart 2')
        : desktop.call(model, method, [[id]]));
    }
  }
}

test.each([
  [[], 'pending/pending: Purchase waiting'],
  [['approver button_approve'], 'approved/approved: Amara approved'],
  [['approver button_cancel'], 'rejected/rejected: Amara rejected'],
  [['admin button_cancel'], 'rejected/rejected: Administrator rejected'],
  [['admin button_approve'], 'approved/approved: Administrator approved'],
  [['buyer button_cancel'], 'withdrawn/withdrawn: Purchase waiting'],
  [
    ['approver button_approve', 'buyer button_cancel'],
    'approved/withdrawn: Amara approved',
  ],
  [
    ['buyer button_cancel', 'approver button_approve'],
    'approved/approved: Amara approved',
  ],
  [
    ['approver button_cancel', 'buyer button_draft', 'buyer button_confirm'],
    'pending/pending: Purchase waiting',
  ],
])('an order after %j is %s', async (presses, expected) => {
  const [id] = await createOrders(desktops.buyer);
  await press('purchase.order', id, presses);
  expect(statusLine(await read(approver, idOf('order', id)))).toBe(expected);
});

test('an order that needed no approval is no item', async () => {
  const [id] = await createOrders(desktops.approver);
  expect(await read(approver, idOf('order', id))).toBeUndefined();
  await press('purchase.order', id, ['approver button_cancel']);
  expect(await read(approver, idOf('order', id))).toBeUndefined();
});

describe('leave', () => {
  let person,
    week = 10;
  beforeAll(async () => {
    person = await world.hire();
  });

  test.each([
    ['Annual', [], 'pending/pending: Amara waiting', undefined],
    [
      'Annual',
      ['approver action_approve'],
      'approved/approved: Amara approved',
      undefined,
    ],
    [
      'Annual',
      ['approver action_refuse'],
      'rejected/rejected: Amara rejected',
      undefined,
    ],
    [
      'Annual',
      ['hr action_approve'],
      'approved/approved: Hana approved',
      'approved',
    ],
    [
      'Annual',
      ['hr action_refuse'],
      'rejected/rejected: Hana rejected',
      'rejected',
    ],
    [
      'Annual',
      ['approver action_approve', 'hr action_refuse'],
      'approved/rejected: Amara approved, Hana rejected',
      'rejected',
    ],
    [
      'Annual',
      ['approver action_refuse', 'approver action_approve'],
      'approved/approved: Amara approved',
      undefined,
    ],
    [
      'Annual',
      ['approver action_approve', 'hr action_back_to_approval'],
      'pending/pending: Amara waiting',
      undefined,
    ],
    [
      'Annual',
      ['approver action_approve', 'owner cancel'],
      'approved/withdrawn: Amara approved',
      undefined,
    ],
    ['Unpaid', [], 'pending/pending: Amara waiting, Hana waiting', undefined],
    [
      'Unpaid',
      ['approver action_approve'],
      'approved/pending: Amara approved, Hana waiting',
      'pending',
    ],
    [
      'Unpaid',
      ['approver action_refuse'],
      'rejected/rejected: Amara rejected, Hana waiting',
      undefined,
    ],
    [
      'Unpaid',
      ['approver action_approve', 'hr action_approve'],
      'approved/approved: Amara approved, Hana approved',
      'approved',
    ],
    [
      'Unpaid',
      ['approver action_approve', 'hr action_refuse'],
      'approved/rejected: Amara approved, Hana rejected',
      'rejected',
    ],
    [
      'Unpaid',
      ['hr action_approve'],
      'approved/approved: Time skipped, Hana approved',
      'approved',
    ],
    [
      'Unpaid',
      ['approver action_approve', 'owner cancel'],
      'approved/withdrawn: Amara approved, Hana waiting',
      'withdrawn',
    ],
  ])('%s leave after %j is %s', async (type, presses, expected, forOfficer) => {
    const id = await fileLeave(person.desktop, {
      type: `${type} leave`,
      from: weekdayIn(week++, 2),
    });
    await press('hr.leave', id, presses, person.desktop);
    expect(statusLine(await read(approver, idOf('leave', id)))).toBe(expected);
    expect((await read(officer, idOf('leave', id)))?.status).toBe(forOfficer);
  });

  test('that waited for any officer stays in the history of each', async () => {
    await desktops.admin.create('hr.leave.type', {
      name: 'Jury service',
      leave_validation_type: 'hr',
      requires_allocation: false,
    });
    const recordId = await fileLeave(person.desktop, {
      type: 'Jury service',
      from: weekdayIn(week++, 2),
    });
    const id = idOf('leave', recordId);
    expect((await read(officer, id)).status).toBe('pending');
    await press('hr.leave', recordId, ['admin action_approve']);
    expect(statusLine(await read(officer, id))).toBe(
      'approved/approved: Administrator approved',
    );
    expect(await read(approver, id)).toBeUndefined();
  });
});

test.each([
  [[], 'pending/pending: Amara waiting'],
  [['approver action_approve'], 'approved/approved: Amara approved'],
  [['admin action_approve'], 'approved/approved: Administrator approved'],
  [['admin refuse'], 'rejected/rejected: Administrator rejected'],
  [['approver refuse'], 'rejected/rejected: Amara rejected'],
  [
    ['approver action_approve', 'admin refuse'],
    'approved/rejected: Amara approved, Administrator rejected',
  ],
  [['owner action_reset'], 'withdrawn/withdrawn: Amara waiting'],
  [
    ['approver refuse', 'approver action_reset', 'owner action_submit'],
    'pending/pending: Amara waiting',
  ],
])('an expense after %j is %s', async (presses, expected) => {
  const owner = await world.odoo.as('employee');
  const id = await submitExpense(owner, {
    name: 'Lunch',
    amount: 10 + JSON.stringify(presses).length,
  });
  await press('hr.expense', id, presses, owner);
  const item = await read(approver, idOf('expense', id));
  expect(statusLine(item)).toBe(expected);
  expect(item.steps.at(-1).comment).toBe(
    item.documentStatus === 'rejected' ? 'No: see <policy>\nPart 2' : undefined,
  );
});

test('a decision made in another language is read all the same, with the note that follows it', async () => {
  const {admin} = world.odoo;
  await admin.write(
    'res.lang',
    (await admin.find('res.lang', [['code', '=', 'de_DE']])).id,
    {active: true},
  );
  await admin.call('ir.model.fields.selection', 'update_field_translations', [
    [await admin.ref('purchase.selection__purchase_order__state__cancel')],
    'name',
    {de_DE: 'Storniert'},
  ]);
  const [id] = await createOrders(desktops.buyer);
  await desktops.approver.call('purchase.order', 'button_cancel', [[id]], {
    context: {lang: 'de_DE'},
  });
  await desktops.approver.call('purchase.order', 'message_post', [[id]], {
    body: 'Zu teuer',
    message_type: 'comment',
  });
  const thread = await desktops.approver.post('/mail/thread/messages', {
    thread_model: 'purchase.order',
    thread_id: id,
  });

  expect(JSON.stringify(thread)).toContain('Storniert');
  expect(await read(approver, idOf('order', id))).toMatchObject({
    status: 'rejected',
    steps: [{comment: 'Zu teuer'}],
  });
});

test.each(['a password', 'an API key'])(
  'with %s, the quick lists agree with all the documents above',
  async way => {
    for (const login of ['approver', 'hr']) {
      const credential =
        way === 'an API key' &&
        (await world.adapter.signInWithKey({
          key: await createApiKey(desktops[login]),
        }));
      const connection = credential
        ? world.adapter.connect(credential, async () => {})
        : await world.connect(login);
      const ids = ['order', 'leave', 'expense'].flatMap(kind =>
        Array.from({length: 33}, (_, index) => idOf(kind, index + 1)),
      );
      const expected = (await connection.readApprovals(ids)).found
        .filter(({status}) => status !== 'withdrawn')
        .map(({id, status, routedAt, decidedAt}) => ({
          id,
          status,
          at: decidedAt ?? routedAt,
        }));
      const listed = [
        ...(await connection.listPending()),
        ...(await connection.listDecided()),
      ];

      const byId = (one, other) => one.id.localeCompare(other.id);
      expect(listed.length).toBeGreaterThan(4);
      expect(listed.sort(byId)).toEqual(expected.sort(byId));
    }
  },
);

test('changes name what was routed, and a thorough look finds an edit that left no message', async () => {
  const {cursor: start} = await approver.listChanges(undefined, {
    thorough: false,
  });
  const [id] = await createOrders(desktops.buyer);
  const routed = await approver.listChanges(start, {thorough: false});
  expect(routed.approvalIds).toEqual([idOf('order', id)]);
  await new Promise(resolve => setTimeout(resolve, 3100));
  const {cursor} = await approver.listChanges(routed.cursor, {thorough: true});
  expect(
    (await approver.listChanges(cursor, {thorough: true})).approvalIds,
  ).toEqual([]);

  const line = await desktops.buyer.find('purchase.order.line', [
    ['order_id', '=', id],
  ]);
  await desktops.buyer.write('purchase.order.line', line.id, {
    name: 'Something else',
  });
  expect(
    (await approver.listChanges(cursor, {thorough: false})).approvalIds,
  ).toEqual([]);
  expect(
    (await approver.listChanges(cursor, {thorough: true})).approvalIds,
  ).toEqual([idOf('order', id)]);
});

test('what was deleted counts as withdrawn, and what is forbidden does not', async () => {
  const [report, stranger] = [
    await world.hire(),
    await world.hire({manager: 'hr'}),
  ];
  const deleted = await fileLeave(report.desktop, {from: weekdayIn(3, 1)});
  const forbidden = await fileLeave(stranger.desktop, {from: weekdayIn(3, 1)});
  await report.desktop.call('hr.leave', 'unlink', [[deleted]]);
  const ids = [
    idOf('leave', deleted),
    idOf('leave', forbidden),
    'leave-1; drop',
    'order-99999999999',
  ];
  expect(await approver.readApprovals(ids)).toEqual({
    found: [],
    withdrawnIds: [idOf('leave', deleted)],
  });
  expect(await approver.filterVisible('approvals', ids)).toEqual([]);
});

test('a new approver gets an employee’s earlier items and is named in none, and the old one loses them', async () => {
  const before = await world.hire({manager: undefined, days: 0});
  const after = await world.hire({name: 'Nadia Rahman', days: 0});
  const {employeeId, desktop} = await world.hire({manager: before.login});
  const ids = [];
  for (const [index, [type, decider]] of [
    ['Annual leave', before.desktop],
    ['Unpaid leave', desktops.hr],
  ].entries()) {
    const id = await fileLeave(desktop, {type, from: weekdayIn(5 + index, 2)});
    await decider.call('hr.leave', 'action_approve', [[id]]);
    ids.push(idOf('leave', id));
  }
  const expense = await submitExpense(desktop, {name: 'Taxi', amount: 12});
  await before.desktop.call('hr.expense', 'action_approve', [[expense]]);
  ids.push(idOf('expense', expense));
  await desktops.admin.write('hr.employee', employeeId, {
    leave_manager_id: after.userId,
    expense_manager_id: after.userId,
  });

  const successor = await world.connect(after.login);
  const listed = await successor.listDecided();
  expect(listed.map(({id}) => id).sort()).toEqual(ids.sort());
  const {found} = await successor.readApprovals(ids);
  const steps = found.flatMap(item => item.steps);
  expect(steps).toHaveLength(4);
  expect(steps.map(step => step.approverName)).not.toContain('Nadia Rahman');
  expect(await (await world.connect(before.login)).listDecided()).toEqual([]);
});

test('leave by the hour is among the requests, with its hours', async () => {
  const {login, desktop} = await world.hire({days: 0});
  const date = weekdayIn(2, 2);
  const recordId = await desktop.create('hr.leave', {
    employee_id: await desktop.employeeId(),
    holiday_status_id: await desktop.idByName(
      'hr.leave.type',
      'Medical appointment',
    ),
    request_date_from: date,
    request_date_to: date,
    request_hour_from: 9,
    request_hour_to: 11,
  });
  const employee = await world.connect(login);
  const ids = await employee.listRequestIds();
  expect(ids).toEqual([idOf('leave', recordId)]);
  expect((await employee.readRequests(ids)).found[0].payload).toMatchObject({
    leaveTypeName: 'Medical appointment, 09:00–11:00',
    startDate: date,
    endDate: date,
    durationDays: 0.25,
  });
});

test('a quiet employee’s poll starts after old messages that they cannot see, and misses no new one', async () => {
  const {login, desktop} = await world.hire();
  const quiet = await world.connect(login);
  const poll = (connection, cursor) =>
    connection.listChanges(cursor, {thorough: false});
  const {cursor: first} = await poll(quiet);
  const [order] = await createOrders(desktops.buyer);
  const {message_ids: messageIds} = await desktops.buyer.read(
    'purchase.order',
    order,
    ['message_ids'],
  );
  await ageMessages(world.odoo);
  await poll(approver);

  const {cursor} = await poll(quiet, first);
  expect(JSON.parse(cursor).floor.id).toBeGreaterThanOrEqual(
    Math.min(...messageIds),
  );
  const leave = await fileLeave(desktop, {from: weekdayIn(4, 1)});
  expect((await poll(quiet, cursor)).requestIds).toContain(
    idOf('leave', leave),
  );
});
