import {chargeLeave, countLeave, datesBetween} from '@companion/contract';
import {
  allocateLeave,
  daysFromNow,
  fileLeave,
  weekdayIn,
} from '@companion/demo-odoo';
import fc from 'fast-check';
import {DateTime} from 'luxon';
import {toOdooRange} from '../../src/adapters/odoo/leave/fileLeave';
import {withOdoo} from './support';

const world = withOdoo();

const FROM = daysFromNow(7);
const TO = daysFromNow(240);
const DATES = datesBetween(FROM, TO);
const HOURS = {morning: [8, 12], afternoon: [13, 17], full_day: [9, 17]};

const shifts = (period, weekdays, more) =>
  weekdays.map(weekday => ({
    name: period,
    dayofweek: String(weekday - 1),
    day_period: period,
    hour_from: HOURS[period][0],
    hour_to: HOURS[period][1],
    ...more,
  }));
const week = (mornings, afternoons, more) => [
  ...shifts('morning', mornings, more),
  ...shifts('afternoon', afternoons, more),
];
const WEEKDAYS = [1, 2, 3, 4, 5];
const section = (type, sequence) => ({
  name: 'Week',
  display_type: 'line_section',
  week_type: type,
  dayofweek: '0',
  day_period: 'morning',
  hour_from: 0,
  hour_to: 0,
  sequence,
});

const SCHEDULES = {
  'a full week in Brussels': {
    tz: 'Europe/Brussels',
    rows: week(WEEKDAYS, WEEKDAYS),
  },
  'no Friday afternoons in Kiritimati': {
    tz: 'Pacific/Kiritimati',
    rows: week(WEEKDAYS, [1, 2, 3, 4]),
  },
  'Sunday to Thursday, with a late start, in Pago Pago': {
    tz: 'Pacific/Pago_Pago',
    rows: week([7, 1, 3, 4], [7, 1, 2, 3, 4]),
  },
  'a two-week rota in New York': {
    tz: 'America/New_York',
    calendar: {two_weeks_calendar: true},
    rows: [
      section('0', 0),
      ...week(WEEKDAYS, WEEKDAYS, {week_type: '0', sequence: 1}),
      section('1', 20),
      ...week([1, 2, 3, 6], [1, 2], {week_type: '1', sequence: 21}),
    ],
  },
  'days without a break in Kolkata': {
    tz: 'Asia/Kolkata',
    rows: shifts('full_day', [1, 2, 3, 4, 6]),
    // Odoo would charge 0.375 for its morning, which the phone cannot count.
    wholeHolidaysOnly: true,
  },
};

const createCalendar = (name, {tz, rows, calendar}) =>
  world.odoo.admin.create('resource.calendar', {
    name,
    tz,
    ...calendar,
    attendance_ids: rows.map(row => [0, 0, row]),
  });

// The contract has no morning holiday, so a type that counts holidays cannot count one.
const NO_MORNING_HOLIDAYS = DATES.slice(150);

/** Whole days, afternoons, mornings and long weekends, in turn. */
async function addHolidays(calendarId, {tz: zone, wholeHolidaysOnly}) {
  for (const [index, date] of DATES.filter(
    (_, day) => day % 11 === 3,
  ).entries()) {
    const spans = [
      [0, 24],
      [12, 24],
      [0, NO_MORNING_HOLIDAYS.includes(date) ? 24 : 12],
      [0, 72],
    ];
    const [start, end] = spans[
      wholeHolidaysOnly ? 0 : index % spans.length
    ].map((hours, isEnd) =>
      DateTime.fromISO(date, {zone})
        .plus({days: Math.floor(hours / 24)})
        .set({hour: hours % 24})
        .minus({seconds: isEnd && hours > 12 ? 1 : 0})
        .toUTC()
        .toFormat('yyyy-MM-dd HH:mm:ss'),
    );
    // Odoo shifts the times of a new holiday that names a calendar, so they are written afterwards.
    const {admin} = world.odoo;
    const id = await admin.create('resource.calendar.leaves', {
      name: `Holiday ${index}`,
      calendar_id: calendarId,
      date_from: '2001-01-01 08:00:00',
      date_to: '2001-01-01 09:00:00',
    });
    await admin.write('resource.calendar.leaves', id, {
      date_from: start,
      date_to: end,
    });
  }
}

