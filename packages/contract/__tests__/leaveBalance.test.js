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
      expect(charge({balanceDays, pendingDays}, THREE_DAYS)).toEqual({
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
    expect(charge(threeYears, leave('2027-12-30', '2028-01-05'))).toEqual({
      periods: [
        {charged: 2, before: 2, after: 0, pending: 0},
        {from: '2028-01-01', charged: 3, before: 25, after: 22, pending: 1},
      ],
    });
    expect(charge(threeYears, leave('2029-01-01', '2029-01-01'))).toEqual({
      periods: [
        {from: '2029-01-01', charged: 1, before: 1, after: 0, pending: 0},
      ],
    });
  });

  test('next year’s days do not pay for this year’s', () => {
    expect(charge(threeYears, leave('2027-12-29', '2028-01-03')).problem).toBe(
      'overBalance',
    );
  });

  test('a leave that costs nothing still shows a balance, and is never over it', () => {
    const overdrawn = annual({balanceDays: -1});
    const untouched = {
      periods: [{charged: 0, before: -1, after: -1, pending: 0}],
    };
    expect(charge(overdrawn, WEEKEND)).toEqual(untouched);
    expect(chargeLeave(overdrawn, [])).toEqual(untouched);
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
