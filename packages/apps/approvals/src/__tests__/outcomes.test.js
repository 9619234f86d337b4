// What the screen says of a decision when the ERP's answer is unclear, or the document has moved on.
import {screen, waitFor} from '@testing-library/react-native';
import {
  foreground,
  openTab,
  press,
  setOnline,
  setUpApp,
  type,
} from '../../../../../test/app';
import {phone} from '../../../../../test/native/phone';
import formatOne from './fixtures/decision-format-1.json';
import {
  applied,
  decide,
  expectNoCard,
  expectOnCard,
  findCard,
  INVOICE,
  openItem,
  openSegment,
  PO,
  pullToRefresh,
  queryButton,
  queryCard,
} from './steps';

const app = setUpApp();
const ME = 'Maya Okafor';
const onDecide = fault => app.office.addFault({route: 'decide', ...fault});
const NO_CONTENT = {kind: 'replace', status: 204, body: ''};
const step = (order, approverName) => ({
  order,
  approverName,
  status: 'waiting',
});

async function open(erp) {
  await app.office.reset({pending: 4, history: 2, ...erp});
  phone.setConnection({metered: true});
  await app.open();
  await findCard(PO.number);
}

test('each action keeps its own comment', async () => {
  await open();
  await openItem(PO.number);
  await press('Reject');
  await type('Comment', 'Too expensive');
  await press('Close');
  await press('Approve');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  await press('Close');
  await press('Reject');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Too expensive');
  await press('Close');
  await press('Approve');
  await press('Confirm approval');
  await screen.findByText('PO-10482 approved');
  expect(await applied(app.office)).toMatchObject([{comment: ''}]);
});

test('a format 1 comment and refusal open whole', async () => {
  await open();
  app.kill();
  const refused = {
    ...formatOne.record,
    action: 'approve',
    comment: 'As quoted',
    syncState: 'failed',
    answeredAt: 5,
    itemIsFromAnswer: true,
    refusal: {cause: 'refused', detail: 'Above your limit.'},
  };
  const write = (store, key, value) =>
    phone.writeStore(phone.storeEndingIn(store), key, JSON.stringify(value));
  for (const store of ['-unsent', '-unsent-backup']) {
    write(store, `decision/${PO.id}`, {format: 1, record: refused});
  }
  write('-notes', `comment/${PO.id}`, 'As quoted');
  write('-notes', `comment/${INVOICE.id}`, 'Wrong supplier');
  await app.launch();
  await screen.findByText('Above your limit.');

  for (const [number, action, comment] of [
    [PO.number, 'Approve', 'As quoted'],
    [INVOICE.number, 'Reject', 'Wrong supplier'],
    [INVOICE.number, 'Approve', ''],
  ]) {
    await openItem(number);
    await press(action);
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue(comment);
    await press('Close');
    await press('Back');
  }
});

test('a change since the item was opened is spelt out, after a restart too', async () => {
  await open();
  const fields = value => [{label: 'IBAN', value}];
  const {id} = await app.office.routeDocument({
    docNumber: 'PAY-1',
    amount: '100.00',
    currency: 'EUR',
    fields: fields('DE11'),
  });
  await openItem('PAY-1');
  await press('Back');
  await app.office.changeDocument({
    id,
    amount: '50000.00',
    fields: fields('LT99'),
  });
  await foreground();
  await expectOnCard('PAY-1', 'Changed since you opened it');

  await app.restart();
  await openItem('PAY-1');
  await screen.findByText('Amount: was EUR 100.00, now EUR 50,000.00');
  expect(screen.getByText('IBAN: was DE11, now LT99')).toBeVisible();
  await press('Got it');
  expect(screen.queryByText('Changed since you opened it')).toBeNull();
});

test('opening the new version in the viewer moves the detail to it too', async () => {
  await open();
  await openItem(PO.number);
  await press('View PDF');
  await app.office.changeDocument({id: PO.id, amount: '99000.00'});
  await foreground();
  await press('Open the new version');
  await press('Back');
  await screen.findAllByText('EUR 99,000.00');
  expect(queryButton('Open the new version')).toBeNull();
  expect(queryButton('Approve')).toBeEnabled();
});

