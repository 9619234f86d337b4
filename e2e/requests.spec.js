const {
  button,
  card,
  expect,
  field,
  signIn,
  startForm,
  tapDay,
  test,
} = require('./support');

const shown = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true});
const event = (page, text) =>
  page.getByRole('listitem').filter({hasText: text});
const TIMESTAMP = /\d+ \w{3} \d{4}, \d\d:\d\d/;

test.describe('east of the date line', () => {
  test.use({timezoneId: 'Pacific/Kiritimati'});

  test('acceptance: a week with a holiday and a half Friday reads 3.5 working days', async ({
    page,
    office,
  }) => {
    const {monday, friday} = (await office.state()).holidayWeek;
    await signIn(page, 'Employee');
    await startForm(page, 'Leave request');
    await tapDay(page, monday);
    await expect(page.getByTestId('duration')).toHaveText('1 working day');
    await tapDay(page, friday);
    await page.getByRole('checkbox', {name: 'Half day until noon'}).click();

    await expect(shown(page, '3.5 working days')).toBeInViewport();
    await expect(shown(page, 'Founders’ Day')).toBeVisible();
    await expect(page.getByText(/^Back at work at noon on Fri/)).toBeVisible();
  });
});

test.describe('west of the date line', () => {
  test.use({timezoneId: 'Pacific/Pago_Pago', colorScheme: 'dark'});

  test('acceptance: three days against a balance of two warn and block Submit', async ({
    page,
    office,
  }) => {
    const {monday, wednesday} = (await office.state()).holidayWeek;
    const thursday = new Date(Date.parse(wednesday) + 86_400_000);
    await signIn(page, 'Employee');
    await startForm(page, 'Leave request');
    await field(page, 'Leave type').selectOption({
      label: 'Personal days · 2 days free to book',
    });
    await tapDay(page, monday);
    await expect(button(page, 'Submit')).toBeEnabled();
    await tapDay(page, thursday);

    await expect(shown(page, '3 working days')).toBeVisible();
    await expect(
      shown(page, 'This is 1 day over your balance of 2 days.'),
    ).toBeInViewport();
    await expect(button(page, 'Submit')).toBeDisabled();
  });
});

test('acceptance: a withdrawn claim shows when, and is read-only', async ({
  page,
  office,
}) => {
  await signIn(page, 'Employee');
  await card(page, 'Client workshop in Antwerp').first().click();
  await button(page, 'Withdraw').click();
  await button(page, 'Withdraw request').click();

  await expect(event(page, 'Request withdrawn')).toContainText(TIMESTAMP);
  await expect(shown(page, 'Withdrawn')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(
    page.getByRole('button', {name: /^(Edit|Withdraw)$/}),
  ).toHaveCount(0);
  expect((await office.request({id: 'employee-expense-pending'})).status).toBe(
    'withdrawn',
  );
});

test('acceptance: a draft eForm outlives a kill, and goes when deleted', async ({
  page,
}) => {
  await signIn(page, 'Employee');
  await startForm(page, 'eForm');
  await field(page, 'Form').selectOption({label: 'Change of address'});
  await field(page, 'Street and number').fill('12 Quay Street');
  await button(page, 'Save draft').click();

  await page.reload();
  await expect(card(page, '12 Quay Street')).toContainText('Draft');
  await card(page, '12 Quay Street').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete draft').click();
  await expect(card(page, 'Annual leave').first()).toBeVisible();
  await expect(card(page, '12 Quay Street')).toHaveCount(0);

  await page.reload();
  await page.getByRole('radio', {name: 'Draft'}).click();
  await expect(shown(page, 'No drafts')).toBeVisible();
});

test('acceptance: an approved leave shows who decided, when and why', async ({
  page,
  office,
}) => {
  await signIn(page, 'Employee');
  const row = page.getByTestId('card').first();
  await expect(row).toContainText('Waiting for Maya Okafor since');
  await office.decideRequest({
    id: 'employee-leave-pending',
    comment: 'Have a good trip.',
  });

  await expect(row).toContainText(/Approved by Maya Okafor, today, \d\d:\d\d/);
  await expect(row).toContainText('Have a good trip.');
  await row.click();
  await expect(event(page, 'Approved by Maya Okafor')).toContainText(TIMESTAMP);
  await expect(event(page, 'Approved by Maya Okafor')).toContainText(
    'Have a good trip.',
  );
});

test('the employee submits, the approver decides, and the employee sees who, when and why', async ({
  page,
  office,
  browser,
  baseURL,
}) => {
  const {monday, friday} = (await office.state()).holidayWeek;
  await signIn(page, 'Employee');
  await startForm(page, 'Leave request');
  await field(page, 'Leave type').selectOption('sick');
  await field(page, 'Start date').fill(monday);
  await field(page, 'End date').fill(friday);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach a file').click();
  await (
    await chooser
  ).setFiles({
    name: 'referral.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await button(page, 'Submit').click();
  await expect(event(page, 'Waiting for Maya Okafor')).toBeVisible();
  expect((await office.ledger()).uploads).toMatchObject([
    {name: 'referral.pdf', size: 8},
  ]);

  const approver = await browser.newPage({baseURL});
  await signIn(approver, 'Approver');
  const routed = card(approver, 'Sick leave').filter({hasText: 'Daniel Reyes'});
  await approver.getByRole('searchbox').fill('Daniel Reyes');
  await routed.click();
  await button(approver, 'Approve').click();
  await field(approver, 'Comment').fill('Get well soon.');
  await button(approver, 'Confirm approval').click();

  await expect(event(page, 'Approved by Maya Okafor')).toContainText(TIMESTAMP);
  await expect(event(page, 'Approved by Maya Okafor')).toContainText(
    'Get well soon.',
  );
  await approver.close();
  await button(page, 'Back').click();
  await expect(card(page, 'Sick leave')).toContainText(
    'Approved by Maya Okafor, today',
  );
  await startForm(page, 'Leave request');
  await expect(field(page, 'Leave type').locator('[value=sick]')).toHaveText(
    'Sick leave · 6 days free to book',
  );
});

test('a range’s band lies behind its days and no others, in each of its months', async ({
  page,
}) => {
  await signIn(page, 'Employee');
  await startForm(page, 'Leave request');
  // April 2029 starts on a Sunday and takes six weeks.
  await field(page, 'Start date').fill('22 Mar 2029');
  await field(page, 'End date').fill('9 May 2029');
  const banded = () =>
    page.getByRole('button', {name: /^\w+day \d+ \w+ 2029/}).evaluateAll(days =>
      days
        .filter(day => {
          const {x, y, width, height} = day.getBoundingClientRect();
          return [...document.querySelectorAll('[data-testid=range-band]')]
            .map(band => band.getBoundingClientRect())
            .some(
              band =>
                Math.abs(band.y - y) < 1 &&
                Math.abs(band.height - height) < 1 &&
                band.left < x + width - 1 &&
                band.right > x + 1,
            );
        })
        .map(day => Number(day.textContent)),
    );
  const run = (first, last) =>
    Array.from({length: last - first + 1}, (_, index) => first + index);

  for (const days of [run(1, 9), run(1, 30), run(22, 31), []]) {
    await expect.poll(banded).toEqual(days);
    await expect(
      page.getByRole('button', {name: /2029.*, selected/i}),
    ).toHaveCount(days.length);
    await button(page, 'Previous month').click();
  }
});
