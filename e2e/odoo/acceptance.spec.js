// Check 11 is about eForms, which Odoo lacks, and never reaches a server.
const {execFileSync} = require('node:child_process');
const {
  addEmployee,
  allocateLeave,
  createOrders,
  daysFromNow,
  fileLeave,
  refuseExpense,
  weekdayIn,
} = require('@companion/demo-odoo');
const {
  button,
  card,
  chip,
  field,
  startForm,
  tab,
  tapDay,
} = require('../support/locators');
const {connect} = require('../support/steps');
const {expect, test} = require('./fixtures');
const {fillInLogin, loginPage, signIn} = require('./steps');

const ORDER = 'purchase.order';
const TIMESTAMP = /\d+ \w{3} \d{4}, \d\d:\d\d/;
/** The gateway asks Odoo for news every 20 seconds. */
const NEXT_POLL = {timeout: 45_000};

const shown = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true}).first();
const event = (page, text) =>
  page.getByRole('listitem').filter({hasText: text, visible: true});
const notification = (page, name) =>
  page.getByRole('alert').getByRole('button', {name});

const stateOf = async (client, model, id) =>
  (await client.read(model, id, ['state'])).state;

async function routeOrder(desktop, values) {
  const buyer = await desktop('buyer');
  const [id] = await createOrders(buyer, 1, values);
  return buyer.read(ORDER, id, ['name']);
}

async function countPages({url, cookie}, orderId) {
  const reply = await fetch(
    `${url}/report/pdf/purchase.report_purchaseorder/${orderId}`,
    {headers: {cookie}},
  );
  const input = new Uint8Array(await reply.arrayBuffer());
  return Number(
    /^Pages: +(\d+)/m.exec(execFileSync('pdfinfo', ['-'], {input}))[1],
  );
}

/** A new report of the approver's, so that no other test's leave or claims are in the way. */
async function hire(desktop, login, days = 20) {
  const admin = await desktop('admin');
  const ids = await addEmployee(admin, {login, manager: 'approver'});
  const from = daysFromNow(-30);
  await allocateLeave(admin, {...ids, type: 'Annual leave', days, from});
  return desktop(login);
}

async function submitClaim(page, title, amounts) {
  await startForm(page, 'Expense claim');
  await field(page, 'Title').fill(title);
  for (const [index, amount] of amounts.entries()) {
    if (index > 0) {
      await button(page, 'Add a line').click();
    }
    await field(page, `Category, line ${index + 1}`).selectOption('Meals');
    await field(page, `Amount, line ${index + 1}`).fill(amount);
  }
  await button(page, 'Submit').click();
  await expect(event(page, 'Waiting for Amara Diallo')).toBeVisible();
}

