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

async function followUp({page, office, see}) {
  const id = 'employee-expense-pending';
  await office.askRequester({
    id,
    text: 'Who was at the dinner, and from which company?',
  });
  await signIn(page, 'Employee');
  await until(page, 'Question for you');
  await see('requests-question');
  await open(page, 'Question for you');
  await field(page, 'Your answer').fill('Ana Duarte and Bo Lind, of Acme.');
  await see('request-question');
  await press(page, 'Send answer');
  await press(page, 'Remind');
  await until(page, 'You can remind again');
  await see('request-reminded');
  await office.decideRequest({
    id,
    action: 'reject',
    comment:
      'Name the client in the title, and attach the hotel’s own invoice.',
  });
  await press(page, 'Fix and resubmit');
  await field(page, 'Title').waitFor();
  await see('fix-and-resubmit');
  await office.addFault({kind: 'hold', route: 'submitRequest'});
  await press(page, 'Submit');
  await until(page, 'Locked while it is sent');
  await see('draft-sending');
  await office.release();
  await until(page, 'The earlier request');
  await see('request-resubmitted');
}

async function cancelLeave({page, office, see}) {
  await signIn(page, 'Employee');
  await field(page, 'Search requests').fill('no such thing');
  await until(page, 'No requests found');
  await see('requests-search-empty');
  await field(page, 'Search requests').fill('spring break');
  await open(page, '3 days');
  await press(page, 'Cancel leave');
  await until(page, 'Days that come back');
  await see('cancel-leave');
  await office.addFault({
    kind: 'replace',
    status: 413,
    route: 'submitRequest',
    count: 2,
  });
  await press(page, 'Submit');
  await press(page, 'Try again');
  await until(page, 'Copy to a new draft');
  await see('draft-unconfirmed');
  await press(page, 'Try again');
  await until(page, 'The leave that it is about');
  await office.decideRequest({id: (await office.ledger()).requests[0].id});
  await until(page, 'Request approved');
  await press(page, 'Back');
  await until(page, 'Leave cancelled');
  await see('leave-cancelled');
}

async function partlyApproved({page, office, see}) {
  const {payload, reference} = await office.request({
    id: 'employee-expense-approved',
  });
  const lines = payload.lines.map((line, index) =>
    index === 1
      ? {...line, status: 'rejected', comment: 'Over the nightly limit.'}
      : {...line, status: 'approved'},
  );
  await office.addFault({
    kind: 'rewrite',
    route: 'getRequest',
    count: 'always',
    fields: {payload: {...payload, lines}},
  });
  await signIn(page, 'Employee');
  await open(page, reference);
  await until(page, 'Partly approved');
  await see('claim-partly-approved');
  await page.getByText('Over the nightly limit.').scrollIntoViewIfNeeded();
  await see('claim-lines');
}

module.exports = {myRequests, forms, followUp, cancelLeave, partlyApproved};
