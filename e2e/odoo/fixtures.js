const {spawn} = require('node:child_process');
const {once} = require('node:events');
const {join} = require('node:path');
const {createInterface} = require('node:readline');
const {test: base, expect} = require('@playwright/test');
const {OdooClient} = require('@companion/demo-odoo');
const {watchForProblems} = require('../support/browser');
const {spaceTaps} = require('../support/taps');

const SCRIPT = join(__dirname, '../../scripts/demo-odoo.js');
const FIRST_INSTALL_MS = 900_000;

async function readAddresses(output) {
  const addresses = [];
  for await (const line of createInterface(output)) {
    addresses.push(...(line.match(/http:\/\/[\d.:]+/) ?? []));
    if (addresses.length === 2) {
      output.resume();
      return addresses;
    }
  }
  throw new Error('The Odoo demo ended before it gave its addresses.');
}

const test = base.extend({
  /** What `npm run demo:odoo` starts. The tests share it, so each works on documents of its own. */
  demo: [
    // Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const child = spawn(
        process.execPath,
        ['--import', 'tsx', SCRIPT, '--port', '0', '--odoo-port', '0'],
        {stdio: ['ignore', 'pipe', 'inherit']},
      );
      const exited = once(child, 'exit');
      const [appUrl, odooUrl] = await readAddresses(child.stdout);
      await use({appUrl, odooUrl});
      child.kill();
      await exited;
    },
    {scope: 'worker', timeout: FIRST_INSTALL_MS},
  ],
  baseURL: ({demo}, use) => use(demo.appUrl),
  /** Gives a client of Odoo itself, which shares nothing with the gateway. */
  desktop: ({demo}, use) =>
    use(login => OdooClient.signIn(demo.odooUrl, login)),
  context: async ({context}, use) => {
    await spaceTaps(context);
    const problems = watchForProblems(context);
    await use(context);
    expect(problems).toEqual([]);
  },
});

module.exports = {expect, test};
