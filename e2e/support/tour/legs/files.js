const {makePdf} = require('../../makePdf');
const {signIn} = require('../../steps');
const {open, press, setFlag, until} = require('../steps');

async function pdfTrouble({page, office, see}) {
  await setFlag(page, 'metered', '1');
  await office.reset({pending: 0});
  await office.routeDocument({
    docNumber: 'DAMAGED',
    pdf: btoa('%PDF-1.4 %%EOF'),
  });
  await office.addFault({route: 'pdf', kind: 'captivePortal'});
  await signIn(page);
  await open(page, 'DAMAGED');
  await press(page, 'View PDF');
  await until(page, 'Couldn’t open the PDF');
  await see('pdf-failed');
  await press(page, 'Retry');
  await until(page, 'This PDF is damaged');
  await see('pdf-damaged');
  await press(page, 'Back');
  await press(page, 'Back');
  await office.routeDocument({
    docNumber: 'LOCKED',
    pdf: await makePdf(1, {userPassword: 'secret'}),
  });
  await page.reload();
  await until(page, 'LOCKED');
  await open(page, 'LOCKED');
  await press(page, 'View PDF');
  await until(page, 'needs a password');
  await see('pdf-password');
}

module.exports = {pdfTrouble};
