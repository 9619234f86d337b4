import {randomUUID} from 'node:crypto';
import {daysFromNow, fileLeave, weekdayIn} from '@companion/demo-odoo';
import {PICTURE, refusal} from '../support/client';
import {idOf, notesOn, stateOf, withGateway} from './support';

const world = withGateway();
let approver, admin, person, employee, types;

beforeAll(async () => {
  admin = world.odoo.admin;
  await admin.create('hr.leave.type', {
    name: 'Bereavement',
    requires_allocation: false,
    leave_validation_type: 'no_validation',
    support_document: true,
  });
  approver = await world.phone('approver');
  person = await world.hire({
    employee: {
      department_id: await admin.idByName('hr.department', 'Operations'),
    },
  });
  employee = await world.phone(person.login);
  types = Object.fromEntries(
    (await employee.list('listLeaveTypes')).map(type => [type.name, type.id]),
  );
});

const leave = (type, startDate, more) => ({
  leaveTypeId: types[type],
  startDate,
  startHalf: false,
  endDate: startDate,
  endHalf: false,
  durationDays: 1,
  reason: '',
  ...more,
});
const claim = (...lines) => ({
  title: 'Trade fair <Lyon>',
  currency: 'EUR',
  lines: lines.map(line => ({
    date: daysFromNow(-4),
    category: 'Meals',
    description: 'Dinner',
    ...line,
  })),
  total: lines.reduce((sum, {amount}) => sum + Number(amount), 0).toFixed(2),
});
const recordOf = id => Number(id.split('-')[1]);
const linesOf = ({reference}) => reference.split(', ').map(recordOf);
const countOwn = model =>
  admin.call(model, 'search_count', [
    [['employee_id', '=', person.employeeId]],
  ]);
const annual = async () => (await employee.list('listLeaveTypes'))[0];
const decide = async (id, action, comment) =>
  approver.decide(await approver.item(id), action, comment);
const upload = name =>
  employee.upload(randomUUID(), {name, type: 'image/png', bytes: PICTURE});

test('only what Odoo has is offered', async () => {
  const {features} = await employee.call('getProfile');
  expect(features).toEqual(
    expect.arrayContaining([
      'leave',
      'expense',
      'messages',
      'absences',
      'leaveCancellation',
    ]),
  );
  expect(features).not.toContain('eform');
  expect(features).not.toContain('returnToWork');
  const options = await employee.call('getExpenseOptions');
  expect(options.currencies).toEqual(['USD', 'EUR']);
  expect(options.categories).toContain('Meals');
  expect(options.categories).not.toContain('Mileage');
});

test('My Requests has what was filed on the desktop, with its timeline', async () => {
  const requests = await (await world.phone('employee')).list('listRequests');
  const byReference = Object.fromEntries(
    requests.map(request => [request.reference, request]),
  );
  expect(Object.keys(byReference).sort()).toEqual([
    'EXP-1',
    'EXP-2',
    'EXP-3',
    'LV-1',
    'LV-3',
  ]);
  expect(byReference['EXP-2']).toMatchObject({
    status: 'rejected',
    decidedBy: 'Amara Diallo',
    decidedAt: expect.any(String),
    decisionComment: 'The travel policy does not cover this.',
    payload: {title: 'Minibar', total: '24.00'},
  });
  expect(byReference['LV-3']).toMatchObject({
    status: 'pending',
    dueAt: expect.any(String),
    steps: [{approverName: 'Amara Diallo', status: 'waiting'}],
  });
});

test('the team’s leave is shown by name and dates alone', async () => {
  expect(
    await employee.list('listAbsences', {
      from: weekdayIn(4, 1),
      to: weekdayIn(4, 7),
    }),
  ).toEqual([
    {
      name: 'Bruno Costa',
      startDate: weekdayIn(4, 2),
      startHalf: false,
      endDate: weekdayIn(4, 3),
      endHalf: false,
    },
  ]);
});

test('leave is filed once, counted as on the phone, approved, and cancelled', async () => {
  const reason = '<i>Mountains</i> & sea';
  const payload = leave('Annual leave', weekdayIn(2, 1), {
    endDate: weekdayIn(2, 5),
    endHalf: true,
    durationDays: 3.5,
    reason,
  });
  const localId = randomUUID();
  const filed = await employee.submit('leave', payload, {localId});
  expect((await employee.submit('leave', payload, {localId})).id).toBe(
    filed.id,
  );

  expect(filed).toMatchObject({localId, status: 'pending', payload});
  expect(
    await admin.search(
      'hr.leave',
      [['employee_id', '=', person.employeeId]],
      ['number_of_days', 'name'],
    ),
  ).toMatchObject([{number_of_days: 3.5, name: reason}]);
  expect(await annual()).toMatchObject({balanceDays: 30, pendingDays: 3.5});
  expect(await employee.list('listBookedLeave')).toMatchObject([
    {requestId: filed.id, status: 'pending', endHalf: true},
  ]);

  await decide(filed.id, 'approve', 'Enjoy');
  expect(await employee.request(filed.id)).toMatchObject({
    status: 'approved',
    decidedBy: 'Amara Diallo',
    decisionComment: 'Enjoy',
    actions: ['cancel'],
    cancelsAtOnce: true,
  });
  expect(await annual()).toMatchObject({balanceDays: 26.5, pendingDays: 0});

  const cancellation = await employee.submit('leaveCancellation', {
    leaveRequestId: filed.id,
    reason: 'No <snow>',
  });
  expect(cancellation).toMatchObject({
    status: 'approved',
    payload: {durationDays: 3.5, reason: 'No <snow>'},
  });
  expect(await stateOf(admin, 'hr.leave', recordOf(filed.id))).toBe('cancel');
  expect(await employee.request(filed.id)).toMatchObject({
    status: 'approved',
    actions: [],
    cancellation: {requestId: cancellation.id, status: 'approved'},
  });
  expect((await annual()).balanceDays).toBe(30);
});

