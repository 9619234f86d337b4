const holiday = date => ({date, name: 'Holiday'});
const eve = date => ({date, name: 'Eve', afternoonOnly: true});

export const leave = (startDate, endDate, more) => ({
  startDate,
  endDate,
  startHalf: false,
  endHalf: false,
  workingWeekdays: [1, 2, 3, 4, 5],
  holidays: [],
  ...more,
});

const SUNDAY_TO_THURSDAY = [7, 1, 2, 3, 4];

/** Each is a name, the days expected, and the leave. */
export const LEAVE_EXAMPLES = [
  // Figures from the tests of urlaubsverwaltung/urlaubsverwaltung.
  ['one afternoon', 0.5, leave('2011-01-04', '2011-01-04', {startHalf: true})],
  ['half a Saturday', 0, leave('2013-11-23', '2013-11-23', {startHalf: true})],
  [
    'three weeks over New Year',
    13,
    leave('2011-12-26', '2012-01-15', {
      holidays: ['2011-12-26', '2012-01-01', '2012-01-06'].map(holiday),
    }),
  ],
  [
    'Christmas with both eves free from noon',
    5,
    leave('2013-12-23', '2014-01-02', {
      holidays: [
        ...['2013-12-25', '2013-12-26', '2014-01-01'].map(holiday),
        ...['2013-12-24', '2013-12-31'].map(eve),
      ],
    }),
  ],
  // From the tests of OCA/hr-holidays.
  [
    'a type that counts holidays, before 1970',
    5,
    leave('1946-12-23', '1946-12-29', {
      holidays: [holiday('1946-12-25')],
      countsHolidays: true,
    }),
  ],
  // From the tests of timeoff-management/timeoff-management-application.
  [
    'a six-day week',
    6,
    leave('2015-06-15', '2015-06-21', {workingWeekdays: [1, 2, 3, 4, 5, 6]}),
  ],
  // From bug reports to Dolibarr/dolibarr and frappe/erpnext, with the dates adapted.
  [
    'a start at noon on a Sunday',
    1,
    leave('2022-11-13', '2022-11-14', {startHalf: true}),
  ],
  [
    'Friday to noon of the next Friday',
    5.5,
    leave('2025-06-20', '2025-06-27', {endHalf: true}),
  ],
  [
    'a Friday and Saturday weekend',
    6,
    leave('2015-06-10', '2015-06-17', {workingWeekdays: SUNDAY_TO_THURSDAY}),
  ],
  [
    'the same dates in calendar days',
    8,
    leave('2015-06-10', '2015-06-17', {
      workingWeekdays: SUNDAY_TO_THURSDAY,
      countsRestDays: true,
      countsHolidays: true,
    }),
  ],
  // Situations from bug reports to Dolibarr/dolibarr and frappe/hrms. The figures are model-labelled.
  ['the weekend that clocks go forward', 1, leave('2026-03-28', '2026-03-30')],
  [
    'a start at noon on a holiday',
    1,
    leave('2022-12-24', '2022-12-27', {
      startHalf: true,
      holidays: ['2022-12-24', '2022-12-25', '2022-12-26'].map(holiday),
    }),
  ],
  // This project's own, model-labelled.
  [
    'a week with a holiday that ends at noon on Friday',
    3.5,
    leave('2027-02-01', '2027-02-05', {
      endHalf: true,
      holidays: [holiday('2027-02-03')],
    }),
  ],
  ['over 29 February', 3, leave('2028-02-28', '2028-03-01')],
  ['over a February without it', 2, leave('2027-02-26', '2027-03-01')],
  ['the weekend that clocks go back', 2, leave('2026-10-23', '2026-10-26')],
  ['over a midnight that Chile skips', 2, leave('2026-09-04', '2026-09-07')],
  ['over the Friday that Samoa skipped', 3, leave('2011-12-29', '2012-01-02')],
  ['a whole leap year', 260, leave('2028-01-01', '2028-12-31')],
];
