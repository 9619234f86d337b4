import {companySchema} from '@companion/contract';
import {startDemoErp} from '../../../test/demoErp';

let erp;
beforeAll(async () => {
  erp = await startDemoErp();
});
beforeEach(() => erp.office.reset());
afterAll(() => erp.stop());

const post = (path, form) =>
  fetch(`${erp.origin}/oidc/${path}`, {
    method: 'POST',
    body: new URLSearchParams({client_id: 'companion', ...form}),
  });
const refresh = token =>
  post('token', {grant_type: 'refresh_token', refresh_token: token});
const me = token =>
  fetch(`${erp.origin}/api/me`, {headers: {authorization: `Bearer ${token}`}});

test('each account signs in as itself', async () => {
  const profileOf = async name =>
    (await me(await erp.accessToken(name))).json();
  expect(await profileOf('Approver')).toMatchObject({isApprover: true});
  expect(await profileOf('Employee')).toMatchObject({number: 'E-2317'});
});

test('an inactive account is denied at the login page, or later by the API', async () => {
  await expect(erp.logIn('Inactive account')).rejects.toMatchObject({
    code: 'access_denied',
  });
  const token = await erp.accessToken('Employee');
  await erp.office.setAccountActive({account: 'employee', active: false});
  expect(await (await me(token)).json()).toMatchObject({
    status: 403,
    reason: 'accountInactive',
  });
});

test('a code is useless without its verifier', async () => {
  const {code, redirectUri} = await erp.logIn('Approver');
  const response = await post('token', {
    grant_type: 'authorization_code',
    code,
    redirect_uri: redirectUri,
    code_verifier: 'x'.repeat(43),
  });
  expect(await response.json()).toMatchObject({error: 'invalid_grant'});
});

test('refresh tokens rotate, and reusing one ends the chain', async () => {
  const first = await erp.tokens('Approver');
  await erp.office.expireAccessTokens();
  expect((await me(first.access_token)).status).toBe(401);

  const second = await (await refresh(first.refresh_token)).json();
  expect(second.refresh_token).not.toBe(first.refresh_token);
  expect((await me(second.access_token)).status).toBe(200);

  expect((await refresh(first.refresh_token)).status).toBe(400);
  expect((await refresh(second.refresh_token)).status).toBe(400);
  expect((await me(second.access_token)).status).toBe(401);
});

test('a revoked token is recorded and refused', async () => {
  const {refresh_token: token} = await erp.tokens('Approver');
  expect((await post('token/revocation', {token})).status).toBe(200);
  expect((await erp.office.ledger()).revokedTokens).toEqual([token]);
  expect((await refresh(token)).status).toBe(400);
});

test('a refresh whose reply is lost has still rotated the token', async () => {
  const {refresh_token: token} = await erp.tokens('Approver');
  await erp.office.addFault({route: 'token', kind: 'loseReply'});
  await expect(refresh(token)).rejects.toThrow('fetch failed');
  expect((await refresh(token)).status).toBe(400);
});

test('the company’s addresses follow the host that was asked', async () => {
  const origin = erp.origin.replace('127.0.0.1', 'localhost');
  const response = await fetch(`${origin}/resolver/companies/DEMO`);
  expect(companySchema.parse(await response.json())).toMatchObject({
    apiBaseUrl: `${origin}/api`,
    origins: [{origin, pins: []}],
  });
});

test('going offline drops an open long-poll and new calls, but not the controls', async () => {
  const token = await erp.accessToken('Approver');
  const poll = query =>
    fetch(`${erp.origin}/api/alerts?${query}`, {
      headers: {authorization: `Bearer ${token}`},
    });
  const {cursor} = await (await poll('')).json();
  const waiting = poll(`after=${cursor}&wait=25`).catch(error => error.message);
  while ((await erp.office.state()).listening === 0) {}

  await erp.office.setOffline({offline: true});
  expect(await waiting).toBe('fetch failed');
  await expect(me(token)).rejects.toThrow('fetch failed');
  await erp.office.setOffline({offline: false});
  expect((await me(token)).status).toBe(200);
});
