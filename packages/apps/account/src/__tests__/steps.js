import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {openTab, press, type} from '../../../../../test/app';

export const DRAFT = 'Taxi to the airport';

export const onSignIn = () => screen.findByRole('button', {name: 'Sign in'});

export async function saveDraft() {
  await openTab('Requests');
  await press('New request');
  await press('Expense claim');
  await type('Title', DRAFT);
  await press('Save draft');
  await screen.findByText('Draft saved');
}

export async function approve({docNumber}) {
  await openTab('Approvals');
  await press(new RegExp(docNumber));
  await press('Approve');
  await press('Confirm approval');
}

/** As the Approver: a draft, and a decision that the ERP is too busy to take until its faults are cleared. */
export async function leaveWorkUnsent(app) {
  const [item] = (await app.office.state()).pending;
  await app.open('Approver');
  await saveDraft();
  await app.office.addFault({
    route: 'decide',
    kind: 'status',
    status: 503,
    retryAfter: 600,
    count: 'always',
  });
  await approve(item);
  await screen.findByRole('button', {name: 'Send now'});
  return item;
}

export async function expectWorkKept(app, item) {
  await waitFor(async () =>
    expect((await app.office.ledger()).decisions).toMatchObject([
      {itemId: item.id, account: 'approver'},
    ]),
  );
  await openTab('Requests');
  expect(await screen.findByText(DRAFT)).toBeVisible();
}

export async function signOut(confirmation = 'Sign out') {
  await openTab('Profile');
  await press('Sign out');
  await screen.findByText('Sign out?');
  const buttons = screen.getAllByRole('button', {name: confirmation});
  fireEvent.press(buttons.at(-1));
}
