const {button, card, chip, expect, field, signIn, test} = require('./support');

const drawnPage = (page, number) =>
  page.locator(`[data-drawn][aria-label="Page ${number}"]`);

test('acceptance: a PDF draws every page, and opens again in airplane mode', async ({
  page,
  context,
  office,
}) => {
  // On a metered connection nothing is fetched ahead, so only viewing it can have stored it.
  await page.addInitScript(() =>
    localStorage.setItem('companion-preview-metered', '1'),
  );
  await signIn(page);
  await card(page, 'PO-10503').click();
  await button(page, 'View PDF').click();
  for (const number of [1, 2, 3, 4]) {
    await expect(page.getByText(`Page ${number} of 4`)).toBeVisible();
    await expect(drawnPage(page, number)).toBeInViewport();
    if (number < 4) {
      await button(page, 'Next page').click();
    }
  }
  await button(page, 'Back').click();

  await context.setOffline(true);
  await button(page, 'View PDF').click();
  await expect(page.getByText('Page 4 of 4')).toBeVisible();
  await expect(drawnPage(page, 4)).toBeInViewport();
  await expect(
    page.getByText(/Last updated today/).filter({visible: true}),
  ).toBeVisible();
  expect(
    (await office.log()).filter(({route}) => route === 'pdf'),
  ).toHaveLength(1);
});

test('acceptance: a rejection needs a comment, and shows it under Rejected', async ({
  page,
  office,
}) => {
  await signIn(page);
  await card(page, 'PO-10482').click();
  await button(page, 'Reject').click();
  await expect(button(page, 'Confirm rejection')).toBeDisabled();
  await field(page, 'Comment').fill('Over budget this quarter');
  await button(page, 'Confirm rejection').click();

  await expect(page.getByTestId('toast')).toContainText('PO-10482 rejected');
  await expect(
    page.locator('#announcements [aria-label="PO-10482 rejected"]'),
  ).toBeAttached();
  await expect(card(page, 'PO-10482')).toHaveCount(0);
  await chip(page, 'Rejected').click();
  await expect(card(page, 'PO-10482')).toContainText(
    'Over budget this quarter',
  );
  expect((await office.ledger()).decisions).toMatchObject([
    {itemId: 'po-10482', action: 'reject', comment: 'Over budget this quarter'},
  ]);
});

test('acceptance: an offline approval is queued, outlives a restart, and is sent on reconnect', async ({
  page,
  office,
  setOffline,
}) => {
  await signIn(page);
  await setOffline(true);
  await card(page, 'INV-20931').click();
  await button(page, 'Approve').click();
  await button(page, 'Confirm approval').click();
  await expect(card(page, 'INV-20931')).toContainText('Queued');
  await page.reload();
  await expect(card(page, 'INV-20931')).toContainText('Queued');
  expect((await office.ledger()).decisions).toEqual([]);

  await setOffline(false);
  await expect(card(page, 'INV-20931')).toHaveCount(0);
  await chip(page, 'Approved').click();
  await expect(card(page, 'INV-20931')).toContainText('Approved today');
  expect((await office.ledger()).decisions).toMatchObject([
    {itemId: 'inv-20931', action: 'approve'},
  ]);
});

test('acceptance: a search finds only that requester, in all three tabs', async ({
  page,
  office,
}) => {
  await signIn(page);
  await page.getByRole('searchbox').pressSequentially('jose alv');
  await expect(page.getByText(/\d+ matches in all tabs/)).toBeVisible();

  for (const status of ['Overdue', 'Approved', 'Rejected']) {
    await expect(
      card(page, 'José Álvarez').getByText(status, {exact: true}).first(),
    ).toBeAttached();
  }
  await expect(card(page, '').filter({hasNotText: 'José Álvarez'})).toHaveCount(
    0,
  );
  const searches = (await office.log()).filter(({url}) => url.includes('q='));
  expect(searches.at(-1).url).toContain('q=jose+alv');
});

test('history loads as it is scrolled, and keeps its place', async ({
  page,
  office,
}) => {
  await office.reset({history: 200});
  await signIn(page);
  await chip(page, 'Approved').click();
  const farRow = card(page, /-9991\d/).first();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(farRow).toBeAttached({timeout: 100});
  }).toPass({intervals: [20]});

  const row = card(page, await farRow.getByText(/-9991\d/).innerText());
  await row.click();
  await button(page, 'Back').click();
  await expect(row).toBeInViewport();
  await chip(page, 'Pending').click();
  await chip(page, 'Approved').click();
  await expect(row).toBeInViewport();
});

test('pulling the list down refreshes it', async ({page, office}) => {
  await signIn(page);
  await expect(chip(page, 'Pending 12')).toBeVisible();
  await office.decideElsewhere({id: 'po-10482'});
  await page.mouse.move(5, 300);
  await page.mouse.down();
  await page.mouse.move(5, 480);
  await page.mouse.up();
  await expect(chip(page, 'Pending 11')).toBeVisible();
  await expect(card(page, 'PO-10482')).toHaveCount(0);
});

test('in landscape, and offline, the list still has room for a whole card', async ({
  page,
  setOffline,
}) => {
  await signIn(page);
  await card(page, 'INV-20931').waitFor();
  await page.setViewportSize({width: 844, height: 390});
  await setOffline(true);
  await expect(page.getByText(/Last updated today/)).toBeVisible();
  await expect(card(page, 'INV-20931')).toBeInViewport({ratio: 1});
});

test('a PDF can be zoomed, read in landscape and decided there', async ({
  page,
}) => {
  await signIn(page);
  await card(page, 'PO-10482').click();
  await button(page, 'View PDF').click();
  const width = async () => (await drawnPage(page, 1).boundingBox()).width;
  await expect.poll(width).toBeCloseTo(390, -2);
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeCloseTo(585, -2);
  await button(page, 'Zoom out').click();

  await page.setViewportSize({width: 844, height: 390});
  await expect.poll(width).toBeCloseTo(844, -2);
  await button(page, 'Approve').click();
  await button(page, 'Confirm approval').click();
  await expect(page.getByTestId('toast')).toContainText('PO-10482 approved');
  await button(page, 'Next').click();
  await expect(button(page, 'Approve')).toBeEnabled();
});
