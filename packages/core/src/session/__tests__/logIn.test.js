import {routes} from '@companion/contract';
import {
  EMPLOYEE,
  failureOf,
  json,
  setUpOtherCompany,
} from '../../network/__tests__/otherCompany';
import {erpClock} from '../../time/erpClock';
import {phone} from '../../../../../test/native/phone';

const acme = setUpOtherCompany();

async function connect(signIn) {
  Object.assign(acme.record.signIn, signIn);
  await acme.launch();
  await acme.session.connect('acme');
}

test('the record’s redirect, platform client and shared browser session are used throughout', async () => {
  const redirectUri = 'com.companion.approvals://oauth/';
  await connect({
    redirectUri,
    clientIds: {ios: 'iphone', android: 'android'},
    sharedBrowserSession: true,
  });
  await acme.session.signIn();
  acme.expireToken();
  await acme.getProfile();
  expect(phone.logins()).toMatchObject([
    {
      redirectUrl: redirectUri,
      clientId: 'iphone',
      additionalParameters: {prompt: 'login'},
      iosPrefersEphemeralSession: false,
      androidPrefersEphemeralSession: false,
    },
  ]);
  expect(
    acme
      .callsTo('/token')
      .map(({body}) => Object.fromEntries(new URLSearchParams(body))),
  ).toMatchObject([
    {client_id: 'iphone', redirect_uri: redirectUri},
    {client_id: 'iphone'},
  ]);
});

test.each([
  ['access_denied', 'access_denied', {}, 'accountInactive'],
  ['access_denied', 'No', {accessDeniedMeans: 'cancelled'}, undefined],
  ['access_denied', 'AADSTS65004: consent was not given', {}, undefined],
  ['consent_required', 'consent_required', {}, 'signedOut'],
])('%s (%s) with %j is %s', async (code, message, signIn, kind) => {
  await connect(signIn);
  phone.onLogin(() =>
    Promise.reject(Object.assign(new Error(message), {code})),
  );
  expect((await failureOf(acme.session.signIn()))?.kind).toBe(kind);
  expect(acme.session.getState().phase).toBe('signIn');
});

test.each([
  ['https://login.acme.test', 'https://login.acme.test', 'signedIn', 1],
  ['https://login.acme.test', 'https://login.other.test', 'signIn', 0],
  ['https://login.acme.test', undefined, 'signIn', 0],
  [undefined, 'https://login.acme.test', 'signedIn', 1],
])(
  'with the issuer %s in the record, a code from %s leads to %s',
  async (issuer, answeredBy, phase, codesSent) => {
    await connect({issuer});
    phone.onLogin(async () => ({code: 'code', issuer: answeredBy}));
    await failureOf(acme.session.signIn());
    expect(acme.session.getState().phase).toBe(phase);
    expect(acme.callsTo('/token')).toHaveLength(codesSent);
  },
);

test.each([
  ['bearer', 'signedIn'],
  ['DPoP', 'signIn'],
])('a token of the type %s leads to %s', async (type, phase) => {
  await connect();
  acme.validToken = 'token';
  acme.answers['/token'] = json({access_token: 'token', token_type: type});
  await failureOf(acme.session.signIn());
  expect(acme.session.getState().phase).toBe(phase);
});

test('an empty refresh token in an answer does not replace the one in use', async () => {
  await acme.open();
  acme.validToken = 'next';
  acme.answers['/token'] = json({access_token: 'next', refresh_token: ''});
  await acme.getProfile();
  expect(Object.values(phone.keychain()).join()).toContain('refresh-1');
});

test('an expired code is not server trouble', async () => {
  await connect();
  acme.answers['/token'] = json({error: 'invalid_code'}, 403);
  expect(await failureOf(acme.session.signIn())).toEqual({kind: 'signedOut'});
});

test('a resolver that hangs does not hold up the login page', async () => {
  await connect();
  const asked = new Promise(
    resolve => (acme.answers['/companies/ACME'] = resolve),
  );
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  const signingIn = acme.session.signIn();
  await asked;
  jest.advanceTimersByTime(1500);
  jest.useRealTimers();
  await signingIn;
  expect(acme.session.getState().phase).toBe('signedIn');
});

test('a profile that was asked for before a block does not lift it', async () => {
  await acme.open();
  const profile = acme.answers['/api/me'];
  const asked = new Promise(resolve => (acme.answers['/api/me'] = resolve));
  const early = acme.session.retryBlocked();
  const reply = await asked;
  acme.answers['/api/me'] = json({reason: 'mobileDisabled'}, 403);
  await failureOf(acme.getProfile());
  profile(reply);
  await early;
  expect(acme.session.getState().block).toBe('mobileDisabled');
});

test.each([
  [{...EMPLOYEE, displayName: 'Sent along'}, 'Sent along', 0],
  [{displayName: 'No id'}, EMPLOYEE.displayName, 1],
])(
  'tokens that come with the profile %j sign in %s',
  async (profile, name, calls) => {
    await connect();
    acme.validToken = 'token';
    acme.answers['/token'] = json({
      access_token: 'token',
      companion_profile: profile,
    });
    await acme.session.signIn();
    const {employee} = acme.session.getState().workspace.services;
    expect(employee.displayName).toBe(name);
    expect(acme.callsTo('/api/me')).toHaveLength(calls);
  },
);

test.each([
  ['comes with the tokens', EMPLOYEE],
  ['is asked for', undefined],
])(
  'a phone that is two days ahead has the ERP’s time for its first reply, when the profile %s',
  async (_, profile) => {
    const erpTime = Date.now() - 2 * 86_400_000;
    const dated = body => reply =>
      json(body)(reply.setHeader('Date', new Date(erpTime).toUTCString()));
    await connect();
    acme.validToken = 'token';
    acme.answers['/token'] = dated({
      access_token: 'token',
      companion_profile: profile,
    });
    acme.answers['/api/me'] = dated(EMPLOYEE);
    acme.answers['/api/leave-types'] = dated({items: []});
    await acme.session.signIn();
    await acme.client().call(routes.listLeaveTypes, {});
    expect(Math.abs(erpClock.now() - erpTime)).toBeLessThan(60_000);
  },
);
