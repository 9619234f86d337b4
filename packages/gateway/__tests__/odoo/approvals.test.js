import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {
  attachFile,
  createOrders,
  daysFromNow,
  fileLeave,
  PASSWORD,
  submitExpense,
  weekdayIn,
} from '@companion/demo-odoo';
import {PICTURE, refusal} from '../support/client';
import {idOf, notesOn, stateOf, withGateway} from './support';

const world = withGateway();
let approver, buyer, admin, report;
let counter = 0;

beforeAll(async () => {
  admin = world.odoo.admin;
  approver = await world.phone('approver');
  buyer = await world.odoo.as('buyer');
  report = await world.hire();
});

const KINDS = {
  order: {
    model: 'purchase.order',
    approve: 'purchase',
    reject: 'cancel',
    create: async () => (await createOrders(buyer))[0],
  },
  leave: {
    model: 'hr.leave',
    approve: 'validate',
    reject: 'refuse',
    create: () =>
      fileLeave(report.desktop, {from: weekdayIn(10 + counter++, 2)}),
  },
  expense: {
    model: 'hr.expense',
    approve: 'approved',
    reject: 'refused',
    create: () =>
      submitExpense(report.desktop, {name: 'Lunch', amount: 20 + counter++}),
  },
};

async function route(kind) {
  const recordId = await KINDS[kind].create();
  const {model} = KINDS[kind];
  return {
    recordId,
    model,
    item: await approver.item(idOf(kind, recordId)),
    state: () => stateOf(admin, model, recordId),
  };
}

const textOf = pdf =>
  execFileSync('pdftotext', ['-', '-'], {input: pdf}).toString();

test('one inbox holds orders, leave and expenses, with lines, files and Odoo’s own PDFs', async () => {
  const items = await approver.list('listApprovals', {status: 'pending'});
  expect(new Set(items.map(item => item.category))).toEqual(
    new Set(['purchase', 'leave', 'expense']),
  );

  const order = items.find(item => item.supplierName === 'Müller Kühltechnik');
  expect(order).toMatchObject({
    requesterName: 'Bruno Costa',
    amount: '10083.20',
    currency: 'USD',
    lines: [
      {description: 'Cold room compressor', amount: '7480.00'},
      {detail: '14 Units × 92.00', amount: '1288.00'},
      {description: 'Taxes', amount: '1315.20'},
    ],
  });
  expect(textOf(await approver.download(order.pdfUrl))).toMatch(
    new RegExp(`${order.docNumber}.*10,083.20`, 's'),
  );

  const expense = items.find(item => item.category === 'expense');
  expect(expense.lines).toMatchObject([
    {attachmentId: expense.attachments[0].id, receiptMissing: false},
  ]);
  expect(textOf(await approver.download(expense.attachments[0].url))).toContain(
    'The Corner Table',
  );
  expect(textOf(await approver.download(expense.pdfUrl))).toContain(
    'Lunch with Northgate Packaging',
  );

  const leave = items.find(
    item => item.requesterName === 'Zoë Lindqvist' && item.leave,
  );
  expect(leave.pdfUrl ?? null).toBeNull();
  expect(leave.leave).toMatchObject({
    durationDays: 5,
    balanceBefore: 23,
    balanceAfter: 18,
  });
  const {repeatedFields} = leave.leave;
  expect(repeatedFields).toEqual(['Leave type', 'From', 'To', 'Duration']);
  expect(leave.fields.map(({label}) => label)).toEqual(
    expect.arrayContaining(repeatedFields),
  );
  expect(leave.leave.othersOff).toEqual([
    {
      name: 'Bruno Costa',
      startDate: weekdayIn(4, 2),
      startHalf: false,
      endDate: weekdayIn(4, 3),
      endHalf: false,
    },
  ]);
});

