const {
  button,
  card,
  chip,
  expect,
  field,
  signIn,
  startForm,
  test,
} = require('./support');

const CLAIM = 'employee-expense-pending';
const TITLE = 'Client workshop in Antwerp';
const ONE_PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

const shown = (page, text) => page.getByText(text).filter({visible: true});
const event = (page, text) =>
  page.getByRole('listitem').filter({hasText: text, visible: true});

test('a question shows on the row, and an answer typed offline is posted once', async ({
  page,
  office,
  setOffline,
}) => {
  await signIn(page, 'Employee');
  await card(page, TITLE).first().waitFor();
  await office.askRequester({id: CLAIM, text: 'Who was at dinner?'});
  await card(page, 'Question for you').click();
  await setOffline(true);
  await field(page, 'Your answer').fill('Two clients');
  await button(page, 'Send answer').click();
  await page.reload();
  await card(page, 'Your answer is queued').click();
  await setOffline(false);

  await expect(event(page, 'Answer from Daniel Reyes')).toContainText(
    'Two clients',
  );
  await button(page, 'Remind').click();
  await expect(event(page, 'Reminder from Daniel Reyes')).toBeVisible();
  await expect(button(page, 'Remind')).toHaveCount(0);
  expect((await office.ledger()).messages.map(({kind}) => kind)).toEqual([
    'answer',
    'reminder',
  ]);
});

test('a rejected claim is found by its reference, fixed with the reason in view, and linked both ways', async ({
  page,
  office,
}) => {
  await office.decideRequest({
    id: CLAIM,
    action: 'reject',
    comment: 'Name the client.',
  });
  const {reference} = await office.request({id: CLAIM});
  await signIn(page, 'Employee');
  await field(page, 'Search requests').fill(reference);
  await expect(card(page, '')).toHaveCount(1);
  await card(page, reference).click();
  await button(page, 'Fix and resubmit').click();
  await field(page, 'Title').fill('Workshop at Acme');
  await button(page, 'Add a line').scrollIntoViewIfNeeded();
  await expect(shown(page, 'Name the client.')).toBeInViewport();
  await button(page, 'Submit').click();

  await shown(page, 'The earlier request').click();
  await expect(event(page, 'Rejected by')).toContainText('Name the client.');
  await shown(page, 'The new request').click();
  await expect(shown(page, 'Workshop at Acme')).toBeVisible();
});

test('approved leave is cancelled by a request of its own', async ({
  page,
  office,
}) => {
  const {reference} = await office.request({id: 'employee-leave-upcoming'});
  await signIn(page, 'Employee');
  await chip(page, 'Approved').click();
  await field(page, 'Search requests').fill('spring break');
  await card(page, reference).click();
  await button(page, 'Cancel leave').click();
  await expect(shown(page, 'Days that come back')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(event(page, 'Waiting for')).toBeVisible();

  const [{id}] = (await office.ledger()).requests;
  await office.decideRequest({id});
  await expect(event(page, 'Request approved')).toBeVisible();
  await button(page, 'Back').click();
  await expect(event(page, 'Leave cancelled')).toBeVisible();
  await expect(button(page, 'Copy to a new draft')).toBeVisible();
});

test('a receipt opens from the form, and from the request afterwards', async ({
  page,
}) => {
  await signIn(page, 'Employee');
  await startForm(page, 'Expense claim');
  await field(page, 'Title').fill('Taxi');
  await field(page, 'Category, line 1').selectOption('Travel');
  await field(page, 'Amount, line 1').fill('20');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Photos, line 1').click();
  await (
    await chooser
  ).setFiles({name: 'taxi.png', mimeType: 'image/png', buffer: ONE_PIXEL});

  async function expectToOpen(control) {
    await control.click();
    await expect(page.getByRole('heading', {name: 'taxi.jpg'})).toBeVisible();
    await expect(
      page.getByRole('img', {name: 'taxi.jpg'}).first(),
    ).toBeVisible();
    await button(page, 'Back').click();
  }
  await expectToOpen(page.getByRole('button', {name: /^taxi\.jpg/}));
  await button(page, 'Submit').click();
  await expect(event(page, 'Waiting for')).toBeVisible();
  await expectToOpen(button(page, 'Open the receipt of line 1'));
});

test('Submit brings a long claim’s faulty line into view', async ({page}) => {
  await signIn(page, 'Employee');
  await startForm(page, 'Expense claim');
  await field(page, 'Title').fill('Trip');
  for (let line = 2; line <= 8; line++) {
    await button(page, 'Add a line').click();
  }
  await button(page, 'Submit').click();
  await expect(field(page, 'Category, line 1')).toBeInViewport();
});
