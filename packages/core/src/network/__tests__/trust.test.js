import {
  EMPLOYEE,
  ERP,
  failureOf,
  json,
  listed,
  LOGIN,
  network,
  pinsOf,
  RESOLVER,
  setUpOtherCompany,
  STRANGER,
} from './otherCompany';
import {routes} from '@companion/contract';
import {Platform} from 'react-native';
import {phone} from '../../../../../test/native/phone';
import {build} from '../../device/build';

const syncing = {
  name: 'syncing',
  sync:
    () =>
    (_dispatch, _getState, {client}) =>
      client.call(routes.listLeaveTypes, {}),
};
const acme = setUpOtherCompany([syncing]);

const hostsTried = () => network.attempts.map(({url}) => new URL(url).hostname);
const download = url =>
  acme.client().download(url, 'application/pdf', {onProgress() {}});

function expectEveryCallPinned() {
  expect(network.attempts.map(({pins}) => pins)).toEqual(
    hostsTried().map(pinsOf),
  );
}

describe('pins', () => {
  test('are in place for the first byte to the resolver, the token endpoint and the ERP', async () => {
    await acme.open();
    expect(new Set(hostsTried())).toEqual(new Set([RESOLVER, LOGIN, ERP]));
    expectEveryCallPinned();
  });

  test('are in place again after a restart', async () => {
    await acme.open();
    network.attempts = [];
    await acme.launch();
    await acme.getProfile();
    expect(hostsTried()).toContain(ERP);
    expectEveryCallPinned();
  });

  test('are in place when the background task starts the app', async () => {
    await acme.open();
    acme.kill();
    acme.create();
    acme.expireToken();
    network.attempts = [];
    acme.received = [];
    acme.app.listenInBackground();
    await phone.runBackgroundTask({headless: true});
    expect(acme.callsTo('/token')).toHaveLength(1);
    expect(acme.callsTo('/api/leave-types')).toHaveLength(2);
    expectEveryCallPinned();
  });

  test.each(['ios', 'android'])(
    'follow a rotated key on %s, for every call that met it',
    async platform => {
      jest.replaceProperty(Platform, 'OS', platform);
      jest.replaceProperty(build, 'platform', platform);
      await acme.open();
      acme.record.origins[0] = listed(ERP, pinsOf('next'));
      acme.showKey(ERP, pinsOf('next')[0]);
      expect(await Promise.all([acme.getProfile(), acme.getProfile()])).toEqual(
        [EMPLOYEE, EMPLOYEE],
      );
    },
  );

  test.each([ERP, LOGIN])(
    'that %s does not match let nothing through, and end no session',
    async host => {
      await acme.open();
      acme.expireToken();
      acme.showKey(host, pinsOf('impostor')[0]);
      acme.received = [];
      expect(await failureOf(acme.getProfile())).toEqual({kind: 'pinMismatch'});
      expect(acme.callsTo('/companies/ACME')).not.toEqual([]);
      expect(acme.received.map(({headers}) => headers.host)).not.toContain(
        host,
      );

      acme.showKey(host, pinsOf(host)[1]);
      expect(await acme.getProfile()).toEqual(EMPLOYEE);
    },
  );

  test('are not blamed for a later loss of connection', async () => {
    await acme.open();
    acme.showKey(ERP, pinsOf('impostor')[0]);
    await failureOf(acme.getProfile());
    network.hosts.delete(ERP);
    expect(await failureOf(acme.getProfile())).toEqual({kind: 'offline'});
  });

  test('that the resolver does not match are named as the cause', async () => {
    await acme.launch();
    acme.showKey(RESOLVER, pinsOf('impostor')[0]);
    expect(await failureOf(acme.session.connect('acme'))).toEqual({
      kind: 'pinMismatch',
    });
    expect(acme.received).toEqual([]);
  });

  test('are not taken from a record that names another company', async () => {
    await acme.open();
    acme.record.code = 'OTHER';
    acme.record.origins[0] = listed(ERP, pinsOf('next'));
    acme.showKey(ERP, pinsOf('next')[0]);
    expect(await failureOf(acme.getProfile())).toEqual({kind: 'pinMismatch'});
  });

  test('are needed in pairs', async () => {
    const [pin] = pinsOf(ERP);
    acme.record.origins[0] = listed(ERP, [pin, pin]);
    expect(await failureOf(acme.open())).toEqual({kind: 'untrusted'});
    expect(hostsTried()).not.toContain(ERP);
  });

  test('that the platform refuses stop all contact with the company, until its record is corrected', async () => {
    acme.record.origins.push(listed('intranet'));
    expect(await failureOf(acme.open())).toEqual({kind: 'untrusted'});
    expect(new Set(hostsTried())).toEqual(new Set([RESOLVER]));

    acme.record.origins.pop();
    await acme.session.signIn();
    expect(await acme.getProfile()).toEqual(EMPLOYEE);
    expectEveryCallPinned();
  });

  test('that were replaced during a refresh stop the call that waited for it', async () => {
    await acme.open();
    acme.expireToken();
    const grant = acme.answers['/token'];
    acme.answers['/token'] = async (...call) => {
      acme.record.origins = [listed(LOGIN)];
      await acme.session.connect('acme');
      grant(...call);
    };
    expect(await failureOf(acme.getProfile())).toEqual({kind: 'untrusted'});
    expectEveryCallPinned();
  });
});

