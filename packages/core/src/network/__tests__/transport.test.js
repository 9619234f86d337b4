import {
  EMPLOYEE,
  ERP,
  failureOf,
  json,
  network,
  setUpOtherCompany,
} from './otherCompany';
import {gzipSync} from 'node:zlib';
import {routes} from '@companion/contract';
import {phone} from '../../../../../test/native/phone';
import {files} from '../../device/files';
import {fetchFile} from '../../files/fetchFile';
import {ErpError} from '../failure';

const acme = setUpOtherCompany();
beforeEach(acme.open);

const PDF = Buffer.from('%PDF-1.7 \xff\x00', 'latin1');
const download = (onProgress = () => {}) =>
  acme
    .client()
    .download(`https://${ERP}/a.pdf`, 'application/pdf', {onProgress});
const portal = reply =>
  reply.writeHead(200, {'Content-Type': 'text/html'}).end('<h1>Wi-Fi</h1>');
const register = () =>
  acme.client().call(routes.registerDevice, {
    body: {token: 't', platform: 'ios', kinds: []},
  });

async function upload() {
  await files.write('note', new Blob([PDF]));
  return acme
    .client()
    .upload({id: 'f', path: 'note', name: 'note.pdf', type: 'application/pdf'});
}

/** Resolves to the reply, unanswered, once the call has arrived. */
const hold = path => new Promise(resolve => (acme.answers[path] = resolve));

test('no call carries cookies or may be cached', () => {
  expect(network.attempts).not.toEqual([]);
  for (const {withCredentials, headers} of network.attempts) {
    expect(withCredentials).toBe(false);
    expect(headers['cache-control']).toBe('no-store');
  }
});

test('the platform limits a call too, and a file more loosely, for when timers are stopped', async () => {
  acme.answers['/a.pdf'] = reply => reply.end(PDF);
  acme.answers['/api/files/f'] = json({uri: `https://${ERP}/f`});
  await acme.getProfile();
  await download();
  await upload();
  expect(network.attempts.slice(-3).map(({timeout}) => timeout)).toEqual([
    35_000, 900_000, 900_000,
  ]);
});

test('a JSON body is the same when it is sent again after a 401', async () => {
  acme.answers['/api/devices'] = reply => reply.writeHead(204).end();
  acme.expireToken();
  await register();
  const sent = [
    'application/json',
    '{"token":"t","platform":"ios","kinds":[]}',
  ];
  expect(
    acme
      .callsTo('/api/devices')
      .map(({headers, body}) => [headers['content-type'], body]),
  ).toEqual([sent, sent]);
});

test('an upload reaches the platform as parts, with the content type left to it', async () => {
  acme.answers['/api/files/f'] = json({uri: `https://${ERP}/f`});
  acme.expireToken();
  await upload();
  const sent = network.attempts.filter(({method}) => method === 'PUT');
  expect(sent).toHaveLength(2);
  for (const {headers, data} of sent) {
    expect(headers).not.toHaveProperty('content-type');
    const [part] = data.getParts();
    expect(part).toMatchObject({
      fieldName: 'file',
      name: 'note.pdf',
      type: 'application/pdf',
    });
    expect(phone.readUri(part.uri)).toEqual(PDF);
  }
});

test('a download gives its bytes and its progress', async () => {
  acme.answers['/a.pdf'] = reply => reply.end(PDF);
  const onProgress = jest.fn();
  const blob = await download(onProgress);
  expect(Buffer.from(await blob.arrayBuffer())).toEqual(PDF);
  expect(onProgress).toHaveBeenLastCalledWith(PDF.length, PDF.length);
});

test('a refused download is read from its bytes', async () => {
  const problem = {reason: 'archived', detail: 'Archivé ✓'};
  acme.answers['/a.pdf'] = json(problem, 410);
  expect(await failureOf(download())).toEqual({
    kind: 'refused',
    status: 410,
    problem,
  });
});

