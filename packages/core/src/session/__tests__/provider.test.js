import {
  EMPLOYEE,
  failureOf,
  json,
  LOGIN,
  setUpOtherCompany,
} from '../../network/__tests__/otherCompany';
import {phone} from '../../../../../test/native/phone';

const acme = setUpOtherCompany();

const empty = status => reply => reply.writeHead(status).end();
const fieldsOf = ({body}) => Object.fromEntries(new URLSearchParams(body));
const refreshes = () => acme.callsTo('/token').slice(1).map(fieldsOf);
const inKeychain = () => Object.values(phone.keychain()).join();

test('a refresh token that is never rotated is kept, across a restart too', async () => {
  await acme.open();
  acme.expireToken();
  await acme.getProfile();
  await acme.launch();
  acme.expireToken();
  expect(await acme.getProfile()).toEqual(EMPLOYEE);
  const refresh = {
    grant_type: 'refresh_token',
    refresh_token: 'refresh-1',
    client_id: 'phone',
  };
  expect(refreshes()).toEqual([refresh, refresh]);
});

test('five calls that get 401 together share one refresh, which is stored before it is used', async () => {
  await acme.open();
  acme.expireToken();
  acme.received = [];
  const wasStored = [];
  acme.answers['/api/me'] = reply => {
    wasStored.push(inKeychain().includes(acme.validToken));
    json(EMPLOYEE)(reply);
  };
  await Promise.all(Array.from({length: 5}, acme.getProfile));
  expect(acme.callsTo('/token')).toHaveLength(1);
  expect(acme.callsTo('/api/me')).toHaveLength(10);
  expect(wasStored).toEqual(Array(5).fill(true));
});

test('a second 401 is not retried, and ends no session', async () => {
  await acme.open();
  acme.received = [];
  acme.answers['/api/me'] = empty(401);
  expect(await failureOf(acme.getProfile())).toEqual({kind: 'unauthorized'});
  expect(acme.callsTo('/api/me')).toHaveLength(2);
  expect(acme.session.getState().phase).toBe('signedIn');
});

test.each([60, '60'])(
  'a token with expires_in %j is refreshed without waiting for a 401',
  async seconds => {
    const grant = acme.answers['/token'];
    acme.validToken = 'first';
    acme.answers['/token'] = json({
      access_token: 'first',
      refresh_token: 'r',
      expires_in: seconds,
    });
    await acme.open();
    acme.answers['/token'] = grant;
    acme.received = [];
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);
    await acme.getProfile();
    expect(acme.received.map(({path}) => path)).toEqual(['/token', '/api/me']);
  },
);

test.each([
  ['an empty 400', empty(400)],
  ['an empty 401', empty(401)],
  ['a 403 with invalid_grant', json({error: 'invalid_grant'}, 403)],
])('%s to a refresh leads to Sign In', async (_, answer) => {
  await acme.open();
  acme.answers['/token'] = answer;
  acme.expireToken();
  await failureOf(acme.getProfile());
  expect(acme.session.getState()).toMatchObject({
    phase: 'signIn',
    endedBy: {kind: 'signedOut'},
  });
  await acme.launch();
  expect(acme.session.getState().phase).toBe('signIn');
  expect(inKeychain()).not.toContain('refresh-1');
});

test.each([
  ['a 503', empty(503), 'busy'],
  ['a 500 with invalid_grant', json({error: 'invalid_grant'}, 500), 'busy'],
  ['a 429', empty(429), 'busy'],
  ['a firewall’s 403', empty(403), 'busy'],
  [
    'a proxy’s 400 page',
    reply =>
      reply.writeHead(400, {'Content-Type': 'text/html'}).end('<h1>No</h1>'),
    'busy',
  ],
  ['a portal’s page', reply => reply.end('<h1>Wi-Fi</h1>'), 'offline'],
  ['a dropped connection', reply => reply.destroy(), 'offline'],
  ['a reply without a token', json({}), 'malformed'],
])('%s to a refresh keeps the session', async (_, answer, kind) => {
  await acme.open();
  const grant = acme.answers['/token'];
  acme.answers['/token'] = answer;
  acme.expireToken();
  expect(await failureOf(acme.getProfile())).toMatchObject({kind});
  acme.answers['/token'] = grant;
  expect(await acme.getProfile()).toEqual(EMPLOYEE);
});

test('without a refresh token, a 401 leads to Sign In', async () => {
  acme.validToken = 'only';
  acme.answers['/token'] = json({access_token: 'only'});
  await acme.open();
  acme.expireToken();
  await failureOf(acme.getProfile());
  expect(acme.session.getState().phase).toBe('signIn');
  expect(refreshes()).toEqual([]);
});

test('tokens for an account that the API calls inactive are revoked and never stored', async () => {
  acme.record.signIn.revocationEndpoint = `https://${LOGIN}/revoke`;
  const revoked = new Promise(resolve => {
    acme.answers['/revoke'] = (reply, call) =>
      resolve(fieldsOf(call), reply.end());
  });
  acme.answers['/api/me'] = json({reason: 'accountInactive'}, 403);
  expect(await failureOf(acme.open())).toEqual({kind: 'accountInactive'});
  expect(await revoked).toMatchObject({token: 'refresh-1'});
  expect(inKeychain()).not.toContain('refresh-1');
});

test('a refresh that lands after sign-out is not stored', async () => {
  acme.record.signIn.revocationEndpoint = `https://${LOGIN}/revoke`;
  await acme.open();
  acme.expireToken();
  const refreshing = new Promise(resolve => (acme.answers['/token'] = resolve));
  const revoked = new Promise(resolve => {
    acme.answers['/revoke'] = (reply, call) =>
      resolve(fieldsOf(call), reply.end());
  });
  const failure = failureOf(acme.getProfile());
  const reply = await refreshing;
  await acme.session.signOut();
  expect(await failure).toEqual({kind: 'signedOut'});

  json({access_token: 'late-access', refresh_token: 'late-refresh'})(reply);
  expect(await revoked).toMatchObject({token: 'late-refresh'});
  expect(inKeychain()).not.toContain('late');
});

test('stored tokens are never sent to another company', async () => {
  await acme.open();
  const settings = phone.stores().settings;
  phone.writeStore(
    'settings',
    'company',
    settings.company.replace('ACME', 'OTHER'),
  );
  await acme.launch();
  expect(acme.session.getState().phase).toBe('signIn');
});
