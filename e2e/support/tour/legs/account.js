const {tab} = require('../../locators');
const {chooseAccount, connect, signIn} = require('../../steps');
const {open, press, setFlag, until} = require('../steps');

async function account({page, office, see}) {
  await setFlag(page, 'notifications', 'denied');
  await page.goto('/app/');
  await until(page, 'Connect to your company');
  await see('connect');
  await connect(page, 'NOPE');
  await until(page, 'Unknown company');
  await see('connect-unknown');
  await connect(page);
  await chooseAccount(page, 'Inactive account');
  await until(page, 'not active');
  await see('sign-in-inactive');
  await chooseAccount(page, 'Approver');

  await tab(page, 'Notifications').click();
  await until(page, 'No notifications yet');
  await see('notifications-empty');
  await office.routeDocument({requesterName: 'ليلى عبد الرحمن'});
  await office.decideRequest({id: 'approver-leave-pending'});
  await until(page, '2 unread');
  await see('notifications');
  await tab(page, 'Profile').click();
  await until(page, 'Alerts are off');
  await see('profile');
  await press(page, 'Sign out');
  await see('sign-out');
  await press(page, 'Cancel');
  await office.setMobileAccess({enabled: false});
  await page.reload();
  await until(page, 'Mobile access not enabled');
  await see('blocked');
}

async function endedSession({page, office, see}) {
  await signIn(page, 'Approver');
  const [item] = (await office.state()).pending;
  await office.addFault({
    route: 'decide',
    kind: 'status',
    status: 503,
    retryAfter: 600,
    count: 'always',
  });
  await open(page, item.docNumber);
  await press(page, 'Approve');
  await press(page, 'Confirm approval');
  await until(page, 'Send now');
  await tab(page, 'Profile').click();
  await press(page, 'Sign out');
  await until(page, 'Not confirmed: 1 decision');
  await see('sign-out-unsent');

  await office.revokeRefreshTokens();
  await office.expireAccessTokens();
  await page.reload();
  await until(page, '1 decision is not confirmed');
  await see('sign-in-queued');
  await press(page, 'Remove data from this phone');
  await see('remove-data');
  await press(page, 'Cancel');

  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => /-unsent(-backup)?\//.test(key))
      .forEach(key => localStorage.removeItem(key)),
  );
  await chooseAccount(page, 'Approver');
  await until(page, 'Some work may be lost');
  await see('lost-work');
}

module.exports = {account, endedSession};