/** What Odoo's own leave form shows for these dates. */
async function countInOdoo({desktop, employeeId}, type, range) {
  const values = {
    employee_id: employeeId,
    holiday_status_id: Number(type.id),
    ...toOdooRange(range),
  };
  const names = [...Object.keys(values), 'number_of_days'];
  const {value} = await desktop.call('hr.leave', 'onchange', [
    [],
    values,
    Object.keys(values),
    Object.fromEntries(names.map(name => [name, {}])),
  ]);
  // It sends only what differs from an empty form.
  return value.number_of_days ?? 0;
}

const ranges = (seed, dates, types, count) =>
  fc
    .sample(
      fc.record({
        type: fc.constantFrom(...types),
        start: fc.noBias(fc.nat(dates.length - 1)),
        length: fc.oneof(fc.constant(0), fc.nat(4), fc.nat(30)),
        halves: fc.tuple(fc.boolean(), fc.boolean()),
      }),
      {seed, numRuns: count},
    )
    .map(({type, start, length, halves}) => ({
      type,
      range: {
        startDate: dates[start],
        endDate: dates[Math.min(start + length, dates.length - 1)],
        startHalf: type.allowsHalfDay && halves[0],
        endHalf: type.allowsHalfDay && halves[1],
      },
    }));

async function differences(person, calendar, cases) {
  const found = [];
  for (const {type, range} of cases) {
    const phone = countLeave({...calendar, ...type, ...range}).total;
    const odoo = await countInOdoo(person, type, range);
    if (phone !== odoo) {
      found.push(`${type.name} ${Object.values(range)}: ${phone}, not ${odoo}`);
    }
  }
  return found;
}

beforeAll(async () => {
  const {admin} = world.odoo;
  // The demo's own holidays are whole days in UTC alone.
  const holidays = await admin.search(
    'resource.calendar.leaves',
    [['resource_id', '=', false]],
    ['id'],
  );
  await admin.call('resource.calendar.leaves', 'unlink', [
    holidays.map(({id}) => id),
  ]);
  await admin.create('hr.leave.type', {
    name: 'Study leave',
    request_unit: 'half_day',
    requires_allocation: false,
    include_public_holidays_in_duration: true,
  });
});

test.each(Object.keys(SCHEDULES))(
  '100 ranges count the same as in Odoo: %s',
  async name => {
    const {tz} = SCHEDULES[name];
    const calendarId = await createCalendar(name, SCHEDULES[name]);
    await addHolidays(calendarId, SCHEDULES[name]);
    const person = await world.hire({
      employee: {tz, resource_calendar_id: calendarId},
    });
    const connection = await world.connect(person.login);
    const calendar = await connection.getCalendar(FROM, TO);
    const {items} = await connection.listLeaveTypes();

    expect(items.map(type => type.name)).toEqual([
      'Annual leave',
      'Sick leave',
      'Unpaid leave',
      'Study leave',
    ]);
    expect(calendar.holidays.length).toBeGreaterThan(10);
    const [annual, , unpaid, study] = items;
    const cases = [
      ...ranges(name.length, DATES, [annual, annual, unpaid], 85),
      ...ranges(name.length, NO_MORNING_HOLIDAYS, [study], 15),
    ];
    expect(await differences(person, calendar, cases)).toEqual([]);
  },
);

