const {button, card, chip, expect, field, signIn, test} = require('./support');

test('five whole rows fit under the filters, Review and the offline line', async ({
  page,
}) => {
  expect(page.viewportSize()).toEqual({width: 390, height: 844});
  await signIn(page);
  for (const above of [
    page.getByPlaceholder('Number, name, subject or supplier'),
    chip(page, 'All types'),
    button(page, 'Review'),
    page.getByText('All 12 ready offline'),
  ]) {
    await expect(above).toBeInViewport({ratio: 1});
  }
  for (const index of [0, 4]) {
    await expect(card(page, '').nth(index)).toBeInViewport({ratio: 1});
  }
});

test('forty are approved in four taps', async ({page, office}) => {
  await office.reset({pending: 40});
  await signIn(page);
  await expect(chip(page, /^Expense claim \d+$/)).toBeVisible();
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerup', () => window.taps++, true);
  });
  for (const name of [
    'Select',
    'Select all',
    'Approve',
    'Confirm 40 approvals',
  ]) {
    await button(page, name).click();
  }
  await expect(page.getByText('Nothing waiting for you.')).toBeVisible({
    timeout: 30_000,
  });
  expect(await page.evaluate(() => window.taps)).toBe(4);
  const {decisions} = await office.ledger();
  expect(new Set(decisions.map(({itemId}) => itemId)).size).toBe(40);
  expect(decisions).toHaveLength(40);
});

test('a long press selects, and the rest needs no pointer', async ({page}) => {
  await signIn(page);
  await card(page, 'INV-20931').click({delay: 800});
  await expect(card(page, 'INV-20931')).toBeChecked();
  await page.getByRole('checkbox', {name: /PO-10482/}).press('Enter');
  await expect(
    page.locator('#announcements [aria-label="2 selected"]'),
  ).toBeAttached();
  await button(page, 'Reject').press('Enter');
  await field(page, 'Comment').fill('Not this quarter');
  await button(page, 'Confirm 2 rejections').press('Enter');
  await expect(card(page, 'Your rejection')).toHaveCount(2);
});