test('history and search include what was decided on the desktop, whatever the accents or wildcards', async () => {
  const numbers = async query =>
    (await approver.list('listApprovals', query))
      .map(item => item.docNumber)
      .sort();
  expect(await numbers({status: 'rejected'})).toEqual(['EXP-2', 'P00001']);
  expect(await numbers({status: 'approved'})).toEqual([
    'EXP-1',
    'LV-1',
    'LV-2',
    'P00002',
    'P00003',
    'P00004',
  ]);
  expect(await numbers({q: 'zoe'})).toEqual([
    'EXP-1',
    'EXP-2',
    'EXP-3',
    'LV-1',
    'LV-3',
  ]);
  expect(await numbers({q: 'muller'})).toEqual(['P00002', 'P00006']);
  expect(await numbers({q: 'P%'})).toEqual([]);
});

describe.each(Object.keys(KINDS))('%s', kind => {
  const comment =
    'See <b>this</b> & <script>alert(1)</script>\n"Zoë" &amp; 100% 🙂';

  test.each(['approve', 'reject'])(
    '%s reaches Odoo once, with the comment as text under the approver’s name',
    async action => {
      const {item, model, recordId, state} = await route(kind);
      const clientId = randomUUID();
      const decided = await approver.decide(item, action, comment, clientId);
      const history = () =>
        admin.search(
          'mail.message',
          [
            ['model', '=', model],
            ['res_id', '=', recordId],
          ],
          ['body', 'author_id'],
        );
      const before = await history();

      expect(await state()).toBe(KINDS[kind][action]);
      expect(decided).toMatchObject({
        status: action === 'approve' ? 'approved' : 'rejected',
        version: item.version,
        steps: [{approverName: 'Amara Diallo', comment}],
      });
      const comments = before.filter(({body}) => body.includes('alert(1)'));
      expect(comments).toMatchObject([
        {author_id: [expect.any(Number), 'Amara Diallo']},
      ]);
      expect(comments[0].body).toContain(
        '&lt;b&gt;this&lt;/b&gt; &amp; &lt;script&gt;',
      );

      // Odoo would date a repeat afresh, fail on it or ignore it, each by its kind.
      expect(
        (await approver.decide(item, action, comment, clientId)).status,
      ).toBe(decided.status);
      await expect(approver.decide(item, 'approve')).rejects.toMatchObject(
        refusal(409, 'alreadyDecided'),
      );
      await expect(approver.decide(item, 'reject', 'No')).rejects.toMatchObject(
        refusal(409, 'alreadyDecided'),
      );
      expect(await history()).toEqual(before);
    },
  );

  test('what its requester took back is not approved, though Odoo would', async () => {
    const {item, model, recordId} = await route(kind);
    const [desktop, method] = {
      order: [buyer, 'button_cancel'],
      leave: [report.desktop, 'unlink'],
      expense: [report.desktop, 'action_reset'],
    }[kind];
    await desktop.call(model, method, [[recordId]]);

    await expect(approver.decide(item, 'approve')).rejects.toMatchObject(
      refusal(409, 'withdrawn'),
    );
    expect(
      await admin.search(
        model,
        [
          ['id', '=', recordId],
          ['state', '=', KINDS[kind].approve],
        ],
        ['id'],
      ),
    ).toEqual([]);
    expect((await approver.item(item.id)).status).toBe('withdrawn');
  });

  test('a file added after the review makes a new version', async () => {
    const {item, model, recordId, state} = await route(kind);
    const waiting = await state();
    await attachFile(admin, model, recordId, {
      name: 'late.png',
      content: PICTURE,
    });
    await expect(approver.decide(item, 'approve')).rejects.toMatchObject(
      refusal(409, 'changed'),
    );
    expect(await state()).toBe(waiting);
  });
});

test('leave that someone else refused is not approved, though Odoo would', async () => {
  const {item, recordId, state} = await route('leave');
  await admin.call('hr.leave', 'action_refuse', [[recordId]]);
  await expect(approver.decide(item, 'approve')).rejects.toMatchObject(
    refusal(409, 'alreadyDecided'),
  );
  expect(await state()).toBe('refuse');
});

