import {act, screen, waitFor, within} from '@testing-library/react-native';
import {
  foreground,
  openTab,
  press,
  scrollThrough,
  scrollTo,
  setOnline,
  setUpApp,
  shownList,
  type,
} from '../../../../../test/app';
import {phone} from '../../../../../test/native/phone';
import {
  cards,
  decide,
  expectHeld,
  expectNoCard,
  expectOnCard,
  findCard,
  INVOICE,
  openItem,
  openSegment,
  PO,
  pullToRefresh,
  queryCard,
  search,
} from './steps';

const app = setUpApp();
const DAY = 86_400_000;
const shownNumbers = () => shownList().data.map(({docNumber}) => docNumber);
const listCalls = async status =>
  (await app.callsTo('listApprovals')).filter(({url}) => url.includes(status))
    .length;

beforeEach(() => phone.setConnection({metered: true}));

test('Pending is fetched whole, overdue first, each row once', async () => {
  await app.office.routeDocuments({count: 60});
  await app.open();
  await screen.findByRole('tab', {name: 'Approvals, 72'});
  await waitFor(() => expect(shownNumbers()).toHaveLength(72));
  expect(new Set(shownNumbers()).size).toBe(72);
  expect(shownNumbers().slice(0, 2)).toEqual([INVOICE.number, PO.number]);
  expect(within(cards()[0]).getByText('Overdue')).toBeVisible();
});

test('history shows each row once though decisions land between its pages', async () => {
  await app.open();
  await openSegment('Approved');
  await waitFor(() => expect(shownNumbers()).toHaveLength(25));
  await app.office.decideElsewhere({id: PO.id});
  await app.office.addFault({
    route: 'listApprovals',
    kind: 'status',
    status: 500,
  });
  shownList().onEndReached();
  await press('Retry');
  await waitFor(() => expect(shownNumbers()).toHaveLength(32));
  expect(new Set(shownNumbers()).size).toBe(32);
});

test('far down a long history, a wake fetches none of it until the way back up', async () => {
  await app.office.reset({history: 200});
  await app.open();
  await openSegment('Approved');
  await scrollThrough(4);
  const before = await listCalls('approved');
  await app.office.decideElsewhere({id: PO.id});
  await foreground();
  await screen.findByRole('tab', {name: 'Approvals, 11'});
  expect(await listCalls('approved')).toBe(before);
  expect(shownNumbers()).toHaveLength(100);

  await scrollTo(0);
  await waitFor(() => expect(shownNumbers()[0]).toBe(PO.number));
  expect(await listCalls('approved')).toBe(before + 1);
});

test('overdue follows the ERP’s clock, offline too', async () => {
  await app.office.reset({pending: 0});
  await app.office.routeDocument({
    docNumber: 'DUE-1',
    dueAt: new Date(Date.now() + DAY).toISOString(),
  });
  await app.office.shiftClock({ms: 2 * DAY});
  await app.open();
  await expectOnCard('DUE-1', 'Overdue');
  phone.setConnection({online: false});
  await app.restart();
  await expectOnCard('DUE-1', 'Overdue');
});

test('with nothing cached a failure has Retry, and with a copy it says how old that is', async () => {
  await app.office.addFault({
    route: 'listApprovals',
    kind: 'status',
    status: 500,
    count: 'always',
  });
  await app.open();
  await screen.findByText('Couldn’t load this');
  await app.office.clearFaults();
  await press('Retry');
  await findCard(PO.number);

  await app.office.addFault({
    route: 'any',
    kind: 'status',
    status: 500,
    count: 'always',
  });
  pullToRefresh();
  await screen.findByText(/Couldn’t refresh. Last updated today/);
  expect(queryCard(PO.number)).toBeVisible();
});

test('a list keeps to Retry-After through polls and wakes, but not against a tap', async () => {
  const intervals = jest.spyOn(global, 'setInterval');
  await app.office.reset({features: null});
  await app.open();
  await findCard(PO.number);
  await waitFor(async () => expect(await listCalls('rejected')).toBe(1));
  const refuse = () =>
    app.office.addFault({
      route: 'listApprovals',
      kind: 'status',
      status: 429,
      retryAfter: 600,
    });
  await refuse();
  pullToRefresh();
  await screen.findByText(/Couldn’t refresh/);
  const before = await listCalls('pending');

  const [poll] = intervals.mock.calls.find(call => call[1] === 120_000);
  intervals.mockRestore();
  await Promise.all([poll(), app.session.sync(), foreground()]);
  expect(await listCalls('pending')).toBe(before);

  await refuse();
  await pullToRefresh();
  await waitFor(async () =>
    expect(await listCalls('pending')).toBe(before + 1),
  );
  await screen.findByRole('button', {name: 'Retry'});

  await app.office.decideElsewhere({id: PO.id});
  const realNow = Date.now;
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => realNow() + 601_000);
  await poll().finally(() => clock.mockRestore());
  await expectNoCard(PO.number);
});

