import {pause} from '@companion/core';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {foreground, openTab, press, setOnline, setUpApp} from '../../test/app';

const app = setUpApp();

const expectTabs = names =>
  waitFor(() => {
    expect(screen.getAllByRole('tab')).toHaveLength(names.length);
    names.forEach(name => screen.getByRole('tab', {name: RegExp(`^${name}`)}));
  });
const selectedTab = name => screen.findByRole('tab', {name, selected: true});

/** The routes that were called, once the app has stopped calling. */
async function settledCalls() {
  let log = [];
  for (let seen = -1; seen !== log.length;) {
    seen = log.length;
    await act(() => pause(500));
    log = await app.office.log();
  }
  return log.map(({route}) => route);
}

describe('what the server offers', () => {
  test.each([
    [
      ['approvals'],
      ['Approvals', 'Profile'],
      /Request|Leave|Calendar|Absences|EForm|Expense|Alerts|Device/,
    ],
    [
      ['leave', 'alerts'],
      ['Requests', 'Notifications', 'Profile'],
      /Approval|pdf|Absences|EForm|Expense/,
    ],
  ])(
    'with %j there is no tab and no call for the rest',
    async (features, tabs, rest) => {
      await app.office.reset({features});
      await app.open();
      await expectTabs(tabs);
      await selectedTab(RegExp(`^${tabs[0]}`));
      await openTab('Profile');
      await foreground();
      expect((await settledCalls()).filter(name => rest.test(name))).toEqual(
        [],
      );
      expect(screen.queryAllByRole('switch')).toHaveLength(tabs.length - 2);
    },
  );

  test('can change within a session, and is remembered for an offline start', async () => {
    await app.open();
    await app.office.setFeatures({features: ['leave']});
    await foreground();
    await expectTabs(['Requests', 'Profile']);

    await app.office.setOffline({offline: true});
    await app.restart();
    await expectTabs(['Requests', 'Profile']);

    await app.office.setOffline({offline: false});
    await app.office.setFeatures({features: null});
    await foreground();
    await expectTabs(['Approvals', 'Requests', 'Notifications', 'Profile']);
    await app.office.routeDocument();
    await screen.findByRole('tab', {name: 'Notifications, 1'});
  });

  test('a queued decision stays reachable when approvals go away', async () => {
    await app.open();
    await press(/PO-10482/);
    await press('Approve');
    await setOnline(false);
    await app.office.addFault({
      route: 'decide',
      kind: 'loseRequest',
      count: 'always',
    });
    await press('Confirm approval');
    await screen.findByText('Queued');
    await app.office.setFeatures({features: ['leave']});
    await setOnline(true);
    await expectTabs(['Approvals', 'Requests', 'Profile']);
    expect(screen.getByRole('button', {name: /PO-10482/})).toBeVisible();
  });
});

test('an employee’s foreground costs three calls at most, until something changes', async () => {
  await app.open('Employee');
  const before = (await settledCalls()).length;
  await foreground();
  const calls = (await settledCalls()).slice(before);
  expect(calls).toContain('getProfile');
  expect(calls.length).toBeLessThanOrEqual(3);

  await app.office.editLeaveType({id: 'annual', balanceDays: 1});
  await foreground();
  const later = (await settledCalls()).slice(before);
  expect(later).toContain('listLeaveTypes');
  expect(later).not.toContain('listRequests');
});

describe('documents that were routed while the app was closed', () => {
  beforeEach(async () => {
    await app.office.reset({pending: 0, history: 0, features: null});
    await app.open();
    app.kill();
    await app.office.routeDocuments({count: 2});
    await app.office.addFault({route: 'any', kind: 'hold', count: 'always'});
    await app.launch();
    await selectedTab('Requests');
  });
  async function letThrough() {
    await app.office.clearFaults();
    await app.office.release();
    await screen.findByRole('tab', {name: 'Approvals, 2'});
  }

  test('bring up Approvals', async () => {
    await letThrough();
    expect(await selectedTab('Approvals, 2')).toBeVisible();
  });

  test.each([
    [
      'changed tabs',
      async () => {
        await openTab('Profile');
        await openTab('Requests');
      },
    ],
    [
      'only touched the screen',
      () =>
        fireEvent(
          screen.getByLabelText('New request'),
          'startShouldSetResponderCapture',
        ),
    ],
  ])('leave a user who has %s where they are', async (_, interact) => {
    await interact();
    await letThrough();
    await settledCalls();
    expect(await selectedTab('Requests')).toBeVisible();
  });
});

test('a sign-in opens Home before any list, and an approver with nothing to approve ends on Requests', async () => {
  await app.office.reset({pending: 0, history: 0, features: null});
  await app.office.addFault({route: 'listApprovals', kind: 'hold'});
  await app.openBySigningIn();
  await selectedTab(/^Approvals/);
  await waitFor(async () =>
    expect(await app.callsTo('listApprovals')).toHaveLength(1),
  );
  await app.office.release();
  await selectedTab(/^Requests/);
});