test('of a simultaneous approval and rejection, one takes effect', async () => {
  const deputy = await world.hire({
    groups: ['purchase.group_purchase_manager'],
    days: 0,
  });
  const other = await world.phone(deputy.login);
  const {item, state} = await route('order');
  const [approval, rejection] = await Promise.allSettled([
    approver.decide(item, 'approve'),
    other.decide(item, 'reject', 'No'),
  ]);
  expect([approval.status, rejection.status].sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
  expect(await state()).toBe(
    approval.status === 'fulfilled' ? 'purchase' : 'cancel',
  );
});

test('an edited line makes a new version, though the order’s write_date stays', async () => {
  const {item, recordId, state} = await route('order');
  const line = await buyer.find('purchase.order.line', [
    ['order_id', '=', recordId],
  ]);
  await buyer.write('purchase.order.line', line.id, {name: 'Gold-plated desk'});

  await expect(approver.decide(item, 'approve')).rejects.toMatchObject(
    refusal(409, 'changed'),
  );
  expect(await state()).toBe('to approve');
  const current = await approver.item(item.id);
  expect(current.pdfUrl).not.toBe(item.pdfUrl);
  const pdf = await approver.download(current.pdfUrl);
  expect(textOf(pdf)).toContain('Gold-plated desk');
  // Odoo's bytes differ at each render.
  expect((await approver.download(current.pdfUrl)).equals(pdf)).toBe(true);
});

test('someone who has lost the right is not told that it worked, though Odoo answers with success', async () => {
  const former = await world.hire({
    groups: ['purchase.group_purchase_manager', 'purchase.group_purchase_user'],
    days: 0,
  });
  const phone = await world.phone(former.login);
  const {item, recordId, state} = await route('order');
  expect((await phone.item(item.id)).status).toBe('pending');
  await admin.write('res.users', former.userId, {
    group_ids: [[3, await admin.ref('purchase.group_purchase_manager')]],
  });

  expect(
    await former.desktop.call('purchase.order', 'button_approve', [[recordId]]),
  ).toEqual({});
  await expect(phone.decide(item, 'approve')).rejects.toMatchObject(
    refusal(404),
  );
  expect(await state()).toBe('to approve');
  expect(await phone.list('listApprovals', {status: 'pending'})).toEqual([]);
});

test('a look-alike expense says so, and approving it leaves its twin alone', async () => {
  const lunch = {name: 'Lunch', amount: 77, date: daysFromNow(-2)};
  const ids = [
    await submitExpense(report.desktop, lunch),
    await submitExpense(report.desktop, lunch),
  ];
  const item = await approver.item(idOf('expense', ids[0]));
  expect(item.fields[0].label).toBe('Possible duplicate');
  expect(item.lines[0].receiptMissing).toBe(true);

  await approver.decide(item, 'approve');
  expect(
    await Promise.all(ids.map(id => stateOf(admin, 'hr.expense', id))),
  ).toEqual(['approved', 'submitted']);
});

test('a manager who is no Team Approver is offered only what Odoo lets them do', async () => {
  const manager = await world.hire({days: 0});
  const junior = await world.hire({manager: manager.login, days: 0});
  const recordId = await submitExpense(junior.desktop, {
    name: 'Bus',
    amount: 3,
  });
  const phone = await world.phone(manager.login);
  const [item] = await phone.list('listApprovals', {status: 'pending'});

  expect(item.actions).toEqual(['approve', 'ask']);
  await expect(phone.decide(item, 'reject', 'No')).rejects.toMatchObject(
    refusal(403, 'notAllowed'),
  );
  await phone.ask(item.id, 'Which bus?');
  expect((await phone.decide(item, 'approve', 'Fine')).steps[0].comment).toBe(
    'Fine',
  );
  expect(await stateOf(admin, 'hr.expense', recordId)).toBe('approved');
});

test.each([
  ['approve', 'validate', 'approved'],
  ['reject', 'refuse', 'rejected'],
])(
  'leave in two steps goes to the officer, who can %s it',
  async (action, state, status) => {
    const officer = await world.phone('hr');
    const recordId = await fileLeave(report.desktop, {
      type: 'Unpaid leave',
      from: weekdayIn(10 + counter++, 2),
    });
    const id = idOf('leave', recordId);
    // Odoo would let the officer pass over the first step.
    await expect(officer.item(id)).rejects.toMatchObject(refusal(404));

    expect(
      await approver.decide(await approver.item(id), 'approve', 'Fine by me'),
    ).toMatchObject({status: 'approved', documentStatus: 'pending'});
    expect(await stateOf(admin, 'hr.leave', recordId)).toBe('validate1');
    await officer.decide(await officer.item(id), action, 'From HR');

    expect(await stateOf(admin, 'hr.leave', recordId)).toBe(state);
    expect(await approver.item(id)).toMatchObject({
      status: 'approved',
      documentStatus: status,
      steps: [
        {
          approverName: 'Amara Diallo',
          status: 'approved',
          comment: 'Fine by me',
        },
        {approverName: 'Hana Novak', status, comment: 'From HR'},
      ],
    });
  },
);

test('a document that returns to pending can be decided again', async () => {
  const {item, recordId, state} = await route('order');
  await approver.decide(item, 'reject', 'Too early');
  await buyer.call('purchase.order', 'button_draft', [[recordId]]);
  expect(await approver.item(item.id)).toMatchObject({
    status: 'rejected',
    steps: [{comment: 'Too early'}],
  });
  await buyer.call('purchase.order', 'button_confirm', [[recordId]]);

  const again = await approver.item(item.id);
  expect(again.status).toBe('pending');
  expect((await approver.decide(again, 'approve')).steps).toMatchObject([
    {status: 'approved'},
  ]);
  expect(await state()).toBe('purchase');
});

test('a buyer answers a question in Odoo, and the supplier’s portal shows none of it', async () => {
  const {item, recordId} = await route('order');
  const note = (body, subtype) =>
    buyer.call('purchase.order', 'message_post', [[recordId]], {
      body,
      message_type: 'comment',
      subtype_xmlid: subtype,
    });
  const clientId = randomUUID();
  await approver.ask(item.id, 'Secret question', clientId);
  await approver.ask(item.id, 'Secret question', clientId);
  await note('Dear supplier', 'mail.mt_comment');
  await note('Secret answer', 'mail.mt_note');
  const decided = await approver.decide(item, 'approve', 'Secret comment');

  expect(decided.messages).toMatchObject([
    {kind: 'question', text: 'Secret question', clientId},
    {kind: 'answer', text: 'Secret answer', authorName: 'Bruno Costa'},
  ]);
  const {
    partner_id: [buyerPartner],
  } = await buyer.read('res.users', buyer.userId, ['partner_id']);
  expect(
    (await notesOn(admin, 'purchase.order', recordId))[0].partner_ids,
  ).toEqual([buyerPartner]);

  const {
    partner_id: [supplier],
  } = await admin.read('purchase.order', recordId, ['partner_id']);
  await admin.create('res.users', {
    login: 'supplier',
    partner_id: supplier,
    password: PASSWORD,
    group_ids: [await admin.ref('base.group_portal')],
  });
  const portal = await world.odoo.as('supplier');
  const shown = JSON.stringify(
    await portal.post('/mail/chatter_fetch', {
      thread_model: 'purchase.order',
      thread_id: recordId,
    }),
  );
  expect(shown).toContain('Dear supplier');
  expect(shown).not.toContain('Secret');
  expect(
    JSON.stringify(await portal.search('mail.message', [], ['body'])),
  ).not.toContain('Secret');
});
