import {createOrders, PASSWORD} from '@companion/demo-odoo';
import {openLoginPage, postToProvider} from '../../../test/oauth';
import {
  createApiKey,
  enableTwoFactor,
  idOf,
  oneTimeCode,
  stateOf,
} from './odoo/support';
import {createClient, refusal} from './support/client';
import {eventually, withProxiedGateway} from './support/proxiedGateway';

const MARKUP = '"><script>alert(1)</script>';
const world = withProxiedGateway({
  GATEWAY_COMPANY_NAME: `Acme ${MARKUP}`,
  GATEWAY_HELP_CONTACT: MARKUP,
  GATEWAY_TRUSTED_PROXIES: '127.0.0.1',
});

const openPage = options => openLoginPage(world.gateway.origin, options);
const nameOf = async code =>
  (await (await world.gateway.clientFor(code)).call('getProfile')).displayName;
const problemOn = ({html}) => /role="alert">([^<]*)/.exec(html)?.[1];
const callsTo = path =>
  world.proxy.calls.filter(url => url.startsWith(path)).length;
const sessionsOf = login =>
  world.gateway.query(
    `select sessions.id from sessions join accounts on accounts.id = account_id where profile ->> 'displayName' = $1`,
    [login],
  );

test('a wrong password is said to be wrong, and what was typed stays text', async () => {
  const submit = await openPage();
  const page = await submit({login: MARKUP, password: 'not the password'});
  expect(problemOn(page)).toMatch(/login or password is wrong/);
  expect(page.html).toContain('value="&quot;&gt;&lt;script&gt;');
  expect(page.html).not.toMatch(/<script|not the password/);

  expect(
    await nameOf(await submit({login: ' employee ', password: PASSWORD})),
  ).toBe('Zoë Lindqvist');
});

test('the page works only for the browser that began the sign-in, and leads only to the app or its preview', async () => {
  const {origin} = world.gateway;
  const stranger = await fetch(`${origin}/oidc/auth/anything/login`, {
    method: 'POST',
    body: `login=employee&password=${PASSWORD}`,
  });
  expect(stranger.status).toBe(400);
  expect(await stranger.text()).toContain('it has expired');
  await expect(openPage({redirectUri: `${origin}/elsewhere`})).rejects.toThrow(
    'answered 400',
  );

  const submit = await openPage({redirectUri: `${origin}/app/callback.html`});
  const code = await submit({login: 'buyer', password: PASSWORD});
  const phone = await world.gateway.clientFor(code);
  expect((await phone.call('getProfile')).displayName).toBe('Bruno Costa');
  // Using a code again takes back what it gave.
  await world.gateway.clientFor(code);
  await expect(phone.call('getProfile')).rejects.toMatchObject(refusal(401));
});

test('two-factor sign-in asks for the code, and takes it as an app shows it', async () => {
  const {login, userId, desktop} = await world.hire({days: 0});
  const secret = await enableTwoFactor(desktop, userId);
  const submit = await openPage();
  const {html} = await submit({login, password: PASSWORD});
  const [, ticket] = /name="ticket" value="([^"]+)"/.exec(html);
  expect(await sessionsOf(login)).toEqual([]);

  const code = oneTimeCode(secret, 1);
  const elsewhere = await (await openPage())({step: 'code', ticket, code});
  expect(problemOn(elsewhere)).toMatch(/Start again/);
  const wrong = await submit({
    step: 'code',
    ticket,
    code: oneTimeCode(secret, 20),
  });
  expect(problemOn(wrong)).toMatch(/code is wrong/);
  const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;
  expect(await nameOf(await submit({step: 'code', ticket, code: spaced}))).toBe(
    login,
  );
});

