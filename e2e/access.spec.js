const {expect, test} = require('./support');
const {legs, setFlag} = require('./support/tour');

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function violationsOn(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
  }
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

function doesToastCoverFooter() {
  const toast = document.querySelector('[data-testid=toast]');
  return [...document.querySelectorAll('[data-testid=footer]')].some(
    footer =>
      footer.checkVisibility({visibilityProperty: true}) &&
      toast?.getBoundingClientRect().bottom >
        footer.getBoundingClientRect().top,
  );
}

/** In the page: text that runs off the screen, out of its own box or over other text, and titles broken inside a word. */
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
  const breaksInWord = ({firstChild: node}) =>
    [...(node.data ?? '').matchAll(/\p{L}+/gu)].some(({0: word, index}) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(({top}) => top)).size > 1;
    });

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
      text.matches('h1') && breaksInWord(text) && 'broken in a word',
      covered && `over "${covered.text.textContent}"`,
    ]
      .filter(Boolean)
      .map(fault => `"${text.textContent}" is ${fault}`);
  });
}

const PHONES = {
  'light, at the usual size': {colorScheme: 'light', textScale: '1'},
  'dark, 320 wide with text at 200%': {
    colorScheme: 'dark',
    textScale: '2',
    viewport: {width: 320, height: 640},
  },
};

for (const [look, {textScale, ...phone}] of Object.entries(PHONES)) {
  test.describe(look, () => {
    test.use({...phone, contextOptions: {reducedMotion: 'reduce'}});

    for (const [name, walk] of Object.entries(legs)) {
      test(`${name}: all text fits, with no WCAG 2.2 AA violation`, async ({
        page,
        office,
      }) => {
        test.slow();
        await setFlag(page, 'text-scale', textScale);
        const see = async state => {
          await page.waitForFunction(hasToastSettled);
          await expect
            .poll(() => page.evaluate(doesToastCoverFooter), state)
            .toBe(false);
          expect.soft(await page.evaluate(findMisfits), state).toEqual([]);
          expect.soft(await violationsOn(page), state).toEqual([]);
        };
        await walk({page, office, see});
      });
    }
  });
}
