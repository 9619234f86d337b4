const {chromium} = require('@playwright/test');
const {startDemoErp} = require('../../test/demoErp');
const {launchOptions, PHONE, watchForProblems} = require('./browser');
const buildPreview = require('./globalSetup');
const {PREVIEW_DIR} = require('./preview');
const steps = require('./steps');
const {spaceTaps} = require('./taps');

/**
 * The demo and a browser, for scripts that are not tests. Run them with tsx.
 * Options are those of the demo command.
 */
async function launchDemo(options) {
  buildPreview();
  const browser = await chromium.launch(launchOptions);
  const erp = await startDemoErp({...options, preview: PREVIEW_DIR}).catch(
    async error => {
      await browser.close();
      throw error;
    },
  );
  return {
    ...erp,
    browser,
    /** A fresh install on a blank page. Takes Playwright's context options. */
    async newPhone(settings) {
      const context = await browser.newContext({
        ...PHONE,
        baseURL: erp.origin,
        ...settings,
      });
      await spaceTaps(context);
      const problems = watchForProblems(context);
      return {page: await context.newPage(), context, problems};
    },
    async stop() {
      await browser.close();
      await erp.stop();
    },
  };
}

module.exports = {...steps, launchDemo};