test('an API key signs in, and neither it nor a token is in the database or the log', async () => {
  const {login, desktop} = await world.hire({days: 0});
  const key = await createApiKey(desktop);
  const submit = await openPage();
  expect(problemOn(await submit({step: 'key', key: 'abc123'}))).toMatch(
    /key is wrong/,
  );
  const phone = await world.gateway.clientFor(
    await submit({step: 'key', key: ` ${key}\n`}),
  );
  expect((await phone.call('getProfile')).displayName).toBe(login);

  const rows = await world.gateway.query(
    'select s::text from sessions s union all select t::text from tokens t',
  );
  expect(rows.length).toBeGreaterThan(0);
  const kept = JSON.stringify(rows) + world.gateway.log();
  for (const secret of [
    key,
    phone.tokens.access_token,
    phone.tokens.refresh_token,
    'not the password',
  ]) {
    expect(kept).not.toContain(secret);
  }
});

test('one person’s wrong passwords stop at the gateway, before Odoo locks out everyone', async () => {
  const before = callsTo('/web/session/authenticate');
  const submit = await openPage();
  const pages = await Promise.all(
    Array.from({length: 14}, (_, index) =>
      submit({login: index % 2 ? 'hr' : ' HR', password: `guess ${index}`}),
    ),
  );
  expect(pages.filter(({status}) => status === 429)).toHaveLength(9);
  expect(callsTo('/web/session/authenticate') - before).toBe(5);
  expect(problemOn(await submit({login: 'hr', password: PASSWORD}))).toBe(
    'Too many wrong attempts. Try again in 15 minutes.',
  );

  await world.gateway.signIn('approver');
  await world.gateway.query('update login_attempts set expire = 0');
  await world.gateway.signIn('hr');
});

test('trying one login after another locks out neither everyone nor those logins’ owners', async () => {
  const {login} = await world.hire({days: 0});
  const submit = await openPage({headers: {'X-Forwarded-For': '192.0.2.7'}});
  for (const tried of [login, `${login}@example.com`]) {
    for (let count = 0; count < 5; count++) {
      await submit({login: tried, password: 'a guess'});
    }
  }
  await expect(world.gateway.signIn(login)).resolves.toBeDefined();
});

test('while someone keeps Odoo locked with one login after another, a right password waits and goes first', async () => {
  const setCooldown = seconds =>
    world.odoo.admin.call('ir.config_parameter', 'set_param', [
      'base.login_cooldown_duration',
      seconds,
    ]);
  const tryFrom = async (address, login, password) =>
    (await openPage({headers: {'X-Forwarded-For': address}}))({
      login,
      password,
    });
  const guess = () => tryFrom('192.0.2.8', crypto.randomUUID(), 'a guess');
  await setCooldown(6);
  for (let count = 0; count < 10; count++) {
    await guess();
  }
  const before = callsTo('/web/session/authenticate');
  const answered = [];
  const guesses = [guess(), guess()].map(page =>
    page.then(() => answered.push('guess')),
  );
  await eventually(() =>
    expect(callsTo('/web/session/authenticate')).toBeGreaterThan(before),
  );
  const code = await tryFrom('192.0.2.9', 'employee', PASSWORD);
  expect(answered).toEqual([]);
  expect(await nameOf(code)).toBe('Zoë Lindqvist');
  await Promise.all(guesses);
  await setCooldown(60);
});

test('a right code is not called wrong once Odoo takes no more codes', async () => {
  const {login, userId, desktop} = await world.hire({days: 0});
  const secret = await enableTwoFactor(desktop, userId);
  const submit = await openPage();
  const {html} = await submit({login, password: PASSWORD});
  const [, ticket] = /name="ticket" value="([^"]+)"/.exec(html);
  const sendCode = periods =>
    submit({step: 'code', ticket, code: oneTimeCode(secret, periods)});
  for (let count = 0; count < 5; count++) {
    await sendCode(20);
  }
  await world.gateway.query('update login_attempts set expire = 0');
  expect(problemOn(await sendCode(1))).toMatch(/takes no more codes/);
});

test('signing out erases the credential and ends the session in Odoo', async () => {
  const {login} = await world.hire({days: 0});
  const phone = await world.gateway.signIn(login);
  expect(await sessionsOf(login)).toHaveLength(1);
  const before = callsTo('/web/session/destroy');
  expect((await phone.signOut()).status).toBe(200);

  expect(await sessionsOf(login)).toEqual([]);
  await expect(phone.call('getProfile')).rejects.toMatchObject(refusal(401));
  expect((await phone.refresh()).error).toBe('invalid_grant');
  await eventually(() =>
    expect(callsTo('/web/session/destroy')).toBe(before + 1),
  );
});

