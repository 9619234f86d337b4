const {button, expect, signIn, test} = require('./support');
const {open} = require('./support/tour/steps');

test('a line’s receipt opens from its thumbnail, and zooms by button and by double tap', async ({
  page,
}) => {
  await signIn(page);
  await open(page, 'EXP-3318');
  await button(page, 'Open the attachment for Return flight').click();
  const image = page.getByRole('img', {name: 'Return flight.png'});
  await expect(image).toHaveJSProperty('naturalWidth', 600);
  const expectWidth = width =>
    expect
      .poll(async () => Math.round((await image.boundingBox()).width))
      .toBe(width);

  await expectWidth(390);
  await button(page, 'Zoom in').click();
  await expectWidth(585);
  // Its middle has stayed in place.
  expect((await image.boundingBox()).x).toBeCloseTo((390 - 585) / 2, -1);
  await button(page, 'Zoom out').click();
  await expectWidth(390);
  await page.mouse.dblclick(195, 450, {delay: 30});
  await expectWidth(780);
});