test('a schedule that changes is found to the day, and leave across the change is refused', async () => {
  const change = weekdayIn(12, 3);
  const person = await world.hire();
  const partTime = await createCalendar('Three days', {
    tz: 'UTC',
    rows: week([1, 2, 3], [1, 2, 3]),
  });
  await world.odoo.admin.call('hr.employee', 'create_version', [
    [person.employeeId],
    {date_version: change, resource_calendar_id: partTime},
  ]);
  const connection = await world.connect(person.login);
  const calendar = await connection.getCalendar(FROM, TO);
  const {items} = await connection.listLeaveTypes();

  expect(calendar.schedules).toEqual([
    {from: FROM, mornings: WEEKDAYS, afternoons: WEEKDAYS},
    {from: change, mornings: [1, 2, 3], afternoons: [1, 2, 3]},
  ]);
  const cases = [
    DATES.filter(date => date < change),
    DATES.filter(date => date >= change),
  ].flatMap(dates => ranges(1, dates, items, 15));
  expect(await differences(person, calendar, cases)).toEqual([]);
  const payload = {
    leaveTypeId: items[0].id,
    startDate: weekdayIn(12, 1),
    endDate: weekdayIn(12, 5),
    reason: '',
  };
  await expect(
    connection.submit({kind: 'leave', localId: crypto.randomUUID(), payload}),
  ).rejects.toThrow('Your working schedule changes on');
});

test('with days that lapse and days that start later, the phone blocks what Odoo refuses', async () => {
  const person = await world.hire({days: 0});
  const grant = (days, from, to) =>
    allocateLeave(world.odoo.admin, {
      ...person,
      type: 'Annual leave',
      days,
      from,
      to,
    });
  await grant(5, daysFromNow(-30), weekdayIn(6, 3));
  await grant(7, daysFromNow(-30), weekdayIn(14, 7));
  await grant(9, weekdayIn(15, 1), weekdayIn(40, 7));
  const taken = await fileLeave(person.desktop, {from: weekdayIn(1, 1)});
  await (
    await world.odoo.as('approver')
  ).call('hr.leave', 'action_approve', [[taken]]);
  const connection = await world.connect(person.login);
  const calendar = await connection.getCalendar(FROM, TO);
  const [annual] = (await connection.listLeaveTypes()).items;

  expect(annual).toMatchObject({
    balanceDays: 11,
    lapsing: [
      {days: 4, lastDay: weekdayIn(6, 3)},
      {days: 7, lastDay: weekdayIn(14, 7)},
    ],
    laterBalances: [{from: weekdayIn(15, 1), balanceDays: 9, carriedDays: 0}],
  });
  const verdicts = [];
  for (const {range} of ranges(
    7,
    datesBetween(weekdayIn(3, 1), weekdayIn(19, 5)),
    [annual],
    60,
  )) {
    const {days, total} = countLeave({...calendar, ...annual, ...range});
    if (total > 0) {
      const payload = {leaveTypeId: annual.id, ...range, reason: ''};
      const id = await connection
        .submit({kind: 'leave', localId: crypto.randomUUID(), payload})
        .catch(error => {
          expect(error.message).toMatch(/allocation/);
        });
      verdicts.push({
        ...range,
        phone: !chargeLeave(annual, days).problem,
        odoo: Boolean(id),
      });
      await (id && connection.withdraw(id));
    }
  }
  expect(verdicts.filter(({phone, odoo}) => phone !== odoo)).toEqual([]);
  expect(new Set(verdicts.map(({odoo}) => odoo)).size).toBe(2);
});

test('types by the hour, and all types under flexible hours, are named as unavailable', async () => {
  const fixed = await (await world.connect('employee')).listLeaveTypes();
  expect(fixed.unavailable).toEqual([
    {
      name: 'Medical appointment',
      reason: expect.stringContaining('by the hour'),
    },
  ]);

  const flexible = await world.odoo.admin.create('resource.calendar', {
    name: 'Flexible',
    schedule_type: 'flexible',
    hours_per_day: 8,
  });
  const {login} = await world.hire({
    employee: {resource_calendar_id: flexible},
  });
  const types = await (await world.connect(login)).listLeaveTypes();
  expect(types.items).toEqual([]);
  expect(types.unavailable).toContainEqual({
    name: 'Annual leave',
    reason: expect.stringContaining('flexible'),
  });
});
