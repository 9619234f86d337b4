const {button, card, expect, field, signIn, test} = require('./support');
const {PHONE} = require('./support/browser');
const {spaceTaps} = require('./support/taps');

const reviewButton = page => page.getByRole('button', {name: /^Review/});
const shown = (page, text) => page.getByText(text).filter({visible: true});
const event = (page, text) =>
  page.getByRole('listitem').filter({hasText: text, visible: true});
const notification = (page, name) =>
  page.getByRole('alert').getByRole('button', {name});

test('Review takes two taps a document, in its PDF, and the last is sent when Undo goes', async ({
  page,
  office,
}) => {
  const COUNT = 8;
  await office.reset({pending: 0});
  await office.routeDocuments({count: COUNT, amount: '10.00'});
  await signIn(page);
  await reviewButton(page).click();
  await button(page, 'View PDF').click();
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, {capture: true});
  });
  for (let position = 1; position <= COUNT; position++) {
    await expect(shown(page, `${position} of ${COUNT}`)).toBeVisible();
    await expect(page.locator('[data-drawn]').first()).toBeVisible();
    await button(page, 'Approve').click();
    await button(page, 'Confirm approval').click();
  }
  await expect(button(page, 'Undo')).toBeVisible();
  await expect(shown(page, '1 saved, waiting to be sent')).toBeVisible();
  await expect(shown(page, `${COUNT} approved`)).toBeVisible({timeout: 15_000});
  await expect(button(page, 'Undo')).toHaveCount(0);
  expect(await page.evaluate(() => window.taps)).toBe(2 * COUNT);
  expect((await office.ledger()).decisions).toHaveLength(COUNT);
});

test('Next and Review keep to a search', async ({page, office}) => {
  await office.reset({pending: 0});
  for (const [index, docNumber] of ['SMALL-1', 'HUGE-1', 'SMALL-2'].entries()) {
    await office.routeDocument({
      docNumber,
      dueAt: `2020-01-0${index + 1}T00:00:00Z`,
    });
  }
  await signIn(page);
  await card(page, 'HUGE-1').waitFor();
  await page.getByRole('searchbox').fill('SMALL');
  await expect(card(page, '')).toHaveCount(2);
  await card(page, 'SMALL-1').click();
  await button(page, 'Approve').click();
  await button(page, 'Confirm approval').click();
  await expect(shown(page, 'SMALL-1 approved')).toBeVisible();
  await button(page, 'Next').click();
  await expect(page.getByRole('heading', {name: 'SMALL-2'})).toBeVisible();
  await button(page, 'Back').click();
  await reviewButton(page).click();
  await expect(shown(page, /^1 of 1$/)).toBeVisible();
});

test('a question, its answer and a reminder each reach the other person as an alert', async ({
  page: approver,
  browser,
  baseURL,
  office,
}) => {
  const {reference} = await office.request({id: 'employee-expense-pending'});
  const context = await browser.newContext({...PHONE, baseURL});
  await spaceTaps(context);
  const requester = await context.newPage();
  await Promise.all([signIn(approver), signIn(requester, 'Employee')]);

  await approver.getByRole('searchbox').fill(reference);
  await card(approver, reference).click();
  await button(approver, 'Ask').click();
  await field(approver, 'Question').fill('Who was at dinner?');
  await button(approver, 'Send question').click();
  await expect(event(approver, 'Question from Maya Okafor')).toContainText(
    'Who was at dinner?',
  );
  await button(approver, 'Back').click();
  await expect(card(approver, reference)).toContainText(
    'Waiting for an answer',
  );

  await notification(
    requester,
    'There is a question about your request',
  ).click();
  await field(requester, 'Your answer').fill('Two clients');
  await button(requester, 'Send answer').click();

  await notification(approver, 'A question has been answered').click();
  await expect(shown(approver, 'Daniel Reyes answered')).toBeVisible();
  await expect(event(approver, 'Answer from Daniel Reyes')).toContainText(
    'Two clients',
  );
  await button(approver, 'Back').click();
  await expect(shown(approver, 'Waiting for an answer')).toHaveCount(0);

  await button(requester, 'Remind').click();
  await notification(
    approver,
    'A reminder about a document to approve',
  ).click();
  await expect(event(approver, 'Reminder from Daniel Reyes')).toBeVisible();
  await expect(button(approver, 'Approve')).toBeEnabled();
  expect((await office.ledger()).messages.map(({kind}) => kind)).toEqual([
    'question',
    'answer',
    'reminder',
  ]);
  await context.close();
});
