import {randomUUID} from 'node:crypto';
import {
  createOrders,
  daysFromNow,
  fileLeave,
  submitExpense,
  weekdayIn,
} from '@companion/demo-odoo';
import {idOf} from './odoo/support';
import {PICTURE, refusal} from './support/client';
import {eventually, withProxiedGateway} from './support/proxiedGateway';

const PURCHASE_MANAGER = 'purchase.group_purchase_manager';
const world = withProxiedGateway();
let approver, employee, buyer;

beforeAll(async () => {
  [approver, employee, buyer] = await Promise.all([
    world.gateway.signIn('approver'),
    world.gateway.signIn('employee'),
    world.odoo.as('buyer'),
  ]);
});

async function hire(person) {
  const hired = await world.hire({days: 0, ...person});
  return {...hired, phone: await world.gateway.signIn(hired.login)};
}

const idsOf = rows => rows.map(({id}) => id);
const statusAt = async (phone, url) => (await phone.fetch(url)).status;
const alertCursor = async phone => (await phone.call('pollAlerts')).cursor;
const changesSince = (phone, since) =>
  phone.call('listApprovalChanges', {query: {since}});
const tagsOf = async phone => (await phone.call('getProfile')).changeTags;

async function allPages(phone, query) {
  const items = [];
  let page = {};
  do {
    page = await phone.call('listApprovals', {
      query: {...query, cursor: page.nextCursor},
    });
    items.push(...page.items);
  } while (page.nextCursor);
  expect(items).toHaveLength(page.total);
  return items;
}

const claimOf = (title, receiptUri) => ({
  title,
  currency: 'USD',
  total: '12.00',
  lines: [
    {
      date: daysFromNow(-1),
      category: 'Meals',
      amount: '12.00',
      description: title,
      receiptUri,
    },
  ],
});

const receipt = {name: 'receipt.png', type: 'image/png', bytes: PICTURE};

test('nobody gets another’s row, file, upload, alert or search hit', async () => {
  const {phone: outsider} = await hire();
  await outsider.call('listApprovals');
  const uri = await employee.upload(randomUUID(), receipt);
  const localId = randomUUID();
  const request = await employee.submit(
    'expense',
    claimOf('Confidential dinner', uri),
    {localId},
  );
  const [item] = await approver.list('listApprovals', {
    q: 'dinner confidential',
  });
  const files = [request.attachments[0].url, item.attachments[0].url];
  expect(await employee.download(files[0])).toEqual(PICTURE);
  const download = await approver.fetch(files[1]);
  expect(download.headers.get('content-disposition')).toMatch(/^attachment/);
  expect(download.headers.get('x-content-type-options')).toBe('nosniff');
  expect(await statusAt(approver, item.pdfUrl)).toBe(200);
  const clientId = randomUUID();
  await approver.decide(item, 'reject', 'Private reason', clientId);

  for (const url of [...files, item.pdfUrl]) {
    expect(await statusAt(outsider, url)).toBe(404);
  }
  expect(await statusAt(approver, files[0])).toBe(404);
  for (const attempt of [
    () => outsider.item(item.id),
    () => outsider.request(request.id),
    () => outsider.withdraw(request.id),
    () => outsider.ask(item.id, 'What is it?'),
    () => outsider.decide(item, 'reject', 'Private reason', clientId),
  ]) {
    await expect(attempt()).rejects.toMatchObject(refusal(404));
  }
  for (const theirs of [uri, files[0]]) {
    await expect(
      outsider.submit('expense', claimOf('Mine', theirs), {localId}),
    ).rejects.toMatchObject(refusal(422, 'fileMissing'));
  }
  expect(await outsider.list('listApprovals', {q: 'confidential'})).toEqual([]);
  expect(await outsider.list('listRequests')).toEqual([]);
  expect(await outsider.list('pollAlerts')).toEqual([]);
  expect(world.gateway.log()).not.toMatch(/confidential|Private reason/i);
});

test.each([
  ['a search', phone => phone.list('listApprovals', {q: 'purchase order'})],
  ['the history', phone => phone.list('listApprovals', {status: 'approved'})],
  ['Pending', phone => phone.list('listApprovals')],
  ['the alerts', phone => phone.list('pollAlerts')],
])(
  'whoever loses a right in Odoo keeps nothing, if they look first at %s',
  async (_, look) => {
    const {phone, userId} = await hire({groups: [PURCHASE_MANAGER]});
    await phone.call('listApprovals');
    const ids = (await createOrders(buyer, 2)).map(id => idOf('order', id));
    const decided = await phone.decide(await phone.item(ids[0]), 'approve');
    const {changesCursor} = await phone.call('listApprovals');
    expect(await look(phone)).not.toEqual([]);

    const {admin} = world.odoo;
    await admin.write('res.users', userId, {
      group_ids: [[6, 0, [await admin.ref('base.group_user')]]],
    });
    expect(await look(phone)).toEqual([]);
    expect(await statusAt(phone, decided.pdfUrl)).toBe(404);
    await expect(phone.item(ids[1])).rejects.toMatchObject(refusal(404));
    await phone.call('getProfile');
    expect(await changesSince(phone, changesCursor)).toMatchObject({
      items: [],
      removedIds: expect.arrayContaining(ids),
      counts: {pending: 0, approved: 0, rejected: 0},
    });
    expect(await phone.list('pollAlerts')).toEqual([]);
  },
);

