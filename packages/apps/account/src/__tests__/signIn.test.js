import {screen} from '@testing-library/react-native';
import {openTab, setUpApp} from '../../../../../test/app';

const app = setUpApp();

test('an unknown code stays on Company Connect', async () => {
  await app.launch();
  await app.connect('NOPE');
  expect(await screen.findByText('Unknown company')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Continue'})).toBeVisible();
});

test('the session outlives a restart', async () => {
  await app.open('Employee');
  await app.restart();
  await openTab('Profile');
  expect(await screen.findByText('Employee number')).toBeVisible();
});