test('acceptance: an unknown company, and someone who is archived in Odoo, get no further', async ({
  page,
  desktop,
}) => {
  await connect(page, 'NOPE');
  await expect(shown(page, 'Unknown company')).toBeVisible();

  const admin = await desktop('admin');
  const {userId} = await addEmployee(admin, {login: 'leaver'});
  await admin.write('res.users', userId, {active: false});
  await (await fillInLogin(page, 'leaver')).click();
  // Odoo answers an archived user as it does a wrong password.
  await expect(loginPage(page).getByRole('alert')).toContainText(
    'the account is closed',
  );
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('acceptance: a week with a holiday and a half Friday is 3.5 days, here and in Odoo', async ({
  page,
  desktop,
}) => {
  const employee = await hire(desktop, 'traveller');
  const [monday, friday] = [weekdayIn(2, 1), weekdayIn(2, 5)];
  await signIn(page, 'traveller');
  await startForm(page, 'Leave request');
  await tapDay(page, monday);
  await tapDay(page, friday);
  await page.getByRole('checkbox', {name: 'Half day until noon'}).click();
  await expect(page.getByTestId('duration')).toHaveText('3.5 working days');

  await button(page, 'Submit').click();
  await expect(event(page, 'Waiting for Amara Diallo')).toBeVisible();
  const filed = {
    request_date_from: monday,
    request_date_to: friday,
    number_of_days: 3.5,
    state: 'confirm',
  };
  expect(
    await employee.search('hr.leave', [], Object.keys(filed)),
  ).toMatchObject([filed]);
});

test('acceptance: three days against a balance of two are blocked, as Odoo would block them', async ({
  page,
  desktop,
}) => {
  const employee = await hire(desktop, 'newcomer', 2);
  const [from, to] = [weekdayIn(3, 1), weekdayIn(3, 3)];
  await signIn(page, 'newcomer');
  await startForm(page, 'Leave request');
  await tapDay(page, from);
  await expect(button(page, 'Submit')).toBeEnabled();
  await tapDay(page, to);

  await expect(
    shown(page, 'This is 1 day over your balance of 2 days.'),
  ).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();
  await expect(fileLeave(employee, {from, to})).rejects.toThrow(/allocation/);
});

test('acceptance: a confirmed order raises a notification, and its PDF opens again offline', async ({
  page,
  context,
  desktop,
}) => {
  await signIn(page, 'approver');
  await card(page, '').first().waitFor();
  const order = await routeOrder(desktop, {
    note: '<p>Delivery is to the loading bay.</p>'.repeat(60),
  });
  const pages = await countPages(await desktop('buyer'), order.id);
  expect(pages).toBeGreaterThan(1);
  await notification(page, 'A document needs your approval').click(NEXT_POLL);
  await expect(page.getByRole('heading', {name: order.name})).toBeVisible();

  const drawnPage = number =>
    page.locator(`[data-drawn][aria-label="Page ${number}"]`);
  await button(page, 'View PDF').click();
  await expect(drawnPage(1)).toBeInViewport(NEXT_POLL);
  for (let number = 2; number <= pages; number++) {
    await button(page, 'Next page').click();
    await expect(shown(page, `Page ${number} of ${pages}`)).toBeVisible();
    await expect(drawnPage(number)).toBeInViewport();
  }
  await button(page, 'Back').click();

  await context.setOffline(true);
  await button(page, 'View PDF').click();
  await expect(drawnPage(pages)).toBeInViewport();
});

test('acceptance: a rejection needs a comment, which Odoo keeps under the approver’s name', async ({
  page,
  desktop,
}) => {
  const order = await routeOrder(desktop);
  await signIn(page, 'approver');
  await card(page, order.name).click();
  await button(page, 'Reject').click();
  await expect(button(page, 'Confirm rejection')).toBeDisabled();
  await field(page, 'Comment').fill('Over budget this quarter');
  await button(page, 'Confirm rejection').click();
  await expect(card(page, order.name)).toHaveCount(0);
  await chip(page, 'Rejected').click();
  await expect(card(page, order.name)).toContainText('Over budget');

  const buyer = await desktop('buyer');
  expect(await stateOf(buyer, ORDER, order.id)).toBe('cancel');
  expect(
    await buyer.search(
      'mail.message',
      [
        ['model', '=', ORDER],
        ['res_id', '=', order.id],
        ['body', 'like', 'Over budget this quarter'],
      ],
      ['author_id'],
    ),
  ).toMatchObject([
    {author_id: [expect.any(Number), expect.stringContaining('Amara Diallo')]},
  ]);
});

test('acceptance: an offline approval is queued, and reaches Odoo on reconnect', async ({
  page,
  context,
  desktop,
}) => {
  const order = await routeOrder(desktop);
  const buyer = await desktop('buyer');
  await signIn(page, 'approver');
  await card(page, order.name).click();
  await context.setOffline(true);
  await button(page, 'Approve').click();
  await button(page, 'Confirm approval').click();
  await expect(card(page, order.name)).toContainText('Queued');
  expect(await stateOf(buyer, ORDER, order.id)).toBe('to approve');

  await context.setOffline(false);
  await expect(card(page, order.name)).toHaveCount(0);
  await chip(page, 'Approved').click();
  await expect(card(page, order.name)).toContainText('Approved today');
  expect(await stateOf(buyer, ORDER, order.id)).toBe('purchase');
});

test('acceptance: among 40 decisions made in Odoo, a search finds one requester’s, in all three tabs', async ({
  page,
  desktop,
}) => {
  const approver = await desktop('approver');
  await addEmployee(await desktop('admin'), {
    login: 'jose',
    name: 'José Álvarez',
    groups: ['purchase.group_purchase_user'],
  });
  const his = await createOrders(await desktop('jose'), 3);
  const others = await createOrders(await desktop('buyer'), 38);
  await approver.call(ORDER, 'button_approve', [[his[0], ...others]]);
  await approver.call(ORDER, 'button_cancel', [[his[1]]]);

  await signIn(page, 'approver');
  await page.getByRole('searchbox').fill('jose alv');
  await expect(shown(page, '3 matches in all tabs')).toBeVisible();
  await expect(card(page, '')).toHaveCount(3);
  for (const [index, status] of ['Approved', 'Rejected', 'Pending'].entries()) {
    const {name} = await approver.read(ORDER, his[index], ['name']);
    await expect(card(page, name)).toContainText(status);
  }
});

test('acceptance: a withdrawn claim shows when, is read-only, and is a draft again in Odoo', async ({
  page,
  desktop,
}) => {
  const employee = await hire(desktop, 'diner');
  const expenses = () =>
    employee.search('hr.expense', [], ['state', 'total_amount']);
  await signIn(page, 'diner');
  await submitClaim(page, 'Lunch', ['20,5']);
  expect(await expenses()).toMatchObject([
    {state: 'submitted', total_amount: 20.5},
  ]);

  await button(page, 'Withdraw').click();
  await button(page, 'Withdraw request').click();
  await expect(event(page, 'Request withdrawn')).toContainText(TIMESTAMP);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(button(page, 'Withdraw')).toHaveCount(0);
  expect(await expenses()).toMatchObject([{state: 'draft'}]);
});

test('acceptance: decisions made in Odoo are announced, with who, when and why', async ({
  page,
  desktop,
}) => {
  const employee = await hire(desktop, 'hiker');
  const approver = await desktop('approver');
  const leave = await fileLeave(employee, {from: weekdayIn(3, 1)});
  await signIn(page, 'hiker');
  await submitClaim(page, 'Trade fair', ['30', '7']);
  await button(page, 'Back').click();
  await expect(card(page, 'Annual leave')).toContainText('Pending');

  const [kept, refused] = await employee.search('hr.expense', [], ['id']);
  await approver.call('hr.leave', 'action_approve', [[leave]]);
  await approver.call('hr.leave', 'message_post', [[leave]], {
    body: 'Have a good trip.',
    message_type: 'comment',
    subtype_xmlid: 'mail.mt_note',
  });
  await approver.call('hr.expense', 'action_approve', [[kept.id]]);
  await refuseExpense(approver, refused.id, 'Not covered.');

  await expect(card(page, 'Trade fair')).toContainText(
    'Partly approved',
    NEXT_POLL,
  );
  await card(page, 'Approved by Amara Diallo').click();
  await expect(event(page, 'Approved by Amara')).toContainText(TIMESTAMP);
  await expect(event(page, 'Approved by Amara')).toContainText('good trip');
  await button(page, 'Back').click();
  await tab(page, 'Notifications').click();
  await expect(card(page, 'Trade fair partly approved')).toBeVisible(NEXT_POLL);
});
