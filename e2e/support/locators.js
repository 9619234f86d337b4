const card = (page, text) =>
  page.getByTestId('card').filter({hasText: text, visible: true});
const button = (page, name) => page.getByRole('button', {name, exact: true});
const chip = (page, name) => page.getByRole('radio', {name});
const tab = (page, name) => page.getByRole('tab', {name});
const field = (page, label) => page.getByLabel(label, {exact: true});

async function startForm(page, kind) {
  await button(page, 'New request').click();
  await page.getByRole('dialog').getByRole('button', {name: kind}).click();
}

/** Turns the calendar forward until the day is in view. */
async function tapDay(page, date) {
  const named = parts =>
    new Date(date).toLocaleDateString('en-GB', {
      timeZone: 'UTC',
      year: 'numeric',
      month: 'long',
      ...parts,
    });
  const month = page.getByRole('heading', {name: named()});
  await button(page, 'Next month').waitFor();
  while (!(await month.isVisible())) {
    await button(page, 'Next month').click();
  }
  await page
    .getByRole('button', {name: `day ${named({day: 'numeric'})}`})
    .click();
}

module.exports = {button, card, chip, field, startForm, tab, tapDay};
