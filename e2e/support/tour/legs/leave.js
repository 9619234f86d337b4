const moment = require('moment');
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

const TEAM = [
  'Zoë Müller',
  'José Álvarez',
  'ليلى حداد',
  'Kwame Boateng',
  'Priya Raman',
  'Ingrid Sørensen',
];
const WEEK = [1, 2, 3, 4, 5];

async function partTimeLeave({page, office, see}) {
  const {monday} = (await office.state()).holidayWeek;
  const day = offset => moment(monday).add(offset, 'days').format('YYYY-MM-DD');
  await office.setCalendar({
    schedules: [{from: day(-70), mornings: WEEK, afternoons: [1, 2, 3, 4]}],
    absences: TEAM.map((name, index) => ({
      name,
      startDate: day(index * 2 - 4),
      startHalf: false,
      endDate: day(index * 2 + 1),
      endHalf: false,
    })),
  });
  await office.editLeaveType({
    id: 'annual',
    lapsing: [{days: 3, lastDay: day(1)}],
  });
  await office.addFault({
    kind: 'rewrite',
    route: 'listLeaveTypes',
    count: 'always',
    fields: {
      unavailable: [{name: 'Overtime', reason: 'It is taken by the hour.'}],
    },
  });
  await signIn(page, 'Employee');
  await until(page, 'free to');
  await see('leave-glance');
  await page.getByTestId('balances').click();
  await until(page, 'Leave balances');
  await see('leave-balances');
  await press(page, 'Close');

  await startForm(page, 'Leave request');
  await tapDay(page, day(0));
  await tapDay(page, day(8));
  await until(page, 'Who else is off');
  await see('leave-part-time');
  await page
    .getByText('Who else is off', {exact: true})
    .evaluate(title => title.scrollIntoView({block: 'center'}));
  await see('leave-others-off');
  await page.getByRole('checkbox', {name: 'Half day until noon'}).click();
  await field(page, 'Leave type').selectOption('study');
  await until(page, 'Half day removed');
  await field(page, 'End date').fill(moment(day(1)).format('D.M.YY'));
  await until(page, 'Read as');
  await see('leave-typed-date');
}

module.exports = {leave, partTimeLeave};
