import {appNavigation} from '@companion/core';
import {Text} from '@companion/ui';
import {act, screen} from '@testing-library/react-native';
import {modules} from '../../../../../src/App';
import {foreground, press, setUpApp} from '../../../../../test/app';

let isBroken;
function Fragile() {
  if (isBroken) {
    throw new Error('Broken on purpose');
  }
  return <Text>Mended</Text>;
}

const app = setUpApp([...modules, {name: 'fragile', screens: {Fragile}}]);
beforeEach(() => app.office.reset({pending: 3, history: 0}));
afterEach(() => jest.restoreAllMocks());

test('a malformed row costs that row, and the list says so', async () => {
  await app.office.addFault({
    route: 'listApprovals',
    kind: 'malformedRow',
    count: 'always',
  });
  await app.open();
  expect(await screen.findByText(/^1 item could not be read/)).toBeVisible();
  expect(screen.getAllByTestId('card')).toHaveLength(2);
});

test('a 403 for any other reason concerns that call only', async () => {
  await app.office.setFeatures({features: null});
  await app.open();
  await app.office.addFault({
    route: 'listApprovals',
    kind: 'status',
    status: 403,
    detail: 'Not during the audit.',
    count: 'always',
  });
  await foreground();
  expect(await screen.findByText('Not during the audit.')).toBeVisible();
  expect(screen.getAllByTestId('card')).toHaveLength(3);
});

test('a screen that cannot be drawn offers a way back, and another try', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  isBroken = true;
  await app.open();
  act(() => appNavigation.navigate('Fragile'));
  await screen.findByText('This screen could not be shown');
  await press('Go back');
  expect(await screen.findAllByTestId('card')).toHaveLength(3);

  act(() => appNavigation.navigate('Fragile'));
  isBroken = false;
  await press('Retry');
  expect(screen.getByText('Mended')).toBeVisible();
});
