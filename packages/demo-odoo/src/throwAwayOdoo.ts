import {DATABASE, OdooClient, PASSWORD, postRpc} from './client';
import {MODULES} from './odooServer';
import {reportProgress} from './progress';
import {seedActivity} from './seed/activity';
import {seedCompany} from './seed/company';
import {daysFromNow} from './seed/dates';

/** A system parameter that only a database made here has. It holds the day on which it was seeded. */
const MARK = 'companion.demo';

async function manageDatabase(
  url: string,
  action: string,
  form: Record<string, string>,
) {
  const reply = await fetch(`${url}/web/database/${action}`, {
    method: 'POST',
    body: new URLSearchParams({name: DATABASE, ...form}),
    redirect: 'manual',
  });
  // Odoo redirects after a success, and shows its form again after a failure.
  if (reply.status !== 303) {
    throw new Error(
      `Odoo did not ${action} the database "${DATABASE}". Give its master password in ODOO_MASTER_PASSWORD.`,
    );
  }
}

async function readMark(url: string) {
  const admin = await OdooClient.signIn(url, 'admin').catch(() => undefined);
  const mark = await admin
    ?.call<string | false>('ir.config_parameter', 'get_param', [MARK])
    .catch(() => false);
  if (!mark) {
    throw new Error(
      `${url} has a database "${DATABASE}" that this command did not create, so it is left alone.`,
    );
  }
  return mark;
}

/** Creates and seeds the demo's database in an Odoo that someone else started. */
export async function seedThrowAwayOdoo(url: string, masterPassword: string) {
  const {result: databases} = await postRpc<string[]>(
    `${url}/web/database/list`,
    {},
  ).catch(() => {
    throw new Error(`${url} is not an Odoo that lists its databases.`);
  });
  const today = daysFromNow(0);
  if (databases.includes(DATABASE)) {
    if ((await readMark(url)) === today) {
      return;
    }
    await manageDatabase(url, 'drop', {master_pwd: masterPassword});
  }
  reportProgress("Creating Odoo's database. This takes a few minutes.");
  await manageDatabase(url, 'create', {
    master_pwd: masterPassword,
    login: 'admin',
    password: PASSWORD,
    lang: 'en_US',
    phone: '',
  });
  const admin = await OdooClient.signIn(url, 'admin');
  await admin.setParameter(MARK, 'unfinished');
  const modules = await admin.search(
    'ir.module.module',
    [['name', 'in', MODULES]],
    ['id'],
  );
  await admin.call('ir.module.module', 'button_immediate_install', [
    modules.map(({id}) => id),
  ]);
  reportProgress('Seeding people, orders, leave and expenses.');
  const installed = await OdooClient.signIn(url, 'admin');
  await seedCompany(installed);
  await seedActivity(installed);
  await installed.setParameter(MARK, today);
}
