import {act, screen} from '@testing-library/react-native';
import {
  foreground,
  openTab,
  press,
  setOnline,
  setUpApp,
} from '../../../../../test/app';
import {phone} from '../../../../../test/native/phone';
import {eventually, expectUnread} from './helpers';

const app = setUpApp();
beforeEach(() => app.office.reset({pending: 1, history: 0}));

const tap = () => act(() => phone.tapNotification());
const spoilPolls = fault =>
  app.office.addFault({route: 'pollAlerts', count: 'always', ...fault});
const shown = () => phone.notifications().map(({title}) => title);
const pendingRequestId = async () =>
  (await app.office.state()).pendingRequests.find(
    ({account}) => account === 'employee',
  ).id;

test('a document routed while the first poll is failing is a normal alert', async () => {
  await app.office.routeDocument();
  await spoilPolls({kind: 'status', status: 500});
  await app.open();
  await openTab('Notifications');
  await screen.findByText('Couldn’t load this');
  expect(screen.queryByText('No notifications yet')).toBeNull();

  const item = await app.office.routeDocument();
  await app.office.clearFaults();
  await press('Retry');
  await expectUnread(1);
  await screen.findByRole('tab', {name: 'Approvals, 3'});
  expect(phone.notifications()).toMatchObject([{data: {refId: item.id}}]);
});

test('the list says how old it is while the feed fails, and after an offline start', async () => {
  await app.office.routeDocument();
  await app.open();
  await openTab('Notifications');
  await screen.findByText('Nothing unread');
  await spoilPolls({kind: 'status', status: 500});
  await foreground();
  await screen.findByText(/^Couldn’t refresh. Last updated/);
  expect(screen.queryByText('Nothing unread')).toBeNull();
  await app.office.clearFaults();
  await foreground();
  await screen.findByText('Nothing unread');

  await setOnline(false);
  await app.restart();
  await openTab('Notifications');
  expect(await screen.findByText(/^Offline. Last updated/)).toBeVisible();
});

test('an alert that cannot be read is counted, and what it may be about is fetched', async () => {
  await spoilPolls({kind: 'rewrite', rowFields: {createdAt: 'soon'}});
  await app.open();
  await openTab('Notifications');
  await eventually(async () => (await app.office.state()).listening, 1);
  await app.office.routeDocument();
  await screen.findByText(/^1 item could not be read/);
  await screen.findByRole('tab', {name: 'Approvals, 2'});
  await press('Mark all read');
  expect(await screen.findByText('No notifications yet')).toBeVisible();
});

test('an alert of an unknown kind is listed neutrally, survives a restart, and opens the list', async () => {
  await spoilPolls({kind: 'rewrite', rowFields: {kind: 'payslipReady'}});
  await app.open();
  const item = await app.office.routeDocument();
  await eventually(shown, ['You have a new notification']);
  await app.restart();
  await expectUnread(1);
  await tap();
  await screen.findByText(/^Sent today/);
  expect(screen.getByText(new RegExp(item.docNumber))).toBeVisible();
  await expectUnread(0);
});

test('a question and a decision are fetched as they are announced, and open offline', async () => {
  await app.office.reset();
  await app.open('Employee');
  await openTab('Profile');
  const id = await pendingRequestId();
  await app.office.askRequester({id, text: 'Who covers for you?'});
  await eventually(shown, ['There is a question about your request']);
  expect(JSON.stringify(phone.notifications())).not.toMatch(/covers/);
  await app.office.decideRequest({id});
  await expectUnread(2);
  await act(() => app.session.sync());

  await app.office.setOffline({offline: true});
  await setOnline(false);
  await tap();
  await screen.findByText('Request approved');
  expect(screen.getByText('Who covers for you?')).toBeVisible();
  await eventually(shown, []);
});

test('the kinds about messages are offered and registered only while the server has them', async () => {
  const kinds = async () => (await app.office.ledger()).devices[0]?.kinds;
  await app.office.reset({features: null});
  await app.open();
  await openTab('Profile');
  await eventually(kinds, ['approvalRouted', 'requestDecided']);
  expect(screen.getAllByRole('switch')).toHaveLength(2);

  await app.office.setFeatures({features: ['approvals', 'alerts', 'messages']});
  await foreground();
  await press('Reminders to decide', 'switch');
  await eventually(kinds, ['approvalRouted', 'questionAnswered']);
  expect(screen.getAllByRole('switch')).toHaveLength(3);
  await openTab('Notifications');
  await screen.findByText(
    'You’ll see it here when a document is routed to you.',
  );
});

test('a registration that was told to wait is not repeated on foreground', async () => {
  await app.office.addFault({
    route: 'registerDevice',
    kind: 'status',
    status: 429,
    retryAfter: 60,
  });
  await app.open();
  await foreground();
  await app.office.routeDocument();
  await expectUnread(1);
  expect(await app.callsTo('registerDevice')).toHaveLength(1);
});

test.each([
  ['questionAnswered', 'A question has been answered'],
  ['reminder', 'A reminder about a document to approve'],
])(
  '%s keeps the ERP’s words off the lock screen, and opens the approval offline',
  async (kind, title) => {
    await spoilPolls({kind: 'rewrite', rowFields: {kind}});
    await app.open();
    await openTab('Profile');
    const {docNumber} = await app.office.routeDocument();
    await eventually(shown, [title]);
    expect(JSON.stringify(phone.notifications())).not.toContain(docNumber);
    await screen.findByRole('tab', {name: 'Approvals, 2'});

    await app.office.setOffline({offline: true});
    await tap();
    expect(await screen.findByRole('heading', {name: docNumber})).toBeVisible();
    await eventually(shown, []);
  },
);
