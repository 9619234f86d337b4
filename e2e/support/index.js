const {test: base, expect} = require('@playwright/test');
const {startDemoErp} = require('../../test/demoErp');
const {watchForProblems} = require('./browser');
const {PREVIEW_DIR} = require('./preview');
const {spaceTaps} = require('./taps');
const {chooseAccount, connect, setOffline, signIn} = require('./steps');

const test = base.extend({
  features: [undefined, {option: true}],
  erp: [
    // Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const erp = await startDemoErp({preview: PREVIEW_DIR});
      await use(erp);
      await erp.stop();
    },
    {scope: 'worker'},
  ],
  context: async ({context}, use) => {
    await spaceTaps(context);
    await use(context);
  },
  baseURL: ({erp}, use) => use(erp.origin),
  office: [
    async ({erp, features}, use) => {
      await erp.office.reset({features});
      await use(erp.office);
    },
    {auto: true},
  ],
  setOffline: ({page, office}, use) =>
    use(offline => setOffline(page, office, offline)),
  problems: [
    async ({context}, use) => {
      const problems = watchForProblems(context);
      await use(problems);
      expect(problems).toEqual([]);
    },
    {auto: true},
  ],
});

module.exports = {
  ...require('./locators'),
  chooseAccount,
  connect,
  expect,
  signIn,
  test,
};
