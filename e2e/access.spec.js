const {expect, test} = require('./support');
const {legs, setFlag} = require('./support/tour');

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function violationsOn(page) {
  const {violations} = await page.evaluate(
    runOnly => window.axe.run({runOnly, resultTypes: ['violations']}),
    WCAG_22_AA,
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html}) => `${id}: ${html.replace(/ class="[^"]*"/g, '')}`),
  );
}

/** A toast has less contrast while it fades in. */
function hasToastSettled() {
  const toast = document.querySelector('[data-testid=toast]');
  return !toast || Number(getComputedStyle(toast.parentElement).opacity) > 0.99;
}

/** In the page: text that runs off the screen, out of its own box, or over other text. */
function findMisfits() {
  const front = document.querySelector('[aria-modal=true]') ?? document.body;
  const texts = [
    ...front.querySelectorAll('[dir=auto]:not(input, textarea)'),
  ].filter(
    text =>
      text.textContent.trim() &&
      text.checkVisibility({visibilityProperty: true}) &&
      !text.closest('[data-testid=toast]'),
  );
  const scrollerOf = element =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflow)
      ? element
      : scrollerOf(element.parentElement));
  const placed = texts.map(text => ({
    text,
    box: text.getBoundingClientRect(),
    scroller: scrollerOf(text),
  }));
  const overlap = (one, other) =>
    Math.min(one.right, other.right) - Math.max(one.left, other.left) > 2 &&
    Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) > 2;

  return placed.flatMap(({text, box, scroller}, index) => {
    const isOffScreen =
      (box.left < -1 || box.right > innerWidth + 1) &&
      !text.closest('[role=radiogroup]');
    const isCut = text.scrollWidth > text.clientWidth + 1;
    const covered = placed
      .slice(index + 1)
      .find(
        other =>
          other.scroller === scroller &&
          !text.contains(other.text) &&
          overlap(box, other.box),
      );
    return [
      isOffScreen && 'off screen',
      isCut && 'cut',
      covered && `over "${covered.text.textContent}"`,
    ]
      .filter(Boolean)
      .map(fault => `"${text.textContent}" is ${fault}`);
  });
}

for (const [name, walk] of Object.entries(legs)) {
  test(`${name}: no WCAG 2.2 AA violation, light or dark`, async ({
    page,
    office,
  }) => {
    test.slow();
    await page.addInitScript({path: require.resolve('axe-core/axe.min.js')});
    const see = async state => {
      await page.waitForFunction(hasToastSettled);
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({colorScheme, reducedMotion: 'reduce'});
        expect
          .soft(await violationsOn(page), `${state}, ${colorScheme}`)
          .toEqual([]);
      }
    };
    await walk({page, office, see});
  });

  test(`${name}: text at 200% fits a screen 320 wide`, async ({
    page,
    office,
  }) => {
    test.slow();
    await page.setViewportSize({width: 320, height: 640});
    await setFlag(page, 'text-scale', '2');
    await walk({
      page,
      office,
      see: async state =>
        expect.soft(await page.evaluate(findMisfits), state).toEqual([]),
    });
  });
}
