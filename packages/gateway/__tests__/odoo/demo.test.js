import {execFile} from 'node:child_process';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {withOdoo} from './support';

const world = withOdoo({listsDatabases: true});

const SCRIPT = join(__dirname, '../../../../scripts/demo-odoo.js');
const runDemo = (...args) =>
  promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    SCRIPT,
    '--port',
    '0',
    ...args,
  ]);
const failure = text => ({code: 1, stderr: expect.stringContaining(text)});

test('the demo leaves alone a database that it did not create', async () => {
  const {admin, url} = world.odoo;
  const messages = () => admin.call('mail.message', 'search_count', [[]]);
  const before = await messages();
  const databaseUrl = await world.odoo.createDatabase();
  await expect(
    runDemo('--odoo-url', url, '--database-url', databaseUrl),
  ).rejects.toMatchObject(failure('that this command did not create'));
  expect(await messages()).toBe(before);
});

test('the demo does not take another Odoo’s port for its own', async () => {
  const {port} = new URL(world.odoo.url);
  await expect(runDemo('--odoo-port', port)).rejects.toMatchObject(
    failure(`port ${port} is in use`),
  );
  await expect(runDemo('--odoo-port', '70000')).rejects.toMatchObject(
    failure('Give a port'),
  );
});
