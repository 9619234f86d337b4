import {createHmac, randomUUID} from 'node:crypto';
import {Client} from 'pg';
import {
  addEmployee,
  allocateLeave,
  daysFromNow,
  PASSWORD,
  startOdoo,
} from '@companion/demo-odoo';
import {adapter as definition} from '../../src/adapters/odoo';
import {startGateway} from '../support/gateway';

export const idOf = (kind, recordId) => `${kind}-${recordId}`;

/** Starts an Odoo for this test file, with the adapter on it. The fields are set before the first test. */
export function withOdoo(options) {
  const world = {
    /** The adapter's connection for a user. */
    async connect(login) {
      const {credential} = await world.adapter.signInWithPassword({
        login,
        password: PASSWORD,
        address: '127.0.0.1',
      });
      return world.adapter.connect(credential, async () => {});
    },
    /** A new report of the approver, with 30 days of annual leave. */
    async hire(person = {}) {
      const login = `user-${randomUUID().slice(0, 8)}`;
      const {admin} = world.odoo;
      const ids = await addEmployee(admin, {
        login,
        manager: 'approver',
        ...person,
      });
      if (person.days !== 0) {
        await allocateLeave(admin, {
          ...ids,
          type: 'Annual leave',
          days: person.days ?? 30,
          from: daysFromNow(-60),
        });
      }
      return {login, ...ids, desktop: await world.odoo.as(login)};
    },
  };
  beforeAll(async () => {
    world.odoo = await startOdoo(options);
    world.adapter = definition.create({
      ODOO_URL: world.odoo.url,
      ODOO_DATABASE: world.odoo.database,
    });
  });
  afterAll(async () => {
    await world.gateway?.stop();
    await world.odoo?.stop();
  });
  return world;
}

/** Runs statements on Odoo's PostgreSQL, in one of its databases. */
export async function runSql(odoo, database, ...statements) {
  const url = new URL(await odoo.createDatabase());
  url.pathname = database;
  const client = new Client(url.href);
  await client.connect();
  try {
    for (const statement of statements) {
      await client.query(statement);
    }
  } finally {
    await client.end();
  }
}

/** Makes every message too old to be news, as Odoo's clock cannot be moved. */
export const ageMessages = odoo =>
  runSql(
    odoo,
    odoo.database,
    `update mail_message set create_date = create_date - interval '125 s'`,
  );

/** Answers Odoo's request to confirm the password, and gives what the action then returns. */
async function confirmIdentity(desktop, dialog) {
  return dialog.res_model === 'res.users.identitycheck'
    ? desktop.call(dialog.res_model, 'run_check', [[dialog.res_id]], {
        context: {password: PASSWORD},
      })
    : dialog;
}

export async function createApiKey(desktop) {
  const model = 'res.users.apikeys.description';
  const id = await desktop.create(model, {name: 'Phone', duration: '1'});
  const {context} = await confirmIdentity(
    desktop,
    await desktop.call(model, 'make_key', [[id]]),
  );
  return context.default_key;
}

/** The code that an authenticator app shows, some periods from now. */
export function oneTimeCode(secret, periodsAhead) {
  const bits = [...secret.replaceAll(' ', '')]
    .map(letter =>
      'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567'
        .indexOf(letter)
        .toString(2)
        .padStart(5, '0'),
    )
    .join('');
  const key = Buffer.from(bits.match(/.{8}/g).map(byte => parseInt(byte, 2)));
  const counter = Buffer.alloc(8);
  counter.writeUInt32BE(Math.floor(Date.now() / 30_000) + periodsAhead, 4);
  const digest = createHmac('sha1', key).update(counter).digest();
  return String(
    (digest.readUInt32BE(digest[19] % 16) % 2 ** 31) % 1e6,
  ).padStart(6, '0');
}

/** Gives the secret. The present period's code is then used up. */
export async function enableTwoFactor(desktop, userId) {
  const dialog = await confirmIdentity(
    desktop,
    await desktop.call('res.users', 'action_totp_enable_wizard', [[userId]]),
  );
  const {secret} = await desktop.read(dialog.res_model, dialog.res_id, [
    'secret',
  ]);
  await desktop.call(dialog.res_model, 'enable', [[dialog.res_id]], {
    context: {code: oneTimeCode(secret, 0)},
  });
  return secret;
}

/** What people wrote on a document, oldest first. */
export const notesOn = (desktop, model, id) =>
  desktop.search(
    'mail.message',
    [
      ['model', '=', model],
      ['res_id', '=', id],
      ['message_type', '=', 'comment'],
    ],
    ['body', 'author_id', 'subtype_id', 'partner_ids'],
  );

export const stateOf = async (desktop, model, id) =>
  (await desktop.read(model, id, ['state'])).state;

/** `withOdoo` with a gateway in front. `world.phone(login)` gives a signed-in client of the contract. */
export function withGateway() {
  const world = withOdoo();
  const phones = new Map();
  world.phone = login => {
    phones.set(login, phones.get(login) ?? world.gateway.signIn(login));
    return phones.get(login);
  };
  beforeAll(async () => {
    world.gateway = await startGateway(world.odoo, {GATEWAY_POLL_SECONDS: '1'});
  });
  return world;
}