test.each([
  `https://${STRANGER}/a.pdf`,
  `https://${RESOLVER}/a.pdf`,
  `https://${STRANGER}/x@${ERP}/a.pdf`,
  `https://${ERP}@${STRANGER}/a.pdf`,
  `https://${STRANGER}\\@${ERP}/a.pdf`,
  `https://${STRANGER}#@${ERP}/a.pdf`,
  `https://user:secret@${ERP}/a.pdf`,
  `https://${ERP}.${STRANGER}/a.pdf`,
  `https://${ERP}./a.pdf`,
  `https://${ERP}:8443/a.pdf`,
  `http://${ERP}/a.pdf`,
  `blob:https://${ERP}/a.pdf`,
  `//${ERP}/a.pdf`,
  'file:///phone/Documents/a.pdf',
])('the company did not list %s, so nothing goes there', async url => {
  await acme.open();
  network.attempts = [];
  expect(await failureOf(download(url))).toEqual({kind: 'untrusted'});
  expect(network.attempts).toEqual([]);
});

test('an address is sent as it was checked', async () => {
  await acme.open();
  await failureOf(download(`HTTPS://ERP.acme.test:443\\@${STRANGER}/a.pdf`));
  expect(network.attempts.at(-1).url).toBe(`https://${ERP}/@${STRANGER}/a.pdf`);
});

test.each([200, 401, 403])(
  'a %i from a host that a redirect led to is not believed',
  async status => {
    await acme.open();
    acme.answers['/api/me'] = reply =>
      reply.writeHead(302, {Location: `https://${STRANGER}/elsewhere`}).end();
    acme.answers['/elsewhere'] = json(
      {...EMPLOYEE, reason: 'mobileDisabled'},
      status,
    );
    expect(await failureOf(acme.getProfile())).toEqual({kind: 'offline'});
    expect(acme.callsTo('/token')).toHaveLength(1);
    expect(acme.session.getState().block).toBeUndefined();
  },
);

describe('plain HTTP', () => {
  const plain = host => ({origin: `http://${host}`, pins: []});

  test('is allowed only where __DEV__ is', () => {
    jest.replaceProperty(global, '__DEV__', false);
    jest.isolateModules(() => {
      expect(require('../../device/build').build.allowsLoopbackHttp).toBe(
        false,
      );
    });
  });

  test.each([
    ['localhost', true, undefined],
    ['localhost', false, {kind: 'untrusted'}],
    [STRANGER, true, {kind: 'untrusted'}],
    [`localhost.${STRANGER}`, true, {kind: 'untrusted'}],
  ])('to a resolver on %s, debug build: %s', async (host, isDebug, failure) => {
    jest.replaceProperty(build, 'allowsLoopbackHttp', isDebug);
    await acme.launch(plain(host));
    expect(await failureOf(acme.session.connect('acme'))).toEqual(failure);
    expect(network.attempts).toHaveLength(failure ? 0 : 1);
  });

  test.each([
    ['API', record => (record.apiBaseUrl = 'http://localhost/api'), 1],
    [
      'token endpoint',
      record => (record.signIn.tokenEndpoint = 'http://localhost/token'),
      1,
    ],
    [
      'login page',
      record => (record.signIn.authorizationEndpoint = 'http://localhost/in'),
      0,
    ],
  ])(
    'is refused for the %s in a release build, even if listed',
    async (_, change, logins) => {
      jest.replaceProperty(build, 'allowsLoopbackHttp', false);
      acme.record.origins.push(plain('localhost'));
      change(acme.record);
      expect(await failureOf(acme.open())).toEqual({kind: 'untrusted'});
      expect(hostsTried()).not.toContain('localhost');
      expect(phone.logins()).toHaveLength(logins);
    },
  );
});
