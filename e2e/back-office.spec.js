import {expect, signIn, test} from './support';

test.use({viewport: {width: 1280, height: 900}});

const appIn = page => page.frameLocator('iframe[title="The app"]');
const press = (page, name) => page.getByRole('button', {name}).click();

test.beforeEach(({page}) => page.goto('/'));

test('it says what to type, beside the app at phone size', async ({page}) => {
  await expect(page.getByText('type the company code DEMO')).toBeVisible();
  expect(await page.getByTitle('The app').boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
});

test('its controls act on the ERP', async ({page, office}) => {
  const status = page.getByRole('status');
  await press(page, 'Change: PO-10482');
  await expect(status).toHaveText('PO-10482 has a new version.');
  await press(page, 'Decide elsewhere: INV-20931');
  await expect(status).toHaveText('INV-20931 was approved by a deputy.');
  await press(page, 'Withdraw: INV-20944');
  await expect(status).toHaveText('INV-20944 was withdrawn.');
  await page.getByLabel('Comment').fill('Not that week.');
  await press(page, 'Reject: Annual leave, from the employee');
  await expect(status).toHaveText('Annual leave was rejected by Maya Okafor.');
  await page.getByLabel('Fault').selectOption('Cut the next PDF short');
  await expect(status).toHaveText('The fault is on.');

  expect(await office.request({id: 'employee-leave-pending'})).toMatchObject({
    decisionComment: 'Not that week.',
  });
  const {pending, faults} = await office.state();
  expect(pending).toHaveLength(9);
  expect(pending).toContainEqual(
    expect.objectContaining({id: 'po-10482', version: 'v2'}),
  );
  expect(faults).toMatchObject([{route: 'pdf', kind: 'cutOff'}]);
});

test('the offline switch reaches both the ERP and the app', async ({
  page,
  office,
}) => {
  const flag = () =>
    page.evaluate(() => localStorage.getItem('companion-preview-offline'));
  const offline = page.getByRole('switch', {name: 'Offline'});
  await offline.click();
  await expect(offline).toBeChecked();
  expect([(await office.state()).offline, await flag()]).toEqual([true, '1']);
  await offline.click();
  await expect(offline).not.toBeChecked();
  expect([(await office.state()).offline, await flag()]).toEqual([false, null]);
});

test('Reset starts both the ERP and the app afresh', async ({page}) => {
  const app = appIn(page);
  await signIn(app, 'Approver');
  await press(page, 'Route a document');
  const documents = page.getByRole('button', {name: /^Withdraw/});
  await expect(documents).toHaveCount(13);

  await press(page, 'Reset');
  await expect(app.getByLabel('Company code or server address')).toBeVisible();
  await expect(documents).toHaveCount(12);
});

test('after the demo is restarted, the app starts afresh and the page says why', async ({
  page,
}) => {
  const app = appIn(page);
  await signIn(app, 'Employee');
  await page.reload();
  await expect(app.getByRole('tab', {name: /^Requests/})).toBeVisible();

  await page.evaluate(() =>
    localStorage.setItem('companion-preview-run', 'an earlier one'),
  );
  await page.reload();
  await expect(page.getByRole('status')).toContainText('was restarted');
  await expect(app.getByLabel('Company code or server address')).toBeVisible();
});
