import {PASSWORD} from '@companion/demo-odoo';
import {openLoginPage} from '../../../test/oauth';
import {withProxiedGateway} from './support/proxiedGateway';

const world = withProxiedGateway({GATEWAY_TRUSTED_PROXIES: '127.0.0.1'});
beforeEach(() => world.gateway.query('delete from login_attempts'));

const get = (path, headers) =>
  fetch(world.gateway.origin + path, {headers, redirect: 'manual'});
const from = address => ({'X-Forwarded-For': address});
const openPage = address =>
  openLoginPage(world.gateway.origin, {headers: address && from(address)});

function authorize(parameters, {path = '/oidc/auth', headers} = {}) {
  const query = new URLSearchParams({
    client_id: 'companion',
    response_type: 'code',
    scope: 'openid',
    redirect_uri: 'com.companion.approvals:/oauth',
    code_challenge: 'x'.repeat(43),
    code_challenge_method: 'S256',
    ...parameters,
  });
  return get(`${path}?${query}`, headers);
}

const tokenRows = async () =>
  (await world.gateway.query('select id_hash from tokens')).length;
/** Stands for the many calls that would bring a counter there. */
const setCount = (counter, points) =>
  world.gateway.query(
    `update login_attempts set points = $2 where key like $1 || ':%'`,
    [counter, points],
  );

test('the record, the metadata and each answer name one issuer, and the metadata offers only what works', async () => {
  const issuer = `${world.gateway.origin}/oidc`;
  const metadata = await get('/oidc/.well-known/openid-configuration');
  expect(await metadata.json()).toMatchObject({
    issuer,
    code_challenge_methods_supported: ['S256'],
    grant_types_supported: ['authorization_code', 'refresh_token'],
    token_endpoint_auth_methods_supported: ['none'],
    revocation_endpoint_auth_methods_supported: ['none'],
  });
  const company = await (await get('/resolver/companies/ODOO')).json();
  expect(company.signIn.issuer).toBe(issuer);
  const submit = await openPage();
  expect(await submit({login: 'buyer', password: PASSWORD})).toMatchObject({
    issuer,
  });
});

test('a redirect address must match letter for letter, but for a port on loopback', async () => {
  const statusFor = async uri => (await authorize({redirect_uri: uri})).status;
  for (const uri of [
    'COM.companion.approvals:/oauth',
    'com.companion.approvals:/other/../oauth',
    ' com.companion.approvals:/oauth',
    'http://127.1:8400/app/callback.html',
  ]) {
    expect([uri, await statusFor(uri)]).toEqual([uri, 400]);
  }
  expect(await statusFor('http://127.0.0.1:8400/app/callback.html')).toBe(303);
});

test.each(['', 'unknown', 'offline_access'])(
  'the scope %j is refused before anyone types a password',
  async scope => {
    const {headers} = await authorize({scope, state: 'kept'});
    expect(headers.get('location')).toMatch(
      /^com\.companion\.approvals:\/oauth\?error=invalid_scope&.*state=kept&iss=/,
    );
  },
);

test('the login page says what signing in allows, and no error page can be framed elsewhere', async () => {
  const {html} = await (await openPage())({login: 'buyer', password: 'wrong'});
  expect(html).toContain('act as you in Odoo for up to 30 days');

  for (const {status, headers} of [
    await authorize({client_id: 'another'}),
    await get('/oidc/auth/expired/login'),
  ]) {
    expect({status, ...Object.fromEntries(headers)}).toMatchObject({
      status: 400,
      'content-security-policy': expect.stringContaining(
        "frame-ancestors 'self'",
      ),
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
    });
  }
});

test('the API calls a token invalid only if it was given one', async () => {
  const answerTo = async authorization => {
    const reply = await get('/api/me', authorization && {authorization});
    return [reply.status, reply.headers.get('www-authenticate')];
  };
  expect(await answerTo()).toEqual([401, 'Bearer realm="api"']);
  expect(await answerTo('Basic YTpi')).toEqual([401, 'Bearer realm="api"']);
  const {tokens} = await world.gateway.signIn('buyer');
  expect(await answerTo(`Bearer ${tokens.refresh_token}`)).toEqual([
    401,
    'Bearer realm="api", error="invalid_token"',
  ]);
  expect(await answerTo(`bearer  ${tokens.access_token}`)).toEqual([200, null]);
});

test('an archived account gets the very page that a wrong password does', async () => {
  const {login, userId} = await world.hire({days: 0});
  const submit = await openPage();
  const wrong = await submit({login, password: 'wrong'});
  await world.odoo.admin.write('res.users', userId, {active: false});
  expect(await submit({login, password: PASSWORD})).toEqual(wrong);
});

test('visits that end in no sign-in are limited for each network, and an office that signs in is not', async () => {
  const office = '2001:db8:0:1::';
  const visit = (address, path) =>
    authorize({}, {path, headers: from(address)});
  await visit(`${office}1`);
  await setCount('visit', 999);
  let phone;
  for (const host of [2, 3, 4]) {
    const submit = await openPage(office + host);
    phone = await world.gateway.clientFor(
      await submit({login: 'buyer', password: PASSWORD}),
    );
  }
  expect((await visit(`${office}5`)).status).toBe(303);

  const before = await tokenRows();
  for (const path of ['/oidc/auth', '/oidc/AUTH/']) {
    const refused = await visit(`${office}6`, path);
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(800);
    expect(await refused.text()).toContain('Try again in 15 minutes.');
  }
  expect((await authorize({state: 'x'.repeat(2000)})).status).toBe(413);
  expect(await tokenRows()).toBe(before);

  expect((await visit('2001:db8:0:2::1')).status).toBe(303);
  const refreshed = await fetch(`${world.gateway.origin}/oidc/token`, {
    method: 'POST',
    headers: from(`${office}4`),
    body: new URLSearchParams({
      client_id: 'companion',
      grant_type: 'refresh_token',
      refresh_token: phone.tokens.refresh_token,
    }),
  });
  expect(refreshed.status).toBe(200);
});

test.each([
  ['2001:db8:0:1::1', '2001:DB8:0:1:ffff:0:0:2', '2001:db8:0:2::1'],
  ['192.0.2.1', '::ffff:192.0.2.1', '::ffff:192.0.2.2'],
])(
  'wrong attempts from %s count for %s, and not for %s',
  async (first, sameNetwork, other) => {
    const tryFrom = async address =>
      (await (await openPage(address))({step: 'key', key: 'wrong'})).status;
    await tryFrom(first);
    await setCount('address', 100);
    expect(await tryFrom(sameNetwork)).toBe(429);
    expect(await tryFrom(other)).toBe(400);
  },
);

test('being turned away in a rush is not a wrong attempt', async () => {
  const signIn = async () =>
    (await openPage())({login: 'buyer', password: PASSWORD});
  await signIn();
  await setCount('address', 99);
  const held = world.proxy.hold('after', path =>
    path.endsWith('/authenticate'),
  );
  const first = signIn();
  const release = await held;
  expect((await signIn()).status).toBe(429);
  release();
  await first;
  expect(await signIn()).toHaveProperty('code');
});
