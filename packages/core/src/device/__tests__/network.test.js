import {phone} from '../../../../../test/native/phone';
import {settle, startApp} from './startApp';

const SETTINGS = {
  authorizationEndpoint: 'https://login.example.com/auth',
  tokenEndpoint: 'https://login.example.com/token',
  clientId: 'phone',
  scopes: ['openid'],
};
const PINS = [1, 2].map(byte => Buffer.alloc(32, byte).toString('base64'));

beforeEach(phone.reset);

describe('sign-in', () => {
  const failWith = error => {
    phone.onLogin(() => Promise.reject(error));
    return startApp().authorize(SETTINGS);
  };

  test('asks for credentials in a private session and returns the code', async () => {
    phone.onLogin(async () => ({code: 'code', codeVerifier: 'verifier'}));
    const {authorize} = startApp();
    expect(await authorize(SETTINGS)).toEqual({
      outcome: 'granted',
      code: 'code',
      codeVerifier: 'verifier',
      redirectUri: 'com.companion.approvals:/oauth',
    });
    await authorize({...SETTINGS, parameters: {prompt: 'login consent'}});
    expect(phone.logins()).toMatchObject([
      {
        additionalParameters: {prompt: 'login'},
        iosPrefersEphemeralSession: true,
        androidPrefersEphemeralSession: true,
      },
      {additionalParameters: {prompt: 'login consent'}},
    ]);
  });

  test('passes a company’s `claims` on to the login page, on Android too', async () => {
    const parameters = {claims: '{"id_token":{"acr":null}}', audience: 'erp'};
    let asked;
    phone.onLogin(async (_, address) => {
      asked = Object.fromEntries(new URL(address).searchParams);
      return {code: 'code'};
    });
    await startApp('android').authorize({...SETTINGS, parameters});
    expect(asked).toMatchObject({...parameters, prompt: 'login'});
  });

  test.each([
    ['cancelled', phone.loginErrors.cancelledOnAndroid],
    ['cancelled', phone.loginErrors.cancelledOnIos],
    ['cancelled', new Error('(org.openid.appauth.general-Fehler -3.)')],
    ['denied', phone.loginErrors.deniedOnAndroid],
    ['denied', phone.loginErrors.deniedOnIos],
  ])('is %s after %s', async (outcome, error) => {
    expect(await failWith(error)).toMatchObject({outcome});
  });

  test('does not take another failure for a cancel', async () => {
    const error = new Error('(org.openid.appauth.general error -13.)');
    await expect(failWith(error)).rejects.toBe(error);
  });
});

test('pins replace the whole set, in the form that iOS accepts', async () => {
  const {keyPins} = startApp();
  await keyPins.install({'old.example.com': PINS});
  await keyPins.install({'ERP.example.com': PINS, localhost: []});
  expect(phone.pins()).toEqual({'erp.example.com': PINS});
  await keyPins.install({localhost: []});
  expect(phone.pins()).toEqual({});
});

test('a pin mismatch names its host', () => {
  const hosts = [];
  const stop = startApp().keyPins.onMismatch(host => hosts.push(host));
  phone.reportPinMismatch('erp.example.com');
  stop();
  phone.reportPinMismatch('later.example.com');
  expect(hosts).toEqual(['erp.example.com']);
});

test('connectivity tells of changes only', async () => {
  const {connectivity} = startApp();
  await settle();
  const seen = [];
  connectivity.subscribe(() => seen.push(connectivity.current()));
  const before = connectivity.current();
  phone.setConnection({online: true});
  expect(connectivity.current()).toBe(before);
  phone.setConnection({metered: true});
  phone.setConnection({online: false});
  expect([before, ...seen]).toEqual([
    {online: true, metered: false},
    {online: true, metered: true},
    {online: false, metered: true},
  ]);
});
