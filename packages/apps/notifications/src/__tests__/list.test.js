import {notifier} from '@companion/core';
import {act, screen} from '@testing-library/react-native';
import {modules} from '../../../../../src/App';
import {openTab, press, setUpApp} from '../../../../../test/app';
import {phone} from '../../../../../test/native/phone';
import {notificationsModule} from '..';
import {eventually, expectUnread} from './helpers';
import {scriptedChannel} from './scriptedChannel';

const channel = scriptedChannel();
const app = setUpApp(
  modules.map(module =>
    module.name === 'notifications'
      ? notificationsModule(channel.open)
      : module,
  ),
);

const routed = (refId, more) => ({
  kind: 'approvalRouted',
  refId,
  title: `Invoice ${refId}`,
  body: 'Ana Lima · €90.00',
  ...more,
});
const numbered = count =>
  Array.from({length: count}, (_, index) =>
    routed(`${index}`, {
      createdAt: new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString(),
    }),
  );
const emit = (...messages) => act(() => channel.emit(...messages));
const titles = () =>
  screen.getAllByText(/^Invoice \d+$/).map(({props}) => props.children);
const devices = async () => (await app.office.ledger()).devices;

beforeEach(async () => {
  channel.requestPermission
    .mockClear()
    .mockImplementation(notifier.requestPermission);
  await app.open('Employee');
});

test('alerts are listed newest first, and keep their read state across a restart', async () => {
  await openTab('Notifications');
  expect(await screen.findByText('No notifications yet')).toBeVisible();
  const [first, second, third] = numbered(3);
  await emit(third);
  await emit(first, second);
  expect(titles()).toEqual(['Invoice 2', 'Invoice 1', 'Invoice 0']);
  expect(screen.getAllByText('New')).toHaveLength(3);

  await press(/Invoice 1/);
  await app.restart();
  await expectUnread(2);
  await openTab('Notifications');
  await press('Mark all read');
  await expectUnread(0);
  expect(screen.queryByText('New')).toBeNull();
  await eventually(phone.notifications, []);
});

test('the same alert twice is one record and one notification', async () => {
  const show = jest.spyOn(notifier, 'show');
  await emit(routed('1'), routed('1'));
  await app.restart();
  await emit(routed('1'));
  await expectUnread(1);
  expect(show).toHaveBeenCalledTimes(1);
  show.mockRestore();
});

test('a notification holds none of the ERP’s words, so a locked phone shows none', async () => {
  await emit(routed('1'), {
    kind: 'requestDecided',
    refId: '2',
    title: 'Sick leave rejected',
    body: 'Ana Lima: No note',
  });
  expect(phone.notifications().map(({title}) => title)).toEqual([
    'A document needs your approval',
    'Your request has been decided',
  ]);
  expect(JSON.stringify(phone.notifications())).not.toMatch(
    /Invoice|Ana|90\.00|Sick|No note/,
  );
});

test('a burst is one notification, and only the newest hundred are kept', async () => {
  const burst = numbered(130);
  await emit(...burst);
  expect(phone.notifications()).toMatchObject([
    {title: '100 unread notifications'},
  ]);
  await emit(burst[0]);
  expect(phone.notifications()).toHaveLength(1);

  await act(async () => channel.tap());
  expect(titles()[0]).toBe('Invoice 129');
  await app.restart();
  await expectUnread(100);
});

test('a kind that is switched off is listed without a notification, and the ERP is told', async () => {
  await openTab('Profile');
  await press('Documents to approve', 'switch');
  await eventually(devices, [
    {
      account: 'employee',
      token: 'scripted-token',
      platform: 'ios',
      kinds: [
        'requestDecided',
        'questionAsked',
        'questionAnswered',
        'reminder',
      ],
    },
  ]);
  await app.restart();
  await emit(routed('1'));
  await expectUnread(1);
  expect(phone.notifications()).toEqual([]);
});

test('a choice that cannot be stored says so, and changes nothing', async () => {
  await openTab('Profile');
  const stores = app.session.getState().workspace.services.stores;
  jest.spyOn(stores.notes, 'set').mockImplementation(() => {
    throw new Error('full');
  });
  await press('Documents to approve', 'switch');
  expect(await screen.findByText(/storage is full/)).toBeVisible();
  expect(
    screen.getByRole('switch', {name: 'Documents to approve'}),
  ).toBeChecked();
});

test('permission is asked for once, and not again at the next start', async () => {
  await eventually(phone.notificationPermission, 'granted');
  await app.restart();
  await expectUnread(0);
  expect(channel.requestPermission).toHaveBeenCalledTimes(1);
});
