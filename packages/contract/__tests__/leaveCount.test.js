import fc from 'fast-check';
import {
  canTakeHalf,
  countLeave,
  firstDayBack,
  leaveRangeProblem,
  leavesOverlap,
} from '../src';
import {LEAVE_EXAMPLES, leave} from './leaveExamples';

const [MON, TUE, WED, THU, FRI, SAT, SUN, NEXT_MON] = [
  1, 2, 3, 4, 5, 6, 7, 8,
].map(day => `2027-02-0${day}`);
const holidays = [
  {date: WED, name: 'Founders’ Day'},
  {date: THU, name: 'Carnival', afternoonOnly: true},
];

describe('countLeave', () => {
  test.each(LEAVE_EXAMPLES)('%s is %d days', (_, total, input) => {
    expect(countLeave(input).total).toBe(total);
  });

  test('says what each day costs and why', () => {
    expect(countLeave(leave(MON, SAT, {startHalf: true, holidays}))).toEqual({
      total: 3,
      days: [
        {date: MON, cost: 0.5, reason: 'half'},
        {date: TUE, cost: 1, reason: 'working'},
        {date: WED, cost: 0, reason: 'holiday', holidayName: 'Founders’ Day'},
        {
          date: THU,
          cost: 0.5,
          reason: 'afternoonHoliday',
          holidayName: 'Carnival',
        },
        {date: FRI, cost: 1, reason: 'working'},
        {date: SAT, cost: 0, reason: 'restDay'},
      ],
    });
  });

  test.each([
    ['a working day', MON, [0.5, 0.5, 0.5]],
    ['a holiday', WED, [0, 0, 0]],
    ['a day that is free from noon', THU, [0, 0.5, 0.5]],
    ['a rest day', SAT, [0, 0, 0]],
  ])('the start half, end half and both on %s', (_, date, totals) => {
    const halves = [
      {startHalf: true},
      {endHalf: true},
      {startHalf: true, endHalf: true},
    ];
    expect(
      halves.map(half => countLeave(leave(date, date, {holidays, ...half}))),
    ).toMatchObject(totals.map(total => ({total})));
  });

  test('a type can count rest days and holidays separately', () => {
    const days = counts =>
      countLeave(
        leave(FRI, SUN, {
          holidays: [FRI, SUN].map(date => ({date, name: 'Feast'})),
          ...counts,
        }),
      ).days.map(({cost, reason}) => `${cost} ${reason}`);

    expect(days({countsRestDays: true})).toEqual([
      '0 holiday',
      '1 calendarDay',
      '0 holiday',
    ]);
    expect(days({countsHolidays: true})).toEqual([
      '1 calendarDay',
      '0 restDay',
      '0 restDay',
    ]);
  });

  test('a whole holiday wins over an afternoon one on the same date', () => {
    const both = [...holidays, {date: THU, name: 'Election'}];
    expect(countLeave(leave(THU, THU, {holidays: both})).total).toBe(0);
    both.reverse();
    expect(countLeave(leave(THU, THU, {holidays: both})).total).toBe(0);
  });

  test.each([
    ['2027-02-29', '2027-03-01', 'invalidDate'],
    ['2027-2-1', FRI, 'invalidDate'],
    [MON, '', 'invalidDate'],
    [TUE, MON, 'endBeforeStart'],
    ['2027-01-01', '2029-01-01', 'tooLong'],
    ['0001-01-01', '9999-12-31', 'tooLong'],
  ])('%s to %s is refused as %s', (start, end, problem) => {
    expect(leaveRangeProblem(leave(start, end))).toBe(problem);
    expect(countLeave(leave(start, end))).toEqual({
      total: 0,
      days: [],
      problem,
    });
  });

  test('731 days are allowed', () => {
    expect(countLeave(leave('2027-01-01', '2028-12-31')).days).toHaveLength(
      731,
    );
  });
});

