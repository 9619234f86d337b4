import {screen, waitFor} from '@testing-library/react-native';
import {setOnline, setUpApp} from '../../../../../test/app';
import {applied, decide, expectHeld, INVOICE, PO} from './steps';

const app = setUpApp();

beforeEach(async () => {
  await app.office.reset({pending: 3, history: 0});
  await app.open();
});

test('decisions that met an ended session are said not to be sent, and go after a sign-in', async () => {
  await setOnline(false);
  await decide(PO.number);
  await decide(INVOICE.number);
  await app.revokeSession();
  // The session ends only after the first decision has had its 401.
  await app.office.addFault({route: 'token', kind: 'hold'});
  await setOnline(true);
  await expectHeld(app.office, 1);
  await waitFor(async () =>
    expect(await app.callsTo('decide')).toHaveLength(1),
  );
  await app.office.release();
  await screen.findByText('Your session has ended. Sign in again.');
  await app.restart();
  await screen.findByText('2 decisions are not sent. Sign in to send them.');
  await app.signIn('Approver');
  await screen.findByText('2 decisions sent');
  expect(await applied(app.office)).toHaveLength(2);
});
