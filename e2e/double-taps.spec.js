const {expect, test} = require('./support');
const {PHONE} = require('./support/browser');
const {installDoubleTaps} = require('./support/doubleTaps');
const {spaceTaps} = require('./support/taps');
const {legs} = require('./support/tour');

const FAR_ENOUGH = new Error('The walk has reached its state.');

test('a double tap on any footer or sheet button of the tour counts once @slow', async ({
  browser,
  baseURL,
  office,
}) => {
  test.setTimeout(600_000);
  const reports = [];
  const wasTried = name => reports.some(report => report.name === name);

  /** From a fresh install. Every tap that the leg itself makes on such a button is doubled. */
  async function walk(leg, see) {
    await office.reset();
    const context = await browser.newContext({
      ...PHONE,
      baseURL,
      reducedMotion: 'reduce',
    });
    context.setDefaultTimeout(20_000);
    await spaceTaps(context);
    await context.exposeFunction('reportDoubleTap', report => {
      reports.push(report);
    });
    await context.addInitScript(installDoubleTaps);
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

  const nearest = new Map();
  for (const leg of Object.values(legs)) {
    await walk(leg, async (page, state) => {
      for (const name of await page.evaluate(() =>
        window.doubleTaps.offered(),
      )) {
        if (state < (nearest.get(name)?.state ?? Infinity)) {
          nearest.set(name, {leg, state});
        }
      }
    });
  }

  // A button that the tour only passes gets a walk of its own.
  for (const [name, {leg, state: wanted}] of nearest) {
    if (!wasTried(name)) {
      await walk(leg, async (page, state) => {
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
  // The danger is real: Confirm arrives where Approve was.
  expect(reports).toContainEqual({
    name: 'footer: Approve',
    landedOn: 'Confirm approval',
    counted: false,
  });
});