test.each([
  [
    'one day with both halves',
    'Annual leave',
    weekdayIn(5, 2),
    {startHalf: true, endHalf: true},
    0.5,
  ],
  [
    'an afternoon holiday, by half days',
    'Annual leave',
    weekdayIn(6, 5),
    {},
    0.5,
  ],
  [
    'an afternoon holiday, by whole days',
    'Unpaid leave',
    weekdayIn(6, 5),
    {},
    1,
  ],
])(
  '%s costs the same in Odoo, and withdrawing deletes it there only',
  async (_, type, date, halves, days) => {
    const {id} = await employee.submit(
      'leave',
      leave(type, date, {...halves, durationDays: days}),
    );
    expect(
      (await admin.read('hr.leave', recordOf(id), ['number_of_days']))
        .number_of_days,
    ).toBe(days);

    await employee.withdraw(id);
    expect(
      await admin.search('hr.leave', [['id', '=', recordOf(id)]], ['id']),
    ).toEqual([]);
    expect(await employee.request(id)).toMatchObject({
      status: 'withdrawn',
      withdrawnAt: expect.any(String),
      payload: {durationDays: days},
    });
  },
);

test('leave is withdrawn after its first approval too, but not once its date is past', async () => {
  const {id} = await employee.submit(
    'leave',
    leave('Unpaid leave', weekdayIn(7, 2)),
  );
  await decide(id, 'approve');
  expect(await employee.withdraw(id)).toMatchObject({
    status: 'withdrawn',
    steps: [{status: 'approved'}, {status: 'waiting'}],
  });

  const past = await fileLeave(person.desktop, {from: weekdayIn(-2, 2)});
  expect((await employee.request(idOf('leave', past))).actions).toEqual([
    'remind',
  ]);
  await expect(employee.withdraw(idOf('leave', past))).rejects.toMatchObject(
    refusal(422),
  );
  expect(await stateOf(admin, 'hr.leave', past)).toBe('confirm');
});

test('no days and a missing document are refused, though Odoo takes them, and so is an overlap', async () => {
  await employee.submit('leave', leave('Annual leave', weekdayIn(9, 2)));
  const before = await countOwn('hr.leave');
  for (const payload of [
    leave('Annual leave', weekdayIn(9, 6)),
    leave('Sick leave', weekdayIn(9, 4)),
    leave('Unpaid leave', weekdayIn(9, 2)),
  ]) {
    await expect(employee.submit('leave', payload)).rejects.toMatchObject(
      refusal(422),
    );
  }
  expect(await countOwn('hr.leave')).toBe(before);
});

test('Odoo’s own refusal is given in its words, and leaves no file behind', async () => {
  await admin.create('hr.leave.mandatory.day', {
    name: 'Stocktaking',
    start_date: weekdayIn(13, 2),
    end_date: weekdayIn(13, 2),
  });
  const payload = leave('Sick leave', weekdayIn(13, 2), {
    attachmentUri: await upload('refused.png'),
  });
  await expect(employee.submit('leave', payload)).rejects.toMatchObject({
    status: 422,
    problem: {detail: expect.stringContaining('Mandatory Day')},
  });
  expect(
    await admin.search('ir.attachment', [['name', '=', 'refused.png']], ['id']),
  ).toEqual([]);
});

test.each([
  ['Sick leave', 'pending', 3],
  ['Bereavement', 'approved', 4],
])('%s takes its document, and is %s', async (type, status, weekday) => {
  const name = 'Ärztliches <Attest>.png';
  const filed = await employee.submit(
    'leave',
    leave(type, weekdayIn(11, weekday), {
      attachmentUri: await upload(name),
      attachmentName: name,
    }),
  );
  expect(filed).toMatchObject({
    status,
    attachments: [{name, type: 'image/png'}],
  });
  expect(await employee.download(filed.attachments[0].url)).toEqual(PICTURE);
  expect(
    await admin.search(
      'ir.attachment',
      [
        ['res_model', '=', 'hr.leave'],
        ['res_id', '=', recordOf(filed.id)],
      ],
      ['name'],
    ),
  ).toMatchObject([{name}]);
});

