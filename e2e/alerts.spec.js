const {expect, signIn, test} = require('./support');

const notification = (page, name) =>
  page.getByRole('alert').getByRole('button', {name});

test('acceptance: a routed document raises a notification, and tapping it opens that item', async ({
  page,
  office,
}) => {
  await signIn(page, 'Approver');
  const {docNumber} = await office.routeDocument({requesterName: 'Ana Lima'});
  const alert = notification(page, 'A document needs your approval');
  await expect(alert).toBeVisible();
  await expect(alert).not.toContainText('Ana Lima');
  await expect(page.getByRole('tab', {name: 'Notifications, 1'})).toBeVisible();

  await alert.click();
  await expect(page.getByRole('heading', {name: docNumber})).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Approve', exact: true}),
  ).toBeEnabled();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(
    page.getByRole('tab', {name: 'Notifications', exact: true}),
  ).toBeVisible();
});

test('a decision that was made while offline is announced on reconnecting', async ({
  page,
  office,
  setOffline,
}) => {
  await signIn(page, 'Employee');
  await setOffline(true);
  const {pendingRequests} = await office.state();
  const {id} = pendingRequests.find(({account}) => account === 'employee');
  await office.decideRequest({id, comment: 'Enjoy it'});
  await setOffline(false);
  await notification(page, 'Your request has been decided').click();
  await expect(page.getByText('Request approved')).toBeVisible();
});

test('without permission, Profile says that alerts are off and they are still counted', async ({
  page,
  office,
}) => {
  await page.addInitScript(() =>
    localStorage.setItem('companion-preview-notifications', 'denied'),
  );
  await signIn(page, 'Approver');
  await page.getByRole('tab', {name: 'Profile'}).click();
  await expect(page.getByText(/^Alerts are off/)).toBeVisible();
  await office.routeDocument();
  await expect(page.getByRole('tab', {name: 'Notifications, 1'})).toBeVisible();

  await page.getByRole('button', {name: 'Open Settings'}).click();
  await expect(page.getByText(/^Alerts are off/)).toBeHidden();
});
