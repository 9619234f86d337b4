const {chip, field, tab} = require('../../locators');
const {setOffline, signIn} = require('../../steps');
const {ARABIC_COMMENT, open, press, until} = require('../steps');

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
  await until(page, 'All 12 ready offline');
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
  await open(page, 'PO-10503');
  await office.changeDocument({id: 'po-10503'});
  await setOffline(page, office, true);
  await setOffline(page, office, false);
  await until(page, 'has changed');
  await see('approval-changed');
  await office.decideElsewhere({id: 'po-10503', by: 'Sam Deputy'});
  await setOffline(page, office, true);
  await setOffline(page, office, false);
  await until(page, 'no longer needs your decision. Approved');
  await see('approval-closed');
}

async function unclearOutcomes({page, office, see}) {
  const reconnect = async () => {
    await setOffline(page, office, true);
    await setOffline(page, office, false);
  };
  const approve = async () => {
    await press(page, 'Approve');
    await press(page, 'Confirm approval');
  };
  await office.reset({pending: 4});
  await signIn(page);
  await open(page, 'PO-10482');
  await press(page, 'Back');
  await office.changeDocument({id: 'po-10482', amount: '50000.00'});
  await reconnect();
  await until(page, 'Changed since you opened it');
  await open(page, 'PO-10482');
  await see('approval-changed-since-opened');

  await office.addFault({
    route: 'decide',
    kind: 'replace',
    status: 403,
    count: 'always',
  });
  await approve();
  await office.changeDocument({id: 'po-10482', amount: '72000.00'});
  await reconnect();
  await reconnect();
  await until(page, 'Changed since you decided');
  await until(page, 'Give up');
  await see('approvals-stuck');
  await open(page, 'PO-10482');
  await see('approval-stuck');
  await press(page, 'Give up');
  await see('give-up-sheet');
  await press(page, 'Close');
  await press(page, 'Back');

  await office.decideElsewhere({id: 'po-10482', by: 'Maya Okafor'});
  await office.clearFaults();
  await office.addFault({route: 'decide', kind: 'status', status: 409});
  await reconnect();
  await until(page, 'You already approved this.');
  await office.addFault({
    route: 'decide',
    kind: 'replace',
    status: 204,
    body: '',
    count: 'always',
  });
  await open(page, 'INV-20931');
  await approve();
  await until(page, 'Sent, not confirmed');
  await see('approvals-unconfirmed');
}

module.exports = {approvalLists, deciding, unclearOutcomes};
