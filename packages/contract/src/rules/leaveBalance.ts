import Big from 'big.js';
import type {LeaveType} from '../wire/leave';
import type {LeaveDay} from './leaveCount';

export interface PeriodCharge {
  /** Undefined for the current period. */
  from?: string;
  charged: number;
  /** Null when the leave is unlimited. */
  before: number | null;
  after: number | null;
  pending: number;
}

export interface LeaveCharge {
  /** Those that are charged, in date order; if none is, the one where the leave starts. */
  periods: PeriodCharge[];
  problem?: 'overBalance' | 'overBalanceLessPending';
}

type Balances = Pick<
  LeaveType,
  'balanceDays' | 'pendingDays' | 'laterBalances'
>;
type Period = Omit<Balances, 'laterBalances'> & {from?: string};

export function chargeLeave(
  type: Balances,
  days: readonly Pick<LeaveDay, 'date' | 'cost'>[],
): LeaveCharge {
  const latestFirst = [...(type.laterBalances ?? [])].sort((one, other) =>
    one.from < other.from ? 1 : -1,
  );
  const periodOf = (date = ''): Period =>
    latestFirst.find(({from}) => from <= date) ?? type;

  const charges = new Map<Period, number>();
  for (const {date, cost} of days) {
    if (cost > 0) {
      const period = periodOf(date);
      charges.set(period, (charges.get(period) ?? 0) + cost);
    }
  }
  if (charges.size === 0) {
    charges.set(periodOf(days[0]?.date), 0);
  }

  const periods = Array.from(charges, ([period, charged]) => ({
    from: period.from,
    charged,
    before: period.balanceDays,
    // Accrued balances such as 2.3 are not exact in binary.
    after:
      period.balanceDays === null
        ? null
        : Big(period.balanceDays).minus(charged).toNumber(),
    pending: period.pendingDays,
  }));
  const limited = periods.flatMap(({charged, after, pending}) =>
    charged > 0 && after !== null ? [{after, pending}] : [],
  );
  if (limited.some(({after}) => after < 0)) {
    return {periods, problem: 'overBalance'};
  }
  return limited.some(({after, pending}) => after < pending)
    ? {periods, problem: 'overBalanceLessPending'}
    : {periods};
}