test('a refresh whose answer was lost can be repeated for a minute, and a later repeat ends the session', async () => {
  const phone = await world.gateway.signIn('buyer');
  const form = {
    grant_type: 'refresh_token',
    refresh_token: phone.tokens.refresh_token,
  };
  const repeat = async () =>
    (await postToProvider(world.gateway.origin, 'token', form)).status;
  expect(await repeat()).toBe(200);
  expect((await phone.refresh()).status).toBe(200);

  await world.gateway.query(
    `update tokens set consumed_at = consumed_at - interval '61 s'`,
  );
  expect(await repeat()).toBe(400);
  await expect(phone.call('getProfile')).rejects.toMatchObject(refusal(401));
});

test('across two processes, a repeated refresh does not split a session, and a code used twice at once gives none', async () => {
  const {gateway} = world;
  const twin = await gateway.startTwin();
  try {
    const {tokens} = await gateway.signIn('buyer');
    const [phone, copy] = [gateway, twin].map(({origin}) =>
      createClient(origin, {...tokens}),
    );
    const answers = await Promise.all([phone.refresh(), copy.refresh()]);
    expect(answers).toMatchObject([{status: 200}, {status: 200}]);
    const aMinutePasses = () =>
      gateway.query(
        `update tokens set consumed_at = consumed_at - interval '61 s'`,
      );
    await aMinutePasses();
    expect((await copy.refresh()).status).toBe(200);
    await aMinutePasses();
    expect((await phone.refresh()).error).toBe('invalid_grant');
    await expect(copy.call('getProfile')).rejects.toMatchObject(refusal(401));

    const code = await (await openPage())({login: 'buyer', password: PASSWORD});
    const clients = await Promise.all(
      [gateway, twin].map(each => each.clientFor(code)),
    );
    for (const client of clients) {
      await expect(client.call('getProfile')).rejects.toMatchObject(
        refusal(401),
      );
    }
  } finally {
    await twin.stop();
  }
});

test('a code needs its verifier, and nothing of a sign-in is cached or framed elsewhere', async () => {
  const {origin} = world.gateway;
  const code = await (await openPage())({login: 'buyer', password: PASSWORD});
  const answer = await postToProvider(origin, 'token', {
    grant_type: 'authorization_code',
    code: code.code,
    code_verifier: 'x'.repeat(43),
    redirect_uri: code.redirectUri,
  });
  expect((await answer.json()).error).toBe('invalid_grant');
  expect(Object.fromEntries(answer.headers)).toMatchObject({
    'cache-control': 'no-store',
    pragma: 'no-cache',
  });

  const start = more =>
    fetch(
      `${origin}/oidc/auth?${new URLSearchParams({client_id: 'companion', response_type: 'code', scope: 'openid', redirect_uri: code.redirectUri, ...more})}`,
      {redirect: 'manual'},
    );
  const challenge = method => ({
    code_challenge: 'x'.repeat(43),
    code_challenge_method: method,
  });
  for (const weak of [{}, challenge('plain')]) {
    expect((await start(weak)).headers.get('location')).toContain(
      'error=invalid_request',
    );
  }
  const {headers} = await start(challenge('S256'));
  const cookies = headers.getSetCookie();
  expect(cookies).not.toEqual([]);
  for (const cookie of cookies) {
    expect(cookie).toMatch(/samesite=lax.*httponly/);
  }
  const page = await fetch(new URL(headers.get('location'), origin), {
    headers: {cookie: cookies.map(cookie => cookie.split(';')[0]).join('; ')},
  });
  expect(page.status).toBe(200);
  expect(Object.fromEntries(page.headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining(
      "frame-ancestors 'self'",
    ),
  });
});

test('someone archived in Odoo is signed out at their next call or refresh', async () => {
  const {login, userId} = await world.hire({days: 0});
  const [calling, refreshing] = [
    await world.gateway.signIn(login),
    await world.gateway.signIn(login),
  ];
  await world.odoo.admin.write('res.users', userId, {active: false});

  await expect(calling.call('listRequests')).rejects.toMatchObject(
    refusal(401),
  );
  expect((await refreshing.refresh()).error).toBe('invalid_grant');
  expect(await sessionsOf(login)).toEqual([]);
});