test('a queued approval shows the amount that was approved, and that it changed', async () => {
  await open();
  await onDecide({kind: 'status', status: 503, retryAfter: 600});
  await decide(PO.number);
  await screen.findByText(/Your queued decisions are safe/);
  await app.office.changeDocument({id: PO.id, amount: '50000.00'});
  await foreground();
  await expectOnCard(PO.number, 'Changed since you decided: now EUR 50,000.00');
  await expectOnCard(PO.number, 'EUR 14,324.00');
  await openItem(PO.number);
  await screen.findByText('Amount: was EUR 14,324.00, now EUR 50,000.00');
  expect(screen.queryByText('EUR 50,000.00')).toBeNull();
});

test('what I decided on the desktop is not put down to someone else', async () => {
  await open();
  await setOnline(false);
  await decide(PO.number);
  await decide(INVOICE.number);
  await app.office.decideElsewhere({id: PO.id, by: ME});
  await app.office.decideElsewhere({id: INVOICE.id, by: ME, action: 'reject'});
  await setOnline(true);

  await screen.findByText('1 of 2 decisions was not applied');
  expect(screen.getByText('You already approved this.')).toBeVisible();
  expect(screen.getByText('You already rejected this.')).toBeVisible();
  await expectOnCard(PO.number, /^Approved today/);
  await expectOnCard(INVOICE.number, 'Not applied');
  expect(screen.getAllByText('Not applied')).toHaveLength(1);
  expect(screen.queryByText(/someone else/)).toBeNull();
});

describe('a gateway’s HTML 4xx', () => {
  test('fails nothing while it passes', async () => {
    await open();
    await setOnline(false);
    await decide(PO.number);
    await decide(INVOICE.number);
    await onDecide({kind: 'replace', status: 404});
    await setOnline(true);
    await press('Send now');
    await screen.findByText('2 decisions sent');
    expect(await applied(app.office)).toHaveLength(2);
  });

  test('that persists can be given up on, with a warning', async () => {
    await open();
    await onDecide({kind: 'replace', status: 403, count: 'always'});
    await decide(PO.number, 'Approve', 'Fine');
    await waitFor(async () => {
      await press('Send now');
      expect(queryButton('Give up')).toBeVisible();
    });
    await press('Give up');
    await screen.findByText(/may have arrived already/);
    await press('Stop trying');
    await screen.findByRole('tab', {name: 'Approvals, 4'});
    await openItem(PO.number);
    await press('Approve');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Fine');
  });
});

test.each([
  {kind: 'replace', status: 403, count: 'always'},
  {kind: 'status', status: 403, count: 'always'},
])('a lost reply whose retry gets %j ends as approved', async fault => {
  await open();
  await onDecide({kind: 'loseReply'});
  await onDecide(fault);
  await decide(PO.number, 'Approve', 'Fine');
  await screen.findByText('PO-10482 approved');
  expect(queryCard(PO.number)).toBeUndefined();
});

test('a refused retry is not called "not applied" while its item cannot be looked up', async () => {
  await open();
  await onDecide({kind: 'loseReply'});
  await onDecide({kind: 'status', status: 403, count: 'always'});
  await openItem(PO.number);
  await press('Approve');
  await waitFor(async () =>
    expect(await app.callsTo('getApproval')).toHaveLength(1),
  );
  await app.office.addFault({
    route: 'getApproval',
    kind: 'status',
    status: 502,
  });
  await press('Confirm approval');
  const toast = await screen.findByText(/^PO-10482( approved|:)/);
  expect(toast).toHaveTextContent('PO-10482 approved');
});

test('a 204 is settled by fetching the item', async () => {
  await open();
  await onDecide({...NO_CONTENT, afterCommit: true, count: 'always'});
  await decide(PO.number);
  await screen.findByText('PO-10482 approved');
  expect(await app.callsTo('decide')).toHaveLength(1);
});

test('an answer that is still pending is checked again under the same id', async () => {
  await open();
  await onDecide({
    kind: 'replace',
    status: 200,
    type: 'application/json',
    body: JSON.stringify(await app.office.document({id: PO.id})),
    count: 'always',
  });
  await decide(PO.number);
  await screen.findByText('Approval of PO-10482 sent, not confirmed yet');
  const stored =
    phone.stores()[phone.storeEndingIn('-unsent')][`decision/${PO.id}`];
  await app.restart();
  await expectOnCard(PO.number, 'Sent, not confirmed');
  await openItem(PO.number);
  expect(queryButton('Approve')).toBeNull();

  await app.office.clearFaults();
  await screen.findByText('PO-10482 approved');
  expect(await applied(app.office)).toMatchObject([
    {clientId: JSON.parse(stored).record.clientId},
  ]);
});