test('only a day that counts in full can be halved', () => {
  const calendar = leave(MON, MON, {holidays});
  expect(
    [MON, WED, THU, SAT, ''].map(date => canTakeHalf(date, calendar)),
  ).toEqual([true, false, false, false, false]);
  expect(canTakeHalf(SAT, {...calendar, countsRestDays: true})).toBe(true);
});

describe('schedules', () => {
  const WEEK = [1, 2, 3, 4, 5];
  const from = '2027-01-01';
  const shortFriday = [{from, mornings: WEEK, afternoons: [1, 2, 3, 4]}];
  const afternoons = [{from, mornings: [], afternoons: WEEK}];
  const midweek = [
    {from: WED, mornings: [4], afternoons: [4]},
    {from, mornings: WEEK, afternoons: []},
  ];

  test.each([
    ['a free Friday afternoon', {schedules: shortFriday}, 4.5],
    ['its end half', {schedules: shortFriday, endHalf: true}, 4.5],
    ['afternoons only', {schedules: afternoons}, 2.5],
    ['those, with holidays', {schedules: afternoons, holidays}, 1.5],
    ['a change on Wednesday', {schedules: midweek}, 2],
    ['one that starts later', {schedules: [midweek[0]]}, 3],
    ['rest days counted', {schedules: afternoons, countsRestDays: true}, 5],
    ['halves in full', {schedules: shortFriday, countsHalfDaysInFull: true}, 5],
    ['an afternoon holiday in full', {holidays, countsHalfDaysInFull: true}, 4],
    [
      'a half that is asked for',
      {endHalf: true, countsHalfDaysInFull: true},
      4.5,
    ],
  ])('a week with %s', (_, more, total) => {
    expect(countLeave(leave(MON, FRI, more)).total).toBe(total);
  });

  test('a day that is half worked cannot be halved, whatever it costs', () => {
    const calendar = leave(MON, FRI, {
      schedules: shortFriday,
      countsHalfDaysInFull: true,
    });
    expect([THU, FRI].map(day => canTakeHalf(day, calendar))).toEqual([
      true,
      false,
    ]);
  });

  test('work starts again with the next half that is worked', () => {
    const back = (end, more) => firstDayBack(leave(MON, end, more));
    expect(back(TUE, {schedules: afternoons, holidays})).toEqual({
      date: FRI,
      part: 'afternoon',
    });
    expect(back(FRI, {schedules: shortFriday, endHalf: true}).date).toBe(
      NEXT_MON,
    );
    const later = [{...shortFriday[0], from: '2027-09-01'}];
    expect(back(FRI, {workingWeekdays: [], schedules: later}).date).toBe(
      '2027-09-01',
    );
  });
});

describe('the first day back', () => {
  test.each([
    ['the next day', MON, {}, TUE, 'morning'],
    ['after the weekend', FRI, {}, NEXT_MON, 'morning'],
    ['the same afternoon', MON, {endHalf: true}, MON, 'afternoon'],
    ['a morning that is worked, after a holiday', TUE, {}, THU, 'morning'],
    ['not an afternoon that is free', THU, {endHalf: true}, FRI, 'morning'],
    ['not a rest day’s afternoon', SAT, {endHalf: true}, NEXT_MON, 'morning'],
    [
      'not a counted rest day',
      FRI,
      {countsRestDays: true},
      NEXT_MON,
      'morning',
    ],
    ['a week on', TUE, {workingWeekdays: [3]}, '2027-02-10', 'morning'],
  ])('is %s', (_, end, more, date, part) => {
    expect(firstDayBack(leave(MON, end, {holidays, ...more}))).toEqual({
      date,
      part,
    });
  });

  test('does not exist without a working week or a range', () => {
    expect(
      firstDayBack(leave(MON, FRI, {workingWeekdays: []})),
    ).toBeUndefined();
    expect(firstDayBack(leave(FRI, MON))).toBeUndefined();
  });
});

