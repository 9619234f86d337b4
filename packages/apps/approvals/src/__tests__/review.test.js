import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {View} from 'react-native';
import {
  foreground,
  press,
  setOnline,
  setUpApp,
  type,
} from '../../../../../test/app';
import {phone} from '../../../../../test/native/phone';
import {applied, findCard, queryButton} from './steps';

const app = setUpApp();
const expectAt = async (position, number) => {
  await screen.findByText(position);
  await screen.findByRole('heading', {name: number});
};
const expectOutcomes = texts =>
  waitFor(() =>
    expect(
      screen
        .getAllByTestId('outcome')
        .map(row => within(row).getByText(/./).props.children),
    ).toEqual(texts),
  );
const expectApplied = ids =>
  waitFor(async () =>
    expect((await applied(app.office)).map(({itemId}) => itemId)).toEqual(ids),
  );
async function approve() {
  await press('Approve');
  await press('Confirm approval');
}

/** DOC-1 is the longest overdue, so they are listed in order. */
async function startReview(contents) {
  await app.office.reset({pending: 0, history: 0});
  const ids = [];
  for (const [index, content] of contents.entries()) {
    const {id} = await app.office.routeDocument({
      docNumber: `DOC-${index + 1}`,
      dueAt: `2020-01-0${index + 1}T00:00:00Z`,
      ...content,
    });
    ids.push(id);
  }
  phone.setConnection({metered: true});
  await app.open();
  await findCard('DOC-1');
  await press(/^Review/);
  await expectAt(`1 of ${ids.length}`, 'DOC-1');
  return ids;
}

test('Review passes over what has gone, and its summary follows queued decisions to their end', async () => {
  const [one, two, three, , five] = await startReview([{}, {}, {}, {}, {}]);
  await app.office.withdrawDocument({id: two});
  await foreground();
  await waitFor(() => expect(phone.badge()).toBe(4));
  await setOnline(false);
  await approve();
  await expectAt('3 of 5', 'DOC-3');
  await approve();
  await press('Skip');
  await expectAt('5 of 5', 'DOC-5');
  await press('Reject');
  await type('Comment', 'No');
  await press('Confirm rejection');
  await expectOutcomes([
    '3 saved, waiting to be sent',
    '1 skipped, and still waiting for you',
    '1 no longer needed your decision',
  ]);

  await app.office.decideElsewhere({id: three});
  await act(async () => phone.setAppState('background'));
  await foreground();
  await setOnline(true);
  await expectOutcomes([
    '1 not applied',
    '1 approved',
    '1 rejected',
    '1 skipped, and still waiting for you',
    '1 no longer needed your decision',
  ]);
  screen.getByText('DOC-3: Already decided by someone else.');
  await expectApplied([one, five]);
  await press('Back to the list');
  await findCard('DOC-4');
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('Review stays in the PDF, past a document that has none, and Back leads out', async () => {
  await startReview([{}, {pdf: null}, {}]);
  await press('View PDF');
  await screen.findByText(/^Page 1 of/);
  await approve();
  await expectAt('2 of 3', 'DOC-2');
  screen.getByText('Details');
  await press('Skip');
  await expectAt('3 of 3', 'DOC-3');
  await screen.findByText(/^Page 1 of/);
  await press('Back');
  await screen.findByRole('button', {name: 'View PDF'});
  await press('Back');
  await screen.findByLabelText('Search approvals');
  expect(screen.queryByText('3 of 3')).toBeNull();
});

test('a document that changes or ends on screen cannot be decided as it was', async () => {
  const [one] = await startReview([{}, {}]);
  await app.office.changeDocument({id: one, amount: '9.00'});
  await foreground();
  await screen.findByText(/You are looking at the old version/);
  expect(queryButton('Approve')).toBeDisabled();
  await app.office.withdrawDocument({id: one});
  await foreground();
  await screen.findByText(/withdrawn by its requester/);
  await press('Next');
  await expectAt('2 of 2', 'DOC-2');
  expect(screen.queryByText(/old version|withdrawn/)).toBeNull();
  expect(queryButton('Approve')).toBeEnabled();
});

test('Undo comes back to the document with its comment, and a restart sends only what was left', async () => {
  const [one] = await startReview([{}, {}]);
  await press('Reject');
  await type('Comment', 'Wrong one');
  await press('Confirm rejection');
  await expectAt('2 of 2', 'DOC-2');
  await press('Undo');
  await expectAt('1 of 2', 'DOC-1');
  await press('Reject');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Wrong one');
  await press('Close');

  await approve();
  await screen.findByText('Approval of DOC-1 saved');
  expect(await app.callsTo('decide')).toEqual([]);
  await app.restart();
  await expectApplied([one]);
  expect(await applied(app.office)).toMatchObject([{action: 'approve'}]);
  expect(queryButton('Undo')).toBeNull();
});

test('the next decision, or leaving the app, sends a held one and ends its Undo', async () => {
  const [one, two] = await startReview([{}, {}, {}]);
  await approve();
  await expectAt('2 of 3', 'DOC-2');
  await approve();
  await expectApplied([one]);
  screen.getByText('Approval of DOC-2 saved');
  await act(async () => phone.setAppState('background'));
  expect(queryButton('Undo')).toBeNull();
  await expectApplied([one, two]);
});

test('a double tap on Skip passes one document, not two', async () => {
  // Jest lays nothing out.
  View.prototype.getBoundingClientRect = () => ({x: 0, y: 0});
  await startReview([{}, {}, {}]);
  function skipAt(timestamp) {
    fireEvent(queryButton('Skip'), 'pressIn');
    fireEvent.press(queryButton('Skip'), {
      nativeEvent: {changedTouches: [], pageX: 0, pageY: 0, timestamp},
    });
  }
  skipAt(1000);
  skipAt(1200);
  await expectAt('2 of 3', 'DOC-2');
  skipAt(2000);
  await expectAt('3 of 3', 'DOC-3');
});