test('an Odoo session that ends in the middle of a decision leads to Sign In, and the decision is then finished', async () => {
  const {admin} = world.odoo;
  const {login, userId} = await world.hire({
    days: 0,
    groups: ['purchase.group_purchase_manager'],
  });
  const [recordId] = await createOrders(await world.odoo.as('buyer'));
  const phone = await world.gateway.signIn(login);
  const order = await phone.item(idOf('order', recordId));
  const clientId = crypto.randomUUID();
  const held = world.proxy.hold('after', path =>
    path.endsWith('/button_approve'),
  );
  const answer = phone
    .decide(order, 'approve', 'Fine', clientId)
    .catch(error => error);
  const release = await held;
  await admin.write('res.users', userId, {password: 'another'});
  release();
  expect(await answer).toMatchObject(refusal(401));

  const again = await world.gateway.signIn(login, 'another');
  expect(await again.decide(order, 'approve', 'Fine', clientId)).toMatchObject({
    status: 'approved',
    steps: [{comment: 'Fine'}],
  });
  expect(await stateOf(admin, 'purchase.order', recordId)).toBe('purchase');
});

test('old sessions, tokens and files are cleared, and a file that a request uses is not', async () => {
  const {gateway} = world;
  const {login} = await world.hire({days: 0});
  const phone = await gateway.signIn(login);
  const [session] = await sessionsOf(login);
  const file = {name: 'a.txt', type: 'text/plain', bytes: 'text'};
  await Promise.all(
    ['recent', 'old', 'used'].map(id => phone.upload(id, file)),
  );
  await gateway.query(`
    update uploads set created_at = now() - interval '91 days', is_used = id = 'used' where id <> 'recent';
    update sessions set created_at = now() - interval '31 days' where id = '${session.id}'`);
  await gateway.restart();

  await eventually(async () =>
    expect(await gateway.query('select id from uploads order by id')).toEqual([
      {id: 'recent'},
      {id: 'used'},
    ]),
  );
  expect(await sessionsOf(login)).toEqual([]);
  expect((await phone.refresh()).error).toBe('invalid_grant');
  expect(gateway.log()).not.toContain('failed');
});

test('mobile access can be limited to a group, which each refresh checks again', async () => {
  const {admin} = world.odoo;
  const {login, userId} = await world.hire({days: 0});
  const group = await admin.create('res.groups', {
    name: 'Phones',
    user_ids: [userId],
  });
  await world.gateway.restart({GATEWAY_GROUP: 'Phones'});
  const outsider = await (
    await openPage()
  )({login: 'buyer', password: PASSWORD});
  expect(problemOn(outsider)).toBe('Mobile access is off for your account.');

  const phone = await world.gateway.signIn(login);
  await admin.write('res.groups', group, {user_ids: [[3, userId]]});
  await phone.refresh();
  await expect(phone.call('listRequests')).rejects.toMatchObject(
    refusal(403, 'mobileDisabled'),
  );
  await phone.call('removeDevice', {params: {token: 'phone'}});
  await admin.write('res.groups', group, {user_ids: [[4, userId]]});
  expect(await phone.list('listRequests')).toEqual([]);
});

test('mobile access can be switched off', async () => {
  const {gateway} = world;
  await gateway.restart({GATEWAY_GROUP: ''});
  const phone = await gateway.signIn('employee');
  await gateway.restart({GATEWAY_MOBILE_ACCESS: 'off'});

  const company = await (
    await fetch(`${gateway.origin}/resolver/companies/ODOO`)
  ).json();
  expect(company.mobileEnabled).toBe(false);
  await expect(phone.call('getProfile')).rejects.toMatchObject(
    refusal(403, 'mobileDisabled'),
  );
  const page = await (
    await openPage()
  )({login: 'employee', password: PASSWORD});
  expect(page.html).toContain('Mobile access is switched off.');
});
