import {act, screen, waitFor} from '@testing-library/react-native';
import {
  foreground,
  openTab,
  press,
  setUpApp,
  shownList,
} from '../../../../../test/app';
import {phone} from '../../../../../test/native/phone';
import {
  expectHeld,
  expectNoCard,
  expectOnCard,
  findCard,
  openItem,
  openSegment,
  PO,
} from './steps';

const app = setUpApp();
const expectRows = count =>
  waitFor(() => expect(shownList().data).toHaveLength(count));
const expectCount = count =>
  screen.findByRole('radio', {name: new RegExp(`^Pending\\D+${count}$`)});
const onList = fault => app.office.addFault({route: 'listApprovals', ...fault});
const pendingCalls = async () =>
  (await app.callsTo('listApprovals')).filter(({url}) =>
    url.includes('pending'),
  );
const approvalCalls = async () =>
  (await app.office.log())
    // History is fetched once at the start.
    .filter(({url}) => !/status=(approved|rejected)/.test(url))
    .map(({route}) => route)
    .filter(route => route.includes('Approval'));
async function callsDuring(work) {
  const before = (await approvalCalls()).length;
  await work();
  return (await approvalCalls()).slice(before);
}
const refresh = () => act(() => app.session.sync());
const storedCache = () =>
  Object.values(phone.stores()).find(store => 'pending/index' in store);

async function open(erp) {
  await app.office.reset({history: 0, ...erp});
  await app.open();
}

beforeEach(() => phone.setConnection({metered: true}));

test.each([undefined, null])(
  'with features %s, the first page shows at once with a true count, and a failed page is retried alone',
  async features => {
    await app.office.reset({pending: 80, history: 0, features});
    await onList({kind: 'delay', ms: 0});
    await onList({kind: 'hold'});
    await onList({kind: 'status', status: 502});
    await app.open();
    await expectRows(25);
    await expectCount(80);
    await expectHeld(app.office, 1);
    await app.office.release();
    await expectRows(80);
    const urls = (await pendingCalls()).map(({url}) => url);
    expect(urls).toHaveLength(5);
    expect(urls[3]).toBe(urls[2]);
  },
);

test('400 load though every 15th call fails', async () => {
  await app.office.reset({pending: 400, history: 0});
  await onList({kind: 'status', status: 502, count: 'always', every: 15});
  await app.open();
  await expectRows(400);
  expect(await pendingCalls()).toHaveLength(17);
});

test('a reload that is part way through makes no item look gone', async () => {
  await open({pending: 60, features: null});
  await expectRows(60);
  await openItem(PO.number);
  await screen.findByText('Routing');
  await onList({kind: 'delay', ms: 0});
  await onList({kind: 'hold'});
  await refresh();
  await expectHeld(app.office, 1);
  expect(screen.getByRole('button', {name: 'Approve'})).toBeEnabled();
  await press('Back');
  await expectRows(60);
});

test('changes keep it current in one call, and write only what changed', async () => {
  await open({pending: 60});
  await expectRows(60);
  await waitFor(() => expect(storedCache()['pending/index']).toMatch(/Cursor/));
  const ONE_CALL = ['listApprovalChanges'];
  expect(await callsDuring(refresh)).toEqual(ONE_CALL);

  const before = storedCache();
  await app.office.changeDocument({id: PO.id, amount: '7.00'});
  expect(await callsDuring(refresh)).toEqual(ONE_CALL);
  await expectOnCard(PO.number, 'EUR 7.00');
  const after = storedCache();
  expect(
    Object.keys(after)
      .filter(key => key.startsWith('pending/') && after[key] !== before[key])
      .sort(),
  ).toEqual(['pending/index', `pending/row/${PO.id}`]);

  await app.office.removeDocument({id: PO.id});
  expect(await callsDuring(refresh)).toEqual(ONE_CALL);
  await expectNoCard(PO.number);
  expect(
    await callsDuring(async () => {
      await app.office.routeDocument();
      await expectRows(60);
    }),
  ).toEqual(ONE_CALL);

  phone.setConnection({online: false});
  await app.restart();
  await expectRows(60);
  await expectCount(60);
  phone.setConnection({online: true});
  await app.office.withdrawDocument({id: shownList().data[0].id});
  await refresh();
  await expectRows(59);
  expect(await pendingCalls()).toHaveLength(3);
});

test('an expired cursor reloads the list', async () => {
  await open({pending: 3});
  await app.office.withdrawDocument({id: PO.id});
  await app.office.addFault({
    route: 'listApprovalChanges',
    kind: 'status',
    status: 410,
    reason: 'cursorExpired',
  });
  expect(await callsDuring(refresh)).toEqual([
    'listApprovalChanges',
    'listApprovals',
  ]);
  await expectRows(2);
});