test('a lagging Pending list cannot reopen a decided item, but a new routing does', async () => {
  await open({features: null});
  await app.office.lagPending({lagging: true});
  await decide(PO.number);
  await screen.findByText('PO-10482 approved');
  await pullToRefresh();
  await expectOnCard(PO.number, 'Sent, not confirmed');
  expect(screen.getByRole('tab', {name: 'Approvals, 3'})).toBeVisible();

  await app.office.lagPending({lagging: false});
  await app.office.routeAgain({id: PO.id});
  await screen.findByRole('tab', {name: 'Approvals, 4'});
  await decide(PO.number);
  await expectNoCard(PO.number);
  expect(await applied(app.office)).toHaveLength(2);
});

test('in a chain A, B, A with one routing time, my second step reopens it', async () => {
  await open({features: null});
  const {id, routedAt} = await app.office.routeDocument({
    docNumber: 'ABA-1',
    steps: [step(1, ME), step(2, 'Rahul Mehta')],
  });
  await decide('ABA-1');
  await screen.findByText('ABA-1 approved');
  await app.office.addFault({
    route: 'listApprovals',
    kind: 'rewrite',
    rowFields: {routedAt},
    count: 'always',
  });
  await app.office.routeAgain({id});
  await screen.findByRole('tab', {name: 'Approvals, 5'});
  await openItem('ABA-1');
  expect(queryButton('Approve')).toBeEnabled();
});

test('two later approvers who share an order are both named', async () => {
  await open();
  await app.office.routeDocument({
    docNumber: 'TWO-1',
    steps: [step(1, ME), step(2, 'Ann Lee'), step(2, 'Bo Chan')],
  });
  await decide('TWO-1');
  await screen.findByText('TWO-1 approved');
  await openSegment('Approved');
  await expectOnCard('TWO-1', 'Now waiting for Ann Lee, Bo Chan');
});

test('buttons follow what the ERP allows', async () => {
  await open();
  await app.office.routeDocument({docNumber: 'ONE-1', actions: ['approve']});
  await openItem('ONE-1');
  expect(queryButton('Approve')).toBeEnabled();
  expect(queryButton('Reject')).toBeNull();
});

test('Sign out tells unsent, possibly arrived and refused decisions apart', async () => {
  await open();
  const other = (await app.office.state()).pending.find(
    ({id}) => id !== PO.id && id !== INVOICE.id,
  );
  await onDecide({kind: 'status', status: 422, detail: 'No budget.'});
  await decide(PO.number);
  await screen.findByText('No budget.');
  await onDecide({kind: 'loseReply', count: 'always'});
  await decide(INVOICE.number);
  await screen.findByText(/Your queued decisions are safe/);
  await setOnline(false);
  await decide(other.docNumber);
  await openTab('Profile');
  await press('Sign out');
  await screen.findByText(/Not sent yet: 1 decision/);
  screen.getByText(/Not confirmed: 1 decision. This may have arrived/);
  screen.getByText(/Not applied by the ERP: 1 decision/);
});

test('a failure is still in the summary when the rest of the queue goes later', async () => {
  await open();
  await setOnline(false);
  await decide(PO.number);
  await decide(INVOICE.number);
  await onDecide({kind: 'status', status: 422, detail: 'No budget.'});
  await onDecide({kind: 'status', status: 503});
  await setOnline(true);
  await screen.findByText('1 of 2 decisions was not applied');
  expect(await applied(app.office)).toHaveLength(1);
});

test('a queue that goes out during a new sign-in is reported', async () => {
  await open();
  await setOnline(false);
  await decide(PO.number);
  await app.revokeSession();
  await setOnline(true);
  await app.signIn('Approver');
  await screen.findByText('PO-10482 approved');
});

test('the blocking screen has no toast that leads nowhere', async () => {
  await open();
  await onDecide({kind: 'status', status: 403, reason: 'mobileDisabled'});
  await openItem(PO.number);
  await press('Approve');
  await press('Confirm approval');
  await screen.findByRole('button', {name: 'Try again'});
  expect(queryButton('Next')).toBeNull();
});
