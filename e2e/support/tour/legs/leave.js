const {field, startForm, tapDay} = require('../../locators');
const {signIn} = require('../../steps');
const {press, until} = require('../steps');

async function leave({page, office, see}) {
  const {monday, friday} = (await office.state()).holidayWeek;
  await signIn(page, 'Employee');
  await startForm(page, 'Leave request');
  await until(page, 'Choose your dates');
  await see('leave-blank');
  await tapDay(page, monday);
  await tapDay(page, friday);
  await page.getByRole('checkbox', {name: 'Half day until noon'}).click();
  await until(page, '3.5 working days');
  await see('leave');
  await field(page, 'Leave type').selectOption('personal');
  await until(page, 'over your balance');
  await see('leave-over-balance');
  await field(page, 'Leave type').selectOption('annual');
  await office.addFault({route: 'submitRequest', kind: 'status', status: 503});
  await press(page, 'Submit');
  await until(page, 'Not confirmed');
  await see('request-unconfirmed');
}

module.exports = {leave};
