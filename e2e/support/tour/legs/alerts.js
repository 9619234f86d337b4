const {tab} = require('../../locators');
const {signIn} = require('../../steps');
const {until} = require('../steps');

async function alerts({page, office, see}) {
  const spoilPolls = fault => office.addFault({route: 'pollAlerts', ...fault});
  await spoilPolls({kind: 'status', status: 500, count: 'always'});
  await signIn(page);
  await tab(page, 'Notifications').click();
  await until(page, 'Couldn’t load this');
  await see('notifications-failed');

  await office.askRequester({
    id: 'approver-leave-pending',
    text: 'Who covers the month-end close?',
  });
  await office.clearFaults();
  await until(page, '1 unread');
  await spoilPolls({
    kind: 'rewrite',
    rowFields: {createdAt: 'soon'},
    count: 'always',
  });
  await page.reload();
  await tab(page, 'Notifications').click();
  await office.routeDocument();
  await until(page, 'could not be read');
  await office.clearFaults();
  await spoilPolls({kind: 'status', status: 500, count: 'always'});
  await page.reload();
  await tab(page, 'Notifications').click();
  await until(page, 'Last updated');
  await see('notifications-stale');

  await office.clearFaults();
  await office.setFeatures({features: ['approvals', 'alerts', 'messages']});
  await page.reload();
  await tab(page, 'Requests').waitFor({state: 'detached'});
  await tab(page, 'Profile').click();
  await until(page, 'Reminders to decide');
  await see('profile-approvals-only');
  await office.reset();
}

module.exports = {alerts};
