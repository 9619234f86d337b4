import {createOrders, PASSWORD, submitExpense} from '@companion/demo-odoo';
import {
  LockedOut,
  SessionEnded,
  WrongCredentials,
} from '../../src/adapters/errors';
import {
  createApiKey,
  enableTwoFactor,
  oneTimeCode,
  idOf,
  withOdoo,
} from './support';

const world = withOdoo({proxyMode: true});

// Addresses reserved for documentation. They travel only in a header.
const address = '192.0.2.1';
const signIn = (login, password = PASSWORD, from = address) =>
  world.adapter.signInWithPassword({login, password, address: from});
const connect = (credential, onRenewed = async () => {}) =>
  world.adapter.connect(credential, onRenewed);

test('the account says who someone is and what Odoo offers them', async () => {
  const employee = await (await world.connect('employee')).readAccount();
  expect(employee).toMatchObject({
    displayName: 'Zoë Lindqvist',
    number: expect.stringMatching(/^E\d+$/),
    isApprover: false,
    isInGroup: true,
  });
  expect(employee.features.sort()).toEqual([
    'absences',
    'approvals',
    'expense',
    'leave',
    'leaveCancellation',
    'messages',
    'pdfReceipts',
    'resubmission',
  ]);
  expect(
    (await (await world.connect('approver')).readAccount()).isApprover,
  ).toBe(true);
  // The administrator has no employee record to file anything for.
  const {admin} = world.odoo;
  await admin.create('res.users', {
    login: 'auditor',
    name: 'Auditor',
    password: PASSWORD,
  });
  expect(
    (await (await world.connect('auditor')).readAccount()).features,
  ).toEqual(['approvals', 'messages']);
});

test('a group is named by its external id or as Odoo shows it', async () => {
  const {userId, login} = await world.hire();
  await world.odoo.admin.create('res.groups', {
    name: 'Mobile access',
    user_ids: [userId],
  });
  const [member, buyer] = [
    await world.connect(login),
    await world.connect('buyer'),
  ];
  const membership = group =>
    Promise.all(
      [member, buyer].map(
        async each => (await each.readAccount(group)).isInGroup,
      ),
    );
  expect(await membership('Mobile access')).toEqual([true, false]);
  expect(await membership('purchase.group_purchase_user')).toEqual([
    false,
    true,
  ]);
  expect(await membership('no.such_group')).toEqual([false, false]);
});

test('two-factor sign-in takes a second try after a wrong code', async () => {
  const {login, userId, desktop} = await world.hire();
  const secret = await enableTwoFactor(desktop, userId);
  const {challenge, credential} = await signIn(login);
  expect(credential).toBeUndefined();
  const sendCode = code =>
    world.adapter.signInWithCode({challenge, code, address});
  await expect(sendCode(oneTimeCode(secret, 20))).rejects.toThrow(
    WrongCredentials,
  );
  expect(
    (await connect(await sendCode(oneTimeCode(secret, 1))).readAccount())
      .displayName,
  ).toBe(login);
});

test('an API key decides, and gets an order’s PDF without mailing anyone', async () => {
  const key = await createApiKey(await world.odoo.as('approver'));
  await expect(world.adapter.signInWithKey({key: `${key}0`})).rejects.toThrow(
    WrongCredentials,
  );
  await expect(world.adapter.signInWithKey({key: 'zoë\n'})).rejects.toThrow(
    WrongCredentials,
  );
  const approver = connect(await world.adapter.signInWithKey({key}));
  const [order] = await createOrders(await world.odoo.as('buyer'));
  const expense = await submitExpense(await world.odoo.as('employee'), {
    name: 'Lunch',
    amount: 12,
  });
  const ids = [idOf('order', order), idOf('expense', expense)];
  const {found} = await approver.readApprovals(ids);
  const mail = () => world.odoo.admin.call('mail.mail', 'search_count', [[]]);
  const before = await mail();

  expect(found.map(({hasPdf}) => hasPdf)).toEqual([true, false]);
  expect((await approver.renderPdf(ids[0])).subarray(0, 5).toString()).toBe(
    '%PDF-',
  );
  expect(await mail()).toBe(before);
  for (const item of found) {
    await approver.decide(item, 'reject', 'No');
    await approver.postNote(item.id, {
      kind: 'reject',
      key: crypto.randomUUID(),
      text: 'No',
    });
  }
  expect((await approver.readApprovals(ids)).found).toMatchObject(
    found.map(({version}) => ({
      version,
      status: 'rejected',
      steps: [{comment: 'No'}],
    })),
  );
});

test('someone archived is signed out, whether by session or by key, and looks like a wrong password', async () => {
  const {login, userId, desktop} = await world.hire();
  const connections = [
    await world.connect(login),
    connect(
      await world.adapter.signInWithKey({key: await createApiKey(desktop)}),
    ),
  ];
  await world.odoo.admin.write('res.users', userId, {active: false});
  for (const connection of connections) {
    await expect(connection.readAccount()).rejects.toThrow(SessionEnded);
  }
  await expect(signIn(login)).rejects.toThrow(WrongCredentials);
});

test('signing out ends the session in Odoo', async () => {
  const {credential} = await signIn('approver');
  await connect(credential).signOut();
  await expect(connect(credential).listPending()).rejects.toThrow(SessionEnded);
  await expect(connect(credential).renderPdf('order-1')).rejects.toThrow(
    SessionEnded,
  );
});

test('a session that Odoo rotates goes on under its new id', async () => {
  const {credential} = await signIn('approver');
  await world.odoo.ageSession(JSON.parse(credential).secret.sessionId, 4);
  const renewed = [];
  await connect(credential, async next => renewed.push(next)).listPending();

  expect(renewed.length).toBeGreaterThan(0);
  expect(renewed.at(-1)).not.toBe(credential);
  expect((await connect(renewed.at(-1)).readAccount()).displayName).toBe(
    'Amara Diallo',
  );
});

test('a supplier’s portal login does not sign in', async () => {
  const {admin} = world.odoo;
  await admin.create('res.users', {
    login: 'supplier',
    name: 'Supplier',
    password: PASSWORD,
    group_ids: [await admin.ref('base.group_portal')],
  });
  await expect(signIn('supplier')).rejects.toThrow(WrongCredentials);
});

test('in proxy mode, Odoo locks out only the address with the wrong passwords', async () => {
  const other = '192.0.2.2';
  for (let attempt = 0; attempt < 10; attempt++) {
    await expect(signIn('nobody', 'wrong', other)).rejects.toThrow(
      WrongCredentials,
    );
  }
  await expect(signIn('employee', PASSWORD, other)).rejects.toThrow(LockedOut);
  expect(await signIn('employee')).toHaveProperty('credential');
});
