const {card, chip, field} = require('../../locators');
const {setOffline, signIn} = require('../../steps');
const {ARABIC_COMMENT, open, press, setFlag, until} = require('../steps');

async function triage({page, office, see}) {
  await setFlag(page, 'metered', '1');
  await office.routeDocument({
    docNumber: 'DUE-1',
    dueAt: new Date(Date.now() + 86_400_000).toISOString(),
  });
  await signIn(page);
  await until(page, 'Download all');
  await see('approvals-not-downloaded');
  await press(page, 'Sort: Overdue');
  await see('sort-sheet');
  await chip(page, 'Largest').click();
  await chip(page, 'Leave request').click();
  await until(page, '10 days');
  await see('approvals-filtered');

  await page.getByRole('searchbox').fill('priya');
  await until(page, 'in all tabs');
  await chip(page, 'Approved').click();
  await until(page, 'in Approved');
  await see('search-narrowed');
  await page.getByRole('searchbox').fill('');

  await chip(page, 'All types').click();
  await press(page, 'Select');
  await open(page, 'PO-10482');
  await see('selecting');
  await press(page, 'Select all');
  await office.changeDocument({id: 'po-10482'});
  await setOffline(page, office, true);
  await setOffline(page, office, false);
  await card(page, 'Changed since you selected it').waitFor();
  await press(page, 'Reject');
  await field(page, 'Comment').fill(ARABIC_COMMENT);
  await see('batch-sheet');
}

module.exports = {triage};