test('the changes and their tag follow what is routed, edited, decided on the desktop and deleted', async () => {
  const {changesCursor: start, counts} = await approver.call('listApprovals');
  const quiet = await tagsOf(approver);
  expect(await changesSince(approver, start)).toMatchObject({
    items: [],
    removedIds: [],
    counts,
  });
  expect(await tagsOf(approver)).toEqual(quiet);

  const desktop = await world.odoo.as('employee');
  const [order] = await createOrders(buyer);
  const leave = await fileLeave(desktop, {from: weekdayIn(21, 3)});
  expect((await tagsOf(approver)).approvals).not.toBe(quiet.approvals);
  const routed = await changesSince(approver, start);
  expect(idsOf(routed.items).sort()).toEqual([
    idOf('leave', leave),
    idOf('order', order),
  ]);
  expect(routed.counts.pending).toBe(counts.pending + 2);

  const line = await buyer.find('purchase.order.line', [
    ['order_id', '=', order],
  ]);
  await buyer.write('purchase.order.line', line.id, {product_qty: 77});
  const edited = await changesSince(approver, routed.cursor);
  const before = routed.items.find(({id}) => id === idOf('order', order));
  expect(idsOf(edited.items)).toEqual([before.id]);
  expect(edited.items[0].version).not.toBe(before.version);
  expect(await statusAt(approver, before.pdfUrl)).toBe(409);

  await employee.call('listRequests');
  const filed = await tagsOf(employee);
  await (
    await world.odoo.as('approver')
  ).call('purchase.order', 'button_approve', [[order]]);
  await desktop.call('hr.leave', 'unlink', [[leave]]);
  const ended = await changesSince(approver, edited.cursor);
  expect(ended.items.map(({status}) => status).sort()).toEqual([
    'approved',
    'withdrawn',
  ]);
  expect(ended.counts).toEqual({...counts, approved: counts.approved + 1});
  expect((await tagsOf(employee)).requests).not.toBe(filed.requests);
  expect(
    idsOf(await employee.list('listRequests', {status: 'withdrawn'})),
  ).toContain(idOf('leave', leave));

  await expect(changesSince(employee, start)).rejects.toMatchObject(
    refusal(410, 'cursorExpired'),
  );
});

test('alerts reach a phone that waits on another process, and new kinds only an app that asks', async () => {
  const twin = await world.gateway.startTwin();
  await twin.restart({GATEWAY_POLL_SECONDS: '3600'});
  const after = await alertCursor(approver);
  const waiting = approver.through(twin).list('pollAlerts', {after, wait: 25});
  const expense = await submitExpense(await world.odoo.as('employee'), {
    name: 'Taxi',
    amount: 31,
  });
  const routed = [
    {
      kind: 'approvalRouted',
      refId: idOf('expense', expense),
      body: expect.stringContaining('31.00'),
    },
  ];
  expect(await approver.list('pollAlerts', {after, wait: 25})).toMatchObject(
    routed,
  );
  expect(await waiting).toMatchObject(routed);

  const cursors = await Promise.all([employee, approver].map(alertCursor));
  const item = await approver.ask(idOf('expense', expense), 'Where to?');
  const [asked] = await employee.list('pollAlerts', {after: cursors[0]});
  expect(asked).toMatchObject({
    kind: 'questionAsked',
    body: 'Amara Diallo: Where to?',
  });
  await employee.say(asked.refId, 'answer', 'The airport');
  expect(await approver.list('pollAlerts', {after: cursors[1]})).toMatchObject([
    {kind: 'questionAnswered', refId: item.id},
  ]);
  await approver.decide(item, 'approve');
  const oldApp = await employee.call('pollAlerts', {
    query: {after: cursors[0]},
    headers: {'Accept-Kinds': ''},
  });
  expect(oldApp.items).toMatchObject([
    {kind: 'requestDecided', title: 'Taxi approved'},
  ]);

  // A clean stop answers the phones that wait, and does not wait for their time to be up.
  const last = approver
    .through(twin)
    .list('pollAlerts', {after: await alertCursor(approver), wait: 25});
  await approver.through(twin).call('getProfile');
  expect(await twin.stop()).toBe(0);
  expect(await last).toEqual([]);
});

