const {tab} = require('../../locators');
const {chooseAccount, connect} = require('../../steps');
const {press, setFlag, until} = require('../steps');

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

module.exports = {account};
