const moment = require('moment');
const {
  button,
  expect,
  field,
  signIn,
  startForm,
  tapDay,
  test,
} = require('./support');

const shown = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true}).first();
const inArabicDigits = text =>
  text.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);

const REGIONS = {
  'en-US': {
    weekStartsOn: 'Sunday',
    type: date => date.format('M/D/YYYY'),
    days: '3.5',
    clock: /\d{4}, \d\d?:\d\d\s[AP]M/,
  },
  'de-DE': {
    weekStartsOn: 'Monday',
    type: date => date.format('D.M.YY'),
    days: '3,5',
    clock: /\d{4}, \d\d:\d\d$/,
  },
  'ar-AE': {
    weekStartsOn: 'Monday',
    type: date => inArabicDigits(date.format('D\u200f/M\u200f/YYYY')),
    days: '3.5',
    clock: /\d{4}, \d\d?:\d\d\s[AP]M/,
  },
};

for (const [locale, region] of Object.entries(REGIONS)) {
  test.describe(locale, () => {
    test.use({locale});

    test('leave is typed, tapped, counted and filed', async ({
      page,
      office,
    }) => {
      const {monday, friday} = (await office.state()).holidayWeek;
      await office.editLeaveType({id: 'annual', laterBalances: []});
      await signIn(page, 'Employee');
      await startForm(page, 'Leave request');

      const leftOf = async weekday => {
        const day = button(page, new RegExp(`^${weekday} \\d`)).first();
        return (await day.boundingBox()).x;
      };
      const weekdays = moment.weekdays();
      const lefts = await Promise.all(weekdays.map(leftOf));
      expect(weekdays[lefts.indexOf(Math.min(...lefts))]).toBe(
        region.weekStartsOn,
      );

      const start = field(page, 'Start date');
      await start.fill(region.type(moment().month(3).date(1)));
      await expect(page.getByText(/^Read as \w{3} 1 Apr/)).toBeVisible();
      await start.fill(region.type(moment(monday)));
      await start.blur();
      await expect(start).toHaveValue(moment(monday).format('D MMM YYYY'));
      await tapDay(page, friday);
      await page.getByRole('checkbox', {name: 'Half day until noon'}).click();
      await expect(shown(page, `${region.days} working days`)).toBeInViewport();

      await button(page, 'Submit').click();
      await expect(shown(page, region.clock)).toBeVisible();
      await expect(shown(page, `${region.days} days`)).toBeVisible();
      const [{id}] = (await office.ledger()).requests;
      expect((await office.request({id})).payload).toMatchObject({
        startDate: monday,
        endDate: friday,
        endHalf: true,
        durationDays: 3.5,
      });
    });
  });
}
