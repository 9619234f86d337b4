import {phone} from '../../../../../test/native/phone';
import {settle, startApp} from './startApp';

const alert = id => ({id, title: 'Approval', body: 'Open it', data: {id}});

async function startNotifier(platform) {
  const {notifier} = startApp(platform);
  notifier.listenInBackground();
  await notifier.requestPermission();
  return notifier;
}

async function tapsOn(notifier) {
  const ids = [];
  notifier.onTap(({id}) => ids.push(id));
  await settle();
  return ids;
}

beforeEach(phone.reset);

describe.each(['ios', 'android'])('on %s', platform => {
  test('notifications are private, replaced by id, and dismissed', async () => {
    const notifier = await startNotifier(platform);
    for (const id of ['a', 'a', 'b']) {
      await notifier.show(alert(id));
    }
    expect(phone.channels()).toMatchObject([
      {name: 'Approvals and requests', visibility: 0},
    ]);
    expect(phone.notifications()).toMatchObject([
      {id: 'a', android: {visibility: 0}},
      {id: 'b'},
    ]);
    await notifier.dismiss('a');
    expect(phone.notifications()).toMatchObject([{id: 'b'}]);
    await notifier.dismiss();
    expect(phone.notifications()).toEqual([]);
  });

  test('permission follows the system', async () => {
    const {notifier} = startApp(platform);
    expect(await notifier.isPermitted()).toBe(false);
    expect(await notifier.requestPermission()).toBe(true);
    phone.setNotificationPermission('denied');
    expect(await notifier.isPermitted()).toBe(false);

    await notifier.openSettings();
    const {openSettings} = require('react-native').Linking;
    expect(phone.settingsOpened() + openSettings.mock.calls.length).toBe(1);
  });
});

test('a blocked Android channel counts as no permission', async () => {
  const notifier = await startNotifier('android');
  await notifier.show(alert('a'));
  phone.blockChannel(phone.channels()[0].id);
  expect(await notifier.isPermitted()).toBe(false);
});

test('the tap that starts the app is reported once', async () => {
  await (await startNotifier()).show(alert('a'));
  phone.launchByNotification('a');
  expect(await tapsOn(await startNotifier())).toEqual(['a']);
});

test('a starting tap that comes only as an event, before any screen, is kept', async () => {
  await (await startNotifier()).show(alert('a'));
  const {notifier} = startApp();
  await phone.tapNotification('a');
  expect(await tapsOn(notifier)).toEqual(['a']);
});

test('a tap waits for a listener, and a notification shown again can be tapped again', async () => {
  const notifier = await startNotifier();
  await notifier.show(alert('a'));
  phone.setAppState('background');
  await phone.tapNotification();
  const taps = await tapsOn(notifier);
  await notifier.show(alert('a'));
  await phone.tapNotification();
  expect(taps).toEqual(['a', 'a']);
});

test.each([
  [{}, 1],
  [{headless: true}, 1],
  [{timeout: true}, 0],
  [{headless: true, timeout: true}, 0],
])(
  'a background run %j is finished even if the task fails',
  async (run, calls) => {
    const task = jest.fn().mockRejectedValue(new Error('offline'));
    startApp().scheduleBackgroundTask(task);
    await phone.runBackgroundTask(run);
    expect(task).toHaveBeenCalledTimes(calls);
  },
);
