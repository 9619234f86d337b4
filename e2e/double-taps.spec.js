const {mkdirSync} = require('node:fs');
const {join} = require('node:path');
const {expect, signIn, test} = require('./support');
const {PHONE} = require('./support/browser');
const {installDoubleTaps} = require('./support/doubleTaps');
const {spaceTaps} = require('./support/taps');
const {legs} = require('./support/tour');
const {open, press} = require('./support/tour/steps');

const FAR_ENOUGH = new Error('The walk has reached its state.');

/** Doubles every tap on a footer's or a sheet's button, and adds what came of it to `reports`. */
async function doubleTaps(context, reports) {
  await context.exposeFunction('reportDoubleTap', report => {
    reports.push(report);
  });
  await context.addInitScript(installDoubleTaps);
}

/** True for the first leg of a run to ask, in whichever worker. Playwright empties the folder before each run. */
function claim(buttonName) {
  const folder = join(test.info().project.outputDir, 'double-taps');
  const mark = join(folder, Buffer.from(buttonName).toString('base64url'));
  return mkdirSync(mark, {recursive: true}) !== undefined;
}

test.describe('a double tap counts once', () => {
  test.use({contextOptions: {reducedMotion: 'reduce'}});

  test('though Confirm arrives where Approve was', async ({context, page}) => {
    const reports = [];
    await doubleTaps(context, reports);
    await signIn(page);
    await open(page, 'PO-10482');
    await press(page, 'Approve');
    await expect
      .poll(() => reports)
      .toContainEqual({
        name: 'footer: Approve',
        landedOn: 'Confirm approval',
        counted: false,
      });
  });

  for (const [legName, leg] of Object.entries(legs)) {
    test(`on each footer or sheet button of ${legName}`, async ({
      browser,
      baseURL,
      office,
    }) => {
      test.setTimeout(600_000);
      const reports = [];
      const wasTried = name => reports.some(report => report.name === name);

      /** From a fresh install. */
      async function walk(see) {
        await office.reset();
        const context = await browser.newContext({
          ...PHONE,
          baseURL,
          reducedMotion: 'reduce',
        });
        context.setDefaultTimeout(20_000);
        await spaceTaps(context);
        await doubleTaps(context, reports);
        const page = await context.newPage();
        let states = 0;
        try {
          await leg({page, office, see: () => see(page, ++states)});
        } catch (error) {
          if (error !== FAR_ENOUGH) {
            throw error;
          }
        } finally {
          await context.close();
        }
      }

      const firstOffered = new Map();
      await walk(async (page, state) => {
        for (const name of await page.evaluate(() =>
          window.doubleTaps.offered(),
        )) {
          firstOffered.set(name, firstOffered.get(name) ?? state);
        }
      });
      reports.forEach(({name}) => claim(name));

      // A button that the tour only passes gets a walk of its own.
      for (const [name, wanted] of firstOffered) {
        if (!wasTried(name) && claim(name)) {
          await walk(async (page, state) => {
            if (state === wanted) {
              const button = await page.waitForFunction(
                given => window.doubleTaps.find(given),
                name,
              );
              await button.click();
              await expect.poll(() => wasTried(name), name).toBe(true);
              throw FAR_ENOUGH;
            }
          });
        }
      }

      expect(reports.filter(({counted}) => counted)).toEqual([]);
    });
  }
});
