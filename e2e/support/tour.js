// Walks through every screen in each of its states, and calls `see(name)` at each.
const {
  button,
  card,
  chip,
  field,
  startForm,
  tab,
  tapDay,
} = require('./locators');
const {makePdf} = require('./makePdf');
const {chooseAccount, connect, setOffline, signIn} = require('./steps');

const ARABIC_COMMENT =
  'يرجى إرفاق عرض سعر ثانٍ قبل إعادة تقديم الطلب، فالمبلغ يتجاوز ميزانية هذا الربع.';

const until = (page, text) =>
  page.getByText(text).filter({visible: true}).first().waitFor();
const press = (page, name) => button(page, name).last().click();
const setFlag = (page, name, value) =>
  page.addInitScript(
    ([key, text]) => localStorage.setItem(`companion-preview-${key}`, text),
    [name, value],
  );

/** A list only mounts the rows near the screen. */
async function open(page, text) {
  const row = card(page, text).first();
  await card(page, '').first().waitFor();
  for (let steps = 0; !(await row.isVisible()) && steps < 50; steps++) {
    await card(page, '').last().scrollIntoViewIfNeeded();
    await page.waitForTimeout(100);
  }
  await row.click();
}

async function account({page, office, see}) {
  await setFlag(page, 'notifications', 'denied');
  await page.goto('/app/');
  await until(page, 'Connect to your company');
  await see('connect');
  await connect(page, 'NOPE');
  await until(page, 'Unknown company');
  await see('connect-unknown');
  await connect(page);
  await chooseAccount(page, 'Inactive account');
  await until(page, 'not active');
  await see('sign-in-inactive');
  await chooseAccount(page, 'Approver');

  await tab(page, 'Notifications').click();
  await until(page, 'No notifications yet');
  await see('notifications-empty');
  await office.routeDocument({requesterName: 'ليلى عبد الرحمن'});
  await office.decideRequest({id: 'approver-leave-pending'});
  await until(page, '2 unread');
  await see('notifications');
  await tab(page, 'Profile').click();
  await until(page, 'Alerts are off');
  await see('profile');
  await press(page, 'Sign out');
  await see('sign-out');
  await press(page, 'Cancel');
  await office.setMobileAccess({enabled: false});
  await page.reload();
  await until(page, 'Mobile access not enabled');
  await see('blocked');
}

async function approvalLists({page, office, see}) {
  await office.addFault({
    route: 'listApprovals',
    kind: 'hold',
    count: 'always',
  });
  await signIn(page);
  await see('approvals-loading');
  await office.clearFaults();
  await office.addFault({
    route: 'listApprovals',
    kind: 'status',
    status: 500,
    count: 'always',
  });
  await page.reload();
  await until(page, 'Couldn’t load this');
  await see('approvals-failed');
  await office.clearFaults();
  await press(page, 'Retry');
  await until(page, 'Ready offline');
  await see('approvals');
  await chip(page, 'Approved').click();
  await until(page, 'Later rejected');
  await see('approvals-history');
  await page.getByRole('searchbox').fill('ليلى');
  await until(page, 'in all tabs');
  await see('search');
  await page.getByRole('searchbox').fill('nobody');
  await until(page, 'Nothing matches');
  await see('search-no-match');
  await office.reset({pending: 0});
  await page.reload();
  await tab(page, 'Approvals').click();
  await until(page, 'Nothing waiting for you.');
  await see('approvals-empty');
}

async function deciding({page, office, see}) {
  await signIn(page);
  await open(page, 'PO-10482');
  await see('approval');
  await press(page, 'View PDF');
  await page.locator('[data-drawn]').first().waitFor();
  await see('pdf');
  await press(page, 'Page 1 of 2');
  await see('pdf-jump');
  await press(page, 'Close');
  await setOffline(page, office, true);
  await press(page, 'Reject');
  await field(page, 'Comment').fill(ARABIC_COMMENT);
  await see('decision-sheet');
  await press(page, 'Confirm rejection');
  await until(page, 'Queued');
  await see('approvals-queued');
  await open(page, 'PO-10482');
  await see('approval-queued');
  await press(page, 'Back');
  await office.decideElsewhere({id: 'po-10482', comment: ARABIC_COMMENT});
  await setOffline(page, office, false);
  await until(page, 'Your rejection was not applied');
  await see('approvals-conflict');
  await office.changeDocument({id: 'po-10503'});
  await open(page, 'PO-10503');
  await until(page, 'has changed');
  await see('approval-changed');
  await office.decideElsewhere({id: 'po-10503', by: 'Sam Deputy'});
  await setOffline(page, office, true);
  await setOffline(page, office, false);
  await until(page, 'no longer needs your decision. Approved');
  await see('approval-closed');
}

async function pdfTrouble({page, office, see}) {
  await setFlag(page, 'metered', '1');
  await office.reset({pending: 0});
  await office.routeDocument({
    docNumber: 'DAMAGED',
    pdf: btoa('%PDF-1.4 %%EOF'),
  });
  await office.addFault({route: 'pdf', kind: 'captivePortal'});
  await signIn(page);
  await open(page, 'DAMAGED');
  await press(page, 'View PDF');
  await until(page, 'Couldn’t open the PDF');
  await see('pdf-failed');
  await press(page, 'Retry');
  await until(page, 'This PDF is damaged');
  await see('pdf-damaged');
  await press(page, 'Back');
  await press(page, 'Back');
  await office.routeDocument({
    docNumber: 'LOCKED',
    pdf: await makePdf(1, {userPassword: 'secret'}),
  });
  await page.reload();
  await until(page, 'LOCKED');
  await open(page, 'LOCKED');
  await press(page, 'View PDF');
  await until(page, 'needs a password');
  await see('pdf-password');
}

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

async function leave({page, office, see}) {
  const {monday, friday} = (await office.state()).holidayWeek;
  await signIn(page, 'Employee');
  await startForm(page, 'Leave request');
  await until(page, 'Choose your dates');
  await see('leave-blank');
  await tapDay(page, monday);
  await tapDay(page, friday);
  await page.getByRole('checkbox', {name: 'Half day until noon'}).click();
  await until(page, '3.5 working days');
  await see('leave');
  await field(page, 'Leave type').selectOption('personal');
  await until(page, 'over your balance');
  await see('leave-over-balance');
  await field(page, 'Leave type').selectOption('annual');
  await office.addFault({route: 'submitRequest', kind: 'status', status: 503});
  await press(page, 'Submit');
  await until(page, 'Not confirmed');
  await see('request-unconfirmed');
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

module.exports = {
  legs: {
    account,
    approvalLists,
    deciding,
    pdfTrouble,
    myRequests,
    leave,
    forms,
  },
  setFlag,
};
