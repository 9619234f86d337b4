import {screen} from '@testing-library/react-native';
import {version} from '../../../../../package.json';
import {openTab, press, setUpApp} from '../../../../../test/app';
import {phone} from '../../../../../test/native/phone';
import {onSignIn} from './steps';

const app = setUpApp();

const INACTIVE = 'Your account is not active; contact your administrator.';

test.each([' demo ', 'erp.demo.example', 'https://ERP.demo.example/'])(
  '%j finds the company',
  async typed => {
    await app.launch();
    await app.connect(typed);
    expect(await screen.findByText('Harbourline Engineering')).toBeVisible();
  },
);

test.each([
  ['NOPE', 'Unknown company'],
  ['nomobile', 'Mobile access not enabled'],
  ['  ', 'Enter your company code or server address.'],
])('%j stays on Company Connect with "%s"', async (typed, message) => {
  await app.launch();
  await app.connect(typed);
  expect(await screen.findByText(message)).toBeVisible();
  await app.restart();
  expect(screen.getByRole('button', {name: 'Continue'})).toBeVisible();
});

test.each([
  [{kind: 'loseRequest'}, /Check your connection/],
  [{kind: 'captivePortal'}, /Check your connection/],
  [{kind: 'status', status: 503}, /having trouble/],
])(
  'a resolver that fails with %j is not "Unknown company"',
  async (fault, message) => {
    await app.office.addFault({route: 'resolver', ...fault});
    await app.launch();
    await app.connect();
    expect(await screen.findByText(message)).toBeVisible();
    await press('Continue');
    await onSignIn();
  },
);

test.each([
  ['the login page', 'Inactive account', () => {}],
  [
    'the API',
    'Employee',
    () =>
      app.office.addFault({
        route: 'getProfile',
        kind: 'status',
        status: 403,
        reason: 'accountInactive',
      }),
  ],
])(
  'an account that %s calls inactive does not get in',
  async (_, account, arrange) => {
    await arrange();
    await app.launch();
    await app.connect();
    await app.signIn(account);
    expect(await screen.findByText(INACTIVE)).toBeVisible();
    await app.restart();
    await onSignIn();
  },
);

test('the session outlives a restart, with no connection too', async () => {
  const helpContact = 'IT service desk, extension 4400';
  await app.office.addFault({
    route: 'resolver',
    kind: 'rewrite',
    fields: {helpContact},
    count: 'always',
  });
  await app.openBySigningIn('Employee');
  phone.setConnection({online: false});
  await app.restart();
  await openTab('Profile');
  expect(await screen.findByText('E-2317')).toBeVisible();
  expect(screen.getByText(version)).toBeVisible();
  expect(screen.getByText(helpContact)).toBeVisible();
});

test('a keychain that cannot be read yet costs nothing', async () => {
  await app.openBySigningIn('Employee');
  phone.lockKeychain();
  await app.restart();
  await screen.findByText('The app could not open its storage');
  phone.lockKeychain(false);
  await press('Retry');
  expect(await screen.findByRole('tab', {name: /^Requests/})).toBeVisible();
});