test('a PDF is rendered ahead of need, and once for each version', async () => {
  const [order] = await createOrders(buyer);
  const renders = () =>
    world.proxy.calls.filter(
      path =>
        /^\/report\/pdf\/purchase/.test(path) && path.endsWith(`/${order}`),
    );
  const [item] = await approver.list('listApprovals');
  expect(item.id).toBe(idOf('order', order));
  await eventually(() => expect(renders()).toHaveLength(1));

  const {phone: colleague} = await hire({groups: [PURCHASE_MANAGER]});
  const pdfs = await Promise.all(
    [approver, approver, colleague].map(phone => phone.download(item.pdfUrl)),
  );
  expect(pdfs[0].subarray(0, 5).toString()).toBe('%PDF-');
  expect(pdfs.every(pdf => pdf.equals(pdfs[0]))).toBe(true);
  expect(renders()).toHaveLength(1);
});

test('a withdrawn leave keeps its file, though Odoo deletes both, and a copy of it can use that file', async () => {
  const {items: types} = await employee.call('listLeaveTypes');
  const day = weekdayIn(23, 2);
  const leave = {
    leaveTypeId: types.find(({name}) => name === 'Annual leave').id,
    ...{startDate: day, endDate: day, startHalf: false, endHalf: false},
    durationDays: 1,
    reason: '',
    attachmentUri: await employee.upload(randomUUID(), receipt),
  };
  const withdrawn = await employee.withdraw(
    (await employee.submit('leave', leave)).id,
  );
  expect(withdrawn.payload.attachmentUri).toBe(leave.attachmentUri);
  expect(await employee.download(withdrawn.attachments[0].url)).toEqual(
    PICTURE,
  );
  const copy = await employee.submit('leave', withdrawn.payload);
  expect(await employee.download(copy.attachments[0].url)).toEqual(PICTURE);
});

test('bad input is refused at once, with its cause', async () => {
  const tooLarge = {...receipt, bytes: Buffer.alloc(10_000_001)};
  await expect(employee.upload(randomUUID(), tooLarge)).rejects.toMatchObject(
    refusal(413),
  );
  await expect(
    approver.ask('order-1', 'x'.repeat(1_000_001)),
  ).rejects.toMatchObject(refusal(413));
  await expect(approver.list('listApprovals', {q: 'x'})).rejects.toMatchObject(
    refusal(400, 'badSearch'),
  );
  for (const cursor of [
    'nonsense',
    Buffer.from('99-99Z a').toString('base64url'),
  ]) {
    await expect(
      approver.list('listApprovals', {cursor}),
    ).rejects.toMatchObject(refusal(400));
  }
  await expect(approver.item('order-\0')).rejects.toMatchObject(refusal(400));
  await expect(
    approver.item('order-99999999999999999999'),
  ).rejects.toMatchObject(refusal(404));
  expect(await approver.list('listApprovals', {q: '%_\0'})).toEqual([]);
});

test('with a long history, counts and pages are right from the first list, and a search covers all of it', async () => {
  const {login, desktop} = await world.hire({
    days: 0,
    groups: [PURCHASE_MANAGER],
  });
  const orders = await createOrders(buyer, 60);
  await desktop.call('purchase.order', 'button_approve', [orders.slice(0, 55)]);
  const pending = await desktop.call('purchase.order', 'search_count', [
    [['state', '=', 'to approve']],
  ]);
  const phone = await world.gateway.signIn(login);

  const first = await phone.call('listApprovals');
  // Orders that other managers decided count too, and one was rejected in the demo data.
  const approvedIds = await desktop.call('purchase.order', 'search', [
    [
      [
        'message_ids.subtype_id',
        '=',
        await world.odoo.admin.ref('purchase.mt_rfq_approved'),
      ],
    ],
  ]);
  expect(approvedIds.length).toBeGreaterThan(55);
  expect(first.counts).toEqual({
    pending,
    approved: approvedIds.length,
    rejected: 1,
  });
  const approved = await allPages(phone, {status: 'approved'});
  expect(idsOf(approved).sort()).toEqual(
    approvedIds.map(id => idOf('order', id)).sort(),
  );
  const found = await allPages(phone, {
    q: 'KUHLTECHNIK muller',
    status: 'approved',
  });
  const fromSupplier = await desktop.call('purchase.order', 'search_count', [
    [
      ['id', 'in', approvedIds],
      ['partner_id.name', 'ilike', 'Kühltechnik'],
    ],
  ]);
  expect(fromSupplier).toBeGreaterThanOrEqual(14);
  expect(found).toHaveLength(fromSupplier);
  // Reading the history, and what the approver already had, is no news.
  expect((await changesSince(phone, first.changesCursor)).items).toEqual([]);

  // The other approver meets all sixty as one large change.
  expect(idsOf(await allPages(approver))).toEqual(
    expect.arrayContaining(orders.slice(55).map(id => idOf('order', id))),
  );
});
