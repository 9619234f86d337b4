import {appNavigation, files, safeName} from '@companion/core';
import {act, screen, waitFor} from '@testing-library/react-native';
import {press, setOnline, setUpApp} from '../../../../../test/app';
import {phone} from '../../../../../test/native/phone';
import {prefetcher, selectOfflineSummary} from '../files/offlineFiles';
import {openItem} from './steps';

const app = setUpApp();
beforeEach(() => app.office.reset({pending: 0, history: 0}));

const PNG = Buffer.from('\x89PNG pixels IEND\xaeB`\x82', 'latin1');
const PDF = Buffer.from('%PDF-1.4 /Type /Page /Type /Page %%EOF');
const file = (name, type, bytes) => ({
  id: name,
  name,
  type,
  base64: Buffer.from(bytes).toString('base64'),
});
const workspace = () => app.session.getState().workspace;
const summary = () => selectOfflineSummary(workspace().getState());
const expectReady = (ready, total) =>
  waitFor(() =>
    expect(summary()).toEqual({ready, total, isDownloading: false}),
  );
const shownImage = async name =>
  phone.readUri((await screen.findByLabelText(name)).props.source.uri);

test('a claim’s files are fetched ahead, and open offline after a restart', async () => {
  await app.office.routeDocument({
    docNumber: 'EXP-1',
    requesterName: 'Ada Okafor',
    amount: '42.50',
    currency: 'EUR',
    lines: [
      {description: 'Taxi', attachmentId: 'taxi.png'},
      {description: 'Lunch', receiptMissing: true},
    ],
    files: [
      file('taxi.png', 'image/png', PNG),
      file('Agenda.pdf', 'application/pdf', PDF),
      file('Sums.xlsx', 'application/vnd.ms-excel', 'cells'),
    ],
  });
  await app.open();
  await expectReady(1, 1);
  expect(await app.callsTo('attachment')).toHaveLength(2);

  await setOnline(false);
  await app.restart();
  await openItem('EXP-1');
  await screen.findByText('No receipt');
  await press('Open the attachment for Taxi');
  expect(await shownImage('taxi.png')).toEqual(PNG);
  await press('Share or print');
  await waitFor(() =>
    expect(phone.shared()).toMatchObject([{name: 'taxi.png', bytes: PNG}]),
  );
  await press('Back');
  await press(/^Agenda\.pdf/);
  await screen.findByText('Page 1 of 2');
  await press('Back');
  await press(/^Sums\.xlsx/);
  await screen.findByText('This app can’t open this type of file');
  await press('Back');
  await press('View PDF');
  await screen.findByText(/42\.50.* · Ada Okafor$/);
});

test('a page that poses as an image is never kept, and its document is not ready offline', async () => {
  await app.office.routeDocument({
    docNumber: 'EXP-1',
    files: [file('taxi.png', 'image/png', '<html>')],
  });
  await app.open();
  await openItem('EXP-1');
  await press(/^taxi\.png/);
  await screen.findByText('What arrived was not a whole image.');
  await waitFor(() =>
    expect(Object.keys(phone.files())).toEqual([
      expect.stringMatching(/\.pdf$/),
    ]),
  );
  await expectReady(0, 1);
});

test('only the 100 most urgent are fetched ahead, until all are asked for', async () => {
  const pdf = PDF.toString('base64');
  await app.office.routeDocuments({count: 103, pdf});
  await app.open();
  await expectReady(100, 103);
  expect(await app.callsTo('pdf')).toHaveLength(100);

  await act(async () => phone.setConnection({metered: true}));
  await act(workspace().dispatch(prefetcher).downloadAll);
  await expectReady(103, 103);
});

test('a PDF as 0.1.0 stored it opens offline at its page, and a file with no entry is removed', async () => {
  const {id, version} = await app.office.routeDocument({docNumber: 'OLD-1'});
  phone.setConnection({metered: true});
  await app.open();
  await screen.findByText('OLD-1');
  const {owner, stores} = workspace().services;
  const key = JSON.stringify([id, version ?? 'v1']);
  stores.notes.set(
    'pdfs',
    JSON.stringify({
      [key]: {bytes: PDF.length, fetchedAt: Date.now(), used: 1, page: 2},
    }),
  );
  await files.write(`${owner}/pdfs/${safeName(key)}.pdf`, new Blob([PDF]));
  await files.write(`${owner}/pdfs/stray.pdf`, new Blob([PDF]));

  await setOnline(false);
  await app.restart();
  await openItem('OLD-1');
  await press('View PDF');
  await screen.findByText('Page 2 of 2');
  await waitFor(() => expect(Object.keys(phone.files())).toHaveLength(1));
});

test('a file that is only on the phone opens with no call, whole across its parts', async () => {
  await app.open();
  const photo = Buffer.concat([PNG, Buffer.alloc(2_000_001, 'abcdefg')]);
  const path = `${workspace().services.owner}/photo`;
  await files.write(path, new Blob([photo]));
  act(() =>
    appNavigation.navigate('FileViewer', {
      file: {path, name: 'Note.png', type: 'image/png'},
    }),
  );
  expect((await shownImage('Note.png')).equals(photo)).toBe(true);
  expect(await app.callsTo('attachment')).toEqual([]);
});