test.each([
  ['a shared day', leave(MON, WED), leave(WED, FRI), true],
  ['one inside another', leave(MON, FRI), leave(WED, WED), true],
  ['neighbours', leave(MON, TUE), leave(WED, FRI), false],
  [
    'a morning and its afternoon',
    leave(MON, WED, {endHalf: true}),
    leave(WED, FRI, {startHalf: true}),
    false,
  ],
  [
    'the same morning',
    leave(MON, WED, {endHalf: true}),
    leave(WED, WED, {startHalf: true, endHalf: true}),
    true,
  ],
])('overlap of %s', (_, one, other, overlaps) => {
  expect(leavesOverlap(one, other)).toBe(overlaps);
  expect(leavesOverlap(other, one)).toBe(overlaps);
});

describe('any leave', () => {
  const settings = {seed: 20270106, numRuns: 300};
  const at = offset => new Date(Date.UTC(2027, 11, 1 + offset));
  const dateAt = offset => at(offset).toISOString().slice(0, 10);
  const offset = fc.nat(120);
  const weekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7]);
  const leaves = fc
    .record({
      from: offset,
      more: fc.oneof(fc.nat(2), fc.nat(90)),
      startHalf: fc.boolean(),
      endHalf: fc.boolean(),
      workingWeekdays: weekdays,
      schedules: fc.array(
        fc.record({
          from: offset.map(dateAt),
          mornings: weekdays,
          afternoons: weekdays,
        }),
      ),
      countsHalfDaysInFull: fc.boolean(),
      holidays: fc.array(
        fc.record({
          date: offset.map(dateAt),
          name: fc.constant('Holiday'),
          afternoonOnly: fc.boolean(),
        }),
        {maxLength: 40, size: 'max'},
      ),
      countsHolidays: fc.boolean(),
      countsRestDays: fc.boolean(),
    })
    .map(input => ({
      ...input,
      startDate: dateAt(input.from),
      endDate: dateAt(input.from + input.more),
    }));

  test('lists each date once, at costs that add up and are never negative', () => {
    fc.assert(
      fc.property(leaves, input => {
        const {total, days} = countLeave(input);
        expect(days.map(({date}) => date)).toEqual(
          Array.from({length: input.more + 1}, (_, n) =>
            dateAt(input.from + n),
          ),
        );
        expect(days.every(({cost}) => [0, 0.5, 1].includes(cost))).toBe(true);
        expect(days.reduce((sum, {cost}) => sum + cost, 0)).toBe(total);
      }),
      settings,
    );
  });

  test('costs the same when it is split in two', () => {
    fc.assert(
      fc.property(leaves, fc.nat(), (input, cut) => {
        fc.pre(input.more > 0);
        const last = input.from + (cut % input.more);
        const first = {...input, endDate: dateAt(last), endHalf: false};
        const second = {
          ...input,
          startDate: dateAt(last + 1),
          startHalf: false,
        };
        expect(countLeave(first).total + countLeave(second).total).toBe(
          countLeave(input).total,
        );
        expect(leavesOverlap(first, second)).toBe(false);
      }),
      settings,
    );
  });

  test('is working days less holidays, less 0.5 for each half that the form allows', () => {
    fc.assert(
      fc.property(leaves, ({from, more, workingWeekdays, ...input}) => {
        const off = input.holidays.map(({date}) => date);
        const plain = leave(input.startDate, input.endDate, {
          workingWeekdays,
          holidays: off.map(date => ({date, name: 'Holiday'})),
        });
        plain.startHalf =
          input.startHalf && canTakeHalf(plain.startDate, plain);
        plain.endHalf = input.endHalf && canTakeHalf(plain.endDate, plain);

        const working = Array.from({length: more + 1}, (_, n) => from + n)
          .filter(n => workingWeekdays.includes(at(n).getUTCDay() || 7))
          .filter(n => !off.includes(dateAt(n))).length;
        const halves = Math.min(plain.startHalf + plain.endHalf, more + 1);
        expect(countLeave(plain).total).toBe(working - halves / 2);
      }),
      settings,
    );
  });
});
