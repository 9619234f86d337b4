// Opens each PDF in the folder that PDF_DIR names. Poppler's pdfinfo says how many pages it has.
const {spawnSync} = require('node:child_process');
const {readdirSync, readFileSync} = require('node:fs');
const {join} = require('node:path');
const {expect, field, signIn, test} = require('./support');

const {PDF_DIR, PDF_PASSWORD = ''} = process.env;

function inspect(file) {
  const run = (...flags) =>
    spawnSync('pdfinfo', [...flags, file], {encoding: 'utf8'});
  const {stdout, stderr, error} = run('-upw', PDF_PASSWORD);
  expect(stdout, error?.message ?? stderr).toMatch(/^Pages:/m);
  return {
    pages: Number(/^Pages:\s+(\d+)/m.exec(stdout)[1]),
    isLocked: run().status !== 0,
  };
}

/** Whether the canvas has more than one colour on it. */
function hasInk(canvas) {
  const {data} = canvas
    .getContext('2d')
    .getImageData(0, 0, canvas.width, canvas.height);
  const pixels = new Uint32Array(data.buffer);
  return pixels.some(pixel => pixel !== pixels[0]);
}

test('each PDF in a folder has the right page count, and draws its first and last page', async ({
  page,
  office,
}) => {
  test.skip(!PDF_DIR, 'Set PDF_DIR to a folder of PDFs.');
  test.slow();
  const names = readdirSync(PDF_DIR).filter(name => /\.pdf$/i.test(name));
  expect(names).not.toEqual([]);
  await office.reset({pending: 0, history: 0});
  for (const docNumber of names) {
    await office.routeDocument({
      docNumber,
      pdf: readFileSync(join(PDF_DIR, docNumber), 'base64'),
    });
  }
  await signIn(page);
  const press = name => page.getByRole('button', {name, exact: true}).click();

  for (const name of names) {
    await test.step(name, async () => {
      const {pages, isLocked} = inspect(join(PDF_DIR, name));
      const expectDrawn = async number => {
        await expect(
          page.getByText(`Page ${number} of ${pages}`),
        ).toBeVisible();
        const canvas = page.locator(
          `[data-drawn][aria-label="Page ${number}"]`,
        );
        await expect(canvas).toBeInViewport();
        expect(await canvas.evaluate(hasInk)).toBe(true);
      };

      await page.getByRole('searchbox').fill(name);
      await expect(page.getByText(/match(es)? in all tabs/)).toBeVisible();
      await page
        .getByTestId('card')
        .getByText(name, {exact: true})
        .filter({visible: true})
        .click();
      await press('View PDF');
      if (isLocked) {
        await field(page, 'Password').fill(PDF_PASSWORD);
        await press('Open');
      }
      await expectDrawn(1);
      if (pages > 1) {
        await press(`Page 1 of ${pages}`);
        await field(page, 'Page number').fill(String(pages));
        await press('Go');
        await expectDrawn(pages);
      }
      await press('Back');
      await press('Back');
      await press('Clear search');
    });
  }
});