test('the badge catches up when a Retry-After ends, with the list out of sight', async () => {
  await app.open();
  await findCard(PO.number);
  await waitFor(async () => expect(await listCalls('rejected')).toBe(1));
  await openTab('Profile');
  await app.office.addFault({
    route: 'listApprovalChanges',
    kind: 'status',
    status: 429,
    retryAfter: 1,
  });
  await app.office.routeDocument();
  await screen.findByRole('tab', {name: 'Approvals, 13'});
});

test('far down a long history, a refresh that failed is still retried', async () => {
  const intervals = jest.spyOn(global, 'setInterval');
  await app.office.reset({history: 200});
  await app.open();
  await openSegment('Approved');
  await scrollThrough(4);
  await app.office.addFault({
    route: 'listApprovals',
    kind: 'status',
    status: 500,
  });
  await act(() => shownList().refreshControl.props.onRefresh());
  await screen.findByText(/Couldn’t refresh/);
  const retryOf = () =>
    intervals.mock.calls.find(call => call[1] === 15_000)?.[0];
  await waitFor(() => expect(retryOf()).toBeDefined());
  await act(retryOf());
  intervals.mockRestore();
  await waitFor(() =>
    expect(screen.queryByText(/Couldn’t refresh/)).toBeNull(),
  );
  expect(shownNumbers()).toHaveLength(100);
});

test('cached rows and details show while the ERP has not answered', async () => {
  await app.open();
  await findCard(PO.number);
  await app.office.addFault({route: 'any', kind: 'hold', count: 'always'});
  await app.restart();
  await openItem(PO.number);
  expect(await screen.findByText('Nordlicht Systems GmbH')).toBeVisible();
  expect(await screen.findByText('Approved by Henrik Larsen')).toBeVisible();
  expect(screen.getByText('Waiting for Maya Okafor')).toBeVisible();
});

test('when the last item is decided on the desktop, both badges clear on foreground', async () => {
  await app.office.reset({pending: 1});
  await app.open();
  await waitFor(() => expect(phone.badge()).toBe(1));
  await app.office.decideElsewhere({
    id: (await app.office.state()).pending[0].id,
  });
  await foreground();
  await screen.findByText('Nothing waiting for you.');
  expect(screen.getByRole('tab', {name: 'Approvals'})).toBeVisible();
  expect(phone.badge()).toBe(0);

  await app.restart();
  expect(await screen.findByRole('tab', {name: /^Requests/})).toBeSelected();
});

describe('an open item that a refresh of Pending no longer lists', () => {
  const approveButton = () => screen.queryByRole('button', {name: 'Approve'});
  const refreshPending = () => act(() => app.session.sync());
  beforeEach(async () => {
    await app.office.reset({features: null});
    await app.open();
    await openItem(PO.number);
    await waitFor(() =>
      expect(JSON.stringify(phone.stores())).toContain('approval/'),
    );
  });

  test('loses its buttons at once, and then says why', async () => {
    await app.office.withdrawDocument({id: PO.id});
    await app.office.addFault({route: 'getApproval', kind: 'hold'});
    await refreshPending();
    await screen.findByText('This no longer needs your decision.');
    expect(approveButton()).toBeNull();
    await expectHeld(app.office, 1);
    await app.office.release();
    await screen.findByText(/withdrawn by its requester/);
  });

  test('says who decided, over its PDF and on its detail', async () => {
    await press('View PDF');
    await screen.findByText('Page 1 of 2');
    await app.office.decideElsewhere({id: PO.id, by: 'Sam Deputy'});
    await refreshPending();
    const whoDecided =
      /^This no longer needs your decision. Approved by Sam Deputy, today/;
    await screen.findByText(whoDecided);
    expect(approveButton()).toBeNull();
    await press('Back');
    await screen.findByLabelText('View PDF');
    expect(screen.getByText(whoDecided)).toBeVisible();
  });

  test('says so though its screen opened with a decision queued', async () => {
    await press('Back');
    await setOnline(false);
    await decide(PO.number);
    await openItem(PO.number);
    await press('Cancel decision');
    await app.office.decideElsewhere({id: PO.id, by: 'Sam Deputy'});
    await setOnline(true);
    await screen.findByText(/^This no longer needs your decision. Approved by/);
  });

  test('stops asking for a failed decision to be made again', async () => {
    await press('Back');
    await setOnline(false);
    await decide(PO.number);
    await app.office.changeDocument({id: PO.id});
    await setOnline(true);
    await expectOnCard(PO.number, 'Not applied');
    await openItem(PO.number);
    await screen.findByText(/decide again/);
    await app.office.withdrawDocument({id: PO.id});
    await refreshPending();
    await screen.findByText(/withdrawn by its requester/);
    expect(screen.queryByText(/decide again/)).toBeNull();
  });
});

