import fc from 'fast-check';
import {chargeLeave, countLeave, leaveRequestProblem} from '../src';
import {leave} from './leaveExamples';

const annual = more => ({
  allowsHalfDay: true,
  requiresAttachment: false,
  allowsNegativeBalance: false,
  balanceDays: 10,
  pendingDays: 0,
  ...more,
});
const THREE_DAYS = leave('2027-02-01', '2027-02-03');
const WEEKEND = leave('2027-02-06', '2027-02-07');
const charge = (type, input) => chargeLeave(type, countLeave(input).days);

describe('chargeLeave', () => {
  test.each([
    [10, 7, 7, undefined],
    [3, 0, 0, undefined],
    [3.3, 0.3, 0.3, undefined],
    [10, 7.5, 7, 'overBalanceLessPending'],
    [2, 0, -1, 'overBalance'],
    [null, 4, null, undefined],
  ])(
    '3 days from %p, with %p pending, leave %p (%s)',
    (balanceDays, pendingDays, after, problem) => {
      expect(charge({balanceDays, pendingDays}, THREE_DAYS)).toMatchObject({
        periods: [
          {charged: 3, before: balanceDays, after, pending: pendingDays},
        ],
        problem,
      });
    },
  );

  const threeYears = annual({
    balanceDays: 2,
    laterBalances: [
      {from: '2028-01-01', balanceDays: 25, pendingDays: 1},
      {from: '2029-01-01', balanceDays: 1, pendingDays: 0},
    ],
  });

  test('charges each day to the period that it falls in', () => {
    expect(charge(threeYears, leave('2027-12-30', '2028-01-05'))).toMatchObject(
      {
        periods: [
          {charged: 2, before: 2, after: 0, pending: 0},
          {from: '2028-01-01', charged: 3, before: 25, after: 22, pending: 1},
        ],
      },
    );
    expect(charge(threeYears, leave('2029-01-01', '2029-01-01'))).toMatchObject(
      {
        periods: [
          {from: '2029-01-01', charged: 1, before: 1, after: 0, pending: 0},
        ],
      },
    );
  });

  test('next year’s days do not pay for this year’s', () => {
    expect(charge(threeYears, leave('2027-12-29', '2028-01-03')).problem).toBe(
      'overBalance',
    );
  });

  test.each([
    ['all five', '2027-12-27', 5, 16],
    ['two of them', '2027-12-30', 2, 19],
    ['none', '2028-01-01', 0, 21],
  ])(
    'a leave that uses %s in December is not carried those days too',
    (_, start, notCarried, before) => {
      const lapsing = [{days: 5, lastDay: '2028-06-30'}];
      const type = annual({
        balanceDays: 5,
        laterBalances: [
          {
            from: '2028-01-01',
            balanceDays: 21,
            pendingDays: 0,
            carriedDays: 5,
            lapsing,
          },
        ],
      });
      // Twenty days of it are in January.
      const {periods, problem} = charge(type, leave(start, '2028-01-28'));
      expect(periods.at(-1)).toMatchObject({
        notCarried,
        before,
        after: before - 20,
      });
      expect(periods.at(-1).lapsing[0]?.used ?? 0).toBe(5 - notCarried);
      expect(problem).toBe(notCarried > 0 ? 'overBalance' : undefined);
    },
  );

  test('a balance that grows by the month pays for no more than it reaches', () => {
    const month = (from, carriedDays) => ({
      from,
      carriedDays,
      balanceDays: carriedDays + 20,
      pendingDays: 0,
    });
    const accruing = annual({
      balanceDays: 2,
      laterBalances: [month('2027-02-01', 2), month('2027-03-01', 22)],
    });
    expect(
      charge(accruing, leave('2027-01-28', '2027-03-26')).periods.map(
        ({after}) => after,
      ),
    ).toEqual([0, 0, 0]);
  });

  test('a leave that costs nothing still shows a balance, and is never over it', () => {
    const overdrawn = annual({balanceDays: -1});
    const untouched = {
      problem: undefined,
      periods: [{charged: 0, before: -1, after: -1, pending: 0}],
    };
    expect(charge(overdrawn, WEEKEND)).toMatchObject(untouched);
    expect(chargeLeave(overdrawn, [])).toMatchObject(untouched);
  });
});

test('14 days fit a balance of 13.999999999999998', () => {
  const type = annual({balanceDays: 13.999999999999998});
  const {periods, problem} = charge(type, leave('2027-02-01', '2027-02-18'));
  expect(periods).toMatchObject([{before: 14, charged: 14, after: 0}]);
  expect(problem).toBeUndefined();
});

