import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {cachedFolder} from './cache';
import {OdooClient, PASSWORD} from './client';
import {installOdoo} from './install';
import {initialiseDatabase, MODULES, startOdooServer} from './odooServer';
import {freePort} from './ports';
import {copyFolder, emptyCluster, startCluster} from './postgres';
import {reportProgress} from './progress';
import {seedActivity} from './seed/activity';
import {seedCompany} from './seed/company';
import {daysFromNow} from './seed/dates';

function hashOfSeed() {
  const folder = join(__dirname, 'seed');
  const hash = createHash('sha256');
  readdirSync(folder).forEach(name =>
    hash.update(readFileSync(join(folder, name))),
  );
  return hash.digest('hex');
}

type Server = Parameters<typeof startOdooServer>[0];

/** Copies a cluster into a folder and runs it while `change` works on it. */
async function derive(
  from: string,
  folder: string,
  change: (server: Server) => Promise<void>,
) {
  await copyFolder(from, folder);
  const {connection, stop} = await startCluster(folder);
  try {
    await change({folder, connection, port: await freePort()});
  } finally {
    await stop();
  }
}

/** Signs in as the administrator, and tells Odoo's PDF renderer where Odoo is now. */
export async function signInAsAdmin(url: string, password?: string) {
  const admin = await OdooClient.signIn(url, 'admin', password);
  await admin.setParameter('web.base.url', url);
  return admin;
}

async function seed(server: Server) {
  const {url, stop} = await startOdooServer(server);
  try {
    const installer = await signInAsAdmin(url, 'admin');
    await installer.write('res.users', installer.userId, {password: PASSWORD});
    const admin = await signInAsAdmin(url);
    await seedCompany(admin);
    await seedActivity(admin);
    // The first PDF compiles the report styles, which the template then keeps.
    const order = await admin.find('purchase.order', []);
    await fetch(`${url}/report/pdf/purchase.report_purchaseorder/${order.id}`, {
      headers: {Cookie: admin.cookie},
    });
  } finally {
    await stop();
  }
}

/** Installs whatever is missing, and gives the folder of a stopped Odoo that was seeded today. */
export async function prepareTemplate() {
  await installOdoo();
  const empty = await emptyCluster();
  const modules = await cachedFolder('modules', MODULES.join(), folder => {
    reportProgress(
      "Creating Odoo's database. This takes a minute or two, once.",
    );
    return derive(empty, folder, initialiseDatabase);
  });
  return cachedFolder(
    'seeded',
    `${MODULES} ${daysFromNow(0)} ${hashOfSeed()}`,
    folder => {
      reportProgress('Seeding people, orders, leave and expenses.');
      return derive(modules, folder, seed);
    },
  );
}
