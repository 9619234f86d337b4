const {chooseAccount, connect, expect, signIn, test} = require('./support');

test('acceptance: an unknown code shows "Unknown company" and stays on Company Connect', async ({
  page,
}) => {
  await connect(page, 'NOPE');
  await expect(page.getByText('Unknown company').first()).toBeVisible();
  await expect(page.getByLabel('Company code or server address')).toHaveValue(
    'NOPE',
  );

  await connect(page, ' demo ');
  await expect(page.getByText('Harbourline Engineering')).toBeVisible();
});

test('acceptance: an inactive account gets its message and no Home', async ({
  page,
}) => {
  await connect(page);
  await chooseAccount(page, 'Inactive account');
  await expect(
    page
      .getByText('Your account is not active; contact your administrator.')
      .first(),
  ).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await page.reload();
  await expect(
    page.getByRole('button', {name: 'Sign in', exact: true}),
  ).toBeVisible();
});

test('after sign-out the login page asks again, and someone else can get in', async ({
  page,
}) => {
  await signIn(page, 'Approver');
  await page.getByRole('tab', {name: 'Profile'}).click();
  await expect(page.getByText('E-1042')).toBeVisible();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await chooseAccount(page, 'Employee');
  await page.getByRole('tab', {name: 'Profile'}).click();
  await expect(page.getByText('E-2317')).toBeVisible();
});
