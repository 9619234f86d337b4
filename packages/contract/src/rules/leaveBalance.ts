import type {LeaveType} from '../wire/leave';
import type {LeaveDay} from './leaveCount';

/** One leave period's days. */
export type Balance = Pick<
  LeaveType,
  'balanceDays' | 'pendingDays' | 'lapsing'
>;

export interface LapsingDays {
  lastDay: string;
  days: number;
  /** How many of them the leave takes. */
  used: number;
  /** How many lapse before it can. */
  missed: number;
}

interface BalanceChange {
  /** What these dates can draw on, so without the days missed. Null when the leave is unlimited. */
  before: number | null;
  after: number | null;
  /** Soonest first. */
  lapsing: LapsingDays[];
}

export interface PeriodCharge extends BalanceChange {
  /** Undefined for the current period. */
  from?: string;
  charged: number;
  pending: number;
  /** The same, once pending leave has had its days. */
  lessPending: BalanceChange;
}

export interface LeaveCharge {
  /** Those that are charged, in date order; if none is, the one where the leave starts. */
  periods: PeriodCharge[];
  problem?: 'overBalance' | 'overBalanceLessPending';
}

type Balances = Balance & Pick<LeaveType, 'laterBalances'>;
type Period = Balance & {from?: string};
type Days = readonly Pick<LeaveDay, 'date' | 'cost'>[];

/** To six decimals: an accrued balance of 14 can arrive as 13.999999999999998. */
export const roundDays = (days: number) => Math.round(days * 1e6) / 1e6 + 0;

const costOf = (days: Days) => days.reduce((sum, {cost}) => sum + cost, 0);

function drawOn(
  balanceDays: number | null,
  parts: {days: number; lastDay: string}[],
  days: Days,
): BalanceChange {
  if (balanceDays === null) {
    return {before: null, after: null, lapsing: []};
  }
  const lastDate = days.at(-1)?.date ?? '';
  let paid = 0;
  let before = balanceDays;
  const lapsing = parts
    .map(({lastDay, days: count}) => ({lastDay, days: roundDays(count)}))
    .filter(part => part.days > 0)
    .sort((one, other) => (one.lastDay < other.lastDay ? -1 : 1))
    .map(part => {
      const inTime = costOf(days.filter(({date}) => date <= part.lastDay));
      const used = roundDays(Math.min(part.days, inTime - paid));
      const missed = part.lastDay < lastDate ? roundDays(part.days - used) : 0;
      paid += used;
      before -= missed;
      return {...part, used, missed};
    });
  const after = roundDays(before - costOf(days));
  return {before: roundDays(before), after, lapsing};
}

function chargePeriod(period: Period, days: Days): PeriodCharge {
  const {from, balanceDays, pendingDays} = period;
  const parts = period.lapsing ?? [];
  return {
    from,
    charged: costOf(days),
    pending: roundDays(pendingDays),
    ...drawOn(balanceDays, parts, days),
    lessPending: drawOn(
      balanceDays === null ? null : balanceDays - pendingDays,
      parts.map(part => ({...part, days: part.days - (part.pendingDays ?? 0)})),
      days,
    ),
  };
}

function periodOn(type: Balances, date: string): Period {
  let period: Period = type;
  for (const later of type.laterBalances ?? []) {
    if ((period.from ?? '') < later.from && later.from <= date) {
      period = later;
    }
  }
  return period;
}

/** The balance for leave on one date, with nothing charged. */
export const balanceOn = (type: Balances, date: string) =>
  chargePeriod(periodOn(type, date), [{date, cost: 0}]);

/** Charges days, given in date order, each to its period, and there to the days that lapse soonest. */
export function chargeLeave(type: Balances, days: Days): LeaveCharge {
  const daysByPeriod = new Map<Period, Days[number][]>();
  for (const day of days.filter(({cost}) => cost > 0)) {
    const period = periodOn(type, day.date);
    const charged = daysByPeriod.get(period) ?? [];
    charged.push(day);
    daysByPeriod.set(period, charged);
  }
  const periods = Array.from(daysByPeriod, entry => chargePeriod(...entry));
  const isOver = ({after}: BalanceChange) => after !== null && after < 0;
  return {
    periods: periods.length ? periods : [balanceOn(type, days[0]?.date ?? '')],
    problem: periods.some(isOver)
      ? 'overBalance'
      : periods.some(({lessPending}) => isOver(lessPending))
        ? 'overBalanceLessPending'
        : undefined,
  };
}
