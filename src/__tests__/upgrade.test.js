// The fixture is what 0.1.0 left on a phone after an approver had used it: its stores, and its files' paths.
import {screen, waitFor} from '@testing-library/react-native';
import {
  applied,
  cards,
  expectOnCard,
  openItem,
} from '../../packages/apps/approvals/src/__tests__/steps';
import {
  sees,
  tap,
  tapText,
} from '../../packages/apps/requests/src/__tests__/steps';
import {files} from '../../packages/core/src/device/files';
import {openKeyValueStore} from '../../packages/core/src/device/keyValue';
import {openTab, press, setOnline, setUpApp} from '../../test/app';
import {phone} from '../../test/native/phone';
import {storeSession} from '../../test/storeSession';
import old from './fixtures/phone-0.1.0.json';

const app = setUpApp();

const LOST = 'Some work may be lost';
const UNSENT = Object.keys(old.stores).find(name => name.endsWith('-unsent'));
const records = Object.values(old.stores[UNSENT]).map(
  text => JSON.parse(text).record,
);

beforeEach(async () => {
  await app.office.reset({pending: 4, history: 0, features: null});
  await storeSession(app.erp, 'Approver');
  for (const [name, entries] of Object.entries(old.stores)) {
    const store = await openKeyValueStore(name);
    Object.entries(entries).forEach(([key, value]) => store.set(key, value));
  }
  for (const path of old.files) {
    await files.write(path, new Blob(['%PDF-1.7 %%EOF']));
  }
  phone.setConnection({online: false});
});

test('all of it opens offline, and is then sent as it was', async () => {
  await app.launch();
  await screen.findByRole('tab', {name: 'Approvals, 2'});
  await app.restart();
  await expectOnCard('PO-10482', 'Not applied');
  await sees('No budget.');
  await expectOnCard('INV-20931', 'Your rejection');
  await expectOnCard('INV-20944', 'Your approval');
  expect(cards()).toHaveLength(4);
  expect(screen.queryByText(LOST)).toBeNull();
  await openItem('PO-10497');
  await press('Reject');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue(
    'Ask for a second quote',
  );
  await press('Close');
  await press('Back');
  await openTab('Requests');
  await sees('2 days');
  await sees('EUR 1,234.50');
  expect(Object.keys(phone.files())).toHaveLength(old.files.length);

  await setOnline(true);
  await waitFor(async () =>
    expect(await applied(app.office)).toMatchObject(
      records
        .filter(({syncState}) => syncState === 'queued')
        .map(({itemId, clientId, action}) => ({itemId, clientId, action})),
    ),
  );
  await tapText('Not confirmed');
  await tap('Try again');
  await sees('Timeline');
  await tap('Back');
  await tapText('Taxi');
  await tap('Edit');
  await tap('Submit');
  await sees('Timeline');
  const {requests, uploads} = await app.office.ledger();
  const [form, claim] = await Promise.all(
    requests.map(({id}) => app.office.request({id})),
  );
  expect(form).toMatchObject(records.find(one => one.unconfirmed).unconfirmed);
  expect(claim.payload).toMatchObject({total: '1234.50'});
  expect(uploads).toMatchObject([{name: 'till.jpg'}]);
});

test('unsent work that was already damaged is reported', async () => {
  phone.damageStore(UNSENT, 2);
  await app.launch();
  await screen.findByText(LOST);
  expect(Object.keys(phone.stores()).join()).not.toMatch(/recover|discard/);
});
