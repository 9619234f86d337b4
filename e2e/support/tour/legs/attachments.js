const {setOffline, signIn} = require('../../steps');
const {open, press, setFlag, until} = require('../steps');

async function attachments({page, office, see}) {
  await setFlag(page, 'metered', '1');
  await office.changeDocument({
    id: 'po-10482',
    files: [
      ['Quotation for twelve chairs, second revision.pdf', 'application/pdf'],
      ['Price comparison.xlsx', 'application/vnd.ms-excel'],
    ].map(([name, type]) => ({id: name, name, type, base64: btoa(name)})),
  });
  await signIn(page);
  await open(page, 'EXP-3318');
  await page.getByText('No receipt').scrollIntoViewIfNeeded();
  await page.getByTestId('thumbnail').first().waitFor();
  await see('claim-receipts');
  await page
    .getByRole('button', {name: /^Open the attachment/})
    .first()
    .click();
  await page
    .getByRole('img', {name: /\.png$/})
    .first()
    .waitFor();
  await see('image');
  await press(page, 'Back');
  await press(page, 'Back');

  await open(page, 'PO-10482');
  await setOffline(page, office, true);
  await page.getByText('Price comparison').scrollIntoViewIfNeeded();
  await see('attachments');
  await page.getByRole('button', {name: /^Price comparison/}).click();
  await until(page, 'can’t open this type');
  await see('attachment-unsupported');
}

module.exports = {attachments};