test('a claim is an expense for each line, and shows each one’s outcome', async () => {
  const filed = await employee.submit(
    'expense',
    claim(
      {amount: '0.10', receiptUri: await upload('receipt.png')},
      {amount: '1234.20', category: 'Gifts'},
    ),
  );
  const [first, second] = linesOf(filed);
  expect(
    await admin.search(
      'hr.expense',
      [['id', 'in', [first, second]]],
      ['state', 'total_amount_currency', 'currency_id', 'nb_attachment'],
    ),
  ).toMatchObject([
    {
      state: 'submitted',
      total_amount_currency: 0.1,
      currency_id: [expect.any(Number), 'EUR'],
      nb_attachment: 1,
    },
    {state: 'submitted', total_amount_currency: 1234.2, nb_attachment: 0},
  ]);
  expect(filed.payload).toMatchObject({
    title: 'Trade fair <Lyon>',
    total: '1234.30',
  });
  expect(
    await approver.download(
      (await approver.item(idOf('expense', first))).attachments[0].url,
    ),
  ).toEqual(PICTURE);

  await decide(idOf('expense', first), 'approve');
  expect(await employee.request(filed.id)).toMatchObject({
    status: 'pending',
    actions: ['remind'],
  });
  const {cursor} = await employee.call('pollAlerts');
  await decide(idOf('expense', second), 'reject', 'Too generous');
  const alerts = await employee.list('pollAlerts', {after: cursor, wait: 25});
  expect(alerts.map(alert => alert.title)).toEqual([
    expect.stringMatching(/ partly approved$/),
  ]);
  expect(await employee.request(filed.id)).toMatchObject({
    decisionComment: 'Only 1 of its 2 lines was approved.',
    payload: {
      lines: [
        {status: 'approved'},
        {status: 'rejected', comment: 'Too generous'},
      ],
    },
  });

  const fix = () =>
    employee.submit('expense', claim({amount: '4.00'}), {
      previousRequestId: filed.id,
    });
  const {id} = await fix();
  expect((await employee.request(filed.id)).nextRequestId).toBe(id);
  await expect(fix()).rejects.toMatchObject(refusal(422));
});

test('withdrawing a claim takes all of its lines back', async () => {
  const filed = await employee.submit(
    'expense',
    claim({amount: '5.00'}, {amount: '6.00'}),
  );
  expect(await employee.withdraw(filed.id)).toMatchObject({
    status: 'withdrawn',
    withdrawnAt: expect.any(String),
    actions: [],
  });
  expect(
    await Promise.all(
      linesOf(filed).map(id => stateOf(admin, 'hr.expense', id)),
    ),
  ).toEqual(['draft', 'draft']);
});

test.each([
  ['leave', 'hr.leave', () => leave('Annual leave', weekdayIn(15, 2))],
  ['expense', 'hr.expense', () => claim({amount: '7.00'})],
])(
  'a question, its answer and a reminder on %s are internal notes that both timelines show',
  async (kind, model, payload) => {
    const filed = await employee.submit(kind, payload());
    const [recordId] = linesOf(filed);
    const itemId = idOf(kind, recordId);
    await approver.ask(itemId, 'Why <now>?');
    expect((await employee.request(filed.id)).actions).toContain('answer');
    await employee.say(filed.id, 'answer', 'It is\nquiet');
    const {messages} = await employee.say(filed.id, 'reminder', '');
    await expect(employee.say(filed.id, 'reminder', '')).rejects.toMatchObject(
      refusal(422),
    );

    expect(messages).toMatchObject([
      {kind: 'question', authorName: 'Amara Diallo', text: 'Why <now>?'},
      {kind: 'answer', authorName: person.login, text: 'It is\nquiet'},
      {kind: 'reminder', text: ''},
    ]);
    expect(await approver.item(itemId)).toMatchObject({
      status: 'pending',
      messages,
    });
    const notes = await notesOn(admin, model, recordId);
    expect(
      notes.map(note => [note.subtype_id[1], note.partner_ids.length]),
    ).toEqual(Array(3).fill(['Note', 1]));
  },
);

test.each([
  ['leave', () => leave('Annual leave', weekdayIn(16, 2))],
  ['expense', () => claim({amount: '8.00'})],
])(
  'a second try at %s is linked to the first, and its approver sees the earlier reason',
  async (kind, payload) => {
    const itemOf = filed => idOf(kind, linesOf(filed)[0]);
    const first = await employee.submit(kind, payload());
    await decide(itemOf(first), 'reject', 'Not like this');
    const second = await employee.submit(kind, payload(), {
      previousRequestId: first.id,
    });

    expect(second.previousRequestId).toBe(first.id);
    expect((await employee.request(first.id)).nextRequestId).toBe(second.id);
    expect((await approver.item(itemOf(second))).previousAttempt).toMatchObject(
      {
        docNumber: first.reference,
        rejectedBy: 'Amara Diallo',
        comment: 'Not like this',
      },
    );
  },
);