test('an open item that was only ever a row closes too when Pending drops it', async () => {
  await app.office.reset({features: null});
  await app.office.addFault({
    route: 'getApproval',
    kind: 'status',
    status: 500,
    count: 'always',
  });
  await app.open();
  await openItem(PO.number);
  await app.office.withdrawDocument({id: PO.id});
  await app.office.routeDocument();
  await screen.findByText('This no longer needs your decision.');
  expect(screen.queryByRole('button', {name: 'Approve'})).toBeNull();
});

test('an open item whose row could not be read is not taken for withdrawn, and keeps its comment', async () => {
  await app.office.reset({pending: 1, features: null});
  await app.open();
  await app.office.addFault({
    route: 'getApproval',
    kind: 'hold',
    count: 'always',
  });
  await openItem((await app.office.state()).pending[0].docNumber);
  await press('Reject');
  await type('Comment', 'Half written');
  await press('Close');
  await app.office.addFault({
    route: 'listApprovals',
    kind: 'malformedRow',
    count: 'always',
  });
  await act(() => app.session.sync());
  expect(phone.badge()).toBe(1);
  await press('Reject');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Half written');
  expect(screen.getByRole('button', {name: 'Confirm rejection'})).toBeEnabled();
});

describe('search', () => {
  beforeEach(async () => {
    await app.open();
    await openTab('Approvals');
  });

  test('needs two characters, waits for a pause, and takes symbols as text', async () => {
    await app.office.routeDocument({docNumber: 'R&D 50%+"x"'});
    for (const text of ['&', '&d', ' &D 50%+"x ']) {
      await search(text);
    }
    await screen.findByText('1 match in all tabs');
    expect(shownNumbers()).toEqual(['R&D 50%+"x"']);
    expect(await listCalls('q=')).toBe(1);
  });

  test('the latest query wins', async () => {
    await waitFor(async () =>
      expect(await listCalls('rejected')).toBeGreaterThan(0),
    );
    await app.office.addFault({route: 'listApprovals', kind: 'hold'});
    await search('priya');
    await expectHeld(app.office, 1);
    await search('nobody');
    await screen.findByText('Nothing matches “nobody”');
    await app.office.release();
    await expectHeld(app.office, 0);
    expect(cards()).toEqual([]);
  });

  test('offline it searches what is cached, and says so', async () => {
    await openSegment('Rejected');
    await waitFor(() => expect(shownNumbers()).toHaveLength(8));
    await setOnline(false);
    await app.restart();
    await search('ALVAREZ');
    await screen.findByText(/Only what is saved on this phone was searched/);
    expect(new Set(shownList().data.map(({status}) => status))).toEqual(
      new Set(['pending', 'approved', 'rejected']),
    );
  });

  test('offline, a past decision still opens long after the app was started', async () => {
    await openSegment('Rejected');
    await waitFor(() => expect(shownNumbers()).toHaveLength(8));
    const [number] = shownNumbers();
    await setOnline(false);
    // Cache entries with no subscriber leave memory after five minutes, which here is at once.
    const realTimeout = setTimeout;
    global.setTimeout = (run, ms) => realTimeout(run, ms === 300_000 ? 0 : ms);
    await app.restart();
    await search(number);
    await screen
      .findByText(/Only what is saved on this phone was searched/)
      .finally(() => (global.setTimeout = realTimeout));
    await openItem(number);
    expect(await screen.findByText('Routing')).toBeVisible();
  });

  test('offline, an item that has left Pending is not found as pending', async () => {
    await openItem(PO.number);
    await waitFor(() =>
      expect(JSON.stringify(phone.stores())).toContain('approval/'),
    );
    await press('Back');
    await app.office.withdrawDocument({id: PO.id});
    await foreground();
    await expectNoCard(PO.number);
    await setOnline(false);
    await search(PO.number);
    await screen.findByText(/Only what is saved on this phone was searched/);
    expect(shownList().data).toMatchObject([{status: 'withdrawn'}]);
    await app.restart();
    await search(PO.number);
    await screen.findByText(/Only what is saved on this phone was searched/);
    expect(shownNumbers()).toEqual([]);
  });

  test('a withdrawn item opens read-only', async () => {
    await search('10455');
    await openItem('PO-10455');
    await screen.findByText(/withdrawn by its requester/);
    expect(screen.queryByRole('button', {name: 'Approve'})).toBeNull();
  });
});
