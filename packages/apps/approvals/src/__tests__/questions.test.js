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
import {
  applied,
  expectOnCard,
  findCard,
  openItem,
  PO,
  queryButton,
} from './steps';

const app = setUpApp();
const posted = async () => (await app.office.ledger()).messages;
const onAsk = fault => app.office.addFault({route: 'askQuestion', ...fault});

async function open(options) {
  await app.office.reset({pending: 4, history: 0, ...options});
  phone.setConnection({metered: true});
  await app.open();
  await openItem(PO.number);
}
async function ask(text = ' Which project? ') {
  await press('Ask');
  await type('Question', text);
  await press('Send question');
}

test('a question asked offline outlasts a restart and a lost reply, and is posted once', async () => {
  await open();
  await setOnline(false);
  await press('Ask');
  await type('Question', '  ');
  expect(queryButton('Send question')).toBeDisabled();
  await press('Close');
  await ask();
  await press('Cancel question');
  await press('Ask');
  expect(screen.getByLabelText('Question')).toHaveDisplayValue(
    'Which project?',
  );
  await press('Send question');
  await screen.findByText('Not sent yet');
  expect(queryButton('Ask')).toBeNull();

  await app.restart();
  await expectOnCard(PO.number, 'Waiting for an answer');
  expect(phone.badge()).toBe(4);
  await openTab('Profile');
  await press('Sign out');
  await screen.findByText(/Not sent yet: 1 question/);
  await press('Close');

  await onAsk({kind: 'loseReply'});
  await setOnline(true);
  await waitFor(async () =>
    expect(await app.callsTo('askQuestion')).toHaveLength(2),
  );
  expect(await posted()).toMatchObject([
    {refId: PO.id, text: 'Which project?'},
  ]);
  await openTab('Approvals');
  await openItem(PO.number);
  await screen.findByText('Question from Maya Okafor');
  await app.office.answerQuestion({id: PO.id, text: 'Harbour'});
  await foreground();
  await screen.findByText('“Harbour”');
  expect(screen.queryByText('Waiting for an answer')).toBeNull();
});

test('a refused question stays in sight with its text, after its document has gone', async () => {
  await open();
  await setOnline(false);
  await ask();
  await press('Back');
  await app.office.withdrawDocument({id: PO.id});
  await setOnline(true);
  await screen.findByText('Your question on PO-10482 was not posted');
  await app.restart();
  await screen.findByText('Your question: Which project?');
  await press('Dismiss');
  await waitFor(() => expect(screen.queryByText(/^Your question:/)).toBeNull());
  expect(await posted()).toEqual([]);
});

test('a refused repeat of a question that had arrived is no failure', async () => {
  await open();
  await onAsk({kind: 'loseReply'});
  await onAsk({kind: 'status', status: 409, reason: 'alreadyDecided'});
  await ask();
  await waitFor(async () =>
    expect(await app.callsTo('askQuestion')).toHaveLength(2),
  );
  await screen.findByRole('button', {name: 'Ask'});
  expect(screen.queryByText(/was not posted/)).toBeNull();
  screen.getByText('“Which project?”');
});

test.each([
  ['follows its question, through a failure', 1, 1],
  ['stops waiting for a question that keeps failing', 'always', 0],
])('a decision %s', async (_, count, posts) => {
  await open();
  await setOnline(false);
  await ask();
  await press('Approve');
  await press('Confirm approval');
  await onAsk({kind: 'status', status: 503, count});
  await setOnline(true);
  await waitFor(async () => {
    await foreground();
    expect(await applied(app.office)).toHaveLength(1);
  });
  expect(await posted()).toHaveLength(posts);
});

test('a question that keeps getting no clear answer can be given up from the list', async () => {
  await open();
  await onAsk({kind: 'replace', status: 404, count: 'always'});
  await ask();
  await press('Back');
  await waitFor(async () => {
    await foreground();
    screen.getByText(/It may have arrived already/);
  });
  await press('Stop trying');
  await openItem(PO.number);
  await press('Ask');
  expect(screen.getByLabelText('Question')).toHaveDisplayValue(
    'Which project?',
  );
});

test('a server that offers no messages gets no Ask', async () => {
  await open({features: null});
  await screen.findByRole('button', {name: 'Approve'});
  expect(queryButton('Ask')).toBeNull();
  await press('Back');
  await findCard(PO.number);
});

test('a damaged question is reported, and kept until it is dismissed', async () => {
  await open();
  await setOnline(false);
  await ask();
  const store = phone.storeEndingIn('-unsent');
  app.kill();
  phone.writeStore(store, 'question/other', '{"format":1,"rec');
  await app.launch();
  await screen.findByText(/1 saved question is damaged/);
  expect(phone.stores()[store]).toHaveProperty('question/other');
  await openTab('Profile');
  await press('Sign out');
  await screen.findByText(/Not confirmed: 1 damaged decision or question/);
  await press('Cancel');
  await openTab('Approvals');

  await press('Dismiss');
  await waitFor(() => expect(screen.queryByText(/is damaged/)).toBeNull());
  await app.restart();
  await expectOnCard(PO.number, 'Waiting for an answer');
  expect(screen.queryByText(/is damaged/)).toBeNull();
});
