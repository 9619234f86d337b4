const {chip, field, startForm} = require('../../locators');
const {signIn} = require('../../steps');
const {ARABIC_COMMENT, open, press, until} = require('../steps');

async function myRequests({page, office, see}) {
  await signIn(page, 'Employee');
  await until(page, 'Waiting for');
  await see('requests');
  await open(page, 'Client workshop in Antwerp');
  await see('request-pending');
  await press(page, 'Withdraw');
  await see('withdraw');
  await office.decideRequest({
    id: 'employee-expense-pending',
    action: 'reject',
    comment: ARABIC_COMMENT,
  });
  await until(page, 'Request rejected');
  await see('request-rejected');
  await press(page, 'Back');
  await chip(page, 'Approved').click();
  await open(page, 'Annual leave');
  await see('request-approved');
  await press(page, 'Back');
  await chip(page, 'Draft').click();
  await see('drafts-empty');
  await press(page, 'New request');
  await see('new-request');
}

async function forms({page, see}) {
  await signIn(page, 'Employee');
  await startForm(page, 'Return to work');
  await until(page, 'Return date');
  await see('return-to-work');
  await press(page, 'Back');
  await startForm(page, 'eForm');
  await field(page, 'Form').selectOption('equipment');
  await field(page, 'Quantity').fill('9');
  await field(page, 'Quantity').blur();
  await see('eform');
  await press(page, 'Needed by: open the calendar');
  await see('date-sheet');
  await press(page, 'Close');
  await press(page, 'Back');
  await startForm(page, 'Expense claim');
  await field(page, 'Title').fill(ARABIC_COMMENT);
  await field(page, 'Amount, line 1').fill('1,234');
  await field(page, 'Amount, line 1').blur();
  await see('expense');
  for (let line = 2; line <= 5; line++) {
    await press(page, 'Add a line');
  }
  await page.getByText('Edit line 1').scrollIntoViewIfNeeded();
  await see('expense-folded');
  await press(page, 'Save draft');
  await open(page, 'Not submitted');
  await see('draft');
}

module.exports = {myRequests, forms};