test('a failed refresh is retried from another tab', async () => {
  await open({pending: 3, features: null});
  await openTab('Profile');
  await app.office.withdrawDocument({id: PO.id});
  await onList({kind: 'status', status: 500});
  await foreground();
  await screen.findByRole('tab', {name: 'Approvals, 2'});
});

test.each([undefined, null])(
  'with features %s, a history tab on show moves with its count',
  async features => {
    await open({pending: 3, features});
    await openSegment('Approved');
    await screen.findByText('Nothing approved yet');
    await app.office.decideElsewhere({id: PO.id});
    await refresh();
    await expectOnCard(PO.number, /^Approved by/);
  },
);

test.each([
  ['are all unreadable', 3, {rowFields: {routedAt: 'soon'}}, 0, 3],
  ['stop short of the total', 60, {fields: {nextCursor: null}}, 25, 35],
])(
  'rows that %s are counted and said',
  async (_, pending, fault, rows, missing) => {
    await app.office.reset({pending, history: 0});
    await onList({kind: 'rewrite', count: 'always', ...fault});
    await app.open();
    await expectCount(pending);
    await expectRows(rows);
    screen.getByText(new RegExp(`^${missing} .*could not be`));
    expect(screen.queryByText('Nothing waiting for you.')).toBeNull();

    await app.office.clearFaults();
    await refresh();
    await expectRows(pending);
  },
);

test('cursors that bring nothing new are soon left', async () => {
  await app.office.reset({pending: 60, history: 0});
  const item = await app.office.document({id: PO.id});
  await onList({
    kind: 'replace',
    status: 200,
    type: 'application/json',
    count: 'always',
    body: JSON.stringify({
      items: [item],
      total: 60,
      nextCursor: 'again',
      counts: {pending: 60, approved: 0, rejected: 0},
    }),
  });
  await app.open();
  await screen.findByText(/^59 .*could not be/);
  expect((await pendingCalls()).length).toBeLessThanOrEqual(12);
});

test('an unknown status costs no row and offers no decision, and overlong text is cut', async () => {
  await app.office.reset({pending: 1, history: 0});
  const endless = '9'.repeat(100_000);
  const fields = {status: 'escalated', docNumber: endless, subject: endless};
  await onList({kind: 'rewrite', rowFields: fields, count: 'always'});
  await app.office.addFault({route: 'getApproval', kind: 'rewrite', fields});
  await app.open();
  const number = `${'9'.repeat(60)}…`;
  await findCard(number);
  await openItem(number);
  await screen.findByText(`${'9'.repeat(300)}…`);
  expect(screen.queryByRole('button', {name: 'Approve'})).toBeNull();
});

test('an invoice of 2,000 lines mounts only the first of them', async () => {
  await open({pending: 0});
  await openTab('Approvals');
  await app.office.routeDocument({
    docNumber: 'LONG-1',
    lines: Array.from({length: 2000}, (_, index) => ({
      description: `Part ${index}`,
    })),
  });
  await openItem('LONG-1');
  await screen.findByText('Lines 1–20 of 2,000');
  expect(screen.getAllByTestId('line').length).toBeLessThanOrEqual(200);
});

test('with nothing routed there is no poll, and with no approvals no call', async () => {
  const intervals = jest.spyOn(global, 'setInterval');
  await app.open('Employee');
  const [poll] = intervals.mock.calls.find(call => call[1] === 120_000);
  intervals.mockRestore();
  expect(await callsDuring(poll)).toEqual([]);
  expect(await approvalCalls()).toEqual(['listApprovals']);

  app.kill();
  phone.reset();
  await open({features: ['leave']});
  await foreground();
  await refresh();
  expect(await approvalCalls()).toEqual([]);
});

test('more rows than the cache has entries all open offline', async () => {
  await open({pending: 330, history: 1, features: ['approvals']});
  await expectRows(330);
  await waitFor(() => expect(storedCache().index).toMatch(/approvalHistory/));
  phone.setConnection({online: false});
  await app.restart();
  await expectRows(330);
});

test('a refresh on a full disk leaves the stored list whole', async () => {
  await open({pending: 3});
  await expectRows(3);
  phone.setFreeSpace(0);
  await app.office.withdrawDocument({id: PO.id});
  await app.office.routeDocuments({count: 4});
  await refresh();
  await expectRows(6);
  phone.setConnection({online: false});
  await app.restart();
  await screen.findByText(/^Offline\. Last updated/);
  expect(screen.queryByText(/could not be read/)).toBeNull();
  expect(shownList().data).toHaveLength(3);
});