describe('days that lapse', () => {
  const lastDay = '2027-06-30';
  const carried = (pendingDays = 0, ofThem = 0) => ({
    balanceDays: 21,
    pendingDays,
    lapsing: [{days: 5, lastDay, pendingDays: ofThem}],
  });

  test.each([
    ['ten days in late June', '06-17', '06-30', 21, 11, {used: 5, missed: 0}],
    ['those and fifteen in July', '06-17', '07-21', 21, -4, {used: 5}],
    ['seventeen in July', '07-01', '07-23', 16, -1, {used: 0, missed: 5}],
    [
      'two in June, two in July',
      '06-29',
      '07-02',
      18,
      14,
      {used: 2, missed: 3},
    ],
  ])('%s', (_, start, end, before, after, use) => {
    expect(
      charge(carried(), leave(`2027-${start}`, `2027-${end}`)),
    ).toMatchObject({
      periods: [{before, after, lapsing: [{lastDay, ...use}]}],
      problem: after < 0 ? 'overBalance' : undefined,
    });
  });

  test('pending leave takes them first, if it falls before they lapse', () => {
    const fifteenInJuly = leave('2027-07-01', '2027-07-21');
    expect(charge(carried(10, 5), fifteenInJuly)).toMatchObject({
      periods: [{after: 1, lessPending: {before: 11, after: -4}}],
      problem: 'overBalanceLessPending',
    });
    expect(charge(carried(5, 5), fifteenInJuly).problem).toBeUndefined();
    expect(charge(carried(5, 0), fifteenInJuly).problem).toBe(
      'overBalanceLessPending',
    );
  });

  test('no day is charged twice or after it lapses, and none is wasted', () => {
    const dateAt = day => `2027-03-${String(day + 1).padStart(2, '0')}`;
    const halves = max => fc.nat(max * 2).map(count => count / 2);
    const parts = fc.array(
      fc.record({days: halves(6), lastDay: fc.nat(30).map(dateAt)}),
      {maxLength: 4},
    );
    const costs = fc.array(halves(1), {
      minLength: 1,
      maxLength: 31,
      size: 'max',
    });
    const sum = (rows, key) => rows.reduce((all, row) => all + row[key], 0);
    fc.assert(
      fc.property(parts, halves(10), costs, (lapsing, lasting, list) => {
        const days = list.map((cost, day) => ({date: dateAt(day), cost}));
        const balanceDays = lasting + sum(lapsing, 'days');
        const {periods, problem} = chargeLeave(
          {balanceDays, pendingDays: 0, lapsing},
          days,
        );
        const [period] = periods;
        expect(period.charged).toBe(sum(days, 'cost'));
        expect(period.after + period.charged).toBe(
          balanceDays - sum(period.lapsing, 'missed'),
        );
        period.lapsing.forEach((part, index) => {
          const inTime = days.filter(({date}) => date <= part.lastDay);
          expect(part.used + part.missed).toBeLessThanOrEqual(part.days);
          expect(
            sum(period.lapsing.slice(0, index + 1), 'used'),
          ).toBeLessThanOrEqual(sum(inTime, 'cost'));
        });
        // It fits exactly when, from each day on, what is still valid covers what is still asked.
        const fits = days.every(
          ({date}, index) =>
            sum(days.slice(index), 'cost') <=
            lasting +
              sum(
                lapsing.filter(part => part.lastDay >= date),
                'days',
              ),
        );
        expect(problem).toBe(fits ? undefined : 'overBalance');
      }),
      {seed: 20270106, numRuns: 500},
    );
  });
});

test.each([
  [{}, {}, undefined],
  [{}, {endDate: '2027-01-31'}, 'endBeforeStart'],
  [{}, WEEKEND, 'noWorkingDays'],
  [{allowsHalfDay: false}, {endHalf: true}, 'halfDayNotAllowed'],
  [{balanceDays: 2}, {}, 'overBalance'],
  [{balanceDays: 2, allowsNegativeBalance: true}, {}, undefined],
  [{pendingDays: 9}, {}, undefined],
  [{requiresAttachment: true}, {}, 'attachmentRequired'],
  [{requiresAttachment: true}, {hasAttachment: true}, undefined],
  [{}, {reason: 'x'.repeat(1001)}, 'reasonTooLong'],
])('what blocks a leave request, case %#', (type, changes, problem) => {
  const request = {...THREE_DAYS, reason: '', hasAttachment: false, ...changes};
  expect(leaveRequestProblem(annual(type), countLeave(request), request)).toBe(
    problem,
  );
});