test('a file that gzip made longer is whole, though Android counts the longer size', async () => {
  const packed = gzipSync(PDF);
  expect(packed.length).toBeGreaterThan(PDF.length);
  acme.answers['/a.pdf'] = reply =>
    reply
      .writeHead(200, {
        'Content-Encoding': 'gzip',
        'Content-Length': packed.length,
      })
      .end(packed);
  const store = jest.fn();
  await fetchFile(
    acme.client(),
    {url: `https://${ERP}/a.pdf`, type: 'application/pdf', bytes: PDF.length},
    {onProgress() {}, store},
  );
  expect(Buffer.from(await store.mock.calls[0][0].arrayBuffer())).toEqual(PDF);
});

test('a progress listener can stop a download', async () => {
  acme.answers['/a.pdf'] = reply =>
    reply.writeHead(200, {'Content-Length': 999}).write(PDF);
  const tooLarge = download((_, bytes) => {
    throw new ErpError({kind: 'tooLarge', bytes, limit: 100});
  });
  expect(await failureOf(tooLarge)).toEqual({
    kind: 'tooLarge',
    bytes: 999,
    limit: 100,
  });
});

test('a captive portal’s page is no answer, even to a call that returns nothing', async () => {
  acme.answers['/api/me'] = acme.answers['/api/devices'] = portal;
  expect(await failureOf(acme.getProfile())).toEqual({kind: 'offline'});
  expect(await failureOf(register())).toEqual({kind: 'offline'});
});

test('a call ends when the connection goes', async () => {
  const arrived = hold('/api/me');
  const failure = failureOf(acme.getProfile());
  await arrived;
  phone.setConnection({online: false});
  expect(await failure).toEqual({kind: 'offline'});
});

describe('the 30-second limit', () => {
  beforeEach(() =>
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']}),
  );

  test('lets an answer through just before it', async () => {
    const arrived = hold('/api/me');
    const profile = acme.getProfile();
    const reply = await arrived;
    jest.advanceTimersByTime(29_999);
    json(EMPLOYEE)(reply);
    expect(await profile).toEqual(EMPLOYEE);
  });

  test('ends a silent call, and closes its connection', async () => {
    const arrived = hold('/api/me');
    const failure = failureOf(acme.getProfile());
    const reply = await arrived;
    const closed = new Promise(resolve => reply.on('close', resolve));
    jest.advanceTimersByTime(30_000);
    expect(await failure).toEqual({kind: 'timeout'});
    await closed;
  });

  test('counts the refresh that a call waits for, and a silent refresh ends no session', async () => {
    const grant = acme.answers['/token'];
    const arrived = hold('/api/me');
    const refreshing = hold('/token');
    const failure = failureOf(acme.getProfile());
    const reply = await arrived;
    jest.advanceTimersByTime(20_000);
    json({}, 401)(reply);
    await refreshing;
    jest.advanceTimersByTime(10_000);
    expect(await failure).toEqual({kind: 'timeout'});

    await jest.advanceTimersByTimeAsync(20_000);
    Object.assign(acme.answers, {'/token': grant, '/api/me': json(EMPLOYEE)});
    acme.expireToken();
    expect(await acme.getProfile()).toEqual(EMPLOYEE);
  });

  test('spares a download while bytes arrive', async () => {
    const arrived = hold('/a.pdf');
    let onProgress;
    const failure = failureOf(download(() => onProgress()));
    const reply = await arrived;
    for (let chunk = 0; chunk < 3; chunk++) {
      jest.advanceTimersByTime(29_000);
      await new Promise(resolve => {
        onProgress = resolve;
        reply.write(PDF);
      });
    }
    jest.advanceTimersByTime(30_000);
    expect(await failure).toEqual({kind: 'timeout'});
  });

  test('spares an upload while bytes leave', async () => {
    const arrived = hold('/api/files/f');
    const uploaded = upload();
    const reply = await arrived;
    for (let sent = 1; sent <= 3; sent++) {
      jest.advanceTimersByTime(29_000);
      network.reportUpload(sent, 3);
    }
    json({uri: `https://${ERP}/f`})(reply);
    expect(await uploaded).toEqual({uri: `https://${ERP}/f`});
  });
});
